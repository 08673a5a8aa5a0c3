import asyncio
from contextlib import asynccontextmanager, closing

from sqlalchemy import make_url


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


@asynccontextmanager
async def run_proxy(database_url):
    """Yield a proxy and the database URL that goes through it."""
    url = make_url(database_url)
    proxy = DatabaseProxy(url)
    async with await asyncio.start_server(proxy.handle_connection, "127.0.0.1") as server:
        host, port = server.sockets[0].getsockname()
        yield proxy, url.set(host=host, port=port).render_as_string(hide_password=False)
