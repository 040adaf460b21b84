from decimal import Decimal

from portolan.auth.hold import start_hold
from portolan.capabilities.service import remove_capability
from portolan.core.database import db
from tests.support.auth import create_client
from tests.support.factories import (
    grant_capability,
)
from tests.support.ops import run_ops
from tests.support.wallets import (
    complete_transaction,
    connect_wallet,
    create_crypto_member,
    create_key,
    fetch_spendable_balance,
    request_conversion_quote,
    start_conversion,
)


def fetch_targets(member):
    options = member.client.get("/conversion-options").json["items"]
    return {option["from"]: option["to"] for option in options}


def test_conversion_cost_is_the_fee_and_the_spread_in_the_source_asset(owner, sandbox):
    sandbox.update_config(spread="0.01", fixed_fee="5", fee_rate="0")

    quote = request_conversion_quote(
        owner, "USDC:base", "ETH:base", amountIn="3000"
    ).json

    assert (quote["conversionCost"], quote["total"]) == ("35.000000", "3005.000000")


def test_fixed_amount_out_is_paid_exactly(owner):
    conversion = start_conversion(
        owner, "USDC:base", "ETH:ethereum", amountOut="0.123456789012345678"
    )

    complete_transaction(owner, conversion)

    assert fetch_spendable_balance(owner, "ETH:ethereum") == Decimal(
        "0.123456789012345678"
    )


def test_fiat_conversion_needs_an_account_in_both_currencies(member):
    run_ops("asset add-currency --code XTS --name Test --decimals 2")

    assert (
        request_conversion_quote(member, "EUR", "XTS").json["code"] == "account_missing"
    )


def test_conversion_to_the_same_asset_is_refused(member):
    error = request_conversion_quote(member, "EUR", "EUR").json

    assert error["details"]["fields"] == {"to": "currency_unsupported"}


def test_crypto_leg_needs_a_ramp_capability(owner):
    remove_capability(owner.user, "RAMP", "EUR")
    db.session.commit()

    assert (
        request_conversion_quote(owner, "EUR", "USDC:base").json["code"]
        == "capability_missing"
    )
    assert fetch_targets(owner) == {"EUR": ["USD"], "USD": ["EUR"]}


def test_ramp_limit_applies_in_the_capabilitys_currency(owner):
    grant_capability(owner.user, "RAMP", "EUR", per_tx_limit="100")

    error = request_conversion_quote(
        owner, "ETH:base", "USDC:base", amountIn="0.5"
    ).json

    assert (error["code"], error["details"]["currency"]) == ("limit_exceeded", "EUR")


def test_payout_needs_a_wallet_that_this_device_has_proven(owner):
    owner.client = create_client(owner.user)

    assert (
        request_conversion_quote(owner, "EUR", "USDC:base").json["code"]
        == "wallet_watch_only"
    )
    assert owner.client.get("/conversion-options").json["needsWallet"]


def test_fiat_cannot_go_to_a_wallet_proven_during_a_security_hold():
    member, key = create_crypto_member(), create_key()
    member.client.post("/wallet/watch-only", json={"address": key.address})
    start_hold(member.user)
    db.session.commit()
    connect_wallet(member.client, key)

    assert (
        request_conversion_quote(member, "EUR", "USDC:base").json["code"]
        == "security_hold"
    )


def test_disabled_asset_can_be_sold_but_not_bought(owner):
    run_ops("asset disable --asset USDC:base --country DE")

    assert (
        request_conversion_quote(owner, "EUR", "USDC:base").json["code"]
        == "asset_disabled"
    )
    assert request_conversion_quote(owner, "USDC:base", "EUR").status_code == 201


def test_options_offer_a_disabled_asset_only_as_a_source(owner):
    run_ops("asset disable --asset USDC:base --country DE")

    targets = fetch_targets(owner)

    assert "USDC:base" not in targets["EUR"]
    assert "EUR" in targets["USDC:base"]
