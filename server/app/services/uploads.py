"""Merging a client's edits into a list."""

from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.constants import MAX_ITEMS_PER_LIST, MAX_STORES_PER_LIST
from app.core.errors import ApiError, ErrorCode
from app.models import RecordKind
from app.schemas.changes import ChangeBatch
from app.services.events import publish_revision
from app.services.memberships import lock_list
from app.services.merge import Document, is_tombstone, merge_record
from app.services.records import RecordKey, count_live_records, load_documents, save_documents

LIVE_RECORD_LIMITS = {
    RecordKind.ITEM: (MAX_ITEMS_PER_LIST, ErrorCode.ITEM_LIMIT_REACHED),
    RecordKind.LIST_STORE: (MAX_STORES_PER_LIST, ErrorCode.STORE_LIMIT_REACHED),
}


async def apply_changes(
    database: AsyncSession, list_id: str, user_id: str, batch: ChangeBatch
) -> None:
    """Store what `batch` changes under one new revision. A repeated batch creates none."""
    uploaded = _collect_documents(batch)
    shared_list = await lock_list(database, list_id, user_id)
    stored = await load_documents(database, list_id, (key.id for key in uploaded))

    changed = {}
    for key, document in uploaded.items():
        merged = _merge_document(stored.get(key), document)
        if merged != stored.get(key):
            changed[key] = merged
    header = shared_list.header
    if header is not None and batch.header is not None:
        header = _merge_header(header, batch.header.model_dump())
    if not changed and header == shared_list.header:
        return

    if header != shared_list.header:
        shared_list.header = header
    revision = await publish_revision(database, list_id)
    await save_documents(database, list_id, revision, changed)

    # Only a new live record can exceed a limit, so edits and deletes are never refused.
    new_keys = changed.keys() - stored.keys()
    for kind in {key.kind for key in new_keys if not is_tombstone(changed[key])}:
        await _check_live_record_limit(database, list_id, kind)


def _merge_document(existing: Document | None, document: Document) -> Document:
    return merge_record(existing or document, document)


def _merge_header(stored: Document, uploaded: Document) -> Document:
    """An upload changes only the name and the icon."""
    return merge_record(stored, uploaded) | {"createdAt": stored["createdAt"]}


def _collect_documents(batch: ChangeBatch) -> dict[RecordKey, Document]:
    """Return one document per record, merging the entries of `batch` that share an id."""
    entries_by_kind = {
        RecordKind.ITEM: [*batch.items, *batch.item_tombstones],
        RecordKind.LIST_STORE: [*batch.list_stores, *batch.list_store_tombstones],
    }
    documents: dict[RecordKey, Document] = {}
    for kind, entries in entries_by_kind.items():
        for entry in entries:
            document = entry.model_dump()
            key = RecordKey(kind, document["id"])
            documents[key] = _merge_document(documents.get(key), document)
    return documents


async def _check_live_record_limit(database: AsyncSession, list_id: str, kind: RecordKind) -> None:
    limit, error_code = LIVE_RECORD_LIMITS[kind]
    if await count_live_records(database, list_id, kind) > limit:
        raise ApiError(error_code, f"A list holds at most {limit} {kind} records")
