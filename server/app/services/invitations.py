"""Invitation codes. One code admits any number of people until it expires or is revoked."""

import secrets
from datetime import UTC, datetime

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.constants import INVITATION_LIFETIME
from app.core.database import begin_snapshot
from app.core.errors import ApiError, ErrorCode
from app.core.tokens import hash_token
from app.models import Invitation, Membership, RecordKind, SharedList
from app.schemas.common import to_timestamp
from app.schemas.records import ListHeader
from app.schemas.sharing import InvitationLink, InvitationPreview, JoinedList
from app.services.accounts import get_user
from app.services.memberships import add_member, get_role
from app.services.records import count_live_records

CODE_BYTES = 16


def normalize_code(code: str) -> str:
    return code.strip().lower()


def build_invitation_url(public_url: str, code: str) -> str:
    return f"{public_url.rstrip('/')}/i/{code}"


def create_invitation(database: AsyncSession, list_id: str, public_url: str) -> InvitationLink:
    # Hexadecimal, because messaging apps can leave a trailing "-" or "_" out of a link.
    code = secrets.token_hex(CODE_BYTES)
    expires_at = datetime.now(UTC) + INVITATION_LIFETIME
    database.add(Invitation(code_hash=hash_token(code), list_id=list_id, expires_at=expires_at))
    return InvitationLink(
        url=build_invitation_url(public_url, code), code=code, expires_at=to_timestamp(expires_at)
    )


async def revoke_invitations(database: AsyncSession, list_id: str) -> None:
    await database.exec(delete(Invitation).where(col(Invitation.list_id) == list_id))


async def get_invited_list(database: AsyncSession, code: str, *, lock: bool = False) -> SharedList:
    statement = (
        select(SharedList)
        .join(Invitation)
        .where(
            Invitation.code_hash == hash_token(normalize_code(code)),
            Invitation.expires_at > datetime.now(UTC),
        )
    )
    # FOR UPDATE covers the invitation too, so one revoked during the wait is not found.
    result = await database.exec(statement.with_for_update() if lock else statement)
    shared_list = result.one_or_none()
    if shared_list is None:
        raise ApiError(ErrorCode.INVITATION_NOT_FOUND, "code is unknown, expired or revoked")
    return shared_list


async def preview_invitation(database: AsyncSession, code: str) -> InvitationPreview:
    await begin_snapshot(database)
    shared_list = await get_invited_list(database, code)
    header = ListHeader.model_validate(shared_list.header)
    owner = await get_user(database, shared_list.owner_id)
    return InvitationPreview(
        list_id=shared_list.id,
        list_name=header.name,
        icon=header.icon,
        owner_display_name=owner.display_name,
        item_count=await count_live_records(database, shared_list.id, RecordKind.ITEM),
    )


async def accept_invitation(database: AsyncSession, code: str, user_id: str) -> JoinedList:
    await get_user(database, user_id, lock=True)
    shared_list = await get_invited_list(database, code, lock=True)
    if await database.get(Membership, (shared_list.id, user_id)) is None:
        await add_member(database, shared_list.id, user_id)
    return JoinedList(
        list_id=shared_list.id,
        role=get_role(shared_list, user_id),
        header=ListHeader.model_validate(shared_list.header),
    )
