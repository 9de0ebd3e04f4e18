"""One row that fails decryption or validation fails neither its list nor its job."""

from uuid import UUID

from tests.support.api import read_ids, read_json
from tests.support.visits import IN_CALL_VISIT_FIELDS, get_visit, request_visit, run_visit_poll
from tilia.partner.polling import MAX_CONCURRENT_POLL_COUNT


async def replace_content(connection, table, row_id, encrypted_content=b"corrupt"):
    query = f"UPDATE {table} SET encrypted_content = $1 WHERE id = $2"
    await connection.execute(query, encrypted_content, row_id)


async def test_letter_list_omits_a_letter_with_another_rows_ciphertext(api, connection):
    letter, damaged_letter = [await api.request_letter(await api.save_contract()) for _ in range(2)]
    await connection.execute(
        "UPDATE letters SET encrypted_code = (SELECT encrypted_code FROM letters WHERE id = $1)"
        " WHERE id = $2",
        letter["id"],
        damaged_letter["id"],
    )

    assert read_ids(await api.backoffice.get("/backoffice/letters")) == [letter["id"]]


async def test_visit_list_omits_a_visit_that_fails_validation(app, policyholder, visit, connection):
    other_visit = read_json(await request_visit(policyholder))
    encrypted_content = app.state.cipher.encrypt_text("{}", UUID(visit["id"]))
    await replace_content(connection, "visits", visit["id"], encrypted_content)

    assert read_ids(await policyholder.client.get("/visits")) == [other_visit["id"]]


async def test_omitted_row_is_logged_with_its_id(policyholder, prescription, connection, caplog):
    await replace_content(connection, "prescriptions", prescription["id"])

    read_json(await policyholder.client.get("/prescriptions"))

    assert f"row_id={prescription['id']} is unreadable" in caplog.text


async def test_cursor_continues_after_an_omitted_row(policyholder, visit, connection):
    newest_visit = read_json(await request_visit(policyholder))
    await replace_content(connection, "visits", newest_visit["id"])
    cursor = read_json(await policyholder.client.get("/visits?limit=1"))["nextCursor"]

    response = await policyholder.client.get("/visits", params={"cursor": cursor, "limit": 1})

    assert read_ids(response) == [visit["id"]]


async def test_visit_opens_without_its_unreadable_prescription(
    policyholder, visit, prescription, connection
):
    await replace_content(connection, "prescriptions", prescription["id"])

    assert (await get_visit(policyholder, visit))["prescriptions"] == []


async def test_poll_continues_after_unreadable_visits(app, policyholder, partner, connection):
    for _ in range(MAX_CONCURRENT_POLL_COUNT):
        await replace_content(
            connection, "visits", read_json(await request_visit(policyholder))["id"]
        )
    visit = read_json(await request_visit(policyholder))
    partner.visits[visit["id"]].update(IN_CALL_VISIT_FIELDS)

    await run_visit_poll(app)

    assert (await get_visit(policyholder, visit))["status"] == "inCall"
