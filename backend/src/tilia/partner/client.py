"""The HTTP client of the telemedicine partner.

Callers hold no database connection during a call, so a slow partner cannot exhaust the pool.
"""

import asyncio
import logging
from typing import Annotated, TypeVar

import httpx
from fastapi import Depends, Request
from pydantic import ValidationError

from tilia.errors import (
    ApiError,
    ConflictError,
    ErrorCode,
    InvalidInputError,
    ServiceUnavailableError,
)
from tilia.partner.schemas import (
    PartnerRedemption,
    PartnerRedemptionRequest,
    PartnerRefusal,
    PartnerVisit,
    PartnerVisitRequest,
    PharmacyList,
    PharmacySearchRequest,
    SlotList,
)
from tilia.schemas import Schema
from tilia.settings import Settings

logger = logging.getLogger(__name__)

ResponseT = TypeVar("ResponseT", bound=Schema)

SSL_CONTEXT = httpx.create_ssl_context()
REFUSALS: dict[str, tuple[type[ApiError], ErrorCode]] = {
    "slot_unavailable": (ConflictError, ErrorCode.SLOT_UNAVAILABLE),
    "visit_not_cancellable": (ConflictError, ErrorCode.VISIT_NOT_CANCELLABLE),
    "already_redeemed": (ConflictError, ErrorCode.PRESCRIPTION_ALREADY_REDEEMED),
    "prescription_expired": (ConflictError, ErrorCode.PRESCRIPTION_EXPIRED),
    "pharmacy_not_found": (InvalidInputError, ErrorCode.UNKNOWN_PHARMACY),
}


def check_response(response: httpx.Response) -> None:
    if response.status_code in {httpx.codes.CONFLICT, httpx.codes.UNPROCESSABLE_ENTITY}:
        partner_code = PartnerRefusal.model_validate_json(response.content).code
        if partner_code in REFUSALS:
            error_class, code = REFUSALS[partner_code]
            raise error_class(code, f"The partner refused the request with code={partner_code}")
    response.raise_for_status()


class PartnerClient:
    def __init__(self, settings: Settings) -> None:
        self._timeout_seconds = settings.partner_timeout_seconds
        self._client = httpx.AsyncClient(
            base_url=str(settings.partner_url),
            headers={"Authorization": f"Bearer {settings.partner_api_key.get_secret_value()}"},
            timeout=self._timeout_seconds,
            verify=SSL_CONTEXT,
        )

    async def aclose(self) -> None:
        await self._client.aclose()

    async def list_slots(self) -> SlotList:
        return await self._send_request(SlotList, "GET", "/slots")

    async def create_visit(self, body: PartnerVisitRequest, idempotency_key: str) -> PartnerVisit:
        return await self._send_request(PartnerVisit, "POST", "/visits", body, idempotency_key)

    async def get_visit(self, visit_id: str) -> PartnerVisit:
        return await self._send_request(PartnerVisit, "GET", f"/visits/{visit_id}")

    async def cancel_visit(self, visit_id: str) -> PartnerVisit:
        return await self._send_request(PartnerVisit, "POST", f"/visits/{visit_id}/cancel")

    async def search_pharmacies(self, body: PharmacySearchRequest) -> PharmacyList:
        return await self._send_request(PharmacyList, "POST", "/pharmacies/search", body)

    async def create_redemption(
        self, body: PartnerRedemptionRequest, idempotency_key: str
    ) -> PartnerRedemption:
        return await self._send_request(
            PartnerRedemption, "POST", "/redemptions", body, idempotency_key
        )

    async def get_redemption(self, redemption_id: str) -> PartnerRedemption:
        return await self._send_request(PartnerRedemption, "GET", f"/redemptions/{redemption_id}")

    async def _send_request(
        self,
        response_model: type[ResponseT],
        method: str,
        path: str,
        body: Schema | None = None,
        idempotency_key: str | None = None,
    ) -> ResponseT:
        try:
            # The httpx timeout applies to each read; this one bounds the whole call.
            async with asyncio.timeout(self._timeout_seconds):
                response = await self._client.request(
                    method,
                    path,
                    json=body.model_dump(mode="json", by_alias=True) if body else None,
                    headers={"Idempotency-Key": idempotency_key} if idempotency_key else None,
                )
            check_response(response)
            return response_model.model_validate_json(response.content)
        except (httpx.HTTPError, TimeoutError, ValidationError) as error:
            logger.warning("%s %s failed at the partner: %r", method, path, error)
            raise ServiceUnavailableError(
                ErrorCode.PARTNER_UNAVAILABLE, "The partner at PARTNER_URL is unavailable"
            ) from error


async def get_partner(request: Request) -> PartnerClient:
    partner: PartnerClient = request.app.state.partner
    return partner


AppPartner = Annotated[PartnerClient, Depends(get_partner)]
