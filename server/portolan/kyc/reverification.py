"""An email change by operations, which needs a second identity check."""

from datetime import timedelta

from portolan.auth.credentials import change_email
from portolan.core.clock import get_now
from portolan.core.errors import ApiError
from portolan.kyc import service
from portolan.kyc.models import KycSubmission, SubmissionPurpose
from portolan.kyc.schemas import IdentityDetails
from portolan.users.models import KycStatus, User
from portolan.users.service import lock_user

REVERIFICATION_LIFETIME = timedelta(days=7)


class ReverificationRequiredError(ApiError):
    code = "reverification_required"


def submit_reverification(user: User, upload: bytes) -> KycSubmission:
    """Ask the partner to check a new ID photo against the user's recorded identity."""
    details = IdentityDetails.model_validate(
        service.get_onboarding_submission(user), from_attributes=True
    )
    submission = service.prepare_submission(
        user, SubmissionPurpose.EMAIL_CHANGE, details, upload
    )
    lock_user(user.id)
    service.add_submission(submission)
    return submission


def change_email_after_reverification(user: User, new_email: str) -> None:
    submission = service.find_current_submission(
        user.id, SubmissionPurpose.EMAIL_CHANGE
    )
    if (
        submission is None
        or submission.status is not KycStatus.VERIFIED
        or submission.created_at < get_now() - REVERIFICATION_LIFETIME
    ):
        raise ReverificationRequiredError(
            f"user_id={user.id} has no unused, successful re-verification "
            f"from the last {REVERIFICATION_LIFETIME.days} days"
        )
    change_email(user, new_email)
    submission.is_current = False
