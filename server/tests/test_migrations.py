import psycopg
from alembic import command

from dev.database import build_alembic_config, create_temporary_database
from tests.support.processes import run_module


def test_migrations_match_the_models(database_url):
    result = run_module("alembic", "check", environment={"DATABASE_URL": database_url})

    assert result.returncode == 0, result.stdout + result.stderr


def test_downgrade_removes_every_table():
    with create_temporary_database("punnet_test") as url:
        command.downgrade(build_alembic_config(url), "base")

        with psycopg.connect(url) as database:
            tables = database.execute("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
            assert tables.fetchall() == [("alembic_version",)]
