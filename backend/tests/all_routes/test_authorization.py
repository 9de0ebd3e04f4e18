from uuid import uuid4

import pytest

from tests.support.mailbox import EMAIL_ADDRESS
from tests.support.metrics import METRICS_API_KEY
from tests.support.sync import MONTH_NAME
from tests.support.visits import PHARMACY_REQUEST
from tilia.openapi import build_openapi_document

pytestmark = pytest.mark.settings(metrics_api_key=METRICS_API_KEY)

ROUTES = {
    (method.upper(), path)
    for path, operations in build_openapi_document()["paths"].items()
    for method in operations
}
PUBLIC_ROUTES = {
    ("GET", "/health"),
    ("POST", "/register"),
    ("POST", "/activate"),
    ("POST", "/login"),
    ("POST", "/session/refresh"),
    ("GET", "/mailbox/confirm"),
    ("POST", "/mailbox/confirm"),
    ("POST", "/account/deletion/status"),
    ("GET", "/delete-account"),
    ("POST", "/delete-account"),
}
BACKOFFICE_ROUTES = {(method, path) for method, path in ROUTES if path.startswith("/backoffice/")}
METRICS_ROUTES = {("GET", "/metrics")}
ACCOUNT_ROUTES = ROUTES - PUBLIC_ROUTES - BACKOFFICE_ROUTES - METRICS_ROUTES
RESOURCE_ROUTES = {(method, path) for method, path in ACCOUNT_ROUTES if "{id}" in path}
# Every resource route accepts this body, so no validation error can mask a missing check.
VALID_BODY = {"read": True, **PHARMACY_REQUEST}


async def collect_statuses(client, routes, resource_ids=None):
    statuses = {}
    for method, path in routes:
        resource_id = resource_ids[path.partition("/{id}")[0]] if resource_ids else uuid4()
        url = path.format(id=resource_id, index=0, name=MONTH_NAME, policyNumber="KV1")
        statuses[method, path] = (await client.request(method, url, json=VALID_BODY)).status_code
    return statuses


async def test_routes_refuse_a_missing_token(client):
    routes = ROUTES - PUBLIC_ROUTES

    assert await collect_statuses(client, routes) == dict.fromkeys(routes, 401)


async def test_account_routes_refuse_the_backoffice_key(backoffice):
    assert await collect_statuses(backoffice, ACCOUNT_ROUTES) == dict.fromkeys(ACCOUNT_ROUTES, 401)


async def test_backoffice_routes_refuse_an_access_token(policyholder):
    statuses = await collect_statuses(policyholder.client, BACKOFFICE_ROUTES)

    assert statuses == dict.fromkeys(BACKOFFICE_ROUTES, 401)


async def test_other_routes_refuse_the_metrics_key(api):
    routes = ACCOUNT_ROUTES | BACKOFFICE_ROUTES

    statuses = await collect_statuses(api.create_client(METRICS_API_KEY), routes)

    assert statuses == dict.fromkeys(routes, 401)


async def test_metrics_refuse_other_credentials(policyholder, backoffice):
    responses = [await client.get("/metrics") for client in (policyholder.client, backoffice)]

    assert [response.status_code for response in responses] == [401, 401]


async def test_account_routes_refuse_a_revoked_session(policyholder):
    await policyholder.client.delete("/session")

    statuses = await collect_statuses(policyholder.client, ACCOUNT_ROUTES)

    assert statuses == dict.fromkeys(ACCOUNT_ROUTES, 401)


async def test_resources_are_found_only_by_their_account(
    policyholder, other_policyholder, resource_ids
):
    # Deleting an attachment is idempotent and returns 204 for any id.
    routes = RESOURCE_ROUTES - {("DELETE", "/sync/attachments/{id}")}

    other_statuses = await collect_statuses(other_policyholder.client, routes, resource_ids)
    owner_statuses = await collect_statuses(policyholder.client, routes, resource_ids)

    assert other_statuses == dict.fromkeys(routes, 404)
    assert 404 not in owner_statuses.values()


async def test_routes_without_an_id_show_nothing_of_another_account(
    policyholder, other_policyholder, resource_ids
):
    private_values = [*resource_ids.values(), policyholder.user_id, EMAIL_ADDRESS, "ciphertext"]
    paths = [path for method, path in ACCOUNT_ROUTES - RESOURCE_ROUTES if method == "GET"]

    responses = [
        await other_policyholder.client.get(path.format(name=MONTH_NAME)) for path in paths
    ]
    responses.append(await other_policyholder.client.post("/statements/search", json={"query": ""}))

    for response in responses:
        assert not any(value in response.text for value in private_values), response.url


def test_backoffice_has_no_route_to_visits_prescriptions_or_sync_data():
    collections = {path.split("/")[2] for _, path in BACKOFFICE_ROUTES}

    assert collections == {"accounts", "contracts", "letters", "statements", "submissions"}
