"""Queues the notices that a mailbox subscribes to, in the caller's transaction."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from tilia.emails.models import EmailKind, OutboxEmailRow
from tilia.mailbox.models import MailboxRow


def get_notice_recipient(mailbox: MailboxRow, kind: EmailKind) -> str | None:
    is_subscribed = {
        EmailKind.STATEMENT_NOTICE: mailbox.notify_on_statement,
        EmailKind.REJECTION_NOTICE: mailbox.notify_on_rejection,
    }[kind]
    return mailbox.email if mailbox.enabled and is_subscribed else None


async def queue_notice(session: AsyncSession, account_id: UUID, kind: EmailKind) -> None:
    if get_notice_recipient(await session.get_one(MailboxRow, account_id), kind):
        session.add(OutboxEmailRow(account_id=account_id, kind=kind))
