from celery import shared_task
from sqlalchemy import select

from portolan.conversions.matching import select_open_orders
from portolan.conversions.models import ConversionOrder
from portolan.conversions.service import cancel_unfunded_conversion, sync_conversion
from portolan.core.clock import get_now
from portolan.core.database import db
from portolan.outbox.tasks import fan_out_handler
from portolan.transactions.models import Transaction, TransactionStatus


@shared_task
def poll_conversions() -> None:
    """Find the outcomes whose webhook never arrived. The indexer follows known hashes."""
    orders = db.session.scalars(select_open_orders().where(ConversionOrder.is_accepted))
    order_ids = [order.id for order in orders if not order.has_partner_tx_hash]
    fan_out_handler(sync_conversion, order_ids)


@shared_task
def cancel_unfunded_conversions() -> None:
    transaction_ids = select(Transaction.id).where(
        Transaction.is_pending,
        Transaction.status == TransactionStatus.AWAITING_SIGNATURE,
        Transaction.funding_deadline <= get_now(),
    )
    fan_out_handler(cancel_unfunded_conversion, db.session.scalars(transaction_ids))
