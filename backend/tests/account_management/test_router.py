import pytest

from tests.support.api import NEW_PASSWORD, PASSWORD, read_error, read_json


async def change_password(policyholder, current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return await policyholder.client.post("/account/password", json=body)


async def test_account_includes_the_contract(policyholder):
    account = read_json(await policyholder.client.get("/account"))

    assert account.items() >= policyholder.contract.items()
    assert account["userId"] == policyholder.user_id


async def test_language_is_saved(policyholder):
    await policyholder.client.patch("/account", json={"language": "de"})

    assert read_json(await policyholder.client.get("/account"))["language"] == "de"


async def test_change_password_replaces_the_password(api, policyholder):
    await change_password(policyholder)

    assert (await api.log_in(policyholder.user_id, PASSWORD)).status_code == 401
    assert (await api.log_in(policyholder.user_id, NEW_PASSWORD)).status_code == 200


async def test_change_password_signs_out_only_other_devices(api, policyholder):
    other_device = await api.add_device(policyholder)

    await change_password(policyholder)

    assert (await policyholder.client.get("/account")).status_code == 200
    assert (await other_device.client.get("/account")).status_code == 401


async def test_change_password_requires_the_current_password(policyholder):
    assert read_error(await change_password(policyholder, "wrong")) == (403, "wrong_password")


async def test_change_password_refuses_the_current_password(policyholder):
    body = {"currentPassword": PASSWORD, "newPassword": PASSWORD}

    response = await policyholder.client.post("/account/password", json=body)

    assert read_error(response) == (422, "password_unchanged")


async def test_repeated_change_reports_that_the_new_password_is_set(policyholder):
    await change_password(policyholder)

    assert read_error(await change_password(policyholder)) == (422, "password_unchanged")


@pytest.mark.settings(throttle_identifier_limit=1)
async def test_change_password_is_throttled(policyholder):
    await change_password(policyholder, "wrong")

    assert read_error(await change_password(policyholder)) == (429, "too_many_attempts")


async def test_lock_takes_effect_on_the_next_request(api, policyholder):
    await api.set_account_status(policyholder.contract, "locked")

    assert (await policyholder.client.get("/account")).status_code == 401
    assert (await api.refresh_session(policyholder.refresh_token)).status_code == 401


async def test_locked_account_cannot_log_in(api, policyholder):
    await api.set_account_status(policyholder.contract, "locked")

    assert read_error(await api.log_in(policyholder.user_id)) == (403, "account_locked")


async def test_unlock_requires_a_new_login(api, policyholder):
    await api.set_account_status(policyholder.contract, "locked")

    await api.set_account_status(policyholder.contract, "active")

    assert (await policyholder.client.get("/account")).status_code == 401
    assert (await api.log_in(policyholder.user_id)).status_code == 200


async def test_unlock_returns_an_account_without_password_to_lettered(api):
    contract = await api.save_contract()
    await api.register_account(contract)
    await api.set_account_status(contract, "locked")

    account = await api.set_account_status(contract, "active")

    assert account["status"] == "lettered"


async def test_unregistered_contract_has_no_account(api):
    contract = await api.save_contract()

    response = await api.backoffice.get(f"/backoffice/accounts/{contract['policyNumber']}")

    assert read_error(response) == (404, "not_found")


async def test_account_is_found_by_a_policy_number_with_a_slash(api, policyholder):
    contract = {"policyNumber": policyholder.policy_number.replace("-", "%2F")}

    assert await api.get_account_status(contract) == "active"
