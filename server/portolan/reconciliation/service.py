"""Compares the ledger, the stored balances, the fiat partner and the chains."""

from sqlalchemy import select

from portolan.core.database import db
from portolan.reconciliation import chains, ledger, partner
from portolan.reconciliation.models import ReconciliationRun
from portolan.reconciliation.schemas import (
    Discrepancy,
    ReconciliationReport,
    SkippedCheck,
)


def run_reconciliation() -> ReconciliationReport:
    """Run every check and record the counts. No balance is changed or locked."""
    findings = [
        *ledger.check_ledger_sums(),
        *ledger.check_stored_balances(),
        *ledger.check_daily_totals(),
        *partner.check_partner_balances(),
        *chains.check_chain_balances(),
    ]
    report = ReconciliationReport(
        discrepancies=[item for item in findings if isinstance(item, Discrepancy)],
        skipped=[item for item in findings if isinstance(item, SkippedCheck)],
    )
    db.session.add(
        ReconciliationRun(
            discrepancy_count=len(report.discrepancies),
            skipped_count=len(report.skipped),
        )
    )
    return report


def find_latest_run() -> ReconciliationRun | None:
    query = select(ReconciliationRun).order_by(ReconciliationRun.created_at.desc())
    return db.session.scalar(query.limit(1))
