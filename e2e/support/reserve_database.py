"""Prints the environment for a test server, and keeps its database until stdin closes."""

import json
import sys

from dev.database import create_temporary_database
from dev.server_process import LOOPBACK_HOST, find_free_port

with create_temporary_database("punnet_e2e") as url:
    environment = {"DATABASE_URL": url, "HOST": LOOPBACK_HOST, "PORT": str(find_free_port())}
    print(json.dumps(environment), flush=True)
    sys.stdin.read()
