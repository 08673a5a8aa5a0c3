import asyncio
from contextlib import suppress
from datetime import UTC, datetime
from typing import TypeVar

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, WebSocketException
from pydantic import ValidationError
from starlette.websockets import WebSocketState

from app.api.context import AppContext, get_context
from app.core.errors import ApiError
from app.core.tokens import AccessClaims, decode_access_token
from app.schemas.events import (
    AuthenticateMessage,
    CloseCode,
    PingMessage,
    PongMessage,
    ReadyMessage,
)

AUTHENTICATION_TIMEOUT_SECONDS = 10
READY = ReadyMessage(type="ready").model_dump_json()
PONG = PongMessage(type="pong").model_dump_json()

MessageT = TypeVar("MessageT", AuthenticateMessage, PingMessage)

router = APIRouter()


@router.websocket("/events")
async def stream_events(socket: WebSocket) -> None:
    """Send a `ChangeMessage` for every change to any of the user's lists."""
    context = get_context(socket)
    await socket.accept()
    with suppress(WebSocketDisconnect):
        claims = await _authenticate_socket(socket, context)
        if not await context.socket_registry.wait_until_delivering():
            raise WebSocketException(CloseCode.TRY_AGAIN_LATER)
        with context.socket_registry.register_socket(claims.user_id, socket):
            await socket.send_text(READY)
            await _answer_pings(socket, claims.expires_at)


async def _authenticate_socket(socket: WebSocket, context: AppContext) -> AccessClaims:
    try:
        async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
            message = await _receive_message(socket, AuthenticateMessage)
        return decode_access_token(message.token, context.settings.secret_key)
    except TimeoutError as error:
        raise WebSocketException(CloseCode.AUTHENTICATION_TIMEOUT) from error
    except ApiError as error:
        raise WebSocketException(CloseCode.INVALID_TOKEN, error.message) from error


async def _answer_pings(socket: WebSocket, token_expires_at: datetime) -> None:
    try:
        async with asyncio.timeout((token_expires_at - datetime.now(UTC)).total_seconds()):
            while True:
                await _receive_message(socket, PingMessage)
                await socket.send_text(PONG)
    except TimeoutError as error:
        raise WebSocketException(CloseCode.INVALID_TOKEN, "The access token expired") from error


async def _receive_message(socket: WebSocket, message_type: type[MessageT]) -> MessageT:
    frame = await socket.receive()
    if WebSocketState.DISCONNECTED in (socket.client_state, socket.application_state):
        raise WebSocketDisconnect
    try:
        return message_type.model_validate_json(frame.get("text") or "")
    except ValidationError as error:
        reason = f"Expected a {message_type.__name__} as JSON text"
        raise WebSocketException(CloseCode.INVALID_MESSAGE, reason) from error
