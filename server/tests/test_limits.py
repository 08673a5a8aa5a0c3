import pytest

from app.models.ids import generate_id
from dev.records import build_item, build_list_store, build_tombstone, edit_record
from tests.support.api import get_error, get_json, sign_in


@pytest.fixture
def full_list_items(owner, list_id):
    return owner.add_items(list_id, 2000)


@pytest.fixture
def user_with_100_lists(non_member):
    for _ in range(100):
        non_member.create_list()
    return non_member


def test_full_list_refuses_a_new_item(owner, list_id, full_list_items):
    response = owner.put_item(build_item(list_id))

    assert get_error(response) == (409, "item_limit_reached")
    assert "2000" in response.json()["message"]


def test_full_list_accepts_an_edit(owner, full_list_items):
    assert owner.put_item(edit_record(full_list_items[0], 1, checked=True)).status_code == 200


def test_deleted_item_does_not_count(owner, list_id, full_list_items):
    get_json(owner.upload_batch(list_id, itemTombstones=[build_tombstone(full_list_items[0])]))

    assert owner.put_item(build_item(list_id)).status_code == 200


def test_refused_batch_changes_nothing(owner, list_id, full_list_items):
    expected = owner.get_pages(list_id)
    edited_item = edit_record(full_list_items[0], 1, checked=True)

    owner.upload_batch(list_id, items=[edited_item, build_item(list_id)])

    assert owner.get_pages(list_id) == expected


def test_list_refuses_store_5001(owner, list_id):
    for _ in range(25):
        list_stores = [build_list_store(list_id) for _ in range(200)]
        get_json(owner.upload_batch(list_id, listStores=list_stores))

    response = owner.upload_batch(list_id, listStores=[build_list_store(list_id)])

    assert get_error(response) == (409, "store_limit_reached")


def test_list_refuses_member_51(client, non_member, code):
    for _ in range(49):
        get_json(sign_in(client).accept_invitation(code))

    assert get_error(non_member.accept_invitation(code)) == (409, "participant_limit_reached")


def test_user_cannot_share_list_101(user_with_100_lists):
    response = user_with_100_lists.share_list(generate_id(), create=True)

    assert get_error(response) == (409, "list_limit_reached")


def test_user_cannot_join_list_101(user_with_100_lists, code):
    assert get_error(user_with_100_lists.accept_invitation(code)) == (409, "list_limit_reached")
