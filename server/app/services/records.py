"""Queries on a list's items, list stores and tombstones.

Every sync runs these, so the statements are built once and return rows, not ORM objects.
"""

from collections.abc import Iterable
from typing import NamedTuple

from sqlalchemy import ARRAY, any_, bindparam
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models import ListRecord, RecordKind
from app.models.ids import ID_TYPE
from app.services.merge import Document, is_tombstone


class RecordKey(NamedTuple):
    kind: RecordKind
    id: str


class ChangedRecord(NamedTuple):
    kind: RecordKind
    revision: int
    document: Document


_IS_IN_LIST = col(ListRecord.list_id) == bindparam("list_id")
_SELECT_BY_ID = select(ListRecord.kind, ListRecord.id, ListRecord.document).where(
    _IS_IN_LIST, col(ListRecord.id) == any_(bindparam("ids", type_=ARRAY(ID_TYPE)))
)
_SELECT_CHANGED = (
    select(ListRecord.kind, ListRecord.revision, ListRecord.document)
    .where(_IS_IN_LIST, col(ListRecord.revision) > bindparam("after_revision"))
    .order_by(col(ListRecord.revision), ListRecord.id)
    .limit(bindparam("limit"))
)
_COUNT_LIVE = select(func.count()).where(
    _IS_IN_LIST, col(ListRecord.kind) == bindparam("kind"), ~col(ListRecord.is_deleted)
)
_INSERT = insert(ListRecord)
_UPSERT = _INSERT.on_conflict_do_update(
    index_elements=["list_id", "id", "kind"],
    set_={name: _INSERT.excluded[name] for name in ("revision", "is_deleted", "document")},
)


async def load_documents(
    database: AsyncSession, list_id: str, record_ids: Iterable[str]
) -> dict[RecordKey, Document]:
    connection = await database.connection()
    rows = await connection.execute(_SELECT_BY_ID, {"list_id": list_id, "ids": list(record_ids)})
    return {
        RecordKey(RecordKind(kind), record_id): dict(document) for kind, record_id, document in rows
    }


async def load_changed_records(
    database: AsyncSession, list_id: str, after_revision: int, limit: int
) -> list[ChangedRecord]:
    connection = await database.connection()
    rows = await connection.execute(
        _SELECT_CHANGED, {"list_id": list_id, "after_revision": after_revision, "limit": limit}
    )
    return [
        ChangedRecord(RecordKind(kind), revision, dict(document))
        for kind, revision, document in rows
    ]


async def count_live_records(database: AsyncSession, list_id: str, kind: RecordKind) -> int:
    connection = await database.connection()
    result = await connection.execute(_COUNT_LIVE, {"list_id": list_id, "kind": kind})
    return result.scalar_one()


async def save_documents(
    database: AsyncSession, list_id: str, revision: int, documents: dict[RecordKey, Document]
) -> None:
    rows = [
        {
            "list_id": list_id,
            "id": key.id,
            "kind": key.kind,
            "revision": revision,
            "is_deleted": is_tombstone(document),
            "document": document,
        }
        for key, document in documents.items()
    ]
    if rows:
        connection = await database.connection()
        await connection.execute(_UPSERT, rows)
