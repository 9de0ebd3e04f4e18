import asyncio
from datetime import timedelta

import pytest

from tests.support.database import backdate_column, count_rows
from tests.support.mailbox import EMAIL_ADDRESS, read_body, update_mailbox
from tests.support.statements import post_statement
from tests.support.submissions import (
    RECEIVED_DECISION,
    REJECTED_DECISION,
    create_submission,
    decide_submission,
)


async def trigger_statement_notice(api, policyholder):
    await post_statement(api, policyholder.policy_number, title="Oncology")


async def trigger_rejection_notice(api, policyholder):
    decision = REJECTED_DECISION | {"rejectReason": "Oncology"}
    await decide_submission(api, await create_submission(policyholder), decision)


for_each_notice = pytest.mark.parametrize(
    "trigger_notice", [trigger_statement_notice, trigger_rejection_notice]
)


@for_each_notice
async def test_notice_goes_to_the_verified_address(
    api, mailbox_policyholder, flush_outbox, trigger_notice
):
    await update_mailbox(mailbox_policyholder, email="pending@example.org")
    await flush_outbox()

    await trigger_notice(api, mailbox_policyholder)

    assert [message["To"] for message in await flush_outbox()] == [EMAIL_ADDRESS]


@for_each_notice
async def test_notice_has_no_health_data(api, mailbox_policyholder, flush_outbox, trigger_notice):
    await trigger_notice(api, mailbox_policyholder)

    [message] = await flush_outbox()
    assert "Oncology" not in message["Subject"] + read_body(message) + read_body(message, "html")


async def test_notice_uses_the_account_language(api, mailbox_policyholder, flush_outbox):
    await mailbox_policyholder.client.patch("/account", json={"language": "de"})

    await trigger_statement_notice(api, mailbox_policyholder)

    [message] = await flush_outbox()
    assert "Öffnen Sie die Tilia-App" in read_body(message)
    assert "Öffnen Sie die Tilia-App" in read_body(message, "html")


@pytest.mark.parametrize(
    ("trigger_notice", "setting"),
    [
        (trigger_statement_notice, "enabled"),
        (trigger_statement_notice, "notifyOnStatement"),
        (trigger_rejection_notice, "enabled"),
        (trigger_rejection_notice, "notifyOnRejection"),
    ],
)
async def test_disabled_setting_suppresses_the_notice(
    api, mailbox_policyholder, flush_outbox, trigger_notice, setting
):
    await update_mailbox(mailbox_policyholder, **{setting: False})

    await trigger_notice(api, mailbox_policyholder)

    assert await flush_outbox() == []


async def test_unconfirmed_address_gets_no_notice(api, policyholder, flush_outbox):
    await update_mailbox(policyholder, enabled=True, email=EMAIL_ADDRESS)
    await flush_outbox()

    await trigger_statement_notice(api, policyholder)

    assert await flush_outbox() == []


async def test_received_submission_causes_no_notice(api, mailbox_policyholder, flush_outbox):
    await decide_submission(api, await create_submission(mailbox_policyholder), RECEIVED_DECISION)

    assert await flush_outbox() == []


async def test_disabling_the_mailbox_stops_a_queued_notice(api, mailbox_policyholder, flush_outbox):
    await trigger_statement_notice(api, mailbox_policyholder)

    await update_mailbox(mailbox_policyholder, enabled=False)

    assert await flush_outbox() == []


async def test_superseded_confirmation_is_not_sent(policyholder, flush_outbox):
    await update_mailbox(policyholder, email="typo@example.org")

    await update_mailbox(policyholder, email=EMAIL_ADDRESS)

    assert [message["To"] for message in await flush_outbox()] == [EMAIL_ADDRESS]


async def test_expired_confirmation_is_not_sent(policyholder, connection, flush_outbox):
    await update_mailbox(policyholder, email=EMAIL_ADDRESS)

    await backdate_column(connection, "mailboxes", "token_expires_at", timedelta(hours=24))

    assert await flush_outbox() == []


async def test_domain_with_an_umlaut_is_reached_without_smtputf8(policyholder, flush_outbox):
    await update_mailbox(policyholder, email="hanna@müller.example.org")

    [message] = await flush_outbox()
    assert message["To"] == "hanna@xn--mller-kva.example.org"


async def test_smtp_outage_delays_the_notice(api, mailbox_policyholder, smtp_server, flush_outbox):
    smtp_server.is_available = False
    await trigger_statement_notice(api, mailbox_policyholder)
    assert await flush_outbox() == []

    smtp_server.is_available = True

    assert len(await flush_outbox()) == 1


async def test_refused_recipient_does_not_block_the_queue(
    policyholder, other_policyholder, smtp_server, flush_outbox
):
    smtp_server.refused_recipients.add("refused@example.org")
    await update_mailbox(other_policyholder, email="refused@example.org")
    await update_mailbox(policyholder, email=EMAIL_ADDRESS)

    assert [message["To"] for message in await flush_outbox()] == [EMAIL_ADDRESS]


async def test_unreadable_row_does_not_block_the_queue(
    policyholder, other_policyholder, connection, flush_outbox
):
    await update_mailbox(other_policyholder, email="other@example.org")
    await connection.execute("UPDATE outbox_emails SET encrypted_token = 'corrupt'")
    await update_mailbox(policyholder, email=EMAIL_ADDRESS)

    assert [message["To"] for message in await flush_outbox()] == [EMAIL_ADDRESS]


async def test_refused_email_is_retried_later(policyholder, smtp_server, connection, flush_outbox):
    smtp_server.refused_recipients.add(EMAIL_ADDRESS)
    await update_mailbox(policyholder, email=EMAIL_ADDRESS)
    await flush_outbox()
    smtp_server.refused_recipients.clear()

    await backdate_column(connection, "outbox_emails", "due_at", timedelta(minutes=1))

    assert len(await flush_outbox()) == 1


@pytest.mark.parametrize(("refusal_count", "expected_row_count"), [(29, 1), (30, 0)])
async def test_email_is_discarded_after_30_refusals(
    api,
    mailbox_policyholder,
    smtp_server,
    connection,
    flush_outbox,
    refusal_count,
    expected_row_count,
):
    smtp_server.refused_recipients.add(EMAIL_ADDRESS)
    await trigger_statement_notice(api, mailbox_policyholder)

    for _ in range(refusal_count):
        await flush_outbox()
        await backdate_column(connection, "outbox_emails", "due_at", timedelta(hours=6))

    assert await count_rows(connection, "outbox_emails") == expected_row_count


async def test_concurrent_jobs_send_each_email_once(api, mailbox_policyholder, flush_outbox):
    for _ in range(6):
        await trigger_statement_notice(api, mailbox_policyholder)

    batches = await asyncio.gather(flush_outbox(), flush_outbox(), flush_outbox())

    message_ids = [message["Message-ID"] for batch in batches for message in batch]
    assert len(message_ids) == len(set(message_ids)) == 6
