from fastapi import APIRouter

from app.api.dependencies import RATE_LIMIT, Context, Database
from app.api.error_responses import declare_errors
from app.core.errors import ErrorCode
from app.schemas.sessions import GuestRequest, RefreshRequest, Session, SignInNonce, SignInRequest
from app.services import sessions

router = APIRouter(
    tags=["sessions"], dependencies=[RATE_LIMIT], responses=declare_errors(ErrorCode.RATE_LIMITED)
)


@router.post("/sessions/nonce")
async def create_nonce(database: Database) -> SignInNonce:
    """Issue a single-use nonce, to be passed unhashed to Sign in with Apple."""
    return SignInNonce(nonce=sessions.create_nonce(database))


@router.post("/sessions", responses=declare_errors(ErrorCode.INVALID_IDENTITY_TOKEN))
async def create_session(body: SignInRequest, database: Database, context: Context) -> Session:
    """Exchange an Apple identity token for a session."""
    identity = await context.identity_verifier.verify_token(body.identity_token)
    return await sessions.create_session(
        database, identity, body.display_name, context.settings.secret_key
    )


@router.post("/sessions/refresh", responses=declare_errors(ErrorCode.INVALID_REFRESH_TOKEN))
async def refresh_session(body: RefreshRequest, database: Database, context: Context) -> Session:
    """Issue a new access token. The refresh token stays valid, so the call can be repeated."""
    return await sessions.refresh_session(database, body.refresh_token, context.settings.secret_key)


@router.post("/sessions/guest", responses=declare_errors(ErrorCode.INVITATION_NOT_FOUND))
async def create_guest_session(body: GuestRequest, database: Database, context: Context) -> Session:
    """Exchange an invitation code for a session that can accept invitations but own no list."""
    return await sessions.create_guest_session(database, body, context.settings.secret_key)
