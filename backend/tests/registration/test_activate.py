import asyncio
from datetime import timedelta

import pytest

from tests.support.api import NEW_PASSWORD, read_error, read_json
from tests.support.database import backdate_column


async def test_activate_signs_in_to_an_active_account(api, letter):
    tokens = read_json(await api.activate_account(letter))

    account = read_json(await api.create_client(tokens["accessToken"]).get("/account"))
    assert account["status"] == "active"


async def test_activate_accepts_any_case_and_grouping(api, letter):
    response = await api.activate_account(
        letter,
        userId=" ".join(letter["userId"].lower()),
        activationCode=letter["activationCode"].lower().replace("-", "") + "\n",
    )

    assert response.status_code == 200


@pytest.mark.parametrize("overrides", [{"userId": "UNKNOWN"}, {"activationCode": "WRONG"}])
async def test_activate_rejects_wrong_access_data(api, letter, overrides):
    response = await api.activate_account(letter, **overrides)

    assert read_error(response) == (401, "invalid_activation_code")


@pytest.mark.parametrize("password", ["short1234", "only-letters", "1234567890", "a1" * 65])
async def test_activate_enforces_the_password_rule(api, letter, password):
    response = await api.activate_account(letter, password=password)

    assert read_error(response) == (422, "validation_failed")


@pytest.mark.parametrize("password", ["123456789a", "äöü 1234567", "пароль 12345"])
async def test_activate_accepts_letters_of_any_alphabet(api, letter, password):
    assert (await api.activate_account(letter, password=password)).status_code == 200


async def test_code_is_single_use(api, letter):
    await api.activate_account(letter)

    assert read_error(await api.activate_account(letter)) == (401, "invalid_activation_code")


async def test_concurrent_activations_succeed_once(api, letter):
    responses = await asyncio.gather(*(api.activate_account(letter) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [200, 401, 401, 401]


async def test_code_is_valid_after_29_days(api, letter, connection):
    await backdate_column(connection, "letters", "expires_at", timedelta(days=29))

    assert (await api.activate_account(letter)).status_code == 200


async def test_code_expires_after_30_days(api, letter, connection):
    await backdate_column(connection, "letters", "expires_at", timedelta(days=30))

    assert read_error(await api.activate_account(letter)) == (401, "activation_code_expired")


async def test_new_letter_invalidates_the_pending_code(
    api, contract, letter, request_letter_next_day
):
    await request_letter_next_day(contract)

    assert read_error(await api.activate_account(letter)) == (401, "invalid_activation_code")


async def test_recovery_replaces_the_password(api, policyholder, request_letter_next_day):
    letter = await request_letter_next_day(policyholder.contract)

    await api.activate_account(letter, password=NEW_PASSWORD)

    assert (await api.log_in(policyholder.user_id)).status_code == 401
    assert (await api.log_in(policyholder.user_id, NEW_PASSWORD)).status_code == 200


async def test_recovery_revokes_other_sessions(api, policyholder, request_letter_next_day):
    await api.activate_account(await request_letter_next_day(policyholder.contract))

    assert (await policyholder.client.get("/account")).status_code == 401


async def test_activate_does_not_unlock_an_account(api, contract, letter):
    await api.set_account_status(contract, "locked")

    assert read_error(await api.activate_account(letter)) == (403, "account_locked")


async def test_refused_activation_does_not_consume_the_code(api, contract, letter):
    await api.set_account_status(contract, "locked")
    await api.activate_account(letter)
    await api.set_account_status(contract, "active")

    assert (await api.activate_account(letter)).status_code == 200
