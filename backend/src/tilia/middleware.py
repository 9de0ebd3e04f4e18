"""Response headers, size limits and transfer timeouts that apply to every route."""

import asyncio
from dataclasses import dataclass, field
from http import HTTPStatus
from weakref import WeakSet

from fastapi import Request
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from tilia.connections import abort_on_shutdown, get_transport, set_send_timeout
from tilia.errors import ApiError, ContentTooLargeError, ErrorCode

SECURITY_HEADERS = {"Cache-Control": "no-store", "X-Content-Type-Options": "nosniff"}


@dataclass(frozen=True)
class BodyLimit:
    max_byte_count: int
    error_code: ErrorCode

    def check_size(self, byte_count: int) -> None:
        if byte_count > self.max_byte_count:
            raise ContentTooLargeError(
                self.error_code, f"The request body exceeds max_byte_count={self.max_byte_count}"
            )


DEFAULT_BODY_LIMIT = BodyLimit(64 * 1024, ErrorCode.REQUEST_TOO_LARGE)


def set_body_limit(request: Request, limit: BodyLimit) -> None:
    """Replace the default limit. An upload route calls this after authentication."""
    request.state.body_limit = limit


class RequestTimeoutError(ApiError):
    status = HTTPStatus.REQUEST_TIMEOUT

    def __init__(self, timeout_seconds: float) -> None:
        detail = f"No part of the request body arrived within {timeout_seconds=}"
        super().__init__(ErrorCode.REQUEST_TIMEOUT, detail, {"Connection": "close"})


def limit_body_size(scope: Scope, receive: Receive) -> Receive:
    """Replace FastAPI's `max_body_size`, whose 413 is plain text without an error code."""
    request = Request(scope)
    set_body_limit(request, DEFAULT_BODY_LIMIT)
    received_byte_count = 0

    async def receive_within_limit() -> Message:
        nonlocal received_byte_count
        limit: BodyLimit = request.state.body_limit
        limit.check_size(int(request.headers.get("Content-Length", 0)))
        message = await receive()
        received_byte_count += len(message.get("body", b""))
        limit.check_size(received_byte_count)
        return message

    return receive_within_limit


def limit_idle_time(receive: Receive, timeout_seconds: float) -> Receive:
    has_more_body = True

    async def receive_within_timeout() -> Message:
        nonlocal has_more_body
        try:
            # After the body, a download waits here for a disconnect for as long as it lasts.
            async with asyncio.timeout(timeout_seconds if has_more_body else None):
                message = await receive()
        except TimeoutError as error:
            raise RequestTimeoutError(timeout_seconds) from error
        has_more_body = message.get("more_body", False)
        return message

    return receive_within_timeout


@dataclass
class BodyLimitMiddleware:
    """Limits the size of request bodies, and how long a body may stall in either direction.

    No outer middleware may wrap `receive`, through which this one finds the connection.
    """

    app: ASGIApp
    transports: WeakSet[asyncio.Transport] = field(default_factory=WeakSet, init=False)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "lifespan":
            with abort_on_shutdown(self.transports):
                await self.app(scope, receive, send)
            return

        if scope["type"] == "http":
            timeout_seconds: float = scope["app"].state.settings.transfer_idle_timeout_seconds
            transport = get_transport(receive)
            if transport and transport not in self.transports:
                self.transports.add(transport)
                set_send_timeout(transport, timeout_seconds)
            receive = limit_body_size(scope, limit_idle_time(receive, timeout_seconds))
        await self.app(scope, receive, send)


@dataclass
class SecurityHeadersMiddleware:
    app: ASGIApp

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message).update(SECURITY_HEADERS)
            await send(message)

        await self.app(scope, receive, send_with_headers)
