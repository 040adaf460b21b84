from datetime import timedelta
from decimal import Decimal

import pytest
import time_machine

from dev.chains.local_chain import PARTNER_ADDRESS
from portolan.accounts.service import set_account_status
from portolan.conversions.tasks import poll_conversions
from portolan.core.clock import get_now
from portolan.core.database import db
from portolan.ledger.models import AccountStatus
from portolan.partners.http import PartnerUnavailableError
from tests.support.factories import (
    confirm_quote,
    create_supplier,
    fetch_transaction,
    finish_payment,
    get_balance,
    process_webhooks,
    request_quote,
)
from tests.support.outbox import process_outbox, run_periodic_task
from tests.support.wallets import (
    CRYPTO_SUPPLIER,
    RECIPIENT,
    complete_transaction,
    create_crypto_member,
    fetch_activity,
    fetch_external_balances,
    finalize_and_index,
    get_ledger_balances,
    request_conversion_quote,
    run_indexer,
    sign_transactions,
    start_conversion,
    start_transaction,
)


def confirm_fiat_conversion(member):
    """Confirm a conversion that the worker has not dispatched yet."""
    return confirm_quote(
        member.client, request_conversion_quote(member, "EUR", "USD").json
    ).json


def start_supplier_payment(member):
    supplier = create_supplier(member.client, CRYPTO_SUPPLIER)
    return start_transaction(
        member, request_quote(member.client, supplier, "250", to="USDC:base")
    )


@pytest.mark.parametrize(
    ("source", "target", "amount"),
    [
        ("EUR", "USD", "100"),
        ("EUR", "USDC:base", "100"),
        ("EUR", "ETH:ethereum", "100"),
        ("USDC:base", "EUR", "100"),
        ("USDC:base", "USDC:ethereum", "100"),
        ("ETH:base", "USDT:ethereum", "0.1"),
    ],
)
def test_conversion_is_one_row_with_both_legs_posted(owner, source, target, amount):
    balance = get_ledger_balances(owner)[target]

    conversion = complete_transaction(
        owner, start_conversion(owner, source, target, amountIn=amount)
    )

    assert [(row["id"], row["status"]) for row in fetch_activity(owner)] == [
        (conversion["id"], "completed")
    ]
    assert get_ledger_balances(owner)[target] == balance + Decimal(
        conversion["amountOut"]
    )
    assert get_ledger_balances(owner) == fetch_external_balances(owner)


def test_payout_that_is_final_before_its_webhook_is_counted_once(owner, sandbox):
    start_conversion(owner, "EUR", "USDC:base")
    sandbox.complete_pending()

    finalize_and_index()
    process_webhooks()

    assert [row["status"] for row in fetch_activity(owner)] == ["completed"]
    assert get_ledger_balances(owner) == fetch_external_balances(owner)


def test_unidentified_payout_waits_for_the_partner(owner, sandbox):
    start_conversion(owner, "EUR", "USDC:base")
    sandbox.complete_pending()
    sandbox.update_config(error_rate=1)
    with pytest.raises(PartnerUnavailableError):
        finalize_and_index()
    sandbox.update_config(error_rate=0)

    run_indexer()

    assert [(row["kind"], row["status"]) for row in fetch_activity(owner)] == [
        ("conversion", "completed")
    ]


def test_reported_payout_completes_nothing_before_it_is_final(owner, sandbox):
    conversion = start_conversion(owner, "EUR", "USDC:base")
    sandbox.complete_pending()

    process_webhooks()
    run_indexer()

    assert fetch_transaction(owner.client, conversion)["status"] == "processing"


def test_equal_transfer_with_another_hash_is_not_the_payout(owner, chains):
    conversion = start_conversion(owner, "EUR", "USDC:base")
    chains["base"].send_asset(
        owner.address, "USDC", conversion["amountOut"], PARTNER_ADDRESS
    )

    finalize_and_index()

    assert [(row["kind"], row["status"]) for row in fetch_activity(owner)] == [
        ("onchain_receive", "completed"),
        ("conversion", "processing"),
    ]


def test_equal_conversions_each_get_their_own_payout(owner, sandbox):
    conversions = [start_conversion(owner, "EUR", "USDC:base") for _ in range(2)]
    sandbox.set_transfer_status(conversions[1]["id"], "completed")

    finalize_and_index()

    assert [
        fetch_transaction(owner.client, item)["status"] for item in conversions
    ] == ["processing", "completed"]


def test_payout_indexed_before_the_deposit_counts_once_on_home(owner, chains, sandbox):
    conversion = start_conversion(owner, "USDC:base", "EUR", amountIn="1000")
    sign_transactions(owner, conversion)
    process_outbox()
    chains["base"].finalize_blocks()
    sandbox.complete_pending()
    process_webhooks()
    assert fetch_transaction(owner.client, conversion)["status"] == "processing"
    pending_total = Decimal(owner.client.get("/overview").json["totalValue"])

    run_indexer()

    assert fetch_transaction(owner.client, conversion)["status"] == "completed"
    # The totals differ by the unused part of the reserved gas.
    assert (
        abs(Decimal(owner.client.get("/overview").json["totalValue"]) - pending_total)
        < 1
    )


def test_supplier_is_paid_in_stablecoins_from_fiat_without_a_wallet(chains):
    member = create_crypto_member()
    run_indexer()

    payment = complete_transaction(member, start_supplier_payment(member))

    assert (payment["status"], payment["direction"]) == ("completed", "out")
    assert chains["base"].get_balance(RECIPIENT, "USDC") == 250
    assert get_balance(member.user) == 1000 - Decimal(payment["total"])


def test_supplier_who_is_a_member_receives_the_payout(chains):
    payer, payee = create_crypto_member(), create_crypto_member()
    payee.client.post("/wallet/watch-only", json={"address": RECIPIENT})
    run_indexer()

    payment = complete_transaction(payer, start_supplier_payment(payer))

    assert payment["status"] == "completed"
    assert [(row["kind"], row["amount"]) for row in fetch_activity(payee)] == [
        ("onchain_receive", "250.000000")
    ]


def test_duplicate_webhooks_credit_once(member, sandbox):
    sandbox.update_config(duplicate_webhooks=True)
    conversion = confirm_fiat_conversion(member)

    finish_payment(conversion)
    finish_payment(conversion)

    assert get_balance(member.user, "USD") == Decimal(conversion["amountOut"])


def test_polling_completes_a_conversion_whose_webhook_was_lost(member, sandbox):
    sandbox.update_config(drop_webhooks=True)
    conversion = confirm_fiat_conversion(member)
    finish_payment(conversion)

    run_periodic_task(poll_conversions)

    assert fetch_transaction(member.client, conversion)["status"] == "completed"


def test_timeout_after_acceptance_creates_one_order(member, sandbox):
    conversion = confirm_fiat_conversion(member)
    sandbox.update_config(timeout_after_accept=True)
    process_outbox(allow_failures=True)
    assert fetch_transaction(member.client, conversion)["status"] == "submitted"
    sandbox.update_config(timeout_after_accept=False)

    with time_machine.travel(get_now() + timedelta(seconds=5)):
        finish_payment(conversion)

    assert len(sandbox.list_orders()) == 1
    assert get_balance(member.user, "USD") == Decimal(conversion["amountOut"])


def test_account_frozen_before_dispatch_reverses_the_conversion(member):
    conversion = confirm_fiat_conversion(member)
    set_account_status(member.user, "EUR", AccountStatus.FROZEN)
    db.session.commit()

    process_outbox()

    assert (
        fetch_transaction(member.client, conversion)["failureReason"]
        == "account_frozen"
    )
    assert get_balance(member.user) == 1000
