from enum import StrEnum, auto

from pydantic import Field

from app.schemas.common import Id, Schema, Timestamp
from app.schemas.records import ListHeader


class Role(StrEnum):
    OWNER = auto()
    PARTICIPANT = auto()


class Participant(Schema):
    user_id: Id
    display_name: str
    role: Role
    joined_at: Timestamp


class ListSummary(Schema):
    list_id: Id
    role: Role
    cursor: str = Field(description="Differs from the client's cursor when there are changes")


class ListSummaries(Schema):
    lists: list[ListSummary]


class ShareRequest(Schema):
    create: bool = Field(description="Start a sharing if the list has none")
    header: ListHeader = Field(description="Stored only when this request starts a sharing")


class InvitationLink(Schema):
    url: str
    code: str
    expires_at: Timestamp


class InvitationPreview(Schema):
    list_id: Id
    list_name: str
    icon: str
    owner_display_name: str
    item_count: int


class JoinedList(Schema):
    list_id: Id
    role: Role
    header: ListHeader
