from functools import partial

import pytest
from flask import current_app

from portolan.indexer.service import index_network
from portolan.outbox.tasks import run_handler
from portolan.partners.chain import ChainUnavailableError
from portolan.wallets.verification import NetworkMismatchError
from tests.support.concurrency import run_concurrently
from tests.support.vaults import add_vault
from tests.support.wallets import (
    create_wallet_member,
    fetch_activity,
    fetch_external_balances,
    fetch_spendable_balance,
    finalize_and_index,
    get_ledger_balances,
    record_rpc_batches,
    run_indexer,
    simulate_rpc_outage,
)


def index_one_network(network):
    with current_app.app_context():
        run_handler.run(index_network.__name__, network)


def test_catching_up_respects_the_log_range(owner, chains, settings, monkeypatch):
    monkeypatch.setattr(settings.networks["base"], "max_log_range", 5)
    for symbol in ("USDC", "ETH", "USDC", "ETH"):
        chains["base"].send_asset(owner.address, symbol, "1")
        chains["base"].mine_blocks(6)

    with record_rpc_batches("base") as send_batch:
        finalize_and_index()

    requests = [
        request for call in send_batch.call_args_list for request in call.args[0]
    ]
    log_filters = [params[0] for method, params in requests if method == "eth_getLogs"]
    assert (
        max(
            int(item["toBlock"], 16) - int(item["fromBlock"], 16) + 1
            for item in log_filters
        )
        == 5
    )
    assert len(fetch_activity(owner)) == 4
    assert get_ledger_balances(owner) == fetch_external_balances(owner)


def test_concurrent_runs_post_a_transfer_once(owner, chains):
    chains["base"].send_asset(owner.address, "USDC", "1")
    chains["base"].finalize_blocks()

    run_concurrently([partial(index_one_network, "base")] * 4)

    assert fetch_spendable_balance(owner, "USDC:base") == 5001


def test_request_count_does_not_grow_with_the_wallet_count(owner):
    def count_rpc_requests():
        with record_rpc_batches("base") as send_batch:
            finalize_and_index()
        return send_batch.call_count

    expected_count = count_rpc_requests()
    for _ in range(3):
        create_wallet_member({})

    assert count_rpc_requests() == expected_count


def test_outage_of_one_network_does_not_stop_another(owner, chains):
    chains["base"].send_asset(owner.address, "USDC", "1")
    chains["base"].finalize_blocks()

    with simulate_rpc_outage("ethereum"):
        index_one_network("base")

    assert fetch_spendable_balance(owner, "USDC:base") == 5001


def test_transfer_during_an_outage_appears_after_it(owner, chains):
    chains["base"].send_asset(owner.address, "USDC", "1")
    chains["base"].finalize_blocks()
    with simulate_rpc_outage("base"), pytest.raises(ChainUnavailableError):
        index_one_network("base")

    run_indexer()

    assert [row["amount"] for row in fetch_activity(owner)] == ["1.000000"]


def test_balances_are_served_with_their_time_during_an_outage(owner):
    expected_wallet = owner.client.get("/wallet").json["wallet"]

    with simulate_rpc_outage("base"), simulate_rpc_outage("ethereum"):
        wallet = owner.client.get("/wallet").json["wallet"]

    assert wallet == expected_wallet
    assert wallet["asOf"] is not None


def test_rpc_url_of_another_chain_is_not_indexed(owner, chains, settings, monkeypatch):
    monkeypatch.setattr(settings.networks["base"], "chain_id", None)
    chains["base"].finalize_blocks()

    with pytest.raises(NetworkMismatchError):
        index_one_network("base")


def test_vault_without_a_readable_balance_does_not_stop_the_indexer(owner, chains):
    chains["base"].call_rpc("anvil_setCode", add_vault()["contract"], "0x00")

    member = create_wallet_member({"USDC:base": "70"})

    assert fetch_spendable_balance(member, "USDC:base") == 70
