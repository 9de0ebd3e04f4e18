import pytest

from tests.support.documents import PDF, list_stored_files, pad_file
from tests.support.submissions import create_submission
from tilia.files.inspection import MEBIBYTE

LARGE_PDF = pad_file(PDF, 3 * MEBIBYTE)


@pytest.fixture
async def file_path(policyholder):
    submission = await create_submission(policyholder, [LARGE_PDF])
    return f"/submissions/{submission['id']}/files/0"


async def test_download_of_many_chunks_is_complete(policyholder, file_path):
    assert (await policyholder.client.get(file_path)).content == LARGE_PDF


async def test_download_declares_its_length(policyholder, file_path):
    response = await policyholder.client.get(file_path)

    assert response.headers["Content-Length"] == str(len(LARGE_PDF))


async def test_missing_file_gets_an_error_status(policyholder, file_path, storage_directory):
    [path] = list_stored_files(storage_directory)
    path.unlink()

    assert (await policyholder.client.get(file_path)).is_server_error
