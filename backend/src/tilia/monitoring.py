"""Gives each request an id, a line in the access log and a sample in the metrics."""

import secrets
import time
from dataclasses import dataclass
from http import HTTPMethod, HTTPStatus

from starlette.types import ASGIApp, Message, Receive, Scope, Send
from structlog.contextvars import bind_contextvars

from tilia.instruments import REQUEST_DURATION
from tilia.logs import access_logger

REQUEST_ID_HEADER = "X-Request-ID"
KNOWN_METHODS = frozenset(HTTPMethod)
RESPONSE_START_TYPES = {"http.response.start", "websocket.accept", "websocket.http.response.start"}


def record_request(scope: Scope, status: int, duration_seconds: float) -> None:
    """Record no text that the client chose: a path may hold a policy number or a token."""
    route = scope["route"].path_format if "route" in scope else "unmatched"
    method = scope.get("method", HTTPMethod.GET)
    if method not in KNOWN_METHODS:
        method = "OTHER"
    REQUEST_DURATION.labels(method, route, status).observe(duration_seconds)
    fields = {
        "client": scope["client"][0] if scope.get("client") else None,
        "method": method,
        "route": route,
        "status": status,
        "duration_ms": round(duration_seconds * 1000, 1),
    }
    access_logger.info("request", extra=fields)


@dataclass
class MonitoringMiddleware:
    app: ASGIApp

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "lifespan":
            await self.app(scope, receive, send)
            return

        request_id = secrets.token_hex(16)
        scope.setdefault("state", {})["request_id"] = request_id
        # The id stays bound until the request's task ends, so Uvicorn's traceback carries it too.
        bind_contextvars(request_id=request_id)
        id_header = (REQUEST_ID_HEADER.lower().encode(), request_id.encode())
        start_time = time.perf_counter()
        status: int | None = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status
            if message["type"] in RESPONSE_START_TYPES:
                status = message.get("status", HTTPStatus.SWITCHING_PROTOCOLS)
                message["headers"] = [*message.get("headers", ()), id_header]
            elif message["type"] == "websocket.close" and status is None:
                status = HTTPStatus.FORBIDDEN
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        finally:
            final_status = int(status or HTTPStatus.INTERNAL_SERVER_ERROR)
            record_request(scope, final_status, time.perf_counter() - start_time)
