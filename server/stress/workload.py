"""Shared lists, and the random writes that their members send."""

import asyncio
import random
from itertools import count
from time import monotonic

from aiohttp import ClientSession
from pydantic import SecretStr

from app.core.database import SessionFactory
from app.core.tokens import encode_access_token
from app.models.ids import generate_id
from app.services.merge import Document, is_tombstone
from dev.accounts import insert_account
from dev.records import build_batch, build_header, build_item, build_tombstone, edit_record
from stress.client import SyncClient

MEMBERS_PER_LIST = 3
MAX_WRITE_INTERVAL_SECONDS = 2
# Members edit the same few items, so their writes conflict.
CONTENDED_ITEM_COUNT = 5

_edit_offsets = count(1)


async def create_members(
    http: ClientSession, session_factory: SessionFactory, secret_key: SecretStr
) -> list[SyncClient]:
    """Share a new list and return a client for each of its members."""
    list_id = generate_id()
    user_ids = [await insert_account(session_factory) for _ in range(MEMBERS_PER_LIST)]
    owner, *participants = (
        SyncClient(http, encode_access_token(user_id, secret_key), list_id) for user_id in user_ids
    )
    body = {"create": True, "header": build_header(list_id)}
    link = await owner.send_request("POST", f"/lists/{list_id}/share", body)
    for participant in participants:
        await participant.send_request("POST", f"/invites/{link['code']}/accept")
    return [owner, *participants]


async def send_writes(client: SyncClient, duration_seconds: float) -> list[list[Document]]:
    """Return the items and tombstones of each acknowledged write."""
    deadline = monotonic() + duration_seconds
    writes = []
    while monotonic() < deadline:
        await asyncio.sleep(random.uniform(0, MAX_WRITE_INTERVAL_SECONDS))
        writes.append(await _send_write(client))
    return writes


async def _send_write(client: SyncClient) -> list[Document]:
    new_item = build_item(client.list_id)
    live_items = [item for item in client.replica.values() if not is_tombstone(item)]
    contended_items = live_items[:CONTENDED_ITEM_COUNT] or [new_item]
    edited_item = _edit_random_field(random.choice(contended_items))

    operation = random.choice(["add", "edit", "edit", "batch"])
    if operation == "batch":
        tombstone = build_tombstone(random.choice(contended_items))
        batch = build_batch(items=[new_item, edited_item], itemTombstones=[tombstone])
        await client.send_request("POST", f"/lists/{client.list_id}/changes", batch)
        return [new_item, edited_item, tombstone]
    item = new_item if operation == "add" else edited_item
    await client.send_request("PUT", f"/items/{item['id']}", item)
    return [item]


def _edit_random_field(item: Document) -> Document:
    offset = next(_edit_offsets)
    field, value = random.choice(
        [("name", f"Item {offset}"), ("note", f"Note {offset}"), ("sortIndex", offset)]
    )
    return edit_record(item, offset, **{field: value})
