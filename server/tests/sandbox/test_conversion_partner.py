"""The production conversion client against the sandbox and the local chains."""

from datetime import timedelta
from uuid import uuid4

import pytest

from portolan.partners.conversion import ConversionPriceRequest, OrderRequest
from portolan.partners.registry import get_partners

WALLET = "0x1111111111111111111111111111111111111111"


@pytest.fixture(params=["USDC", "ETH"])
def symbol(request):
    return request.param


@pytest.fixture
def order(chains, sandbox, symbol):
    """Moves 100 from Base to Ethereum for a fee of 1."""
    sandbox.update_config(fixed_fee="1", fee_rate="0")
    partner = get_partners().conversion
    price = partner.get_price(
        ConversionPriceRequest(
            from_asset=f"{symbol}:base", to_asset=f"{symbol}:ethereum"
        )
    )
    request = OrderRequest(
        price_id=price.id,
        amount_in="100",
        fee="1",
        amount_out="100",
        source=WALLET,
        destination=WALLET,
    )
    return partner.create_order(uuid4(), request)


def reload_order(order):
    return get_partners().conversion.get_order(order.key)


def test_funded_order_pays_out_on_the_other_network(chains, sandbox, order, symbol):
    chains["base"].send_asset(order.deposit_address, symbol, "101")
    chains["base"].finalize_blocks()

    sandbox.complete_pending()

    assert reload_order(order).status == "completed"
    assert chains["ethereum"].get_balance(WALLET, symbol) == 100


def test_deposit_removed_by_a_reorg_does_not_fund_the_order(
    chains, sandbox, order, symbol
):
    chains["base"].send_asset(order.deposit_address, symbol, "101")
    sandbox.complete_pending()

    chains["base"].reorganize_blocks(1)
    chains["base"].finalize_blocks()

    assert reload_order(order).status == "awaiting_deposit"


def test_short_deposit_is_refunded(chains, order, symbol):
    chains["base"].send_asset(order.deposit_address, symbol, "100")
    chains["base"].finalize_blocks()

    assert reload_order(order).reason == "deposit_short"
    assert chains["base"].get_balance(WALLET, symbol) == 100


def test_deposit_to_an_expired_order_is_refunded(chains, order, symbol):
    chains["base"].set_time(order.funding_deadline + timedelta(seconds=2))
    chains["base"].finalize_blocks()
    assert reload_order(order).reason == "funding_expired"

    chains["base"].send_asset(order.deposit_address, symbol, "101")
    chains["base"].finalize_blocks()

    assert reload_order(order).reason == "deposit_late"
    assert chains["base"].get_balance(WALLET, symbol) == 101


def test_deposit_finalized_after_the_deadline_is_on_time(chains, order, symbol):
    chains["base"].send_asset(order.deposit_address, symbol, "101")

    chains["base"].set_time(order.funding_deadline + timedelta(minutes=5))
    chains["base"].finalize_blocks()

    assert reload_order(order).status == "processing"
