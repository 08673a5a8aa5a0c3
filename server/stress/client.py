"""A simulated phone: it retries each write until it is acknowledged, and fetches on events."""

import asyncio
from collections import Counter
from contextlib import suppress
from http import HTTPStatus

from aiohttp import ClientError, ClientSession

from app.services.merge import Document

RETRY_DELAY_SECONDS = 0.5
RETRY_TIMEOUT_SECONDS = 60


class SyncClient:
    def __init__(self, http: ClientSession, access_token: str, list_id: str) -> None:
        self.list_id = list_id
        # Only fetched pages change `replica`, so a client's own lost write is missing from it.
        self.replica: dict[str, Document] = {}
        self.outcome_counts: Counter[str] = Counter()
        self._http = http
        self._access_token = access_token
        self._cursor: str | None = None

    async def send_request(self, method: str, path: str, body: Document | None = None) -> Document:
        """Retry after a 5xx or a connection error; raise after a 4xx."""
        headers = {"Authorization": f"Bearer {self._access_token}"}
        async with asyncio.timeout(RETRY_TIMEOUT_SECONDS):
            while True:
                try:
                    response = await self._http.request(method, path, json=body, headers=headers)
                    reply: Document = await response.json(content_type=None)
                except ClientError:
                    self.outcome_counts["connection error"] += 1
                else:
                    self.outcome_counts[f"HTTP {response.status}"] += 1
                    if response.ok:
                        return reply
                    if response.status < HTTPStatus.INTERNAL_SERVER_ERROR:
                        raise RuntimeError(f"{method} {path} was refused: {reply}")
                await asyncio.sleep(RETRY_DELAY_SECONDS)

    async def fetch_items(self, cursor: str | None) -> tuple[dict[str, Document], str]:
        """Return the items and tombstones after `cursor` by id, and the next cursor."""
        documents: dict[str, Document] = {}
        while True:
            query = f"?since={cursor}" if cursor else ""
            page = await self.send_request("GET", f"/lists/{self.list_id}/changes{query}")
            documents |= {entry["id"]: entry for entry in page["items"] + page["itemTombstones"]}
            if not page["hasMore"]:
                return documents, page["cursor"]
            cursor = page["cursor"]

    async def follow_events(self) -> None:
        """Fetch after `ready` and after each event. There is no polling to hide a lost event."""
        while True:
            with suppress(ClientError):
                async with self._http.ws_connect("/events") as socket:
                    await socket.send_json({"type": "authenticate", "token": self._access_token})
                    async for _message in socket:
                        documents, self._cursor = await self.fetch_items(self._cursor)
                        self.replica |= documents
            self.outcome_counts["closed socket"] += 1
            await asyncio.sleep(RETRY_DELAY_SECONDS)
