from typing import Self

from pydantic import Field, model_validator

from app.core.constants import MAX_BATCH_SIZE
from app.schemas.common import Schema
from app.schemas.records import Item, ListHeader, ListStore, Tombstone
from app.schemas.sharing import Participant


class ChangeBatch(Schema):
    """Up to 200 records and tombstones in total, plus the header."""

    header: ListHeader | None
    items: list[Item] = Field(max_length=MAX_BATCH_SIZE)
    list_stores: list[ListStore] = Field(max_length=MAX_BATCH_SIZE)
    item_tombstones: list[Tombstone] = Field(max_length=MAX_BATCH_SIZE)
    list_store_tombstones: list[Tombstone] = Field(max_length=MAX_BATCH_SIZE)

    @model_validator(mode="after")
    def check_total_size(self) -> Self:
        groups = (self.items, self.list_stores, self.item_tombstones, self.list_store_tombstones)
        record_count = sum(len(group) for group in groups)
        if record_count > MAX_BATCH_SIZE:
            raise ValueError(
                f"a batch holds at most {MAX_BATCH_SIZE} records and tombstones, not {record_count}"
            )
        return self


class ChangesPage(Schema):
    """`header` and `participants` are always current; the rest changed after the cursor."""

    header: ListHeader
    participants: list[Participant]
    items: list[Item]
    list_stores: list[ListStore]
    item_tombstones: list[Tombstone]
    list_store_tombstones: list[Tombstone]
    cursor: str = Field(description="The `since` of the next request")
    has_more: bool
    is_reset: bool = Field(description="`since` was missing or belongs to another sharing")
