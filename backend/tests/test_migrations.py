import asyncpg
import pytest

from tests.support.database import create_temporary_database, upgrade_database
from tilia.normalization import build_search_text, normalize_identifier

REVISION_0007_ROWS = """
INSERT INTO contracts (
    id, policy_number, normalized_policy_number, given_name, surname, birth_date, street,
    postcode, city, contract_type, telemed_eligible
)
SELECT gen_random_uuid(), number, normalized, 'Lena', 'Köhler', '1990-05-17', 'Elbweg 3',
    '01097', 'Dresden', 'full', true
FROM (VALUES ('kv ٤٨٢', 'KV٤٨٢'), ('KV-3100', 'KV3100'), ('Ж 7', 'Ж7')) AS v (number, normalized);

INSERT INTO accounts (id, contract_id, user_id, status, language)
SELECT gen_random_uuid(), id, 'K7MX4PRA', 'active', 'de' FROM contracts LIMIT 1;

INSERT INTO statements (id, account_id, title, search_text, issued_at, file_key, read)
SELECT gen_random_uuid(), id, title, search_text, '2026-03-01', gen_random_uuid(), false
FROM accounts, (
    VALUES ('Übersicht ٤', 'uebersicht٤ ubersicht٤'), ('Sørensen 2', 'sorensen2 sørensen2')
) AS v (title, search_text);

INSERT INTO visit_consents (visit_id, account_id, version, consented_at)
SELECT visit_id::uuid, id, 1, now() - age::interval
FROM accounts, (
    VALUES ('00000000-0000-4000-8000-000000000001', '1 day'),
        ('00000000-0000-4000-8000-000000000002', '1 day'),
        ('00000000-0000-4000-8000-000000000003', '30 days')
) AS v (visit_id, age);

INSERT INTO visits (id, account_id, partner_id, status, encrypted_symptoms, encrypted_content)
SELECT '00000000-0000-4000-8000-000000000001', id, 'v1', 'completed', '', '' FROM accounts;

INSERT INTO prescriptions (
    id, account_id, visit_id, partner_id, encrypted_content, issued_at, valid_until, redemption
)
SELECT gen_random_uuid(), account_id, id, 'p1', '', now(), '2026-06-01', redemption
FROM visits, unnest(ARRAY['open', 'expired', 'redeemed']) AS redemption;
"""


@pytest.fixture(scope="module")
async def upgraded_connection():
    """A connection to a database that was filled at revision 0007 and then upgraded."""
    async with create_temporary_database() as url:
        await upgrade_database(url, "0007")
        connection = await asyncpg.connect(url)
        await connection.execute(REVISION_0007_ROWS)
        await upgrade_database(url, "head")
        yield connection
        await connection.close()


async def test_upgraded_policy_numbers_match_typed_ones(upgraded_connection):
    rows = await upgraded_connection.fetch(
        "SELECT policy_number, normalized_policy_number FROM contracts"
    )

    assert dict(rows) == {
        number: normalize_identifier(number) for number in ("kv ٤٨٢", "KV-3100", "Ж 7")
    }


async def test_upgraded_search_text_equals_that_of_a_new_statement(upgraded_connection):
    rows = await upgraded_connection.fetch("SELECT title, search_text FROM statements")

    assert dict(rows) == {
        title: build_search_text(title) for title in ("Übersicht ٤", "Sørensen 2")
    }


async def test_recent_consent_without_a_visit_is_queued_for_cancellation(upgraded_connection):
    rows = await upgraded_connection.fetch("SELECT id::text FROM visit_cancellations")

    assert [row["id"] for row in rows] == ["00000000-0000-4000-8000-000000000002"]


async def test_unredeemed_prescriptions_are_polled_for_a_lost_redemption(upgraded_connection):
    rows = await upgraded_connection.fetch(
        "SELECT redemption, next_poll_at IS NOT NULL FROM prescriptions"
    )

    assert dict(rows) == {"open": True, "expired": True, "redeemed": False}
