"""Memberships: access checks, list locks, and adding and removing members."""

from sqlalchemy import bindparam
from sqlmodel import col, delete, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.constants import MAX_LISTS_PER_USER, MAX_MEMBERS_PER_LIST
from app.core.errors import ApiError, ErrorCode
from app.models import Membership, SharedList
from app.schemas.cursors import format_cursor
from app.schemas.sharing import ListSummary, Role
from app.services.accounts import get_user
from app.services.events import publish_revision

# FOR UPDATE covers the membership too: a request that waited for the list's lock then sees that
# its user was removed in the meantime.
_LOCK_LIST = (
    select(SharedList)
    .join(Membership)
    .where(SharedList.id == bindparam("list_id"), Membership.user_id == bindparam("user_id"))
    .with_for_update()
)


class ListNotSharedError(ApiError):
    """The same error for a missing list and another user's, so that ids cannot be probed."""

    def __init__(self, list_id: str) -> None:
        super().__init__(ErrorCode.LIST_NOT_SHARED, f"List {list_id} is not shared with the caller")


def get_role(shared_list: SharedList, user_id: str) -> Role:
    return Role.OWNER if shared_list.owner_id == user_id else Role.PARTICIPANT


async def lock_list(database: AsyncSession, list_id: str, user_id: str) -> SharedList:
    """Check access and serialise the list's writes, so that revisions commit in order."""
    result = await database.exec(_LOCK_LIST, params={"list_id": list_id, "user_id": user_id})
    shared_list = result.one_or_none()
    if shared_list is None:
        raise ListNotSharedError(list_id)
    return shared_list


async def lock_owned_list(database: AsyncSession, list_id: str, user_id: str) -> None:
    shared_list = await lock_list(database, list_id, user_id)
    if shared_list.owner_id != user_id:
        raise ApiError(ErrorCode.OWNER_REQUIRED, f"The caller does not own list {list_id}")


async def get_list_summaries(database: AsyncSession, user_id: str) -> list[ListSummary]:
    await get_user(database, user_id)
    shared_lists = await database.exec(
        select(SharedList)
        .join(Membership)
        .where(Membership.user_id == user_id)
        .order_by(col(Membership.joined_at))
    )
    return [
        ListSummary(
            list_id=shared_list.id,
            role=get_role(shared_list, user_id),
            cursor=format_cursor(shared_list.share_id, shared_list.revision),
        )
        for shared_list in shared_lists
    ]


async def add_member(database: AsyncSession, list_id: str, user_id: str) -> None:
    """The caller holds the locks of the user and the list, which make both counts exact."""
    list_count = await database.exec(select(func.count()).where(Membership.user_id == user_id))
    if list_count.one() >= MAX_LISTS_PER_USER:
        raise ApiError(
            ErrorCode.LIST_LIMIT_REACHED, f"A user has at most {MAX_LISTS_PER_USER} shared lists"
        )
    member_count = await database.exec(select(func.count()).where(Membership.list_id == list_id))
    if member_count.one() >= MAX_MEMBERS_PER_LIST:
        raise ApiError(
            ErrorCode.PARTICIPANT_LIMIT_REACHED, f"A list has at most {MAX_MEMBERS_PER_LIST} people"
        )
    database.add(Membership(list_id=list_id, user_id=user_id))
    await database.flush()
    await publish_revision(database, list_id)


async def remove_member(database: AsyncSession, list_id: str, user_id: str) -> None:
    await publish_revision(database, list_id)
    await database.exec(
        delete(Membership).where(
            col(Membership.list_id) == list_id, col(Membership.user_id) == user_id
        )
    )
