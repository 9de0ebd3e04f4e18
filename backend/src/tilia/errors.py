"""The exception hierarchy and its mapping to `{code, detail}` responses."""

from enum import StrEnum, auto
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.responses import JSONResponse

from tilia.schemas import Schema


class ErrorCode(StrEnum):
    SERVICE_UNAVAILABLE = auto()


class ErrorResponse(Schema):
    code: ErrorCode
    detail: str


class ApiError(Exception):
    """`detail` is for developers; the app derives the user's text from `code`."""

    status: HTTPStatus

    def __init__(self, code: ErrorCode, detail: str) -> None:
        super().__init__(detail)
        self.code = code
        self.detail = detail


class ServiceUnavailableError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE


def build_error_response(error: ApiError) -> JSONResponse:
    body = ErrorResponse(code=error.code, detail=error.detail)
    return JSONResponse(body.model_dump(), status_code=error.status)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)
