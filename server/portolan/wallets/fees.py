"""The fee caps and gas limits of a quote's steps. Integer fees are in wei."""

from collections.abc import Sequence
from decimal import Decimal

from pydantic import BaseModel

from portolan.assets.networks import Network
from portolan.core.money import ZERO
from portolan.partners.contracts import encode_call, read_integer
from portolan.partners.registry import get_chain
from portolan.quotes.builder import QuoteContext
from portolan.quotes.models import Quote
from portolan.wallets.models import StepAction, calculate_max_network_fee

GAS_PRICE_ORACLE_ADDRESS = "0x420000000000000000000000000000000000000F"
MAX_UNSIGNED_TRANSACTION_BYTES = 180
FEE_CAP_FACTOR = 2
"""Lets the base fee rise by its maximum of 12.5% in five consecutive blocks."""


class FeeCaps(BaseModel):
    max_fee_per_gas: int
    max_priority_fee_per_gas: int
    max_l1_fee: int


class EstimatedCall(BaseModel):
    action: StepAction
    asset_id: str
    amount: Decimal
    recipient: str
    gas_limit: int


class PlannedStep(EstimatedCall, FeeCaps):
    """The columns of a Step that its quote fixes."""

    network: str


def fetch_fee_caps(network: Network) -> FeeCaps:
    chain = get_chain(network.id)
    base_fee = chain.get_block("latest").base_fee_per_gas
    priority_fee = chain.get_priority_fee()
    l1_fee_call = encode_call(
        GAS_PRICE_ORACLE_ADDRESS,
        "getL1FeeUpperBound(uint256)",
        MAX_UNSIGNED_TRANSACTION_BYTES,
    )
    l1_fee = read_integer(chain, l1_fee_call) if network.has_l1_fee else 0
    return FeeCaps(
        max_fee_per_gas=FEE_CAP_FACTOR * base_fee + priority_fee,
        max_priority_fee_per_gas=priority_fee,
        max_l1_fee=FEE_CAP_FACTOR * l1_fee,
    )


def apply_network_fee(
    context: QuoteContext, quote: Quote, network: Network, gas_limits: Sequence[int]
) -> None:
    caps = context.call_once(fetch_fee_caps, network)
    fees = (
        calculate_max_network_fee(gas_limit, caps.max_fee_per_gas, caps.max_l1_fee)
        for gas_limit in gas_limits
    )
    quote.network_fee = sum(fees, ZERO)
    quote.network_fee_currency = network.gas_asset_id


def apply_planned_steps(
    context: QuoteContext,
    quote: Quote,
    network: Network,
    calls: Sequence[EstimatedCall],
) -> None:
    caps = context.call_once(fetch_fee_caps, network)
    quote.planned_steps = [
        PlannedStep(network=network.id, **dict(call), **dict(caps)).model_dump(
            mode="json"
        )
        for call in calls
    ]
