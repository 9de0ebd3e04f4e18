from uuid import uuid4

from tests.support.api import read_error
from tests.support.database import dump_database


async def test_letter_carries_the_contract_address(letter, contract):
    for field in ("givenName", "surname", "street", "postcode", "city"):
        assert letter[field] == contract[field]


async def test_access_data_has_no_lookalike_characters(letter):
    assert set(letter["userId"] + letter["activationCode"]).isdisjoint("0O1IL2Z5S6G8B")


async def test_letters_are_filtered_by_policy_number(api, contract, letter):
    await api.request_letter(await api.save_contract())

    assert await api.list_letters(contract) == [letter]


async def test_database_holds_no_plaintext_code(letter, connection):
    dump = await dump_database(connection)

    assert letter["activationCode"].replace("-", "").encode() not in dump.replace(b"-", b"")


async def test_dispatch_erases_the_readable_code(api, contract, letter, connection):
    await api.backoffice.post(f"/backoffice/letters/{letter['id']}/dispatch")

    assert await api.list_letters(contract) == []
    assert await connection.fetchval("SELECT encrypted_code FROM letters") is None


async def test_code_is_valid_after_dispatch(api, letter):
    await api.backoffice.post(f"/backoffice/letters/{letter['id']}/dispatch")

    assert (await api.activate_account(letter)).status_code == 200


async def test_dispatch_is_idempotent(backoffice, letter):
    path = f"/backoffice/letters/{letter['id']}/dispatch"
    await backoffice.post(path)

    assert (await backoffice.post(path)).status_code == 204


async def test_dispatch_rejects_an_unknown_letter(backoffice):
    response = await backoffice.post(f"/backoffice/letters/{uuid4()}/dispatch")

    assert read_error(response) == (404, "not_found")
