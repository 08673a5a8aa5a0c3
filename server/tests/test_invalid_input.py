import json
from datetime import timedelta

import pytest

from app.models.ids import generate_id
from dev.records import (
    BASE_TIME,
    build_batch,
    build_header,
    build_item,
    build_list_store,
    build_tombstone,
    edit_record,
)
from tests.support.api import get_error


def assert_names_field(response, field):
    assert get_error(response) == (422, "invalid_request")
    assert field in response.json()["message"]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", "Mi\0lk"),
        ("name", "Milk \ud83e"),
        ("name", ""),
        ("name", "🥑" * 81),
        ("name", None),
        ("note", "\0"),
        ("note", "\udc00"),
        ("note", "n" * 201),
        ("barcode", "\0"),
        ("productId", "\ud800"),
        ("quantity", float("nan")),
        ("quantity", float("inf")),
        ("quantity", 10**400),
        ("quantity", 0),
        ("quantity", 10_000),
        ("quantity", "1,5"),
        ("unit", "cups"),
        ("unit", "\ud800"),
        ("checked", "yes"),
        ("checkedAt", -1),
        ("createdAt", "2027-01-10T08:00:00Z"),
        ("sortIndex", 2**53),
        ("sortIndex", 1.5),
        ("storeId", "AAAAAAAA-0000-4000-8000-000000000001"),
        ("modifiedBy", "alex"),
    ],
    ids=lambda value: ascii(value)[:24],
)
def test_invalid_item_field_refuses_the_whole_batch(owner, list_id, field, value):
    expected = owner.get_page(list_id)
    batch = build_batch(items=[build_item(list_id), build_item(list_id, **{field: value})])

    response = owner.send_request("POST", f"/lists/{list_id}/changes", content=json.dumps(batch))

    assert_names_field(response, f"items.1.{field}")
    assert owner.get_page(list_id) == expected


@pytest.mark.parametrize(
    "version",
    [
        "",
        "1-00000000",
        "1800000000000-ABCDEF00",
        "1800000000000-00000000\n",
        "٣" * 13 + "-00000000",
    ],
)
def test_malformed_version_is_refused(owner, list_id, version):
    item = build_item(list_id)
    item["fieldVersions"]["note"] = version

    assert_names_field(owner.put_item(item), "fieldVersions.note")


def rename_at_max_time(record):
    return edit_record(record, 9_999_999_999_999 - BASE_TIME, name="Tea")


def test_item_version_with_no_successor_is_refused(owner, list_id):
    item = rename_at_max_time(build_item(list_id))

    assert_names_field(owner.put_item(item), "body.fieldVersions.name")


@pytest.mark.parametrize(
    ("key", "build_record"), [("items", build_item), ("listStores", build_list_store)]
)
def test_batch_version_with_no_successor_is_refused(owner, list_id, key, build_record):
    response = owner.upload_batch(list_id, **{key: [rename_at_max_time(build_record(list_id))]})

    assert_names_field(response, f"{key}.0.fieldVersions.name")


def test_uploaded_header_version_with_no_successor_is_refused(owner, list_id):
    header = rename_at_max_time(build_header(list_id))

    assert_names_field(owner.upload_batch(list_id, header=header), "header.fieldVersions.name")


def test_shared_header_version_with_no_successor_is_refused(owner, list_id):
    header = rename_at_max_time(build_header(list_id))

    assert_names_field(owner.share_list(list_id, **header), "header.fieldVersions.name")


def test_version_from_a_clock_decades_ahead_is_accepted(owner, list_id):
    offset_ms = timedelta(days=365 * 50) // timedelta(milliseconds=1)
    item = edit_record(build_item(list_id), offset_ms, name="Tea")

    assert owner.put_item(item).status_code == 200


def test_missing_version_is_refused(owner, list_id):
    item = build_item(list_id)
    del item["fieldVersions"]["checkedAt"]

    assert_names_field(owner.put_item(item), "fieldVersions.checkedAt")


@pytest.mark.parametrize(
    "cursor", ["", "7", "\0", "11111111-1111-4111-8111-111111111111." + "9" * 19]
)
def test_malformed_cursor_is_refused(owner, list_id, cursor):
    response = owner.send_request("GET", f"/lists/{list_id}/changes", params={"since": cursor})

    assert_names_field(response, "since")


@pytest.mark.parametrize("display_name", ["", "   ", "A\0", "\ud800", "n" * 41], ids=ascii)
def test_invalid_display_name_is_refused(owner, display_name):
    response = owner.send_request("PATCH", "/me", content=json.dumps({"displayName": display_name}))

    assert_names_field(response, "displayName")


@pytest.mark.parametrize("name", ["", "A\0", "n" * 61], ids=ascii)
def test_invalid_list_name_is_refused(owner, name):
    assert_names_field(owner.share_list(generate_id(), create=True, name=name), "header.name")


def test_lone_surrogate_in_a_token_is_refused(owner):
    content = json.dumps({"refreshToken": "\ud800"})

    response = owner.send_request("POST", "/sessions/refresh", content=content)

    assert_names_field(response, "refreshToken")


def test_malformed_path_id_is_refused(owner):
    assert_names_field(owner.send_request("GET", "/lists/weekly/changes"), "listId")


def test_item_id_must_match_the_path(owner, list_id):
    response = owner.send_request("PUT", f"/items/{generate_id()}", json=build_item(list_id))

    assert_names_field(response, "body.id")


def test_shared_header_must_match_the_path(owner, list_id):
    body = {"create": True, "header": build_header(generate_id())}

    response = owner.send_request("POST", f"/lists/{list_id}/share", json=body)

    assert_names_field(response, "header.id")


@pytest.mark.parametrize(
    ("field", "entries"),
    [
        ("header.id", {"header": build_header(generate_id())}),
        ("items.0.listId", {"items": [build_item(generate_id())]}),
        ("listStores.0.listId", {"listStores": [build_list_store(generate_id())]}),
    ],
)
def test_record_of_another_list_is_refused(owner, list_id, field, entries):
    assert_names_field(owner.upload_batch(list_id, **entries), field)


def test_batch_of_201_entries_is_refused(owner, list_id):
    items = [build_item(list_id) for _ in range(200)]

    response = owner.upload_batch(list_id, items=items, itemTombstones=[build_tombstone(items[0])])

    assert_names_field(response, "at most 200")


@pytest.mark.parametrize(
    "content",
    [b"", b"{", b"[]", b'"\xff"', b"[" * 100_000, b"9" * 5000],
    ids=["empty", "truncated", "array", "not UTF-8", "deeply nested", "huge integer"],
)
def test_malformed_body_is_refused(owner, list_id, content):
    response = owner.send_request("POST", f"/lists/{list_id}/changes", content=content)

    assert_names_field(response, "body")


@pytest.mark.parametrize("is_chunked", [False, True])
def test_oversized_body_is_refused(owner, list_id, is_chunked):
    body = json.dumps(build_batch(items=[build_item(list_id)])).encode().ljust(1024 * 1024 + 1)

    response = owner.send_request(
        "POST", f"/lists/{list_id}/changes", content=iter([body]) if is_chunked else body
    )

    assert get_error(response) == (413, "body_too_large")
    assert owner.get_page(list_id)["items"] == []


def test_unknown_route_is_not_reported_as_an_unshared_list(client):
    assert get_error(client.get("/v2/lists")) == (404, "route_not_found")


def test_wrong_method_is_refused(client):
    assert get_error(client.put("/health")) == (405, "method_not_allowed")


def test_trailing_slash_is_not_redirected(client):
    response = client.get("/invites/code%2F", follow_redirects=False)

    assert get_error(response) == (404, "route_not_found")
