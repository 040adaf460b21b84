"""Converts every error to the {code, message, details} response body."""

from http import HTTPStatus

from apiflask import APIFlask, HTTPError
from apiflask.types import ResponseReturnValueType
from pydantic import ValidationError

from portolan.core.errors import ApiError, ValidationFailedError
from portolan.core.schemas import ErrorBody

FIELD_ERROR_CODES = {
    "missing": "required",
    "string_too_short": "too_short",
    "string_too_long": "too_long",
    "greater_than": "too_small",
}


def convert_validation_error(error: ValidationError) -> ValidationFailedError:
    fields: dict[str, str] = {}
    messages: list[str] = []
    for item in error.errors():
        field = ".".join(str(part) for part in item["loc"]) or "body"
        fields.setdefault(field, FIELD_ERROR_CODES.get(item["type"], item["type"]))
        messages.append(f"{field}: {item['msg']}")
    return ValidationFailedError("; ".join(messages), fields)


def handle_api_error(error: ApiError) -> tuple[dict[str, object], int]:
    return ErrorBody.from_error(error).model_dump(mode="json"), error.status_code


def handle_http_error(error: HTTPError) -> ResponseReturnValueType:
    if isinstance(error.__cause__, ValidationError):
        return handle_api_error(convert_validation_error(error.__cause__))
    status = HTTPStatus(error.status_code)
    body = ErrorBody(
        code=status.name.lower(), message=status.description or status.phrase
    )
    return body.model_dump(mode="json"), error.status_code, error.headers


def register_error_handlers(app: APIFlask) -> None:
    app.register_error_handler(ApiError, handle_api_error)
    app.error_processor(handle_http_error)
