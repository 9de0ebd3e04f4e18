"""Validates an uploaded file by its content. The functions block, so callers use a thread."""

from dataclasses import dataclass
from enum import StrEnum
from io import BytesIO

import pypdf
from PIL import Image
from pypdf.errors import FileNotDecryptedError, LimitReachedError

from tilia.errors import ErrorCode, InvalidInputError

MEBIBYTE = 1024 * 1024
MAX_PDF_BYTE_COUNT = 20 * MEBIBYTE
MAX_IMAGE_BYTE_COUNT = 2 * MEBIBYTE
MAX_PIXEL_COUNT = 50_000_000
# PDF viewers accept the header and the end marker within this distance of the file's ends.
PDF_MARKER_RANGE = 1024
# Stops the page count early in a document with thousands of pages.
MAX_PAGE_TREE_NODE_COUNT = 1000
JPEG_END_MARKER = b"\xff\xd9"


class MediaType(StrEnum):
    PDF = "application/pdf"
    JPEG = "image/jpeg"
    PNG = "image/png"


@dataclass(frozen=True)
class FileProperties:
    media_type: MediaType
    page_count: int


def inspect_file(content: bytes) -> FileProperties:
    media_type = detect_media_type(content)
    if media_type == MediaType.PDF:
        return FileProperties(media_type, count_pdf_pages(content))
    check_image(content, media_type)
    return FileProperties(media_type, page_count=1)


def detect_media_type(content: bytes) -> MediaType:
    if content.startswith(b"\xff\xd8\xff"):
        return MediaType.JPEG
    if content.startswith(b"\x89PNG\r\n\x1a\n"):
        return MediaType.PNG
    if b"%PDF-" in content[:PDF_MARKER_RANGE]:
        return MediaType.PDF
    raise InvalidInputError(ErrorCode.UNSUPPORTED_FILE_TYPE, "The file is not a PDF, JPEG or PNG")


def count_pdf_pages(content: bytes) -> int:
    if len(content) > MAX_PDF_BYTE_COUNT:
        raise InvalidInputError(ErrorCode.PDF_TOO_LARGE, f"The PDF exceeds {MAX_PDF_BYTE_COUNT=}")
    # pypdf can repair a truncated file, which would hide its missing content.
    if b"%%EOF" not in content.rstrip(b"\0\t\n\f\r ")[-PDF_MARKER_RANGE:]:
        raise InvalidInputError(ErrorCode.PDF_DAMAGED, "The PDF has no end marker")
    try:
        with pypdf.apply_configuration(page_tree_maximum_entries=MAX_PAGE_TREE_NODE_COUNT):
            page_count = len(pypdf.PdfReader(BytesIO(content)).pages)
    except FileNotDecryptedError as error:
        raise InvalidInputError(
            ErrorCode.PDF_PASSWORD_PROTECTED, "The PDF requires a user password"
        ) from error
    except LimitReachedError as error:
        raise InvalidInputError(
            ErrorCode.TOO_MANY_PAGES, f"The PDF exceeds {MAX_PAGE_TREE_NODE_COUNT=}"
        ) from error
    # Malformed input makes pypdf raise built-in exceptions of many types as well as its own.
    except Exception as error:
        raise InvalidInputError(ErrorCode.PDF_DAMAGED, "The PDF cannot be parsed") from error
    if page_count == 0:
        raise InvalidInputError(ErrorCode.PDF_DAMAGED, "The PDF has page_count=0")
    return page_count


def check_image(content: bytes, media_type: MediaType) -> None:
    """Check the structure without decoding pixels, so the dimensions cost no memory."""
    if len(content) > MAX_IMAGE_BYTE_COUNT:
        raise InvalidInputError(
            ErrorCode.IMAGE_TOO_LARGE, f"The image exceeds {MAX_IMAGE_BYTE_COUNT=}"
        )
    pixel_limit_error = InvalidInputError(
        ErrorCode.IMAGE_TOO_LARGE, f"The image exceeds {MAX_PIXEL_COUNT=}"
    )
    stream = BytesIO(content)
    try:
        with Image.open(stream, formats=[media_type.name]) as image:
            pixel_count = image.width * image.height
            header_byte_count = stream.tell()
            image.verify()
    except Image.DecompressionBombError as error:
        raise pixel_limit_error from error
    except (OSError, SyntaxError, ValueError, IndexError) as error:
        raise InvalidInputError(ErrorCode.IMAGE_DAMAGED, "The image cannot be parsed") from error
    if pixel_count > MAX_PIXEL_COUNT:
        raise pixel_limit_error
    # The search skips the header, where an EXIF thumbnail has an end marker of its own.
    if media_type == MediaType.JPEG and content.rfind(JPEG_END_MARKER, header_byte_count) < 0:
        raise InvalidInputError(ErrorCode.IMAGE_DAMAGED, "The JPEG has no end marker")
