"""The job that empties the outbox. A row stays locked while it is sent, so one worker sends it."""

import logging
from datetime import UTC, datetime, timedelta

from aiosmtplib import SMTPDataError, SMTPException, SMTPNotSupported, SMTPRecipientsRefused
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.accounts.models import AccountRow
from tilia.database import Database, Reader
from tilia.emails.models import EmailKind, OutboxEmailRow
from tilia.emails.smtp import build_message, send_message
from tilia.encryption import Cipher
from tilia.mailbox.models import MailboxRow
from tilia.mailbox.notices import get_notice_recipient
from tilia.mailbox.service import find_mailbox_by_token
from tilia.settings import Settings

logger = logging.getLogger(__name__)

MAX_RETRY_DELAY_MINUTES = 6 * 60
# The retries span about five days.
MAX_REFUSAL_COUNT = 30
MESSAGE_REFUSALS = (SMTPRecipientsRefused, SMTPDataError, SMTPNotSupported)
NEXT_EMAIL_QUERY = (
    select(OutboxEmailRow)
    .where(OutboxEmailRow.due_at <= func.now())
    .order_by(OutboxEmailRow.due_at)
    .limit(1)
    .with_for_update(skip_locked=True)
)


async def deliver_emails(database: Database, cipher: Cipher, settings: Settings) -> None:
    while True:
        async with database.open_session.begin() as session:
            email = await session.scalar(NEXT_EMAIL_QUERY)
            if email is None:
                return
            try:
                await deliver_email(session, cipher, settings, email)
            # The oldest row is always selected first, so an uncaught error would block the queue.
            except Exception as error:
                # Only the type is logged, since the message may quote the address.
                error_name = type(error).__name__
                if is_smtp_outage(error):
                    logger.warning("SMTP_HOST is unavailable: %s", error_name)
                    return
                logger.warning("email_id=%s was not sent: %s", email.id, error_name)
                await record_refusal(session, email)


def is_smtp_outage(error: Exception) -> bool:
    return isinstance(error, SMTPException | OSError) and not isinstance(error, MESSAGE_REFUSALS)


async def deliver_email(
    session: AsyncSession, cipher: Cipher, settings: Settings, email: OutboxEmailRow
) -> None:
    token = cipher.decrypt_optional_text(email.encrypted_token, email.account_id)
    if recipient := await find_recipient(session, cipher, email, token):
        account = await session.get_one(AccountRow, email.account_id)
        message = build_message(settings, email, recipient, account.language, token)
        await send_message(settings, message)
    await session.delete(email)


async def find_recipient(
    session: Reader, cipher: Cipher, email: OutboxEmailRow, token: str | None
) -> str | None:
    """Apply the current settings, which may have changed while the e-mail was queued."""
    if token:
        mailbox = await find_mailbox_by_token(session, cipher, token)
        return mailbox.pending_email if mailbox else None
    if email.kind == EmailKind.CHANGE_NOTICE:
        return email.previous_address
    return get_notice_recipient(await session.get_one(MailboxRow, email.account_id), email.kind)


async def record_refusal(session: AsyncSession, email: OutboxEmailRow) -> None:
    delay_minutes = min(2**email.refusal_count, MAX_RETRY_DELAY_MINUTES)
    email.due_at = datetime.now(UTC) + timedelta(minutes=delay_minutes)
    email.refusal_count += 1
    if email.refusal_count >= MAX_REFUSAL_COUNT:
        logger.error("email_id=%s is discarded at refusal_count=%s", email.id, email.refusal_count)
        await session.delete(email)
