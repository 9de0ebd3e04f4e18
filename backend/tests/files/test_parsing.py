import struct
from contextlib import suppress

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tests.support.documents import (
    JPEG,
    PDF,
    PNG,
    append_pdf_revision,
    build_blank_image,
    build_image,
    build_pdf,
    pad_file,
)
from tilia.files.inspection import MEBIBYTE, FileProperties, InvalidFileError
from tilia.files.parsing import inspect_file

HTML = b"<p>Showing 1 2 objects</p>\n" * 120
VENDOR_TRAILER = b"\0\0Image_UTC_Data1700000000000\xff\xe1SEFHSEFT"
UPDATED_PDF = append_pdf_revision(PDF)
PROGRESSIVE_JPEG = build_image("JPEG", progressive=True)
RESTART_JPEG = build_image("JPEG", restart_marker_blocks=4)


def declare_jpeg_size(side_length):
    size_offset = JPEG.index(b"\xff\xc0") + 5
    size = struct.pack(">HH", side_length, side_length)
    return JPEG[:size_offset] + size + JPEG[size_offset + len(size) :]


ACCEPTED_FILES = {
    "JPEG": (JPEG, "image/jpeg", 1),
    "progressive JPEG": (PROGRESSIVE_JPEG, "image/jpeg", 1),
    "JPEG at the size limit": (pad_file(JPEG, 2 * MEBIBYTE), "image/jpeg", 1),
    "JPEG without an end marker": (JPEG[:-2], "image/jpeg", 1),
    "JPEG with a trailer as its end": (JPEG[:-2] + VENDOR_TRAILER, "image/jpeg", 1),
    "JPEG with restarts and a trailer": (RESTART_JPEG[:-2] + VENDOR_TRAILER, "image/jpeg", 1),
    "PNG": (PNG, "image/png", 1),
    "transparent PNG": (build_blank_image("RGBA", (1240, 1754)), "image/png", 1),
    "scrolling screenshot": (build_blank_image("L", (1080, 14400)), "image/png", 1),
    "PDF followed by 3 KB of HTML": (PDF + HTML, "application/pdf", 1),
    "PDF that ends in %%E": (PDF.rstrip().removesuffix(b"OF"), "application/pdf", 1),
    "PDF with 1,023 bytes before the header": (b"x" * 1023 + PDF, "application/pdf", 1),
    "PDF whose offsets count the bytes before the header": (
        build_pdf(prefix=b"\n" * 100),
        "application/pdf",
        1,
    ),
    "PDF with two revisions": (UPDATED_PDF, "application/pdf", 2),
    "PDF": (build_pdf(3), "application/pdf", 3),
    "PDF with bytes before the header": (b"\xef\xbb\xbf\r\n" + PDF, "application/pdf", 1),
    "PDF padded to the size limit": (pad_file(PDF, 20 * MEBIBYTE), "application/pdf", 1),
    "AES PDF with only an owner password": (build_pdf(2, ""), "application/pdf", 2),
    "RC4 PDF with only an owner password": (build_pdf(2, "", "RC4-128"), "application/pdf", 2),
}
REFUSED_FILES = {
    "empty file": (b"", "unsupported_file_type"),
    "GIF": (build_image("GIF"), "unsupported_file_type"),
    "oversized PDF": (pad_file(PDF, 20 * MEBIBYTE + 1), "pdf_too_large"),
    "PDF with a user password": (build_pdf(1, "secret"), "pdf_password_protected"),
    "truncated PDF": (PDF[:-30], "pdf_damaged"),
    "truncated PDF followed by an end marker": (PDF[:-200] + b"\n%%EOF\n", "pdf_damaged"),
    "PDF with 1,025 bytes before the header": (b"x" * 1025 + PDF, "unsupported_file_type"),
    "PDF with markers only": (b"%PDF-1.7\n%%EOF", "pdf_damaged"),
    "PDF without pages": (build_pdf(0), "pdf_damaged"),
    "PDF with thousands of pages": (build_pdf(3000), "too_many_pages"),
    "oversized JPEG": (pad_file(JPEG, 2 * MEBIBYTE + 1), "image_too_large"),
    "JPEG of 64 megapixels": (declare_jpeg_size(8000), "image_too_large"),
    "JPEG of 4 gigapixels": (declare_jpeg_size(65000), "image_too_large"),
    "truncated JPEG": (JPEG[:-30], "image_damaged"),
    "truncated JPEG with a thumbnail": (build_image("JPEG", comment=JPEG)[:-30], "image_damaged"),
    "half a JPEG with a trailer": (JPEG[: len(JPEG) // 2] + VENDOR_TRAILER, "image_damaged"),
    "truncated PNG": (PNG[:-30], "image_damaged"),
}


@pytest.mark.parametrize("name", ACCEPTED_FILES)
def test_valid_file_is_identified(name):
    content, media_type, page_count = ACCEPTED_FILES[name]

    assert inspect_file(content) == FileProperties(media_type, page_count)


@pytest.mark.parametrize("name", REFUSED_FILES)
def test_invalid_file_is_refused_with_its_reason(name):
    content, expected_code = REFUSED_FILES[name]

    with pytest.raises(InvalidFileError) as error:
        inspect_file(content)

    assert error.value.code == expected_code


@given(st.sampled_from([PDF, JPEG, PNG]), st.integers(0, 400), st.binary(min_size=1, max_size=8))
def test_corrupted_file_is_either_refused_or_has_pages(content, offset, replacement):
    corrupted = content[:offset] + replacement + content[offset + len(replacement) :]

    with suppress(InvalidFileError):
        assert inspect_file(corrupted).page_count > 0


@given(st.integers(len(b"%PDF-"), PDF.rindex(b"startxref")), st.sampled_from([b"", HTML]))
def test_pdf_truncated_at_any_offset_is_refused(byte_count, trailer):
    with pytest.raises(InvalidFileError, match="incomplete"):
        inspect_file(PDF[:byte_count] + trailer)


@given(st.integers(UPDATED_PDF.index(b" obj\n", len(PDF)) + 5, UPDATED_PDF.rindex(b"startxref")))
def test_pdf_truncated_within_its_last_revision_is_refused(byte_count):
    with pytest.raises(InvalidFileError, match="incomplete"):
        inspect_file(UPDATED_PDF[:byte_count])


@given(st.sampled_from([JPEG, PROGRESSIVE_JPEG, RESTART_JPEG]), st.floats(0.01, 0.99))
def test_jpeg_truncated_at_any_offset_is_refused(content, fraction):
    with pytest.raises(InvalidFileError) as error:
        inspect_file(content[: int(len(content) * fraction)])

    assert error.value.code == "image_damaged"


@given(st.sampled_from([JPEG, RESTART_JPEG]), st.binary(max_size=200))
def test_jpeg_with_any_trailer_as_its_end_is_accepted(content, trailer):
    assert inspect_file(content[:-2] + trailer).media_type == "image/jpeg"
