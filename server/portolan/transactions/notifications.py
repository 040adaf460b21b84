"""Mail about money that arrived or did not go through."""

from decimal import Decimal

from portolan.mail.service import enqueue_mail
from portolan.transactions.models import Direction, Transaction, TransactionStatus
from portolan.users.models import User


def format_amount(amount: Decimal, asset_id: str) -> str:
    symbol, _, network = asset_id.partition(":")
    return f"{amount.normalize() if network else amount:,f} {symbol}"


def notify_received(user: User, transaction: Transaction) -> None:
    amount = format_amount(transaction.amount, transaction.currency)
    sender = (
        f" from {transaction.counterparty_name}"
        if transaction.counterparty_name
        else ""
    )
    enqueue_mail(
        user.email,
        f"You received {amount}",
        f"{amount}{sender} has arrived.\n\nOpen Portolan to see the details.",
    )


def notify_unsuccessful(user: User, transaction: Transaction) -> None:
    # Money can still reach the closed account of a user whose email is erased.
    if user.deleted_at:
        return
    amount = format_amount(transaction.amount, transaction.currency)
    outcome = (
        "was returned" if transaction.status is TransactionStatus.RETURNED else "failed"
    )
    description = {
        Direction.IN: f"The payment of {amount} from {transaction.counterparty_name}",
        Direction.OUT: f"Your payment of {amount} to {transaction.counterparty_name}",
        Direction.INTERNAL: f"Your transfer of {amount} between your own balances",
    }[transaction.direction]
    enqueue_mail(
        user.email,
        f"A payment of {amount} {outcome}",
        f"{description} {outcome}.\n\nOpen Portolan to see the reason and where the money is.",
    )
