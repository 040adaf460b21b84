"""Posts the legs of a conversion. Callers hold the user's lock.

Each network is indexed on its own, so the payout can be posted before the deposit.
"""

from sqlalchemy import select

from portolan.conversions.models import ConversionOrder
from portolan.core.database import db
from portolan.transactions.models import (
    Channel,
    Direction,
    Transaction,
    TransactionKind,
    TransactionStatus,
)
from portolan.transactions.postings import post_credit, post_debit
from portolan.transactions.service import (
    add_incoming_transaction,
    add_return_transaction,
    can_set_status,
    publish_transaction,
    set_status,
)
from portolan.users.models import User


def can_complete(order: ConversionOrder) -> bool:
    """Return False if the transaction was never signed, or has already ended."""
    return can_set_status(order.transaction, TransactionStatus.COMPLETED)


def record_deposit(user: User, transaction: Transaction) -> None:
    order = db.session.get_one(ConversionOrder, transaction.id)
    post_debit(user, transaction)
    if order.is_paid_out:
        set_status(user, transaction, TransactionStatus.COMPLETED)
    else:
        order.open_deposit_id = transaction.id
        publish_transaction(transaction)


def link_external_deposit(transaction: Transaction, recipient: str) -> None:
    """Expect a payout or a refund if another wallet app paid a deposit address."""
    order = db.session.scalar(
        select(ConversionOrder).where(ConversionOrder.deposit_address == recipient)
    )
    if (
        order
        and order.transaction.user_id == transaction.user_id
        and not order.is_paid_out
    ):
        order.open_deposit_id = order.open_deposit_id or transaction.id


def record_payout(user: User, order: ConversionOrder) -> None:
    transaction = order.transaction
    mark_paid_out(order)
    if transaction.destination_account_id:
        post_credit(user, transaction)
    if transaction.is_debited:
        set_status(user, transaction, TransactionStatus.COMPLETED)
    else:
        publish_transaction(transaction)


def record_fiat_payout(user: User, order: ConversionOrder) -> None:
    if can_complete(order):
        record_payout(user, order)
        return
    # Another wallet app funded the order, so the payout needs a transaction of its own.
    conversion = order.transaction
    mark_paid_out(order)
    credit = Transaction(
        kind=TransactionKind.INCOMING,
        direction=Direction.IN,
        channel=Channel.CONVERSION,
        rail=conversion.rail,
        account_id=conversion.destination_account_id,
        amount=conversion.amount_out,
        currency=conversion.currency_out,
        amount_out=conversion.amount_out,
        currency_out=conversion.currency_out,
        counterparty={},
        reference=conversion.reference,
        external_id=f"conversion:{order.id}",
    )
    add_incoming_transaction(user, credit)


def mark_paid_out(order: ConversionOrder) -> None:
    order.is_paid_out = True
    order.open_deposit_id = None


def record_refund(user: User, order: ConversionOrder, credit: Transaction) -> None:
    """Store credit as the return of the order's open deposit."""
    deposit = db.session.get_one(Transaction, order.open_deposit_id)
    order.open_deposit_id = None
    credit.kind = TransactionKind.INCOMING
    add_return_transaction(user, credit, deposit, order.failure_reason)
