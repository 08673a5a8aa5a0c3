import asyncio
from collections.abc import Awaitable, Iterator
from contextlib import contextmanager, suppress

from fastapi import WebSocket, WebSocketDisconnect

from app.schemas.events import ChangeMessage, CloseCode

DELIVERY_TIMEOUT_SECONDS = 2


class SocketRegistry:
    """The authenticated sockets of this worker, by user id."""

    def __init__(self) -> None:
        self._sockets_by_user: dict[str, list[WebSocket]] = {}
        self._send_tasks: set[asyncio.Task[None]] = set()
        self._delivering = asyncio.Event()

    async def wait_until_delivering(self) -> bool:
        """Return whether this worker receives change notifications."""
        with suppress(TimeoutError):
            async with asyncio.timeout(DELIVERY_TIMEOUT_SECONDS):
                await self._delivering.wait()
        return self._delivering.is_set()

    @contextmanager
    def register_socket(self, user_id: str, socket: WebSocket) -> Iterator[None]:
        sockets = self._sockets_by_user.setdefault(user_id, [])
        sockets.append(socket)
        try:
            yield
        finally:
            sockets.remove(socket)
            if not sockets:
                del self._sockets_by_user[user_id]

    def resume_delivery(self) -> None:
        self._delivering.set()

    def suspend_delivery(self) -> None:
        """Close every socket: its client would otherwise take silence to mean no changes."""
        self._delivering.clear()
        for sockets in self._sockets_by_user.values():
            for socket in sockets:
                self._send_in_background(socket.close(CloseCode.TRY_AGAIN_LATER))

    def deliver_change(self, user_ids: list[str], message: ChangeMessage) -> None:
        for user_id in user_ids:
            for socket in self._sockets_by_user.get(user_id, []):
                self._send_in_background(socket.send_text(message.model_dump_json()))

    def _send_in_background(self, send: Awaitable[None]) -> None:
        """Each send has its own task, so a slow client delays no other."""
        task = asyncio.create_task(_ignore_disconnect(send))
        self._send_tasks.add(task)
        task.add_done_callback(self._send_tasks.discard)


async def _ignore_disconnect(send: Awaitable[None]) -> None:
    # Starlette raises RuntimeError for a send on a socket that is already closed.
    with suppress(WebSocketDisconnect, RuntimeError):
        await send
