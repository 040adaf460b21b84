"""Schemathesis sends generated requests to every route, in this process."""

import json
from itertools import product

import pytest
import schemathesis
from hypothesis import HealthCheck, given, settings
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from dev.api_examples.operations import OPENAPI_DOCUMENT, OPERATIONS, resolve_schema
from dev.api_examples.registry import prepare_request

SCHEMA = schemathesis.openapi.from_dict(OPENAPI_DOCUMENT)
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
EXAMPLE_COUNT = 15
# PostgreSQL cannot store NUL, and UTF-8 cannot encode a lone surrogate.
UNSTORABLE_TEXTS = ["a\x00" * 8, "a\ud800" * 8]


@pytest.mark.parametrize("operation_id", OPERATIONS)
def test_example_succeeds_within_the_schema(http_client, member, operation_id):
    request = prepare_request(operation_id, member)

    response = OPERATIONS[operation_id].send_request(http_client, request)

    assert response.is_success, response.text
    case = SCHEMA.find_operation_by_id(operation_id).Case(path_parameters=request.path)
    case.validate_response(response, checks=CHECKS)


def list_variants(generated_fields, example_fields):
    """Return the generated fields, and the example with each one of them applied.

    Generated IDs, IBANs and codes are refused early, so only the variants of the example
    reach the services.
    """
    if not isinstance(generated_fields, dict) or not example_fields:
        return [generated_fields]
    return [
        generated_fields,
        *(example_fields | {name: value} for name, value in generated_fields.items()),
    ]


@pytest.mark.parametrize("operation_id", OPERATIONS)
def test_generated_requests_stay_within_the_schema(wsgi_app, member, operation_id):
    request = prepare_request(operation_id, member)
    operation = SCHEMA.find_operation_by_id(operation_id)
    headers = {"Authorization": f"Bearer {request.token}"}

    @given(
        operation.as_strategy()
        | operation.as_strategy(generation_mode=GenerationMode.NEGATIVE)
    )
    @settings(max_examples=EXAMPLE_COUNT, suppress_health_check=list(HealthCheck))
    def send_case(case):
        case.call_and_validate(app=wsgi_app, headers=headers, checks=CHECKS)
        case.path_parameters = request.path
        queries = list_variants(case.query, request.query)
        bodies = list_variants(case.body, request.body)
        for query, body in product(queries, bodies):
            case.query, case.body = query, body
            case.call_and_validate(app=wsgi_app, headers=headers, checks=CHECKS)

    send_case()


def list_json_fields(operation_id):
    content = (
        OPERATIONS[operation_id].definition.get("requestBody", {}).get("content", {})
    )
    if "application/json" not in content:
        return []
    return list(resolve_schema(content["application/json"]["schema"])["properties"])


@pytest.mark.parametrize("operation_id", list(filter(list_json_fields, OPERATIONS)))
def test_unstorable_text_causes_no_server_error(http_client, member, operation_id):
    operation = OPERATIONS[operation_id]
    for field, text in product(list_json_fields(operation_id), UNSTORABLE_TEXTS):
        request = prepare_request(operation_id, member)

        response = http_client.request(
            operation.method,
            operation.path_template.format(**request.path),
            headers={"Authorization": f"Bearer {request.token}"},
            content=json.dumps(request.body | {field: text}),
        )

        assert not response.is_server_error, field
