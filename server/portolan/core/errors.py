"""Errors that the API returns as {code, message, details}."""

from typing import ClassVar


class ApiError(Exception):
    """A refused request. The app maps code to its own text and fills it from details."""

    status_code: ClassVar[int] = 422
    code: ClassVar[str]

    def __init__(self, message: str, **details: object) -> None:
        super().__init__(message)
        self.details = details


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"

    def __init__(self, resource: str, resource_id: object) -> None:
        super().__init__(f"{resource} {resource_id} does not exist")


class ValidationFailedError(ApiError):
    code = "validation_failed"

    def __init__(self, message: str, fields: dict[str, str]) -> None:
        """fields maps the JSON name of each invalid field to an error code."""
        super().__init__(message, fields=fields)
        self.fields = fields


class FieldError(ValidationFailedError):
    def __init__(self, field: str, error_code: str, message: str) -> None:
        super().__init__(f"{field}: {message}", {field: error_code})
