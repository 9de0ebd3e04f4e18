"""The job that empties the outbox. A row stays locked while it is sent, so one worker sends it."""

import logging
from datetime import UTC, datetime, timedelta

from aiosmtplib import SMTPDataError, SMTPException, SMTPNotSupported, SMTPRecipientsRefused
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.accounts.models import AccountRow
from tilia.database import Database
from tilia.emails.models import EmailKind, OutboxEmailRow
from tilia.emails.outbox import get_notice_recipient
from tilia.emails.smtp import build_message, send_message
from tilia.encryption import Cipher
from tilia.mailbox.models import MailboxRow
from tilia.settings import Settings

logger = logging.getLogger(__name__)

MAX_RETRY_DELAY_MINUTES = 6 * 60
# These concern one message, so the remaining messages are still attempted.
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
            # Only the error's type is logged, since an SMTP reply may quote the address.
            try:
                await deliver_email(session, cipher, settings, email)
            except MESSAGE_REFUSALS as error:
                logger.warning("email_id=%s was refused: %s", email.id, type(error).__name__)
                postpone_email(email)
            except (SMTPException, OSError) as error:
                logger.warning("SMTP_HOST is unavailable: %s", type(error).__name__)
                return


async def deliver_email(
    session: AsyncSession, cipher: Cipher, settings: Settings, email: OutboxEmailRow
) -> None:
    account = await session.get_one(AccountRow, email.account_id)
    mailbox = await session.get_one(MailboxRow, email.account_id)
    token = cipher.decrypt_optional_text(email.encrypted_token, email.account_id)
    if recipient := get_recipient(cipher, email, mailbox, token):
        message = build_message(settings, email, recipient, account.language, token)
        await send_message(settings, message)
    await session.delete(email)


def get_recipient(
    cipher: Cipher, email: OutboxEmailRow, mailbox: MailboxRow, token: str | None
) -> str | None:
    """Apply the current settings, which may have changed while the e-mail was queued."""
    if token:
        is_current_token = cipher.compute_digest(token) == mailbox.token_digest
        return mailbox.pending_email if is_current_token else None
    if email.kind == EmailKind.CHANGE_NOTICE:
        return email.previous_address
    return get_notice_recipient(mailbox, email.kind)


def postpone_email(email: OutboxEmailRow) -> None:
    delay_minutes = min(2**email.refusal_count, MAX_RETRY_DELAY_MINUTES)
    email.due_at = datetime.now(UTC) + timedelta(minutes=delay_minutes)
    email.refusal_count += 1
