import pytest

from tests.support.api import read_json
from tests.support.documents import PDF
from tests.support.submissions import REJECTED_DECISION, create_submission, decide_submission


@pytest.fixture
async def rejected_submission(api, policyholder):
    submission = await create_submission(policyholder, [PDF])
    return read_json(await decide_submission(api, submission, REJECTED_DECISION))
