"""Starting and ending a sharing."""

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.errors import ApiError, ErrorCode
from app.models import ListRecord, Membership, SharedList
from app.models.ids import generate_id
from app.schemas.cursors import format_cursor
from app.schemas.records import ListHeader
from app.schemas.sharing import InvitationLink, ShareRequest
from app.services.accounts import get_user
from app.services.events import publish_revision
from app.services.invitations import create_invitation, revoke_invitations
from app.services.memberships import add_member, lock_list, lock_owned_list, remove_member


async def share_list(
    database: AsyncSession, user_id: str, request: ShareRequest, public_url: str
) -> InvitationLink:
    list_id = request.header.id
    if request.create:
        await _start_sharing(database, user_id, request.header)
    await lock_owned_list(database, list_id, user_id)
    return create_invitation(database, list_id, public_url)


async def unshare_list(
    database: AsyncSession, list_id: str, user_id: str, expected_cursor: str | None
) -> None:
    """The owner stops the sharing; a participant leaves it."""
    shared_list = await lock_list(database, list_id, user_id)
    if expected_cursor not in (None, format_cursor(shared_list.share_id, shared_list.revision)):
        raise ApiError(ErrorCode.STALE_CURSOR, "query.cursor: the list has later changes")
    if shared_list.owner_id == user_id:
        await _stop_sharing(database, list_id)
    else:
        await remove_member(database, list_id, user_id)


async def remove_participant(
    database: AsyncSession, list_id: str, owner_id: str, participant_id: str
) -> None:
    """Also revoke the open invitations, with which the participant could join again."""
    await lock_owned_list(database, list_id, owner_id)
    if participant_id == owner_id:
        raise ApiError(ErrorCode.INVALID_REQUEST, "path.userId: the owner cannot be removed")
    await remove_member(database, list_id, participant_id)
    await revoke_invitations(database, list_id)


async def stop_all_sharing(database: AsyncSession) -> int:
    """Stop every sharing and return their number."""
    result = await database.exec(
        select(SharedList.id)
        .where(col(SharedList.share_id).is_not(None))
        .order_by(SharedList.id)
        .with_for_update()
    )
    list_ids = result.all()
    for list_id in list_ids:
        await _stop_sharing(database, list_id)
    return len(list_ids)


async def _start_sharing(database: AsyncSession, user_id: str, header: ListHeader) -> None:
    """Change nothing if the list is already shared or its id belongs to another user."""
    user = await get_user(database, user_id, lock=True)
    sharing = {"share_id": generate_id(), "header": header.model_dump()}
    result = await database.exec(
        insert(SharedList)
        .values(id=header.id, owner_id=user_id, **sharing)
        .on_conflict_do_update(
            index_elements=["id"],
            set_=sharing,
            where=(col(SharedList.owner_id) == user_id) & col(SharedList.share_id).is_(None),
        )
    )
    if result.rowcount == 0:
        return
    if user.is_guest:
        raise ApiError(ErrorCode.ACCOUNT_REQUIRED, "A guest session cannot own a list")
    await add_member(database, header.id, user_id)


async def _stop_sharing(database: AsyncSession, list_id: str) -> None:
    await publish_revision(database, list_id)
    await revoke_invitations(database, list_id)
    await database.exec(delete(Membership).where(col(Membership.list_id) == list_id))
    await database.exec(delete(ListRecord).where(col(ListRecord.list_id) == list_id))
    await database.exec(
        update(SharedList)
        .where(col(SharedList.id) == list_id)
        .values(share_id=None, header=None, revision=0)
    )
