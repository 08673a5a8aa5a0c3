"""The Celery application: `celery --app app.worker worker --beat`."""

import asyncio

from celery import Celery
from celery.schedules import crontab
from sqlalchemy import text

from app.core.database import SessionFactory, build_psycopg_url, open_database
from app.core.settings import WorkerSettings
from app.services.retention import delete_expired_data

settings = WorkerSettings()
celery = Celery(
    "punnet",
    broker=settings.celery_broker_url or f"sqla+{build_psycopg_url(settings.database_url)}",
)
celery.conf.beat_schedule = {"retention": {"task": "run_retention", "schedule": crontab(minute=0)}}


@celery.task(name="run_retention")
def run_retention() -> None:
    asyncio.run(_run_retention())


async def _run_retention() -> None:
    async with open_database(settings) as session_factory:
        await delete_expired_data(session_factory)
        if settings.celery_broker_url is None:
            await _delete_consumed_messages(session_factory)


async def _delete_consumed_messages(session_factory: SessionFactory) -> None:
    """The PostgreSQL broker marks a consumed message as invisible and never deletes it."""
    async with session_factory.begin() as database:
        connection = await database.connection()
        await connection.execute(text("DELETE FROM kombu_message WHERE NOT visible"))
