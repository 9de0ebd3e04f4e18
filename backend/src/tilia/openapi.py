"""Prints the OpenAPI document: `python -m tilia.openapi`."""

import json

from tilia.main import create_api

if __name__ == "__main__":
    print(json.dumps(create_api().openapi(), indent=2))
