from datetime import timedelta

from tests.support.vaults import (
    add_vault,
    advance_vault_time,
    deposit_assets,
    withdraw_assets,
)
from tests.support.wallets import (
    complete_transaction,
    create_wallet_member,
    fetch_activity,
    fetch_external_balances,
    get_ledger_balances,
    start_conversion,
)


def test_round_trip_leaves_ledger_sandbox_and_chains_equal(chains):
    member = create_wallet_member({"ETH:base": "0.1", "ETH:ethereum": "0.1"})
    vault = add_vault()

    purchase = complete_transaction(
        member, start_conversion(member, "EUR", "USDC:base", amountIn="777.77")
    )
    deposit_assets(member, vault, purchase["amountOut"])
    advance_vault_time(chains["base"], timedelta(minutes=2))
    withdraw_assets(member, vault)
    for source, target in [("USDC:base", "USDC:ethereum"), ("USDC:ethereum", "EUR")]:
        complete_transaction(
            member, start_conversion(member, source, target, isMax=True)
        )

    assert [
        (item["kind"], item["status"]) for item in reversed(fetch_activity(member))
    ] == [
        ("conversion", "completed"),
        ("vault_deposit", "completed"),
        ("vault_withdraw", "completed"),
        ("conversion", "completed"),
        ("conversion", "completed"),
    ]
    assert get_ledger_balances(member) == fetch_external_balances(member)
