"""One row that fails decryption or validation fails neither its list nor its job."""

from datetime import timedelta
from uuid import UUID

from tests.support.api import read_ids, read_json
from tests.support.database import backdate_column
from tests.support.partner import SLOT
from tests.support.visits import IN_CALL_VISIT_FIELDS, get_visit, request_visit, run_visit_poll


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
    other_visit = read_json(await request_visit(policyholder, mode="scheduled", slotAt=SLOT))
    encrypted_content = app.state.cipher.encrypt_text("{}", UUID(visit["id"]))
    await replace_content(connection, "visits", visit["id"], encrypted_content)

    assert read_ids(await policyholder.client.get("/visits")) == [other_visit["id"]]


async def test_omitted_row_is_logged_with_its_id(policyholder, prescription, connection, caplog):
    await replace_content(connection, "prescriptions", prescription["id"])

    read_json(await policyholder.client.get("/prescriptions"))

    assert f"row_id={prescription['id']} is unreadable" in caplog.text


async def test_cursor_continues_after_an_omitted_row(policyholder, visit, connection):
    newest_visit = read_json(await request_visit(policyholder, mode="scheduled", slotAt=SLOT))
    await replace_content(connection, "visits", newest_visit["id"])
    cursor = read_json(await policyholder.client.get("/visits?limit=1"))["nextCursor"]

    response = await policyholder.client.get("/visits", params={"cursor": cursor, "limit": 1})

    assert read_ids(response) == [visit["id"]]


async def test_visit_opens_without_its_unreadable_prescription(
    policyholder, visit, prescription, connection
):
    await replace_content(connection, "prescriptions", prescription["id"])

    assert (await get_visit(policyholder, visit))["prescriptions"] == []


async def test_poll_continues_after_an_unreadable_visit(
    app, policyholder, other_policyholder, visit, partner, connection
):
    damaged_visit = read_json(await request_visit(other_policyholder))
    await replace_content(connection, "visits", damaged_visit["id"])
    partner.visits[visit["id"]].update(IN_CALL_VISIT_FIELDS)

    await run_visit_poll(app)

    assert (await get_visit(policyholder, visit))["status"] == "inCall"


async def test_unreadable_visit_stops_blocking_a_new_one_after_its_timeout(
    app, policyholder, visit, connection
):
    await replace_content(connection, "visits", visit["id"])
    await backdate_column(connection, "visits", "created_at", timedelta(hours=4))

    await run_visit_poll(app)

    assert (await request_visit(policyholder)).status_code == 201
