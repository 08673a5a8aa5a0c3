"""The database tables."""

from app.models.accounts import Nonce, User, UserSession
from app.models.lists import Invitation, ListRecord, Membership, RecordKind, SharedList

__all__ = [
    "Invitation",
    "ListRecord",
    "Membership",
    "Nonce",
    "RecordKind",
    "SharedList",
    "User",
    "UserSession",
]
