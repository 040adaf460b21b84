"""Validates and prices rows. The preview and the confirmation both run this review."""

import hashlib
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, field
from decimal import Decimal
from uuid import UUID

from pydantic import ValidationError
from pydantic_core import to_json

from portolan.assets.service import validate_amount
from portolan.batches.models import BatchRow
from portolan.batches.schemas import BatchRowRequest
from portolan.core.error_handlers import convert_validation_error
from portolan.core.errors import ApiError, ValidationFailedError
from portolan.payments.comparison import build_payment_request
from portolan.payments.quoting import build_quote, calculate_total_cost
from portolan.quotes.builder import QuoteContext
from portolan.quotes.checks import check_permissions, sum_debits
from portolan.quotes.errors import CapabilityMissingError
from portolan.quotes.models import Quote
from portolan.suppliers.matching import SupplierMatcher, infer_method
from portolan.suppliers.models import PaymentMethod, Supplier
from portolan.suppliers.options import list_payment_options
from portolan.suppliers.schemas import PaymentOption, RowError


@dataclass
class RowReview:
    row: BatchRow
    errors: list[RowError] = field(default_factory=list)
    supplier: Supplier | None = None
    options: list[PaymentOption] = field(default_factory=list)
    quote: Quote | None = None


class BatchReview:
    """Stores nothing, and makes the same number of queries for any number of rows."""

    def __init__(self, context: QuoteContext, rows: Sequence[BatchRow]) -> None:
        self.context = context
        self.matcher = SupplierMatcher(context.user.id)
        self.debits: defaultdict[str, Decimal] = defaultdict(Decimal)
        self.items = [self.review_row(row) for row in rows]
        self.quotes = {item.row.id: item.quote for item in self.items if item.quote}

    @property
    def has_errors(self) -> bool:
        return len(self.quotes) < len(self.items)

    def filter_quotes(self, *, requires_signature: bool) -> dict[UUID, Quote]:
        return {
            row_id: quote
            for row_id, quote in self.quotes.items()
            if quote.requires_signature == requires_signature
        }

    def calculate_hash(self, quotes: dict[UUID, Quote]) -> str:
        """Hash what the user agrees to, except prices."""
        payments = [
            # The previous transaction's ID gives each retry of a row a new hash.
            [
                item.row.id,
                item.row.transaction_id,
                *list_agreed_terms(quotes[item.row.id]),
            ]
            for item in self.items
            if item.row.id in quotes
        ]
        return hashlib.sha256(to_json(payments)).hexdigest()

    def review_row(self, row: BatchRow) -> RowReview:
        review = RowReview(row)
        field_errors = find_payment_errors(row)
        try:
            review.supplier = self.matcher.resolve_supplier(
                row.recipient, row.supplier_id
            )
            review.options = list_payment_options(self.context, review.supplier)
        except ValidationFailedError as error:
            field_errors |= error.fields
        review.errors = RowError.from_fields(field_errors, row.import_errors)
        if review.supplier and row.amount and not review.errors:
            options = filter_options(row, review.supplier, review.options)
            try:
                quotes = self.build_quotes(
                    review.supplier, options, row.amount, row.reference
                )
                review.quote = self.allocate_funds(quotes)
            except ApiError as error:
                review.errors = RowError.from_error(error)
        return review

    def build_quotes(
        self,
        supplier: Supplier,
        options: list[PaymentOption],
        amount: Decimal,
        reference: str,
    ) -> list[Quote]:
        """Return a quote for each usable option, or raise the first option's error."""
        quotes = []
        errors = []
        for option in options:
            try:
                validate_amount(amount, self.context.assets[option.to_asset], "amount")
                request = build_payment_request(option, amount, reference)
                quote = build_quote(self.context, request, supplier)
                check_permissions(self.context, [quote])
                quotes.append(quote)
            except ApiError as error:
                errors.append(error)
        if quotes:
            return quotes
        if errors:
            raise errors[0]
        raise CapabilityMissingError(f"no capability pays supplier_id={supplier.id}")

    def allocate_funds(self, quotes: list[Quote]) -> Quote:
        """Select the cheapest quote that the funds left by earlier rows cover, if there is one."""

        def rank_quote(quote: Quote) -> tuple[bool, bool, Decimal]:
            cost = calculate_total_cost(self.context, quote)
            return not self.has_funds(quote), cost is None, cost or Decimal(0)

        quote = min(quotes, key=rank_quote)
        for asset_id, debit in sum_debits([quote]).items():
            self.debits[asset_id] += debit
        return quote

    def has_funds(self, quote: Quote) -> bool:
        return all(
            self.debits.get(asset_id, 0) + debit
            <= self.context.get_spendable_balance(asset_id)
            for asset_id, debit in sum_debits([quote]).items()
        )


def list_agreed_terms(quote: Quote) -> list[object]:
    return [
        quote.counterparty,
        quote.amount_out,
        quote.to_asset,
        quote.reference,
        quote.from_asset,
        quote.rail,
    ]


def find_payment_errors(row: BatchRow) -> dict[str, str]:
    if row.amount is None:
        return {"amount": "required"}
    try:
        BatchRowRequest(amount=row.amount, reference=row.reference)
    except ValidationError as error:
        return convert_validation_error(error).fields
    return {}


def filter_options(
    row: BatchRow, supplier: Supplier, options: list[PaymentOption]
) -> list[PaymentOption]:
    """Keep the route that the user chose, or else the routes of the row's method."""
    if row.from_asset or row.rail:
        return [
            option
            for option in options
            if row.from_asset in (None, option.from_asset)
            and row.rail in (None, option.rail)
        ]
    method = infer_method(row.recipient)
    currency = row.recipient["currency"]
    if (
        method is None
        and currency == supplier.stablecoin
        and currency != supplier.currency
    ):
        method = PaymentMethod.CRYPTO
    # The supplier's default method is first.
    return [
        option for option in options if option.method is (method or options[0].method)
    ]
