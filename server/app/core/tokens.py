"""Signed access tokens, and the hash under which opaque tokens are stored."""

import hashlib
from dataclasses import dataclass
from datetime import UTC, datetime

import jwt
from pydantic import SecretStr

from app.core.constants import ACCESS_TOKEN_LIFETIME
from app.core.errors import ApiError, ErrorCode

SIGNING_ALGORITHM = "HS256"


@dataclass(frozen=True, slots=True)
class AccessClaims:
    user_id: str
    expires_at: datetime


def encode_access_token(user_id: str, secret_key: SecretStr) -> str:
    claims = {"sub": user_id, "exp": datetime.now(UTC) + ACCESS_TOKEN_LIFETIME}
    return jwt.encode(claims, _load_signing_key(secret_key), SIGNING_ALGORITHM)


def decode_access_token(access_token: str, secret_key: SecretStr) -> AccessClaims:
    try:
        claims = jwt.decode(
            access_token,
            _load_signing_key(secret_key),
            algorithms=[SIGNING_ALGORITHM],
            options={"require": ["sub", "exp"]},
        )
    except jwt.InvalidTokenError as error:
        raise ApiError(ErrorCode.INVALID_TOKEN, "The access token is invalid or expired") from error
    return AccessClaims(claims["sub"], datetime.fromtimestamp(claims["exp"], UTC))


def hash_token(token: str) -> bytes:
    """Hash a nonce, invitation code or refresh token. They are random, so no salt is needed."""
    return hashlib.sha256(token.encode()).digest()


def _load_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), SIGNING_ALGORITHM)
