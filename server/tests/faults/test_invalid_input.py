"""Replaces one value of a valid request at a time, so that each reaches its own validator."""

import json
from urllib.parse import urlencode

import pytest

from tests.faults.access_table import ACCESS_TABLE
from tests.faults.route_calls import API, ROUTES, send_request

JSON_VALUES = [
    r'"a\u0000b"',
    r'"\ud800"',
    "NaN",
    "-Infinity",
    "1e400",
    "9" * 400,
    "[" * 500 + "]" * 500,
    r'{"\ud800": "\u0000"}',
]
URL_VALUES = ["%00", "%ED%A0%80", "NaN", "9" * 400, "%25%27%5C"]

OPERATIONS = {
    operation["operationId"]: operation
    for path_item in API.openapi()["paths"].values()
    for operation in path_item.values()
}
JSON_OPERATION_IDS = [
    operation_id
    for operation_id, operation in OPERATIONS.items()
    if "application/json" in operation.get("requestBody", {}).get("content", {})
]


def list_query_names(operation_id):
    parameters = OPERATIONS.get(operation_id, {}).get("parameters", [])
    return [parameter["name"] for parameter in parameters if parameter["in"] == "query"]


@pytest.mark.parametrize("operation_id", JSON_OPERATION_IDS)
def test_unstorable_json_value_is_refused(operation_id, chain):
    call = ACCESS_TABLE[operation_id][1](chain)
    body = call.options["json"]

    for field in body:
        for value in JSON_VALUES:
            options = {
                "content": json.dumps(body | {field: "PLACEHOLDER"}).replace(
                    '"PLACEHOLDER"', value
                ),
                "headers": {"Content-Type": "application/json"},
            }
            response = send_request(call.caller, operation_id, call.path_value, options)

            assert response.status_code in (409, 422), f"{field}={value[:20]}: {response.text}"
            assert response.json()["code"] != "stored_data_invalid"


@pytest.mark.parametrize("operation_id", [name for name in ROUTES if "{" in ROUTES[name].path])
def test_unstorable_path_value_is_refused(operation_id, accounts):
    inspector = accounts.create_inspector()

    for value in URL_VALUES:
        response = send_request(inspector, operation_id, value, {})

        assert response.status_code in (404, 422), f"{value[:20]}: {response.text}"


@pytest.mark.parametrize("operation_id", [name for name in ROUTES if list_query_names(name)])
def test_unstorable_query_value_causes_no_server_error(operation_id, chain):
    call = ACCESS_TABLE[operation_id][1](chain)
    path = send_request(call.caller, operation_id, call.path_value, call.options).url.path
    valid_query = urlencode(call.options.get("params", {}))

    for name in list_query_names(operation_id):
        for value in URL_VALUES:
            response = call.caller.get(f"{path}?{valid_query}&{name}={value}")

            assert response.status_code in (200, 422), f"{name}={value[:20]}: {response.text}"
