from tests.support.api import read_error


async def test_refresh_of_a_locked_account_names_the_lock(api, policyholder):
    await api.set_account_status(policyholder.contract, "locked")

    response = await api.refresh_session(policyholder.refresh_token)

    assert read_error(response) == (401, "account_locked")


async def test_refresh_of_an_abroad_only_contract_names_the_type(api, policyholder):
    await api.save_contract(policyholder.policy_number, contractType="abroadOnly")

    response = await api.refresh_session(policyholder.refresh_token)

    assert read_error(response) == (401, "abroad_only")


async def test_revoked_token_does_not_reveal_a_lock(api, policyholder):
    await policyholder.client.delete("/session")
    await api.set_account_status(policyholder.contract, "locked")

    response = await api.refresh_session(policyholder.refresh_token)

    assert read_error(response) == (401, "invalid_token")


async def test_wrong_password_does_not_reveal_a_lock(api, policyholder):
    await api.set_account_status(policyholder.contract, "locked")

    response = await api.log_in(policyholder.user_id, "wrong")

    assert read_error(response) == (401, "invalid_credentials")


async def test_locked_account_gets_no_letter(api, policyholder):
    await api.set_account_status(policyholder.contract, "locked")

    assert read_error(await api.register_account(policyholder.contract)) == (403, "account_locked")


async def test_wrong_details_do_not_reveal_a_lock(api, policyholder):
    await api.set_account_status(policyholder.contract, "locked")

    response = await api.register_account(policyholder.contract, surname="Other")

    assert read_error(response) == (422, "contract_not_found")


async def test_unlock_of_an_active_account_keeps_its_sessions(api, policyholder):
    await api.set_account_status(policyholder.contract, "active")

    assert (await policyholder.client.get("/account")).status_code == 200
