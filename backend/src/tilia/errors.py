"""The error codes and the exception hierarchy."""

from enum import StrEnum, auto
from http import HTTPStatus
from typing import Any

from tilia.schemas import Schema


class ErrorCode(StrEnum):
    VALIDATION_FAILED = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    REQUEST_TOO_LARGE = auto()
    REQUEST_TIMEOUT = auto()
    TOO_MANY_ATTEMPTS = auto()
    UPLOAD_LIMIT_EXCEEDED = auto()
    INTERNAL_ERROR = auto()
    SERVICE_UNAVAILABLE = auto()

    INVALID_TOKEN = auto()
    INVALID_CREDENTIALS = auto()
    WRONG_PASSWORD = auto()
    PASSWORD_UNCHANGED = auto()
    ACCOUNT_LOCKED = auto()
    CONTRACT_NOT_FOUND = auto()
    CONTRACT_ENDED = auto()
    ABROAD_ONLY = auto()
    INVALID_ACTIVATION_CODE = auto()
    ACTIVATION_CODE_EXPIRED = auto()

    ID_CONFLICT = auto()
    INVALID_STATUS_TRANSITION = auto()
    ALREADY_REPLACED = auto()
    UNSUPPORTED_FILE_TYPE = auto()
    PDF_TOO_LARGE = auto()
    PDF_DAMAGED = auto()
    PDF_PASSWORD_PROTECTED = auto()
    IMAGE_TOO_LARGE = auto()
    IMAGE_DAMAGED = auto()
    TOO_MANY_PAGES = auto()
    SUBMISSION_TOO_LARGE = auto()

    NO_PENDING_EMAIL = auto()
    UNKNOWN_SUBMISSION = auto()
    UNKNOWN_STATEMENT = auto()
    REIMBURSEMENT_OUT_OF_RANGE = auto()

    REVISION_REQUIRED = auto()
    REVISION_CONFLICT = auto()
    SYNC_BLOB_TOO_LARGE = auto()
    SYNC_ATTACHMENT_TOO_LARGE = auto()
    SYNC_QUOTA_EXCEEDED = auto()

    TELEMED_NOT_ELIGIBLE = auto()
    SLOT_UNAVAILABLE = auto()
    PARTNER_UNAVAILABLE = auto()
    PARTNER_REFUSED = auto()
    VISIT_ALREADY_OPEN = auto()
    VISIT_NOT_CANCELLABLE = auto()
    REDEMPTION_IN_PROGRESS = auto()
    PRESCRIPTION_EXPIRED = auto()
    PRESCRIPTION_ALREADY_REDEEMED = auto()
    UNKNOWN_PHARMACY = auto()


class ErrorResponse(Schema):
    code: ErrorCode
    detail: str


class ApiError(Exception):
    """`detail` is for developers; the app derives the user's text from `code`."""

    status: HTTPStatus

    def __init__(self, code: ErrorCode, detail: str, headers: dict[str, str] | None = None) -> None:
        super().__init__(detail)
        self.code = code
        self.detail = detail
        self.headers = headers


class UnauthorizedError(ApiError):
    status = HTTPStatus.UNAUTHORIZED

    def __init__(self, code: ErrorCode, detail: str) -> None:
        super().__init__(code, detail, {"WWW-Authenticate": "Bearer"})


class ForbiddenError(ApiError):
    status = HTTPStatus.FORBIDDEN


class NotFoundError(ApiError):
    status = HTTPStatus.NOT_FOUND

    def __init__(self, detail: str) -> None:
        super().__init__(ErrorCode.NOT_FOUND, detail)


class ConflictError(ApiError):
    status = HTTPStatus.CONFLICT


class PreconditionFailedError(ApiError):
    status = HTTPStatus.PRECONDITION_FAILED


class ContentTooLargeError(ApiError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE


class InvalidInputError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY


class PreconditionRequiredError(ApiError):
    status = HTTPStatus.PRECONDITION_REQUIRED


class TooManyAttemptsError(ApiError):
    status = HTTPStatus.TOO_MANY_REQUESTS

    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__(
            ErrorCode.TOO_MANY_ATTEMPTS,
            f"The attempt limit is exceeded for retry_after_seconds={retry_after_seconds}",
            {"Retry-After": str(retry_after_seconds)},
        )


class ServiceUnavailableError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE


def describe_errors(*status_codes: int) -> dict[int | str, dict[str, Any]]:
    """Build the `responses` argument that documents a route's error statuses."""
    return {status_code: {"model": ErrorResponse} for status_code in status_codes}
