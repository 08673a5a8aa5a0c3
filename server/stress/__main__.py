"""Loads two production workers while killing workers and crashing a temporary PostgreSQL."""

import argparse
import asyncio
import sys
from collections import Counter

from aiohttp import ClientSession
from pydantic import SecretStr

from app.core.database import open_database
from app.core.settings import DatabaseSettings
from dev.database import prepare_database
from dev.server_process import ServerProcess, build_production_environment, run_server
from stress.client import SyncClient
from stress.cluster import Cluster, run_cluster
from stress.faults import inject_faults
from stress.verification import count_lost_records, wait_until_converged
from stress.workload import create_members, send_writes

LIST_COUNT = 8


async def run_load(
    server: ServerProcess, cluster: Cluster, secret_key: SecretStr, duration_seconds: int
) -> bool:
    """Print the results and return whether the server passed."""
    async with (
        open_database(DatabaseSettings(database_url=cluster.database_url)) as session_factory,
        ClientSession(server.url) as http,
        asyncio.TaskGroup() as tasks,
    ):
        clients: list[SyncClient] = []
        for _ in range(LIST_COUNT):
            clients += await create_members(http, session_factory, secret_key)
        readers = [tasks.create_task(client.follow_events()) for client in clients]
        writers = [tasks.create_task(send_writes(client, duration_seconds)) for client in clients]
        await inject_faults(server.pid, cluster, duration_seconds)
        writes = await asyncio.gather(*writers)

        lost_count = sum(await asyncio.gather(*map(count_lost_records, clients, writes)))
        converged_count = sum(await asyncio.gather(*map(wait_until_converged, clients)))
        for reader in readers:
            reader.cancel()

    outcome_counts = sum((client.outcome_counts for client in clients), Counter[str]())
    print(f"Acknowledged writes: {sum(map(len, writes))}")
    print(f"Lost records: {lost_count}")
    print(f"Converged clients: {converged_count} of {len(clients)}")
    for outcome, outcome_count in sorted(outcome_counts.items()):
        print(f"{outcome}: {outcome_count}")
    return lost_count == 0 and converged_count == len(clients) and outcome_counts["HTTP 500"] == 0


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--seconds", type=int, default=300, help="duration of the writes")
    duration_seconds = parser.parse_args().seconds
    with run_cluster() as cluster:
        prepare_database(cluster.database_url)
        environment = build_production_environment(cluster.database_url, worker_count=2)
        secret_key = SecretStr(environment["SECRET_KEY"])
        with run_server("app", environment) as server:
            if not asyncio.run(run_load(server, cluster, secret_key, duration_seconds)):
                sys.exit(f"The load test failed. Server log:\n{server.log_path.read_text()}")


if __name__ == "__main__":
    main()
