"""Sign-up, sign-in and device verification."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from portolan.auth import devices
from portolan.auth.hashing import hash_password, is_password_correct
from portolan.auth.invitations import get_open_invitation
from portolan.auth.models import Device, InvitationStatus
from portolan.auth.otp import consume_otp
from portolan.auth.schemas import OtpSignInRequest, SignInRequest, SignUpRequest
from portolan.auth.sessions import start_session
from portolan.auth.tokens import TokenPair
from portolan.core.database import db
from portolan.core.errors import ApiError, FieldError
from portolan.users.models import User
from portolan.users.service import lock_user


class InvalidCredentialsError(ApiError):
    status_code = 401
    code = "invalid_credentials"

    def __init__(self) -> None:
        super().__init__("email and password do not match a user")


class InvalidOtpError(ApiError):
    status_code = 401
    code = "otp_invalid"

    def __init__(self) -> None:
        super().__init__("otp is incorrect, used, expired or has no attempts left")


class UserSuspendedError(ApiError):
    status_code = 403
    code = "user_suspended"


class EmailTakenError(FieldError):
    def __init__(self) -> None:
        super().__init__("email", "email_taken", "another user has this address")


def sign_up(request: SignUpRequest) -> TokenPair:
    password_hash = hash_password(request.password) if request.password else None
    if request.otp:
        # An invalid invitation must not use one of the code's attempts.
        get_open_invitation(request.invitation_code)
        if not consume_otp(request.email, request.otp):
            raise InvalidOtpError
    invitation = get_open_invitation(request.invitation_code, for_update=True)

    user = insert_user(request) or reclaim_unverified_user(request)
    user.password_hash = password_hash
    user.invitation_id = invitation.id
    invitation.status = InvitationStatus.USED
    invitation.used_by = user.id

    device = devices.create_device(user, request, is_sign_up_device=True)
    if request.otp:
        devices.mark_device_verified(user, device)
    return start_session(device)


def insert_user(request: SignUpRequest) -> User | None:
    """Return None if a user with the email exists."""
    return db.session.scalar(
        insert(User)
        .values(email=request.email, type=request.type, time_zone=request.time_zone)
        .on_conflict_do_nothing(index_elements=[User.email])
        .returning(User)
    )


def reclaim_unverified_user(request: SignUpRequest) -> User:
    """Give the mailbox's owner a user that someone registered without a code."""
    user = lock_user_for_sign_in(request.email) if request.otp else None
    if user is None or user.is_email_verified:
        raise EmailTakenError
    user.type = request.type
    user.time_zone = request.time_zone
    devices.revoke_devices(user)
    return user


def sign_in_with_password(request: SignInRequest) -> TokenPair:
    password_hash = find_matching_password_hash(request.email, request.password)
    if password_hash is None:
        raise InvalidCredentialsError
    user = lock_user_for_sign_in(request.email)
    if user is None or user.password_hash != password_hash:
        raise InvalidCredentialsError
    return start_session(devices.register_device(user, request))


def find_matching_password_hash(email: str, password: str) -> str | None:
    """Return the stored hash if password matches it.

    Call this before any other change. It commits, so that slow hashing holds no
    database connection. The password can change meanwhile, so compare the result with
    the user's hash again under the lock.
    """
    password_hash = db.session.scalar(
        select(User.password_hash).where(User.email == email)
    )
    db.session.commit()
    return password_hash if is_password_correct(password, password_hash) else None


def sign_in_with_otp(request: OtpSignInRequest) -> TokenPair:
    _, device = authenticate_with_otp(request)
    return start_session(device)


def authenticate_with_otp(request: OtpSignInRequest) -> tuple[User, Device]:
    """Return the locked user and the verified device."""
    if not consume_otp(request.email, request.otp):
        raise InvalidOtpError
    user = lock_user_for_sign_in(request.email)
    if user is None:
        raise InvalidOtpError
    device = devices.register_device(user, request)
    if not user.is_email_verified and not device.is_sign_up_device:
        # Whoever signed up has never proven this mailbox and may not be its owner.
        user.password_hash = None
        devices.revoke_devices(user, except_device_id=device.id)
    devices.mark_device_verified(user, device)
    return user, device


def lock_user_for_sign_in(email: str) -> User | None:
    # Locking by email finds no row if a concurrent email change commits first.
    user = db.session.scalar(
        select(User)
        .where(User.email == email)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    if user and user.suspended_at:
        raise UserSuspendedError(f"user_id={user.id} is suspended")
    return user


def verify_device(user: User, device_id: UUID, otp: str) -> None:
    # The app answers a 401 with a token refresh, so this is a field error.
    if not consume_otp(user.email, otp):
        raise FieldError("otp", InvalidOtpError.code, "expected the current code")
    lock_user(user.id)
    devices.mark_device_verified(user, devices.get_device(user.id, device_id))
