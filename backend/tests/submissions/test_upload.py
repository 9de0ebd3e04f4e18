import asyncio
import re
from uuid import uuid4

import pytest

from tests.support.api import read_error, read_ids, read_json
from tests.support.database import dump_database
from tests.support.documents import JPEG, PDF, PNG, build_pdf, list_stored_files, pad_file
from tests.support.submissions import create_submission, upload_submission
from tilia.files.inspection import MEBIBYTE
from tilia.submissions import router
from tilia.throttling.uploads import UploadLimit


async def test_new_submission_is_sent_and_has_a_reference(policyholder):
    submission = await create_submission(policyholder)

    assert submission["status"] == "sent"
    assert re.fullmatch(r"S-\d{2}-\d{6}", submission["reference"])


async def test_page_count_includes_the_pages_inside_pdfs(policyholder):
    submission = await create_submission(policyholder, [JPEG, build_pdf(19)])

    assert submission["pageCount"] == 20


@pytest.mark.parametrize(
    ("index", "media_type"), [(0, "image/png"), (1, "application/pdf"), (2, "image/jpeg")]
)
async def test_files_keep_their_order_and_content(policyholder, index, media_type):
    pages = [PNG, PDF, JPEG]
    submission = await create_submission(policyholder, pages)

    response = await policyholder.client.get(f"/submissions/{submission['id']}/files/{index}")

    assert (response.content, response.headers["Content-Type"]) == (pages[index], media_type)


async def test_file_name_is_returned_intact(policyholder):
    file_names = ["Dr. Weiß 03/2027.PDF", ""]

    submission = await create_submission(policyholder, [PDF, JPEG], fileNames=file_names)

    assert [file["name"] for file in submission["files"]] == ["Dr. Weiß 03/2027.PDF", None]


async def test_file_name_is_not_part_of_the_storage_path(policyholder, storage_directory):
    await create_submission(policyholder, [PDF], fileNames=["../Dr. Weiß 03/2027.PDF"])

    [path] = list_stored_files(storage_directory)
    assert re.fullmatch("[0-9a-f/]+", path.relative_to(storage_directory).as_posix())


async def test_stored_file_is_encrypted(policyholder, storage_directory):
    await create_submission(policyholder, [PDF])

    [path] = list_stored_files(storage_directory)
    assert b"%PDF" not in path.read_bytes()


async def test_note_and_file_name_are_encrypted(policyholder, connection):
    await create_submission(policyholder, [PDF], note="Oncology", fileNames=["Oncology.pdf"])

    assert b"Oncology" not in await dump_database(connection)


async def test_line_break_counts_as_one_character_of_the_note(policyholder):
    submission = await create_submission(policyholder, note="ä" * 498 + "\r\n😀")

    assert submission["note"] == "ä" * 498 + "\n😀"


@pytest.mark.parametrize(
    "fields",
    [
        {"note": "a" * 501},
        {"type": "letter"},
        {"id": "1"},
        {"pages": []},
        {"fileNames": ["a", "b"]},
    ],
    ids=lambda fields: next(iter(fields)),
)
async def test_invalid_field_is_refused(policyholder, fields):
    assert read_error(await upload_submission(policyholder, **fields)) == (422, "validation_failed")


@pytest.mark.parametrize(
    "pages", [[JPEG] * 21, [build_pdf(21)], [build_pdf(20), JPEG]], ids=["photos", "PDF", "mixed"]
)
async def test_21_pages_are_refused(policyholder, pages):
    assert read_error(await upload_submission(policyholder, pages)) == (422, "too_many_pages")


async def test_25_mb_pdf_is_refused(policyholder):
    response = await upload_submission(policyholder, [pad_file(PDF, 25_000_000)])

    assert read_error(response) == (422, "pdf_too_large")


@pytest.mark.parametrize("excess_byte_count", [len(JPEG), MEBIBYTE])
async def test_more_than_60_mib_are_refused(policyholder, excess_byte_count):
    pages = [pad_file(PDF, 20 * MEBIBYTE)] * 3 + [pad_file(JPEG, excess_byte_count)]

    assert read_error(await upload_submission(policyholder, pages)) == (413, "submission_too_large")


async def test_error_names_the_index_of_the_invalid_file(policyholder):
    response = await upload_submission(policyholder, [JPEG, PDF[:-30]])

    assert response.json()["detail"].startswith("pages.1:")


async def test_one_invalid_file_refuses_the_whole_submission(policyholder):
    await upload_submission(policyholder, [JPEG, PDF[:-30]])

    assert read_ids(await policyholder.client.get("/submissions")) == []


async def test_repeated_id_returns_the_first_submission_before_validation(policyholder):
    submission = await create_submission(policyholder)

    response = await upload_submission(
        policyholder, [b"invalid"], id=submission["id"], type="invalid"
    )

    assert read_json(response) == submission


async def test_concurrent_retries_create_one_submission(policyholder):
    submission_id = str(uuid4())

    results = await asyncio.gather(
        *(create_submission(policyholder, id=submission_id) for _ in range(4))
    )

    assert len({submission["reference"] for submission in results}) == 1


async def test_id_of_another_account_reveals_no_submission(policyholder, other_policyholder):
    submission = await create_submission(policyholder)

    response = await upload_submission(other_policyholder, id=submission["id"])

    assert read_error(response) == (409, "id_conflict")


@pytest.mark.parametrize(
    ("headers", "expected_status"),
    [({"Authorization": ""}, 401), ({"Content-Length": str(100 * MEBIBYTE)}, 413)],
)
async def test_request_is_refused_before_its_body_is_read(policyholder, headers, expected_status):
    chunks = [b"--boundary"]

    async def generate_body():
        yield chunks.pop()

    response = await policyholder.client.post(
        "/submissions",
        content=generate_body(),
        headers={"Content-Type": "multipart/form-data; boundary=boundary", **headers},
    )

    assert response.status_code == expected_status
    assert chunks == [b"--boundary"]


@pytest.fixture
def mebibyte_daily_limit(monkeypatch):
    monkeypatch.setattr(router, "DAILY_UPLOAD_LIMIT", UploadLimit("submission", MEBIBYTE))


@pytest.mark.usefixtures("mebibyte_daily_limit")
@pytest.mark.parametrize("first_page", [JPEG, b"invalid"], ids=["accepted", "refused"])
async def test_earlier_upload_counts_towards_the_daily_limit(policyholder, first_page):
    await upload_submission(policyholder, [pad_file(first_page, 600_000)])

    response = await upload_submission(policyholder, [pad_file(JPEG, 600_000)])

    assert read_error(response) == (429, "upload_limit_exceeded")
    assert int(response.headers["Retry-After"]) > 0


@pytest.mark.usefixtures("mebibyte_daily_limit")
async def test_concurrent_uploads_share_the_daily_limit(policyholder):
    pages = [pad_file(JPEG, 600_000)]

    responses = await asyncio.gather(*(upload_submission(policyholder, pages) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [201, 429, 429]
