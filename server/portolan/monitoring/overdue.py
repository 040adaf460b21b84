from datetime import timedelta

from sqlalchemy import ColumnElement, and_, func, or_

from portolan.core.clock import get_now
from portolan.transactions.models import Transaction, TransactionStatus

DEFAULT_GRACE_MINUTES = 15


def build_overdue_condition(
    grace_minutes: int = DEFAULT_GRACE_MINUTES,
) -> ColumnElement[bool]:
    """Match the transactions that wait for us, a partner or a chain for too long.

    A processing transaction is due at its arrival estimate, a draft or submitted one at
    once. One that awaits a signature waits for its user.
    """
    threshold = get_now() - timedelta(minutes=grace_minutes)
    due_at = func.coalesce(Transaction.arrival_estimate, Transaction.updated_at)
    return and_(
        Transaction.is_pending,
        Transaction.status != TransactionStatus.AWAITING_SIGNATURE,
        Transaction.updated_at <= threshold,
        or_(Transaction.status != TransactionStatus.PROCESSING, due_at <= threshold),
    )
