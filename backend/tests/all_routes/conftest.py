"""These tests derive their cases from the OpenAPI document, so they cover every new route."""

import pytest

from tests.support.api import read_json
from tests.support.statements import post_statement
from tests.support.submissions import create_submission
from tests.support.sync import create_blob, upload_attachment, upload_month


@pytest.fixture
async def resource_ids(api, mailbox_policyholder, visit, prescription):
    """The id of one resource of `policyholder` in each collection."""
    statement = read_json(await post_statement(api, mailbox_policyholder.policy_number))
    etag = (await create_blob(mailbox_policyholder)).headers["ETag"]
    await upload_month(mailbox_policyholder, etag)
    await upload_attachment(mailbox_policyholder, "x-ray", b"ciphertext")
    return {
        "/submissions": (await create_submission(mailbox_policyholder))["id"],
        "/statements": statement["id"],
        "/sync/attachments": "x-ray",
        "/visits": visit["id"],
        "/prescriptions": prescription["id"],
    }
