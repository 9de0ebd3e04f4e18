from base64 import urlsafe_b64encode
from uuid import UUID

import pytest

from tests.support.api import read_error, read_ids, read_json
from tests.support.submissions import create_submission


def build_cursor(timestamp):
    return urlsafe_b64encode(f'["{timestamp}","{UUID(int=0)}"]'.encode()).decode()


async def test_pages_cover_rows_with_equal_timestamps_once(policyholder, connection):
    ids = [(await create_submission(policyholder))["id"] for _ in range(4)]
    await connection.execute("UPDATE submissions SET created_at = now()")

    first_response = await policyholder.client.get("/submissions?limit=2")
    params = {"limit": 2, "cursor": read_json(first_response)["nextCursor"]}
    last_response = await policyholder.client.get("/submissions", params=params)

    assert sorted(read_ids(first_response) + read_ids(last_response)) == sorted(ids)
    assert read_json(last_response)["nextCursor"] is None


async def test_new_row_does_not_shift_the_next_page(policyholder):
    oldest, _ = [await create_submission(policyholder) for _ in range(2)]
    cursor = read_json(await policyholder.client.get("/submissions?limit=1"))["nextCursor"]
    await create_submission(policyholder)

    response = await policyholder.client.get("/submissions", params={"cursor": cursor})

    assert read_ids(response) == [oldest["id"]]


@pytest.mark.parametrize(
    "params",
    [
        {"limit": 0},
        {"limit": 101},
        {"cursor": "ü"},
        {"cursor": "e30="},
        {"cursor": build_cursor("yesterday")},
        {"cursor": build_cursor("0001-01-01T00:00:00+10:00")},
    ],
)
async def test_invalid_page_request_is_refused(policyholder, params):
    response = await policyholder.client.get("/submissions", params=params)

    assert read_error(response) == (422, "validation_failed")
