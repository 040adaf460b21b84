from datetime import datetime
from typing import Any

import click
from flask.cli import AppGroup
from sqlalchemy import select

from portolan.core.database import db
from portolan.core.schemas import ResponseModel
from portolan.ops.command import limit_option, register_command
from portolan.ops.models import AuditRecord
from portolan.users.service import get_user_by_email

group = AppGroup("audit", help="The log of operations commands.")


class AuditRow(ResponseModel):
    created_at: datetime
    operator: str
    command: str
    arguments: dict[str, Any]


@register_command(group, "list")
@click.option("--email", help="Only the commands for this member.")
@limit_option
def list_audit_records(email: str | None, limit: int) -> list[AuditRow]:
    """List the commands that ran, newest first."""
    query = select(AuditRecord).order_by(AuditRecord.created_at.desc()).limit(limit)
    if email:
        query = query.where(AuditRecord.user_id == get_user_by_email(email).id)
    return [AuditRow.model_validate(row) for row in db.session.scalars(query)]
