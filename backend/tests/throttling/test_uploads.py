import asyncio
from datetime import timedelta

import pytest

from tests.support.api import read_error
from tests.support.database import backdate_column
from tests.support.sync import create_blob, upload_attachment
from tilia.sync.quota import DAILY_UPLOAD_LIMIT, MEBIBYTE

LIMIT_ERROR = (429, "upload_limit_exceeded")


@pytest.fixture(autouse=True)
async def two_mebibytes_of_remaining_limit(policyholder, connection):
    await create_blob(policyholder)
    byte_count = DAILY_UPLOAD_LIMIT.max_daily_byte_count - 2 * MEBIBYTE
    await connection.execute("UPDATE upload_counters SET byte_count = $1", byte_count)


async def test_upload_past_the_limit_is_refused_until_the_window_ends(policyholder):
    response = await upload_attachment(policyholder, "a", bytes(2 * MEBIBYTE + 1))

    assert read_error(response) == LIMIT_ERROR
    assert 86_000 < int(response.headers["Retry-After"]) <= 86_400


async def test_refused_upload_does_not_count_against_the_limit(policyholder):
    await upload_attachment(policyholder, "a", bytes(3 * MEBIBYTE))

    assert (await upload_attachment(policyholder, "b", bytes(2 * MEBIBYTE))).status_code == 204


async def test_body_without_a_length_counts(policyholder):
    async def generate_chunks():
        while True:
            yield bytes(100_000)

    assert read_error(await upload_attachment(policyholder, "a", generate_chunks())) == LIMIT_ERROR


@pytest.mark.settings(transfer_idle_timeout_seconds=0.05)
async def test_interrupted_upload_counts(policyholder):
    async def generate_chunks():
        yield bytes(2 * MEBIBYTE)
        await asyncio.Event().wait()

    await upload_attachment(policyholder, "a", generate_chunks())

    assert read_error(await upload_attachment(policyholder, "b")) == LIMIT_ERROR


async def test_concurrent_uploads_do_not_exceed_the_limit(policyholder):
    uploads = (upload_attachment(policyholder, name, bytes(MEBIBYTE)) for name in "abcd")

    responses = await asyncio.gather(*uploads)

    assert sorted(response.status_code for response in responses) == [204, 204, 429, 429]


async def test_limit_is_per_account(other_policyholder):
    assert (await create_blob(other_policyholder, bytes(3 * MEBIBYTE))).status_code == 204


async def test_limit_resets_after_a_day(policyholder, connection):
    await backdate_column(connection, "upload_counters", "expires_at", timedelta(days=1))

    assert (await upload_attachment(policyholder, "a", bytes(3 * MEBIBYTE))).status_code == 204
