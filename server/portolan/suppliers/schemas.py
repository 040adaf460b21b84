from datetime import datetime
from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import BeforeValidator, StringConstraints
from pydantic.alias_generators import to_camel

from portolan.assets.addresses import Address
from portolan.core.countries import CountryCode
from portolan.core.errors import ApiError, ValidationFailedError
from portolan.core.pagination import PageSize
from portolan.core.schemas import (
    CleanText,
    ErrorBody,
    Name,
    RequestModel,
    ResponseModel,
    SearchText,
    UppercaseCode,
)
from portolan.suppliers.bank_details import AccountNumber, Bic, Iban
from portolan.suppliers.models import PaymentMethod


def convert_blank_to_none(value: object) -> object:
    return None if isinstance(value, str) and not value.strip() else value


BlankAsNone = BeforeValidator(convert_blank_to_none)
City = Annotated[str, StringConstraints(min_length=1, max_length=35), CleanText]
NetworkName = Annotated[str, StringConstraints(to_lower=True, max_length=16), CleanText]
Cell = Annotated[str, StringConstraints(max_length=200), CleanText]


class Destination(RequestModel):
    """The fields that decide where money goes."""

    iban: Annotated[Iban | None, BlankAsNone] = None
    account_number: Annotated[AccountNumber | None, BlankAsNone] = None
    swift: Annotated[Bic | None, BlankAsNone] = None
    address: Annotated[Address | None, BlankAsNone] = None
    network: Annotated[NetworkName | None, BlankAsNone] = None


class SupplierDetails(Destination):
    name: Name
    country: CountryCode
    city: Annotated[City | None, BlankAsNone] = None
    address_line: Annotated[Name | None, BlankAsNone] = None
    method: PaymentMethod
    currency: UppercaseCode
    stablecoin: Annotated[UppercaseCode | None, BlankAsNone] = None


class SupplierRequest(SupplierDetails):
    allow_similar_address: bool = False


class SupplierQuery(RequestModel):
    search: SearchText = ""
    iban: Iban | None = None
    cursor: UUID | None = None
    limit: PageSize = 50


class PaymentOption(ResponseModel):
    """One permitted way to pay a supplier."""

    method: PaymentMethod
    rail: str
    from_asset: str
    to_asset: str
    has_charge_options: bool = False
    """Whether the user chooses between SHA and OUR."""


class SavedSupplier(ResponseModel):
    id: UUID
    name: str
    country: str
    city: str | None
    address_line: str | None
    method: PaymentMethod
    currency: str
    iban: str | None
    account_number: str | None
    swift: str | None
    address: str | None
    network: str | None
    stablecoin: str | None
    updated_at: datetime


class SupplierResponse(SavedSupplier):
    payment_options: list[PaymentOption]
    """The default option is first."""


class SupplierPage(ResponseModel):
    items: list[SupplierResponse]
    next_cursor: UUID | None


class RecipientFields(RequestModel):
    """The supplier columns of an imported row, which may still be invalid."""

    name: Cell = ""
    country: Cell = ""
    city: Cell = ""
    currency: Annotated[
        str, StringConstraints(to_upper=True, max_length=200), CleanText
    ] = ""
    iban: Cell = ""
    account_number: Cell = ""
    swift: Cell = ""
    address: Cell = ""
    network: Cell = ""


class RowError(ResponseModel):
    field: str | None
    """With a field, code is a field error code. Without one, it is an ErrorBody code."""
    code: str
    details: dict[str, Any] = {}

    @classmethod
    def from_fields(cls, *field_errors: dict[str, str]) -> list["RowError"]:
        """Merge error codes by field name. A later code replaces an earlier one."""
        codes = {
            to_camel(field): code
            for item in field_errors
            for field, code in item.items()
        }
        return [cls(field=field, code=code) for field, code in codes.items()]

    @classmethod
    def from_error(cls, error: ApiError) -> list["RowError"]:
        if isinstance(error, ValidationFailedError):
            return cls.from_fields(error.fields)
        return [
            cls(
                field=None, code=error.code, details=ErrorBody.from_error(error).details
            )
        ]


class ImportedSupplier(ResponseModel):
    row_number: int
    name: str
    status: Literal["created", "existing", "invalid"]
    errors: list[RowError]


class SupplierImportResult(ResponseModel):
    items: list[ImportedSupplier]
    created_count: int
