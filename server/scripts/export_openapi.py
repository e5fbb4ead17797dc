"""Prints the OpenAPI document. Needs no database and no settings."""

import json

from goctom.app import create_api

print(json.dumps(create_api().openapi(), indent=2, ensure_ascii=False))
