import pytest

from dev.server_process import run_server
from tests.support.api import ApiUser, get_error


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("POST", "/sessions/nonce"),
        ("POST", "/sessions"),
        ("POST", "/sessions/refresh"),
        ("POST", "/sessions/guest"),
        ("GET", "/invites/{}"),
        ("GET", "/i/{}"),
    ],
)
def test_call_without_a_session_is_limited(start_app, method, path):
    client = start_app(rate_limit_per_minute=2)

    responses = [client.request(method, path.format(index)) for index in range(3)]

    assert [response.status_code == 429 for response in responses] == [False, False, True]


def test_refusal_says_when_to_retry(start_app):
    client = start_app(rate_limit_per_minute=1)
    client.post("/sessions/nonce")

    response = client.post("/sessions/nonce")

    assert get_error(response) == (429, "rate_limited")
    assert response.headers["Retry-After"] == "60"


def test_call_with_a_session_is_not_limited(start_app, owner):
    user = ApiUser(start_app(rate_limit_per_minute=1), owner.session)

    assert [user.send_request("GET", "/lists").status_code for _ in range(3)] == [200] * 3


def test_clients_behind_a_proxy_are_limited_separately(production_environment, connect_client):
    with run_server("app", production_environment | {"RATE_LIMIT_PER_MINUTE": "1"}) as server:
        client = connect_client(server)
        statuses = [
            client.post("/sessions/nonce", headers={"X-Forwarded-For": address}).status_code
            for address in ["192.0.2.1", "192.0.2.1", "192.0.2.2"]
        ]

    assert statuses == [200, 429, 200]
