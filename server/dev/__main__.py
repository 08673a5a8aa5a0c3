"""The development entry, with test logins: `python -m dev`."""

from contextlib import suppress

import psycopg
import uvicorn
from fastapi.middleware.cors import CORSMiddleware
from sqlalchemy import make_url

from app.core.uvicorn_options import UVICORN_OPTIONS
from app.main import create_app
from dev.database import get_database_url, prepare_database
from dev.graceful_server import GracefulServer
from dev.identity import FakeIdentityVerifier
from dev.settings import build_settings


def report_unreachable_database(database_url: str, error: psycopg.OperationalError) -> None:
    address = make_url(database_url).set(query={}).render_as_string(hide_password=True)
    cause = str(error).splitlines()[0].rpartition("failed: ")[2]
    print(
        f"Sharing is off: cannot connect to PostgreSQL at {address} ({cause}). "
        "Start it or set DATABASE_URL."
    )


def main() -> None:
    settings = build_settings(get_database_url())
    try:
        prepare_database(settings.database_url)
    except psycopg.OperationalError as error:
        report_unreachable_database(settings.database_url, error)
        return
    app = create_app(
        settings,
        FakeIdentityVerifier(),
        # A link uses the address at which the requesting phone reached this server.
        resolve_public_url=lambda request: str(request.base_url),
    )
    config = uvicorn.Config(
        CORSMiddleware(app, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"]),
        host=settings.host,
        port=settings.port,
        workers=1,
        **UVICORN_OPTIONS,
    )
    with suppress(KeyboardInterrupt):
        GracefulServer(config).run()


if __name__ == "__main__":
    main()
