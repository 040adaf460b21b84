"""What the user reviews before confirming a batch."""

from collections import Counter, defaultdict
from collections.abc import Sequence
from decimal import ROUND_UP, Decimal

from pydantic.alias_generators import to_camel

from portolan.bank_transfers.quoting import check_payee_names
from portolan.batches.models import Batch, BatchRow
from portolan.batches.review import BatchReview, RowReview
from portolan.batches.schemas import (
    BatchPreview,
    FundingSource,
    LimitEffect,
    RowPreview,
)
from portolan.core.errors import ApiError
from portolan.core.money import ZERO, round_amount
from portolan.core.schemas import ErrorBody
from portolan.payments.quoting import (
    calculate_total_cost,
    find_duplicate_payments,
    get_duplicate_key,
)
from portolan.quotes.builder import QuoteContext
from portolan.quotes.checks import check_quotes, group_limit_amounts, sum_debits
from portolan.quotes.models import Quote
from portolan.quotes.schemas import PayeeNameCheck, QuoteTerms
from portolan.transactions.schemas import Counterparty

RATE_MARGIN = Decimal("0.005")
NETWORK_FEE_MARGIN = Decimal("0.5")


def preview_batch(
    context: QuoteContext, batch: Batch, rows: Sequence[BatchRow]
) -> BatchPreview:
    review = BatchReview(context, rows)
    quotes = list(review.quotes.values())
    items = [describe_row(review, item) for item in review.items]
    valid_items = {review.quotes[item.id]: item for item in items if item.terms}
    add_warnings(valid_items)
    costs = [item.total_cost for item in valid_items.values()]
    preview = BatchPreview(
        id=batch.id,
        items=items,
        funding_sources=list_funding_sources(context, quotes),
        limits=list_limit_effects(context, quotes),
        total_cost=None if None in costs else sum(filter(None, costs), ZERO),
        display_currency=context.user.display_currency,
        error=find_batch_error(context, quotes),
    )
    if not preview.error and not review.has_errors:
        # Each hash covers the rows that will still be unpaid when it is sent.
        if review.filter_quotes(requires_signature=True):
            preview.wallet_review_hash = review.calculate_hash(review.quotes)
        if account_quotes := review.filter_quotes(requires_signature=False):
            preview.account_review_hash = review.calculate_hash(account_quotes)
    return preview


def describe_row(review: BatchReview, item: RowReview) -> RowPreview:
    row = item.row
    preview = RowPreview(
        id=row.id,
        row_number=row.row_number,
        name=row.recipient["name"],
        amount=row.amount,
        currency=row.recipient["currency"],
        reference=row.reference,
        errors=item.errors,
        recipient={to_camel(field): value for field, value in row.recipient.items()},
        payment_options=item.options,
    )
    if item.supplier:
        preview.name = item.supplier.name
        preview.currency = preview.currency or item.supplier.currency
        preview.is_new_supplier = review.matcher.is_new(item.supplier)
        preview.supplier_id = None if preview.is_new_supplier else item.supplier.id
    if item.quote:
        preview.amount = item.quote.amount_out
        preview.terms = QuoteTerms.model_validate(item.quote)
        preview.counterparty = Counterparty.model_validate(item.quote.counterparty)
        preview.sent_reference = item.quote.reference
        preview.total_cost = calculate_total_cost(review.context, item.quote)
    return preview


def add_warnings(items: dict[Quote, RowPreview]) -> None:
    for quote, check in check_payee_names(list(items)).items():
        items[quote].payee_check = PayeeNameCheck.model_validate(check)
    for quote, payment in find_duplicate_payments(list(items)).items():
        items[quote].duplicate_payment = payment
    first_row_numbers: dict[tuple[object, ...], int] = {}
    for quote, item in items.items():
        key = get_duplicate_key(quote)
        item.duplicate_row_number = first_row_numbers.get(key)
        first_row_numbers.setdefault(key, item.row_number)


def find_batch_error(
    context: QuoteContext, quotes: Sequence[Quote]
) -> ErrorBody | None:
    try:
        check_quotes(context, quotes)
    except ApiError as error:
        return ErrorBody.from_error(error)
    return None


def list_funding_sources(
    context: QuoteContext, quotes: Sequence[Quote]
) -> list[FundingSource]:
    payment_counts = Counter(quote.from_asset for quote in quotes)
    margins = sum_margins(quotes)
    return [
        FundingSource(
            asset=asset_id,
            payment_count=payment_counts[asset_id],
            total=total,
            max_debit=round_amount(
                total + margins[asset_id], context.assets[asset_id].decimals, ROUND_UP
            ),
            balance=context.get_spendable_balance(asset_id),
        )
        for asset_id, total in sum_debits(quotes).items()
    ]


def sum_margins(quotes: Sequence[Quote]) -> defaultdict[str, Decimal]:
    """Only exchange rates and gas prices move, so other payments get no margin."""
    margins: defaultdict[str, Decimal] = defaultdict(Decimal)
    for quote in quotes:
        if quote.from_asset != quote.to_asset:
            margins[quote.from_asset] += quote.total * RATE_MARGIN
        if quote.network_fee and quote.network_fee_currency:
            margins[quote.network_fee_currency] += (
                quote.network_fee * NETWORK_FEE_MARGIN
            )
    return margins


def list_limit_effects(
    context: QuoteContext, quotes: Sequence[Quote]
) -> list[LimitEffect]:
    return [
        LimitEffect(
            rail=capability.rail_code,
            currency=capability.currency,
            amount=sum(amounts, ZERO),
            daily_limit=capability.daily_limit,
            remaining_daily_limit=context.daily_usage.get_remaining_limit(capability)
            - sum(amounts),
        )
        for capability, amounts in group_limit_amounts(context, quotes).items()
    ]
