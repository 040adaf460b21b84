from flask import current_app
from sqlalchemy import select

from portolan.core.database import db
from portolan.outbox.models import OutboxMessage
from portolan.outbox.tasks import list_due_message_ids, process_due_messages


def process_outbox(allow_failures=False):
    """Do the worker's job until no message is due."""
    with current_app.app_context():
        while list_due_message_ids():
            process_due_messages.run()
    db.session.expire_all()
    if not allow_failures:
        assert db.session.scalars(select(OutboxMessage.last_error)).all() == []
