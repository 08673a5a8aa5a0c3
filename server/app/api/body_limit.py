from http import HTTPStatus

from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from app.core.constants import MAX_BODY_BYTES


class BodyLimitMiddleware:
    """Stops reading an oversized body. FastAPI's `max_body_size` would reply in plain text."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        await self._app(scope, _limit_body(receive) if scope["type"] == "http" else receive, send)


def _limit_body(receive: Receive) -> Receive:
    byte_count = 0

    async def receive_within_limit() -> Message:
        nonlocal byte_count
        message = await receive()
        byte_count += len(message.get("body", b""))
        if byte_count > MAX_BODY_BYTES:
            # FastAPI's body parser turns every other exception type into a 400.
            raise HTTPException(
                HTTPStatus.REQUEST_ENTITY_TOO_LARGE, f"body: the limit is {MAX_BODY_BYTES} bytes"
            )
        return message

    return receive_within_limit
