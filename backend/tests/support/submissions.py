from uuid import uuid4

from tests.support.api import read_json
from tests.support.documents import JPEG

REJECTED_DECISION = {"status": "rejected", "rejectReason": "Page 2 is unreadable"}
RECEIVED_DECISION = {"status": "received"}


async def upload_submission(policyholder, pages=(JPEG,), **fields):
    return await policyholder.client.post(
        "/submissions",
        data={"id": str(uuid4()), "type": "invoice", **fields},
        files=[("pages", ("page", content)) for content in pages],
    )


async def create_submission(policyholder, pages=(JPEG,), **fields):
    return read_json(await upload_submission(policyholder, pages, **fields))


async def get_submission(policyholder, submission):
    return read_json(await policyholder.client.get(f"/submissions/{submission['id']}"))


async def decide_submission(api, submission, decision):
    return await api.backoffice.patch(f"/backoffice/submissions/{submission['id']}", json=decision)


async def download_pages(policyholder, submission):
    path = f"/submissions/{submission['id']}/files"
    return [
        (await policyholder.client.get(f"{path}/{file['index']}")).content
        for file in submission["files"]
    ]


async def update_submission(policyholder, submission, **changes):
    return read_json(
        await policyholder.client.patch(f"/submissions/{submission['id']}", json=changes)
    )
