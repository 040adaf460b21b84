from unittest.mock import patch

from flask import current_app
from sqlalchemy import select

from portolan.core.database import db
from portolan.outbox.models import OutboxMessage
from portolan.outbox.tasks import (
    list_due_message_ids,
    process_due_messages,
    run_handler,
)


def process_outbox(allow_failures=False):
    """Do the worker's job until no message is due."""
    with current_app.app_context():
        while list_due_message_ids():
            process_due_messages.run()
    db.session.expire_all()
    if not allow_failures:
        assert db.session.scalars(select(OutboxMessage.last_error)).all() == []


def run_periodic_task(task):
    """Run task, and the tasks that it fans out to, in this process."""
    with (
        patch.object(run_handler, "apply_async") as apply_async,
        current_app.app_context(),
    ):
        task.run()
    for call in apply_async.call_args_list:
        with current_app.app_context():
            run_handler.run(*call.args[0])
    db.session.expire_all()
