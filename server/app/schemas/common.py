"""The base model and the field types that several schemas use."""

from datetime import datetime
from typing import Annotated, Literal

from pydantic import AfterValidator, BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel

from app.core.errors import ErrorCode

UUID_PATTERN = "[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}"


def reject_nul(text: str) -> str:
    """PostgreSQL cannot store U+0000. Pydantic's length check rejects lone surrogates."""
    if "\0" in text:
        raise ValueError("text must not contain U+0000")
    return text


def to_timestamp(moment: datetime) -> int:
    return int(moment.timestamp() * 1000)


WithoutNul = AfterValidator(reject_nul)

Id = Annotated[str, StringConstraints(pattern=f"^{UUID_PATTERN}$")]
Timestamp = Annotated[int, Field(ge=0, le=9_999_999_999_999, description="Epoch milliseconds")]
Token = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=4096)]
DisplayName = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=40), WithoutNul
]


class Schema(BaseModel):
    """JSON in camelCase. Values are never coerced, and unknown keys are dropped."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        strict=True,
        # Keeps list content out of logged exceptions.
        hide_input_in_errors=True,
    )


class Acknowledgement(Schema):
    """A success with a body, which a client can tell from a captive portal's empty reply."""

    status: Literal["ok"]


class ErrorResponse(Schema):
    code: ErrorCode
    message: str


ACKNOWLEDGEMENT = Acknowledgement(status="ok")
