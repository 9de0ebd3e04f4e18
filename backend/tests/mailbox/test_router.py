from datetime import UTC, datetime, timedelta

import pytest

from tests.support.api import read_error, read_json
from tests.support.database import backdate_column, dump_database
from tests.support.events import record_event_types
from tests.support.mailbox import EMAIL_ADDRESS, confirm_email, extract_link, update_mailbox

NEW_ADDRESS = "o'brien&co@example.net"


@pytest.fixture
async def confirmation(mailbox_policyholder, flush_outbox):
    """The e-mail that asks to confirm a change from EMAIL_ADDRESS to NEW_ADDRESS."""
    await update_mailbox(mailbox_policyholder, email=NEW_ADDRESS)
    [message] = await flush_outbox()
    return message


async def get_addresses(policyholder):
    mailbox = read_json(await policyholder.client.get("/mailbox"))
    return mailbox["email"], mailbox["pendingEmail"]


async def test_mailbox_starts_off_without_an_address(policyholder):
    assert read_json(await policyholder.client.get("/mailbox")) == {
        "enabled": False,
        "email": None,
        "emailVerified": False,
        "pendingEmail": None,
        "linkExpiresAt": None,
        "notifyOnStatement": True,
        "notifyOnRejection": True,
    }


async def test_update_keeps_omitted_settings(mailbox_policyholder):
    before = read_json(await mailbox_policyholder.client.get("/mailbox"))

    after = await update_mailbox(mailbox_policyholder, notifyOnStatement=False)

    assert after == before | {"notifyOnStatement": False}


async def test_address_is_normalized(policyholder):
    mailbox = await update_mailbox(policyholder, email=" hanna@Example.ORG ")

    assert mailbox["pendingEmail"] == "hanna@example.org"


@pytest.mark.parametrize(
    ("typed", "expected"),
    [
        ("han\u200bna@example.org", "hanna@example.org"),
        ("\u2068hanna@example.org\u2069", "hanna@example.org"),
        ("Hanna Lindt <hanna@example.org>", "hanna@example.org"),
        ("anna@msł.example.org", "anna@msł.example.org"),
        ("jörg@example.org", "jörg@example.org"),
    ],
)
async def test_address_is_accepted_as_typed(policyholder, typed, expected):
    mailbox = await update_mailbox(policyholder, email=typed)

    assert mailbox["pendingEmail"] == expected


@pytest.mark.parametrize(
    "email", ["", "hanna", "a@example.org\r\nBcc: b@example.org", "=?utf-8?q?a=0Ab?=@example.org"]
)
async def test_invalid_address_is_refused(policyholder, email):
    response = await policyholder.client.patch("/mailbox", json={"email": email})

    assert read_error(response) == (422, "validation_failed")


async def test_old_address_stays_until_the_new_one_is_confirmed(policyholder, confirmation):
    assert confirmation["To"] == NEW_ADDRESS
    assert await get_addresses(policyholder) == (EMAIL_ADDRESS, NEW_ADDRESS)


async def test_opening_the_link_changes_nothing(client, policyholder, confirmation):
    response = await client.get(extract_link(confirmation))

    assert "Confirm address" in response.text
    assert await get_addresses(policyholder) == (EMAIL_ADDRESS, NEW_ADDRESS)


async def test_page_escapes_the_address(client, confirmation):
    response = await client.get(extract_link(confirmation))

    assert "o&#39;brien&amp;co@example.net" in response.text


async def test_confirmation_replaces_the_address(client, policyholder, confirmation):
    await confirm_email(client, confirmation)

    assert await get_addresses(policyholder) == (NEW_ADDRESS, None)


async def test_confirmation_publishes_an_event(client, connection, confirmation):
    async with record_event_types(connection) as event_types:
        await confirm_email(client, confirmation)

    assert event_types == ["mailboxUpdated"]


async def test_old_address_is_notified_of_the_change(client, confirmation, flush_outbox):
    await confirm_email(client, confirmation)

    [message] = await flush_outbox()
    assert (message["To"], message["Subject"]) == (EMAIL_ADDRESS, "Your e-mail address was changed")


async def test_link_is_single_use(client, confirmation):
    await confirm_email(client, confirmation)

    assert "no longer valid" in (await confirm_email(client, confirmation)).text


async def test_link_expires_after_24_hours(client, confirmation, connection):
    await backdate_column(connection, "mailboxes", "token_expires_at", timedelta(hours=24))

    assert (await confirm_email(client, confirmation)).status_code == 404


async def test_mailbox_tells_when_the_link_expires(policyholder, confirmation):
    mailbox = read_json(await policyholder.client.get("/mailbox"))

    lifetime = datetime.fromisoformat(mailbox["linkExpiresAt"]) - datetime.now(UTC)
    assert timedelta(hours=23) < lifetime <= timedelta(hours=24)


async def test_resend_replaces_the_link(client, policyholder, confirmation, flush_outbox):
    await policyholder.client.post("/mailbox/pending-email/resend")

    [new_confirmation] = await flush_outbox()
    assert (await confirm_email(client, confirmation)).status_code == 404
    assert (await confirm_email(client, new_confirmation)).status_code == 200


async def test_resend_requires_a_pending_address(policyholder):
    response = await policyholder.client.post("/mailbox/pending-email/resend")

    assert read_error(response) == (409, "no_pending_email")


@pytest.mark.settings(throttle_identifier_limit=1)
async def test_confirmation_emails_are_throttled(policyholder):
    await update_mailbox(policyholder, email=NEW_ADDRESS)

    response = await policyholder.client.post("/mailbox/pending-email/resend")

    assert read_error(response) == (429, "too_many_attempts")


async def test_cancel_invalidates_the_link(client, policyholder, confirmation):
    await policyholder.client.delete("/mailbox/pending-email")

    await confirm_email(client, confirmation)

    assert await get_addresses(policyholder) == (EMAIL_ADDRESS, None)


@pytest.mark.usefixtures("confirmation")
async def test_entering_the_current_address_cancels_the_change(policyholder):
    await update_mailbox(policyholder, email=EMAIL_ADDRESS)

    assert await get_addresses(policyholder) == (EMAIL_ADDRESS, None)


async def test_database_holds_no_plaintext_token(policyholder, connection, flush_outbox):
    await update_mailbox(policyholder, email=NEW_ADDRESS)
    dump = await dump_database(connection)

    [message] = await flush_outbox()

    assert extract_link(message).params["token"].encode() not in dump
