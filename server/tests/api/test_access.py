"""Derived from openapi.json. A new route needs an example in dev/api_examples."""

import re
from functools import reduce
from operator import getitem
from uuid import uuid4

import pytest

from dev.api_examples.member import create_funded_member
from dev.api_examples.operations import (
    OPENAPI_DOCUMENT,
    OPERATIONS,
    ExampleRequest,
    resolve_schema,
)
from dev.api_examples.registry import prepare_request
from tests.support.auth import create_client
from tests.support.factories import UserFactory

PUBLIC_OPERATION_IDS = {
    "redeemInvitation",
    "requestOtp",
    "resetPassword",
    "signIn",
    "signUp",
    "verifyOtp",
}
PRIVATE_OPERATION_IDS = sorted(OPERATIONS.keys() - PUBLIC_OPERATION_IDS)
UNDOCUMENTED_PATHS = {
    "/health/live",
    "/health/ready",
    "/metrics",
    "/webhooks/{partner}",
}
# Besides reading, a password alone allows these. None moves money or changes a recipient.
UNVERIFIED_DEVICE_OPERATION_IDS = {
    "acknowledgeVaultRisks",
    "cancelTransaction",
    "createQuote",
    "createStatement",
    "refreshSession",
    "requestDeviceOtp",
    "signOut",
    "updateProfile",
    "verifyDevice",
}
# Every user sees the same vaults.
SHARED_ID_NAMES = {"vault_id", "vaultId"}


def find_id_locations(schema, location):
    """Yield the keys that lead to each UUID in schema, and to each field named as an ID."""
    schema = resolve_schema(schema)
    if location[-1] in SHARED_ID_NAMES:
        return
    if schema.get("format") == "uuid" or str(location[-1]).endswith(("Id", "_id")):
        yield location
        return
    for option in schema.get("anyOf", []) + schema.get("oneOf", []):
        yield from find_id_locations(option, location)
    for name, property_schema in schema.get("properties", {}).items():
        yield from find_id_locations(property_schema, (*location, name))
    if "items" in schema:
        yield from find_id_locations(schema["items"], (*location, 0))


def list_id_cases():
    cases = []
    for operation_id in PRIVATE_OPERATION_IDS:
        definition = OPERATIONS[operation_id].definition
        schemas = {
            (item["in"], item["name"]): item["schema"]
            for item in definition.get("parameters", [])
        }
        for content in definition.get("requestBody", {}).get("content", {}).values():
            schemas[("body",)] = content["schema"]
        cases += [
            (operation_id, location)
            for root, schema in schemas.items()
            for location in find_id_locations(schema, root)
        ]
    return cases


def copy_id(location, source_request, target_request):
    *parent_keys, key = location
    source_parent = reduce(getitem, parent_keys, vars(source_request))
    reduce(getitem, parent_keys, vars(target_request))[key] = source_parent[key]


def send_empty_request(http_client, operation_id, token=None):
    operation = OPERATIONS[operation_id]
    path = {name: uuid4() for name in re.findall(r"{(\w+)}", operation.path_template)}
    return operation.send_request(http_client, ExampleRequest(token, path))


def test_only_the_listed_routes_are_undocumented(app):
    paths = {
        re.sub(r"<(?:[^:>]+:)?(\w+)>", r"{\1}", rule.rule)
        for rule in app.url_map.iter_rules()
    }

    assert paths - OPENAPI_DOCUMENT["paths"].keys() == UNDOCUMENTED_PATHS


@pytest.mark.parametrize("operation_id", PRIVATE_OPERATION_IDS)
def test_route_needs_a_token(http_client, operation_id):
    response = send_empty_request(http_client, operation_id)

    assert (response.status_code, response.json()["code"]) == (401, "token_invalid")


@pytest.mark.parametrize(
    "operation_id",
    [
        item
        for item in PRIVATE_OPERATION_IDS
        if OPERATIONS[item].method != "GET"
        and item not in UNVERIFIED_DEVICE_OPERATION_IDS
    ],
)
def test_change_needs_a_verified_device(http_client, operation_id):
    tokens = create_client(UserFactory(), is_device_verified=False).tokens

    response = send_empty_request(http_client, operation_id, tokens.access_token)

    assert (response.status_code, response.json()["code"]) == (
        403,
        "device_not_verified",
    )


@pytest.mark.parametrize(("operation_id", "location"), list_id_cases(), ids=str)
def test_id_of_another_user_returns_404(
    http_client, sandbox, member, operation_id, location
):
    owner_request = prepare_request(operation_id, member)
    request = prepare_request(operation_id, create_funded_member(http_client, sandbox))
    copy_id(location, owner_request, request)

    response = OPERATIONS[operation_id].send_request(http_client, request)

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


@pytest.mark.parametrize("operation_id", sorted(dict(list_id_cases())))
def test_request_of_another_user_returns_404(http_client, member, operation_id):
    """All IDs of the request belong together here, such as a batch and one of its rows."""
    request = prepare_request(operation_id, member)
    request.token = create_client(UserFactory()).tokens.access_token

    response = OPERATIONS[operation_id].send_request(http_client, request)

    assert (response.status_code, response.json()["code"]) == (404, "not_found")
