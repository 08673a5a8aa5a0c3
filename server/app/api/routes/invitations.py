from fastapi import APIRouter

from app.api.dependencies import RATE_LIMIT, CallerId, Database
from app.api.error_responses import declare_errors
from app.core.errors import ErrorCode
from app.schemas.sharing import InvitationPreview, JoinedList
from app.services import invitations

router = APIRouter(tags=["invitations"], responses=declare_errors(ErrorCode.INVITATION_NOT_FOUND))


@router.get(
    "/invites/{code}", dependencies=[RATE_LIMIT], responses=declare_errors(ErrorCode.RATE_LIMITED)
)
async def preview_invitation(code: str, database: Database) -> InvitationPreview:
    """Describe the invitation's list. Needs no session and joins nobody."""
    return await invitations.preview_invitation(database, code)


@router.post(
    "/invites/{code}/accept",
    responses=declare_errors(
        ErrorCode.INVALID_TOKEN, ErrorCode.LIST_LIMIT_REACHED, ErrorCode.PARTICIPANT_LIMIT_REACHED
    ),
)
async def accept_invitation(code: str, caller_id: CallerId, database: Database) -> JoinedList:
    """Join the invitation's list. Idempotent."""
    return await invitations.accept_invitation(database, code, caller_id)
