from datetime import datetime, timedelta
from uuid import uuid4

import pytest
import time_machine

from portolan.core.clock import get_now
from tests.support.factories import (
    fetch_transaction,
    get_balance,
    process_webhooks,
    submit_payment,
)
from tests.support.ops import invoke_ops, run_ops
from tests.support.outbox import process_outbox


def list_overdue_ids(timestamp):
    with time_machine.travel(timestamp):
        return [row["id"] for row in run_ops("transaction list-overdue")]


def test_submitted_payment_is_overdue_after_the_grace_period(member, supplier):
    payment = submit_payment(member.client, supplier)

    assert list_overdue_ids(get_now() + timedelta(minutes=14)) == []
    assert list_overdue_ids(get_now() + timedelta(minutes=16)) == [payment["id"]]


def test_processing_payment_is_overdue_only_after_its_arrival_estimate(
    member, supplier
):
    payment = submit_payment(member.client, supplier)
    process_outbox()
    arrival_estimate = datetime.fromisoformat(payment["arrivalEstimate"])

    assert list_overdue_ids(arrival_estimate) == []
    assert list_overdue_ids(arrival_estimate + timedelta(minutes=16)) == [payment["id"]]


@pytest.fixture
def undispatched_payment(member, supplier, sandbox):
    """A payment whose outbox message stays in its backoff."""
    with time_machine.travel(get_now(), tick=False):
        payment = submit_payment(member.client, supplier)
        sandbox.update_config(error_rate=1)
        process_outbox(allow_failures=True)
        sandbox.update_config(error_rate=0)
        yield payment


def test_outbox_list_shows_the_last_error(undispatched_payment):
    [message] = run_ops("outbox list")

    assert message["arguments"] == {"transaction_id": undispatched_payment["id"]}
    assert "status=503" in message["lastError"]


def test_outbox_retry_ends_the_backoff(member, undispatched_payment):
    [message] = run_ops("outbox list")

    run_ops(f"outbox retry --id {message['id']}")
    process_outbox()

    assert (
        fetch_transaction(member.client, undispatched_payment)["status"] == "processing"
    )


def retry_newest_webhook():
    [event] = run_ops("webhook list --limit 1")
    run_ops(f"webhook retry --partner {event['partner']} --id {event['id']}")
    process_outbox()


def test_webhook_retry_reads_the_current_state(member, supplier, sandbox):
    payment = submit_payment(member.client, supplier)
    process_outbox()
    process_webhooks()
    sandbox.set_transfer_status(payment["id"], "completed")

    retry_newest_webhook()

    assert fetch_transaction(member.client, payment)["status"] == "completed"


def test_webhook_retry_does_not_credit_a_deposit_twice(member):
    retry_newest_webhook()

    assert get_balance(member.user) == 1000


@pytest.mark.parametrize("command", ["outbox retry", "webhook retry --partner fiat"])
def test_retry_names_an_unknown_id(command):
    unknown_id = uuid4()

    result = invoke_ops(f"{command} --id {unknown_id}")

    assert result.exit_code == 1
    assert f"{unknown_id} does not exist" in result.output
