"""Prometheus gauges. They come from the database, so every process reports the same."""

from collections.abc import Iterator
from datetime import datetime

from prometheus_client.core import GaugeMetricFamily
from sqlalchemy import func, select

from portolan.core.clock import get_now
from portolan.core.database import db
from portolan.core.settings import get_settings
from portolan.monitoring.overdue import build_overdue_condition
from portolan.outbox.models import OutboxMessage
from portolan.reconciliation.service import find_latest_run
from portolan.transactions.models import Transaction
from portolan.wallets.models import NetworkCursor


class DatabaseCollector:
    def collect(self) -> Iterator[GaugeMetricFamily]:
        yield from collect_outbox_metrics()
        yield from collect_transaction_metrics()
        yield from collect_indexer_metrics()
        yield from collect_reconciliation_metrics()


def get_age_seconds(timestamp: datetime | None) -> float:
    """Return infinity for what has never happened, so that an alert on the age fires."""
    return (get_now() - timestamp).total_seconds() if timestamp else float("inf")


def collect_outbox_metrics() -> Iterator[GaugeMetricFamily]:
    query = select(func.count(), func.min(OutboxMessage.created_at))
    message_count, oldest_created_at = db.session.execute(query).one()
    yield GaugeMetricFamily(
        "portolan_outbox_messages",
        "Side effects that have not succeeded yet.",
        message_count,
    )
    yield GaugeMetricFamily(
        "portolan_outbox_age_seconds",
        "Age of the oldest outbox message, or 0.",
        get_age_seconds(oldest_created_at) if message_count else 0,
    )


def collect_transaction_metrics() -> Iterator[GaugeMetricFamily]:
    query = select(func.count(), func.count().filter(build_overdue_condition()))
    pending_count, overdue_count = db.session.execute(
        query.where(Transaction.is_pending)
    ).one()
    yield GaugeMetricFamily(
        "portolan_pending_transactions",
        "Transactions without a final status.",
        pending_count,
    )
    yield GaugeMetricFamily(
        "portolan_overdue_transactions",
        "Pending transactions that should have advanced by now.",
        overdue_count,
    )


def collect_indexer_metrics() -> Iterator[GaugeMetricFamily]:
    cursors = db.session.scalars(select(NetworkCursor))
    sync_times = {cursor.network: cursor.synced_at for cursor in cursors}
    gauge = GaugeMetricFamily(
        "portolan_indexer_lag_seconds",
        "Time since the indexer last reached the finalized block.",
        labels=["network"],
    )
    for network in get_settings().networks:
        gauge.add_metric([network], get_age_seconds(sync_times.get(network)))
    yield gauge


def collect_reconciliation_metrics() -> Iterator[GaugeMetricFamily]:
    run = find_latest_run()
    yield GaugeMetricFamily(
        "portolan_reconciliation_age_seconds",
        "Time since the last reconciliation finished.",
        get_age_seconds(run.created_at if run else None),
    )
    yield GaugeMetricFamily(
        "portolan_reconciliation_discrepancies",
        "Discrepancies in the last reconciliation.",
        run.discrepancy_count if run else None,
    )
    yield GaugeMetricFamily(
        "portolan_reconciliation_skipped",
        "Comparisons that the last reconciliation could not make.",
        run.skipped_count if run else None,
    )
