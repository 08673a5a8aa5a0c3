"""Deleting data that can no longer be used. Tombstones never expire."""

from datetime import UTC, datetime

from sqlmodel import col, delete, exists, select

from app.core.database import SessionFactory
from app.models import Invitation, Nonce, User, UserSession
from app.services.accounts import delete_user


async def delete_expired_data(session_factory: SessionFactory) -> None:
    now = datetime.now(UTC)
    async with session_factory.begin() as database:
        await database.exec(delete(Invitation).where(col(Invitation.expires_at) <= now))
        await database.exec(delete(Nonce).where(col(Nonce.expires_at) <= now))
        await database.exec(delete(UserSession).where(col(UserSession.expires_at) <= now))
        result = await database.exec(
            select(User.id).where(
                col(User.apple_subject).is_(None),
                ~exists().where(col(UserSession.user_id) == User.id),
            )
        )
        guest_ids = result.all()

    # One transaction per guest, so that the lists of many guests are never locked together.
    for guest_id in guest_ids:
        async with session_factory.begin() as database:
            await delete_user(database, guest_id)
