"""One-time codes, which prove access to a mailbox."""

import secrets
from datetime import timedelta

from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert

from portolan.auth.hashing import hash_password, is_password_correct
from portolan.auth.invitations import get_open_invitation
from portolan.auth.models import OneTimeCode
from portolan.auth.notifications import enqueue_otp_mail
from portolan.core.clock import get_now
from portolan.core.database import db
from portolan.users.service import find_user_by_email

OTP_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5


def issue_otp(email: str, invitation_code: str | None = None) -> None:
    """Mail a code to a member or an invitee, and replace any earlier code."""
    otp = f"{secrets.randbelow(1_000_000):06}"
    # Hashing comes first, so that an unknown email takes the same time.
    code_hash = hash_password(otp)
    if invitation_code is not None:
        get_open_invitation(invitation_code)
    elif find_user_by_email(email) is None:
        return
    values = {
        "code_hash": code_hash,
        "attempt_count": 0,
        "expires_at": get_now() + OTP_LIFETIME,
    }
    db.session.execute(
        insert(OneTimeCode)
        .values(email=email, **values)
        .on_conflict_do_update(index_elements=[OneTimeCode.email], set_=values)
    )
    enqueue_otp_mail(email, otp, OTP_LIFETIME)


def consume_otp(email: str, otp: str) -> bool:
    """Delete the current code of email and return True, if otp matches it.

    Call this before any other change. It commits the attempt, which must count even
    though a wrong otp fails the request.
    """
    code_hash = db.session.scalar(
        update(OneTimeCode)
        .where(
            OneTimeCode.email == email,
            OneTimeCode.expires_at > get_now(),
            OneTimeCode.attempt_count < MAX_ATTEMPT_COUNT,
        )
        .values(attempt_count=OneTimeCode.attempt_count + 1)
        .returning(OneTimeCode.code_hash)
    )
    db.session.commit()
    if not is_password_correct(otp, code_hash):
        return False
    # Of several concurrent requests with the correct otp, only one deletes the row.
    deleted_email = db.session.scalar(
        delete(OneTimeCode)
        .where(OneTimeCode.email == email, OneTimeCode.code_hash == code_hash)
        .returning(OneTimeCode.email)
    )
    return deleted_email is not None


def delete_expired_otps() -> None:
    db.session.execute(delete(OneTimeCode).where(OneTimeCode.expires_at <= get_now()))
