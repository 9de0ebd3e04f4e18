import pytest

from tests.support.api import read_ids, read_json
from tests.support.documents import PDF
from tests.support.events import record_event_types
from tests.support.submissions import create_submission, get_submission

ITEM = {"invoicedCents": 18550, "reimbursedCents": 14840}


async def mark_read(policyholder, statement):
    read_json(
        await policyholder.client.patch(f"/statements/{statement['id']}", json={"read": True})
    )


async def test_list_pages_by_issue_date_newest_first(policyholder, create_statement):
    newer = await create_statement(issuedAt="2027-01-11")
    older = await create_statement(issuedAt="2027-01-04")

    first_response = await policyholder.client.get("/statements?limit=1")
    params = {"cursor": read_json(first_response)["nextCursor"]}
    last_response = await policyholder.client.get("/statements", params=params)

    assert read_ids(first_response) + read_ids(last_response) == [newer["id"], older["id"]]


async def test_list_filters_by_year(policyholder, create_statement):
    await create_statement(issuedAt="2027-01-01")
    statement = await create_statement(issuedAt="2026-12-31")

    assert read_ids(await policyholder.client.get("/statements?year=2026")) == [statement["id"]]


@pytest.mark.parametrize("query", ["ÜBERSICHT", "uebersicht", "ubersicht", " märz  über", "3/2027"])
async def test_search_matches_the_title_as_typed(policyholder, create_statement, query):
    statement = await create_statement(title="Übersicht März (03/2027)")
    await create_statement(title="Leistungsabrechnung März")

    response = await policyholder.client.post("/statements/search", json={"query": query})

    assert read_ids(response) == [statement["id"]]


async def test_file_has_the_posted_bytes(policyholder, create_statement):
    statement = await create_statement()

    assert (await policyholder.client.get(f"/statements/{statement['id']}/file")).content == PDF


async def test_reading_lowers_the_unread_count(policyholder, create_statement):
    await create_statement()

    await mark_read(policyholder, await create_statement())

    assert read_json(await policyholder.client.get("/statements/summary"))["unreadCount"] == 1


async def test_repeated_reading_publishes_one_event(policyholder, connection, create_statement):
    statement = await create_statement()

    async with record_event_types(connection) as event_types:
        await mark_read(policyholder, statement)
        await mark_read(policyholder, statement)

    assert event_types == ["statementRead"]


@pytest.mark.parametrize(("items", "totals"), [([ITEM, ITEM], (37100, 29680)), ([], (None, None))])
async def test_statement_sums_its_items(policyholder, create_statement, items, totals):
    result = await create_statement(items=items)

    statement = read_json(await policyholder.client.get(f"/statements/{result['id']}"))
    assert (statement["invoicedCents"], statement["reimbursedCents"]) == totals


async def test_summary_sums_each_year(policyholder, create_statement):
    await create_statement(issuedAt="2026-12-31")
    await create_statement(issuedAt="2027-01-01", items=[ITEM])
    await create_statement(issuedAt="2027-01-02", items=[ITEM])

    years = read_json(await policyholder.client.get("/statements/summary"))["years"]

    names = ("year", "mailboxCount", "unreadCount", "invoicedCents", "reimbursedCents")
    assert [[totals[name] for name in names] for totals in years] == [
        [2027, 2, 2, 37100, 29680],
        [2026, 1, 1, 0, 0],
    ]


async def test_submission_sums_its_items_and_links_the_latest_statement(
    policyholder, create_statement
):
    submission = await create_submission(policyholder)
    linked_item = ITEM | {"submissionId": submission["id"]}
    await create_statement(items=[linked_item])
    latest = await create_statement(items=[linked_item, ITEM])

    reimbursement = (await get_submission(policyholder, submission))["reimbursement"]

    expected = {"invoicedCents": 37100, "reimbursedCents": 29680, "statementId": latest["id"]}
    assert reimbursement.items() >= expected.items()
