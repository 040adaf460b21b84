"""Stores side effects in the same database transaction as the change that causes them."""

from collections.abc import Callable
from inspect import signature
from typing import ParamSpec
from uuid import UUID, uuid4

from flask import current_app
from pydantic import validate_call
from pydantic_core import to_jsonable_python
from sqlalchemy import insert

from portolan.core.clock import get_now
from portolan.core.database import call_after_commit, db
from portolan.core.errors import NotFoundError
from portolan.outbox.models import OutboxMessage

Params = ParamSpec("Params")

PROCESS_TASK_NAME = "outbox.process_message"
FAN_OUT_TASK_NAME = "outbox.fan_out_messages"
INSERT_MESSAGE = insert(OutboxMessage)

handlers: dict[str, Callable[..., None]] = {}


def register_handler(handler: Callable[Params, None]) -> Callable[Params, None]:
    """Allow enqueue_message to schedule handler.

    A handler runs at least once, so it must be idempotent. It makes its network calls
    before it locks a user, and does not commit. Stored rows refer to its function name.
    """
    if handler.__name__ in handlers:
        raise ValueError(f"handler_name={handler.__name__} is already registered")
    handlers[handler.__name__] = validate_call(handler)
    return handler


def enqueue_message(
    handler: Callable[Params, None], *args: Params.args, **kwargs: Params.kwargs
) -> None:
    """Run handler in a worker after the commit, and retry until it succeeds."""
    message_id = uuid4()
    arguments = signature(handler).bind(*args, **kwargs).arguments
    db.session.connection().execute(
        INSERT_MESSAGE,
        {
            "id": message_id,
            "handler_name": handler.__name__,
            "arguments": to_jsonable_python(arguments),
        },
    )
    db.session.info.setdefault("message_ids", []).append(str(message_id))
    call_after_commit(notify_workers)


def notify_workers() -> None:
    """Send one task for all messages of a commit. A batch commits up to 1,000.

    The IDs can include messages that were rolled back, which the worker skips.
    """
    if message_ids := db.session.info.pop("message_ids", None):
        task_name = PROCESS_TASK_NAME if len(message_ids) == 1 else FAN_OUT_TASK_NAME
        current_app.extensions["celery"].send_task(
            task_name, message_ids, retry=False, ignore_result=True
        )


def retry_message(message_id: UUID) -> OutboxMessage:
    """End the backoff of a message. Waits for a worker that is running it."""
    message = db.session.get(OutboxMessage, message_id, with_for_update=True)
    if message is None:
        raise NotFoundError("outbox message", message_id)
    message.next_attempt_at = get_now()
    return message
