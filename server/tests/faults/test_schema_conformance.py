"""Seeded Schemathesis over the OpenAPI file: no 500, and no reply outside the schema."""

import hypothesis
import pytest
import schemathesis
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.faults.access_table import ACCESS_TABLE
from tests.faults.route_calls import API, ROUTES, send_request

SCHEMA = schemathesis.openapi.from_dict(API.openapi())
OPERATION_IDS = [name for name, route in ROUTES.items() if route.include_in_schema]
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
EXAMPLE_COUNT = 10


@pytest.mark.parametrize("operation_id", OPERATION_IDS)
def test_replies_conform_to_schema(operation_id, chain):
    call = ACCESS_TABLE[operation_id][1](chain)
    operation = SCHEMA.find_operation_by_id(operation_id)
    strategies = [operation.as_strategy(mode) for mode in schemathesis.GenerationMode]

    def check_request(case, options):
        # The real caller and path parameter take a generated request past 401 and 404.
        response = send_request(call.caller, operation_id, call.path_value, options)
        case.validate_response(response, checks=CHECKS)
        assert response.status_code != 409 or response.json()["code"] != "stored_data_invalid"

    @hypothesis.seed(20270108)
    @hypothesis.settings(
        max_examples=EXAMPLE_COUNT,
        database=None,
        deadline=None,
        phases=[hypothesis.Phase.generate],
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    @hypothesis.given(hypothesis.strategies.one_of(strategies))
    def check_generated_request(case):
        body = {"json": case.body} if isinstance(case.body, dict | list) else {}
        is_json = case.media_type == "application/json"
        check_request(case, {"params": case.query, **(body if is_json else {})})

    path_parameters = dict.fromkeys(ROUTES[operation_id].param_convertors, call.path_value)
    check_request(operation.Case(path_parameters=path_parameters), call.options)
    check_generated_request()
