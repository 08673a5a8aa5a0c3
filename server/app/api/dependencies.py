"""Route dependencies. All are coroutines, because FastAPI runs plain functions in threads."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Path, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlmodel.ext.asyncio.session import AsyncSession

from app.api.context import AppContext, get_context
from app.core.errors import ApiError, ErrorCode
from app.core.tokens import decode_access_token
from app.schemas.common import Id

bearer_scheme = HTTPBearer(auto_error=False)


async def provide_context(request: Request) -> AppContext:
    return get_context(request)


async def begin_transaction(request: Request) -> AsyncIterator[AsyncSession]:
    async with get_context(request).session_factory.begin() as database:
        yield database


async def authenticate_caller(
    request: Request,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> str:
    if credentials is None:
        raise ApiError(ErrorCode.INVALID_TOKEN, "The Authorization header has no bearer token")
    secret_key = get_context(request).settings.secret_key
    return decode_access_token(credentials.credentials, secret_key).user_id


async def get_public_url(request: Request) -> str:
    return get_context(request).resolve_public_url(request)


async def enforce_rate_limit(request: Request) -> None:
    client_address = request.client.host if request.client else ""
    operation = request.scope["endpoint"].__name__
    await get_context(request).rate_limiter.count_request(client_address, operation)


Context = Annotated[AppContext, Depends(provide_context)]
# The function scope commits before the response is sent: a success is never reported early.
Database = Annotated[AsyncSession, Depends(begin_transaction, scope="function")]
CallerId = Annotated[str, Depends(authenticate_caller)]
PublicUrl = Annotated[str, Depends(get_public_url)]
ListId = Annotated[Id, Path(alias="listId")]
RATE_LIMIT = Depends(enforce_rate_limit)
