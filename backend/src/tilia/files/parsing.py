"""Validates a file with native parsers, so only `inspector_process` may import this module."""

import re
from io import BytesIO

import pypdfium2
from PIL import Image

from tilia.files.inspection import (
    FileProperties,
    InvalidFileError,
    MediaType,
    check_file_size,
    detect_media_type,
)

MAX_PIXEL_COUNT = 50_000_000
MAX_PDF_PAGE_COUNT = 1000
PDF_OBJECT_HEADER = re.compile(rb"\d\s{1,8}\d{1,5}\s{1,8}obj\b")
JPEG_END_MARKER = b"\xff\xd9"
# Any marker other than a stuffed byte, a fill byte or a restart marker ends a scan.
JPEG_SCAN_END = re.compile(rb"\xff[^\x00\xff\xd0-\xd7]")
# libjpeg reads up to eight bytes ahead of the last block. One-bits are a scan's regular padding.
JPEG_SCAN_PADDING = b"\xff\x00" * 8


def inspect_file(content: bytes) -> FileProperties:
    media_type = detect_media_type(content)
    check_file_size(media_type, len(content))
    if media_type == MediaType.PDF:
        return FileProperties(media_type, count_pdf_pages(content))
    check_image(content, media_type)
    return FileProperties(media_type, page_count=1)


def is_complete_pdf(content: bytes) -> bool:
    """Every revision of a PDF ends with `startxref`, so a later object belongs to a truncated one.

    The app applies the same rule in isCompletePdf.js.
    """
    keyword_offset = content.rfind(b"startxref")
    return keyword_offset >= 0 and not PDF_OBJECT_HEADER.search(content, keyword_offset)


def count_pdf_pages(content: bytes) -> int:
    # PDFium can repair a truncated file, which would hide its missing content.
    if not is_complete_pdf(content):
        raise InvalidFileError("pdf_damaged", "The PDF is incomplete")
    with open_pdf(content) as document:
        if len(document) > MAX_PDF_PAGE_COUNT:
            raise InvalidFileError("too_many_pages", f"The PDF exceeds {MAX_PDF_PAGE_COUNT=}")
        # The length is only the number that the document declares.
        page_count = sum(has_page(document, index) for index in range(len(document)))
    if page_count == 0:
        raise InvalidFileError("pdf_damaged", "The PDF has page_count=0")
    return page_count


def open_pdf(content: bytes) -> pypdfium2.PdfDocument:
    """The caller must keep `content` alive while the document is open."""
    # For a PDF without pages, PdfDocument(content) reports the error code of an earlier call.
    if handle := pypdfium2.raw.FPDF_LoadMemDocument64(content, len(content), None):
        return pypdfium2.PdfDocument(handle)
    if pypdfium2.raw.FPDF_GetLastError() == pypdfium2.raw.FPDF_ERR_PASSWORD:
        raise InvalidFileError("pdf_password_protected", "The PDF requires a user password")
    raise InvalidFileError("pdf_damaged", "The PDF cannot be parsed")


def has_page(document: pypdfium2.PdfDocument, index: int) -> bool:
    try:
        document.get_page_size(index)
    except pypdfium2.PdfiumError:
        return False
    return True


def check_image(content: bytes, media_type: MediaType) -> None:
    """Check the structure without a full-size decode, so the dimensions cost little memory."""
    pixel_limit_error = InvalidFileError("image_too_large", f"The image exceeds {MAX_PIXEL_COUNT=}")
    stream = BytesIO(content)
    try:
        with Image.open(stream, formats=[media_type.name]) as image:
            pixel_count = image.width * image.height
            header_byte_count = stream.tell()
            image.verify()
    except Image.DecompressionBombError as error:
        raise pixel_limit_error from error
    except (OSError, SyntaxError, ValueError, IndexError) as error:
        raise InvalidFileError("image_damaged", "The image cannot be parsed") from error
    if pixel_count > MAX_PIXEL_COUNT:
        raise pixel_limit_error
    if media_type == MediaType.JPEG and not is_complete_jpeg(content, header_byte_count):
        raise InvalidFileError("image_damaged", "The JPEG is incomplete")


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
