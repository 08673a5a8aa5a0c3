"""The messages of `WS /events`."""

from enum import IntEnum
from typing import Literal

from pydantic import RootModel

from app.schemas.common import Id, Schema, Token


class CloseCode(IntEnum):
    TRY_AGAIN_LATER = 1013
    INVALID_MESSAGE = 4400
    INVALID_TOKEN = 4401
    AUTHENTICATION_TIMEOUT = 4408


class AuthenticateMessage(Schema):
    """The client's first message. An invalid or expired token closes the socket with 4401."""

    type: Literal["authenticate"]
    token: Token


class PingMessage(Schema):
    type: Literal["ping"]


class ReadyMessage(Schema):
    """The token was accepted. Every change committed from now on produces an event."""

    type: Literal["ready"]


class PongMessage(Schema):
    type: Literal["pong"]


class ChangeMessage(Schema):
    """A list changed, or the user gained or lost access to it."""

    type: Literal["change"]
    list_id: Id
    cursor: str


class ClientMessage(RootModel[AuthenticateMessage | PingMessage]):
    """A JSON text message that the client sends on `WS /events`."""


class ServerMessage(RootModel[ReadyMessage | PongMessage | ChangeMessage]):
    """A JSON text message that the server sends on `WS /events`."""
