import struct
from contextlib import suppress

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tests.support.documents import JPEG, PDF, PNG, build_image, build_pdf, pad_file
from tilia.errors import InvalidInputError
from tilia.files.inspection import MEBIBYTE, FileProperties, inspect_file


def declare_jpeg_size(side_length):
    size_offset = JPEG.index(b"\xff\xc0") + 5
    size = struct.pack(">HH", side_length, side_length)
    return JPEG[:size_offset] + size + JPEG[size_offset + len(size) :]


ACCEPTED_FILES = {
    "JPEG": (JPEG, "image/jpeg", 1),
    "progressive JPEG": (build_image("JPEG", progressive=True), "image/jpeg", 1),
    "JPEG at the size limit": (pad_file(JPEG, 2 * MEBIBYTE), "image/jpeg", 1),
    "PNG": (PNG, "image/png", 1),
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
    "PDF with markers only": (b"%PDF-1.7\n%%EOF", "pdf_damaged"),
    "PDF without pages": (build_pdf(0), "pdf_damaged"),
    "PDF with thousands of pages": (build_pdf(3000), "too_many_pages"),
    "oversized JPEG": (pad_file(JPEG, 2 * MEBIBYTE + 1), "image_too_large"),
    "JPEG of 64 megapixels": (declare_jpeg_size(8000), "image_too_large"),
    "JPEG of 4 gigapixels": (declare_jpeg_size(65000), "image_too_large"),
    "truncated JPEG": (JPEG[:-30], "image_damaged"),
    "truncated JPEG with a thumbnail": (build_image("JPEG", comment=JPEG)[:-30], "image_damaged"),
    "truncated PNG": (PNG[:-30], "image_damaged"),
}


@pytest.mark.parametrize("name", ACCEPTED_FILES)
def test_valid_file_is_identified(name):
    content, media_type, page_count = ACCEPTED_FILES[name]

    assert inspect_file(content) == FileProperties(media_type, page_count)


@pytest.mark.parametrize("name", REFUSED_FILES)
def test_invalid_file_is_refused_with_its_reason(name):
    content, expected_code = REFUSED_FILES[name]

    with pytest.raises(InvalidInputError) as error:
        inspect_file(content)

    assert error.value.code == expected_code


@given(st.sampled_from([PDF, JPEG, PNG]), st.integers(0, 400), st.binary(min_size=1, max_size=8))
def test_corrupted_file_is_either_refused_or_has_pages(content, offset, replacement):
    corrupted = content[:offset] + replacement + content[offset + len(replacement) :]

    with suppress(InvalidInputError):
        assert inspect_file(corrupted).page_count > 0
