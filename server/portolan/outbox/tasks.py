import logging
from collections.abc import Callable, Iterable
from datetime import timedelta
from typing import TypeVar
from uuid import UUID

from celery import shared_task
from sqlalchemy import select, update

from portolan.core.clock import get_now
from portolan.core.database import db
from portolan.outbox.models import OutboxMessage
from portolan.outbox.service import FAN_OUT_TASK_NAME, PROCESS_TASK_NAME, handlers

logger = logging.getLogger(__name__)

MAX_BACKOFF_EXPONENT = 8
RETRY_BATCH_SIZE = 500
RETRY_INTERVAL_SECONDS = 5
FAN_OUT_EXPIRY_SECONDS = 600

ArgumentT = TypeVar("ArgumentT", UUID, str)


@shared_task(name=PROCESS_TASK_NAME)
def process_message(message_id: str) -> None:
    """Run one message. Its row lock keeps other workers away and ends with a crash."""
    message = db.session.scalar(
        select(OutboxMessage)
        .where(
            OutboxMessage.id == UUID(message_id),
            OutboxMessage.next_attempt_at <= get_now(),
        )
        .with_for_update(skip_locked=True)
    )
    if message is None:
        return
    attempt_count = message.attempt_count + 1
    try:
        handlers[message.handler_name](**message.arguments)
        db.session.delete(message)
        db.session.flush()
    except Exception as error:
        logger.exception("outbox message_id=%s failed", message_id)
        db.session.rollback()
        schedule_retry(UUID(message_id), attempt_count, error)
    db.session.commit()


@shared_task(name=FAN_OUT_TASK_NAME)
def fan_out_messages(*message_ids: str) -> None:
    for message_id in message_ids:
        process_message.delay(message_id)


def schedule_retry(message_id: UUID, attempt_count: int, error: Exception) -> None:
    delay = timedelta(seconds=2 ** min(attempt_count, MAX_BACKOFF_EXPONENT))
    db.session.execute(
        update(OutboxMessage)
        .where(OutboxMessage.id == message_id)
        .values(
            attempt_count=attempt_count,
            next_attempt_at=get_now() + delay,
            last_error=repr(error),
        )
    )


def list_due_message_ids() -> list[UUID]:
    return list(
        db.session.scalars(
            select(OutboxMessage.id)
            .where(OutboxMessage.next_attempt_at <= get_now())
            .order_by(OutboxMessage.next_attempt_at)
            .limit(RETRY_BATCH_SIZE)
        )
    )


@shared_task
def process_due_messages() -> None:
    """Run the messages that failed earlier or whose Celery task was lost.

    Stops when the next run is due. Otherwise, messages that each wait for a timeout would
    make the runs overlap until they occupy every worker thread.
    """
    deadline = get_now() + timedelta(seconds=RETRY_INTERVAL_SECONDS)
    for message_id in list_due_message_ids():
        process_message.run(str(message_id))
        db.session.close()
        if get_now() >= deadline:
            return


@shared_task
def run_handler(handler_name: str, argument: str) -> None:
    handlers[handler_name](argument)
    db.session.commit()


def fan_out_handler(
    handler: Callable[[ArgumentT], None], arguments: Iterable[ArgumentT]
) -> None:
    """Run handler once per argument, each in its own task, with no outbox row and no retry.

    For periodic tasks, whose next run repeats whatever failed or expired. Each handler has its
    own queue, so that other work does not wait behind the calls to an unresponsive partner.
    """
    for argument in arguments:
        run_handler.apply_async(
            (handler.__name__, str(argument)),
            queue=handler.__name__,
            expires=FAN_OUT_EXPIRY_SECONDS,
        )
