from datetime import timedelta
from decimal import Decimal

import pytest
import time_machine

from portolan.core.clock import get_now
from portolan.wallets.tasks import rebroadcast_pending_steps
from tests.support.factories import (
    create_supplier,
    fetch_transaction,
    grant_capability,
    request_quote,
)
from tests.support.outbox import process_outbox, run_periodic_task
from tests.support.wallets import (
    CRYPTO_SUPPLIER,
    RECIPIENT,
    call_externally,
    complete_transaction,
    create_wallet_member,
    fetch_activity,
    fetch_external_balances,
    fetch_spendable_balance,
    finalize_and_index,
    get_ledger_balances,
    run_indexer,
    sign_transactions,
    simulate_rpc_outage,
    start_send,
    start_transaction,
)


def test_supplier_receives_exactly_the_paid_amount(owner, chains):
    supplier = create_supplier(owner.client, CRYPTO_SUPPLIER)
    quote_response = request_quote(
        owner.client, supplier, "123.456789", **{"from": "USDC:base", "to": "USDC:base"}
    )

    payment = complete_transaction(owner, start_transaction(owner, quote_response))

    assert payment["status"] == "completed"
    assert chains["base"].get_balance(RECIPIENT, "USDC") == Decimal("123.456789")
    assert [item["id"] for item in fetch_activity(owner)] == [payment["id"]]


@pytest.mark.parametrize("asset", ["ETH:ethereum", "USDT:ethereum"])
def test_max_send_leaves_ledger_and_chain_equal(chains, asset):
    member = create_wallet_member({"ETH:ethereum": "0.01", "USDT:ethereum": "80"})

    send = complete_transaction(member, start_send(member, None, asset))

    assert send["status"] == "completed"
    assert len(fetch_activity(member)) == 1
    assert get_ledger_balances(member) == fetch_external_balances(member)


def test_eth_amount_keeps_every_digit(chains):
    member = create_wallet_member({"ETH:base": "800"})
    grant_capability(member.user, "ONCHAIN", "ETH")

    send = complete_transaction(member, start_send(member, "731.00489", "ETH:base"))

    assert send["amount"] == "731.004890000000000000"
    assert chains["base"].web3.eth.get_balance(RECIPIENT) == 731004890000000000000


def test_completed_send_shows_its_hash_and_the_gas_paid(owner, chains):
    send = complete_transaction(owner, start_send(owner))

    receipt = chains["base"].web3.eth.get_transaction_receipt(send["txHash"])
    assert (
        Decimal(send["networkFee"]).scaleb(18)
        == receipt["gasUsed"] * receipt["effectiveGasPrice"]
    )


def test_mined_send_is_processing_until_its_block_is_final(owner, chains):
    send = start_send(owner)
    sign_transactions(owner, send)
    process_outbox()
    chains["base"].mine_blocks()

    run_indexer()

    assert chains["base"].get_balance(RECIPIENT, "USDC") == 100
    assert fetch_transaction(owner.client, send)["status"] == "processing"
    assert fetch_spendable_balance(owner, "USDC:base") == 4900


def test_refused_signature_cancels_and_leaves_the_balances(owner):
    send = start_send(owner)

    response = owner.client.post(f"/transactions/{send['id']}/cancel")

    assert response.json["status"] == "cancelled"
    assert fetch_spendable_balance(owner, "USDC:base") == 5000
    assert fetch_spendable_balance(owner, "ETH:base") == 1


def test_reverted_send_fails_and_posts_only_gas(owner, chains):
    send = start_send(owner, "5000")
    token = chains["base"].get_token("USDC")
    call_externally(
        owner.key, chains["base"], token.functions.transfer(RECIPIENT, 10**6)
    )

    send = complete_transaction(owner, send)

    assert (send["status"], send["failureReason"]) == ("failed", "reverted")
    assert Decimal(send["networkFee"]) > 0
    assert fetch_spendable_balance(owner, "USDC:base") == 4999
    assert get_ledger_balances(owner) == fetch_external_balances(owner)


def test_successful_receipt_without_the_transfer_fails_the_send(owner, chains):
    send = start_send(owner)
    stop_opcode = "0x00"
    chains["base"].call_rpc(
        "anvil_setCode", chains["base"].token_addresses["USDC"], stop_opcode
    )

    send = complete_transaction(owner, send)

    assert (send["status"], send["failureReason"]) == ("failed", "transfer_missing")


def test_send_undone_by_a_reorg_is_rebroadcast_and_paid_once(owner, chains):
    send = start_send(owner)
    sign_transactions(owner, send)
    process_outbox()
    chains["base"].mine_blocks()
    run_indexer()
    chains["base"].reorganize_blocks(2)
    finalize_and_index()
    assert chains["base"].get_balance(RECIPIENT, "USDC") == 0
    assert fetch_transaction(owner.client, send)["status"] == "processing"

    run_periodic_task(rebroadcast_pending_steps)
    finalize_and_index()

    assert fetch_transaction(owner.client, send)["status"] == "completed"
    assert chains["base"].get_balance(RECIPIENT, "USDC") == 100


def test_send_signed_before_an_rpc_outage_completes_after_it(owner):
    send = start_send(owner)
    sign_transactions(owner, send)
    with simulate_rpc_outage("base"):
        process_outbox(allow_failures=True)
    assert fetch_transaction(owner.client, send)["status"] == "submitted"

    with time_machine.travel(get_now() + timedelta(seconds=5)):
        finalize_and_index()

    assert fetch_transaction(owner.client, send)["status"] == "completed"
