from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from tilia.database import ReadSession, WriteSession
from tilia.encryption import AppCipher
from tilia.errors import describe_errors
from tilia.partner.client import AppPartner
from tilia.partner.schemas import SlotList
from tilia.sessions.dependencies import CurrentPrincipal
from tilia.visits import booking, service
from tilia.visits.schemas import VisitDetail, VisitFilter, VisitListPage, VisitRequest

router = APIRouter(tags=["visits"], responses=describe_errors(401))


@router.get("/visits/slots", responses=describe_errors(403))
async def list_slots(
    principal: CurrentPrincipal, session: ReadSession, partner: AppPartner
) -> SlotList:
    return await service.list_slots(session, partner, principal.account_id)


@router.post("/visits", status_code=201, responses=describe_errors(403, 409))
async def request_visit(
    body: VisitRequest,
    principal: CurrentPrincipal,
    session: WriteSession,
    cipher: AppCipher,
    partner: AppPartner,
) -> VisitDetail:
    """Record the consent, then join the queue or book a slot. Repeating an `id` is safe.

    Without an answer from the partner, the visit has `pendingRequest=booking`.
    """
    await booking.request_visit(session, cipher, partner, principal.account_id, body)
    return await service.get_visit(session, cipher, principal.account_id, body.id)


@router.get("/visits")
async def list_visits(
    filters: Annotated[VisitFilter, Query()],
    principal: CurrentPrincipal,
    session: ReadSession,
    cipher: AppCipher,
) -> VisitListPage:
    """List the account's visits, newest request first."""
    return await service.list_visits(session, cipher, principal.account_id, filters)


@router.get("/visits/{id}", responses=describe_errors(404))
async def get_visit(
    id: UUID, principal: CurrentPrincipal, session: ReadSession, cipher: AppCipher
) -> VisitDetail:
    return await service.get_visit(session, cipher, principal.account_id, id)


@router.post("/visits/{id}/cancel", responses=describe_errors(404, 409))
async def cancel_visit(
    id: UUID,
    principal: CurrentPrincipal,
    session: WriteSession,
    cipher: AppCipher,
    partner: AppPartner,
) -> VisitDetail:
    """Cancel a visit whose call has not started.

    Without an answer from the partner, the visit has `pendingRequest=cancellation`.
    """
    await booking.cancel_visit(session, cipher, partner, principal.account_id, id)
    return await service.get_visit(session, cipher, principal.account_id, id)


@router.post("/visits/{id}/read", status_code=204, responses=describe_errors(404))
async def mark_outcome_read(id: UUID, principal: CurrentPrincipal, session: WriteSession) -> None:
    await service.mark_outcome_read(session, principal.account_id, id)
