import pytest
from sqlalchemy import update

from portolan.core.database import db
from portolan.ledger.models import LedgerAccount
from portolan.reconciliation.chains import check_chain_balances
from tests.support.ops import run_ops
from tests.support.vaults import add_vault, deposit_assets
from tests.support.wallets import (
    complete_transaction,
    finalize_and_index,
    sign_transactions,
    simulate_rpc_outage,
    start_conversion,
    start_send,
)

EMPTY_REPORT = {"discrepancies": [], "skipped": []}


def test_send_and_vault_deposit_reconcile(owner):
    complete_transaction(owner, start_send(owner))
    deposit_assets(owner, add_vault())

    assert run_ops("reconcile") == EMPTY_REPORT


def test_smallest_token_unit_is_a_discrepancy(owner):
    db.session.execute(
        update(LedgerAccount)
        .filter_by(asset_id="USDC:base")
        .values(balance="5000.000001")
    )

    [discrepancy] = check_chain_balances()

    assert (discrepancy.asset_id, discrepancy.actual) == ("USDC:base", 5000)


def test_transfer_after_the_indexed_block_is_no_discrepancy(owner, sandbox, chains):
    sandbox.send_from_faucet(owner.address, "USDC:base", "10")
    chains["base"].finalize_blocks()

    assert list(check_chain_balances()) == []


@pytest.mark.parametrize("status", ["completed", "failed"])
@pytest.mark.parametrize("to_asset", ["USD", "USDC:base"])
def test_conversion_outcome_before_its_webhook_reconciles(
    owner, sandbox, to_asset, status
):
    conversion = start_conversion(owner, "EUR", to_asset)
    sandbox.set_transfer_status(conversion["id"], status)

    assert run_ops("reconcile") == EMPTY_REPORT


def test_fiat_payout_before_its_webhook_reconciles(owner, sandbox):
    sign_transactions(owner, start_conversion(owner, "USDC:base", "EUR"))
    finalize_and_index()
    sandbox.complete_pending()

    assert run_ops("reconcile") == EMPTY_REPORT


def test_rpc_outage_skips_only_its_network(owner):
    with simulate_rpc_outage("base"):
        reasons = [finding.reason for finding in check_chain_balances()]

    assert {reason.split(": ")[0] for reason in reasons} == {
        "ETH:base",
        "EURC:base",
        "USDC:base",
    }
