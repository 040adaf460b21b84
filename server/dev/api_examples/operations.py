"""The operations of openapi.json, and requests to them."""

import json
from dataclasses import dataclass, field
from typing import Any

import httpx

from dev.paths import SERVER_DIRECTORY

OPENAPI_DOCUMENT = json.loads((SERVER_DIRECTORY / "openapi.json").read_text())


@dataclass
class ExampleRequest:
    token: str | None = None
    path: dict[str, str] = field(default_factory=dict)
    query: dict[str, str] = field(default_factory=dict)
    body: dict[str, Any] | None = None
    files: dict[str, bytes] = field(default_factory=dict)
    """With files, body is sent as a multipart form."""


@dataclass(frozen=True)
class Operation:
    method: str
    path_template: str
    definition: dict[str, Any]

    def send_request(
        self, client: httpx.Client, request: ExampleRequest
    ) -> httpx.Response:
        return client.request(
            self.method,
            self.path_template.format(**request.path),
            params=request.query,
            headers={"Authorization": f"Bearer {request.token}"}
            if request.token
            else {},
            json=None if request.files else request.body,
            data=request.body if request.files else None,
            files=request.files,
        )


OPERATIONS = {
    definition["operationId"]: Operation(method.upper(), path_template, definition)
    for path_template, definitions in OPENAPI_DOCUMENT["paths"].items()
    for method, definition in definitions.items()
}


def resolve_schema(schema: dict[str, Any]) -> dict[str, Any]:
    schemas: dict[str, dict[str, Any]] = OPENAPI_DOCUMENT["components"]["schemas"]
    return schemas[schema["$ref"].rpartition("/")[2]] if "$ref" in schema else schema


def check_response(response: httpx.Response) -> httpx.Response:
    if not response.is_success:
        raise RuntimeError(
            f"{response.request.method} {response.url.path} returned "
            f"status={response.status_code}: {response.text}"
        )
    return response
