from alembic import context
from sqlalchemy import NullPool, create_engine

from app.core.database import build_psycopg_url
from app.core.settings import DatabaseSettings
from app.models import User

# Importing any model registers every table in the metadata that they share.
metadata = User.metadata


def is_managed_name(name: str | None, object_type: str, _parent_names: object) -> bool:
    """Celery's broker creates and owns the `kombu_` tables."""
    return not (object_type == "table" and str(name).startswith("kombu_"))


database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_engine(build_psycopg_url(database_url), poolclass=NullPool)
with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=metadata, include_name=is_managed_name)
    with context.begin_transaction():
        context.run_migrations()
