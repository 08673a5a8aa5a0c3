"""Deleting data that can no longer be used. Tombstones never expire."""

from datetime import UTC, datetime

from sqlalchemy import Delete
from sqlalchemy.orm import Mapped
from sqlmodel import col, delete, exists, select

from app.core.database import SessionFactory
from app.models import Invitation, Nonce, User, UserSession
from app.services.accounts import delete_user


async def delete_expired_data(session_factory: SessionFactory) -> None:
    async with session_factory.begin() as database:
        await database.exec(_build_expiry_statement(Invitation, col(Invitation.code_hash)))
        await database.exec(_build_expiry_statement(Nonce, col(Nonce.nonce_hash)))
        await database.exec(
            _build_expiry_statement(UserSession, col(UserSession.refresh_token_hash))
        )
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


def _build_expiry_statement(
    model: type[Invitation | Nonce | UserSession], primary_key: Mapped[bytes]
) -> Delete:
    """Skip locked rows: a request that deletes them in another order would deadlock with this."""
    expired_keys = (
        select(primary_key)
        .where(model.expires_at <= datetime.now(UTC))
        .with_for_update(skip_locked=True)
    )
    return delete(model).where(primary_key.in_(expired_keys))
