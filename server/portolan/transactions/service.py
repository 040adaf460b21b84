"""The only module that changes a transaction's status. Callers hold the user's lock."""

from uuid import UUID, uuid4

from portolan.core.clock import get_now
from portolan.core.database import db
from portolan.core.errors import ApiError, NotFoundError
from portolan.core.events import publish_event
from portolan.core.text import fold_text
from portolan.transactions.models import PENDING_STATUSES, Transaction
from portolan.transactions.models import TransactionStatus as Status
from portolan.transactions.notifications import notify_received, notify_unsuccessful
from portolan.transactions.postings import (
    post_credit,
    post_debit,
    post_return,
    post_reversal,
)
from portolan.transactions.schemas import TransactionListItem
from portolan.transactions.totals import (
    add_transaction_to_totals,
    subtract_transaction_from_totals,
)
from portolan.users.models import User
from portolan.users.service import lock_user

NEXT_STATUSES = {
    Status.DRAFT: {
        Status.AWAITING_SIGNATURE,
        Status.SUBMITTED,
        Status.FAILED,
        Status.CANCELLED,
    },
    Status.AWAITING_SIGNATURE: {Status.SUBMITTED, Status.FAILED, Status.CANCELLED},
    Status.SUBMITTED: {
        Status.PROCESSING,
        Status.COMPLETED,
        Status.FAILED,
        Status.RETURNED,
    },
    Status.PROCESSING: {Status.COMPLETED, Status.FAILED, Status.RETURNED},
    Status.COMPLETED: {Status.RETURNED},
}


class StatusConflictError(ApiError):
    status_code = 409
    code = "status_conflict"


def get_transaction(user_id: UUID, transaction_id: UUID) -> Transaction:
    transaction = db.session.get(Transaction, transaction_id)
    if transaction is None or transaction.user_id != user_id:
        raise NotFoundError("transaction", transaction_id)
    return transaction


def add_transaction(user: User, transaction: Transaction, status: Status) -> None:
    """Fill the derived columns of a new transaction and store it."""
    transaction.id = uuid4()
    transaction.user_id = user.id
    transaction.created_at = get_now()
    transaction.booking_date = user.get_booking_date(transaction.created_at)
    transaction.counterparty_name = transaction.counterparty.get(
        "name", transaction.counterparty.get("address")
    )
    transaction.search_text = fold_text(
        f"{transaction.counterparty_name or ''} {transaction.reference}"
    )
    transaction.timeline = []
    record_status(transaction, status)
    db.session.add(transaction)
    db.session.flush()
    publish_transaction(transaction)


def add_debited_transaction(user: User, transaction: Transaction) -> None:
    """Store a transaction that needs no signature as submitted, and debit its account."""
    transaction.is_debited = True
    add_transaction(user, transaction, Status.SUBMITTED)
    post_debit(user, transaction)


def add_incoming_transaction(user: User, transaction: Transaction) -> None:
    add_transaction(user, transaction, Status.COMPLETED)
    post_credit(user, transaction)
    notify_received(user, transaction)


def add_return_transaction(
    user: User, credit: Transaction, original: Transaction, reason: str | None
) -> None:
    """Store credit, the amount that came back from original, and mark original as returned."""
    credit.related_transaction_id = original.id
    add_transaction(user, credit, Status.COMPLETED)
    post_return(user, credit, original)
    if can_set_status(original, Status.RETURNED):
        original.related_transaction_id = credit.id
        set_status(user, original, Status.RETURNED, reason)


def can_set_status(transaction: Transaction, status: Status) -> bool:
    return status in NEXT_STATUSES.get(transaction.status, ())


def set_status(
    user: User,
    transaction: Transaction,
    status: Status,
    failure_reason: str | None = None,
) -> None:
    """Move transaction to status. Failing a debited transaction reverses the debit."""
    if not can_set_status(transaction, status):
        raise StatusConflictError(
            f"transaction_id={transaction.id} cannot move "
            f"from status={transaction.status} to {status}",
            status=transaction.status,
        )
    subtract_transaction_from_totals(transaction.id)
    transaction.failure_reason = failure_reason
    record_status(transaction, status)
    add_transaction_to_totals(transaction.id)
    if status is Status.FAILED and transaction.is_debited:
        post_reversal(user, transaction)
    if status in (Status.FAILED, Status.RETURNED):
        notify_unsuccessful(user, transaction)
    publish_transaction(transaction)


def cancel_transaction(user_id: UUID, transaction_id: UUID) -> Transaction:
    user = lock_user(user_id)
    transaction = get_transaction(user_id, transaction_id)
    if transaction.status is not Status.CANCELLED:
        set_status(user, transaction, Status.CANCELLED)
    return transaction


def record_status(transaction: Transaction, status: Status) -> None:
    transaction.status = status
    transaction.is_pending = status in PENDING_STATUSES
    transaction.updated_at = get_now()
    event = {"status": status, "created_at": transaction.updated_at.isoformat()}
    transaction.timeline = [*transaction.timeline, event]


def publish_transaction(transaction: Transaction) -> None:
    publish_event(
        transaction.user_id,
        "transaction.updated",
        TransactionListItem.model_validate(transaction),
    )
