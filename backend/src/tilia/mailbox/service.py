import secrets
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.database import Reader
from tilia.emails.outbox import queue_change_notice, queue_confirmation
from tilia.encryption import Cipher
from tilia.errors import ConflictError, ErrorCode
from tilia.events.schemas import EventType
from tilia.events.service import publish_event
from tilia.mailbox.models import MailboxRow
from tilia.mailbox.schemas import Mailbox, MailboxUpdate
from tilia.throttling.service import Throttle

CONFIRMATION_LIFETIME = timedelta(hours=24)


async def get_mailbox(session: Reader, account_id: UUID) -> Mailbox:
    return Mailbox.model_validate(await session.get_one(MailboxRow, account_id))


async def update_mailbox(
    session: AsyncSession,
    cipher: Cipher,
    throttle: Throttle,
    account_id: UUID,
    changes: MailboxUpdate,
) -> Mailbox:
    if changes.email:
        await throttle.record_attempt("confirm_email", str(account_id))
    async with session.begin():
        mailbox = await session.get_one(MailboxRow, account_id, with_for_update=True)
        for name, value in changes.model_dump(exclude={"email"}, exclude_none=True).items():
            setattr(mailbox, name, value)
        if changes.email and changes.email == mailbox.email:
            clear_pending_email(mailbox)
        elif changes.email:
            mailbox.pending_email = changes.email
            request_confirmation(session, cipher, mailbox)
        await publish_mailbox_update(session, mailbox)
    return Mailbox.model_validate(mailbox)


async def resend_confirmation(
    session: AsyncSession, cipher: Cipher, throttle: Throttle, account_id: UUID
) -> Mailbox:
    await throttle.record_attempt("confirm_email", str(account_id))
    async with session.begin():
        mailbox = await session.get_one(MailboxRow, account_id, with_for_update=True)
        if mailbox.pending_email is None:
            raise ConflictError(ErrorCode.NO_PENDING_EMAIL, "The mailbox has pendingEmail=null")
        request_confirmation(session, cipher, mailbox)
        await publish_mailbox_update(session, mailbox)
    return Mailbox.model_validate(mailbox)


async def cancel_email_change(session: AsyncSession, account_id: UUID) -> Mailbox:
    async with session.begin():
        mailbox = await session.get_one(MailboxRow, account_id, with_for_update=True)
        clear_pending_email(mailbox)
        await publish_mailbox_update(session, mailbox)
    return Mailbox.model_validate(mailbox)


async def find_mailbox_by_token(session: Reader, cipher: Cipher, token: str) -> MailboxRow | None:
    return await session.scalar(select_mailbox_by_token(cipher, token))


async def confirm_email(session: AsyncSession, cipher: Cipher, token: str) -> MailboxRow | None:
    """Put the pending address into use. Return `None` for an unknown or expired token."""
    async with session.begin():
        mailbox = await session.scalar(select_mailbox_by_token(cipher, token).with_for_update())
        if mailbox is None:
            return None
        if mailbox.email:
            queue_change_notice(session, mailbox.account_id, previous_address=mailbox.email)
        mailbox.email = mailbox.pending_email
        clear_pending_email(mailbox)
        await publish_mailbox_update(session, mailbox)
    return mailbox


def select_mailbox_by_token(cipher: Cipher, token: str) -> Select[MailboxRow]:
    return select(MailboxRow).where(
        MailboxRow.token_digest == cipher.compute_digest(token),
        MailboxRow.token_expires_at > func.now(),
    )


def request_confirmation(session: AsyncSession, cipher: Cipher, mailbox: MailboxRow) -> None:
    token = secrets.token_hex(24)
    mailbox.token_digest = cipher.compute_digest(token)
    mailbox.token_expires_at = datetime.now(UTC) + CONFIRMATION_LIFETIME
    queue_confirmation(session, cipher, mailbox.account_id, token)


def clear_pending_email(mailbox: MailboxRow) -> None:
    mailbox.pending_email = None
    mailbox.token_digest = None
    mailbox.token_expires_at = None


async def publish_mailbox_update(session: AsyncSession, mailbox: MailboxRow) -> None:
    await publish_event(session, mailbox.account_id, EventType.MAILBOX_UPDATED, mailbox.account_id)
