"""Runs the worker's tasks in this process, where time-machine controls the clock."""

from flask import current_app
from sqlalchemy import select

from dev.chains.local_chain import LocalChain
from dev.sandbox.service import Sandbox
from portolan.core.clock import get_now
from portolan.core.database import db
from portolan.indexer.service import index_network
from portolan.outbox.models import OutboxMessage
from portolan.outbox.service import enqueue_message
from portolan.outbox.tasks import list_due_message_ids, process_due_messages
from portolan.rates.tasks import refresh_coin_prices, refresh_reference_rates
from portolan.vaults.sampling import sample_vault
from portolan.vaults.service import list_enabled_vaults
from portolan.wallets.models import NetworkCursor


def set_chain_clocks(sandbox: Sandbox) -> None:
    for chain in sandbox.chains.values():
        chain.set_time(get_now())
        chain.mine_blocks()


def refresh_prices() -> None:
    refresh_reference_rates.run()
    refresh_coin_prices.run()


def index_chains(sandbox: Sandbox) -> None:
    """Broadcast what is signed, finalize it, and post it to the ledger."""
    process_pending_work(sandbox)
    for chain in sandbox.chains.values():
        chain.finalize_blocks()
        enqueue_message(index_network, chain.network)
    process_pending_work(sandbox)


def refresh_market_data(sandbox: Sandbox) -> None:
    """Bring the chains, prices and APYs up to date, which beat would do only in a minute."""
    set_chain_clocks(sandbox)
    refresh_prices()
    for chain in sandbox.chains.values():
        replace_lost_blocks(chain)
        # A resumed node has no state for the blocks before its last one.
        chain.finalize_blocks()
        index_network(chain.network)
    for vault in list_enabled_vaults():
        sample_vault(vault.id)
    db.session.commit()


def replace_lost_blocks(chain: LocalChain) -> None:
    """After a crash a node resumes below the indexer's cursor, where it would go unread."""
    cursor = db.session.get(NetworkCursor, chain.network)
    latest_number = chain.web3.eth.block_number
    if cursor and cursor.block_number > latest_number:
        chain.mine_blocks(cursor.block_number - latest_number)


def process_pending_work(sandbox: Sandbox) -> None:
    """Commit, deliver the sandbox's webhooks and empty the outbox."""
    db.session.commit()
    with current_app.app_context():
        sandbox.webhooks.deliver_webhooks(send_webhook)
        while list_due_message_ids():
            process_due_messages.run()
    db.session.expire_all()
    if message := db.session.scalar(select(OutboxMessage)):
        raise RuntimeError(
            f"handler_name={message.handler_name} raised {message.last_error}"
        )


def send_webhook(path: str, body: str, headers: dict[str, str]) -> bool:
    return (
        current_app.test_client().post(path, data=body, headers=headers).status_code
        < 300
    )
