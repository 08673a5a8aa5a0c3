"""Signing in: nonces, Apple and guest sessions, and refresh."""

import secrets
from datetime import UTC, datetime

from pydantic import SecretStr
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, update
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.constants import NONCE_LIFETIME, REFRESH_TOKEN_LIFETIME
from app.core.errors import ApiError, ErrorCode
from app.core.tokens import encode_access_token, hash_token
from app.models import Nonce, User, UserSession
from app.schemas.sessions import GuestRequest, Session
from app.services.accounts import get_user, rename_user
from app.services.identity import Identity
from app.services.invitations import get_invited_list

DEFAULT_DISPLAY_NAME = "Someone"


def create_nonce(database: AsyncSession) -> str:
    nonce = secrets.token_hex(16)
    database.add(Nonce(nonce_hash=hash_token(nonce), expires_at=datetime.now(UTC) + NONCE_LIFETIME))
    return nonce


async def create_session(
    database: AsyncSession, identity: Identity, display_name: str | None, secret_key: SecretStr
) -> Session:
    await _consume_nonce(database, identity.nonce)
    # The no-op update makes RETURNING yield the row of an existing account too.
    result = await database.exec(
        insert(User)
        .values(apple_subject=identity.subject, display_name=DEFAULT_DISPLAY_NAME)
        .on_conflict_do_update(
            index_elements=["apple_subject"], set_={"display_name": User.display_name}
        )
        .returning(User)
    )
    user: User = result.scalar_one()
    if display_name is not None:
        await rename_user(database, user.id, display_name)
    return _start_session(database, user, secret_key)


async def create_guest_session(
    database: AsyncSession, request: GuestRequest, secret_key: SecretStr
) -> Session:
    """The guest joins no list here, so a lost reply leaves no unreachable participant."""
    await get_invited_list(database, request.code)
    user = User(display_name=request.display_name)
    database.add(user)
    await database.flush()
    return _start_session(database, user, secret_key)


async def refresh_session(
    database: AsyncSession, refresh_token: str, secret_key: SecretStr
) -> Session:
    """Extend the session. `refresh_token` is not rotated, so a lost reply signs nobody out."""
    now = datetime.now(UTC)
    user_id = await database.scalar(
        update(UserSession)
        .where(
            col(UserSession.refresh_token_hash) == hash_token(refresh_token),
            col(UserSession.expires_at) > now,
        )
        .values(expires_at=now + REFRESH_TOKEN_LIFETIME)
        .returning(col(UserSession.user_id))
    )
    if user_id is None:
        raise ApiError(ErrorCode.INVALID_REFRESH_TOKEN, "refreshToken is invalid or expired")
    return _build_session(await get_user(database, user_id), refresh_token, secret_key)


async def _consume_nonce(database: AsyncSession, nonce: str) -> None:
    result = await database.exec(
        delete(Nonce).where(
            col(Nonce.nonce_hash) == hash_token(nonce), col(Nonce.expires_at) > datetime.now(UTC)
        )
    )
    if result.rowcount == 0:
        raise ApiError(
            ErrorCode.INVALID_IDENTITY_TOKEN,
            "The nonce in identityToken is unknown, expired or already used",
        )


def _start_session(database: AsyncSession, user: User, secret_key: SecretStr) -> Session:
    refresh_token = secrets.token_urlsafe(32)
    database.add(
        UserSession(
            refresh_token_hash=hash_token(refresh_token),
            user_id=user.id,
            expires_at=datetime.now(UTC) + REFRESH_TOKEN_LIFETIME,
        )
    )
    return _build_session(user, refresh_token, secret_key)


def _build_session(user: User, refresh_token: str, secret_key: SecretStr) -> Session:
    return Session(
        user_id=user.id,
        display_name=user.display_name,
        is_guest=user.is_guest,
        access_token=encode_access_token(user.id, secret_key),
        refresh_token=refresh_token,
    )
