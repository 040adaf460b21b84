from datetime import datetime
from typing import Any
from uuid import UUID

import click
from flask.cli import AppGroup
from sqlalchemy import select

from portolan.core.database import db
from portolan.core.schemas import ResponseModel
from portolan.ops.command import limit_option, register_command
from portolan.outbox import service
from portolan.outbox.models import OutboxMessage

group = AppGroup("outbox", help="Side effects that have not succeeded yet.")


class OutboxRow(ResponseModel):
    id: UUID
    handler_name: str
    arguments: dict[str, Any]
    attempt_count: int
    last_error: str | None
    next_attempt_at: datetime
    created_at: datetime


@register_command(group, "list")
@limit_option
def list_messages(limit: int) -> list[OutboxRow]:
    """List the messages, oldest first."""
    query = select(OutboxMessage).order_by(OutboxMessage.created_at).limit(limit)
    return [OutboxRow.model_validate(row) for row in db.session.scalars(query)]


@register_command(group, "retry")
@click.option("--id", "message_id", required=True, type=click.UUID)
def retry_message(message_id: UUID) -> OutboxRow:
    """Let a worker run a message within seconds, instead of after its backoff."""
    return OutboxRow.model_validate(service.retry_message(message_id))
