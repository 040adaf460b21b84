from datetime import timedelta
from unittest.mock import Mock

import pytest
import time_machine
from sqlalchemy import select

from portolan.core.clock import get_now
from portolan.core.database import db
from portolan.mail.service import VerifiedConnection, enqueue_mail
from portolan.outbox.models import OutboxMessage
from portolan.outbox.tasks import process_due_messages, process_message
from tests.support.concurrency import run_concurrently
from tests.support.outbox import process_outbox


@pytest.fixture
def send_task(app, monkeypatch):
    monkeypatch.setattr(app.extensions["celery"], "send_task", Mock())
    return app.extensions["celery"].send_task


def enqueue_test_mail():
    enqueue_mail("member@example.com", "Code", "Your code is 482913")


def test_task_is_sent_only_after_the_commit(send_task):
    enqueue_test_mail()
    assert send_task.call_count == 0

    db.session.commit()

    assert send_task.call_count == 1


def test_one_task_runs_every_message_of_a_commit(
    app, send_task, sent_mail, monkeypatch
):
    monkeypatch.setattr(process_message, "delay", process_message.run)
    enqueue_test_mail()
    enqueue_test_mail()
    db.session.commit()

    [((task_name, arguments), _)] = send_task.call_args_list
    app.extensions["celery"].tasks[task_name].run(*arguments)

    assert len(sent_mail) == 2


def test_rollback_discards_the_task(send_task):
    enqueue_test_mail()

    db.session.rollback()
    db.session.commit()

    assert send_task.call_count == 0


def test_message_survives_a_broker_outage(send_task, sent_mail):
    send_task.side_effect = ConnectionError
    enqueue_test_mail()
    db.session.commit()

    process_outbox()

    assert len(sent_mail) == 1


def test_concurrent_workers_run_a_message_once(sent_mail):
    enqueue_test_mail()
    db.session.commit()

    run_concurrently([process_due_messages.run] * 8)

    assert len(sent_mail) == 1


def test_failed_message_is_kept_for_a_later_attempt(monkeypatch):
    monkeypatch.setattr(VerifiedConnection, "send", Mock(side_effect=TimeoutError))
    enqueue_test_mail()
    db.session.commit()

    process_outbox(allow_failures=True)

    message = db.session.scalars(select(OutboxMessage)).one()
    assert (message.attempt_count, message.last_error) == (1, "TimeoutError()")


def test_retry_run_stops_when_the_next_one_is_due(monkeypatch):
    for _ in range(3):
        enqueue_test_mail()
    db.session.commit()

    with time_machine.travel(get_now()) as clock:
        send = Mock(side_effect=lambda message: clock.shift(timedelta(seconds=20)))
        monkeypatch.setattr(VerifiedConnection, "send", send)
        process_due_messages.run()

    assert send.call_count == 1


def test_queued_mail_text_is_encrypted():
    enqueue_test_mail()

    assert "482913" not in str(
        db.session.scalars(select(OutboxMessage.arguments)).one()
    )
