from contextlib import ExitStack

import httpx2
import hypothesis
import psycopg
import pytest
from fastapi.testclient import TestClient

from app.main import create_app
from dev.database import create_temporary_database
from dev.identity import FakeIdentityVerifier
from dev.server_process import build_production_environment, run_server
from dev.settings import build_settings
from tests.support.api import get_json, sign_in, wait_until_healthy
from tests.support.polling import TIMEOUT_SECONDS

hypothesis.settings.register_profile(
    "seeded",
    derandomize=True,
    deadline=None,
    max_examples=30,
    suppress_health_check=[hypothesis.HealthCheck.too_slow],
)
hypothesis.settings.load_profile("seeded")
hypothesis.settings.register_profile("thorough", derandomize=False, max_examples=500)


def build_client(settings, identity_verifier=None):
    identity_verifier = identity_verifier or FakeIdentityVerifier()
    return TestClient(
        create_app(settings, identity_verifier, lambda _request: "https://punnet.test")
    )


def build_http_client(process):
    return httpx2.Client(base_url=process.url, timeout=TIMEOUT_SECONDS, trust_env=False)


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database("punnet_test") as url:
        yield url


@pytest.fixture
def database(database_url):
    with psycopg.connect(database_url, autocommit=True) as connection:
        yield connection


@pytest.fixture(scope="session")
def settings(database_url):
    return build_settings(database_url)


@pytest.fixture(scope="session")
def secret_key(settings):
    return settings.secret_key.get_secret_value()


@pytest.fixture(scope="session")
def production_environment(database_url, secret_key):
    return build_production_environment(database_url, worker_count=1) | {"SECRET_KEY": secret_key}


@pytest.fixture(scope="module")
def client(settings):
    """A client of an app that runs in the test process."""
    with build_client(settings) as test_client:
        wait_until_healthy(test_client)
        yield test_client


@pytest.fixture
def start_app(settings):
    """Start another app in the test process, with other settings, and return its client."""
    with ExitStack() as stack:
        yield lambda identity_verifier=None, **overrides: stack.enter_context(
            build_client(settings.model_copy(update=overrides), identity_verifier)
        )


@pytest.fixture(scope="session")
def server(database_url):
    """A second server process, with the same database and secret as `client`."""
    with run_server("dev", {"DATABASE_URL": database_url}) as process:
        with build_http_client(process) as http_client:
            wait_until_healthy(http_client)
        yield process


@pytest.fixture
def connect_client():
    with ExitStack() as stack:
        yield lambda process: stack.enter_context(build_http_client(process))


@pytest.fixture
def owner(client):
    return sign_in(client, "Alex")


@pytest.fixture
def list_id(owner):
    return owner.create_list()


@pytest.fixture
def code(owner, list_id):
    return owner.create_invitation(list_id)


@pytest.fixture
def participant(client, code):
    user = sign_in(client, "Sam")
    get_json(user.accept_invitation(code))
    return user


@pytest.fixture
def non_member(client):
    return sign_in(client, "Noor")
