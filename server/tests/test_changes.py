import time

import pytest

from dev.records import build_tombstone, edit_record
from tests.support.api import get_json, index_items


def test_missing_cursor_is_a_reset(owner, list_id):
    assert owner.get_page(list_id)["isReset"] is True


def test_cursor_returns_only_later_changes(owner, list_id):
    first_item, second_item, _ = owner.add_items(list_id, 3)
    cursor = owner.get_cursor(list_id)
    edited_item = edit_record(first_item, 1, note="Oat")
    tombstone = build_tombstone(second_item)
    owner.upload_batch(list_id, items=[edited_item], itemTombstones=[tombstone])

    page = owner.get_page(list_id, cursor)

    assert (page["items"], page["itemTombstones"]) == ([edited_item], [tombstone])


def test_latest_cursor_returns_an_empty_page(owner, list_id):
    owner.add_item(list_id)
    full_page = owner.get_page(list_id)

    page = owner.get_page(list_id, full_page["cursor"])

    assert page == full_page | {"items": [], "isReset": False}


def test_cursor_of_an_earlier_sharing_is_a_reset(owner, list_id):
    owner.add_item(list_id)
    stale_cursor = owner.get_cursor(list_id)
    owner.unshare_list(list_id)
    get_json(owner.share_list(list_id, create=True))
    item = owner.add_item(list_id)

    page = owner.get_page(list_id, stale_cursor)

    assert (page["isReset"], page["items"]) == (True, [item])


def test_cursor_ahead_of_the_list_is_a_reset(owner, list_id):
    item = owner.add_item(list_id)

    page = owner.get_page(list_id, owner.get_cursor(list_id) + "000")

    assert (page["isReset"], page["items"]) == (True, [item])


def test_pages_together_hold_every_item(owner, list_id):
    items = owner.add_items(list_id, 1100)

    assert index_items(owner.get_pages(list_id)) == {item["id"]: item for item in items}


@pytest.mark.parametrize(
    ("batch_sizes", "expected_page_sizes"),
    [([200, 200, 100], [500]), ([200, 200, 101], [400, 101]), ([200, 200, 100, 1], [500, 1])],
)
def test_page_never_splits_a_revision(owner, list_id, batch_sizes, expected_page_sizes):
    for batch_size in batch_sizes:
        owner.add_items(list_id, batch_size)

    assert [len(page["items"]) for page in owner.get_pages(list_id)] == expected_page_sizes


def test_only_the_first_page_is_a_reset(owner, list_id):
    owner.add_items(list_id, 600)

    assert [page["isReset"] for page in owner.get_pages(list_id)] == [True, False]


def test_participants_are_in_joining_order(owner, participant, list_id):
    now = pytest.approx(time.time() * 1000, abs=120_000)

    assert owner.get_page(list_id)["participants"] == [
        {"userId": owner.id, "displayName": "Alex", "role": "owner", "joinedAt": now},
        {"userId": participant.id, "displayName": "Sam", "role": "participant", "joinedAt": now},
    ]


def test_page_is_compressed(owner, list_id):
    owner.add_item(list_id)

    response = owner.send_request("GET", f"/lists/{list_id}/changes")

    assert response.headers["Content-Encoding"] == "gzip"


def test_page_is_never_cached(owner, list_id):
    response = owner.send_request("GET", f"/lists/{list_id}/changes")

    assert response.headers["Cache-Control"] == "no-store"


def test_refusal_is_never_cached(non_member, list_id):
    response = non_member.send_request("GET", f"/lists/{list_id}/changes")

    assert response.headers["Cache-Control"] == "no-store"
