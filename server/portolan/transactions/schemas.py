from datetime import date, datetime
from typing import Literal, Self
from uuid import UUID

from pydantic import Field, model_validator
from pydantic_core import PydanticCustomError

from portolan.core.pagination import PageQuery
from portolan.core.schemas import (
    Amount,
    AssetId,
    CalendarDate,
    RequestModel,
    ResponseModel,
    SearchText,
)
from portolan.transactions.models import (
    Channel,
    Direction,
    TransactionKind,
    TransactionStatus,
)


class Counterparty(ResponseModel):
    name: str | None = None
    country: str | None = None
    city: str | None = None
    address_line: str | None = None
    iban: str | None = None
    account_number: str | None = None
    swift: str | None = None
    address: str | None = None
    network: str | None = None

    def to_snapshot(self) -> dict[str, str]:
        return self.model_dump(by_alias=False, exclude_none=True)


class TimelineEvent(ResponseModel):
    status: TransactionStatus
    created_at: datetime


class TransactionListItem(ResponseModel):
    id: UUID
    kind: TransactionKind
    direction: Direction
    status: TransactionStatus
    failure_reason: str | None
    rail: str | None
    account_id: UUID
    destination_account_id: UUID | None
    amount: Amount
    """Never negative, and without the fee."""
    currency: str
    amount_out: Amount
    currency_out: str
    conversion_cost: Amount
    """The fee and the spread, in currency."""
    counterparty_name: str | None
    """A name or a wallet address."""
    reference: str
    related_transaction_id: UUID | None
    booking_date: date
    created_at: datetime
    updated_at: datetime


class TransactionResponse(TransactionListItem):
    channel: Channel
    fee: Amount
    total: Amount
    rate: Amount | None
    mid_rate: Amount | None
    counterparty: Counterparty
    timeline: list[TimelineEvent]
    arrival_estimate: datetime | None
    quote_id: UUID | None
    supplier_id: UUID | None
    wallet_id: UUID | None
    vault_id: UUID | None
    charges: str | None
    uetr: UUID | None
    tx_hash: str | None
    payout_tx_hash: str | None
    network_fee: Amount | None
    max_network_fee: Amount | None
    network_fee_currency: str | None
    funding_deadline: datetime | None


class TransactionPage(ResponseModel):
    items: list[TransactionListItem]
    next_cursor: str | None


class TransactionFilters(RequestModel):
    currency: AssetId | None = None
    direction: Direction | None = None
    status: TransactionStatus | Literal["pending"] | None = None
    from_date: CalendarDate | None = Field(default=None, alias="from")
    to_date: CalendarDate | None = Field(default=None, alias="to")
    search: SearchText = ""

    @model_validator(mode="after")
    def check_date_order(self) -> Self:
        if self.from_date and self.to_date and self.from_date > self.to_date:
            raise PydanticCustomError("date_range_invalid", "from is after to")
        return self


class TransactionQuery(TransactionFilters, PageQuery):
    account_id: UUID | None = None


class ActivitySummary(ResponseModel):
    """A sum is null if a price that it needs is missing."""

    currency: str
    money_in: Amount | None
    money_out: Amount | None
    conversion_cost: Amount | None
