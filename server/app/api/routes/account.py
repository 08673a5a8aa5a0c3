from fastapi import APIRouter

from app.api.dependencies import CallerId, Database
from app.api.error_responses import declare_errors
from app.core.errors import ErrorCode
from app.schemas.common import ACKNOWLEDGEMENT, Acknowledgement
from app.schemas.sessions import Profile, ProfileUpdate
from app.services import accounts

router = APIRouter(tags=["account"], responses=declare_errors(ErrorCode.INVALID_TOKEN))


@router.patch("/me")
async def update_profile(body: ProfileUpdate, caller_id: CallerId, database: Database) -> Profile:
    """Change the caller's display name."""
    return await accounts.rename_user(database, caller_id, body.display_name)


@router.delete("/me")
async def delete_account(caller_id: CallerId, database: Database) -> Acknowledgement:
    """Delete the caller's account with its sessions, memberships and owned lists."""
    await accounts.delete_user(database, caller_id)
    return ACKNOWLEDGEMENT
