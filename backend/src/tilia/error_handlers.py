"""Maps every exception to a `{code, detail}` response."""

import logging
from collections.abc import Mapping
from http import HTTPStatus
from typing import Any

import asyncpg
import sqlalchemy.exc
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from tilia.errors import ApiError, ErrorCode, ErrorResponse
from tilia.middleware import SECURITY_HEADERS
from tilia.monitoring import REQUEST_ID_HEADER

logger = logging.getLogger(__name__)

MAX_REPORTED_ERROR_COUNT = 10
ROUTING_ERROR_CODES: dict[int, ErrorCode] = {
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.METHOD_NOT_ALLOWED: ErrorCode.METHOD_NOT_ALLOWED,
}
# SQLAlchemy passes the errors of a failed connection attempt through unwrapped.
INFRASTRUCTURE_ERRORS = (
    OSError,
    asyncpg.PostgresError,
    asyncpg.InterfaceError,
    asyncpg.InternalClientError,
    sqlalchemy.exc.DBAPIError,
    sqlalchemy.exc.TimeoutError,
)
# asyncpg raises InternalClientError if the server ends a connection between two messages.
OUTAGE_ERRORS = (OSError, asyncpg.InternalClientError, sqlalchemy.exc.TimeoutError)
OUTAGE_SQLSTATE_PREFIXES = (
    "08",  # connection_exception
    "25006",  # read_only_sql_transaction, after a failover
    "28",  # invalid_authorization_specification
    "3D",  # invalid_catalog_name
    "53",  # insufficient_resources
    "55000",  # object_not_in_prerequisite_state: the database accepts no connections
    "57",  # operator_intervention
    "58",  # system_error
)


def build_error_response(
    status: int, code: ErrorCode, detail: str, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse(ErrorResponse(code=code, detail=detail).model_dump(), status, headers)


def build_validation_response(detail: str) -> JSONResponse:
    return build_error_response(
        HTTPStatus.UNPROCESSABLE_ENTITY, ErrorCode.VALIDATION_FAILED, detail
    )


def build_internal_error_response(request: Request) -> JSONResponse:
    return build_error_response(
        HTTPStatus.INTERNAL_SERVER_ERROR,
        ErrorCode.INTERNAL_ERROR,
        f"The server log has the traceback under request_id={request.state.request_id}",
    )


async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
    return build_error_response(error.status, error.code, error.detail, error.headers)


def format_violation(violation: Mapping[str, Any]) -> str:
    """Name the field and its rule. The input is left out, since it may be a credential."""
    location = violation["loc"]
    if violation["type"] == "json_invalid" and location[0] == "body":
        return f"body: Invalid JSON at offset={location[-1]}: {violation['ctx']['error']}"
    return f"{'.'.join(map(str, location)) or 'body'}: {violation['msg']}"


async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
    violations = error.errors()[:MAX_REPORTED_ERROR_COUNT]
    return build_validation_response("; ".join(map(format_violation, violations)))


async def handle_http_exception(request: Request, error: HTTPException) -> JSONResponse:
    """Handle what the framework raises: an unknown route or method, or an unparsable body."""
    # FastAPI wraps any exception that is raised while it reads a body, such as the size limit.
    if isinstance(error.__cause__, ApiError):
        return await handle_api_error(request, error.__cause__)
    if code := ROUTING_ERROR_CODES.get(error.status_code):
        return build_error_response(error.status_code, code, error.detail, error.headers)
    return build_validation_response(f"body: {error.detail}")


async def handle_client_disconnect(_request: Request, _error: Exception) -> JSONResponse:
    """An interrupted upload is routine on mobile networks and is not logged as a failure."""
    return build_validation_response("body: The connection closed before the body was complete")


def is_outage(error: Exception) -> bool:
    """Tell an unavailable service from a faulty query, among INFRASTRUCTURE_ERRORS."""
    cause: BaseException | None = error
    if isinstance(error, sqlalchemy.exc.DBAPIError):
        if error.connection_invalidated:
            return True
        cause = error.orig and error.orig.__cause__
    if isinstance(cause, asyncpg.PostgresError):
        return bool(cause.sqlstate.startswith(OUTAGE_SQLSTATE_PREFIXES))
    return isinstance(cause, OUTAGE_ERRORS)


async def handle_infrastructure_error(request: Request, error: Exception) -> JSONResponse:
    if not is_outage(error):
        logger.error("A database query failed", exc_info=error)
        return build_internal_error_response(request)
    detail = "The database or the file storage is unavailable"
    logger.error(detail, exc_info=error)
    return build_error_response(
        HTTPStatus.SERVICE_UNAVAILABLE, ErrorCode.SERVICE_UNAVAILABLE, detail
    )


async def handle_unexpected_error(request: Request, _error: Exception) -> JSONResponse:
    """This runs outside all middleware, so it sets the headers itself. Uvicorn logs the error."""
    response = build_internal_error_response(request)
    response.headers.update({**SECURITY_HEADERS, REQUEST_ID_HEADER: request.state.request_id})
    return response


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(handle_api_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(HTTPException)(handle_http_exception)
    app.exception_handler(ClientDisconnect)(handle_client_disconnect)
    for error_class in INFRASTRUCTURE_ERRORS:
        app.exception_handler(error_class)(handle_infrastructure_error)
    app.exception_handler(Exception)(handle_unexpected_error)
