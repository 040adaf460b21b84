import math
from datetime import timedelta

import pytest
import time_machine

from dev.settings import METRICS_TOKEN
from portolan.core.clock import get_now
from portolan.core.database import db
from portolan.reconciliation.models import ReconciliationRun
from portolan.wallets.models import NetworkCursor
from tests.support.factories import submit_payment


@pytest.fixture
def clock():
    with time_machine.travel(get_now(), tick=False) as clock:
        yield clock


@pytest.fixture
def fetch_metric(anonymous_client):
    def fetch(name):
        headers = {"Authorization": f"Bearer {METRICS_TOKEN}"}
        lines = anonymous_client.get("/metrics", headers=headers).text.splitlines()
        values = dict(line.split() for line in lines if not line.startswith("#"))
        return float(values[name])

    return fetch


@pytest.mark.parametrize("authorization", ["", "Bearer wrong", "Bearer é"])
def test_metrics_need_their_token(anonymous_client, authorization):
    response = anonymous_client.get(
        "/metrics", headers={"Authorization": authorization}
    )

    assert response.status_code == 401


def test_metrics_refuse_every_request_without_a_configured_token(
    anonymous_client, settings, monkeypatch
):
    monkeypatch.setattr(settings, "metrics_token", None)

    response = anonymous_client.get(
        "/metrics", headers={"Authorization": "Bearer None"}
    )

    assert response.status_code == 401


def test_outbox_age_is_zero_for_an_empty_outbox(fetch_metric):
    assert fetch_metric("portolan_outbox_age_seconds") == 0


def test_outbox_age_is_that_of_the_oldest_message(
    member, supplier, clock, fetch_metric
):
    submit_payment(member.client, supplier)
    clock.shift(90)
    submit_payment(member.client, supplier)

    assert fetch_metric("portolan_outbox_messages") == 2
    assert fetch_metric("portolan_outbox_age_seconds") == 90


def test_pending_transaction_becomes_overdue(member, supplier, clock, fetch_metric):
    submit_payment(member.client, supplier)
    assert fetch_metric("portolan_overdue_transactions") == 0

    clock.shift(timedelta(minutes=16))

    assert fetch_metric("portolan_pending_transactions") == 1
    assert fetch_metric("portolan_overdue_transactions") == 1


def test_indexer_lag_is_the_time_since_the_last_sync(clock, fetch_metric):
    db.session.add(NetworkCursor(network="base", block_number=1, synced_at=get_now()))
    db.session.commit()
    clock.shift(45)

    assert fetch_metric('portolan_indexer_lag_seconds{network="base"}') == 45


def test_indexer_lag_is_infinite_before_the_first_sync(fetch_metric):
    assert fetch_metric('portolan_indexer_lag_seconds{network="base"}') == math.inf


def test_discrepancy_count_comes_from_the_latest_reconciliation(clock, fetch_metric):
    for discrepancy_count in (5, 2):
        db.session.add(
            ReconciliationRun(discrepancy_count=discrepancy_count, skipped_count=0)
        )
        db.session.commit()
        clock.shift(60)

    assert fetch_metric("portolan_reconciliation_discrepancies") == 2
    assert fetch_metric("portolan_reconciliation_age_seconds") == 60
