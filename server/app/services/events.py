"""Change notifications between workers, through PostgreSQL's LISTEN and NOTIFY."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from typing import Protocol

import asyncpg
from pydantic import BaseModel
from sqlalchemy import Text, bindparam
from sqlmodel import col, func, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models import Membership, SharedList
from app.schemas.cursors import format_cursor
from app.schemas.events import ChangeMessage

CHANNEL = "list_changes"
LISTENER_APPLICATION_NAME = "punnet-listener"
HEARTBEAT_INTERVAL_SECONDS = 10
CONNECTION_TIMEOUT_SECONDS = 5
RECONNECT_DELAY_SECONDS = 1

logger = logging.getLogger(__name__)


class Notification(BaseModel):
    list_id: str
    share_id: str
    revision: int
    user_ids: list[str]


class Subscriber(Protocol):
    def resume_delivery(self) -> None:
        """Every change committed from now on is delivered."""

    def suspend_delivery(self) -> None:
        """Changes are missed until the next `resume_delivery`."""

    def deliver_change(self, user_ids: list[str], message: ChangeMessage) -> None: ...


_MEMBER_IDS = select(func.json_agg(Membership.user_id)).where(
    Membership.list_id == bindparam("list_id")
)
_NOTIFICATION = func.json_build_object(
    *("list_id", SharedList.id),
    *("share_id", SharedList.share_id),
    *("revision", SharedList.revision),
    *("user_ids", _MEMBER_IDS.scalar_subquery()),
)
_PUBLISH_REVISION = (
    update(SharedList)
    .where(col(SharedList.id) == bindparam("list_id"))
    .values(revision=SharedList.revision + 1)
    .returning(col(SharedList.revision), func.pg_notify(CHANNEL, _NOTIFICATION.cast(Text)))
)


async def publish_revision(database: AsyncSession, list_id: str) -> int:
    """Increment the revision of a locked, shared list and return it.

    Its members at the time of this call are notified when the transaction commits. So call it
    after adding a member and before removing one.
    """
    connection = await database.connection()
    result = await connection.execute(_PUBLISH_REVISION, {"list_id": list_id})
    revision: int = result.scalar_one()
    return revision


@asynccontextmanager
async def subscribe_to_changes(database_url: str, subscriber: Subscriber) -> AsyncIterator[None]:
    task = asyncio.create_task(_listen_with_retry(database_url, subscriber))
    try:
        yield
    finally:
        task.cancel()
        with suppress(asyncio.CancelledError):
            await task


async def _listen_with_retry(database_url: str, subscriber: Subscriber) -> None:
    while True:
        try:
            await _listen_until_disconnected(database_url, subscriber)
        except Exception as error:
            logger.warning("The LISTEN connection failed with %r; reconnecting", error)
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


async def _listen_until_disconnected(database_url: str, subscriber: Subscriber) -> None:
    def handle_notification(_connection: object, _pid: int, _channel: str, payload: object) -> None:
        notification = Notification.model_validate_json(str(payload))
        cursor = format_cursor(notification.share_id, notification.revision)
        message = ChangeMessage(type="change", list_id=notification.list_id, cursor=cursor)
        subscriber.deliver_change(notification.user_ids, message)

    connection = await asyncpg.connect(
        database_url,
        timeout=CONNECTION_TIMEOUT_SECONDS,
        command_timeout=CONNECTION_TIMEOUT_SECONDS,
        server_settings={"application_name": LISTENER_APPLICATION_NAME},
    )
    try:
        disconnected = asyncio.Event()
        connection.add_termination_listener(lambda _connection: disconnected.set())
        await connection.add_listener(CHANNEL, handle_notification)
        subscriber.resume_delivery()
        while True:
            with suppress(TimeoutError):
                await asyncio.wait_for(disconnected.wait(), HEARTBEAT_INTERVAL_SECONDS)
            # Raises on a closed connection, and times out on one that was silently dropped.
            await connection.execute("SELECT 1")
    finally:
        subscriber.suspend_delivery()
        connection.terminate()
