from uuid import UUID, uuid4

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.accounts.queries import load_account
from tilia.contracts.service import check_telemed_eligibility
from tilia.encryption import Cipher
from tilia.events.schemas import EventType
from tilia.events.service import publish_event
from tilia.pagination import Keyset
from tilia.partner.client import PartnerClient
from tilia.partner.schemas import PartnerPrescription, PharmacyList, PharmacySearchRequest
from tilia.prescriptions.models import PrescriptionRow
from tilia.prescriptions.schemas import (
    Prescription,
    PrescriptionFilter,
    PrescriptionPage,
    StoredPrescription,
)
from tilia.visits.models import VisitRow

NEWEST_FIRST = Keyset(PrescriptionRow.issued_at, PrescriptionRow.id, descending=True)


async def issue_prescription(
    session: AsyncSession, cipher: Cipher, visit: VisitRow, issued: PartnerPrescription
) -> None:
    """Add a prescription as part of the caller's transaction."""
    prescription_id = uuid4()
    content = StoredPrescription.model_validate(issued)
    session.add(
        PrescriptionRow(
            id=prescription_id,
            account_id=visit.account_id,
            visit_id=visit.id,
            partner_id=issued.id,
            encrypted_content=cipher.encrypt_model(content, prescription_id),
            issued_at=issued.issued_at,
            valid_until=issued.valid_until,
        )
    )
    await publish_event(session, visit.account_id, EventType.PRESCRIPTION_ISSUED, prescription_id)


async def list_prescriptions(
    session: AsyncSession, cipher: Cipher, account_id: UUID, filters: PrescriptionFilter
) -> PrescriptionPage:
    query = select(PrescriptionRow).filter_by(account_id=account_id)
    if filters.redemption:
        query = query.filter_by(redemption=filters.redemption)
    page = await NEWEST_FIRST.fetch_entities(session, query, filters)
    prescriptions = [build_prescription(cipher, row) for row in page.items]
    return PrescriptionPage(items=prescriptions, next_cursor=page.next_cursor)


async def list_visit_prescriptions(
    session: AsyncSession, cipher: Cipher, visit_id: UUID
) -> list[Prescription]:
    prescriptions = await session.scalars(
        select(PrescriptionRow).filter_by(visit_id=visit_id).order_by(PrescriptionRow.id)
    )
    return [build_prescription(cipher, prescription) for prescription in prescriptions]


async def search_pharmacies(
    session: AsyncSession, partner: PartnerClient, account_id: UUID, request: PharmacySearchRequest
) -> PharmacyList:
    # A prescription stays redeemable after the contract has lost its eligibility.
    if not await session.scalar(select(exists().where(PrescriptionRow.account_id == account_id))):
        account = await load_account(session, account_id)
        check_telemed_eligibility(account.contract)
    await session.close()
    return await partner.search_pharmacies(request)


def decrypt_content(cipher: Cipher, prescription: PrescriptionRow) -> StoredPrescription:
    return cipher.decrypt_model(StoredPrescription, prescription.encrypted_content, prescription.id)


def build_prescription(cipher: Cipher, prescription: PrescriptionRow) -> Prescription:
    return Prescription(
        **decrypt_content(cipher, prescription).model_dump(exclude={"attempts"}),
        id=prescription.id,
        visit_id=prescription.visit_id,
        issued_at=prescription.issued_at,
        valid_until=prescription.valid_until,
        redemption=prescription.redemption,
    )
