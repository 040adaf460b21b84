from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from portolan.core.schemas import (
    Amount,
    AssetId,
    ErrorBody,
    PositiveAmount,
    Reference,
    RequestModel,
    ResponseModel,
    UppercaseCode,
)
from portolan.csv_import.reader import MAX_ROW_COUNT
from portolan.quotes.schemas import DuplicatePayment, PayeeNameCheck, QuoteTerms
from portolan.suppliers.schemas import PaymentOption, RecipientFields, RowError
from portolan.transactions.schemas import Counterparty, TransactionListItem

MAX_FUNDING_SOURCE_COUNT = 100


class SupplierRowRequest(RequestModel):
    supplier_id: UUID
    amount: PositiveAmount
    reference: Reference = ""


class BatchRequest(RequestModel):
    rows: list[SupplierRowRequest] = Field(min_length=1, max_length=MAX_ROW_COUNT)


class BatchRowRequest(RequestModel):
    amount: PositiveAmount
    reference: Reference = ""
    recipient: RecipientFields | None = Field(
        default=None, description="Omit to keep the row's recipient."
    )
    from_asset: AssetId | None = None
    rail: UppercaseCode | None = None


class ReviewScope(RequestModel):
    row_id: UUID | None = Field(
        default=None, description="One row. The default is every unpaid row."
    )


class MaxDebit(RequestModel):
    asset: AssetId
    amount: PositiveAmount


class BatchConfirmation(ReviewScope):
    review_hash: Annotated[str, StringConstraints(pattern=r"^[0-9a-f]{64}$")]
    max_debits: list[MaxDebit] = Field(max_length=MAX_FUNDING_SOURCE_COUNT)


class RowPreview(ResponseModel):
    id: UUID
    row_number: int
    name: str
    amount: Amount | None
    currency: str
    reference: str
    errors: list[RowError]
    recipient: dict[str, str]
    """The RecipientFields as entered, for editing."""
    supplier_id: UUID | None = None
    is_new_supplier: bool = False
    """Confirming saves the recipient as a supplier."""
    payment_options: list[PaymentOption] = Field(default_factory=list)
    terms: QuoteTerms | None = None
    counterparty: Counterparty | None = None
    sent_reference: str | None = None
    """As the recipient will see it."""
    total_cost: Amount | None = None
    payee_check: PayeeNameCheck | None = None
    duplicate_payment: DuplicatePayment | None = None
    duplicate_row_number: int | None = None
    """An earlier row with the same supplier, amount and reference."""


class FundingSource(ResponseModel):
    asset: str
    payment_count: int
    """Zero for an asset that only pays gas."""
    total: Amount
    """The debit at current prices, with fees and gas."""
    max_debit: Amount
    """total plus a margin for price changes during the review."""
    balance: Amount


class LimitEffect(ResponseModel):
    rail: str
    currency: str
    amount: Amount
    daily_limit: Amount
    remaining_daily_limit: Amount
    """After the batch. Negative if the batch exceeds the limit."""


class BatchPreview(ResponseModel):
    id: UUID
    items: list[RowPreview]
    funding_sources: list[FundingSource]
    limits: list[LimitEffect]
    total_cost: Amount | None
    """Fees, spread and gas in displayCurrency, or null without a price."""
    display_currency: str
    error: ErrorBody | None
    """Why the valid rows cannot be paid together."""
    wallet_review_hash: str | None = None
    """Confirms the rows that the wallet pays, which then await their signatures."""
    account_review_hash: str | None = None
    """Confirms the other rows afterwards. Both hashes are null while there is any error."""


class RowTransaction(TransactionListItem):
    """Has the terms that the wallet checks when signing resumes."""

    total: Amount
    max_network_fee: Amount | None
    counterparty: Counterparty


class RowProgress(ResponseModel):
    id: UUID
    row_number: int
    is_payable: bool
    transaction: RowTransaction | None


class SavedBatch(ResponseModel):
    id: UUID
    file_name: str | None
    created_at: datetime


class BatchProgress(SavedBatch):
    items: list[RowProgress]


class BatchSummary(SavedBatch):
    row_count: int
    payable_count: int
    """Rows that are unconfirmed, failed or cancelled."""
    pending_count: int
    unsigned_count: int
    """The pending rows that await a signature."""
    completed_count: int


class BatchPage(ResponseModel):
    items: list[BatchSummary]
    next_cursor: str | None
