"""Creates and migrates the databases for development, tests and benchmarks."""

import os
import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

# With no user name, the driver uses PGUSER or the operating system's user, as psql does.
DEFAULT_DATABASE_URL = "postgresql://127.0.0.1:5432/punnet_dev"
PYPROJECT_PATH = Path(__file__).parent.parent / "pyproject.toml"
CONNECT_TIMEOUT_SECONDS = 5


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def build_alembic_config(database_url: str) -> Config:
    return Config(toml_file=PYPROJECT_PATH, attributes={"database_url": database_url})


def prepare_database(database_url: str) -> None:
    """Create the database if it is missing, and apply the migrations."""
    name = str(make_url(database_url).database)
    with _connect_to_cluster(database_url) as connection:
        result = connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name])
        if result.fetchone() is None:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
    command.upgrade(build_alembic_config(database_url), "head")


@contextmanager
def create_temporary_database(name_prefix: str) -> Iterator[str]:
    """Yield the URL of a migrated database with a unique name, and drop it afterwards."""
    name = f"{name_prefix}_{secrets.token_hex(6)}"
    url = make_url(get_database_url()).set(database=name).render_as_string(hide_password=False)
    prepare_database(url)
    try:
        yield url
    finally:
        with _connect_to_cluster(url) as connection:
            connection.execute(sql.SQL("DROP DATABASE {} (FORCE)").format(sql.Identifier(name)))


def _connect_to_cluster(database_url: str) -> psycopg.Connection:
    return psycopg.connect(
        database_url, dbname="postgres", autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS
    )
