"""Schemathesis generates requests from openapi.json and checks each response against it."""

import pytest
import schemathesis
from hypothesis import HealthCheck, given, settings
from schemathesis import GenerationMode

from app.export_openapi import OPENAPI_PATH
from tests.support.api import create_nonce, sign_in
from tests.support.polling import TIMEOUT_SECONDS

CHECKS = [
    schemathesis.checks.not_a_server_error,
    schemathesis.checks.status_code_conformance,
    schemathesis.checks.content_type_conformance,
    schemathesis.checks.response_schema_conformance,
]
SCHEMA = schemathesis.openapi.from_path(OPENAPI_PATH)
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]
# The other operations have no input that could be invalid: any string is a valid `code`.
CONSTRAINED_OPERATIONS = [
    operation for operation in OPERATIONS if operation.body or "{listId}" in operation.path
]


def replace_strings(value, replacements):
    """Replace the strings under the keys of `replacements`, at any depth of `value`."""
    if isinstance(value, list):
        for entry in value:
            replace_strings(entry, replacements)
    elif isinstance(value, dict):
        for key, entry in value.items():
            if key in replacements and isinstance(entry, str):
                value[key] = replacements[key]
            elif key == "header":
                replace_strings(entry, {"id": replacements["listId"]})
            else:
                replace_strings(entry, replacements)


def insert_real_ids(case, user):
    """Generated ids, codes and tokens would all stop at a 401, 404 or 422."""
    list_id = user.create_list()
    replacements = {
        "listId": list_id,
        "code": user.create_invitation(list_id),
        "refreshToken": user.session["refreshToken"],
        "identityToken": f"test:{user.id}:{create_nonce(user.client)}",
    }
    if "itemId" in case.path_parameters:
        replacements["id"] = case.path_parameters["itemId"]
    replace_strings([case.path_parameters, case.body], replacements)


def fuzz_operation(client, server, operation, mode):
    """Send each generated request as it is and with real ids, and return the statuses."""
    non_member = sign_in(client)
    statuses = set()

    @settings(max_examples=settings().max_examples // 5, suppress_health_check=list(HealthCheck))
    @given(operation.as_strategy(generation_mode=mode))
    def send_case(case):
        def send_request(user):
            response = case.call_and_validate(
                base_url=server.url,
                headers={"Authorization": f"Bearer {user.access_token}"},
                checks=CHECKS,
                timeout=TIMEOUT_SECONDS,
                allow_redirects=False,
            )
            statuses.add(response.status_code)

        send_request(non_member)
        user = sign_in(client)
        insert_real_ids(case, user)
        send_request(user)

    send_case()
    return statuses


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
def test_valid_requests_get_declared_responses(client, server, operation):
    assert 200 in fuzz_operation(client, server, operation, GenerationMode.POSITIVE)


@pytest.mark.parametrize("operation", CONSTRAINED_OPERATIONS, ids=lambda operation: operation.label)
def test_invalid_requests_get_declared_responses(client, server, operation):
    assert fuzz_operation(client, server, operation, GenerationMode.NEGATIVE) & {404, 422}
