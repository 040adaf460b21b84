"""Finalized movements of listed assets, and the transactions that represent them."""

from dataclasses import dataclass
from decimal import Decimal

from portolan.capabilities.models import ONCHAIN_RAIL
from portolan.ledger.models import LedgerAccount
from portolan.transactions.models import (
    Channel,
    Direction,
    Transaction,
    TransactionKind,
)
from portolan.transactions.schemas import Counterparty
from portolan.wallets.models import Wallet
from portolan.wallets.service import get_or_open_account


@dataclass(frozen=True)
class Transfer:
    tx_hash: str
    log_index: int | None
    """None for the gas asset."""
    asset_id: str
    sender: str
    recipient: str
    amount: Decimal


def build_wallet_transaction(
    wallet: Wallet, account: LedgerAccount, change: Decimal
) -> Transaction:
    """Return an unsaved transaction for a signed balance change that no quote caused."""
    is_incoming = change > 0
    return Transaction(
        kind=TransactionKind.ONCHAIN_RECEIVE
        if is_incoming
        else TransactionKind.ONCHAIN_SEND,
        direction=Direction.IN if is_incoming else Direction.OUT,
        channel=Channel.WALLET,
        rail=ONCHAIN_RAIL,
        account_id=account.id,
        wallet_id=wallet.id,
        amount=abs(change),
        currency=account.asset_id,
        amount_out=abs(change),
        currency_out=account.asset_id,
        counterparty=Counterparty(network=account.asset.network).to_snapshot(),
        reference="",
    )


def build_transfer_transaction(wallet: Wallet, transfer: Transfer) -> Transaction:
    is_incoming = transfer.recipient == wallet.address
    account = get_or_open_account(wallet.user_id, transfer.asset_id)
    transaction = build_wallet_transaction(
        wallet, account, transfer.amount if is_incoming else -transfer.amount
    )
    transaction.counterparty["address"] = (
        transfer.sender if is_incoming else transfer.recipient
    )
    transaction.tx_hash = transfer.tx_hash
    transaction.external_id = (
        f"chain:{account.id}:{transfer.tx_hash}:{transfer.log_index}"
    )
    return transaction
