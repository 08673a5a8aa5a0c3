import hashlib
import os

from app.core.settings import Settings

ALL_INTERFACES = "0.0.0.0"  # noqa: S104 - a phone on the same network must reach the server.


def build_settings(database_url: str) -> Settings:
    return Settings(
        database_url=database_url,
        # Stable across restarts. It protects nothing, since anyone can use a test login.
        secret_key=hashlib.sha256(database_url.encode()).hexdigest(),
        public_url="http://localhost",
        host=os.environ.get("HOST") or ALL_INTERFACES,
        # Every client of an end-to-end test has the same address.
        rate_limit_per_minute=10_000,
    )
