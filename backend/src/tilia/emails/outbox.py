"""Queues e-mails in the caller's transaction, so that they commit together with their cause."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from tilia.emails.models import EmailKind, OutboxEmailRow
from tilia.encryption import Cipher


def queue_confirmation(session: AsyncSession, cipher: Cipher, account_id: UUID, token: str) -> None:
    session.add(
        OutboxEmailRow(
            account_id=account_id,
            kind=EmailKind.CONFIRMATION,
            encrypted_token=cipher.encrypt_text(token, account_id),
        )
    )


def queue_change_notice(session: AsyncSession, account_id: UUID, previous_address: str) -> None:
    session.add(
        OutboxEmailRow(
            account_id=account_id, kind=EmailKind.CHANGE_NOTICE, previous_address=previous_address
        )
    )
