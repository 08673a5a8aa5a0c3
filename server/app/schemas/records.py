"""The synced records. Lengths count code points."""

from typing import Annotated, Literal

from pydantic import Field, StringConstraints

from app.schemas.common import UUID_PATTERN, Id, Schema, Timestamp, WithoutNul

MAX_SAFE_INTEGER = 2**53 - 1

Version = Annotated[str, StringConstraints(pattern=r"^[0-9]{13}-[0-9a-f]{8}$")]
# Empty for an edit made before its author signed in.
AuthorId = Annotated[str, StringConstraints(pattern=f"^({UUID_PATTERN})?$")]
SortIndex = Annotated[int, Field(ge=-MAX_SAFE_INTEGER, le=MAX_SAFE_INTEGER)]
ProductCode = Annotated[str, StringConstraints(max_length=64), WithoutNul]


class SyncedRecord(Schema):
    id: Id
    created_at: Timestamp
    updated_at: Timestamp


class ListHeaderVersions(Schema):
    name: Version
    icon: Version


class ListHeader(SyncedRecord):
    name: Annotated[str, StringConstraints(min_length=1, max_length=60), WithoutNul]
    icon: Annotated[str, StringConstraints(min_length=1, max_length=40), WithoutNul]
    field_versions: ListHeaderVersions


class ItemVersions(Schema):
    name: Version
    quantity: Version
    unit: Version
    store_id: Version
    note: Version
    barcode: Version
    product_id: Version
    checked: Version
    checked_at: Version
    sort_index: Version
    modified_by: Version


class Item(SyncedRecord):
    list_id: Id
    name: Annotated[str, StringConstraints(min_length=1, max_length=80), WithoutNul]
    quantity: Annotated[float, Field(ge=0.01, le=9999, allow_inf_nan=False)]
    unit: Literal["pcs", "g", "kg", "ml", "l", "pack"]
    store_id: Id | None
    note: Annotated[str, StringConstraints(max_length=200), WithoutNul] | None
    barcode: ProductCode | None
    product_id: ProductCode | None
    checked: bool
    checked_at: Timestamp | None
    sort_index: SortIndex
    modified_by: AuthorId
    field_versions: ItemVersions


class ListStoreVersions(Schema):
    name: Version
    color_index: Version
    sort_index: Version


class ListStore(SyncedRecord):
    list_id: Id
    name: Annotated[str, StringConstraints(min_length=1, max_length=40), WithoutNul]
    color_index: Annotated[int, Field(ge=0, le=11)]
    sort_index: SortIndex
    field_versions: ListStoreVersions


class Tombstone(Schema):
    id: Id
    deleted_at: Timestamp
    deleted_by: AuthorId
