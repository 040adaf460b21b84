"""Starts and posts vault deposits and withdrawals. Callers hold the user's lock."""

from collections.abc import Sequence
from decimal import Decimal
from uuid import UUID

from portolan.core.events import publish_change
from portolan.core.money import ZERO, round_rate
from portolan.outbox.service import enqueue_message, register_handler
from portolan.quotes.models import Quote
from portolan.transactions.models import (
    Channel,
    Direction,
    Transaction,
    TransactionKind,
    TransactionStatus,
)
from portolan.transactions.postings import post_credit, post_debit
from portolan.transactions.service import add_transaction, set_status
from portolan.users.models import User
from portolan.vaults.positions import find_vault_by_share, update_position
from portolan.vaults.sampling import sample_vault
from portolan.vaults.service import build_counterparty
from portolan.wallets.models import Wallet
from portolan.wallets.service import get_or_open_account
from portolan.wallets.steps import start_wallet_transaction
from portolan.wallets.transfers import Transfer, build_transfer_transaction


def start_vault_transaction(user: User, quote: Quote, transaction: Transaction) -> None:
    # The share account opens with the first deposit, so a quote cannot name it.
    set_destination_account(user, transaction)
    start_wallet_transaction(user, quote, transaction)


def add_external_vault_transaction(
    user: User, wallet: Wallet, transfers: Sequence[Transfer]
) -> Transaction | None:
    """Post transfers as one transaction if they are a deposit or withdrawal from another app."""
    debits = [item for item in transfers if item.sender == wallet.address]
    credits = [item for item in transfers if item.recipient == wallet.address]
    if len(debits) != 1 or len(credits) != 1:
        return None
    [debit], [credit] = debits, credits
    vault = find_vault_by_share(credit.asset_id) or find_vault_by_share(debit.asset_id)
    if vault is None or vault.asset_id not in (debit.asset_id, credit.asset_id):
        return None
    transaction = build_transfer_transaction(wallet, debit)
    is_deposit = debit.asset_id == vault.asset_id
    transaction.kind = (
        TransactionKind.VAULT_DEPOSIT if is_deposit else TransactionKind.VAULT_WITHDRAW
    )
    transaction.channel = Channel.VAULT
    transaction.vault_id = vault.id
    transaction.counterparty = build_counterparty(vault)
    transaction.amount_out, transaction.currency_out = credit.amount, credit.asset_id
    set_destination_account(user, transaction)
    add_transaction(user, transaction, TransactionStatus.PROCESSING)
    complete_vault_transaction(user, transaction, [debit, credit])
    return transaction


def set_destination_account(user: User, transaction: Transaction) -> None:
    account = get_or_open_account(user.id, transaction.currency_out)
    transaction.destination_account_id = account.id
    transaction.direction = Direction.INTERNAL


def find_vault_transfers(
    transaction: Transaction, owner: str, transfers: Sequence[Transfer]
) -> list[Transfer]:
    """Return the transfers of both legs, or none if either leg is missing."""
    debits = [
        item
        for item in transfers
        if (item.sender, item.asset_id) == (owner, transaction.currency)
    ]
    credits = [
        item
        for item in transfers
        if (item.recipient, item.asset_id) == (owner, transaction.currency_out)
    ]
    return debits + credits if debits and credits else []


def complete_vault_transaction(
    user: User, transaction: Transaction, transfers: Sequence[Transfer]
) -> None:
    """Post the amounts that moved, which differ from the quote as the share price does."""
    transaction.amount = sum_transfers(transfers, transaction.currency)
    transaction.amount_out = sum_transfers(transfers, transaction.currency_out)
    transaction.rate = transaction.mid_rate = round_rate(
        transaction.amount_out / transaction.amount
    )
    post_debit(user, transaction)
    post_credit(user, transaction)
    if transaction.kind is TransactionKind.VAULT_DEPOSIT:
        account = get_or_open_account(user.id, transaction.currency_out)
        update_position(account, transaction.amount_out, cost=transaction.amount)
    else:
        update_position(
            get_or_open_account(user.id, transaction.currency), -transaction.amount
        )
    set_status(user, transaction, TransactionStatus.COMPLETED)
    if transaction.vault_id:
        enqueue_message(refresh_position_value, user.id, transaction.vault_id)


def sum_transfers(transfers: Sequence[Transfer], asset_id: str) -> Decimal:
    return sum((item.amount for item in transfers if item.asset_id == asset_id), ZERO)


@register_handler
def refresh_position_value(user_id: UUID, vault_id: UUID) -> None:
    """A share price from before a deposit would show the new position as a loss."""
    sample_vault(vault_id)
    publish_change(user_id, "Overview", "Vaults")
