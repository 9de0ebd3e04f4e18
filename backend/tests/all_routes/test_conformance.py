import json
import sys

import anyio
import pytest

from tests.support.environment import BACKOFFICE_API_KEY
from tests.support.metrics import METRICS_API_KEY
from tests.support.sync import MONTH_NAME
from tilia.openapi import build_openapi_document

CHECKS = (
    "not_a_server_error",
    "status_code_conformance",
    "content_type_conformance",
    "response_schema_conformance",
)
# These operations can revoke the access token, so they run after all others.
REVOKING_TAGS = "sessions|backoffice"
CONFIG_TEMPLATE = """
[auth.openapi.AccessToken]
bearer = "{access_token}"

[auth.openapi.BackofficeApiKey]
bearer = "{api_key}"

[auth.openapi.MetricsApiKey]
bearer = "{metrics_api_key}"
"""
# Real ids take the generated requests past the 404 of an unknown resource.
RESOURCE_TEMPLATE = """
[[operations]]
include-path-regex = "{collection}/[{{]id"
parameters = {{ "path.id" = "{resource_id}" }}
"""
MONTH_CONFIG = f"""
[[operations]]
include-path-regex = "/sync/partitions/"
parameters = {{ "path.name" = "{MONTH_NAME}" }}
"""


async def run_schemathesis(url, working_directory, operation_filter):
    """Raise `CalledProcessError` if any check fails."""
    await anyio.run_process(
        [
            *(sys.executable, "-m", "schemathesis.cli", "run", "openapi.json"),
            operation_filter,
            f"--url={url}",
            f"--checks={','.join(CHECKS)}",
            "--phases=coverage,fuzzing",
            "--max-examples=10",
            "--generation-deterministic",
            "--suppress-health-check=all",
            "--request-timeout=60",
        ],
        cwd=working_directory,
        stdout=None,
        stderr=None,
    )


@pytest.mark.settings(
    throttle_identifier_limit=10_000, throttle_address_limit=10_000, metrics_api_key=METRICS_API_KEY
)
async def test_generated_requests_get_only_documented_responses(
    policyholder, resource_ids, start_server, tmp_path
):
    server = await start_server()
    config = CONFIG_TEMPLATE.format(
        access_token=policyholder.access_token,
        api_key=BACKOFFICE_API_KEY,
        metrics_api_key=METRICS_API_KEY,
    )
    for collection, resource_id in resource_ids.items():
        config += RESOURCE_TEMPLATE.format(collection=collection, resource_id=resource_id)
    (tmp_path / "schemathesis.toml").write_text(config + MONTH_CONFIG)
    (tmp_path / "openapi.json").write_text(json.dumps(build_openapi_document()))

    await run_schemathesis(server.url, tmp_path, f"--exclude-tag-regex={REVOKING_TAGS}")
    assert (await policyholder.client.get("/account")).status_code == 200
    await run_schemathesis(server.url, tmp_path, f"--include-tag-regex={REVOKING_TAGS}")
