"""Reading, renaming and deleting a user."""

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.errors import ApiError, ErrorCode
from app.models import Membership, SharedList, User
from app.schemas.sessions import Profile
from app.services.events import publish_revision


async def get_user(database: AsyncSession, user_id: str, *, lock: bool = False) -> User:
    """To avoid deadlocks, a transaction locks its user before it locks any list."""
    user = await database.get(User, user_id, with_for_update={"key_share": True} if lock else None)
    if user is None:
        raise ApiError(ErrorCode.INVALID_TOKEN, "The token's account no longer exists")
    return user


async def rename_user(database: AsyncSession, user_id: str, display_name: str) -> Profile:
    user = await get_user(database, user_id, lock=True)
    if user.display_name != display_name:
        user.display_name = display_name
        await _publish_user_lists(database, user_id)
    return Profile(user_id=user.id, display_name=user.display_name, is_guest=user.is_guest)


async def delete_user(database: AsyncSession, user_id: str) -> None:
    """Foreign keys cascade to the user's sessions, memberships and owned lists."""
    await get_user(database, user_id, lock=True)
    await _publish_user_lists(database, user_id)
    await database.exec(delete(User).where(col(User.id) == user_id))


async def _publish_user_lists(database: AsyncSession, user_id: str) -> None:
    # Locking in id order keeps two members of the same lists from deadlocking.
    list_ids = await database.exec(
        select(SharedList.id)
        .join(Membership)
        .where(Membership.user_id == user_id)
        .order_by(SharedList.id)
        .with_for_update()
    )
    for list_id in list_ids.all():
        await publish_revision(database, list_id)
