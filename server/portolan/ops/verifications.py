from datetime import date, datetime
from pathlib import Path
from uuid import UUID

import click
from flask.cli import AppGroup

from portolan.core.schemas import ResponseModel
from portolan.kyc import service
from portolan.kyc.models import SubmissionPurpose
from portolan.kyc.photos import read_photo
from portolan.kyc.reverification import submit_reverification
from portolan.ops.command import email_option, register_command
from portolan.users.models import KycStatus
from portolan.users.service import get_user_by_email

group = AppGroup("verification", help="Identity checks.")


class SubmissionSummary(ResponseModel):
    id: UUID
    email: str
    purpose: SubmissionPurpose
    status: KycStatus
    reason: str | None
    created_at: datetime
    decided_at: datetime | None
    legal_name: str
    date_of_birth: date
    country: str
    city: str
    address_line: str
    company_name: str | None
    registration_number: str | None


@register_command(group, "list")
@click.option(
    "--status",
    type=click.Choice(["pending", "verified", "rejected"]),
    default="pending",
    show_default=True,
)
def list_submissions(status: str) -> list[SubmissionSummary]:
    """List each member's latest checks, oldest first."""
    return [
        SubmissionSummary.model_validate(submission)
        for submission in service.list_current_submissions(KycStatus(status))
    ]


@register_command(group, "show")
@email_option
@click.option(
    "--photo-output",
    type=click.Path(dir_okay=False, writable=True, path_type=Path),
    help="Write the decrypted ID photo to this JPEG file.",
)
def show_submission(email: str, photo_output: Path | None) -> SubmissionSummary:
    """Show the details that a member submitted."""
    submission = service.get_onboarding_submission(get_user_by_email(email))
    if photo_output:
        photo_output.touch(mode=0o600)
        photo_output.write_bytes(read_photo(submission.photo_ref))
    return SubmissionSummary.model_validate(submission)


@register_command(group, "review")
@email_option
@click.option("--status", required=True, type=click.Choice(["verified", "rejected"]))
@click.option("--reason", help="Required for a rejection. The member reads it.")
def review_submission(email: str, status: str, reason: str | None) -> SubmissionSummary:
    """Verify or reject a member, whatever the partner decides."""
    if status == KycStatus.REJECTED and not reason:
        raise click.UsageError("--status rejected requires --reason")
    user = get_user_by_email(email)
    return SubmissionSummary.model_validate(
        service.review_verification(user.id, KycStatus(status), reason)
    )


@register_command(group, "repeat")
@email_option
@click.option(
    "--photo",
    required=True,
    type=click.Path(exists=True, dir_okay=False, path_type=Path),
    help="A new ID photo from the member.",
)
def repeat_verification(email: str, photo: Path) -> SubmissionSummary:
    """Check a member's identity again, which an email change requires."""
    return SubmissionSummary.model_validate(
        submit_reverification(get_user_by_email(email), photo.read_bytes())
    )
