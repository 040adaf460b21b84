"""Adjusts APIFlask's OpenAPI document for the app's code generator."""

import json
import re
from typing import Any

from apiflask import APIFlask
from pydantic.alias_generators import to_camel

from portolan.core.public_routes import is_public
from portolan.core.schemas import ErrorBody

ERROR_RESPONSE = {
    "description": "Error",
    "content": {
        "application/json": {"schema": {"$ref": "#/components/schemas/ErrorBody"}}
    },
}


def describe_file_response(*mime_types: str) -> dict[int | str, dict[str, Any]]:
    schema = {"type": "string", "format": "binary"}
    content = {mime_type: {"schema": schema} for mime_type in mime_types}
    return {200: {"description": "The file", "content": content}}


def merge_nested_schemas(spec: dict[str, Any]) -> dict[str, Any]:
    """Give each model one schema. APIFlask registers a "Parent.Child" copy per parent."""
    merged_spec: dict[str, Any] = json.loads(
        re.sub(r"(#/components/schemas/)\w+\.", r"\1", json.dumps(spec))
    )
    schemas: dict[str, Any] = {}
    for qualified_name, schema in merged_spec["components"].get("schemas", {}).items():
        name = qualified_name.rpartition(".")[2]
        if schemas.setdefault(name, schema) != schema:
            raise ValueError(f"two different schemas have name={name}")
    merged_spec["components"]["schemas"] = schemas
    return merged_spec


def annotate_operations(app: APIFlask, spec: dict[str, Any]) -> None:
    """Add the operation ID, the security requirement and the error response."""
    for rule in app.url_map.iter_rules():
        path = re.sub(r"<(?:[^:>]+:)?(\w+)>", r"{\1}", rule.rule)
        view = app.view_functions[rule.endpoint]
        for method, operation in spec["paths"].get(path, {}).items():
            if method.upper() in (rule.methods or ()):
                operation["operationId"] = to_camel(view.__name__)
                operation["security"] = [] if is_public(view) else [{"bearerAuth": []}]
                operation["responses"]["4XX"] = ERROR_RESPONSE
                operation["responses"]["5XX"] = ERROR_RESPONSE


def configure_openapi(app: APIFlask) -> None:
    app.config.update(
        OPENAPI_VERSION="3.1.0",
        AUTO_SERVERS=False,
        AUTO_404_RESPONSE=False,
        AUTO_VALIDATION_ERROR_RESPONSE=False,
        SECURITY_SCHEMES={"bearerAuth": {"type": "http", "scheme": "bearer"}},
    )

    @app.spec_processor
    def process_spec(spec: Any) -> dict[str, Any]:
        merged_spec = merge_nested_schemas(spec)
        merged_spec["components"]["schemas"]["ErrorBody"] = (
            ErrorBody.model_json_schema()
        )
        annotate_operations(app, merged_spec)
        return merged_spec
