from datetime import datetime, timedelta
from decimal import Decimal

import pytest
import time_machine

from portolan.conversions.tasks import cancel_unfunded_conversions, poll_conversions
from portolan.core.clock import get_now
from tests.support.factories import (
    confirm_quote,
    fetch_transaction,
    finish_payment,
    get_balance,
    process_webhooks,
)
from tests.support.outbox import process_outbox, run_periodic_task
from tests.support.wallets import (
    broadcast_externally,
    complete_transaction,
    fetch_activity,
    fetch_external_balances,
    fetch_plan_steps,
    fetch_spendable_balance,
    finalize_and_index,
    get_ledger_balances,
    request_conversion_quote,
    request_plan,
    run_indexer,
    sign_transactions,
    start_conversion,
    start_transaction,
    submit_step,
)


@pytest.fixture
def conversion(owner):
    return start_conversion(owner, "USDC:base", "EUR")


def get_funding_deadline(conversion):
    return datetime.fromisoformat(conversion["fundingDeadline"])


def summarize_rows(member):
    return [
        (row["kind"], row["status"], row["failureReason"])
        for row in reversed(fetch_activity(member))
    ]


def test_signing_waits_for_the_partners_order(owner):
    quote = request_conversion_quote(owner, "USDC:base", "EUR").json
    conversion = confirm_quote(owner.client, quote).json

    assert conversion["status"] == "draft"
    assert request_plan(owner, conversion).json["code"] == "order_pending"


def test_rejected_order_fails_before_any_signature(owner):
    quote = request_conversion_quote(owner, "USDC:base", "EUR").json
    confirm_quote(owner.client, quote)

    with time_machine.travel(get_now() + timedelta(minutes=16)):
        process_outbox()

    assert summarize_rows(owner) == [("conversion", "failed", "price_expired")]
    assert fetch_spendable_balance(owner, "USDC:base") == 5000


def test_signature_after_the_quotes_expiry_gets_the_locked_rate(owner):
    quote_response = request_conversion_quote(owner, "USDC:base", "EUR")
    quoted_at = get_now()

    with time_machine.travel(quoted_at + timedelta(seconds=25)):
        conversion = start_transaction(owner, quote_response)
    with time_machine.travel(quoted_at + timedelta(seconds=70)):
        complete_transaction(owner, conversion)

    assert get_balance(owner.user) == 1000 + Decimal(quote_response.json["amountOut"])


def test_signature_after_the_funding_deadline_is_not_broadcast(
    owner, chains, conversion
):
    [step] = fetch_plan_steps(owner, conversion)

    with time_machine.travel(get_funding_deadline(conversion)):
        response = submit_step(owner, step)
        finalize_and_index()

    assert response.json["code"] == "funding_expired"
    assert chains["base"].web3.eth.get_transaction_count(owner.address) == 0


def test_unsigned_conversion_is_cancelled_at_the_funding_deadline(owner, conversion):
    with time_machine.travel(get_funding_deadline(conversion) + timedelta(seconds=1)):
        run_periodic_task(cancel_unfunded_conversions)

    assert summarize_rows(owner) == [("conversion", "cancelled", "funding_expired")]
    assert fetch_spendable_balance(owner, "USDC:base") == 5000


def test_deposit_mined_in_time_and_final_after_the_deadline_completes(
    owner, chains, conversion
):
    sign_transactions(owner, conversion)
    process_outbox()
    chains["base"].mine_blocks()
    chains["base"].set_time(get_now() + timedelta(minutes=20))

    finalize_and_index()
    finish_payment(conversion)

    assert summarize_rows(owner) == [("conversion", "completed", None)]


def test_failed_fiat_conversion_is_reversed(owner):
    finish_payment(start_conversion(owner, "EUR", "USDC:base"), "failed")

    assert summarize_rows(owner) == [("conversion", "failed", "conversion_failed")]
    assert get_balance(owner.user) == 1000


@pytest.mark.parametrize("drop_webhooks", [False, True])
def test_failed_crypto_conversion_ends_in_a_linked_refund(
    owner, sandbox, conversion, drop_webhooks
):
    sandbox.update_config(drop_webhooks=drop_webhooks)
    sign_transactions(owner, conversion)
    finalize_and_index()

    finish_payment(conversion, "failed")
    finalize_and_index()

    refund, _ = fetch_activity(owner)
    conversion = fetch_transaction(owner.client, conversion)
    assert (conversion["status"], conversion["failureReason"]) == (
        "returned",
        "conversion_failed",
    )
    assert (refund["id"], refund["amount"]) == (
        conversion["relatedTransactionId"],
        conversion["total"],
    )
    assert fetch_spendable_balance(owner, "USDC:base") == 5000


def test_refund_counts_as_neither_money_in_nor_conversion_cost(owner, conversion):
    sign_transactions(owner, conversion)
    finalize_and_index()
    finish_payment(conversion, "failed")
    finalize_and_index()

    summary = owner.client.get("/transactions/summary").json

    assert (summary["moneyIn"], summary["conversionCost"]) == ("1000.00", "0.00")


def test_late_deposit_is_refunded(owner, chains, sandbox, conversion):
    sign_transactions(owner, conversion)
    chains["base"].set_time(get_now() + timedelta(minutes=20))
    process_outbox()
    chains["base"].finalize_blocks()
    sandbox.poll_deposits()
    process_webhooks()

    finalize_and_index()

    assert summarize_rows(owner) == [
        ("conversion", "returned", "deposit_late"),
        ("incoming", "completed", None),
    ]
    assert get_ledger_balances(owner) == fetch_external_balances(owner)


def test_deposit_mined_after_the_order_expired_is_refunded(
    owner, chains, sandbox, conversion
):
    sign_transactions(owner, conversion)
    chains["base"].set_time(get_now() + timedelta(minutes=20))
    chains["base"].finalize_blocks()
    sandbox.poll_deposits()
    process_webhooks()
    finalize_and_index()

    run_periodic_task(poll_conversions)
    finalize_and_index()

    assert summarize_rows(owner)[0] == ("conversion", "returned", "deposit_late")


@pytest.mark.parametrize("is_indexed_in_one_run", [False, True])
def test_short_deposit_from_another_app_is_refunded(
    owner, chains, sandbox, conversion, is_indexed_in_one_run
):
    broadcast_externally(owner, *fetch_plan_steps(owner, conversion), amount="60")
    chains["base"].finalize_blocks()
    if not is_indexed_in_one_run:
        run_indexer()
    sandbox.poll_deposits()
    process_webhooks()

    finalize_and_index()

    assert summarize_rows(owner) == [
        ("conversion", "failed", "deposit_short"),
        ("onchain_send", "returned", "deposit_short"),
        ("incoming", "completed", None),
    ]
    assert fetch_spendable_balance(owner, "USDC:base") == 5000


@pytest.mark.parametrize("target", ["EUR", "USDC:ethereum"])
def test_cancelled_order_funded_from_another_app_still_pays_out(owner, sandbox, target):
    conversion = start_conversion(owner, "USDC:base", target)
    [step] = fetch_plan_steps(owner, conversion)
    owner.client.post(f"/transactions/{conversion['id']}/cancel")
    broadcast_externally(owner, step)
    finalize_and_index()
    sandbox.complete_pending()

    run_periodic_task(poll_conversions)
    finalize_and_index()

    assert fetch_activity(owner)[0]["amount"] == conversion["amountOut"]
    assert get_ledger_balances(owner) == fetch_external_balances(owner)
