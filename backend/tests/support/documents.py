"""Generated PDFs and images."""

import struct
import zlib
from io import BytesIO

from PIL import Image
from pypdf import PdfWriter


def build_pdf(page_count=1, user_password=None, algorithm="AES-256", prefix=b""):
    writer = PdfWriter()
    for _ in range(page_count):
        writer.add_blank_page(width=595, height=842)
    if user_password is not None:
        writer.encrypt(user_password, owner_password="owner", algorithm=algorithm)
    stream = BytesIO()
    stream.write(prefix)
    writer.write(stream)
    return stream.getvalue()


def build_array_bomb_pdf(array_count):
    """A small PDF whose page, inside an object stream, holds `array_count` empty arrays."""
    page = b"<</Type/Page/Parent 2 0 R/MediaBox[0 0 595 842]/X[%b]>>" % (b"[]" * array_count)
    stream = zlib.compress(b"3 0 " + page)
    objects = {
        1: b"<</Type/Catalog/Pages 2 0 R>>",
        2: b"<</Type/Pages/Kids[3 0 R]/Count 1>>",
        4: b"<</Type/ObjStm/N 1/First 4/Filter/FlateDecode/Length %d>>\nstream\n%b\nendstream"
        % (len(stream), stream),
    }
    content = b"%PDF-1.7\n"
    entries = {0: (0, 0), 3: (2, 4)}
    for number, body in objects.items():
        entries[number] = (1, len(content))
        content += b"%d 0 obj\n%b\nendobj\n" % (number, body)
    table = b"".join(struct.pack(">BIB", *entries[number], 0) for number in sorted(entries))
    return content + (
        b"5 0 obj\n<</Type/XRef/Size 5/W[1 4 1]/Root 1 0 R/Length %d>>\nstream\n%b\nendstream\n"
        b"endobj\nstartxref\n%d\n%%%%EOF\n" % (len(table), table, len(content))
    )


def build_image(image_format, **options):
    stream = BytesIO()
    Image.radial_gradient("L").save(stream, image_format, **options)
    return stream.getvalue()


def build_blank_image(mode, size):
    stream = BytesIO()
    Image.new(mode, size).save(stream, "PNG")
    return stream.getvalue()


def append_pdf_revision(content):
    writer = PdfWriter(BytesIO(content), incremental=True)
    writer.add_blank_page(width=595, height=842)
    stream = BytesIO()
    writer.write(stream)
    return stream.getvalue()


def pad_file(content, byte_count):
    return content.ljust(byte_count, b"\0")


def list_stored_files(storage_directory):
    return [path for path in storage_directory.rglob("*") if path.is_file()]


PDF = build_pdf()
JPEG = build_image("JPEG")
PNG = build_image("PNG")
