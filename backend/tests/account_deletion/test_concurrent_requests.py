import pytest

from tests.support.api import read_error
from tests.support.sync import create_blob
from tilia.sessions import dependencies


@pytest.fixture(autouse=True)
def delete_account_after_session_check(monkeypatch, delete_account):
    check_session = dependencies.check_session

    async def check_session_and_delete_account(*arguments):
        await check_session(*arguments)
        await delete_account()

    monkeypatch.setattr(dependencies, "check_session", check_session_and_delete_account)


@pytest.mark.parametrize("path", ["/account", "/mailbox"])
async def test_a_read_of_the_deleted_account_is_unauthorized(policyholder, path):
    assert read_error(await policyholder.client.get(path)) == (401, "invalid_token")


async def test_an_upload_for_the_deleted_account_is_unauthorized(policyholder):
    assert read_error(await create_blob(policyholder)) == (401, "invalid_token")
