"""The steps from which each channel builds its quotes."""

from collections.abc import Callable, Hashable
from datetime import timedelta
from typing import Any, TypeVar, TypeVarTuple
from uuid import UUID, uuid4

from portolan.assets.models import Asset
from portolan.assets.service import validate_amount
from portolan.capabilities.context import MemberContext
from portolan.capabilities.models import Capability
from portolan.core.clock import get_now
from portolan.core.errors import ApiError, FieldError
from portolan.ledger.models import LedgerAccount
from portolan.partners.http import Price
from portolan.quotes.errors import (
    AccountMissingError,
    AmountTooSmallError,
    CapabilityMissingError,
)
from portolan.quotes.models import Quote
from portolan.quotes.pricing import Pricing
from portolan.quotes.schemas import QuoteRequest
from portolan.suppliers.models import PaymentMethod, Supplier
from portolan.suppliers.options import list_payment_options
from portolan.transactions.models import Channel, TransactionKind
from portolan.transactions.schemas import Counterparty
from portolan.users.models import User

QUOTE_LIFETIME = timedelta(seconds=30)
PARTNER_EXPIRY_MARGIN = timedelta(seconds=30)
"""The time that a worker has to reach the partner after a confirmation at the last moment."""

ArgumentTs = TypeVarTuple("ArgumentTs")
ResultT = TypeVar("ResultT")


class QuoteContext(MemberContext):
    """Shared by all quotes of one request, such as the rows of a batch."""

    def __init__(self, user: User, device_id: UUID) -> None:
        super().__init__(user)
        self.device_id = device_id
        self.results: dict[Hashable, Any] = {}

    def call_once(
        self, function: Callable[[*ArgumentTs], ResultT], *arguments: *ArgumentTs
    ) -> ResultT:
        """Memoize a query or a network call by its function and arguments, errors included."""
        key = (function, arguments)
        if key not in self.results:
            try:
                self.results[key] = function(*arguments)
            except ApiError as error:
                self.results[key] = error
        result: ResultT | ApiError = self.results[key]
        if isinstance(result, ApiError):
            raise result
        return result


def get_requested_asset(context: MemberContext, asset_id: str, field: str) -> Asset:
    if asset_id not in context.assets:
        raise FieldError(
            field, "currency_unsupported", f"asset {asset_id} is not enabled"
        )
    return context.assets[asset_id]


def get_account(context: MemberContext, asset_id: str) -> LedgerAccount:
    if asset_id not in context.accounts:
        raise AccountMissingError(
            f"the user has no account in {asset_id}", currency=asset_id
        )
    return context.accounts[asset_id]


def create_draft(
    context: MemberContext, request: QuoteRequest, channel: Channel
) -> Quote:
    """Return an unsaved quote without amounts, which the channel then completes."""
    created_at = get_now()
    return Quote(
        id=uuid4(),
        user_id=context.user.id,
        kind=TransactionKind(request.kind),
        channel=channel,
        created_at=created_at,
        expires_at=created_at + QUOTE_LIFETIME,
        from_asset=request.from_asset,
        to_asset=request.to_asset,
        account_id=get_account(context, request.from_asset).id,
        counterparty={},
        reference=request.reference,
    )


def apply_supplier(
    context: MemberContext, quote: Quote, supplier: Supplier, rail: str | None
) -> None:
    """Bind quote to the supplier's current details and to a permitted rail."""
    options = [
        option
        for option in list_payment_options(context, supplier)
        if (option.from_asset, option.to_asset) == (quote.from_asset, quote.to_asset)
        and rail in (None, option.rail)
    ]
    if not options:
        raise CapabilityMissingError(
            f"no capability pays supplier_id={supplier.id} in {quote.to_asset} "
            f"from {quote.from_asset} by rail={rail}"
        )
    counterparty = Counterparty.model_validate(supplier)
    if options[0].method is PaymentMethod.BANK:
        counterparty.address = counterparty.network = None
    else:
        counterparty.iban = counterparty.account_number = counterparty.swift = None
    quote.rail = options[0].rail
    quote.counterparty = counterparty.to_snapshot()
    quote.supplier_id = supplier.id
    quote.supplier_version = supplier.version
    quote.recipient_changed_at = supplier.updated_at


def apply_partner_price(
    context: MemberContext, quote: Quote, request: QuoteRequest, price: Price
) -> None:
    quote.partner_price_id = price.id
    quote.expires_at = min(quote.expires_at, price.expires_at - PARTNER_EXPIRY_MARGIN)
    pricing = Pricing(
        source_decimals=context.assets[quote.from_asset].decimals,
        target_decimals=context.assets[quote.to_asset].decimals,
        rate=price.rate,
        mid_rate=context.prices.get_mid_rate(quote.from_asset, quote.to_asset),
        fixed_fee=price.fixed_fee,
        fee_rate=price.fee_rate,
    )
    apply_pricing(context, quote, request, pricing)


def apply_pricing(
    context: MemberContext, quote: Quote, request: QuoteRequest, pricing: Pricing
) -> None:
    """Set the amounts. Set network_fee first, because is_max leaves room for it."""
    if request.amount_out is not None:
        quote.amount_out = validate_amount(
            request.amount_out, context.assets[quote.to_asset], "amountOut"
        )
        quote.amount_in = pricing.calculate_amount_in(quote.amount_out)
    elif request.amount_in is not None:
        quote.amount_in = validate_amount(
            request.amount_in, context.assets[quote.from_asset], "amountIn"
        )
        quote.amount_out = pricing.calculate_amount_out(quote.amount_in)
    else:
        balance = context.get_spendable_balance(quote.from_asset)
        if quote.network_fee and quote.network_fee_currency == quote.from_asset:
            balance -= quote.network_fee
        quote.amount_in = pricing.calculate_max_amount_in(balance)
        quote.amount_out = pricing.calculate_amount_out(quote.amount_in)
    if quote.amount_out <= 0:
        raise AmountTooSmallError(
            f"amount_in={quote.amount_in:f} {quote.from_asset} buys no {quote.to_asset}"
        )
    quote.rate = pricing.rate
    quote.mid_rate = pricing.mid_rate
    quote.fee = pricing.calculate_fee(quote.amount_in)
    quote.conversion_cost = pricing.calculate_conversion_cost(quote.amount_in)


def apply_capability(
    context: MemberContext, quote: Quote, capability: Capability | None
) -> None:
    """Count a priced quote against the limits of capability, in the capability's currency."""
    if capability is None:
        raise CapabilityMissingError(
            f"no capability permits kind={quote.kind} from {quote.from_asset} to {quote.to_asset}"
        )
    quote.rail = capability.rail_code
    quote.limit_currency = capability.currency
    if capability.currency == context.assets[quote.to_asset].symbol:
        quote.limit_amount = quote.amount_out
    elif capability.currency == context.assets[quote.from_asset].symbol:
        quote.limit_amount = quote.amount_in
    else:
        mid_rate = context.prices.get_mid_rate(quote.from_asset, capability.currency)
        quote.limit_amount = context.assets[capability.currency].round_amount(
            quote.amount_in * mid_rate
        )
