from datetime import datetime
from uuid import UUID

import click
from flask.cli import AppGroup
from sqlalchemy import select

from portolan.core.database import db
from portolan.core.schemas import Amount, ResponseModel
from portolan.monitoring.overdue import DEFAULT_GRACE_MINUTES, build_overdue_condition
from portolan.ops.command import limit_option, register_command
from portolan.transactions.models import (
    Channel,
    Transaction,
    TransactionKind,
    TransactionStatus,
)
from portolan.users.models import User

MAX_GRACE_MINUTES = 365 * 24 * 60

group = AppGroup("transaction", help="Members' transactions.")


class OverdueTransaction(ResponseModel):
    id: UUID
    email: str
    kind: TransactionKind
    channel: Channel
    status: TransactionStatus
    amount: Amount
    currency: str
    updated_at: datetime
    arrival_estimate: datetime | None
    tx_hash: str | None


@register_command(group, "list-overdue")
@click.option(
    "--grace-minutes",
    type=click.IntRange(0, MAX_GRACE_MINUTES),
    default=DEFAULT_GRACE_MINUTES,
    show_default=True,
)
@limit_option
def list_overdue_transactions(
    grace_minutes: int, limit: int
) -> list[OverdueTransaction]:
    """List the overdue transactions, oldest first."""
    query = (
        select(Transaction.__table__, User.email)
        .join(User)
        .where(build_overdue_condition(grace_minutes))
        .order_by(Transaction.updated_at)
        .limit(limit)
    )
    return [OverdueTransaction.model_validate(row) for row in db.session.execute(query)]
