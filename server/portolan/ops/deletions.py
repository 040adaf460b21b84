from datetime import datetime
from uuid import UUID

import click
from flask.cli import AppGroup
from sqlalchemy import or_, select, update
from sqlalchemy.dialects.postgresql import array

from portolan.auth.models import Invitation
from portolan.core.database import db
from portolan.core.schemas import ResponseModel
from portolan.deletion import service
from portolan.ops.command import register_command
from portolan.ops.models import AuditRecord

PERSONAL_ARGUMENT_NAMES = ["email", "new_email", "name", "note", "reason"]

group = AppGroup("deletion", help="Members' requests to delete their data.")


class DeletionRequest(ResponseModel):
    user_id: UUID
    email: str
    requested_at: datetime
    blockers: list[str]


class DeletedUser(ResponseModel):
    id: UUID
    deleted_at: datetime


@register_command(group, "list")
def list_deletion_requests() -> list[DeletionRequest]:
    """List the open requests, oldest first, and what blocks each one."""
    return [
        DeletionRequest(
            user_id=user.id,
            email=user.email,
            requested_at=user.deletion_requested_at,
            blockers=service.list_blockers(user),
        )
        for user in service.list_requesting_users()
    ]


@register_command(group, "complete")
@click.option("--user-id", required=True, type=click.UUID, help="From `deletion list`.")
def complete_deletion(user_id: UUID) -> DeletedUser:
    """Revoke a member's access and erase their personal data. This is irreversible."""
    user = service.lock_deletable_user(user_id)
    redact_audit_records(user.id)
    service.complete_deletion(user)
    return DeletedUser.model_validate(user)


def redact_audit_records(user_id: UUID) -> None:
    invitation_notes = select(Invitation.note).where(Invitation.used_by == user_id)
    db.session.execute(
        update(AuditRecord)
        .where(
            or_(
                AuditRecord.user_id == user_id,
                AuditRecord.arguments["note"].astext.in_(invitation_notes),
            )
        )
        .values(arguments=AuditRecord.arguments.op("-")(array(PERSONAL_ARGUMENT_NAMES)))
    )
