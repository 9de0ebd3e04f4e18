from datetime import timedelta

import pytest
from fastapi import Response

from tests.support.api import PASSWORD, read_ids, read_json
from tests.support.database import backdate_column, count_rows, dump_database
from tests.support.documents import list_stored_files
from tests.support.mailbox import EMAIL_ADDRESS, update_mailbox
from tests.support.statements import post_statement
from tests.support.submissions import REJECTED_DECISION, decide_submission
from tests.support.sync import create_blob, upload_attachment, upload_month
from tests.support.visits import IN_CALL_VISIT_FIELDS, request_visit
from tilia.cleanup import delete_expired_data
from tilia.database import Base
from tilia.visits.cancellations import create_cancellation_poller

ALL_TABLES = set(Base.metadata.tables)
SERVER_TABLES = {"installation", "encryption_keys"}
INSURER_TABLES = {
    "contracts",
    "submissions",
    "submission_files",
    "statement_deliveries",
    "postal_items",
}


async def list_used_tables(connection):
    return {table for table in ALL_TABLES if await count_rows(connection, table)}


@pytest.fixture
def run_jobs(app, connection):
    async def run_jobs():
        """Run the cancellations and the clean-up as they would two hours later."""
        for table, column in [
            ("orphaned_files", "expires_at"),
            ("throttle_counters", "expires_at"),
            ("visit_cancellations", "next_poll_at"),
        ]:
            await backdate_column(connection, table, column, timedelta(hours=2))
        state = app.state
        await create_cancellation_poller(
            state.database, state.partner, state.settings
        ).poll_due_rows()
        await delete_expired_data(app.state.database, app.state.storage)

    return run_jobs


def build_items(submission):
    return [{"submissionId": submission["id"], "invoicedCents": 900, "reimbursedCents": 700}]


@pytest.fixture
async def used_account(api, mailbox_policyholder, prescription, submission):
    """The account of `policyholder`, after it has used every feature."""
    policyholder = mailbox_policyholder
    read_json(await post_statement(api, policyholder.policy_number, items=build_items(submission)))
    await update_mailbox(policyholder, enabled=False)
    read_json(await post_statement(api, policyholder.policy_number, items=build_items(submission)))
    await upload_month(policyholder, (await create_blob(policyholder)).headers["ETag"])
    for name in ("x-ray", "letter"):
        await upload_attachment(policyholder, name)
    await policyholder.client.delete("/sync/attachments/letter")
    read_json(await request_visit(policyholder))
    return read_json(await policyholder.client.get("/account"))


async def test_the_used_account_has_rows_in_every_table(connection, used_account):
    """A new table fails this until `used_account` fills it, so the next tests cover it."""
    assert ALL_TABLES - await list_used_tables(connection) == {
        "visit_cancellations",
        "deleted_accounts",
    }


async def test_only_the_tables_of_the_insurer_keep_rows(
    connection, used_account, delete_account, run_jobs
):
    await delete_account()
    await run_jobs()

    assert await list_used_tables(connection) == SERVER_TABLES | INSURER_TABLES | {
        "deleted_accounts"
    }


async def test_only_the_submitted_files_stay(
    storage_directory, connection, used_account, delete_account, run_jobs
):
    rows = await connection.fetch("SELECT file_key FROM submission_files")

    await delete_account()
    await run_jobs()

    stored_names = {path.name for path in list_stored_files(storage_directory)}
    assert stored_names == {row["file_key"].hex for row in rows}


async def test_no_identifier_of_the_account_stays(
    connection, used_account, delete_account, run_jobs
):
    await delete_account()
    await run_jobs()

    dump = await dump_database(connection)
    for value in (used_account["id"], used_account["userId"], EMAIL_ADDRESS):
        assert value.encode() not in dump


async def test_another_account_keeps_its_data(connection, used_account, other_policyholder):
    used_tables = await list_used_tables(connection)

    await other_policyholder.client.post("/account/deletion", json={"password": PASSWORD})

    assert await count_rows(connection, "accounts") == 1
    assert await list_used_tables(connection) == used_tables | {"deleted_accounts"}


async def test_the_back_office_still_lists_a_submission(
    backoffice, policyholder, submission, delete_account
):
    await delete_account()

    params = {"policyNumber": policyholder.policy_number}
    response = await backoffice.get("/backoffice/submissions", params=params)

    assert read_ids(response) == [submission["id"]]


async def test_the_back_office_still_downloads_a_submission(backoffice, submission, delete_account):
    await delete_account()

    response = await backoffice.get(f"/backoffice/submissions/{submission['id']}/files/0")

    assert response.status_code == 200


async def test_the_back_office_still_rejects_a_submission(api, submission, delete_account):
    await delete_account()

    response = await decide_submission(api, submission, REJECTED_DECISION)

    assert read_json(response)["status"] == "rejected"


async def test_a_later_statement_for_a_submission_goes_by_post(
    api, mailbox_policyholder, submission, delete_account
):
    await delete_account()

    response = await post_statement(
        api, mailbox_policyholder.policy_number, items=build_items(submission)
    )

    assert read_json(response)["delivery"] == "post"


async def test_a_new_account_of_the_contract_sees_its_submissions(
    api, policyholder, submission, delete_account
):
    await delete_account()

    tokens = read_json(await api.activate_account(await api.request_letter(policyholder.contract)))

    client = api.create_client(tokens["accessToken"])
    assert read_ids(await client.get("/submissions")) == [submission["id"]]


async def test_a_new_account_learns_that_a_submission_had_a_statement(
    api, mailbox_policyholder, submission, delete_account
):
    policyholder = mailbox_policyholder
    read_json(await post_statement(api, policyholder.policy_number, items=build_items(submission)))
    cursor = read_json(await policyholder.client.get("/submissions/changes"))["endCursor"]
    await delete_account()

    tokens = read_json(await api.activate_account(await api.request_letter(policyholder.contract)))

    client = api.create_client(tokens["accessToken"])
    [item] = read_json(await client.get("/submissions/changes", params={"cursor": cursor}))["items"]
    assert item["reimbursement"] is None
    assert item["postalStatementOn"] is not None


async def test_a_visit_is_cancelled_after_an_outage(partner, visit, delete_account, run_jobs):
    partner.fixed_response = Response(status_code=503)
    assert (await delete_account()).status_code == 204
    await run_jobs()
    partner.fixed_response = None

    await run_jobs()

    assert partner.visits[visit["id"]]["status"] == "cancelled"


async def test_a_started_call_ends_the_cancellation(
    connection, partner, visit, delete_account, run_jobs
):
    await delete_account()
    partner.visits[visit["id"]].update(IN_CALL_VISIT_FIELDS)

    await run_jobs()

    assert await count_rows(connection, "visit_cancellations") == 0


async def test_a_visit_booked_during_the_deletion_is_cancelled(
    app, monkeypatch, partner, policyholder, delete_account, run_jobs
):
    create_visit = app.state.partner.create_visit

    async def delete_account_and_create_visit(*arguments):
        await delete_account()
        return await create_visit(*arguments)

    monkeypatch.setattr(app.state.partner, "create_visit", delete_account_and_create_visit)

    await request_visit(policyholder)
    await run_jobs()

    assert [visit["status"] for visit in partner.visits.values()] == ["cancelled"]


async def test_an_unconfirmed_booking_is_cancelled(partner, policyholder, delete_account, run_jobs):
    partner.is_dropping_responses = True
    await request_visit(policyholder)
    partner.is_dropping_responses = False
    await delete_account()

    await run_jobs()

    assert [visit["status"] for visit in partner.visits.values()] == ["cancelled"]


@pytest.mark.parametrize(("minute_count", "expected_count"), [(9, 1), (10, 0)])
async def test_a_booking_that_never_arrived_is_looked_up_for_ten_minutes(
    connection, partner, policyholder, delete_account, run_jobs, minute_count, expected_count
):
    partner.fixed_response = Response(status_code=503)
    await request_visit(policyholder)
    partner.fixed_response = None
    await delete_account()
    age = timedelta(minutes=minute_count)
    await backdate_column(connection, "visit_cancellations", "created_at", age)

    await run_jobs()

    assert await count_rows(connection, "visit_cancellations") == expected_count
    assert partner.visits == {}
