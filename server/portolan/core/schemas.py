"""Base classes and field types of request and response bodies."""

import re
from datetime import date
from decimal import Decimal
from typing import Annotated, Any

from pydantic import (
    AliasGenerator,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError

from portolan.core.errors import ApiError
from portolan.core.money import format_decimal
from portolan.core.text import clean_text

AMOUNT_PATTERN = r"^[0-9]{1,18}(\.[0-9]{1,36})?$"


class RequestModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, extra="forbid"
    )


class ResponseModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=AliasGenerator(serialization_alias=to_camel),
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_mode_override="serialization",
        json_schema_serialization_defaults_required=True,
        use_attribute_docstrings=True,
    )


def parse_amount(value: object) -> Decimal:
    """Accept a plain decimal string. A JSON number may already have lost digits."""
    if isinstance(value, Decimal):
        return value
    if isinstance(value, str) and re.fullmatch(AMOUNT_PATTERN, value):
        return Decimal(value)
    raise PydanticCustomError(
        "amount_invalid", 'expected a decimal string such as "12.50"'
    )


def clean_string_value(value: object) -> object:
    return clean_text(value) if isinstance(value, str) else value


Amount = Annotated[
    Decimal,
    PlainSerializer(format_decimal, when_used="json"),
    WithJsonSchema({"type": "string"}),
]
StrictAmount = Annotated[Amount, BeforeValidator(parse_amount)]
PositiveAmount = Annotated[
    StrictAmount,
    Field(gt=0),
    WithJsonSchema({"type": "string", "pattern": AMOUNT_PATTERN}),
]

CleanText = BeforeValidator(clean_string_value)
"""Goes last in Annotated, so that the length constraints apply to the cleaned text."""

Name = Annotated[str, StringConstraints(min_length=1, max_length=70), CleanText]
Reference = Annotated[str, StringConstraints(max_length=140), CleanText]
SearchText = Annotated[str, StringConstraints(max_length=140), CleanText]
UppercaseCode = Annotated[
    str, StringConstraints(to_upper=True, min_length=1, max_length=16), CleanText
]
AssetId = Annotated[
    str, StringConstraints(pattern=r"^[A-Za-z0-9._-]{2,48}(:[a-z]{2,16})?$")
]
CalendarDate = Annotated[date, Field(ge=date(2000, 1, 1), le=date(2999, 12, 31))]


class ErrorBody(ResponseModel):
    code: str
    message: str
    details: dict[str, Any] = {}

    @classmethod
    def from_error(cls, error: ApiError) -> "ErrorBody":
        details = {
            to_camel(name): format_decimal(value)
            if isinstance(value, Decimal)
            else value
            for name, value in error.details.items()
        }
        return cls(code=error.code, message=str(error), details=details)
