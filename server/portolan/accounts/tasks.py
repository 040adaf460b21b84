from celery import shared_task
from sqlalchemy import select

from portolan.accounts.entries import sync_account_entries
from portolan.accounts.models import FiatAccount
from portolan.core.database import db
from portolan.outbox.tasks import fan_out_handler


@shared_task
def poll_account_entries() -> None:
    """Find the deposits and returns whose webhook never arrived."""
    fan_out_handler(
        sync_account_entries, db.session.scalars(select(FiatAccount.partner_ref))
    )
