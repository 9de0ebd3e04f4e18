from uuid import UUID, uuid4

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.accounts.queries import load_account
from tilia.contracts.service import check_telemed_eligibility
from tilia.database import Reader
from tilia.encryption import Cipher
from tilia.events.schemas import EventType
from tilia.events.service import publish_event
from tilia.pagination import Keyset, build_readable_items
from tilia.partner.client import PartnerClient
from tilia.partner.schemas import (
    ChildPatient,
    PartnerPrescription,
    PharmacyList,
    PharmacySearchRequest,
)
from tilia.prescriptions.models import PrescriptionRow
from tilia.prescriptions.schemas import (
    Prescription,
    PrescriptionFilter,
    PrescriptionListPage,
    StoredPrescription,
)

NEWEST_FIRST = Keyset(PrescriptionRow.issued_at, PrescriptionRow.id, descending=True)
LIST_QUERY = select(PrescriptionRow, PrescriptionRow.issued_at, PrescriptionRow.id)


async def issue_prescription(
    session: AsyncSession,
    cipher: Cipher,
    account_id: UUID,
    visit_id: UUID,
    partner_prescription: PartnerPrescription,
    patient: ChildPatient | None,
) -> None:
    """Add a prescription as part of the caller's transaction."""
    prescription_id = uuid4()
    content = StoredPrescription.model_validate(partner_prescription)
    content.patient = patient
    session.add(
        PrescriptionRow(
            id=prescription_id,
            account_id=account_id,
            visit_id=visit_id,
            partner_id=partner_prescription.id,
            encrypted_content=cipher.encrypt_model(content, prescription_id),
            issued_at=partner_prescription.issued_at,
            valid_until=partner_prescription.valid_until,
        )
    )
    await publish_event(session, account_id, EventType.PRESCRIPTION_ISSUED, prescription_id)


async def list_prescriptions(
    session: Reader, cipher: Cipher, account_id: UUID, filters: PrescriptionFilter
) -> PrescriptionListPage:
    query = LIST_QUERY.where(PrescriptionRow.account_id == account_id)
    if filters.redemption:
        query = query.where(PrescriptionRow.redemption == filters.redemption)
    page = await NEWEST_FIRST.fetch_page(
        session, query, filters, lambda row: build_prescription(cipher, row["PrescriptionRow"])
    )
    return PrescriptionListPage.model_validate(page)


async def list_visit_prescriptions(
    session: Reader, cipher: Cipher, visit_id: UUID
) -> list[Prescription]:
    result = await session.execute(
        LIST_QUERY.where(PrescriptionRow.visit_id == visit_id).order_by(PrescriptionRow.id)
    )
    return build_readable_items(
        map(dict, result.mappings()), lambda row: build_prescription(cipher, row["PrescriptionRow"])
    )


async def search_pharmacies(
    session: Reader, partner: PartnerClient, account_id: UUID, request: PharmacySearchRequest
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
    content = decrypt_content(cipher, prescription)
    return Prescription(
        **content.model_dump(exclude={"attempts"}),
        id=prescription.id,
        visit_id=prescription.visit_id,
        issued_at=prescription.issued_at,
        valid_until=prescription.valid_until,
        redemption=prescription.redemption,
        pending_method=content.attempts[0].method if prescription.redemption_requested_at else None,
        redemption_failure=prescription.redemption_failure,
    )
