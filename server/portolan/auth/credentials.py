"""Changes to a user's password, email and permission to sign in."""

from portolan.auth.access import Principal
from portolan.auth.devices import get_device, revoke_devices
from portolan.auth.hashing import hash_password
from portolan.auth.hold import start_hold
from portolan.auth.models import Device
from portolan.auth.notifications import (
    enqueue_email_change_mails,
    enqueue_password_change_mail,
)
from portolan.auth.schemas import PasswordChangeRequest, PasswordResetRequest
from portolan.auth.service import (
    EmailTakenError,
    authenticate_with_otp,
    find_matching_password_hash,
)
from portolan.auth.sessions import end_user_sessions, start_session
from portolan.auth.tokens import TokenPair
from portolan.core.clock import get_now
from portolan.core.errors import FieldError
from portolan.users.models import User
from portolan.users.service import find_user_by_email, get_user, lock_user


def reset_password(request: PasswordResetRequest) -> TokenPair:
    new_password_hash = hash_password(request.new_password)
    user, device = authenticate_with_otp(request)
    replace_password(user, new_password_hash, device)
    end_user_sessions(user.id)
    start_hold(user)
    return start_session(device)


def change_password(principal: Principal, request: PasswordChangeRequest) -> None:
    """Replace the password, or set the first one of a user who has none."""
    matching_hash = find_matching_password_hash(
        get_user(principal.user_id).email, request.current_password or ""
    )
    new_password_hash = hash_password(request.new_password)
    user = lock_user(principal.user_id)
    if user.has_password and user.password_hash != matching_hash:
        raise FieldError(
            "currentPassword", "password_incorrect", "expected the current password"
        )
    replace_password(user, new_password_hash, get_device(user.id, principal.device_id))
    end_user_sessions(user.id, except_session_id=principal.session_id)


def replace_password(user: User, password_hash: str, current_device: Device) -> None:
    user.password_hash = password_hash
    revoke_devices(user, except_device_id=current_device.id)
    enqueue_password_change_mail(user)


def change_email(user: User, new_email: str) -> None:
    """Replace the email, and revoke everything that the previous mailbox could obtain."""
    if find_user_by_email(new_email):
        raise EmailTakenError
    enqueue_email_change_mails(user.email, new_email)
    user.email = new_email
    user.password_hash = None
    revoke_devices(user)


def suspend_user(user: User) -> None:
    user.suspended_at = user.suspended_at or get_now()
    end_user_sessions(user.id)


def unsuspend_user(user: User) -> None:
    user.suspended_at = None
