"""Replaced statements, further payments and reclaims. Callers hold `lock_submissions`."""

from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.database import Reader
from tilia.encryption import Cipher
from tilia.errors import ConflictError, ErrorCode, InvalidInputError
from tilia.statements.models import (
    PostalItemRow,
    ReimbursementItemRow,
    StatementDeliveryRow,
    StatementRow,
)
from tilia.statements.reimbursements import load_postal_statement_dates, load_reimbursements


async def replace_statement(
    session: AsyncSession, contract_id: UUID, replaces_id: UUID, replacement_id: UUID
) -> set[UUID]:
    """Mark a statement of either channel as replaced, and return the ids of its submissions."""
    delivery = await session.get(StatementDeliveryRow, replaces_id)
    if delivery is None or delivery.contract_id != contract_id:
        raise InvalidInputError(
            ErrorCode.UNKNOWN_STATEMENT,
            f"replacesId={replaces_id} is not a statement of policyNumber",
        )
    if delivery.replaced_by_id:
        raise ConflictError(
            ErrorCode.ALREADY_REPLACED,
            f"replacesId={replaces_id} is already replaced by id={delivery.replaced_by_id}",
        )
    delivery.replaced_by_id = replacement_id
    await session.execute(update(StatementRow).filter_by(id=replaces_id).values(replaced=True))

    submission_ids = await session.scalars(
        select(ReimbursementItemRow.submission_id)
        .filter_by(statement_id=replaces_id)
        .union(select(PostalItemRow.submission_id).filter_by(statement_id=replaces_id))
    )
    return {submission_id for submission_id in submission_ids if submission_id}


async def check_totals(session: Reader, cipher: Cipher, submission_ids: set[UUID]) -> None:
    """Keep each total between zero and the invoiced amount, unless a part of it is unknown."""
    postal_dates = await load_postal_statement_dates(session, submission_ids)
    reimbursements = await load_reimbursements(session, cipher, submission_ids - set(postal_dates))
    for submission_id, total in reimbursements.items():
        if total.invoiced_cents and not 0 <= total.reimbursed_cents <= total.invoiced_cents:
            raise InvalidInputError(
                ErrorCode.REIMBURSEMENT_OUT_OF_RANGE,
                f"submissionId={submission_id} would total reimbursedCents="
                f"{total.reimbursed_cents} of invoicedCents={total.invoiced_cents}",
            )
