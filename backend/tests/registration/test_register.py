import asyncio

import pytest

from tests.support.api import read_error, read_json
from tests.support.database import count_rows


async def test_register_sets_a_new_account_to_lettered(api, contract):
    registration = read_json(await api.register_account(contract))

    assert registration["isNewLetter"] is True
    assert await api.get_account_status(contract) == "lettered"


@pytest.mark.parametrize(
    "overrides",
    [
        {"surname": "GROESSER "},
        {"policyNumber": " kv 4821/0937"},
        {"policyNumber": "KV48210937"},
        {"policyNumber": "\u2068KV ٤٨٢١ ٠٩٣٧\u2069"},
        {"surname": "Dr. Größer"},
        {"postcode": " 01097 "},
        {"postcode": "D-01097"},
        {"postcode": "\u200f\u0660\u0661\u0660\u0669\u0667"},
    ],
)
async def test_register_accepts_details_as_typed(api, contract, overrides):
    assert (await api.register_account(contract, **overrides)).status_code == 200


@pytest.mark.parametrize(
    "overrides",
    [{"surname": "Groß"}, {"birthDate": "1984-06-15"}, {"postcode": "01099"}, {"postcode": "1097"}],
)
async def test_register_does_not_reveal_the_mismatching_field(api, contract, overrides):
    unknown_policy_response = await api.register_account(contract, policyNumber="KV-0")

    response = await api.register_account(contract, **overrides)

    assert read_error(response) == (422, "contract_not_found")
    assert response.json() == unknown_policy_response.json()


@pytest.mark.parametrize(("stored", "typed"), [("6020", "A-6020"), ("6291 AB", "6291ab")])
async def test_register_accepts_a_foreign_postcode(api, stored, typed):
    contract = await api.save_contract(postcode=stored)

    read_json(await api.register_account(contract, postcode=typed))

    assert [letter["postcode"] for letter in await api.list_letters(contract)] == [stored]


@pytest.mark.parametrize("postcode", ["", "01", "Dresden", "01097 Dresden", "01097\0", 1097])
async def test_register_rejects_a_malformed_postcode(api, contract, postcode):
    response = await api.register_account(contract, postcode=postcode)

    assert read_error(response) == (422, "validation_failed")


async def test_register_rejects_abroad_only_contract(api, connection):
    contract = await api.save_contract(contractType="abroadOnly")

    assert read_error(await api.register_account(contract)) == (422, "abroad_only")
    assert await count_rows(connection, "accounts") == 0


async def test_register_reveals_the_contract_type_only_after_a_match(api):
    contract = await api.save_contract(contractType="abroadOnly")

    response = await api.register_account(contract, surname="Other")

    assert read_error(response) == (422, "contract_not_found")


async def test_register_keeps_the_letter_for_24_hours(api, contract, letter):
    registration = read_json(await api.register_account(contract))

    assert registration == {"isNewLetter": False, "letterQueuedAt": letter["queuedAt"]}
    assert await api.list_letters(contract) == [letter]


async def test_concurrent_registrations_queue_one_letter(api, contract):
    responses = await asyncio.gather(*(api.register_account(contract) for _ in range(5)))

    assert [read_json(response)["isNewLetter"] for response in responses].count(True) == 1


async def test_registering_again_keeps_the_status(api, policyholder, request_letter_next_day):
    await request_letter_next_day(policyholder.contract)

    assert await api.get_account_status(policyholder.contract) == "active"


async def test_registering_again_keeps_the_user_id(policyholder, request_letter_next_day):
    letter = await request_letter_next_day(policyholder.contract)

    assert letter["userId"] == policyholder.user_id


async def test_registering_again_keeps_the_password(api, policyholder, request_letter_next_day):
    await request_letter_next_day(policyholder.contract)

    assert (await api.log_in(policyholder.user_id)).status_code == 200
