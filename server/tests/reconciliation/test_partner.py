from decimal import Decimal

import pytest

from portolan.reconciliation import partner
from portolan.reconciliation.partner import check_partner_balances
from tests.support.factories import finish_payment, get_fiat_account, submit_payment
from tests.support.ops import invoke_ops
from tests.support.outbox import process_outbox


def change_partner_balance(sandbox, member, amount):
    with sandbox.store.begin_transaction():
        sandbox.accounts.change_balance(
            get_fiat_account(member.user).partner_ref, Decimal(amount)
        )


@pytest.mark.parametrize("amount", ["0.01", "-0.01"])
def test_one_cent_is_a_discrepancy(member, sandbox, amount):
    change_partner_balance(sandbox, member, amount)

    [discrepancy] = check_partner_balances()

    assert discrepancy.actual - discrepancy.expected == Decimal(amount)


@pytest.mark.parametrize("amount", ["0.01", "-100.35"])
def test_processing_payment_hides_no_discrepancy(member, supplier, sandbox, amount):
    submit_payment(member.client, supplier)
    process_outbox()
    change_partner_balance(sandbox, member, amount)

    [discrepancy] = check_partner_balances()

    assert discrepancy.actual - discrepancy.expected == Decimal(amount)


def test_undispatched_payment_is_no_discrepancy(member, supplier):
    submit_payment(member.client, supplier)

    assert list(check_partner_balances()) == []


@pytest.mark.parametrize("status", ["failed", "returned"])
def test_outcome_before_its_webhook_is_no_discrepancy(
    member, supplier, sandbox, status
):
    payment = submit_payment(member.client, supplier)
    process_outbox()
    sandbox.set_transfer_status(payment["id"], status)

    assert list(check_partner_balances()) == []


def test_deposits_before_their_webhooks_are_no_discrepancy(member, sandbox):
    for _ in range(101):
        sandbox.create_deposit(
            get_fiat_account(member.user).iban, "1.00", "Marketplace"
        )

    assert list(check_partner_balances()) == []


def test_payment_after_the_snapshot_is_no_discrepancy(member, supplier):
    snapshots = partner.load_snapshots()
    finish_payment(submit_payment(member.client, supplier))

    assert [partner.check_account(snapshot) for snapshot in snapshots] == [None, None]


def test_command_fails_if_the_partner_is_unavailable(member, sandbox):
    sandbox.update_config(error_rate=1)

    result = invoke_ops("reconcile")

    assert result.exit_code == 1
    assert "status=503" in result.stdout


def test_outage_stops_the_check_early(member, sandbox, monkeypatch):
    monkeypatch.setattr(partner, "MAX_CONSECUTIVE_SKIP_COUNT", 1)
    sandbox.update_config(error_rate=1)

    _, last_finding = check_partner_balances()

    assert last_finding.reason.startswith("stopped")
