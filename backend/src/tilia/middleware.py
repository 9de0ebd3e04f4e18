"""Response headers and request size limits that apply to every route."""

from dataclasses import dataclass

from fastapi import Request
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from tilia.errors import ContentTooLargeError, ErrorCode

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


@dataclass
class BodyLimitMiddleware:
    """Replaces FastAPI's `max_body_size`, whose 413 is plain text without an error code."""

    app: ASGIApp

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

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

        await self.app(scope, receive_within_limit, send)


@dataclass
class SecurityHeadersMiddleware:
    app: ASGIApp

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message).update(SECURITY_HEADERS)
            await send(message)

        await self.app(scope, receive, send_with_headers)
