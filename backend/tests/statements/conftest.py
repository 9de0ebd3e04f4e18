import pytest

from tests.support.api import read_json
from tests.support.statements import post_statement


@pytest.fixture
def create_statement(api, mailbox_policyholder):
    async def create_statement(**options):
        return read_json(await post_statement(api, mailbox_policyholder.policy_number, **options))

    return create_statement
