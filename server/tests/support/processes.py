import os
import subprocess
import sys

from dev.server_process import SERVER_DIRECTORY, START_TIMEOUT_SECONDS


def run_module(*arguments, environment):
    return subprocess.run(
        [sys.executable, "-m", *arguments],
        cwd=SERVER_DIRECTORY,
        env=os.environ | environment,
        capture_output=True,
        text=True,
        timeout=START_TIMEOUT_SECONDS,
    )
