"""Publishes events. PostgreSQL delivers them only if the caller's transaction commits."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.events.schemas import Event, EventType, Notification

EVENT_CHANNEL = "account_events"


async def publish_event(
    session: AsyncSession, account_id: UUID, event_type: EventType, resource_id: UUID
) -> None:
    event = Event(type=event_type, id=resource_id)
    await send_notification(session, Notification(account_id=account_id, event=event))


async def publish_revocation(session: AsyncSession, account_id: UUID) -> None:
    await send_notification(session, Notification(account_id=account_id, event=None))


async def send_notification(session: AsyncSession, notification: Notification) -> None:
    await session.execute(select(func.pg_notify(EVENT_CHANNEL, notification.model_dump_json())))
