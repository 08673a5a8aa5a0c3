"""Runs a server as a child process on loopback, for tests and benchmarks."""

import os
import secrets
import socket
import subprocess
import sys
import tempfile
import time
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

SERVER_DIRECTORY = Path(__file__).parent.parent
LOOPBACK_HOST = "127.0.0.1"
START_TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.05


@dataclass(frozen=True)
class ServerProcess:
    url: str
    pid: int
    log_path: Path


def build_production_environment(database_url: str, worker_count: int) -> dict[str, str]:
    return {
        "DATABASE_URL": database_url,
        "SECRET_KEY": secrets.token_hex(32),
        "PUBLIC_URL": "https://punnet.test",
        "WEB_CONCURRENCY": str(worker_count),
    }


@contextmanager
def run_server(module: str, environment: dict[str, str]) -> Iterator[ServerProcess]:
    """Run `python -m <module>`, which must listen on the HOST and PORT of its environment."""
    port = find_free_port()
    with (
        tempfile.NamedTemporaryFile() as log_file,
        subprocess.Popen(  # noqa: S603 - the module name comes from this project's code.
            [sys.executable, "-m", module],
            cwd=SERVER_DIRECTORY,
            env={**os.environ, **environment, "HOST": LOOPBACK_HOST, "PORT": str(port)},
            stdout=log_file,
            stderr=log_file,
        ) as process,
    ):
        log_path = Path(log_file.name)
        try:
            if not _wait_until_listening(process, port):
                raise RuntimeError(f"python -m {module} did not start:\n{log_path.read_text()}")
            yield ServerProcess(f"http://{LOOPBACK_HOST}:{port}", process.pid, log_path)
        finally:
            process.terminate()


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        port: int = listener.getsockname()[1]
        return port


def _wait_until_listening(process: subprocess.Popen[bytes], port: int) -> bool:
    deadline = time.monotonic() + START_TIMEOUT_SECONDS
    while process.poll() is None and time.monotonic() < deadline:
        with socket.socket() as client:
            if client.connect_ex((LOOPBACK_HOST, port)) == 0:
                return True
        time.sleep(POLL_INTERVAL_SECONDS)
    return False
