import asyncio
from contextlib import closing

from sqlalchemy import make_url

from app.services import events
from tests.support.polling import TIMEOUT_SECONDS


class DatabaseProxy:
    """Forwards TCP to PostgreSQL, and can discard traffic without closing a connection."""

    def __init__(self, url):
        self._address = (url.host, url.port or 5432)
        self._generation = 0

    def drop_open_connections(self):
        self._generation += 1

    async def handle_connection(self, reader, writer):
        upstream_reader, upstream_writer = await asyncio.open_connection(*self._address)
        await asyncio.gather(
            self._forward_bytes(reader, upstream_writer),
            self._forward_bytes(upstream_reader, writer),
        )

    async def _forward_bytes(self, reader, writer):
        generation = self._generation
        with closing(writer):
            while data := await reader.read(4096):
                if generation == self._generation:
                    writer.write(data)


class RecordingSubscriber:
    def __init__(self):
        self.calls = asyncio.Queue()

    def resume_delivery(self):
        self.calls.put_nowait("resume")

    def suspend_delivery(self):
        self.calls.put_nowait("suspend")


async def record_calls_around_a_drop(url):
    proxy = DatabaseProxy(url)
    subscriber = RecordingSubscriber()
    proxy_server = await asyncio.start_server(proxy.handle_connection, "127.0.0.1")
    host, port = proxy_server.sockets[0].getsockname()
    proxy_url = url.set(host=host, port=port).render_as_string(hide_password=False)
    async with (
        proxy_server,
        events.subscribe_to_changes(proxy_url, subscriber),
        asyncio.timeout(TIMEOUT_SECONDS),
    ):
        first_call = await subscriber.calls.get()
        proxy.drop_open_connections()
        return [first_call, await subscriber.calls.get(), await subscriber.calls.get()]


def test_silently_dropped_connection_is_replaced(database_url, monkeypatch):
    monkeypatch.setattr(events, "HEARTBEAT_INTERVAL_SECONDS", 0.1)
    monkeypatch.setattr(events, "CONNECTION_TIMEOUT_SECONDS", 1)

    calls = asyncio.run(record_calls_around_a_drop(make_url(database_url)))

    assert calls == ["resume", "suspend", "resume"]
