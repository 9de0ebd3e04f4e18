from uuid import uuid4

import pytest

from tests.support.api import PASSWORD, read_error, read_json
from tests.support.database import count_rows


def submit_page(client, user_id, password=PASSWORD):
    return client.post("/delete-account", data={"userId": user_id, "password": password})


async def test_a_wrong_password_deletes_nothing(connection, delete_account):
    assert read_error(await delete_account("wrong")) == (403, "wrong_password")
    assert await count_rows(connection, "accounts") == 1


@pytest.mark.settings(throttle_identifier_limit=1)
async def test_password_attempts_are_limited(delete_account):
    await delete_account("wrong")

    assert read_error(await delete_account()) == (429, "too_many_attempts")


async def test_a_repeated_deletion_succeeds(delete_account):
    assert [(await delete_account()).status_code for _ in range(2)] == [204, 204]


async def test_other_phones_are_signed_out(api, policyholder, delete_account):
    other_phone = await api.add_device(policyholder)

    await delete_account()

    assert (await other_phone.client.get("/account")).status_code == 401
    assert (await api.refresh_session(other_phone.refresh_token)).status_code == 401


async def test_the_status_needs_no_session(client, policyholder, delete_account):
    body = {"accountId": read_json(await policyholder.client.get("/account"))["id"]}

    before = read_json(await client.post("/account/deletion/status", json=body))
    await delete_account()
    after = read_json(await client.post("/account/deletion/status", json=body))

    assert (before, after) == ({"isDeleted": False}, {"isDeleted": True})


async def test_an_account_that_a_restored_backup_lacks_is_not_deleted(client):
    response = await client.post("/account/deletion/status", json={"accountId": str(uuid4())})

    assert read_json(response) == {"isDeleted": False}


@pytest.mark.parametrize(
    ("query", "accept_language", "expected_title"),
    [
        ("", "en-GB,de;q=0.5", "Delete your Tilia account"),
        ("", "de-DE,en;q=0.5", "Ihr Tilia-Konto löschen"),
        ("?language=en", "de", "Delete your Tilia account"),
    ],
)
async def test_the_page_selects_its_language(client, query, accept_language, expected_title):
    headers = {"Accept-Language": accept_language}

    assert expected_title in (await client.get(f"/delete-account{query}", headers=headers)).text


async def test_the_page_deletes_a_locked_account(api, client, connection, policyholder):
    await api.set_account_status(policyholder.contract, "locked")

    response = await submit_page(client, f" {policyholder.user_id.lower()} ")

    assert "Your account is deleted" in response.text
    assert await count_rows(connection, "accounts") == 0


@pytest.mark.parametrize("password", ["wrong", ""])
async def test_the_page_refuses_a_wrong_password(client, connection, policyholder, password):
    response = await submit_page(client, policyholder.user_id, password)

    assert response.status_code == 403
    assert await count_rows(connection, "accounts") == 1


async def test_the_page_escapes_the_user_id(client):
    assert 'value="&#34;&gt;&lt;b&gt;"' in (await submit_page(client, '"><b>')).text


@pytest.mark.settings(throttle_identifier_limit=1)
async def test_the_page_shares_the_limit_of_the_sign_in(api, client, policyholder):
    await api.log_in(policyholder.user_id, "wrong")

    response = await submit_page(client, policyholder.user_id)

    assert response.status_code == 429
    assert "too many attempts" in response.text
