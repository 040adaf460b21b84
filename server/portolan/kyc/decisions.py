"""Sends identity checks to the partner and records their results."""

from base64 import b64encode
from uuid import UUID

from portolan.accounts.opening import request_missing_accounts
from portolan.core.clock import get_now
from portolan.core.database import db
from portolan.core.events import publish_change
from portolan.kyc.models import KycSubmission, SubmissionPurpose
from portolan.kyc.photos import read_photo
from portolan.outbox.service import register_handler
from portolan.partners.http import PartnerRejectedError
from portolan.partners.registry import get_partners
from portolan.partners.verification import (
    Verification,
    VerificationRequest,
    VerificationStatus,
)
from portolan.users.models import KycStatus, User
from portolan.users.service import lock_user


def find_pending_submission(key: UUID) -> KycSubmission | None:
    submission = db.session.get(KycSubmission, key)
    return submission if submission and submission.status is KycStatus.PENDING else None


@register_handler
def dispatch_verification(key: UUID) -> None:
    submission = find_pending_submission(key)
    if submission is None:
        return
    request = VerificationRequest(
        email=submission.email,
        legal_name=submission.legal_name,
        date_of_birth=submission.date_of_birth,
        country=submission.country,
        city=submission.city,
        address_line=submission.address_line,
        company_name=submission.company_name,
        registration_number=submission.registration_number,
        photo_base64=b64encode(read_photo(submission.photo_ref)).decode(),
    )
    try:
        verification = get_partners().verification.create_verification(key, request)
    except PartnerRejectedError as error:
        verification = Verification(
            key=key, status=VerificationStatus.REJECTED, reason=error.reason
        )
    apply_partner_state(submission.user_id, verification)


@register_handler
def sync_verification(key: UUID) -> None:
    """Read the partner's current state of a pending submission."""
    if submission := find_pending_submission(key):
        verification = get_partners().verification.get_verification(key)
        apply_partner_state(submission.user_id, verification)


def apply_partner_state(user_id: UUID, verification: Verification) -> None:
    user = lock_user(user_id)
    # Only a pending submission changes, so an older read cannot undo a decision.
    submission = find_pending_submission(verification.key)
    if submission is None:
        return
    submission.is_dispatched = True
    status = KycStatus(verification.status)
    if status is not KycStatus.PENDING:
        record_decision(user, submission, status, verification.reason)


def record_decision(
    user: User, submission: KycSubmission, status: KycStatus, reason: str | None
) -> None:
    submission.status = status
    submission.reason = reason if status is KycStatus.REJECTED else None
    submission.decided_at = get_now()
    if submission.purpose is SubmissionPurpose.ONBOARDING:
        user.kyc_status = submission.status
        user.kyc_reason = submission.reason
        request_missing_accounts(user)
        publish_change(user.id, "Profile")
