"""A cursor is `<share id>.<revision>`. Clients treat it as opaque."""

from typing import Annotated

from pydantic import StringConstraints

from app.schemas.common import UUID_PATTERN

Cursor = Annotated[str, StringConstraints(pattern=rf"^{UUID_PATTERN}\.[0-9]{{1,18}}$")]


def format_cursor(share_id: str | None, revision: int) -> str:
    if share_id is None:
        raise ValueError("share_id is None: a list that is not shared has no cursor")
    return f"{share_id}.{revision}"


def parse_cursor(cursor: str) -> tuple[str, int]:
    share_id, revision = cursor.split(".")
    return share_id, int(revision)
