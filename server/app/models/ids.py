"""Ids are `uuid` columns in PostgreSQL and lower-case strings everywhere else."""

from uuid import uuid4

from sqlalchemy import Uuid

ID_TYPE = Uuid(as_uuid=False)


def generate_id() -> str:
    return str(uuid4())
