"""These tests derive their cases from the OpenAPI document, so they cover every new route."""

import pytest

from tests.support.api import read_json
from tests.support.statements import post_statement
from tests.support.submissions import create_submission
from tests.support.sync import create_blob


@pytest.fixture
async def resource_ids(api, mailbox_holder, visit, prescription):
    """The id of one resource of `holder` in each collection."""
    statement = read_json(await post_statement(api, mailbox_holder.policy_number))
    await create_blob(mailbox_holder)
    await mailbox_holder.client.put("/sync/attachments/x-ray", content=b"ciphertext")
    return {
        "/submissions": (await create_submission(mailbox_holder))["id"],
        "/statements": statement["id"],
        "/sync/attachments": "x-ray",
        "/visits": visit["id"],
        "/prescriptions": prescription["id"],
    }
