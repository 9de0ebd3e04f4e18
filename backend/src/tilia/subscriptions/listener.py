"""A worker's LISTEN connection, which fans notifications out to its WebSockets."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass, field
from uuid import UUID

import asyncpg

from tilia.database import CONNECT_TIMEOUT_SECONDS, build_connect_arguments
from tilia.events.schemas import Notification
from tilia.events.service import EVENT_CHANNEL

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 1
HEARTBEAT_INTERVAL_SECONDS = 15
MAX_ACTIVE_SUBSCRIPTION_COUNT = 20
# Bounds the session checks that one account's connection attempts run at a time.
MAX_PENDING_SUBSCRIPTION_COUNT = 10


class SubscriptionLimitError(Exception):
    """The account has too many subscriptions on this worker."""


@dataclass(eq=False)
class Subscription:
    account_id: UUID
    is_active: bool = False
    is_evicted: bool = False
    queue: asyncio.Queue[Notification | None] = field(default_factory=asyncio.Queue)

    async def receive_notification(self) -> Notification | None:
        """Return None once the subscription is closed."""
        notification = await self.queue.get()
        if self.is_evicted:
            raise SubscriptionLimitError(f"The account exceeds {MAX_ACTIVE_SUBSCRIPTION_COUNT=}")
        return notification

    def close(self) -> None:
        self.queue.put_nowait(None)


class EventListener:
    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        self._is_listening = asyncio.Event()
        self._subscriptions: defaultdict[UUID, list[Subscription]] = defaultdict(list)

    @asynccontextmanager
    async def open_subscription(self, account_id: UUID) -> AsyncIterator[Subscription]:
        """Yield a pending subscription, which misses no notification until it is closed."""
        async with asyncio.timeout(CONNECT_TIMEOUT_SECONDS):
            await self._is_listening.wait()
        pending_count = sum(not other.is_active for other in self._subscriptions[account_id])
        if pending_count >= MAX_PENDING_SUBSCRIPTION_COUNT:
            raise SubscriptionLimitError(f"The account exceeds {MAX_PENDING_SUBSCRIPTION_COUNT=}")
        subscription = Subscription(account_id)
        self._subscriptions[account_id].append(subscription)
        try:
            yield subscription
        finally:
            self._subscriptions[account_id].remove(subscription)
            if not self._subscriptions[account_id]:
                del self._subscriptions[account_id]

    def activate_subscription(self, subscription: Subscription) -> None:
        """Evict the account's oldest subscriptions beyond the limit, once the session is checked.

        Refusing the newest would lock out a phone whose earlier connections linger.
        """
        subscription.is_active = True
        subscriptions = self._subscriptions[subscription.account_id]
        active_subscriptions = [other for other in subscriptions if other.is_active]
        for oldest in active_subscriptions[:-MAX_ACTIVE_SUBSCRIPTION_COUNT]:
            oldest.is_evicted = True
            oldest.close()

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
                    subscription.close()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen_until_disconnect(self) -> None:
        connection = await asyncpg.connect(
            **build_connect_arguments(self._database_url),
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
            subscription.queue.put_nowait(notification)
