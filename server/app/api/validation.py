from datetime import UTC, datetime, timedelta

from app.core.constants import MAX_CLOCK_SKEW_YEARS
from app.core.errors import ApiError, ErrorCode
from app.schemas.changes import ChangeBatch
from app.schemas.common import Schema, to_timestamp
from app.services.merge import get_version_time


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


def check_version_times(field: str, field_versions: Schema) -> None:
    """Keep every stored version replaceable: the greatest 13-digit time has no successor.

    The limit advances with the clock, so the successor of an accepted version is accepted too.
    """
    max_time = to_timestamp(datetime.now(UTC) + timedelta(days=365 * MAX_CLOCK_SKEW_YEARS))
    for name, version in field_versions.model_dump().items():
        if get_version_time(version) > max_time:
            raise ApiError(
                ErrorCode.INVALID_REQUEST,
                f"body.{field}.{name}: the time is over {MAX_CLOCK_SKEW_YEARS} years in the future",
            )


def check_batch_version_times(batch: ChangeBatch) -> None:
    if batch.header is not None:
        check_version_times("header.fieldVersions", batch.header.field_versions)
    for index, item in enumerate(batch.items):
        check_version_times(f"items.{index}.fieldVersions", item.field_versions)
    for index, list_store in enumerate(batch.list_stores):
        check_version_times(f"listStores.{index}.fieldVersions", list_store.field_versions)
