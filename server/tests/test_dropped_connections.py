"""Connections to PostgreSQL that stop answering without being closed."""

import asyncio

from sqlmodel import select

from app.core.database import open_database
from app.core.settings import DatabaseSettings
from app.services import events
from tests.support.polling import TIMEOUT_SECONDS
from tests.support.proxy import run_proxy


class RecordingSubscriber:
    def __init__(self):
        self.calls = asyncio.Queue()

    def resume_delivery(self):
        self.calls.put_nowait("resume")

    def suspend_delivery(self):
        self.calls.put_nowait("suspend")


async def record_calls_around_a_drop(database_url):
    subscriber = RecordingSubscriber()
    async with (
        run_proxy(database_url) as (proxy, proxy_url),
        events.subscribe_to_changes(proxy_url, subscriber),
        asyncio.timeout(TIMEOUT_SECONDS),
    ):
        while await subscriber.calls.get() != "resume":
            pass
        proxy.drop_open_connections()
        return [await subscriber.calls.get(), await subscriber.calls.get()]


async def run_query(session_factory):
    try:
        async with session_factory.begin() as database:
            await database.exec(select(1))
    except TimeoutError:
        return "timeout"
    return "success"


async def run_queries_after_a_drop(database_url):
    async with (
        run_proxy(database_url) as (proxy, proxy_url),
        open_database(DatabaseSettings(database_url=proxy_url)) as session_factory,
        asyncio.timeout(TIMEOUT_SECONDS),
    ):
        await run_query(session_factory)
        proxy.drop_open_connections()
        return [await run_query(session_factory), await run_query(session_factory)]


def test_listen_connection_is_replaced(database_url, monkeypatch):
    monkeypatch.setattr(events, "HEARTBEAT_INTERVAL_SECONDS", 0.1)
    monkeypatch.setattr(events, "CONNECTION_TIMEOUT_SECONDS", 2)

    assert asyncio.run(record_calls_around_a_drop(database_url)) == ["suspend", "resume"]


def test_pooled_connection_is_replaced(database_url, monkeypatch):
    monkeypatch.setattr("app.core.database.QUERY_TIMEOUT_SECONDS", 2)

    assert asyncio.run(run_queries_after_a_drop(database_url)) == ["timeout", "success"]
