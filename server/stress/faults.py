"""The failures that the load test injects."""

import asyncio

import psutil

from stress.cluster import Cluster

ROUND_COUNT = 3
OUTAGE_SECONDS = 3


async def inject_faults(server_pid: int, cluster: Cluster, duration_seconds: float) -> None:
    """Alternate between killing a worker and crashing PostgreSQL, at even intervals."""
    uptime_seconds = duration_seconds - ROUND_COUNT * OUTAGE_SECONDS
    interval_seconds = uptime_seconds / (2 * ROUND_COUNT + 1)
    for _ in range(ROUND_COUNT):
        await asyncio.sleep(interval_seconds)
        _kill_oldest_worker(server_pid)
        print("Killed a worker", flush=True)

        await asyncio.sleep(interval_seconds)
        await asyncio.to_thread(cluster.abort_server)
        await asyncio.sleep(OUTAGE_SECONDS)
        await asyncio.to_thread(cluster.start_server)
        print("Crashed and restarted PostgreSQL", flush=True)


def _kill_oldest_worker(server_pid: int) -> None:
    # The server's other child is multiprocessing's resource tracker.
    children = psutil.Process(server_pid).children()
    workers = [child for child in children if "--multiprocessing-fork" in child.cmdline()]
    min(workers, key=psutil.Process.create_time).kill()
