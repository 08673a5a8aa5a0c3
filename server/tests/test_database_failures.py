from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import make_url

from dev.records import build_item
from dev.server_process import find_free_port
from tests.support.api import ApiUser, get_error, get_json, sign_in
from tests.support.database import get_blocked_pids, hold_list_lock, terminate_connections
from tests.support.polling import wait_until
from tests.support.sockets import subscribe_to_events


@pytest.fixture
def offline_client(start_app, monkeypatch):
    monkeypatch.setattr("app.api.socket_registry.DELIVERY_TIMEOUT_SECONDS", 0)
    return start_app(database_url=f"postgresql://127.0.0.1:{find_free_port()}/punnet")


@pytest.fixture
def fail_writes(database):
    """Make writes of records fail, either at once (IMMEDIATE) or at the commit (DEFERRED)."""
    database.execute(
        "CREATE FUNCTION fail_write() RETURNS trigger LANGUAGE plpgsql"
        " AS $$ BEGIN RAISE 'injected failure'; END $$"
    )
    yield lambda timing: database.execute(
        "CREATE CONSTRAINT TRIGGER fail_write AFTER INSERT ON list_records"
        f" INITIALLY {timing} FOR EACH ROW EXECUTE FUNCTION fail_write()"
    )
    database.execute("DROP FUNCTION fail_write CASCADE")


def test_health_check_passes_with_a_database(client):
    assert get_json(client.get("/health")) == {"status": "ok"}


def test_health_check_fails_without_a_database(offline_client):
    assert get_error(offline_client.get("/health")) == (503, "service_unavailable")


def test_unreachable_database_is_a_temporary_error(offline_client, owner, list_id):
    response = ApiUser(offline_client, owner.session).put_item(build_item(list_id))

    assert get_error(response) == (503, "service_unavailable")


def test_connection_that_postgresql_refuses_is_a_temporary_error(start_app, database_url):
    url = make_url(database_url).set(database="punnet_missing")
    client = start_app(database_url=url.render_as_string(hide_password=False))

    assert get_error(client.post("/sessions/nonce")) == (503, "service_unavailable")


def test_socket_is_refused_without_a_listen_connection(offline_client, owner):
    with offline_client.websocket_connect("/events") as socket:
        socket.send_json({"type": "authenticate", "token": owner.access_token})

        assert socket.receive()["code"] == 1013


def test_retry_succeeds_after_the_pool_is_disconnected(start_app, database_url, database):
    url = make_url(database_url).update_query_dict({"application_name": "disconnected-pool"})
    user = sign_in(start_app(database_url=url.render_as_string(hide_password=False)))
    item = user.add_item(user.create_list())
    terminate_connections(database, "disconnected-pool")

    statuses = [user.put_item(item).status_code for _ in range(2)]

    assert statuses == [503, 200]


def test_shutdown_during_a_query_is_a_temporary_error(start_app, database, database_url):
    user = sign_in(start_app())
    list_id = user.create_list()

    with ThreadPoolExecutor() as executor, hold_list_lock(database_url, list_id):
        write = executor.submit(user.put_item, build_item(list_id))
        wait_until(lambda: get_blocked_pids(database))
        database.execute("SELECT pg_terminate_backend(%s, 5000)", get_blocked_pids(database))

    assert get_error(write.result()) == (503, "service_unavailable")


def test_failed_commit_is_not_acknowledged(server, connect_client, fail_writes):
    user = sign_in(connect_client(server))
    list_id = user.create_list()
    fail_writes("DEFERRED")

    assert get_error(user.put_item(build_item(list_id))) == (500, "internal_error")


def test_log_holds_no_token_code_or_list_content(server, connect_client, fail_writes):
    user = sign_in(connect_client(server))
    list_id = user.create_list(name="Surprise party")
    code = user.create_invitation(list_id)
    user.client.get(f"/i/{code}")
    item = build_item(list_id, name="Birthday cake")
    fail_writes("IMMEDIATE")

    with subscribe_to_events(server, user.access_token):
        user.put_item(item)

    wait_until(lambda: "INSERT INTO list_records" in server.log_path.read_text())
    log = server.log_path.read_text()
    private_values = [user.access_token, code, "Surprise party", item["name"], item["id"]]
    assert [value for value in private_values if value in log] == []


def test_log_holds_no_content_of_an_invalid_stored_record(server, connect_client, database):
    user = sign_in(connect_client(server))
    item = user.add_item(user.create_list())
    database.execute(
        "UPDATE list_records SET document = document || %s WHERE id = %s",
        ['{"note": ["Anniversary"]}', item["id"]],
    )

    user.send_request("GET", f"/lists/{item['listId']}/changes")

    wait_until(lambda: "items.0.note" in server.log_path.read_text())
    assert "Anniversary" not in server.log_path.read_text()
