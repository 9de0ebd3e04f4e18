import asyncio
import time
import unicodedata
from datetime import timedelta

import jwt
import pytest

from tests.support.api import PASSWORD, read_error, read_json
from tests.support.database import backdate_column, dump_database
from tests.support.environment import JWT_SECRET

SIGNING_KEY = jwt.Key.load(JWT_SECRET, "HS256")


def decode_claims(access_token):
    return jwt.decode(access_token, SIGNING_KEY, algorithms=["HS256"])


async def test_login_accepts_the_user_id_in_any_case_and_grouping(api, policyholder):
    assert (await api.log_in("-".join(policyholder.user_id.lower()))).status_code == 200


async def test_login_does_not_reveal_whether_the_user_id_exists(api, policyholder):
    wrong_password_response = await api.log_in(policyholder.user_id, "wrong")
    unknown_user_response = await api.log_in("UNKNOWN")

    assert read_error(wrong_password_response) == (401, "invalid_credentials")
    assert unknown_user_response.json() == wrong_password_response.json()


async def test_login_rejects_an_account_before_activation(api):
    letter = await api.request_letter(await api.save_contract())

    assert read_error(await api.log_in(letter["userId"])) == (401, "invalid_credentials")


async def test_login_ignores_the_unicode_composition_of_the_password(api):
    letter = await api.request_letter(await api.save_contract())
    await api.activate_account(letter, password="Lindenblüte42")

    response = await api.log_in(letter["userId"], unicodedata.normalize("NFD", "Lindenblüte42"))

    assert response.status_code == 200


async def test_contract_change_to_abroad_only_ends_access(api, policyholder):
    await api.save_contract(policyholder.policy_number, contractType="abroadOnly")

    assert (await policyholder.client.get("/account")).status_code == 401
    assert read_error(await api.log_in(policyholder.user_id)) == (422, "abroad_only")


@pytest.mark.usefixtures("policyholder")
async def test_password_is_hashed_with_argon2id(connection):
    password_hash = await connection.fetchval("SELECT password_hash FROM accounts")

    assert password_hash.startswith("$argon2id$")


async def test_database_holds_no_plaintext_credentials(policyholder, connection):
    dump = await dump_database(connection)

    assert PASSWORD.encode() not in dump
    assert policyholder.refresh_token.encode() not in dump


async def test_access_token_lasts_15_minutes(api, policyholder):
    start_time = int(time.time())

    device = await api.add_device(policyholder)

    assert start_time <= decode_claims(device.access_token)["exp"] - 15 * 60 <= time.time()


@pytest.mark.parametrize(
    ("claim_overrides", "key", "algorithm"),
    [
        ({"exp": 1}, SIGNING_KEY, "HS256"),
        ({}, jwt.Key.load("x" * 32, "HS256"), "HS256"),
        ({}, None, "none"),
    ],
    ids=["expired", "wrong secret", "unsigned"],
)
async def test_invalid_access_token_is_refused(api, policyholder, claim_overrides, key, algorithm):
    token = jwt.encode(decode_claims(policyholder.access_token) | claim_overrides, key, algorithm)

    assert read_error(await api.create_client(token).get("/account")) == (401, "invalid_token")


async def test_refresh_rotates_the_tokens(api, policyholder):
    tokens = read_json(await api.refresh_session(policyholder.refresh_token))

    assert tokens["refreshToken"] != policyholder.refresh_token
    assert (await api.create_client(tokens["accessToken"]).get("/account")).status_code == 200


async def test_refresh_can_be_repeated_after_lost_responses(api, policyholder):
    await api.refresh_session(policyholder.refresh_token)
    await api.refresh_session(policyholder.refresh_token)

    tokens = read_json(await api.refresh_session(policyholder.refresh_token))

    assert (await api.refresh_session(tokens["refreshToken"])).status_code == 200


async def test_concurrent_refreshes_return_the_same_token(api, policyholder):
    responses = await asyncio.gather(
        *(api.refresh_session(policyholder.refresh_token) for _ in range(3))
    )

    assert len({read_json(response)["refreshToken"] for response in responses}) == 1


async def test_refresh_token_is_invalid_once_its_successor_is_used(api, policyholder):
    tokens = read_json(await api.refresh_session(policyholder.refresh_token))
    await api.refresh_session(tokens["refreshToken"])

    assert read_error(await api.refresh_session(policyholder.refresh_token)) == (
        401,
        "invalid_token",
    )


async def test_session_expires_after_180_idle_days(api, policyholder, connection):
    await backdate_column(connection, "device_sessions", "expires_at", timedelta(days=180))

    assert (await api.refresh_session(policyholder.refresh_token)).status_code == 401


async def test_sign_out_revokes_both_tokens(api, policyholder):
    await policyholder.client.delete("/session")

    assert (await policyholder.client.get("/account")).status_code == 401
    assert (await api.refresh_session(policyholder.refresh_token)).status_code == 401


async def test_sign_out_keeps_other_devices_signed_in(api, policyholder):
    other_device = await api.add_device(policyholder)

    await policyholder.client.delete("/session")

    assert (await other_device.client.get("/account")).status_code == 200
