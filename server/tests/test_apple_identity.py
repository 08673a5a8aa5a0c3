import json
import time
from functools import partial
from http.server import HTTPServer, SimpleHTTPRequestHandler
from threading import Thread

import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import rsa
from jwt.algorithms import RSAAlgorithm

from app.services.identity import AppleIdentityVerifier
from tests.support.api import create_nonce, get_error, get_json, post_identity_token
from tests.support.database import dump_tables, expire_rows
from tests.support.tokens import load_key

KEY_ID = "local-key"
PRIVATE_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
OTHER_PRIVATE_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
REFUSAL = (401, "invalid_identity_token")


@pytest.fixture(scope="module")
def jwks_url(tmp_path_factory):
    directory = tmp_path_factory.mktemp("jwks")
    public_key = RSAAlgorithm.to_jwk(PRIVATE_KEY.public_key(), as_dict=True)
    key_set = {"keys": [public_key | {"kid": KEY_ID, "alg": "RS256", "use": "sig"}]}
    (directory / "keys").write_text(json.dumps(key_set))
    handler = partial(SimpleHTTPRequestHandler, directory=directory)
    with HTTPServer(("127.0.0.1", 0), handler) as key_server:
        Thread(target=key_server.serve_forever, daemon=True).start()
        yield f"http://127.0.0.1:{key_server.server_port}/keys"
        key_server.shutdown()


@pytest.fixture
def client(start_app, jwks_url):
    return start_app(AppleIdentityVerifier(jwks_url))


def build_identity_token(client, key=PRIVATE_KEY, algorithm="RS256", key_id=KEY_ID, **overrides):
    claims = {
        "iss": "https://appleid.apple.com",
        "aud": "app.punnet",
        "sub": "001234.0a1b2c3d.5678",
        "iat": int(time.time()),
        "exp": int(time.time()) + 600,
        "nonce": create_nonce(client),
    } | overrides
    present_claims = {name: value for name, value in claims.items() if value is not None}
    return jwt.encode(present_claims, load_key(key, algorithm), algorithm, headers={"kid": key_id})


def test_valid_token_starts_a_session(client):
    session = get_json(post_identity_token(client, build_identity_token(client), "Alex"))

    assert (session["displayName"], session["isGuest"]) == ("Alex", False)


@pytest.mark.parametrize(
    "overrides",
    [
        pytest.param({"aud": "app.other"}, id="wrong audience"),
        pytest.param({"iss": "https://issuer.test"}, id="wrong issuer"),
        pytest.param({"exp": 1_000_000_000}, id="expired"),
        pytest.param({"exp": None}, id="no expiry"),
        pytest.param({"sub": None}, id="no subject"),
        pytest.param({"nonce": None}, id="no nonce"),
        pytest.param({"nonce": "0" * 32}, id="unknown nonce"),
        pytest.param({"algorithm": "RS512"}, id="algorithm RS512"),
        pytest.param({"algorithm": "HS256", "key": "k" * 32}, id="algorithm HS256"),
        pytest.param({"algorithm": "none"}, id="algorithm none"),
        pytest.param({"key": OTHER_PRIVATE_KEY}, id="wrong key"),
        pytest.param({"key_id": "unknown"}, id="unknown key id"),
    ],
)
def test_invalid_token_is_refused(client, overrides):
    identity_token = build_identity_token(client, **overrides)

    assert get_error(post_identity_token(client, identity_token)) == REFUSAL


def test_reused_nonce_is_refused(client):
    identity_token = build_identity_token(client)
    get_json(post_identity_token(client, identity_token))

    assert get_error(post_identity_token(client, identity_token)) == REFUSAL


def test_expired_nonce_is_refused(client, database):
    identity_token = build_identity_token(client)
    expire_rows(database, "nonces")

    assert get_error(post_identity_token(client, identity_token)) == REFUSAL


def test_email_claim_is_not_stored(client, database):
    get_json(post_identity_token(client, build_identity_token(client, email="alex@mail.test")))

    assert "alex@mail.test" not in dump_tables(database)


def test_unavailable_key_set_is_a_temporary_error(start_app, jwks_url):
    client = start_app(AppleIdentityVerifier(f"{jwks_url}-missing"))

    response = post_identity_token(client, build_identity_token(client))

    assert get_error(response) == (503, "service_unavailable")
