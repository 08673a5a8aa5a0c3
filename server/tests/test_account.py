from dev.records import build_item
from tests.support.api import get_error, get_json
from tests.support.database import dump_tables


def test_other_members_see_a_new_display_name(owner, participant, list_id):
    get_json(participant.update_profile("Samira"))

    assert owner.get_member_names(list_id) == ["Alex", "Samira"]


def test_display_name_is_trimmed(owner):
    assert get_json(owner.update_profile("  Kim\n"))["displayName"] == "Kim"


def test_deletion_erases_the_user_and_their_lists(owner, participant, list_id, database):
    participant.add_item(list_id)

    owner.delete_account()

    content = dump_tables(database)
    assert owner.id not in content
    assert list_id not in content


def test_deleted_participant_is_removed_from_the_list(owner, participant, list_id):
    participant.delete_account()

    assert owner.get_member_names(list_id) == ["Alex"]


def test_items_of_a_deleted_participant_are_kept(owner, participant, list_id):
    item = participant.add_item(list_id)

    participant.delete_account()

    assert owner.get_page(list_id)["items"] == [item]


def test_deleted_account_cannot_refresh(owner):
    owner.delete_account()

    assert get_error(owner.refresh_session()) == (401, "invalid_refresh_token")


def test_deleted_account_cannot_get_lists(owner):
    owner.delete_account()

    assert get_error(owner.send_request("GET", "/lists")) == (401, "invalid_token")


def test_deleted_account_cannot_join(non_member, code):
    non_member.delete_account()

    assert get_error(non_member.accept_invitation(code)) == (401, "invalid_token")


def test_deleted_account_cannot_write(participant, list_id):
    participant.delete_account()

    assert get_error(participant.put_item(build_item(list_id))) == (404, "list_not_shared")
