from datetime import datetime, timedelta
from uuid import UUID

import click
from flask.cli import AppGroup

from portolan.auth import invitations
from portolan.auth.models import InvitationStatus
from portolan.core.schemas import ResponseModel
from portolan.ops.command import register_command

group = AppGroup("invitation", help="Invitation codes.")


class InvitationSummary(ResponseModel):
    id: UUID
    status: InvitationStatus
    note: str | None
    expires_at: datetime
    used_by: UUID | None


class CreatedInvitation(ResponseModel):
    code: str
    id: UUID
    expires_at: datetime


@register_command(group, "create")
@click.option(
    "--valid-days",
    type=click.IntRange(1, 365),
    default=invitations.DEFAULT_LIFETIME.days,
    show_default=True,
)
@click.option("--note", help="For example the invitee's name.")
def create_invitation(valid_days: int, note: str | None) -> CreatedInvitation:
    """Create an invitation. Its code is printed only once."""
    code = invitations.generate_invitation_code()
    invitation = invitations.create_invitation(code, timedelta(days=valid_days), note)
    return CreatedInvitation(
        code=code, id=invitation.id, expires_at=invitation.expires_at
    )


@register_command(group, "list")
@click.option("--status", type=click.Choice(InvitationStatus, case_sensitive=False))
def list_invitations(status: InvitationStatus | None) -> list[InvitationSummary]:
    """List invitations, oldest first."""
    return [
        InvitationSummary.model_validate(invitation)
        for invitation in invitations.list_invitations(status)
    ]


@register_command(group, "revoke")
@click.option("--id", "invitation_id", type=click.UUID)
@click.option("--code")
def revoke_invitation(
    invitation_id: UUID | None, code: str | None
) -> InvitationSummary:
    """Revoke an unused invitation, by its ID or its code."""
    if code and not invitation_id:
        invitation_id = invitations.get_open_invitation(code).id
    elif code or not invitation_id:
        raise click.UsageError("expected exactly one of --id and --code")
    return InvitationSummary.model_validate(
        invitations.revoke_invitation(invitation_id)
    )
