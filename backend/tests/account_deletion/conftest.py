import pytest

from tests.support.api import PASSWORD


@pytest.fixture
def delete_account(policyholder):
    return lambda password=PASSWORD: policyholder.client.post(
        "/account/deletion", json={"password": password}
    )
