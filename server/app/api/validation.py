from app.core.errors import ApiError, ErrorCode
from app.schemas.changes import ChangeBatch


def check_path_id(field: str, body_id: str, path_id: str) -> None:
    if body_id != path_id:
        raise ApiError(
            ErrorCode.INVALID_REQUEST, f"body.{field}: {body_id} differs from {path_id} in the path"
        )


def check_batch_list_id(batch: ChangeBatch, list_id: str) -> None:
    if batch.header is not None:
        check_path_id("header.id", batch.header.id, list_id)
    for index, item in enumerate(batch.items):
        check_path_id(f"items.{index}.listId", item.list_id, list_id)
    for index, list_store in enumerate(batch.list_stores):
        check_path_id(f"listStores.{index}.listId", list_store.list_id, list_id)
