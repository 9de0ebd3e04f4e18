"""What the statements that are not replaced say about submissions."""

import logging
from collections import defaultdict
from collections.abc import Collection
from datetime import date
from uuid import UUID

from sqlalchemy import func, select

from tilia.database import Reader
from tilia.encryption import Cipher, DecryptionError
from tilia.statements.models import (
    PostalItemRow,
    ReimbursementItemRow,
    StatementDeliveryRow,
    StatementRow,
)
from tilia.statements.schemas import Payment, Reimbursement

logger = logging.getLogger(__name__)


def read_reason(cipher: Cipher, item: ReimbursementItemRow) -> str | None:
    """An unreadable reason counts as absent, so that the item's amounts still count."""
    try:
        return cipher.decrypt_optional_text(item.encrypted_reason, item.statement_id)
    except DecryptionError as error:
        logger.error("The reason of index=%s is unreadable and omitted: %s", item.index, error)
        return None


async def load_reimbursements(
    session: Reader, cipher: Cipher, submission_ids: Collection[UUID]
) -> dict[UUID, Reimbursement]:
    result = await session.execute(
        select(ReimbursementItemRow, StatementRow.issued_at, StatementRow.posted_at)
        .join(StatementRow)
        .where(ReimbursementItemRow.submission_id.in_(submission_ids), ~StatementRow.replaced)
        .order_by(StatementRow.issued_at, StatementRow.posted_at, ReimbursementItemRow.index)
    )
    payments: defaultdict[UUID | None, list[Payment]] = defaultdict(list)
    posting_times = {}
    for item, issued_at, posted_at in result:
        posting_times[item.statement_id] = posted_at
        payments[item.submission_id].append(
            Payment(
                statement_id=item.statement_id,
                issued_at=issued_at,
                invoiced_cents=item.invoiced_cents,
                reimbursed_cents=item.reimbursed_cents,
                reason=read_reason(cipher, item),
            )
        )
    return {
        submission_id: Reimbursement(
            invoiced_cents=sum(item.invoiced_cents for item in items),
            reimbursed_cents=sum(item.reimbursed_cents for item in items),
            statement_id=items[-1].statement_id,
            posted_at=posting_times[items[-1].statement_id],
            items=items,
        )
        for submission_id in submission_ids
        if (items := payments[submission_id])
    }


async def load_postal_statement_dates(
    session: Reader, submission_ids: Collection[UUID]
) -> dict[UUID, date]:
    """Map each submission to the issue date of its latest statement without stored amounts."""
    result = await session.execute(
        select(PostalItemRow.submission_id, func.max(StatementDeliveryRow.issued_at))
        .join(StatementDeliveryRow)
        .where(
            PostalItemRow.submission_id.in_(submission_ids),
            StatementDeliveryRow.replaced_by_id.is_(None),
        )
        .group_by(PostalItemRow.submission_id)
    )
    return {submission_id: issued_at for submission_id, issued_at in result if issued_at}
