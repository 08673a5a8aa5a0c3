import pytest

from tests.support.api import get_json

APPLE_PATH = "/.well-known/apple-app-site-association"
ANDROID_PATH = "/.well-known/assetlinks.json"


def test_apple_file_gives_invitation_paths_to_the_app(start_app):
    client = start_app(apple_team_id="ABCDE12345")

    assert get_json(client.get(APPLE_PATH))["applinks"]["details"] == [
        {"appIDs": ["ABCDE12345.app.punnet"], "components": [{"/": "/i/*"}]}
    ]


def test_android_file_names_the_package_and_certificate(start_app):
    client = start_app(android_certificate_fingerprints=["14:6D:E9"])

    assert get_json(client.get(ANDROID_PATH))[0]["target"] == {
        "namespace": "android_app",
        "package_name": "app.punnet",
        "sha256_cert_fingerprints": ["14:6D:E9"],
    }


@pytest.mark.parametrize("path", [APPLE_PATH, ANDROID_PATH])
def test_unconfigured_file_is_not_found(start_app, path):
    client = start_app(apple_team_id=None, android_certificate_fingerprints=[])

    assert client.get(path).status_code == 404
