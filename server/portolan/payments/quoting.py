from collections.abc import Sequence
from datetime import timedelta
from decimal import Decimal

from sqlalchemy import select

from portolan.bank_transfers.quoting import check_payee_names
from portolan.core.clock import get_now
from portolan.core.database import db
from portolan.core.errors import FieldError
from portolan.payments.channels import CHANNEL_HANDLERS, select_channel
from portolan.quotes.builder import (
    QuoteContext,
    apply_supplier,
    create_draft,
    get_requested_asset,
)
from portolan.quotes.checks import check_quotes, check_verification
from portolan.quotes.models import Quote
from portolan.quotes.schemas import (
    DuplicatePayment,
    PayeeNameCheck,
    QuoteRequest,
    QuoteResponse,
    StoredQuote,
)
from portolan.suppliers.bank_details import transliterate_text
from portolan.suppliers.models import Supplier
from portolan.suppliers.service import get_supplier
from portolan.transactions.models import (
    PENDING_STATUSES,
    Transaction,
    TransactionStatus,
)

DUPLICATE_WINDOW = timedelta(days=30)


def build_quote(
    context: QuoteContext, request: QuoteRequest, supplier: Supplier | None
) -> Quote:
    """Price request without checking funds or limits, and without storing anything."""
    check_verification(context.user)
    source = get_requested_asset(context, request.from_asset, "from")
    target = get_requested_asset(context, request.to_asset, "to")
    if (request.kind == "payment") != (supplier is not None):
        raise FieldError(
            "supplierId",
            "invalid" if supplier else "required",
            "expected only and always for kind=payment",
        )
    quote = create_draft(context, request, select_channel(request.kind, source, target))
    if supplier:
        apply_supplier(context, quote, supplier, request.rail)
    CHANNEL_HANDLERS[quote.channel].complete_quote(context, quote, request)
    return quote


def create_quote(context: QuoteContext, request: QuoteRequest) -> Quote:
    supplier = (
        get_supplier(context.user.id, request.supplier_id)
        if request.supplier_id
        else None
    )
    quote = build_quote(context, request, supplier)
    check_quotes(context, [quote])
    db.session.add(quote)
    return quote


def describe_quote(context: QuoteContext, quote: Quote) -> QuoteResponse:
    """Add what the review screen shows beside the terms."""
    capability = context.find_capability(quote.rail, quote.limit_currency)
    remaining_limit = None
    if capability and quote.limit_amount is not None:
        remaining_limit = (
            context.daily_usage.get_remaining_limit(capability) - quote.limit_amount
        )
    payee_check = check_payee_names([quote]).get(quote)
    return QuoteResponse(
        **dict(StoredQuote.model_validate(quote)),
        total_cost=calculate_total_cost(context, quote),
        display_currency=context.user.display_currency,
        remaining_daily_limit=remaining_limit,
        limit_currency=quote.limit_currency,
        payee_check=PayeeNameCheck.model_validate(payee_check) if payee_check else None,
        duplicate_payment=find_duplicate_payments([quote]).get(quote),
    )


def calculate_total_cost(context: QuoteContext, quote: Quote) -> Decimal | None:
    """Return the fee, the spread and gas in the display currency, or None without a price."""
    currency = context.assets[context.user.display_currency]
    cost = context.prices.convert_amount(
        quote.conversion_cost, quote.from_asset, currency
    )
    if cost is None or quote.network_fee is None or quote.network_fee_currency is None:
        return cost
    gas_cost = context.prices.convert_amount(
        quote.network_fee, quote.network_fee_currency, currency
    )
    return None if gas_cost is None else cost + gas_cost


def find_duplicate_payments(quotes: Sequence[Quote]) -> dict[Quote, DuplicatePayment]:
    """Find recent payments with a quote's supplier, amount and reference, by any route."""
    supplier_ids = {quote.supplier_id for quote in quotes if quote.supplier_id}
    if not supplier_ids:
        return {}
    payments = db.session.scalars(
        select(Transaction)
        .where(
            Transaction.supplier_id.in_(supplier_ids),
            Transaction.created_at >= get_now() - DUPLICATE_WINDOW,
            Transaction.amount_out.in_({quote.amount_out for quote in quotes}),
            Transaction.status.in_([*PENDING_STATUSES, TransactionStatus.COMPLETED]),
        )
        .order_by(Transaction.created_at)
    )
    latest_payments = {get_duplicate_key(payment): payment for payment in payments}
    return {
        quote: DuplicatePayment.model_validate(payment)
        for quote in quotes
        if (payment := latest_payments.get(get_duplicate_key(quote)))
    }


def get_duplicate_key(payment: Quote | Transaction) -> tuple[object, ...]:
    return (
        payment.supplier_id,
        payment.amount_out,
        transliterate_text(payment.reference).lower(),
    )
