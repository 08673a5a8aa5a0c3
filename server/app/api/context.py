from collections.abc import Callable
from dataclasses import dataclass

from fastapi import Request
from fastapi.requests import HTTPConnection

from app.api.rate_limiter import RateLimiter
from app.api.socket_registry import SocketRegistry
from app.core.database import SessionFactory
from app.core.settings import Settings
from app.services.identity import IdentityVerifier

PublicUrlResolver = Callable[[Request], str]


@dataclass(frozen=True)
class AppContext:
    """The objects that one worker shares between its requests."""

    settings: Settings
    identity_verifier: IdentityVerifier
    resolve_public_url: PublicUrlResolver
    session_factory: SessionFactory
    socket_registry: SocketRegistry
    rate_limiter: RateLimiter


def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context
