from celery import shared_task
from sqlalchemy import select

from portolan.bank_transfers.service import sync_bank_transfer
from portolan.core.database import db
from portolan.outbox.tasks import fan_out_handler
from portolan.transactions.models import (
    Channel,
    Direction,
    Transaction,
    TransactionStatus,
)


@shared_task
def poll_bank_transfers() -> None:
    """Find the outcomes whose webhook never arrived. The outbox covers submitted transfers."""
    transaction_ids = select(Transaction.id).where(
        Transaction.is_pending,
        Transaction.channel == Channel.BANK,
        Transaction.direction == Direction.OUT,
        Transaction.status == TransactionStatus.PROCESSING,
    )
    fan_out_handler(sync_bank_transfer, db.session.scalars(transaction_ids))
