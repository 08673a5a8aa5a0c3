import re

from app.core.errors import ApiError, ErrorCode
from app.services.identity import Identity

IDENTITY_PATTERN = re.compile(r"test:(?P<account>[^:\0]{1,200}):(?P<nonce>.+)")


class FakeIdentityVerifier:
    """Accepts `test:<account>:<nonce>` for any account name."""

    async def verify_token(self, identity_token: str) -> Identity:
        match = IDENTITY_PATTERN.fullmatch(identity_token)
        if match is None:
            raise ApiError(
                ErrorCode.INVALID_IDENTITY_TOKEN, "identityToken must be test:<account>:<nonce>"
            )
        return Identity(subject=f"test:{match['account']}", nonce=match["nonce"])
