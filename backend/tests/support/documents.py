"""Generated PDFs and images."""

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
