"""Connections to PostgreSQL."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import asyncpg
from pydantic_core import from_json, to_json
from sqlalchemy import make_url
from sqlalchemy.ext.asyncio import async_sessionmaker, create_async_engine
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.settings import DatabaseSettings

# A connection that the network silently dropped would otherwise stay checked out of the pool.
QUERY_TIMEOUT_SECONDS = 30

SessionFactory = async_sessionmaker[AsyncSession]


@asynccontextmanager
async def open_database(settings: DatabaseSettings) -> AsyncIterator[SessionFactory]:
    engine = create_async_engine(
        "postgresql+asyncpg://",
        async_creator=lambda: _open_connection(settings.database_url),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        json_serializer=lambda value: to_json(value).decode(),
        json_deserializer=from_json,
        # Keeps list content out of logged exceptions.
        hide_parameters=True,
    )
    try:
        yield async_sessionmaker(engine, class_=AsyncSession, expire_on_commit=False)
    finally:
        await engine.dispose()


async def begin_snapshot(database: AsyncSession) -> None:
    """Make every query of the transaction see the same data. Call it before the first one."""
    await database.connection(execution_options={"isolation_level": "REPEATABLE READ"})


def build_psycopg_url(database_url: str) -> str:
    """Return the SQLAlchemy URL for synchronous clients: Alembic and Celery."""
    url = make_url(database_url).set(drivername="postgresql+psycopg")
    return url.render_as_string(hide_password=False)


async def _open_connection(database_url: str) -> "asyncpg.Connection[asyncpg.Record]":
    """asyncpg parses `database_url` itself, so libpq parameters such as sslmode work."""
    try:
        return await asyncpg.connect(
            database_url,
            command_timeout=QUERY_TIMEOUT_SECONDS,
            # Releases the list locks of a worker whose machine fails during a transaction.
            server_settings={"idle_in_transaction_session_timeout": "30s"},
        )
    except asyncpg.PostgresError as error:
        raise ConnectionError(f"PostgreSQL refused the connection: {error}") from error
