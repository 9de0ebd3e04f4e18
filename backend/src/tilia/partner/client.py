"""The HTTP client of the telemedicine partner.

Callers hold no database connection during a call, so a slow partner cannot exhaust the pool.
"""

import asyncio
import logging
from collections.abc import AsyncIterator, Collection
from contextlib import asynccontextmanager, suppress
from typing import Annotated, TypeVar

import httpx
from fastapi import Depends, Request
from pydantic import ValidationError

from tilia.errors import ErrorCode, ServiceUnavailableError
from tilia.partner.schemas import (
    PartnerRedemption,
    PartnerRedemptionRequest,
    PartnerRefusal,
    PartnerVisit,
    PartnerVisitRequest,
    PharmacyList,
    PharmacySearchRequest,
    RefusalCode,
    SlotList,
)
from tilia.schemas import Schema
from tilia.settings import Settings

logger = logging.getLogger(__name__)

ResponseT = TypeVar("ResponseT", bound=Schema)

SSL_CONTEXT = httpx.create_ssl_context()
MAX_CONCURRENT_POLL_COUNT = 100
# A repeated idempotency key returns its resource whatever the body, and a new key with an invalid
# body creates nothing. So this body looks a key up, without sending personal data.
LOOKUP_BODY = Schema()


class RefusalError(Exception):
    """The partner did not carry out the request, and would answer a repetition the same way."""

    def __init__(self, code: RefusalCode) -> None:
        super().__init__(f"The partner refused the request with code={code}")
        self.code = code


class PartnerUnavailableError(ServiceUnavailableError):
    """The partner may or may not have carried out the request."""

    def __init__(self) -> None:
        super().__init__(ErrorCode.PARTNER_UNAVAILABLE, "The partner at PARTNER_URL is unavailable")


def check_response(response: httpx.Response, refusal_codes: Collection[RefusalCode]) -> None:
    """A status alone is no refusal, because a proxy may have sent it."""
    if response.is_client_error and refusal_codes:
        code = PartnerRefusal.model_validate_json(response.content).code
        if code in refusal_codes:
            raise RefusalError(RefusalCode(code))
    response.raise_for_status()


class ClientPool:
    """Lends each request an httpx client of its own.

    One client's connection pool takes time quadratic in its size for each request: 12 ms with 64
    connections, against 2 ms with one.
    """

    def __init__(self, settings: Settings) -> None:
        self._settings = settings
        self._idle_clients: list[httpx.AsyncClient] = []

    @asynccontextmanager
    async def acquire_client(self) -> AsyncIterator[httpx.AsyncClient]:
        client = self._idle_clients.pop() if self._idle_clients else self._create_client()
        try:
            yield client
        finally:
            if len(self._idle_clients) < MAX_CONCURRENT_POLL_COUNT:
                self._idle_clients.append(client)
            else:
                await client.aclose()

    async def aclose(self) -> None:
        while self._idle_clients:
            await self._idle_clients.pop().aclose()

    def _create_client(self) -> httpx.AsyncClient:
        settings = self._settings
        return httpx.AsyncClient(
            base_url=str(settings.partner_url),
            headers={"Authorization": f"Bearer {settings.partner_api_key.get_secret_value()}"},
            timeout=settings.partner_timeout_seconds,
            verify=SSL_CONTEXT,
        )


class PartnerClient:
    def __init__(self, settings: Settings) -> None:
        self.timeout_seconds = settings.partner_timeout_seconds
        self._pool = ClientPool(settings)

    async def aclose(self) -> None:
        await self._pool.aclose()

    async def list_slots(self) -> SlotList:
        return await self._send_request(SlotList, "GET", "/slots")

    async def create_visit(self, body: PartnerVisitRequest, idempotency_key: str) -> PartnerVisit:
        refusal_codes = {RefusalCode.SLOT_UNAVAILABLE, RefusalCode.INVALID_REQUEST}
        return await self._send_request(
            PartnerVisit, "POST", "/visits", body, idempotency_key, refusal_codes
        )

    async def find_visit(self, idempotency_key: str) -> PartnerVisit | None:
        return await self._find_resource(PartnerVisit, "/visits", idempotency_key)

    async def get_visit(self, visit_id: str) -> PartnerVisit | None:
        return await self._get_resource(PartnerVisit, f"/visits/{visit_id}")

    async def cancel_visit(self, visit_id: str) -> PartnerVisit | None:
        """Return the visit afterwards. It is not cancelled if its call has started."""
        try:
            return await self._send_request(
                PartnerVisit,
                "POST",
                f"/visits/{visit_id}/cancel",
                refusal_codes={RefusalCode.VISIT_NOT_CANCELLABLE, RefusalCode.NOT_FOUND},
            )
        except RefusalError:
            return await self.get_visit(visit_id)

    async def search_pharmacies(self, body: PharmacySearchRequest) -> PharmacyList:
        return await self._send_request(PharmacyList, "POST", "/pharmacies/search", body)

    async def create_redemption(
        self, body: PartnerRedemptionRequest, idempotency_key: str
    ) -> PartnerRedemption:
        return await self._send_request(
            PartnerRedemption, "POST", "/redemptions", body, idempotency_key, set(RefusalCode)
        )

    async def find_redemption(self, idempotency_key: str) -> PartnerRedemption | None:
        return await self._find_resource(PartnerRedemption, "/redemptions", idempotency_key)

    async def get_redemption(self, redemption_id: str) -> PartnerRedemption | None:
        return await self._get_resource(PartnerRedemption, f"/redemptions/{redemption_id}")

    async def _get_resource(self, model: type[ResponseT], path: str) -> ResponseT | None:
        with suppress(RefusalError):
            return await self._send_request(
                model, "GET", path, refusal_codes={RefusalCode.NOT_FOUND}
            )
        return None

    async def _find_resource(
        self, model: type[ResponseT], path: str, idempotency_key: str
    ) -> ResponseT | None:
        with suppress(RefusalError):
            return await self._send_request(
                model, "POST", path, LOOKUP_BODY, idempotency_key, {RefusalCode.INVALID_REQUEST}
            )
        return None

    async def _send_request(
        self,
        response_model: type[ResponseT],
        method: str,
        path: str,
        body: Schema | None = None,
        idempotency_key: str | None = None,
        refusal_codes: Collection[RefusalCode] = (),
    ) -> ResponseT:
        try:
            # The httpx timeout applies to each read; this one bounds the whole call.
            async with self._pool.acquire_client() as client, asyncio.timeout(self.timeout_seconds):
                response = await client.request(
                    method,
                    path,
                    json=body.model_dump(mode="json", by_alias=True) if body else None,
                    headers={"Idempotency-Key": idempotency_key} if idempotency_key else None,
                )
            check_response(response, refusal_codes)
            return response_model.model_validate_json(response.content)
        except (httpx.HTTPError, TimeoutError, ValidationError) as error:
            logger.warning("%s %s failed at the partner: %r", method, path, error)
            raise PartnerUnavailableError from error


async def get_partner(request: Request) -> PartnerClient:
    partner: PartnerClient = request.app.state.partner
    return partner


AppPartner = Annotated[PartnerClient, Depends(get_partner)]
