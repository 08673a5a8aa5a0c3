from contextlib import contextmanager

import psycopg
from psycopg import sql


def expire_rows(database, table):
    statement = sql.SQL("UPDATE {} SET expires_at = now() - interval '1 minute'")
    database.execute(statement.format(sql.Identifier(table)))


def count_rows(database, table):
    statement = sql.SQL("SELECT count(*) FROM {}").format(sql.Identifier(table))
    return database.execute(statement).fetchone()[0]


def dump_tables(database):
    """Return every row as text, with the printable bytes of binary columns left readable."""
    database.execute("SET bytea_output = 'escape'")
    tables = database.execute("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
    statement = sql.SQL("SELECT entry::text FROM {} AS entry")
    return "\n".join(
        text
        for (table,) in tables.fetchall()
        for (text,) in database.execute(statement.format(sql.Identifier(table)))
    )


def terminate_connections(database, application_name):
    """Terminate the test database's connections that have `application_name`."""
    result = database.execute(
        "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
        " WHERE datname = current_database() AND application_name = %s"
        " AND backend_type = 'client backend' AND pid <> pg_backend_pid()",
        [application_name],
    )
    assert result.rowcount > 0


def get_blocked_pids(database):
    """Return the process ids of the test database's connections that wait for a lock."""
    rows = database.execute(
        "SELECT pid FROM pg_stat_activity"
        " WHERE datname = current_database() AND wait_event_type = 'Lock'"
    )
    return [pid for (pid,) in rows]


@contextmanager
def hold_list_lock(database_url, list_id):
    with psycopg.connect(database_url) as connection:
        connection.execute("SELECT FROM shared_lists WHERE id = %s FOR UPDATE", [list_id])
        yield
