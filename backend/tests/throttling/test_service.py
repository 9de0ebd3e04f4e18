import asyncio
from contextlib import nullcontext
from dataclasses import replace
from datetime import timedelta

import pytest
from httpx import ASGITransport

from tests.support.api import Api, build_contract, read_error
from tests.support.database import backdate_column
from tilia.errors import TooManyAttemptsError
from tilia.throttling.service import Throttle, get_address_key


async def attempt_registration(api, identifier):
    return await api.register_account(build_contract(policyNumber=identifier))


async def attempt_activation(api, identifier):
    return await api.activate_account({"userId": identifier, "activationCode": "WRONG"})


async def attempt_login(api, identifier):
    return await api.log_in(identifier, "wrong")


ATTEMPT_FUNCTIONS = [attempt_registration, attempt_activation, attempt_login]


@pytest.fixture
def create_api_at(app, api):
    return lambda host: Api(ASGITransport(app, client=(host, 1234)), api.base_url)


@pytest.fixture
def other_address_api(create_api_at):
    return create_api_at("127.0.0.2")


@pytest.mark.settings(throttle_identifier_limit=1, throttle_window_seconds=600)
@pytest.mark.parametrize("send_attempt", ATTEMPT_FUNCTIONS)
async def test_identifier_limit_spans_spellings(api, send_attempt):
    await send_attempt(api, "AC34")

    response = await send_attempt(api, "ac-34")

    assert read_error(response) == (429, "too_many_attempts")
    assert 0 < int(response.headers["Retry-After"]) <= 600


@pytest.mark.settings(throttle_identifier_limit=1)
@pytest.mark.parametrize("send_attempt", ATTEMPT_FUNCTIONS)
async def test_one_address_does_not_block_an_identifier_elsewhere(
    api, other_address_api, send_attempt
):
    for _ in range(12):
        await send_attempt(api, "AC34")

    assert (await send_attempt(other_address_api, "AC34")).status_code != 429


@pytest.mark.settings(throttle_identifier_limit=1)
@pytest.mark.parametrize("send_attempt", ATTEMPT_FUNCTIONS)
async def test_guesses_from_many_addresses_are_limited(api, create_api_at, send_attempt):
    for index in range(10):
        await send_attempt(create_api_at(f"192.0.2.{index}"), "AC34")

    assert read_error(await send_attempt(api, "AC34")) == (429, "too_many_attempts")


@pytest.mark.settings(throttle_identifier_limit=1)
@pytest.mark.parametrize(
    ("action", "expectation"),
    [("change_password", nullcontext()), ("confirm_email", pytest.raises(TooManyAttemptsError))],
)
async def test_only_the_email_limit_spans_addresses(app, action, expectation):
    throttle = Throttle(app.state.database, app.state.settings, app.state.cipher, "192.0.2.1")
    await throttle.record_attempt(action, "AC34")

    with expectation:
        await replace(throttle, address_key="192.0.2.2").record_attempt(action, "AC34")


@pytest.mark.settings(database_pool_size=1)
async def test_login_needs_one_connection_at_a_time(api, policyholder):
    assert (await api.log_in(policyholder.user_id)).status_code == 200


@pytest.mark.settings(throttle_address_limit=1)
@pytest.mark.parametrize("send_attempt", ATTEMPT_FUNCTIONS)
async def test_address_limit_spans_identifiers(api, send_attempt):
    await send_attempt(api, "FIRST")

    assert read_error(await send_attempt(api, "SECOND")) == (429, "too_many_attempts")


@pytest.mark.settings(throttle_address_limit=1, throttle_identifier_limit=1)
async def test_blocked_address_does_not_block_the_account(api, other_address_api, policyholder):
    await attempt_login(api, "FIRST")
    await attempt_login(api, policyholder.user_id)

    assert (await other_address_api.log_in(policyholder.user_id)).status_code == 200


@pytest.mark.settings(throttle_identifier_limit=2)
async def test_concurrent_attempts_do_not_exceed_the_limit(api):
    responses = await asyncio.gather(*(attempt_login(api, "AC34") for _ in range(5)))

    assert sorted(response.status_code for response in responses) == [401, 401, 429, 429, 429]


@pytest.mark.settings(throttle_identifier_limit=1, throttle_window_seconds=600)
async def test_blocked_attempts_do_not_extend_the_window(api, policyholder, connection):
    for _ in range(2):
        await attempt_login(api, policyholder.user_id)
        await backdate_column(connection, "throttle_counters", "expires_at", timedelta(seconds=300))

    assert (await api.log_in(policyholder.user_id)).status_code == 200


@pytest.mark.settings(throttle_identifier_limit=2)
async def test_successful_login_resets_the_identifier_counter(api, policyholder):
    await attempt_login(api, policyholder.user_id)
    await api.log_in(policyholder.user_id)

    assert (await api.log_in(policyholder.user_id)).status_code == 200


@pytest.mark.settings(throttle_identifier_limit=1)
async def test_activation_resets_the_login_counter(api):
    letter = await api.request_letter(await api.save_contract())
    await attempt_login(api, letter["userId"])

    await api.activate_account(letter)

    assert (await api.log_in(letter["userId"])).status_code == 200


@pytest.mark.parametrize(
    ("host", "expected_key"),
    [
        ("192.0.2.1", "192.0.2.1"),
        ("::ffff:192.0.2.1", "192.0.2.1"),
        ("2001:db8:0:1::5", "2001:db8:0:1::/64"),
    ],
)
def test_address_key_is_the_ipv4_address_or_ipv6_network(host, expected_key):
    assert get_address_key(host) == expected_key
