"""The invariants that the load test checks after its last write."""

import asyncio
from contextlib import suppress
from itertools import chain

from app.services.merge import Document, merge_record
from stress.client import SyncClient

CONVERGENCE_TIMEOUT_SECONDS = 30
POLL_INTERVAL_SECONDS = 0.1


async def count_lost_records(client: SyncClient, writes: list[list[Document]]) -> int:
    """A record is lost if the server lacks it, or merging it again would change the server's."""
    stored, _ = await client.fetch_items(None)
    return sum(
        document["id"] not in stored
        or merge_record(stored[document["id"]], document) != stored[document["id"]]
        for document in chain.from_iterable(writes)
    )


async def wait_until_converged(client: SyncClient) -> bool:
    """Return whether the client's replica came to equal a full read."""
    stored, _ = await client.fetch_items(None)
    with suppress(TimeoutError):
        async with asyncio.timeout(CONVERGENCE_TIMEOUT_SECONDS):
            while client.replica != stored:  # noqa: ASYNC110
                await asyncio.sleep(POLL_INTERVAL_SECONDS)
    return client.replica == stored
