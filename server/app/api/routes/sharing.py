from typing import Annotated

from fastapi import APIRouter, Path

from app.api.dependencies import CallerId, Database, ListId, PublicUrl
from app.api.error_responses import declare_errors
from app.api.validation import check_path_id, check_version_times
from app.core.errors import ErrorCode
from app.schemas.common import ACKNOWLEDGEMENT, Acknowledgement, Id
from app.schemas.cursors import Cursor
from app.schemas.sharing import InvitationLink, ListSummaries, ShareRequest
from app.services import memberships, sharing

router = APIRouter(tags=["sharing"], responses=declare_errors(ErrorCode.INVALID_TOKEN))


@router.get("/lists")
async def get_lists(caller_id: CallerId, database: Database) -> ListSummaries:
    """Return the caller's shared lists, each with its role and latest cursor."""
    return ListSummaries(lists=await memberships.get_list_summaries(database, caller_id))


@router.post(
    "/lists/{listId}/share",
    responses=declare_errors(
        ErrorCode.OWNER_REQUIRED,
        ErrorCode.ACCOUNT_REQUIRED,
        ErrorCode.LIST_NOT_SHARED,
        ErrorCode.LIST_LIMIT_REACHED,
    ),
)
async def share_list(
    list_id: ListId,
    body: ShareRequest,
    caller_id: CallerId,
    database: Database,
    public_url: PublicUrl,
) -> InvitationLink:
    """Return a new invitation link. Earlier links stay valid. Owner only."""
    check_path_id("header.id", body.header.id, list_id)
    check_version_times("header.fieldVersions", body.header.field_versions)
    return await sharing.share_list(database, caller_id, body, public_url)


@router.delete(
    "/lists/{listId}/share",
    responses=declare_errors(ErrorCode.LIST_NOT_SHARED, ErrorCode.STALE_CURSOR),
)
async def unshare_list(
    list_id: ListId, caller_id: CallerId, database: Database, cursor: Cursor | None = None
) -> Acknowledgement:
    """The owner stops sharing, which erases the list's content. A participant leaves.

    With `cursor`, the call is refused unless that is the list's latest cursor.
    """
    await sharing.unshare_list(database, list_id, caller_id, cursor)
    return ACKNOWLEDGEMENT


@router.delete(
    "/lists/{listId}/participants/{userId}",
    responses=declare_errors(ErrorCode.OWNER_REQUIRED, ErrorCode.LIST_NOT_SHARED),
)
async def remove_participant(
    list_id: ListId,
    participant_id: Annotated[Id, Path(alias="userId")],
    caller_id: CallerId,
    database: Database,
) -> Acknowledgement:
    """Remove one participant and revoke the open invitations. Owner only."""
    await sharing.remove_participant(database, list_id, caller_id, participant_id)
    return ACKNOWLEDGEMENT
