"""Quotes a transfer from the wallet."""

from datetime import timedelta
from decimal import Decimal

from portolan.assets.models import AssetKind
from portolan.assets.networks import get_asset_network
from portolan.capabilities.models import ONCHAIN_RAIL
from portolan.core.errors import FieldError
from portolan.core.money import from_minor_units
from portolan.partners.registry import get_chain
from portolan.quotes.builder import QuoteContext, apply_capability, apply_pricing
from portolan.quotes.models import Quote
from portolan.quotes.pricing import Pricing
from portolan.quotes.schemas import QuoteRequest
from portolan.transactions.schemas import Counterparty
from portolan.wallets.calls import build_call
from portolan.wallets.fees import EstimatedCall, apply_network_fee, apply_planned_steps
from portolan.wallets.models import StepAction, Wallet
from portolan.wallets.service import WALLET_ASSET_KINDS, get_proven_wallet

INCLUSION_TIME = timedelta(minutes=1)
PLAIN_TRANSFER_GAS = 21_000
GAS_LIMIT_FACTOR = Decimal("1.25")
UNUSED_ADDRESS = "0x7315902846120957384610293857461029384756"
"""Holds no tokens, which makes it the most expensive recipient of a token transfer."""


def complete_wallet_quote(
    context: QuoteContext, quote: Quote, request: QuoteRequest
) -> None:
    asset = context.assets[quote.from_asset]
    if asset.kind not in WALLET_ASSET_KINDS:
        raise FieldError(
            "from", "currency_unsupported", f"{asset.id} is not a wallet asset"
        )
    if quote.to_asset != asset.id:
        raise FieldError("to", "currency_unsupported", f"expected {asset.id}")
    wallet = apply_wallet(context, quote)
    if quote.supplier_id is None:
        if request.address is None:
            raise FieldError("address", "required", "expected for kind=onchain_send")
        quote.counterparty = Counterparty(
            address=request.address, network=asset.network
        ).to_snapshot()
    recipient = quote.counterparty["address"]
    check_recipient(context, wallet, recipient)

    gas_limit = apply_transfer_fee(context, quote, wallet, recipient)
    apply_pricing(context, quote, request, Pricing(asset.decimals, asset.decimals))
    apply_transfer_step(context, quote, recipient, gas_limit)
    apply_capability(
        context, quote, context.find_crypto_capability(ONCHAIN_RAIL, asset)
    )
    quote.arrival_estimate = quote.created_at + INCLUSION_TIME


def apply_wallet(context: QuoteContext, quote: Quote) -> Wallet:
    """Bind quote to the user's wallet, which the requesting device must have proven."""
    wallet = context.call_once(get_proven_wallet, context.user.id, context.device_id)
    quote.wallet_id = wallet.id
    return wallet


def check_recipient(context: QuoteContext, wallet: Wallet, recipient: str) -> None:
    if recipient == wallet.address:
        raise FieldError(
            "address", "address_is_own", f"address={recipient} is the sender"
        )
    if any(asset.contract == recipient for asset in context.assets.values()):
        raise FieldError(
            "address", "address_is_contract", f"address={recipient} is a token contract"
        )


def apply_transfer_fee(
    context: QuoteContext, quote: Quote, wallet: Wallet, recipient: str
) -> int:
    """Set the network fee of one transfer of the source asset, and return its gas limit.

    A token's estimate depends on neither amount nor recipient, so a batch needs only one.
    """
    asset = context.assets[quote.from_asset]
    network = get_asset_network(asset)
    # An empty wallet would make the estimate revert, and hide the missing amount.
    has_funds = context.get_spendable_balance(asset.id) > 0
    call = build_call(
        StepAction.TRANSFER,
        asset,
        from_minor_units(1 if has_funds else 0, asset.decimals),
        wallet.address,
        recipient if asset.kind is AssetKind.GAS else UNUSED_ADDRESS,
    )
    gas = context.call_once(get_chain(network.id).estimate_gas, wallet.address, call)
    gas_limit = gas if gas == PLAIN_TRANSFER_GAS else int(gas * GAS_LIMIT_FACTOR)
    apply_network_fee(context, quote, network, [gas_limit])
    return gas_limit


def apply_transfer_step(
    context: QuoteContext, quote: Quote, recipient: str, gas_limit: int
) -> None:
    """Plan the transfer of a priced quote's total."""
    asset = context.assets[quote.from_asset]
    call = EstimatedCall(
        action=StepAction.TRANSFER,
        asset_id=asset.id,
        amount=quote.total,
        recipient=recipient,
        gas_limit=gas_limit,
    )
    apply_planned_steps(context, quote, get_asset_network(asset), [call])
