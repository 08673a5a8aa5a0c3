from typing import Annotated

from fastapi import APIRouter, Path

from app.api.dependencies import CallerId, Database, ListId
from app.api.error_responses import declare_errors
from app.api.validation import (
    check_batch_list_id,
    check_batch_version_times,
    check_path_id,
    check_version_times,
)
from app.core.errors import ErrorCode
from app.schemas.changes import ChangeBatch, ChangesPage
from app.schemas.common import ACKNOWLEDGEMENT, Acknowledgement, Id
from app.schemas.cursors import Cursor
from app.schemas.records import Item
from app.services import changes, uploads

router = APIRouter(
    tags=["changes"], responses=declare_errors(ErrorCode.INVALID_TOKEN, ErrorCode.LIST_NOT_SHARED)
)


@router.put("/items/{itemId}", responses=declare_errors(ErrorCode.ITEM_LIMIT_REACHED))
async def put_item(
    item_id: Annotated[Id, Path(alias="itemId")],
    item: Item,
    caller_id: CallerId,
    database: Database,
) -> Acknowledgement:
    """Merge one item into the list that its `listId` names. Idempotent."""
    check_path_id("id", item.id, item_id)
    check_version_times("fieldVersions", item.field_versions)
    batch = ChangeBatch(
        header=None, items=[item], list_stores=[], item_tombstones=[], list_store_tombstones=[]
    )
    await uploads.apply_changes(database, item.list_id, caller_id, batch)
    return ACKNOWLEDGEMENT


@router.get("/lists/{listId}/changes")
async def get_changes(
    list_id: ListId, caller_id: CallerId, database: Database, since: Cursor | None = None
) -> ChangesPage:
    """Return one page of the changes after `since`, or of the whole list without it."""
    return await changes.get_changes(database, list_id, caller_id, since)


@router.post(
    "/lists/{listId}/changes",
    responses=declare_errors(ErrorCode.ITEM_LIMIT_REACHED, ErrorCode.STORE_LIMIT_REACHED),
)
async def upload_changes(
    list_id: ListId, batch: ChangeBatch, caller_id: CallerId, database: Database
) -> Acknowledgement:
    """Merge a batch into the list in one transaction. Idempotent."""
    check_batch_list_id(batch, list_id)
    check_batch_version_times(batch)
    await uploads.apply_changes(database, list_id, caller_id, batch)
    return ACKNOWLEDGEMENT
