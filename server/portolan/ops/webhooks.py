from datetime import datetime

import click
from flask.cli import AppGroup
from sqlalchemy import select

from portolan.core.database import db
from portolan.core.schemas import ResponseModel
from portolan.ops.command import limit_option, register_command
from portolan.webhooks import service
from portolan.webhooks.models import WebhookEvent

group = AppGroup("webhook", help="Events received from the partners.")


class WebhookRow(ResponseModel):
    partner: str
    id: str
    type: str
    resource_id: str
    created_at: datetime
    processed_at: datetime | None


@register_command(group, "list")
@limit_option
def list_webhooks(limit: int) -> list[WebhookRow]:
    """List the events, newest first."""
    query = select(WebhookEvent).order_by(WebhookEvent.created_at.desc()).limit(limit)
    return [WebhookRow.model_validate(row) for row in db.session.scalars(query)]


@register_command(group, "retry")
@click.option("--partner", required=True)
@click.option("--id", "event_id", required=True)
def retry_webhook(partner: str, event_id: str) -> WebhookRow:
    """Read the event's resource from the partner again."""
    return WebhookRow.model_validate(service.retry_webhook(partner, event_id))
