from datetime import timedelta
from decimal import Decimal

import pytest
import time_machine

from portolan.accounts.service import set_account_status
from portolan.conversions.tasks import poll_conversions
from portolan.core.clock import get_now
from portolan.core.database import db
from portolan.ledger.models import AccountStatus
from tests.support.factories import (
    confirm_quote,
    fetch_transaction,
    finish_payment,
    get_balance,
)
from tests.support.outbox import process_outbox, run_periodic_task
from tests.support.wallets import (
    complete_transaction,
    fetch_activity,
    fetch_external_balances,
    get_ledger_balances,
    request_conversion_quote,
    start_conversion,
)


def confirm_fiat_conversion(member):
    """Confirm a conversion that the worker has not dispatched yet."""
    return confirm_quote(
        member.client, request_conversion_quote(member, "EUR", "USD").json
    ).json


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
