import time

import jwt
import pytest

from app.models.ids import generate_id
from dev.records import build_item
from tests.support.api import ApiUser, create_nonce, get_error, get_json, sign_in, sign_in_as_guest
from tests.support.database import dump_tables, expire_rows


def test_second_device_gets_the_same_user_and_name(client):
    account = generate_id()
    first_device = sign_in(client, "Alex", account)

    second_device = sign_in(client, None, account)

    assert (second_device.id, second_device.session["displayName"]) == (first_device.id, "Alex")


def test_new_account_without_a_name_gets_the_default(client):
    assert sign_in(client, None).session["displayName"] == "Someone"


def test_access_token_lasts_one_hour(owner, secret_key):
    claims = jwt.decode(owner.access_token, jwt.Key.load(secret_key, "HS256"), ["HS256"])

    assert claims["exp"] - time.time() == pytest.approx(3600, abs=120)


def test_refreshed_token_gives_access(client, owner, list_id):
    refreshed = ApiUser(client, get_json(owner.refresh_session()))

    assert [summary["listId"] for summary in refreshed.get_lists()] == [list_id]


def test_refresh_can_be_repeated_after_a_lost_reply(owner):
    get_json(owner.refresh_session())

    assert owner.refresh_session().status_code == 200


def test_refresh_extends_the_session(owner, database):
    database.execute("UPDATE user_sessions SET expires_at = now() + interval '1 hour'")

    get_json(owner.refresh_session())

    extended_sessions = database.execute(
        "SELECT user_id::text FROM user_sessions WHERE expires_at > now() + interval '364 days'"
    )
    assert extended_sessions.fetchall() == [(owner.id,)]


def test_expired_refresh_token_is_refused(owner, database):
    expire_rows(database, "user_sessions")

    assert get_error(owner.refresh_session()) == (401, "invalid_refresh_token")


def test_access_token_is_not_a_refresh_token(client, owner):
    response = client.post("/sessions/refresh", json={"refreshToken": owner.access_token})

    assert get_error(response) == (401, "invalid_refresh_token")


def test_database_holds_no_token_code_or_nonce(client, owner, code, database):
    credentials = [owner.session["refreshToken"], code, create_nonce(client)]

    content = dump_tables(database)

    assert owner.id in content
    assert [credential for credential in credentials if credential in content] == []


def test_guest_session_needs_a_valid_code(client):
    response = client.post("/sessions/guest", json={"code": "0" * 32, "displayName": "Robin"})

    assert get_error(response) == (404, "invitation_not_found")


def test_guest_session_is_marked_as_guest(client, code):
    assert sign_in_as_guest(client, code).session["isGuest"] is True


def test_guest_session_joins_no_list_by_itself(client, code):
    assert sign_in_as_guest(client, code).get_lists() == []


def test_guest_can_join_and_edit(client, list_id, code):
    guest = sign_in_as_guest(client, code)
    get_json(guest.accept_invitation(code))

    assert guest.put_item(build_item(list_id)).status_code == 200


def test_guest_cannot_own_a_list(client, code, database):
    guest = sign_in_as_guest(client, code)
    new_list_id = generate_id()

    assert get_error(guest.share_list(new_list_id, create=True)) == (403, "account_required")
    assert new_list_id not in dump_tables(database)
