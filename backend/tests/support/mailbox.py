import json
import re
from uuid import uuid4

from httpx import URL

from tests.support.api import read_json
from tests.support.documents import PDF

EMAIL_ADDRESS = "hanna@example.org"


def read_body(message, subtype="plain"):
    return message.get_body([subtype]).get_content()


def extract_link(message):
    return URL(re.search(r"http\S+", read_body(message)).group())


async def update_mailbox(holder, **changes):
    return read_json(await holder.client.patch("/mailbox", json=changes))


async def confirm_email(client, message):
    return await client.post("/mailbox/confirm", data=dict(extract_link(message).params))


async def post_statement(api, policy_number, *, content=PDF, items=None, **fields):
    data = {
        "id": str(uuid4()),
        "policyNumber": policy_number,
        "title": "Benefit statement",
        "issuedAt": "2027-01-11",
        **fields,
    }
    if items is not None:
        data["reimbursementItems"] = json.dumps(items)
    return await api.backoffice.post("/backoffice/statements", data=data, files={"file": content})
