"""Validates an uploaded file by its content. The functions block, so callers use a thread."""

import re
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
PDF_HEADER = b"%PDF-"
# PDF viewers accept this many bytes before the header.
MAX_PDF_HEADER_OFFSET = 1024
PDF_OBJECT_HEADER = re.compile(rb"\d\s{1,8}\d{1,5}\s{1,8}obj\b")
# Stops the page count early in a document with thousands of pages.
MAX_PAGE_TREE_NODE_COUNT = 1000
JPEG_END_MARKER = b"\xff\xd9"
# Any marker other than a stuffed byte, a fill byte or a restart marker ends a scan.
JPEG_SCAN_END = re.compile(rb"\xff[^\x00\xff\xd0-\xd7]")
# libjpeg reads up to eight bytes ahead of the last block. One-bits are a scan's regular padding.
JPEG_SCAN_PADDING = b"\xff\x00" * 8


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
    if PDF_HEADER in content[: MAX_PDF_HEADER_OFFSET + len(PDF_HEADER)]:
        return MediaType.PDF
    raise InvalidInputError(ErrorCode.UNSUPPORTED_FILE_TYPE, "The file is not a PDF, JPEG or PNG")


def is_complete_pdf(content: bytes) -> bool:
    """Every revision of a PDF ends with `startxref`, so a later object belongs to a truncated one.

    The app applies the same rule in isCompletePdf.js.
    """
    keyword_offset = content.rfind(b"startxref")
    return keyword_offset >= 0 and not PDF_OBJECT_HEADER.search(content, keyword_offset)


def trim_pdf(content: bytes) -> bytes:
    """Return the bytes from the header to the last `startxref` offset, ended as pypdf requires."""
    body, keyword, ending = content[content.index(PDF_HEADER) :].rpartition(b"startxref")
    offset = re.match(rb"\s*(\d+)", ending)
    return b"".join([body, keyword, b"\n", offset[1] if offset else b"0", b"\n%%EOF\n"])


def count_pdf_pages(content: bytes) -> int:
    if len(content) > MAX_PDF_BYTE_COUNT:
        raise InvalidInputError(ErrorCode.PDF_TOO_LARGE, f"The PDF exceeds {MAX_PDF_BYTE_COUNT=}")
    # pypdf can repair a truncated file, which would hide its missing content.
    if not is_complete_pdf(content):
        raise InvalidInputError(ErrorCode.PDF_DAMAGED, "The PDF is incomplete")
    try:
        with pypdf.apply_configuration(page_tree_maximum_entries=MAX_PAGE_TREE_NODE_COUNT):
            page_count = len(pypdf.PdfReader(BytesIO(trim_pdf(content))).pages)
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
    """Check the structure without a full-size decode, so the dimensions cost little memory."""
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
    if media_type == MediaType.JPEG and not is_complete_jpeg(content, header_byte_count):
        raise InvalidInputError(ErrorCode.IMAGE_DAMAGED, "The JPEG is incomplete")


def is_complete_jpeg(content: bytes, scan_offset: int) -> bool:
    """A JPEG is complete if it has an end marker, or if its first scan holds all its pixels.

    The app applies the same rule in isTruncatedJpeg.js.
    """
    # The search skips the header, where an EXIF thumbnail has an end marker of its own.
    if content.rfind(JPEG_END_MARKER, scan_offset) >= 0:
        return True
    # At a marker, libjpeg fills the missing pixels with grey instead of failing.
    scan_end = JPEG_SCAN_END.search(content, scan_offset)
    first_scan = content[: scan_end.start()] if scan_end else content
    try:
        with Image.open(BytesIO(first_scan + JPEG_SCAN_PADDING), formats=["JPEG"]) as image:
            if image.info.get("progressive"):
                return False
            # Decodes at an eighth of the width and height.
            image.draft(None, (1, 1))
            image.load()
    except OSError:
        return False
    return True
