from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints, field_validator

from portolan.assets.addresses import Address
from portolan.core.countries import CountryCode
from portolan.core.pagination import PageSize
from portolan.core.schemas import (
    CleanText,
    Name,
    RequestModel,
    ResponseModel,
    SearchText,
    UppercaseCode,
)
from portolan.suppliers.bank_details import AccountNumber, Bic, Iban
from portolan.suppliers.models import PaymentMethod


class SupplierDetails(RequestModel):
    name: Name
    country: CountryCode
    city: (
        Annotated[str, StringConstraints(min_length=1, max_length=35), CleanText] | None
    ) = None
    address_line: Name | None = None
    method: PaymentMethod
    currency: UppercaseCode
    iban: Iban | None = None
    account_number: AccountNumber | None = None
    swift: Bic | None = None
    address: Address | None = None
    network: (
        Annotated[str, StringConstraints(to_lower=True, max_length=16), CleanText]
        | None
    ) = None
    stablecoin: UppercaseCode | None = None

    @field_validator(
        "city",
        "address_line",
        "iban",
        "account_number",
        "swift",
        "address",
        "network",
        "stablecoin",
        mode="before",
    )
    @classmethod
    def convert_blank_to_none(cls, value: object) -> object:
        return None if isinstance(value, str) and not value.strip() else value


class SupplierRequest(SupplierDetails):
    allow_similar_address: bool = False


class SupplierQuery(RequestModel):
    search: SearchText = ""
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
