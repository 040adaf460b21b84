from decimal import Decimal

import pytest

from portolan.core.database import db
from portolan.payments.quoting import build_quote
from portolan.quotes.builder import QuoteContext
from portolan.quotes.schemas import QuoteRequest
from portolan.suppliers.models import Supplier
from tests.support.factories import (
    create_supplier,
    grant_capability,
)
from tests.support.wallets import (
    CRYPTO_SUPPLIER,
    RECIPIENT,
    create_wallet_member,
    fetch_plan_steps,
    record_rpc_batches,
    request_send_quote,
    simulate_rpc_outage,
    start_send,
)


def test_quote_shows_the_recipient_and_the_network_fee(owner):
    quote = request_send_quote(owner, address=RECIPIENT.lower()).json

    assert (quote["counterparty"]["address"], quote["counterparty"]["network"]) == (
        RECIPIENT,
        "base",
    )
    assert quote["networkFeeCurrency"] == "ETH:base"
    assert Decimal(quote["networkFee"]) > 0


def test_max_leaves_the_execution_fee_cap_and_the_l1_fee(chains):
    member = create_wallet_member({"ETH:base": "0.01"})
    chains["base"].set_l1_fee("0.00001")
    chains["base"].mine_blocks()

    [step] = fetch_plan_steps(member, start_send(member, None, "ETH:base"))

    execution_fee_cap = Decimal(
        int(step["gasLimit"]) * int(step["maxFeePerGas"])
    ).scaleb(-18)
    assert Decimal(step["amount"]) <= Decimal("0.01") - execution_fee_cap - Decimal(
        "0.00001"
    )
    assert Decimal("0.0099") < Decimal(step["amount"]) <= Decimal("0.00997")


def test_token_send_without_gas_reports_the_missing_amount(chains):
    member = create_wallet_member({"USDC:base": "500"})

    error = request_send_quote(member, "500").json

    assert (error["code"], error["details"]["currency"]) == (
        "insufficient_gas",
        "ETH:base",
    )
    assert Decimal(error["details"]["missingAmount"]) > 0


@pytest.mark.parametrize("asset", ["EURC:base", "USDT:ethereum", "ETH:ethereum"])
def test_send_of_an_asset_with_no_balance_reports_insufficient_funds(owner, asset):
    assert request_send_quote(owner, "1", asset).json["code"] == "insufficient_funds"


def test_pending_send_reserves_its_amount(owner):
    start_send(owner, "4000")

    error = request_send_quote(owner, "1000.5").json

    assert error["details"] == {"currency": "USDC:base", "missingAmount": "0.500000"}


def test_limit_applies_to_a_send(owner):
    grant_capability(owner.user, "ONCHAIN", "USD", per_tx_limit="50")

    assert request_send_quote(owner, "51").json["code"] == "limit_exceeded"


def test_send_needs_an_outgoing_capability(owner):
    grant_capability(owner.user, "ONCHAIN", "USD", direction="in")

    assert request_send_quote(owner).json["code"] == "capability_missing"


@pytest.mark.parametrize(
    ("fields", "expected_errors"),
    [
        ({"amountIn": "2.0000001"}, {"amountIn": "too_many_decimals"}),
        ({"address": None}, {"address": "required"}),
        (
            {"address": "0x833589fCD6eDb6E08f4c7C32D4f71b54bdA02913"},
            {"address": "address_is_contract"},
        ),
        ({"to": "USDC:ethereum"}, {"to": "currency_unsupported"}),
        ({"from": "EUR", "to": "EUR"}, {"from": "currency_unsupported"}),
    ],
)
def test_invalid_send_gets_a_field_error(owner, fields, expected_errors):
    assert (
        request_send_quote(owner, **fields).json["details"]["fields"] == expected_errors
    )


def test_own_address_is_refused_as_recipient(owner):
    error = request_send_quote(owner, address=owner.address).json

    assert error["details"]["fields"] == {"address": "address_is_own"}


def test_rpc_request_count_does_not_grow_with_the_row_count(owner):
    def count_rpc_requests(row_count):
        context = QuoteContext(owner.user, owner.client.device_id)
        with record_rpc_batches("base") as send_batch:
            for index in range(1, row_count + 1):
                request = QuoteRequest(
                    kind="onchain_send",
                    from_asset="USDC:base",
                    to_asset="USDC:base",
                    amount_out=Decimal(index),
                    address=f"0x{index:040x}",
                )
                build_quote(context, request, None)
        return send_batch.call_count

    assert count_rpc_requests(1000) == count_rpc_requests(1)


def test_conversion_quotes_of_one_context_share_a_price(owner):
    supplier = db.session.get(
        Supplier, create_supplier(owner.client, CRYPTO_SUPPLIER)["id"]
    )
    context = QuoteContext(owner.user, owner.client.device_id)
    requests = [
        QuoteRequest(
            kind="payment",
            from_asset="EUR",
            to_asset="USDC:base",
            amount_out=Decimal(amount),
        )
        for amount in range(1, 1001)
    ]

    price_ids = {
        build_quote(context, request, supplier).partner_price_id for request in requests
    }

    assert len(price_ids) == 1


def test_quote_during_an_rpc_outage_returns_503(owner):
    with simulate_rpc_outage("base"):
        response = request_send_quote(owner)

    assert (response.status_code, response.json["code"]) == (503, "chain_unavailable")
