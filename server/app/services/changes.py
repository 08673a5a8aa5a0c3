"""Reading a list's changes, one page at a time."""

from sqlalchemy import bindparam
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.constants import MAX_PAGE_SIZE
from app.core.database import begin_snapshot
from app.models import Membership, RecordKind, SharedList, User
from app.schemas.changes import ChangesPage
from app.schemas.common import to_timestamp
from app.schemas.cursors import format_cursor, parse_cursor
from app.schemas.sharing import Participant
from app.services.memberships import ListNotSharedError, get_role
from app.services.merge import Document, is_tombstone
from app.services.records import ChangedRecord, load_changed_records

_SELECT_LIST_WITH_MEMBERS = (
    select(SharedList, User.id, User.display_name, Membership.joined_at)
    .join(Membership, col(Membership.list_id) == SharedList.id)
    .join(User, col(User.id) == Membership.user_id)
    .where(SharedList.id == bindparam("list_id"))
    .order_by(col(Membership.joined_at))
)


async def get_changes(
    database: AsyncSession, list_id: str, user_id: str, since: str | None
) -> ChangesPage:
    await begin_snapshot(database)
    shared_list, participants = await _load_list(database, list_id, user_id)
    known_revision = _get_known_revision(shared_list, since)
    records = await load_changed_records(database, list_id, known_revision or 0, MAX_PAGE_SIZE + 1)

    has_more = len(records) > MAX_PAGE_SIZE
    # The limit may have cut the last revision short, so that revision starts the next page.
    revision = records[-1].revision - 1 if has_more else shared_list.revision
    records = [record for record in records if record.revision <= revision]

    items, item_tombstones = _partition_documents(records, RecordKind.ITEM)
    list_stores, list_store_tombstones = _partition_documents(records, RecordKind.LIST_STORE)
    return ChangesPage.model_validate(
        {
            "header": shared_list.header,
            "participants": participants,
            "items": items,
            "list_stores": list_stores,
            "item_tombstones": item_tombstones,
            "list_store_tombstones": list_store_tombstones,
            "cursor": format_cursor(shared_list.share_id, revision),
            "has_more": has_more,
            "is_reset": known_revision is None,
        }
    )


async def _load_list(
    database: AsyncSession, list_id: str, user_id: str
) -> tuple[SharedList, list[Participant]]:
    rows = (await database.exec(_SELECT_LIST_WITH_MEMBERS, params={"list_id": list_id})).all()
    participants = [
        Participant(
            user_id=member_id,
            display_name=display_name,
            role=get_role(shared_list, member_id),
            joined_at=to_timestamp(joined_at),
        )
        for shared_list, member_id, display_name, joined_at in rows
    ]
    if not any(participant.user_id == user_id for participant in participants):
        raise ListNotSharedError(list_id)
    return rows[0][0], participants


def _get_known_revision(shared_list: SharedList, since: str | None) -> int | None:
    """Return the revision in `since`, or None if this sharing did not issue that cursor."""
    if since is None:
        return None
    share_id, revision = parse_cursor(since)
    if share_id != shared_list.share_id or revision > shared_list.revision:
        return None
    return revision


def _partition_documents(
    records: list[ChangedRecord], kind: RecordKind
) -> tuple[list[Document], list[Document]]:
    """Return the live records and the tombstones of `kind`."""
    documents = [record.document for record in records if record.kind == kind]
    return (
        [document for document in documents if not is_tombstone(document)],
        [document for document in documents if is_tombstone(document)],
    )
