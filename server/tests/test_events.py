"""Requests go to the app in the test process, and sockets to `server`, another process."""

import json
from datetime import datetime, timedelta
from types import SimpleNamespace

import pytest

from app.services.events import LISTENER_APPLICATION_NAME
from dev.records import build_item
from tests.support.api import get_json, wait_until_healthy
from tests.support.database import terminate_connections
from tests.support.polling import wait_until
from tests.support.sockets import (
    connect_socket,
    receive_close_code,
    receive_message,
    send_token,
    subscribe_to_events,
)
from tests.support.tokens import INVALID_TOKEN_BUILDERS, sign_token


@pytest.fixture
def socket(server, participant):
    """The participant's socket, past every event of the test's setup."""
    with subscribe_to_events(server, participant.access_token) as participant_socket:
        sentinel_list_id = participant.create_list()
        wait_until(lambda: receive_message(participant_socket)["listId"] == sentinel_list_id)
        yield participant_socket


@pytest.fixture
def interrupt_listen_connection(server, connect_client, database, socket):
    """Terminate the LISTEN connection, wait for a new one and return `socket`'s close code."""

    def terminate_and_wait():
        terminate_connections(database, LISTENER_APPLICATION_NAME)
        close_code = receive_close_code(socket)
        wait_until_healthy(connect_client(server))
        return close_code

    return terminate_and_wait


def test_edit_reaches_a_socket_on_another_process(owner, list_id, socket):
    owner.add_item(list_id)

    expected = {"type": "change", "listId": list_id, "cursor": owner.get_cursor(list_id)}
    assert receive_message(socket) == expected


def test_socket_covers_a_list_joined_after_it_opened(owner, participant, socket):
    list_id = owner.create_list()
    get_json(participant.accept_invitation(owner.create_invitation(list_id)))
    receive_message(socket)

    owner.add_item(list_id)

    assert receive_message(socket)["cursor"] == owner.get_cursor(list_id)


def test_every_socket_of_a_user_gets_the_event(server, participant, list_id, socket):
    with subscribe_to_events(server, participant.access_token) as second_socket:
        participant.add_item(list_id)

        assert receive_message(socket) == receive_message(second_socket)


@pytest.mark.parametrize(
    "change_members",
    [
        pytest.param(lambda owner, list_id, _user: owner.unshare_list(list_id), id="stop"),
        pytest.param(lambda _owner, list_id, user: user.unshare_list(list_id), id="leave"),
        pytest.param(
            lambda owner, list_id, user: owner.remove_participant(list_id, user.id), id="remove"
        ),
        pytest.param(lambda owner, _list_id, _user: owner.delete_account(), id="delete account"),
        pytest.param(lambda owner, _list_id, _user: owner.update_profile("Kim"), id="rename"),
    ],
)
def test_member_change_sends_a_new_cursor(owner, participant, list_id, socket, change_members):
    known_cursor = participant.get_cursor(list_id)

    change_members(owner, list_id, participant)

    message = receive_message(socket)
    assert message["listId"] == list_id
    assert message["cursor"] != known_cursor


def test_removed_participant_gets_no_later_event(owner, participant, list_id, socket):
    get_json(owner.remove_participant(list_id, participant.id))
    receive_message(socket)

    owner.add_item(list_id)

    sentinel_list_id = participant.create_list()
    assert receive_message(socket)["listId"] == sentinel_list_id


def test_rolled_back_write_sends_no_event(owner, participant, list_id, socket):
    owner.add_items(list_id, 2000)
    cursor = owner.get_cursor(list_id)
    wait_until(lambda: receive_message(socket)["cursor"] == cursor)

    assert owner.put_item(build_item(list_id)).status_code == 409

    sentinel_list_id = participant.create_list()
    assert receive_message(socket)["listId"] == sentinel_list_id


def test_ping_gets_a_pong(socket):
    socket.send(json.dumps({"type": "ping"}))

    assert receive_message(socket) == {"type": "pong"}


@pytest.mark.parametrize("defect", INVALID_TOKEN_BUILDERS)
def test_invalid_token_closes_the_socket(server, owner, secret_key, defect):
    with connect_socket(server) as socket:
        send_token(socket, INVALID_TOKEN_BUILDERS[defect](owner.id, secret_key))

        assert receive_close_code(socket) == 4401


@pytest.mark.parametrize("frame", ['{"type": "ping"}', '{"type": "authenticate"}', "{", b"\0"])
def test_first_message_without_a_token_closes_the_socket(server, frame):
    with connect_socket(server) as socket:
        socket.send(frame)

        assert receive_close_code(socket) == 4400


def test_socket_that_never_authenticates_is_closed(client, monkeypatch):
    monkeypatch.setattr("app.api.routes.events.AUTHENTICATION_TIMEOUT_SECONDS", 0)

    with client.websocket_connect("/events") as socket:
        assert socket.receive()["code"] == 4408


def test_socket_closes_when_its_token_expires(client, owner, secret_key, monkeypatch):
    access_token = sign_token(owner.id, secret_key, lifetime_seconds=600)
    clock = SimpleNamespace(now=lambda timezone: datetime.now(timezone) + timedelta(seconds=600))
    monkeypatch.setattr("app.api.routes.events.datetime", clock)

    with client.websocket_connect("/events") as socket:
        socket.send_json({"type": "authenticate", "token": access_token})

        assert socket.receive_json() == {"type": "ready"}
        assert socket.receive()["code"] == 4401


def test_lost_listen_connection_closes_the_socket(interrupt_listen_connection):
    assert interrupt_listen_connection() == 1013


def test_events_resume_after_a_lost_listen_connection(
    server, participant, list_id, interrupt_listen_connection
):
    interrupt_listen_connection()

    with subscribe_to_events(server, participant.access_token) as new_socket:
        participant.add_item(list_id)

        assert receive_message(new_socket)["cursor"] == participant.get_cursor(list_id)


def test_lost_listen_connection_logs_no_traceback(server, interrupt_listen_connection):
    log_offset = len(server.log_path.read_text())

    interrupt_listen_connection()

    assert "Traceback" not in server.log_path.read_text()[log_offset:]
