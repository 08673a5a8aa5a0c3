from app.models.ids import generate_id
from tests.support.api import get_error, get_json
from tests.support.database import dump_tables


def test_lists_have_the_callers_role_and_the_latest_cursor(owner, participant, list_id):
    summary = {"listId": list_id, "cursor": owner.get_cursor(list_id)}

    assert owner.get_lists() == [summary | {"role": "owner"}]
    assert participant.get_lists() == [summary | {"role": "participant"}]


def test_lists_omit_those_of_other_users(non_member, list_id):
    assert non_member.get_lists() == []


def test_share_without_create_starts_no_sharing(owner):
    assert get_error(owner.share_list(generate_id())) == (404, "list_not_shared")


def test_share_without_create_does_not_restart_a_stopped_sharing(owner, list_id):
    owner.unshare_list(list_id)

    assert get_error(owner.share_list(list_id)) == (404, "list_not_shared")


def test_repeated_create_keeps_the_sharing(owner, participant, list_id):
    owner.add_item(list_id)
    expected = participant.get_page(list_id)

    get_json(owner.share_list(list_id, create=True, name="Stale name"))

    assert participant.get_page(list_id) == expected


def test_stopping_erases_all_but_the_id_and_owner(owner, participant, list_id, database):
    participant.add_item(list_id)

    owner.unshare_list(list_id)

    rows = [row for row in dump_tables(database).splitlines() if list_id in row]
    assert rows == [f"({list_id},{owner.id},,0,)"]


def test_stopping_is_refused_while_the_owner_lacks_a_change(owner, participant, list_id):
    params = {"cursor": owner.get_cursor(list_id)}
    participant.add_item(list_id)

    response = owner.send_request("DELETE", f"/lists/{list_id}/share", params=params)

    assert get_error(response) == (409, "stale_cursor")


def test_stopping_with_the_latest_cursor_ends_the_sharing(owner, list_id):
    params = {"cursor": owner.get_cursor(list_id)}

    owner.send_request("DELETE", f"/lists/{list_id}/share", params=params)

    assert owner.get_lists() == []


def test_another_user_cannot_claim_a_stopped_list(owner, non_member, list_id):
    owner.unshare_list(list_id)

    assert get_error(non_member.share_list(list_id, create=True)) == (404, "list_not_shared")


def test_sharing_again_starts_without_the_former_participants(owner, participant, list_id):
    owner.unshare_list(list_id)

    get_json(owner.share_list(list_id, create=True))

    assert owner.get_member_names(list_id) == ["Alex"]


def test_leaving_removes_the_list_from_the_participants_lists(participant, list_id):
    participant.unshare_list(list_id)

    assert participant.get_lists() == []


def test_leaving_keeps_the_participants_items(owner, participant, list_id):
    item = participant.add_item(list_id)

    participant.unshare_list(list_id)

    assert owner.get_page(list_id)["items"] == [item]


def test_participant_who_left_can_join_again(participant, list_id, code):
    participant.unshare_list(list_id)

    assert participant.accept_invitation(code).status_code == 200


def test_removal_keeps_the_other_participants(owner, participant, non_member, list_id, code):
    get_json(non_member.accept_invitation(code))

    get_json(owner.remove_participant(list_id, participant.id))

    assert owner.get_member_names(list_id) == ["Alex", "Noor"]


def test_removal_can_be_repeated(owner, participant, list_id):
    get_json(owner.remove_participant(list_id, participant.id))

    assert owner.remove_participant(list_id, participant.id).status_code == 200


def test_owner_cannot_be_removed(owner, list_id):
    assert get_error(owner.remove_participant(list_id, owner.id)) == (422, "invalid_request")
