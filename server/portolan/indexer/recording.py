"""Mirrors one chain event in one user's ledger. Callers hold the user's lock."""

from collections.abc import Mapping

from sqlalchemy import select

from portolan.assets.networks import Network
from portolan.conversions.matching import OrderMatch, record_match
from portolan.conversions.settlement import link_external_deposit
from portolan.core.database import db
from portolan.core.money import ZERO
from portolan.indexer.scanning import ChainEvent, Execution
from portolan.indexer.steps import fail_step, record_step
from portolan.ledger.models import EntryType
from portolan.ledger.service import get_ledger_account, post_ledger_entries
from portolan.transactions.models import Direction, Transaction, TransactionStatus
from portolan.transactions.notifications import notify_received
from portolan.transactions.postings import post_credit, post_debit, post_network_fee
from portolan.transactions.service import add_transaction
from portolan.users.models import User
from portolan.vaults.positions import update_position
from portolan.vaults.settlement import add_external_vault_transaction
from portolan.wallets.calls import build_step_call
from portolan.wallets.models import Step, StepStatus, Wallet
from portolan.wallets.service import get_or_open_account
from portolan.wallets.transfers import Transfer, build_transfer_transaction


def record_outgoing(
    user: User, wallet: Wallet, network: Network, event: ChainEvent
) -> list[Transfer]:
    """Post what the wallet sent and its gas, and return the remaining transfers."""
    transfers = event.transfers
    external_execution = None
    if event.execution and event.sender == wallet.address:
        step = find_pending_step(wallet, network, event.execution.transaction.nonce)
        if step and build_step_call(step) == event.execution.transaction.call:
            step_transfers = record_step(user, step, event.execution, transfers)
            transfers = [item for item in transfers if item not in step_transfers]
        else:
            external_execution = event.execution
            if step:
                fail_step(user, step, "replaced")

    if vault_transaction := add_external_vault_transaction(user, wallet, transfers):
        sends, transfers = [vault_transaction], []
    else:
        sends = [
            add_external_send(user, wallet, item)
            for item in transfers
            if item.sender == wallet.address
        ]
    if external_execution:
        post_external_fee(user, network, external_execution, sends)
    return [item for item in transfers if item.sender != wallet.address]


def record_event(
    user: User,
    wallet: Wallet | None,
    network: Network,
    event: ChainEvent,
    matches: Mapping[Transfer, OrderMatch],
) -> None:
    """wallet is None for a user who only pays a supplier through the conversion partner."""
    transfers = (
        record_outgoing(user, wallet, network, event) if wallet else event.transfers
    )
    for transfer in transfers:
        match = matches.get(transfer)
        if match and record_match(user, wallet, transfer, match):
            continue
        if wallet and transfer.recipient == wallet.address:
            add_external_transaction(
                user, wallet, build_transfer_transaction(wallet, transfer)
            )


def find_pending_step(wallet: Wallet, network: Network, nonce: int) -> Step | None:
    return db.session.scalar(
        select(Step).where(
            Step.wallet_id == wallet.id,
            Step.network == network.id,
            Step.nonce == nonce,
            Step.status == StepStatus.PENDING,
        )
    )


def add_external_send(user: User, wallet: Wallet, transfer: Transfer) -> Transaction:
    transaction = build_transfer_transaction(wallet, transfer)
    add_external_transaction(user, wallet, transaction)
    link_external_deposit(transaction, transfer.recipient)
    return transaction


def add_external_transaction(
    user: User, wallet: Wallet, transaction: Transaction
) -> None:
    """Store and post a completed movement that was not started here."""
    account = get_ledger_account(user.id, transaction.account_id)
    add_transaction(user, transaction, TransactionStatus.COMPLETED)
    if transaction.direction is Direction.IN:
        post_credit(user, transaction)
        update_position(account, transaction.amount)
        # A watched address can be an exchange's, whose transfers would fill the outbox.
        if wallet.proven_at:
            notify_received(user, transaction)
    else:
        post_debit(user, transaction)
        update_position(account, -transaction.amount)


def post_external_fee(
    user: User, network: Network, execution: Execution, sends: list[Transaction]
) -> None:
    """Charge the gas to the first of sends. A call that sent nothing has no Activity row."""
    account = get_or_open_account(user.id, network.gas_asset_id)
    if sends:
        sends[0].network_fee_currency = network.gas_asset_id
        post_network_fee(user, sends[0], account.id, execution.network_fee)
    else:
        post_ledger_entries(
            user, account.id, EntryType.NETWORK_FEE, ZERO, fee=execution.network_fee
        )
