from datetime import timedelta

import pytest

from tests.support.database import backdate_column


@pytest.fixture
async def contract(api):
    return await api.save_contract("KV-4821-0937")


@pytest.fixture
async def letter(api, contract):
    return await api.request_letter(contract)


@pytest.fixture
def request_letter_next_day(api, connection):
    async def request_letter(contract):
        await backdate_column(connection, "letters", "queued_at", timedelta(hours=24))
        return await api.request_letter(contract)

    return request_letter
