import signal

import pytest
import uvicorn
from fastapi import FastAPI

from dev.graceful_server import GracefulServer
from dev.server_process import find_free_port, run_server
from tests.support.api import (
    ApiUser,
    create_nonce,
    get_error,
    get_json,
    post_identity_token,
    sign_in,
)
from tests.support.processes import run_module

BROWSER_ORIGIN = {"Origin": "http://localhost:8081"}


@pytest.fixture(scope="module")
def production_server(production_environment):
    with run_server("app", production_environment | {"WEB_CONCURRENCY": "2"}) as process:
        yield process


@pytest.fixture(scope="module")
def unreachable_address():
    return f"127.0.0.1:{find_free_port()}/punnet"


@pytest.fixture(scope="module")
def offline_dev_result(unreachable_address):
    database_url = f"postgresql://kim:hunter2@{unreachable_address}"
    return run_module("dev", environment={"DATABASE_URL": database_url})


def test_production_refuses_a_test_login(production_server, connect_client):
    client = connect_client(production_server)

    response = post_identity_token(client, f"test:alex:{create_nonce(client)}")

    assert get_error(response) == (401, "invalid_identity_token")


def test_production_allows_no_browser_origin(production_server, connect_client):
    response = connect_client(production_server).get("/health", headers=BROWSER_ORIGIN)

    assert "Access-Control-Allow-Origin" not in response.headers


def test_production_links_use_the_public_url(production_server, connect_client, owner, list_id):
    user = ApiUser(connect_client(production_server), owner.session)

    assert get_json(user.share_list(list_id))["url"].startswith("https://punnet.test/i/")


@pytest.mark.parametrize(
    "weak_secret", ["", "0123456789abcdef", "x" * 64, "change-this-before-you-deploy-the-server"]
)
def test_production_refuses_to_start_without_a_real_secret(production_environment, weak_secret):
    result = run_module("app", environment=production_environment | {"SECRET_KEY": weak_secret})

    assert result.returncode == 1
    assert result.stderr.startswith("SECRET_KEY: ")


def test_dev_allows_the_browser_preview(server, connect_client):
    response = connect_client(server).get("/lists", headers=BROWSER_ORIGIN)

    assert response.headers["Access-Control-Allow-Origin"] == "*"


def test_dev_links_use_the_address_of_the_request(server, connect_client):
    client = connect_client(server)
    client.headers["Host"] = "laptop.test:8000"
    user = sign_in(client)

    link = get_json(user.share_list(user.create_list()))

    assert link["url"].startswith("http://laptop.test:8000/i/")


def test_dev_token_outlives_the_process_that_issued_it(server, connect_client, database_url):
    with run_server("dev", {"DATABASE_URL": database_url}) as issuing_server:
        session = sign_in(connect_client(issuing_server)).session

    response = ApiUser(connect_client(server), session).send_request("GET", "/lists")

    assert response.status_code == 200


def test_dev_names_an_unreachable_database_in_one_line(offline_dev_result, unreachable_address):
    [line] = (offline_dev_result.stdout + offline_dev_result.stderr).splitlines()

    assert unreachable_address in line


def test_dev_hides_the_password_of_an_unreachable_database(offline_dev_result):
    assert "hunter2" not in offline_dev_result.stdout + offline_dev_result.stderr


def test_dev_exits_successfully_without_a_database(offline_dev_result):
    assert offline_dev_result.returncode == 0


def test_dev_shuts_down_gracefully_after_a_repeated_sigint():
    dev_server = GracefulServer(uvicorn.Config(FastAPI(), log_config=None))

    dev_server.handle_exit(signal.SIGINT, None)
    dev_server.handle_exit(signal.SIGINT, None)

    assert (dev_server.should_exit, dev_server.force_exit) == (True, False)


def test_restore_command_stops_every_sharing(owner, participant, non_member, database_url):
    non_member.create_list()

    run_module("app.stop_all_sharing", environment={"DATABASE_URL": database_url})

    assert [user.get_lists() for user in (owner, participant, non_member)] == [[], [], []]
