"""Transfers that resemble a payout or a refund while the partner cannot identify them."""

from unittest.mock import patch

import pytest

from portolan.partners.registry import get_partners
from portolan.reconciliation.chains import check_chain_balances
from tests.support.factories import fetch_transaction
from tests.support.wallets import (
    complete_transaction,
    create_wallet_member,
    fetch_activity,
    fetch_external_balances,
    fetch_spendable_balance,
    finalize_and_index,
    get_ledger_balances,
    sign_transactions,
    start_conversion,
    start_send,
)


def index_during_outage(sandbox):
    sandbox.update_config(error_rate=1)
    finalize_and_index()
    sandbox.update_config(error_rate=0)


def summarize_rows(member):
    return [(row["kind"], row["status"]) for row in reversed(fetch_activity(member))]


def test_deferred_payout_does_not_delay_a_later_transfer(owner, sandbox):
    start_conversion(owner, "EUR", "USDC:base")
    sandbox.complete_pending()
    sandbox.send_from_faucet(owner.address, "USDC:base", "7")

    index_during_outage(sandbox)

    assert fetch_spendable_balance(owner, "USDC:base") == 5007


@pytest.mark.parametrize("target", ["USDC:base", "ETH:base"])
def test_deferred_payout_is_posted_once_after_the_outage(owner, sandbox, target):
    start_conversion(owner, "EUR", target)
    sandbox.complete_pending()
    index_during_outage(sandbox)
    index_during_outage(sandbox)

    finalize_and_index()
    finalize_and_index()

    assert summarize_rows(owner) == [("conversion", "completed")]
    assert get_ledger_balances(owner) == fetch_external_balances(owner)


def test_deferred_payout_is_no_discrepancy(owner, sandbox):
    start_conversion(owner, "EUR", "USDC:base")
    sandbox.complete_pending()

    index_during_outage(sandbox)

    assert list(check_chain_balances()) == []


def test_deferred_refund_is_linked_after_the_outage(owner, sandbox):
    conversion = start_conversion(owner, "USDC:base", "EUR")
    sign_transactions(owner, conversion)
    finalize_and_index()
    sandbox.set_transfer_status(conversion["id"], "failed")
    index_during_outage(sandbox)

    finalize_and_index()

    assert fetch_transaction(owner.client, conversion)["status"] == "returned"


def test_deferred_transfer_from_a_third_party_is_received_after_the_outage(
    owner, sandbox
):
    start_conversion(owner, "EUR", "USDC:base", amountOut="100")
    sandbox.send_from_faucet(owner.address, "USDC:base", "100")
    index_during_outage(sandbox)

    finalize_and_index()

    assert summarize_rows(owner) == [
        ("conversion", "processing"),
        ("onchain_receive", "completed"),
    ]


def test_members_send_of_the_payout_amount_is_not_deferred(owner, sandbox):
    sender = create_wallet_member()
    start_conversion(owner, "EUR", "USDC:base", amountOut="100")
    sandbox.update_config(error_rate=1)

    send = complete_transaction(
        sender, start_send(sender, "100", address=owner.address)
    )

    assert send["status"] == "completed"


def test_unreachable_partner_is_called_once_per_run(owner, sandbox):
    for _ in range(3):
        start_conversion(owner, "EUR", "USDC:base")
    sandbox.complete_pending()
    partner = get_partners().conversion

    with patch.object(partner, "get_order", wraps=partner.get_order) as get_order:
        index_during_outage(sandbox)

    assert get_order.call_count == 1
