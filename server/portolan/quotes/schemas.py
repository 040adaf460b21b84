from datetime import datetime
from typing import Literal, Self
from uuid import UUID

from pydantic import Field, model_validator
from pydantic_core import PydanticCustomError

from portolan.assets.addresses import Address
from portolan.core.schemas import (
    Amount,
    AssetId,
    PositiveAmount,
    Reference,
    RequestModel,
    ResponseModel,
    UppercaseCode,
)
from portolan.partners.fiat import Charges, PayeeCheckResult
from portolan.transactions.models import Channel, TransactionKind
from portolan.transactions.schemas import Counterparty

QuoteKind = Literal[
    "payment", "conversion", "onchain_send", "vault_deposit", "vault_withdraw"
]


class QuoteRequest(RequestModel):
    kind: QuoteKind
    from_asset: AssetId = Field(validation_alias="from")
    to_asset: AssetId = Field(validation_alias="to")
    amount_in: PositiveAmount | None = None
    amount_out: PositiveAmount | None = None
    is_max: bool = Field(
        default=False, description="Spend the whole balance, fees included."
    )
    reference: Reference = ""
    supplier_id: UUID | None = None
    rail: UppercaseCode | None = None
    charges: Charges | None = None
    address: Address | None = None
    vault_id: UUID | None = None

    @model_validator(mode="after")
    def check_one_amount(self) -> Self:
        if [self.amount_in is not None, self.amount_out is not None, self.is_max].count(
            True
        ) != 1:
            raise PydanticCustomError(
                "amount_invalid",
                "expected exactly one of amountIn, amountOut and isMax",
            )
        return self


class QuoteTerms(ResponseModel):
    kind: TransactionKind
    channel: Channel
    rail: str | None
    from_asset: str = Field(serialization_alias="from")
    to_asset: str = Field(serialization_alias="to")
    amount_in: Amount
    amount_out: Amount
    rate: Amount
    mid_rate: Amount
    fee: Amount
    fee_currency: str
    conversion_cost: Amount
    """The fee and the spread, in the source asset."""
    total: Amount
    """The debit: amountIn + fee."""
    network_fee: Amount | None
    """The most that gas can cost."""
    network_fee_currency: str | None
    requires_signature: bool
    charges: Charges | None
    arrival_estimate: datetime


class StoredQuote(QuoteTerms):
    id: UUID
    partner: str
    created_at: datetime
    expires_at: datetime
    counterparty: Counterparty
    reference: str
    """As the recipient will see it."""


class PayeeNameCheck(ResponseModel):
    result: PayeeCheckResult
    actual_name: str | None


class DuplicatePayment(ResponseModel):
    id: UUID
    created_at: datetime


class QuoteResponse(StoredQuote):
    total_cost: Amount | None
    """The fee, the spread and gas in displayCurrency, or null without a price."""
    display_currency: str
    remaining_daily_limit: Amount | None
    """After this quote, in limitCurrency."""
    limit_currency: str | None
    payee_check: PayeeNameCheck | None
    duplicate_payment: DuplicatePayment | None
    """A payment of the last 30 days with the same supplier, amount and reference."""
