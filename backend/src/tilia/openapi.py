"""Prints the OpenAPI document: `python -m tilia.openapi`."""

import json
from typing import Any

from pydantic.json_schema import models_json_schema

from tilia.events.schemas import Event, SubscribeRequest
from tilia.main import create_api
from tilia.statements.schemas import StatementForm
from tilia.submissions.schemas import SubmissionForm

# FastAPI cannot find these in a route's signature: upload forms and WebSocket messages.
UNDECLARED_MODELS = (SubmissionForm, StatementForm, SubscribeRequest, Event)


def build_openapi_document() -> dict[str, Any]:
    document = create_api().openapi()
    _, definitions = models_json_schema(
        [(model, "validation") for model in UNDECLARED_MODELS],
        ref_template="#/components/schemas/{model}",
    )
    schemas = definitions["$defs"] | document["components"]["schemas"]
    document["components"]["schemas"] = dict(sorted(schemas.items()))
    return document


if __name__ == "__main__":
    print(json.dumps(build_openapi_document(), indent=2))
