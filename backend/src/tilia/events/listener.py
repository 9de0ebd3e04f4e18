"""A worker's LISTEN connection, which fans notifications out to its WebSockets."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from uuid import UUID

import asyncpg

from tilia.database import CONNECT_TIMEOUT_SECONDS
from tilia.events.schemas import Notification
from tilia.events.service import EVENT_CHANNEL

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 1
HEARTBEAT_INTERVAL_SECONDS = 15

# `None` ends a subscription.
Subscription = asyncio.Queue[Notification | None]


class EventListener:
    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        self._is_listening = asyncio.Event()
        self._subscriptions: defaultdict[UUID, set[Subscription]] = defaultdict(set)

    @asynccontextmanager
    async def open_subscription(self, account_id: UUID) -> AsyncIterator[Subscription]:
        """Yield a queue that misses no notification for the account until it receives `None`."""
        async with asyncio.timeout(CONNECT_TIMEOUT_SECONDS):
            await self._is_listening.wait()
        subscription = Subscription()
        self._subscriptions[account_id].add(subscription)
        try:
            yield subscription
        finally:
            self._subscriptions[account_id].remove(subscription)
            if not self._subscriptions[account_id]:
                del self._subscriptions[account_id]

    @asynccontextmanager
    async def run_in_background(self) -> AsyncIterator[None]:
        task = asyncio.create_task(self._maintain_connection())
        try:
            yield
        finally:
            task.cancel()
            await asyncio.wait([task])

    async def _maintain_connection(self) -> None:
        while True:
            try:
                await self._listen_until_disconnect()
            except Exception as error:
                logger.warning("The LISTEN connection failed: %r", error)
            self._is_listening.clear()
            # Notifications are lost while disconnected, so clients must reconnect and refetch.
            for subscriptions in self._subscriptions.values():
                for subscription in subscriptions:
                    subscription.put_nowait(None)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen_until_disconnect(self) -> None:
        connection = await asyncpg.connect(
            self._database_url,
            timeout=CONNECT_TIMEOUT_SECONDS,
            command_timeout=CONNECT_TIMEOUT_SECONDS,
        )
        try:
            is_terminated = asyncio.Event()
            connection.add_termination_listener(lambda _connection: is_terminated.set())
            await connection.add_listener(EVENT_CHANNEL, self._dispatch_notification)
            self._is_listening.set()
            while True:
                with suppress(TimeoutError):
                    async with asyncio.timeout(HEARTBEAT_INTERVAL_SECONDS):
                        await is_terminated.wait()
                # Raises after a termination, and also on a half-open connection.
                await connection.execute("SELECT 1")
        finally:
            connection.terminate()

    def _dispatch_notification(
        self, _connection: object, _process_id: int, _channel: str, payload: str
    ) -> None:
        notification = Notification.model_validate_json(payload)
        for subscription in self._subscriptions.get(notification.account_id, ()):
            subscription.put_nowait(notification)
