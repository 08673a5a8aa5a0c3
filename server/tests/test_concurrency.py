from concurrent.futures import ThreadPoolExecutor

import psycopg
import pytest

from dev.records import build_item, build_tombstone, edit_record
from tests.support.api import get_error, get_json, index_items
from tests.support.database import get_blocked_pids, hold_list_lock
from tests.support.polling import wait_until

WRITER_COUNT = 8
WRITES_PER_WRITER = 20


@pytest.fixture
def queue_requests(database, database_url, list_id):
    """Make requests wait for the list's lock in the given order, then release it."""

    def run_requests(*requests):
        futures = []
        with ThreadPoolExecutor() as executor, hold_list_lock(database_url, list_id):
            for request in requests:
                futures.append(executor.submit(request))
                wait_until(lambda: len(get_blocked_pids(database)) == len(futures))
        return [future.result() for future in futures]

    return run_requests


def test_reader_that_follows_the_cursor_equals_a_full_read(owner, participant, list_id):
    contended_item = owner.add_item(list_id)

    def write_items(writer_index):
        for write_index in range(WRITES_PER_WRITER):
            offset = 1 + write_index * WRITER_COUNT + writer_index
            item = build_item(list_id)
            edited_item = edit_record(contended_item, offset, sortIndex=offset)
            get_json(owner.upload_batch(list_id, items=[item, edited_item]))
            if write_index % 5 == 0:
                get_json(owner.upload_batch(list_id, itemTombstones=[build_tombstone(item)]))

    pages = participant.get_pages(list_id)
    with ThreadPoolExecutor(WRITER_COUNT) as executor:
        writers = [executor.submit(write_items, index) for index in range(WRITER_COUNT)]
        while not all(writer.done() for writer in writers):
            pages += participant.get_pages(list_id, pages[-1]["cursor"])
    pages += participant.get_pages(list_id, pages[-1]["cursor"])

    assert [writer.exception() for writer in writers] == [None] * WRITER_COUNT
    assert len(index_items(pages)) == WRITER_COUNT * WRITES_PER_WRITER + 1
    assert index_items(pages) == index_items(participant.get_pages(list_id))


def test_simultaneous_edits_of_one_item_are_both_kept(owner, participant, list_id, queue_requests):
    item = owner.add_item(list_id)

    queue_requests(
        lambda: owner.put_item(edit_record(item, 1, note="Oat")),
        lambda: participant.put_item(edit_record(item, 2, checked=True)),
    )

    [stored] = owner.get_page(list_id)["items"]
    assert (stored["note"], stored["checked"]) == ("Oat", True)


def test_write_queued_behind_a_removal_is_refused(owner, participant, list_id, queue_requests):
    _, response = queue_requests(
        lambda: owner.remove_participant(list_id, participant.id),
        lambda: participant.put_item(build_item(list_id)),
    )

    assert get_error(response) == (404, "list_not_shared")


def test_write_queued_behind_a_stop_is_refused(owner, participant, list_id, queue_requests):
    _, response = queue_requests(
        lambda: owner.unshare_list(list_id), lambda: participant.put_item(build_item(list_id))
    )

    assert get_error(response) == (404, "list_not_shared")


def test_join_queued_behind_a_removal_is_refused(owner, participant, list_id, code, queue_requests):
    _, response = queue_requests(
        lambda: owner.remove_participant(list_id, participant.id),
        lambda: participant.accept_invitation(code),
    )

    assert get_error(response) == (404, "invitation_not_found")


def test_simultaneous_accepts_by_one_user_both_succeed(non_member, code, queue_requests):
    responses = queue_requests(
        lambda: non_member.accept_invitation(code), lambda: non_member.accept_invitation(code)
    )

    assert [response.status_code for response in responses] == [200, 200]


def test_owner_and_participant_can_delete_their_accounts_at_once(
    owner, participant, queue_requests
):
    responses = queue_requests(
        lambda: owner.send_request("DELETE", "/me"),
        lambda: participant.send_request("DELETE", "/me"),
    )

    assert [response.status_code for response in responses] == [200, 200]


def test_preview_is_unaffected_by_a_simultaneous_deletion_of_the_owner(
    client, database, database_url, owner, code
):
    with ThreadPoolExecutor() as executor, psycopg.connect(database_url) as connection:
        connection.execute("LOCK users")
        preview = executor.submit(client.get, f"/invites/{code}")
        wait_until(lambda: get_blocked_pids(database))
        connection.execute("DELETE FROM users WHERE id = %s", [owner.id])

    assert get_json(preview.result())["ownerDisplayName"] == "Alex"
