import json
from uuid import uuid4

from tests.support.documents import PDF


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
