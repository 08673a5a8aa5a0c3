"""The errors that the API reports as `{code, message}`."""

from enum import StrEnum, auto


class ErrorCode(StrEnum):
    INVALID_TOKEN = auto()
    INVALID_IDENTITY_TOKEN = auto()
    INVALID_REFRESH_TOKEN = auto()
    OWNER_REQUIRED = auto()
    ACCOUNT_REQUIRED = auto()
    LIST_NOT_SHARED = auto()
    INVITATION_NOT_FOUND = auto()
    ROUTE_NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    ITEM_LIMIT_REACHED = auto()
    STORE_LIMIT_REACHED = auto()
    LIST_LIMIT_REACHED = auto()
    PARTICIPANT_LIMIT_REACHED = auto()
    STALE_CURSOR = auto()
    BODY_TOO_LARGE = auto()
    INVALID_REQUEST = auto()
    RATE_LIMITED = auto()
    INTERNAL_ERROR = auto()
    SERVICE_UNAVAILABLE = auto()


class ApiError(Exception):
    """A refused request. Raising it rolls the request's transaction back."""

    def __init__(self, code: ErrorCode, message: str) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
