"""The operations come from the OpenAPI document, so a new route is covered automatically."""

import pytest

from app.export_openapi import build_openapi
from dev.records import build_batch, build_header, build_item
from tests.support.api import get_error, get_json
from tests.support.tokens import INVALID_TOKEN_BUILDERS

ROUTES = {
    operation["operationId"]: (method, path)
    for path, operations in build_openapi()["paths"].items()
    for method, operation in operations.items()
}
PUBLIC_OPERATIONS = {
    "checkHealth",
    "createGuestSession",
    "createNonce",
    "createSession",
    "previewInvitation",
    "refreshSession",
}
ACCOUNT_OPERATIONS = {"acceptInvitation", "deleteAccount", "getLists", "updateProfile"}
PROTECTED_OPERATIONS = sorted(ROUTES.keys() - PUBLIC_OPERATIONS)
LIST_OPERATIONS = sorted(ROUTES.keys() - PUBLIC_OPERATIONS - ACCOUNT_OPERATIONS)


@pytest.fixture
def call_operation(client, list_id, code, participant):
    item = build_item(list_id)
    bodies = {
        "putItem": item,
        "shareList": {"create": True, "header": build_header(list_id)},
        "updateProfile": {"displayName": "Kim"},
        "uploadChanges": build_batch(items=[item]),
    }

    def send_request(operation_id, access_token):
        method, path = ROUTES[operation_id]
        return client.request(
            method,
            path.format(listId=list_id, itemId=item["id"], userId=participant.id, code=code),
            json=bodies.get(operation_id),
            headers={"Authorization": f"Bearer {access_token}"} if access_token else {},
        )

    return send_request


@pytest.mark.parametrize("operation_id", PROTECTED_OPERATIONS)
def test_owner_is_accepted(call_operation, operation_id, owner):
    assert call_operation(operation_id, owner.access_token).status_code == 200


@pytest.mark.parametrize("operation_id", PROTECTED_OPERATIONS)
def test_missing_token_is_refused(call_operation, operation_id):
    assert get_error(call_operation(operation_id, None)) == (401, "invalid_token")


@pytest.mark.parametrize("defect", INVALID_TOKEN_BUILDERS)
@pytest.mark.parametrize("operation_id", PROTECTED_OPERATIONS)
def test_invalid_token_is_refused(call_operation, operation_id, defect, owner, secret_key):
    access_token = INVALID_TOKEN_BUILDERS[defect](owner.id, secret_key)

    assert get_error(call_operation(operation_id, access_token)) == (401, "invalid_token")


@pytest.mark.parametrize("operation_id", LIST_OPERATIONS)
def test_non_member_is_refused(call_operation, operation_id, non_member):
    non_member.create_list()

    response = call_operation(operation_id, non_member.access_token)

    assert get_error(response) == (404, "list_not_shared")


@pytest.mark.parametrize("operation_id", LIST_OPERATIONS)
def test_removed_participant_is_refused(call_operation, operation_id, owner, participant, list_id):
    get_json(owner.remove_participant(list_id, participant.id))

    response = call_operation(operation_id, participant.access_token)

    assert get_error(response) == (404, "list_not_shared")


@pytest.mark.parametrize("operation_id", LIST_OPERATIONS)
def test_participant_is_refused_after_sharing_stops(
    call_operation, operation_id, owner, participant, list_id
):
    owner.unshare_list(list_id)

    response = call_operation(operation_id, participant.access_token)

    assert get_error(response) == (404, "list_not_shared")


@pytest.mark.parametrize("operation_id", ["shareList", "removeParticipant"])
def test_owner_operation_refuses_a_participant(call_operation, operation_id, participant):
    response = call_operation(operation_id, participant.access_token)

    assert get_error(response) == (403, "owner_required")
