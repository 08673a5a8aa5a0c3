import asyncio
import os
import subprocess
import sys
from concurrent.futures import ThreadPoolExecutor

import psycopg
import pytest

from app.core.database import open_database
from app.core.tokens import hash_token
from app.services.retention import delete_expired_data
from dev.server_process import SERVER_DIRECTORY
from tests.support.api import create_nonce, get_json, sign_in_as_guest
from tests.support.database import count_rows, dump_tables, expire_rows, get_blocked_pids
from tests.support.polling import wait_until
from tests.support.processes import run_module

CELERY_ARGUMENTS = ["celery", "--app", "app.worker"]


@pytest.fixture
def run_retention(settings):
    async def delete_data():
        async with open_database(settings) as session_factory:
            await delete_expired_data(session_factory)

    return lambda: asyncio.run(delete_data())


@pytest.fixture
def guest(client, code):
    user = sign_in_as_guest(client, code)
    get_json(user.accept_invitation(code))
    return user


@pytest.mark.parametrize("table", ["invitations", "nonces", "user_sessions"])
def test_expired_rows_are_deleted(client, code, database, run_retention, table):
    create_nonce(client)
    expire_rows(database, table)

    run_retention()

    assert count_rows(database, table) == 0


def test_unexpired_rows_are_kept(client, owner, database, run_retention):
    run_retention()
    sign_in_as_guest(client, owner.create_invitation(owner.create_list()))
    create_nonce(client)
    expected = dump_tables(database)

    run_retention()

    assert dump_tables(database) == expected


def test_only_guests_are_deleted_with_their_last_session(
    owner, participant, guest, list_id, database, run_retention
):
    expire_rows(database, "user_sessions")

    run_retention()

    assert owner.get_member_names(list_id) == ["Alex", "Sam"]
    assert guest.id not in dump_tables(database)


def test_job_does_not_deadlock_with_a_request(
    owner, list_id, database, database_url, run_retention
):
    owner.create_invitation(list_id)
    last_code = owner.create_invitation(list_id)
    expire_rows(database, "invitations")

    with ThreadPoolExecutor() as executor, psycopg.connect(database_url) as request:
        request.execute("DELETE FROM invitations WHERE code_hash = %s", [hash_token(last_code)])
        job = executor.submit(run_retention)
        wait_until(lambda: job.done() or get_blocked_pids(database))
        request.execute("DELETE FROM invitations WHERE list_id = %s", [list_id])

    assert job.exception() is None


def test_celery_runs_the_job_and_purges_its_message(client, database, database_url):
    environment = {"DATABASE_URL": database_url, "CELERY_BROKER_URL": ""}
    create_nonce(client)
    expire_rows(database, "nonces")
    run_module(*CELERY_ARGUMENTS, "call", "run_retention", environment=environment)
    assert count_rows(database, "kombu_message") == 1

    command = [sys.executable, "-m", *CELERY_ARGUMENTS, "worker", "--pool", "solo"]
    with subprocess.Popen(command, cwd=SERVER_DIRECTORY, env=os.environ | environment) as worker:
        try:
            wait_until(lambda: count_rows(database, "kombu_message") == 0)
        finally:
            worker.kill()

    assert count_rows(database, "nonces") == 0
