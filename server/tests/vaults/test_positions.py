from datetime import timedelta
from decimal import Decimal

import pytest

from tests.support.factories import (
    fetch_transaction,
)
from tests.support.ops import run_ops
from tests.support.vaults import (
    add_vault,
    advance_vault_time,
    deposit_assets,
    fetch_vault,
    request_deposit_quote,
    request_withdrawal_quote,
    start_deposit,
    withdraw_assets,
)
from tests.support.wallets import (
    call_externally,
    complete_transaction,
    create_wallet_member,
    fetch_activity,
    fetch_external_balances,
    fetch_plan_steps,
    fetch_spendable_balance,
    finalize_and_index,
    get_ledger_balances,
    run_indexer,
    start_transaction,
    submit_step,
)


@pytest.fixture
def vault(owner):
    vault = add_vault()
    run_indexer()
    return vault


def fetch_position(member, vault):
    position = fetch_vault(member, vault)["position"]
    return tuple(
        f"{Decimal(position[field]):.2f}"
        for field in ("principal", "currentValue", "earnings")
    )


def test_first_deposit_needs_the_risk_acknowledgement(owner, vault):
    response = request_deposit_quote(owner, vault, is_acknowledged=False)

    assert response.json["code"] == "risk_not_acknowledged"


def test_deposit_approves_exactly_its_amount(owner, vault):
    steps = fetch_plan_steps(owner, start_deposit(owner, vault))

    assert [(step["action"], step["amount"], step["nonce"]) for step in steps] == [
        ("approve", "1000.000000", 0),
        ("deposit", "1000.000000", 1),
    ]


def test_deposit_opens_a_position_without_a_loss(owner, vault):
    deposit_assets(owner, vault)

    position = fetch_vault(owner, vault)["position"]
    assert position["principal"] == "1000.000000"
    assert 0 <= Decimal(position["earnings"]) < Decimal("0.001")
    assert get_ledger_balances(owner) == fetch_external_balances(owner)


def test_overview_counts_the_position(owner, vault):
    total = Decimal(owner.client.get("/overview").json["totalValue"])

    deposit_assets(owner, vault)

    overview = owner.client.get("/overview").json
    assert [item["vaultName"] for item in overview["vaultPositions"]] == ["Harbor USDC"]
    assert 0 < total - Decimal(overview["totalValue"]) < 2


def test_usdt_allowance_is_reset_before_the_approval(chains):
    member = create_wallet_member({"ETH:ethereum": "1", "USDT:ethereum": "500"})
    vault = add_vault("ethereum", "USDT")
    token = chains["ethereum"].get_token("USDT")
    call_externally(
        member.key,
        chains["ethereum"],
        token.functions.approve(vault["contract"], 50 * 10**6),
    )

    deposit = deposit_assets(member, vault, "200")

    steps = member.client.get(f"/transactions/{deposit['id']}/steps").json["items"]
    assert [(step["action"], step["status"]) for step in steps] == [
        ("reset_approval", "succeeded"),
        ("approve", "succeeded"),
        ("deposit", "succeeded"),
    ]
    assert token.functions.allowance(member.address, vault["contract"]).call() == 0


def test_deposit_resumes_after_its_approval(owner, vault):
    deposit = start_deposit(owner, vault)
    submit_step(owner, fetch_plan_steps(owner, deposit)[0])
    finalize_and_index()
    deposit = fetch_transaction(owner.client, deposit)

    assert deposit["status"] == "awaiting_signature"
    assert [step["action"] for step in fetch_plan_steps(owner, deposit)] == ["deposit"]
    assert complete_transaction(owner, deposit)["status"] == "completed"


def test_deposit_step_cannot_precede_its_approval(owner, vault):
    _, deposit_step = fetch_plan_steps(owner, start_deposit(owner, vault))

    assert (
        submit_step(owner, deposit_step, nonce=0).json["code"] == "signature_mismatch"
    )


def test_deposit_cancelled_after_its_approval_posts_only_gas(owner, vault):
    deposit = start_deposit(owner, vault)
    submit_step(owner, fetch_plan_steps(owner, deposit)[0])
    owner.client.post(f"/transactions/{deposit['id']}/cancel")

    finalize_and_index()

    deposit = fetch_transaction(owner.client, deposit)
    assert deposit["status"] == "cancelled"
    assert fetch_spendable_balance(owner, "ETH:base") == 1 - Decimal(
        deposit["networkFee"]
    )
    assert fetch_spendable_balance(owner, "USDC:base") == 5000


def test_deposit_beyond_the_balance_reports_the_missing_amount(owner, vault):
    error = request_deposit_quote(owner, vault, "5001").json

    assert (error["code"], error["details"]["missingAmount"]) == (
        "insufficient_funds",
        "1.000000",
    )


def test_position_earns_as_the_share_price_grows(owner, chains, vault):
    deposit_assets(owner, vault)

    advance_vault_time(chains["base"], timedelta(days=365))

    assert fetch_position(owner, vault) == ("1000.00", "1050.00", "50.00")


def test_loss_shows_as_negative_earnings(owner, chains, vault):
    deposit_assets(owner, vault)

    chains["base"].take_vault_loss("USDC", 1000)
    advance_vault_time(chains["base"], timedelta(seconds=1))

    assert fetch_position(owner, vault) == ("1000.00", "900.00", "-100.00")


def test_second_deposit_adds_to_the_principal(owner, chains, vault):
    deposit_assets(owner, vault)
    advance_vault_time(chains["base"], timedelta(days=365))

    deposit_assets(owner, vault, "500")

    assert fetch_position(owner, vault) == ("1500.00", "1550.00", "50.00")


def test_partial_withdrawal_reduces_the_principal_in_proportion(owner, chains, vault):
    deposit_assets(owner, vault)
    advance_vault_time(chains["base"], timedelta(days=365))

    withdraw_assets(owner, vault, "525")

    assert fetch_position(owner, vault) == ("500.00", "525.00", "25.00")
    assert fetch_spendable_balance(owner, "USDC:base") == 4525
    assert get_ledger_balances(owner) == fetch_external_balances(owner)


def test_withdrawing_all_leaves_no_shares(owner, chains, vault):
    deposit_assets(owner, vault)
    withdrawal = start_transaction(owner, request_withdrawal_quote(owner, vault))
    advance_vault_time(chains["base"], timedelta(days=1))

    complete_transaction(owner, withdrawal)

    contract = chains["base"].get_vault("USDC")
    assert contract.functions.balanceOf(owner.address).call() == 0
    assert fetch_vault(owner, vault)["position"] is None


def test_withdrawal_posts_the_actual_amount_instead_of_the_quoted_one(
    owner, chains, vault
):
    deposit_assets(owner, vault)
    withdrawal = start_transaction(owner, request_withdrawal_quote(owner, vault))
    advance_vault_time(chains["base"], timedelta(days=1))

    completed = complete_transaction(owner, withdrawal)

    assert Decimal(completed["amountOut"]) > Decimal(withdrawal["amountOut"])
    assert get_ledger_balances(owner) == fetch_external_balances(owner)


@pytest.mark.parametrize("amount", ["500", None])
def test_missing_liquidity_is_reported_before_signing(owner, chains, vault, amount):
    deposit_assets(owner, vault)
    chains["base"].set_vault_liquidity("USDC", "100")
    chains["base"].mine_blocks()

    assert (
        request_withdrawal_quote(owner, vault, amount).json["code"] == "vault_liquidity"
    )


def test_withdrawal_beyond_the_position_reports_the_missing_assets(owner, vault):
    deposit_assets(owner, vault)

    details = request_withdrawal_quote(owner, vault, "1200").json["details"]

    assert (details["currency"], round(Decimal(details["missingAmount"]))) == (
        "USDC:base",
        200,
    )


def test_disabled_vault_allows_only_withdrawals(owner, vault):
    deposit_assets(owner, vault)
    run_ops(f"vault disable --id {vault['id']} --country DE")

    assert request_deposit_quote(owner, vault).json["code"] == "asset_disabled"
    assert withdraw_assets(owner, vault)["status"] == "completed"


def test_shares_held_at_connection_open_a_position_at_their_value(owner, chains, vault):
    deposit_assets(owner, vault)
    advance_vault_time(chains["base"], timedelta(days=365))

    member = create_wallet_member({}, key=owner.key)

    assert fetch_position(member, vault) == ("1050.00", "1050.00", "0.00")


def test_deposit_from_another_app_is_one_row_and_opens_a_position(owner, vault):
    watcher = create_wallet_member({}, key=owner.key)

    deposit_assets(owner, vault)

    assert [(row["kind"], row["amount"]) for row in fetch_activity(watcher)] == [
        ("vault_deposit", "1000.000000")
    ]
    assert fetch_vault(watcher, vault)["position"]["principal"] == "1000.000000"
    assert get_ledger_balances(watcher) == fetch_external_balances(watcher)


def test_withdrawal_from_another_app_is_one_row_and_closes_the_position(owner, vault):
    deposit_assets(owner, vault)
    watcher = create_wallet_member({}, key=owner.key)

    withdraw_assets(owner, vault)

    assert [row["kind"] for row in fetch_activity(watcher)] == ["vault_withdraw"]
    assert fetch_vault(watcher, vault)["position"] is None
