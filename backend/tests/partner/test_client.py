import pytest
from fastapi import Response

from tests.support.api import read_error
from tests.support.partner import build_refusal


@pytest.mark.parametrize(
    "partner_response",
    [
        build_refusal("unavailable", 503),
        build_refusal("unauthorized", 401),
        build_refusal("unknown_code", 409),
        Response("<html>", 422),
        Response('{"items": [{}]}'),
    ],
    ids=["503", "401", "unknown refusal", "refusal without JSON", "malformed body"],
)
async def test_unusable_response_means_unavailable(policyholder, partner, partner_response):
    partner.fixed_response = partner_response

    assert read_error(await policyholder.client.get("/visits/slots")) == (
        503,
        "partner_unavailable",
    )


@pytest.mark.settings(partner_timeout_seconds=0.05)
async def test_timeout_means_unavailable(policyholder, partner):
    partner.is_stalled = True

    assert read_error(await policyholder.client.get("/visits/slots")) == (
        503,
        "partner_unavailable",
    )


async def test_malformed_body_is_not_logged(policyholder, partner, caplog):
    partner.fixed_response = Response('{"summary": "Oncology"}')

    await policyholder.client.get("/visits/slots")

    assert "GET /slots failed" in caplog.text
    assert "Oncology" not in caplog.text
