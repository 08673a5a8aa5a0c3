from hypothesis import given
from hypothesis import strategies as st

from dev.records import BASE_TIME, build_item, build_tombstone, edit_record
from tests.support.api import get_json, sign_in

EDITS = st.lists(
    st.one_of(
        st.fixed_dictionaries({"name": st.sampled_from(["Tea", "Jam", "Pâté", "🥑"])}),
        st.fixed_dictionaries({"note": st.sampled_from([None, "", "Ripe ones"])}),
        st.fixed_dictionaries(
            {"quantity": st.floats(0.01, 9999), "unit": st.sampled_from(["g", "l", "pack"])}
        ),
        st.fixed_dictionaries({"sortIndex": st.integers(-(2**53) + 1, 2**53 - 1)}),
        st.just({"checked": True, "checkedAt": BASE_TIME}),
        st.just({"checked": False, "checkedAt": None}),
    ),
    min_size=1,
    max_size=6,
)


def build_concurrent_edits(item, edits):
    """Return one copy of `item` per edit, as devices that saw none of the others would send."""
    return [edit_record(item, offset, **values) for offset, values in enumerate(edits, start=1)]


def draw_deliveries(data, uploads):
    repeats = data.draw(st.lists(st.sampled_from(uploads), max_size=4))
    return data.draw(st.permutations(uploads + repeats))


@given(edits=EDITS, data=st.data())
def test_any_order_and_repetition_equals_the_edits_in_sequence(client, edits, data):
    owner = sign_in(client)
    list_id = owner.create_list()
    item = expected = build_item(list_id)
    for offset, values in enumerate(edits, start=1):
        expected = edit_record(expected, offset, **values)

    for edited_item in draw_deliveries(data, build_concurrent_edits(item, edits)):
        get_json(owner.put_item(edited_item))

    assert owner.get_page(list_id)["items"] == [expected]


@given(edits=EDITS, data=st.data())
def test_deleted_item_stays_deleted(client, edits, data):
    owner = sign_in(client)
    list_id = owner.create_list()
    item = build_item(list_id)
    tombstone = build_tombstone(item, offset_ms=0)
    batches = [{"items": [edited_item]} for edited_item in build_concurrent_edits(item, edits)]

    for batch in draw_deliveries(data, [*batches, {"itemTombstones": [tombstone]}]):
        get_json(owner.upload_batch(list_id, **batch))

    page = owner.get_page(list_id)
    assert (page["items"], page["itemTombstones"]) == ([], [tombstone])
