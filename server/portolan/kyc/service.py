"""Creates identity checks, and lets operations review them."""

from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import select

from portolan.core.database import db
from portolan.core.errors import (
    ApiError,
    NotFoundError,
    ValidationFailedError,
)
from portolan.core.events import publish_change
from portolan.kyc.decisions import dispatch_verification, record_decision
from portolan.kyc.models import KycSubmission, SubmissionPurpose
from portolan.kyc.photos import sanitize_photo, write_photo
from portolan.kyc.schemas import IdentityDetails
from portolan.outbox.service import enqueue_message
from portolan.users.models import KycStatus, User, UserType
from portolan.users.service import lock_user


class AlreadySubmittedError(ApiError):
    status_code = 409
    code = "kyc_already_submitted"


def submit_verification(
    user: User, details: IdentityDetails, upload: bytes
) -> KycSubmission:
    check_submission_allowed(user)
    check_company_details(user, details)
    submission = prepare_submission(user, SubmissionPurpose.ONBOARDING, details, upload)

    check_submission_allowed(lock_user(user.id))
    add_submission(submission)
    user.kyc_status = KycStatus.PENDING
    user.kyc_reason = None
    user.legal_name = submission.legal_name
    user.company_name = submission.company_name
    user.country = submission.country
    user.city = submission.city
    user.address_line = submission.address_line
    publish_change(user.id, "Profile")
    return submission


def check_submission_allowed(user: User) -> None:
    if user.kyc_status not in (KycStatus.NONE, KycStatus.REJECTED):
        raise AlreadySubmittedError(
            f"user_id={user.id} has kyc_status={user.kyc_status}"
        )


def check_company_details(user: User, details: IdentityDetails) -> None:
    values = {
        "companyName": details.company_name,
        "registrationNumber": details.registration_number,
    }
    missing_fields = {name: "required" for name, value in values.items() if not value}
    if user.type is UserType.BUSINESS and missing_fields:
        raise ValidationFailedError(
            f"type=business requires {' and '.join(missing_fields)}", missing_fields
        )


def prepare_submission(
    user: User, purpose: SubmissionPurpose, details: IdentityDetails, upload: bytes
) -> KycSubmission:
    """Store the photo and return an unsaved submission. Call this before lock_user."""
    is_business = user.type is UserType.BUSINESS
    submission = KycSubmission(
        id=uuid4(),
        user_id=user.id,
        purpose=purpose,
        email=user.email,
        legal_name=details.legal_name,
        date_of_birth=details.date_of_birth,
        country=details.country,
        city=details.city,
        address_line=details.address_line,
        company_name=details.company_name if is_business else None,
        registration_number=details.registration_number if is_business else None,
    )
    write_photo(submission.photo_ref, sanitize_photo(upload))
    return submission


def add_submission(submission: KycSubmission) -> None:
    if previous := find_current_submission(submission.user_id, submission.purpose):
        previous.is_current = False
        db.session.flush()
    db.session.add(submission)
    db.session.flush()
    enqueue_message(dispatch_verification, submission.id)


def find_current_submission(
    user_id: UUID, purpose: SubmissionPurpose
) -> KycSubmission | None:
    return db.session.scalar(
        select(KycSubmission).where(
            KycSubmission.user_id == user_id,
            KycSubmission.purpose == purpose,
            KycSubmission.is_current,
        )
    )


def get_onboarding_submission(user: User) -> KycSubmission:
    submission = find_current_submission(user.id, SubmissionPurpose.ONBOARDING)
    if submission is None:
        raise NotFoundError("verification of user", user.email)
    return submission


def list_current_submissions(status: KycStatus) -> Sequence[KycSubmission]:
    return db.session.scalars(
        select(KycSubmission)
        .where(KycSubmission.status == status, KycSubmission.is_current)
        .order_by(KycSubmission.created_at)
    ).all()


def review_verification(
    user_id: UUID, status: KycStatus, reason: str | None = None
) -> KycSubmission:
    """Record a decision by operations, which overrides the partner's."""
    user = lock_user(user_id)
    submission = get_onboarding_submission(user)
    record_decision(user, submission, status, reason)
    return submission
