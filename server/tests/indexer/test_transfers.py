from decimal import Decimal

import pytest

from tests.support.factories import (
    fetch_transaction,
)
from tests.support.wallets import (
    RECIPIENT,
    call_externally,
    complete_transaction,
    connect_wallet,
    create_crypto_member,
    create_key,
    create_wallet_member,
    fetch_activity,
    fetch_external_balances,
    fetch_spendable_balance,
    finalize_and_index,
    get_ledger_balances,
    run_indexer,
    start_send,
)


@pytest.mark.parametrize("symbol", ["ETH", "USDC", "USDT"])
def test_incoming_transfer_appears_in_activity(owner, chains, symbol):
    tx_hash = chains["ethereum"].send_asset(owner.address, symbol, "12.5")

    finalize_and_index()

    [row] = fetch_activity(owner)
    assert (row["kind"], row["status"], row["currency"]) == (
        "onchain_receive",
        "completed",
        f"{symbol}:ethereum",
    )
    assert fetch_transaction(owner.client, row)["txHash"] == tx_hash
    assert fetch_spendable_balance(owner, row["currency"]) == Decimal("12.5")


def test_transfer_undone_before_finality_never_appears(owner, chains):
    chains["base"].send_asset(owner.address, "USDC", "10")
    chains["base"].mine_blocks()
    run_indexer()

    chains["base"].reorganize_blocks(2)
    finalize_and_index()

    assert fetch_activity(owner) == []
    assert get_ledger_balances(owner) == fetch_external_balances(owner)


def test_unlisted_token_is_ignored(owner, chains):
    token = chains["ethereum"].deploy_contract("USDT")
    chains["ethereum"].send_call(token, "mint", owner.address, 10**9)

    finalize_and_index()

    assert fetch_activity(owner) == []


@pytest.mark.parametrize("symbol", ["ETH", "USDC"])
def test_zero_value_transfer_is_ignored(owner, chains, symbol):
    chains["base"].send_asset(owner.address, symbol, "0")

    finalize_and_index()

    assert fetch_activity(owner) == []


def test_send_from_another_app_appears_with_its_gas(owner, chains):
    token = chains["base"].get_token("USDC")
    call_externally(
        owner.key, chains["base"], token.functions.transfer(RECIPIENT, 40 * 10**6)
    )

    finalize_and_index()

    [row] = fetch_activity(owner)
    assert (row["kind"], row["amount"], row["counterpartyName"]) == (
        "onchain_send",
        "40.000000",
        RECIPIENT,
    )
    network_fee = Decimal(fetch_transaction(owner.client, row)["networkFee"])
    assert network_fee == 1 - chains["base"].get_balance(owner.address, "ETH")


def test_call_from_another_app_posts_gas_without_a_row(owner, chains):
    token = chains["base"].get_token("USDC")
    call_externally(owner.key, chains["base"], token.functions.approve(RECIPIENT, 1))

    finalize_and_index()

    assert fetch_activity(owner) == []
    assert get_ledger_balances(owner) == fetch_external_balances(owner)


def test_eth_from_a_contract_is_posted_from_the_balance(owner, chains):
    # PUSH20 address, SELFDESTRUCT: the constructor forwards its value.
    chains["base"].send_transaction(data=f"0x73{owner.address[2:]}ff", value=10**17)
    chains["base"].send_asset(owner.address, "ETH", "2")

    finalize_and_index()

    assert sorted(Decimal(row["amount"]) for row in fetch_activity(owner)) == [
        Decimal("0.1"),
        2,
    ]


def test_send_between_members_appears_once_for_each(owner):
    recipient = create_wallet_member({})

    complete_transaction(owner, start_send(owner, address=recipient.address))

    assert [row["kind"] for row in fetch_activity(owner)] == ["onchain_send"]
    assert [row["kind"] for row in fetch_activity(recipient)] == ["onchain_receive"]


def test_watcher_sees_a_send_without_the_owners_reference(owner):
    watcher = create_crypto_member()
    watcher.client.post("/wallet/watch-only", json={"address": owner.address})
    run_indexer()

    send = complete_transaction(owner, start_send(owner))

    [row] = fetch_activity(watcher)
    assert send["status"] == "completed"
    assert (row["amount"], row["reference"]) == ("100.000000", "")


def test_transfer_right_after_connecting_is_not_part_of_the_opening_balance(chains):
    member, key = create_crypto_member(), create_key()
    chains["base"].send_asset(key.address, "USDC", "70")
    finalize_and_index()
    connect_wallet(member.client, key)
    chains["base"].send_asset(key.address, "USDC", "5")

    finalize_and_index()

    assert [row["amount"] for row in fetch_activity(member)] == ["5.000000"]
    assert fetch_spendable_balance(member, "USDC:base") == 75


def test_incoming_transfer_is_mailed_to_the_owner_but_not_to_a_watcher(
    owner, chains, sent_mail
):
    watcher = create_crypto_member(eur_balance=None)
    watcher.client.post("/wallet/watch-only", json={"address": owner.address})

    chains["base"].send_asset(owner.address, "USDC", "5")
    finalize_and_index()

    assert [message.recipients for message in sent_mail] == [[owner.user.email]]
