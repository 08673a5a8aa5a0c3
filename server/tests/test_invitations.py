import re
import time

import pytest

from dev.records import build_header, build_list_store, build_tombstone
from tests.support.api import get_error, get_json
from tests.support.database import expire_rows

NOT_FOUND = (404, "invitation_not_found")


def test_link_holds_a_128_bit_code(owner, list_id):
    link = get_json(owner.share_list(list_id))

    assert re.fullmatch("[0-9a-f]{32}", link["code"])
    assert link["url"] == f"https://punnet.test/i/{link['code']}"


def test_link_lasts_seven_days(owner, list_id):
    expires_at = get_json(owner.share_list(list_id))["expiresAt"]

    assert expires_at / 1000 - time.time() == pytest.approx(7 * 24 * 3600, abs=120)


def test_preview_needs_no_session(client, list_id, code):
    assert get_json(client.get(f"/invites/{code}")) == {
        "listId": list_id,
        "listName": "Weekly",
        "icon": "basket",
        "ownerDisplayName": "Alex",
        "itemCount": 0,
    }


def test_preview_counts_only_live_items(client, owner, list_id, code):
    items = owner.add_items(list_id, 3)
    owner.upload_batch(
        list_id, listStores=[build_list_store(list_id)], itemTombstones=[build_tombstone(items[0])]
    )

    assert get_json(client.get(f"/invites/{code}"))["itemCount"] == 2


def test_accept_returns_the_header_and_role(non_member, list_id, code):
    assert get_json(non_member.accept_invitation(code)) == {
        "listId": list_id,
        "role": "participant",
        "header": build_header(list_id),
    }


def test_accept_is_idempotent(participant, list_id, code):
    expected = participant.get_page(list_id)

    get_json(participant.accept_invitation(code))

    assert participant.get_page(list_id) == expected


def test_owner_who_accepts_stays_the_owner(owner, code):
    assert get_json(owner.accept_invitation(code))["role"] == "owner"


def test_code_ignores_case_and_surrounding_spaces(non_member, code):
    assert non_member.accept_invitation(f" {code.upper()} ").status_code == 200


def test_new_link_keeps_the_earlier_one_valid(owner, non_member, list_id, code):
    owner.create_invitation(list_id)

    assert non_member.accept_invitation(code).status_code == 200


@pytest.mark.parametrize("unknown_code", ["0" * 32, "short", "%00", "%ED%A0%80", "' OR 1=1--"])
def test_unknown_code_is_not_found(client, unknown_code):
    assert get_error(client.get(f"/invites/{unknown_code}")) == NOT_FOUND


def test_expired_code_is_refused(non_member, code, database):
    expire_rows(database, "invitations")

    assert get_error(non_member.accept_invitation(code)) == NOT_FOUND


def test_removal_revokes_the_open_invitations(owner, participant, list_id, code):
    get_json(owner.remove_participant(list_id, participant.id))

    assert get_error(participant.accept_invitation(code)) == NOT_FOUND


def test_code_of_an_earlier_sharing_is_refused(owner, non_member, list_id, code):
    owner.unshare_list(list_id)
    get_json(owner.share_list(list_id, create=True))

    assert get_error(non_member.accept_invitation(code)) == NOT_FOUND
