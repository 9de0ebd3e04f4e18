from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from tilia.accounts.queries import load_own_row
from tilia.database import ReadSession, WriteSession
from tilia.encryption import AppCipher
from tilia.errors import describe_errors
from tilia.partner.client import AppPartner
from tilia.partner.schemas import PharmacyList, PharmacySearchRequest
from tilia.prescriptions import redemption, service
from tilia.prescriptions.models import PrescriptionRow
from tilia.prescriptions.schemas import (
    Prescription,
    PrescriptionFilter,
    PrescriptionListPage,
    RedeemRequest,
)
from tilia.sessions.dependencies import CurrentPrincipal

router = APIRouter(tags=["prescriptions"], responses=describe_errors(401))


@router.get("/prescriptions")
async def list_prescriptions(
    filters: Annotated[PrescriptionFilter, Query()],
    principal: CurrentPrincipal,
    session: ReadSession,
    cipher: AppCipher,
) -> PrescriptionListPage:
    """List the account's prescriptions, newest first."""
    return await service.list_prescriptions(session, cipher, principal.account_id, filters)


@router.get("/prescriptions/{id}", responses=describe_errors(404))
async def get_prescription(
    id: UUID, principal: CurrentPrincipal, session: ReadSession, cipher: AppCipher
) -> Prescription:
    prescription = await load_own_row(session, PrescriptionRow, principal.account_id, id)
    return service.build_prescription(cipher, prescription)


@router.post("/prescriptions/{id}/redeem", responses=describe_errors(404, 409))
async def redeem_prescription(
    id: UUID,
    body: RedeemRequest,
    principal: CurrentPrincipal,
    session: WriteSession,
    cipher: AppCipher,
    partner: AppPartner,
) -> Prescription:
    """Without an answer from the partner, the prescription has a `pendingMethod`."""
    await redemption.redeem_prescription(session, cipher, partner, principal.account_id, id, body)
    prescription = await load_own_row(session, PrescriptionRow, principal.account_id, id)
    return service.build_prescription(cipher, prescription)


@router.post("/pharmacies/search", responses=describe_errors(403))
async def search_pharmacies(
    body: PharmacySearchRequest,
    principal: CurrentPrincipal,
    session: ReadSession,
    partner: AppPartner,
) -> PharmacyList:
    """Find partner pharmacies by name or address. POST keeps the search text out of URLs."""
    return await service.search_pharmacies(session, partner, principal.account_id, body)
