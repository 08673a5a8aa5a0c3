from datetime import UTC, datetime
from enum import StrEnum, auto
from typing import Any

from sqlalchemy import BigInteger, Index, String
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel

from app.models.ids import ID_TYPE


class RecordKind(StrEnum):
    ITEM = auto()
    LIST_STORE = auto()


class SharedList(SQLModel, table=True):
    """After its sharing stops, a row keeps only `id` and `owner_id`, which reserve the id."""

    __tablename__ = "shared_lists"

    id: str = Field(sa_type=ID_TYPE, primary_key=True)
    owner_id: str = Field(sa_type=ID_TYPE, foreign_key="users.id", ondelete="CASCADE", index=True)
    share_id: str | None = Field(default=None, sa_type=ID_TYPE)
    revision: int = Field(default=0, sa_type=BigInteger)
    header: dict[str, Any] | None = Field(default=None, sa_type=JSONB(none_as_null=True))


class Membership(SQLModel, table=True):
    """Access to a list. The owner has a row too; a list that is not shared has none."""

    __tablename__ = "memberships"

    list_id: str = Field(
        sa_type=ID_TYPE, foreign_key="shared_lists.id", ondelete="CASCADE", primary_key=True
    )
    user_id: str = Field(
        sa_type=ID_TYPE, foreign_key="users.id", ondelete="CASCADE", primary_key=True, index=True
    )
    joined_at: datetime = Field(default_factory=lambda: datetime.now(UTC))


class Invitation(SQLModel, table=True):
    __tablename__ = "invitations"

    code_hash: bytes = Field(primary_key=True)
    list_id: str = Field(
        sa_type=ID_TYPE, foreign_key="shared_lists.id", ondelete="CASCADE", index=True
    )
    expires_at: datetime


class ListRecord(SQLModel, table=True):
    """An item or list store, or its tombstone. `document` is the record as the API sends it."""

    __tablename__ = "list_records"
    __table_args__ = (Index("ix_list_records_list_id_revision", "list_id", "revision"),)

    list_id: str = Field(
        sa_type=ID_TYPE, foreign_key="shared_lists.id", ondelete="CASCADE", primary_key=True
    )
    id: str = Field(sa_type=ID_TYPE, primary_key=True)
    kind: RecordKind = Field(sa_type=String, primary_key=True)
    revision: int = Field(sa_type=BigInteger)
    is_deleted: bool
    document: dict[str, Any] = Field(sa_type=JSONB)
