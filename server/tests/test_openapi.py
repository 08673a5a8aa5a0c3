import json

from app.export_openapi import OPENAPI_PATH, build_openapi


def test_committed_file_is_current():
    committed = json.loads(OPENAPI_PATH.read_text(encoding="utf-8"))

    assert committed == build_openapi(), "openapi.json is stale: run `npm run generate:api`"


def test_every_declared_error_has_one_schema():
    references = {
        response["content"]["application/json"]["schema"]["$ref"]
        for operations in build_openapi()["paths"].values()
        for operation in operations.values()
        for status, response in operation["responses"].items()
        if status != "200"
    }

    assert references == {"#/components/schemas/ErrorResponse"}


def test_socket_messages_are_declared():
    assert {"ClientMessage", "ServerMessage"} <= build_openapi()["components"]["schemas"].keys()
