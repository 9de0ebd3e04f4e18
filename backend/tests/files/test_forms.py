import os
import tempfile
from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.api import read_error, read_json
from tests.support.database import backdate_column, count_rows
from tests.support.documents import JPEG, PDF, list_stored_files, pad_file
from tests.support.submissions import create_submission, download_pages, upload_submission
from tilia.cleanup import delete_expired_data
from tilia.files.inspection import MEBIBYTE

CLOSING_BOUNDARY = b"--boundary--\r\n"


def encode_part(parameters, content):
    return b"--boundary\r\nContent-Disposition: form-data; %b\r\n\r\n%b\r\n" % (parameters, content)


def encode_fields(**fields):
    values = {"id": str(uuid4()), "type": "invoice", **fields}
    return b"".join(
        encode_part(b'name="%b"' % name.encode(), value.encode()) for name, value in values.items()
    )


def encode_page(content):
    return encode_part(b'name="pages"; filename="page"', content)


async def iterate_chunks(chunks):
    for chunk in chunks:
        yield chunk


async def post_body(policyholder, body):
    headers = {"Content-Type": "multipart/form-data; boundary=boundary"}
    return await policyholder.client.post("/submissions", content=body, headers=headers)


async def test_fields_may_follow_the_files(policyholder):
    response = await post_body(policyholder, encode_page(PDF) + encode_fields() + CLOSING_BOUNDARY)

    assert await download_pages(policyholder, read_json(response)) == [PDF]


@pytest.mark.parametrize("chunk_size", [1, 7, 100])
async def test_body_may_be_split_at_any_offset(policyholder, chunk_size):
    body = encode_fields(note="Röntgen") + encode_page(PDF) + CLOSING_BOUNDARY
    chunks = [body[offset : offset + chunk_size] for offset in range(0, len(body), chunk_size)]

    submission = read_json(await post_body(policyholder, iterate_chunks(chunks)))

    assert (submission["note"], await download_pages(policyholder, submission)) == (
        "Röntgen",
        [PDF],
    )


async def test_repeated_id_after_the_files_stores_nothing(policyholder, storage_directory):
    submission = await create_submission(policyholder)
    body = encode_page(PDF) + encode_fields(id=submission["id"]) + CLOSING_BOUNDARY

    assert read_json(await post_body(policyholder, body)) == submission
    assert len(list_stored_files(storage_directory)) == 1


MALFORMED_BODIES = {
    "empty": b"",
    "not multipart": b"text",
    "no closing boundary": encode_fields() + encode_page(JPEG),
    "part without a name": encode_fields() + encode_part(b"a=b", b"") + CLOSING_BOUNDARY,
    "text as a page": encode_fields() + encode_part(b'name="pages"', b"text") + CLOSING_BOUNDARY,
    "too many parts": encode_fields() * 50 + encode_page(JPEG) + CLOSING_BOUNDARY,
    "too much text": encode_fields(other="a" * MEBIBYTE) + encode_page(JPEG) + CLOSING_BOUNDARY,
}


@pytest.mark.parametrize("name", MALFORMED_BODIES)
async def test_malformed_body_is_refused(policyholder, name):
    assert read_error(await post_body(policyholder, MALFORMED_BODIES[name])) == (
        422,
        "validation_failed",
    )


@pytest.mark.parametrize(
    ("content", "page_count", "expected_code"),
    [
        (pad_file(PDF, 21 * MEBIBYTE), 1, "pdf_too_large"),
        (pad_file(JPEG, 3 * MEBIBYTE), 1, "image_too_large"),
        (pad_file(b"GIF89a", 3 * MEBIBYTE), 1, "unsupported_file_type"),
        (JPEG, 21, "too_many_pages"),
    ],
    ids=["PDF size", "image size", "file type", "file count"],
)
async def test_body_is_not_read_beyond_a_limit(policyholder, content, page_count, expected_code):
    chunks = iter([encode_fields(), encode_page(content) * page_count, CLOSING_BOUNDARY])

    response = await post_body(policyholder, iterate_chunks(chunks))

    assert read_error(response) == (422, expected_code)
    assert list(chunks) == [CLOSING_BOUNDARY]


async def test_refused_upload_leaves_no_file_or_row(policyholder, storage_directory, connection):
    await upload_submission(policyholder, [JPEG, b"invalid"])

    assert list_stored_files(storage_directory) == []
    assert await count_rows(connection, "orphaned_files") == 0


async def test_interrupted_upload_leaves_no_file(policyholder, storage_directory):
    await post_body(policyholder, encode_fields() + encode_page(JPEG) + encode_page(JPEG)[:200])

    assert list_stored_files(storage_directory) == []


async def test_upload_fails_if_cleanup_deleted_its_first_file(app, policyholder, connection):
    async def generate_body():
        yield encode_fields() + encode_page(JPEG) + encode_page(JPEG)
        await backdate_column(connection, "orphaned_files", "expires_at", timedelta(days=2))
        await delete_expired_data(app.state.database, app.state.storage)
        yield CLOSING_BOUNDARY

    assert (await post_body(policyholder, generate_body())).is_server_error


async def test_no_transaction_is_open_while_a_file_arrives(policyholder, connection):
    transaction_counts = []
    query = """SELECT count(*) FROM pg_stat_activity
        WHERE datname = current_database() AND state = 'idle in transaction'"""

    async def generate_body():
        yield encode_fields() + encode_page(JPEG)
        transaction_counts.append(await connection.fetchval(query))
        yield CLOSING_BOUNDARY

    read_json(await post_body(policyholder, generate_body()))

    assert transaction_counts == [0]


async def test_arriving_file_reaches_the_disk_only_as_ciphertext(
    policyholder, storage_directory, monkeypatch
):
    # Creating a temporary file now fails, also an unnamed one that no listing would show.
    monkeypatch.setattr(tempfile, "tempdir", os.devnull)
    stored_contents = []

    async def generate_body():
        yield encode_fields() + encode_page(PDF + b"Oncology" * MEBIBYTE)
        stored_contents.extend(path.read_bytes() for path in list_stored_files(storage_directory))
        yield CLOSING_BOUNDARY

    read_json(await post_body(policyholder, generate_body()))

    [content] = stored_contents
    assert len(content) > 7 * MEBIBYTE
    assert b"Oncology" not in content
