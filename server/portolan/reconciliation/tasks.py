import logging

from celery import shared_task

from portolan.core.database import db
from portolan.reconciliation.service import run_reconciliation

logger = logging.getLogger(__name__)


@shared_task
def reconcile_balances() -> None:
    report = run_reconciliation()
    db.session.commit()
    for discrepancy in report.discrepancies:
        logger.error("reconciliation found a discrepancy", extra=dict(discrepancy))
    for skipped in report.skipped:
        logger.warning(
            "reconciliation skipped check=%s for account_id=%s: %s",
            skipped.check,
            skipped.account_id,
            skipped.reason,
        )
