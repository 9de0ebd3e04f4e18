"""The accepted file types and sizes, shared by the worker and the inspector process.

Every upload starts that process, so this module imports only the standard library.
"""

from dataclasses import dataclass
from enum import StrEnum
from typing import Literal

MEBIBYTE = 1024 * 1024
MAX_PDF_BYTE_COUNT = 20 * MEBIBYTE
MAX_IMAGE_BYTE_COUNT = 2 * MEBIBYTE
PDF_HEADER = b"%PDF-"
# PDF viewers accept this many bytes before the header.
MAX_PDF_HEADER_OFFSET = 1024
SIGNATURE_BYTE_COUNT = MAX_PDF_HEADER_OFFSET + len(PDF_HEADER)

# Values of `ErrorCode`, whose module imports Pydantic.
FileErrorCode = Literal[
    "unsupported_file_type",
    "pdf_too_large",
    "pdf_damaged",
    "pdf_password_protected",
    "too_many_pages",
    "image_too_large",
    "image_damaged",
]


class MediaType(StrEnum):
    PDF = "application/pdf"
    JPEG = "image/jpeg"
    PNG = "image/png"


@dataclass(frozen=True)
class FileProperties:
    media_type: MediaType
    page_count: int


class InvalidFileError(Exception):
    def __init__(self, code: FileErrorCode, detail: str) -> None:
        super().__init__(detail)
        self.code = code
        self.detail = detail


def detect_media_type(content: bytes) -> MediaType:
    """Only the first SIGNATURE_BYTE_COUNT bytes of `content` are read."""
    if content.startswith(b"\xff\xd8\xff"):
        return MediaType.JPEG
    if content.startswith(b"\x89PNG\r\n\x1a\n"):
        return MediaType.PNG
    if PDF_HEADER in content[:SIGNATURE_BYTE_COUNT]:
        return MediaType.PDF
    raise InvalidFileError("unsupported_file_type", "The file is not a PDF, JPEG or PNG")


def check_file_size(media_type: MediaType, byte_count: int) -> None:
    if media_type == MediaType.PDF and byte_count > MAX_PDF_BYTE_COUNT:
        raise InvalidFileError("pdf_too_large", f"The PDF exceeds {MAX_PDF_BYTE_COUNT=}")
    if media_type != MediaType.PDF and byte_count > MAX_IMAGE_BYTE_COUNT:
        raise InvalidFileError("image_too_large", f"The image exceeds {MAX_IMAGE_BYTE_COUNT=}")
