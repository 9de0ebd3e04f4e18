from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.accounts.models import AccountRow
from tilia.accounts.queries import load_account, load_own_row
from tilia.contracts.service import check_telemed_eligibility
from tilia.database import Reader
from tilia.encryption import Cipher
from tilia.errors import ConflictError, ErrorCode
from tilia.pagination import Keyset
from tilia.partner.client import PartnerClient
from tilia.partner.schemas import (
    PartnerVisit,
    PartnerVisitRequest,
    Patient,
    SlotList,
    VisitContent,
    VisitMode,
)
from tilia.prescriptions.service import list_visit_prescriptions
from tilia.visits.cancellations import queue_cancellation
from tilia.visits.models import OPEN_STATUSES, VisitConsentRow, VisitRow
from tilia.visits.schemas import Visit, VisitDetail, VisitFilter, VisitListPage, VisitRequest
from tilia.visits.tracking import apply_partner_visit, extract_content

NEWEST_FIRST = Keyset(VisitRow.created_at, VisitRow.id, descending=True)


async def list_slots(session: Reader, partner: PartnerClient, account_id: UUID) -> SlotList:
    account = await load_account(session, account_id)
    check_telemed_eligibility(account.contract)
    await session.close()
    return await partner.list_slots()


async def request_visit(
    session: AsyncSession,
    cipher: Cipher,
    partner: PartnerClient,
    account_id: UUID,
    request: VisitRequest,
) -> None:
    async with session.begin():
        if await session.scalar(select(VisitRow).filter_by(id=request.id, account_id=account_id)):
            return
        account = await load_account(session, account_id)
        check_telemed_eligibility(account.contract)
        await record_consent(session, account_id, request)

    partner_visit = await partner.create_visit(
        build_partner_request(account, request), str(request.id)
    )
    async with session.begin():
        # FOR KEY SHARE keeps the account, if it still exists, until the visit is stored.
        if await session.scalar(
            select(AccountRow.id)
            .filter_by(id=account_id)
            .with_for_update(read=True, key_share=True)
        ):
            await store_visit(session, cipher, account_id, request.id, partner_visit)
        else:
            queue_cancellation(session, partner_visit.id)


async def store_visit(
    session: AsyncSession,
    cipher: Cipher,
    account_id: UUID,
    visit_id: UUID,
    partner_visit: PartnerVisit,
) -> None:
    await session.execute(
        insert(VisitRow)
        .values(
            id=visit_id,
            account_id=account_id,
            partner_id=partner_visit.id,
            # After a lost response and an edited retry, the doctor has the first text.
            encrypted_symptoms=cipher.encrypt_text(partner_visit.symptoms, visit_id),
            encrypted_content=cipher.encrypt_model(extract_content(partner_visit), visit_id),
            next_poll_at=func.now(),
        )
        .on_conflict_do_nothing()
    )
    await apply_partner_visit(session, cipher, visit_id, partner_visit)


async def record_consent(session: AsyncSession, account_id: UUID, request: VisitRequest) -> None:
    await session.execute(
        insert(VisitConsentRow)
        .values(visit_id=request.id, account_id=account_id, version=request.consent_version)
        .on_conflict_do_nothing()
    )
    consent = await session.get_one(VisitConsentRow, request.id)
    if consent.account_id != account_id:
        raise ConflictError(ErrorCode.ID_CONFLICT, f"id={request.id} is not available")


def build_partner_request(account: AccountRow, request: VisitRequest) -> PartnerVisitRequest:
    return PartnerVisitRequest(
        mode=request.mode,
        slot_at=request.slot_at,
        symptoms=request.symptoms,
        language=account.language,
        patient=Patient.model_validate(account.contract),
    )


async def cancel_visit(
    session: AsyncSession, cipher: Cipher, partner: PartnerClient, account_id: UUID, visit_id: UUID
) -> None:
    async with session.begin():
        visit = await load_own_row(session, VisitRow, account_id, visit_id)
    partner_visit = await partner.cancel_visit(visit.partner_id)
    async with session.begin():
        await apply_partner_visit(session, cipher, visit_id, partner_visit)


async def list_visits(
    session: Reader, cipher: Cipher, account_id: UUID, filters: VisitFilter
) -> VisitListPage:
    query = select(VisitRow, VisitRow.created_at, VisitRow.id).where(
        VisitRow.account_id == account_id
    )
    if filters.open is not None:
        is_open = VisitRow.status.in_(OPEN_STATUSES)
        query = query.where(is_open if filters.open else ~is_open)
    page = await NEWEST_FIRST.fetch_page(
        session, query, filters, lambda row: build_visit(cipher, row["VisitRow"])
    )
    return VisitListPage.model_validate(page)


async def get_visit(
    session: Reader, cipher: Cipher, account_id: UUID, visit_id: UUID
) -> VisitDetail:
    visit = build_visit(cipher, await load_own_row(session, VisitRow, account_id, visit_id))
    prescriptions = await list_visit_prescriptions(session, cipher, visit_id)
    consent = await session.get_one(VisitConsentRow, visit_id)
    return VisitDetail(
        **dict(visit), consented_at=consent.consented_at, prescriptions=prescriptions
    )


def build_visit(cipher: Cipher, visit: VisitRow) -> Visit:
    return Visit(
        **dict(cipher.decrypt_model(VisitContent, visit.encrypted_content, visit.id)),
        id=visit.id,
        mode=VisitMode.SCHEDULED if visit.slot_at else VisitMode.NOW,
        status=visit.status,
        symptoms=cipher.decrypt_text(visit.encrypted_symptoms, visit.id),
        created_at=visit.created_at,
        slot_at=visit.slot_at,
        started_at=visit.started_at,
        ended_at=visit.ended_at,
    )
