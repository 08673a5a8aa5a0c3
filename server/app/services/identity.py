"""Verification of Sign in with Apple identity tokens."""

import asyncio
from dataclasses import dataclass
from typing import Protocol

import jwt

from app.core.constants import APPLE_BUNDLE_ID
from app.core.errors import ApiError, ErrorCode

APPLE_ISSUER = "https://appleid.apple.com"
APPLE_JWKS_URL = "https://appleid.apple.com/auth/keys"
JWKS_TIMEOUT_SECONDS = 5
CLOCK_SKEW_SECONDS = 30


@dataclass(frozen=True)
class Identity:
    subject: str
    nonce: str


class IdentityVerifier(Protocol):
    async def verify_token(self, identity_token: str) -> Identity:
        """Return the token's identity, or raise `ApiError`."""


class AppleIdentityVerifier:
    def __init__(self, jwks_url: str) -> None:
        self._jwks_client = jwt.PyJWKClient(jwks_url, timeout=JWKS_TIMEOUT_SECONDS)

    async def verify_token(self, identity_token: str) -> Identity:
        try:
            # PyJWKClient blocks while it fetches the keys.
            signing_key = await asyncio.to_thread(
                self._jwks_client.get_signing_key_from_jwt, identity_token
            )
            claims = jwt.decode(
                identity_token,
                signing_key,
                algorithms=["RS256"],
                audience=APPLE_BUNDLE_ID,
                issuer=APPLE_ISSUER,
                leeway=CLOCK_SKEW_SECONDS,
                options={"require": ["sub", "exp", "nonce"]},
            )
        except jwt.PyJWKClientConnectionError as error:
            raise ApiError(
                ErrorCode.SERVICE_UNAVAILABLE, "Apple's signing keys could not be fetched"
            ) from error
        except jwt.PyJWTError as error:
            raise ApiError(
                ErrorCode.INVALID_IDENTITY_TOKEN, "identityToken is invalid or expired"
            ) from error
        return Identity(subject=claims["sub"], nonce=claims["nonce"])
