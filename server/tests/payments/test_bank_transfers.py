from datetime import timedelta
from decimal import Decimal
from uuid import UUID

import pytest
import time_machine

from portolan.accounts.tasks import poll_account_entries
from portolan.bank_transfers.tasks import poll_bank_transfers
from portolan.partners.fiat import Transfer
from portolan.partners.registry import get_partners
from tests.support.factories import (
    SWIFT_SUPPLIER,
    create_supplier,
    fetch_transaction,
    finish_payment,
    get_balance,
    get_fiat_account,
    receive_deposit,
    submit_payment,
)
from tests.support.ops import run_ops
from tests.support.outbox import process_outbox, run_periodic_task


@pytest.fixture
def payment(member, supplier):
    return submit_payment(member.client, supplier, "900.00")


def dispatch_with_fault(sandbox, **fault):
    sandbox.update_config(**fault)
    process_outbox(allow_failures=True)
    sandbox.update_config(timeout_after_accept=False, error_rate=0)


def retry_outbox(delay=timedelta(seconds=5)):
    with time_machine.travel(delay):
        process_outbox()


def freeze_account(user):
    run_ops(f"account freeze --email {user.email} --currency EUR")


def test_completed_payment_has_a_full_timeline(member, payment):
    finish_payment(payment)

    timeline = fetch_transaction(member.client, payment)["timeline"]

    assert [event["status"] for event in timeline] == [
        "submitted",
        "processing",
        "completed",
    ]


def test_ledger_and_partner_agree_after_a_cross_currency_payment(member, sandbox):
    supplier = create_supplier(member.client, SWIFT_SUPPLIER)

    finish_payment(submit_payment(member.client, supplier, "333.33"))

    assert get_balance(member.user) < 1000
    assert get_balance(member.user) == sandbox.get_balance(
        get_fiat_account(member.user).iban
    )


def test_swift_payment_gets_a_uetr(member):
    payment = submit_payment(
        member.client, create_supplier(member.client, SWIFT_SUPPLIER)
    )

    process_outbox()

    assert UUID(fetch_transaction(member.client, payment)["uetr"]).version == 4


def test_status_changes_reach_the_users_room(member, payment, published_events):
    finish_payment(payment)

    assert [(room, data["status"]) for room, _, data in published_events] == [
        (f"user:{member.user.id}", "processing"),
        (f"user:{member.user.id}", "completed"),
    ]


def test_failure_reverses_amount_and_fee_once(member, payment, sandbox):
    sandbox.update_config(duplicate_webhooks=True)

    finish_payment(payment, "failed")
    finish_payment(payment, "failed")

    assert get_balance(member.user) == 1000


def test_failure_sends_mail(payment, sent_mail):
    finish_payment(payment, "failed")

    assert [message.subject for message in sent_mail] == [
        "A payment of 900.00 EUR failed"
    ]


def test_outdated_partner_state_does_not_move_the_status_backwards(
    member, payment, monkeypatch
):
    finish_payment(payment)
    outdated_transfer = Transfer(key=payment["id"], status="processing")
    monkeypatch.setattr(
        get_partners().fiat, "get_transfer", lambda key: outdated_transfer
    )

    finish_payment(payment)

    assert fetch_transaction(member.client, payment)["status"] == "completed"


def test_polling_finds_a_completion_without_a_webhook(member, payment, sandbox):
    sandbox.update_config(drop_webhooks=True)
    finish_payment(payment)

    run_periodic_task(poll_bank_transfers)

    assert fetch_transaction(member.client, payment)["status"] == "completed"


def test_timeout_keeps_the_funds_debited(member, payment, sandbox):
    dispatch_with_fault(sandbox, timeout_after_accept=True)

    assert fetch_transaction(member.client, payment)["status"] == "submitted"
    assert get_balance(member.user) == Decimal("99.65")


def test_retry_after_a_timeout_makes_one_transfer(member, payment, sandbox):
    dispatch_with_fault(sandbox, timeout_after_accept=True)

    retry_outbox()

    assert fetch_transaction(member.client, payment)["status"] == "processing"
    assert len(sandbox.list_transfers()) == 1


def test_freeze_before_the_first_dispatch_reverses_the_payment(member, payment):
    freeze_account(member.user)

    process_outbox()

    assert (
        fetch_transaction(member.client, payment)["failureReason"] == "account_frozen"
    )
    assert get_balance(member.user) == 1000


def test_freeze_after_a_timeout_does_not_reverse_an_executed_payment(
    member, payment, sandbox
):
    dispatch_with_fault(sandbox, timeout_after_accept=True)
    freeze_account(member.user)

    retry_outbox()

    assert fetch_transaction(member.client, payment)["status"] == "processing"
    assert get_balance(member.user) == Decimal("99.65")


def test_outage_beyond_the_price_expiry_reverses_the_payment(member, payment, sandbox):
    dispatch_with_fault(sandbox, error_rate=1)

    retry_outbox(timedelta(hours=1))

    assert fetch_transaction(member.client, payment)["failureReason"] == "price_expired"
    assert get_balance(member.user) == 1000


def test_return_credits_the_amount_that_came_back(member, payment):
    finish_payment(payment)

    finish_payment(payment, "returned", amount="875.00")
    run_periodic_task(poll_account_entries)

    original = fetch_transaction(member.client, payment)
    credit = fetch_transaction(member.client, {"id": original["relatedTransactionId"]})
    assert original["status"] == "returned"
    assert (credit["amount"], credit["relatedTransactionId"]) == (
        "875.00",
        payment["id"],
    )
    assert get_balance(member.user) == Decimal("974.65")


def test_swift_return_bypasses_the_sender_rules(member):
    supplier = create_supplier(member.client, SWIFT_SUPPLIER)
    receive_deposit(member.user, "128.00", "USD")
    payment = submit_payment(member.client, supplier, "100.00", **{"from": "USD"})

    finish_payment(payment, "returned")

    assert get_balance(member.user, "USD") == 100
