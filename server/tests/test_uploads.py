import pytest

from dev.records import (
    build_header,
    build_item,
    build_list_store,
    build_tombstone,
    edit_record,
)
from tests.support.api import get_json


@pytest.mark.parametrize(
    "values",
    [
        {"name": "🥑" * 80},
        {"name": " Pâté \"'; DROP TABLE users; -- \\u0000 <b>"},
        {"note": "שורה\n行" + "🧀" * 194},
        {"quantity": 0.01},
        {"quantity": 9999},
        {"quantity": 1.005},
        {"sortIndex": -(2**53) + 1},
        {"barcode": "0042563008123", "productId": "0042563008123"},
    ],
)
def test_item_is_returned_unchanged(owner, participant, list_id, values):
    item = owner.add_item(list_id, **values)

    assert participant.get_page(list_id)["items"] == [item]


def test_batch_stores_every_kind_of_entry(owner, list_id):
    entries = {
        "header": edit_record(build_header(list_id), 1, icon="cake"),
        "items": [build_item(list_id)],
        "listStores": [build_list_store(list_id)],
        "itemTombstones": [build_tombstone(build_item(list_id))],
        "listStoreTombstones": [build_tombstone(build_list_store(list_id))],
    }

    get_json(owner.upload_batch(list_id, **entries))

    page = owner.get_page(list_id)
    assert {key: page[key] for key in entries} == entries


def test_entries_with_one_id_in_a_batch_are_merged(owner, list_id):
    item = build_item(list_id)
    first_edit = edit_record(item, 1, note="Oat")

    owner.upload_batch(list_id, items=[edit_record(item, 2, name="Tea"), first_edit])

    assert owner.get_page(list_id)["items"] == [edit_record(first_edit, 2, name="Tea")]


def test_repeated_upload_creates_no_revision(owner, list_id):
    item = owner.add_item(list_id, quantity=1.005)
    cursor = owner.get_cursor(list_id)

    get_json(owner.upload_batch(list_id, header=build_header(list_id), items=[item]))

    assert owner.get_cursor(list_id) == cursor


def test_participant_can_rename_the_list(owner, participant, list_id):
    participant.upload_batch(list_id, header=edit_record(build_header(list_id), 1, name="Party"))

    assert owner.get_page(list_id)["header"]["name"] == "Party"


def test_stale_rename_is_ignored(owner, list_id):
    header = build_header(list_id)
    get_json(owner.upload_batch(list_id, header=edit_record(header, 2, name="Party")))

    get_json(owner.upload_batch(list_id, header=edit_record(header, 1, name="Weekend")))

    assert owner.get_page(list_id)["header"]["name"] == "Party"


def test_header_accepts_only_name_and_icon(participant, list_id):
    header = build_header(list_id)
    edited_header = edit_record(header, 1, role="owner", isShared=False, sortIndex=5, createdAt=0)

    get_json(participant.upload_batch(list_id, header=edited_header))

    assert participant.get_page(list_id)["header"] == header


def test_item_id_in_another_list_is_another_record(owner, non_member, list_id):
    item = owner.add_item(list_id)

    get_json(
        non_member.upload_batch(non_member.create_list(), itemTombstones=[build_tombstone(item)])
    )

    assert owner.get_page(list_id)["items"] == [item]


def test_one_store_has_a_copy_in_each_list(owner, list_id):
    list_store = build_list_store(list_id)
    other_list_id = owner.create_list()
    other_copy = list_store | {"listId": other_list_id}

    owner.upload_batch(list_id, listStores=[list_store])
    owner.upload_batch(other_list_id, listStores=[other_copy])

    assert owner.get_page(list_id)["listStores"] == [list_store]
    assert owner.get_page(other_list_id)["listStores"] == [other_copy]


def test_store_tombstone_does_not_delete_an_item_with_its_id(owner, list_id):
    item = owner.add_item(list_id)

    get_json(owner.upload_batch(list_id, listStoreTombstones=[build_tombstone(item)]))

    assert owner.get_page(list_id)["items"] == [item]
