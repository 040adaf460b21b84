"""The emails about sign-in and account security."""

from datetime import timedelta
from zoneinfo import ZoneInfo

from portolan.auth.models import Device
from portolan.mail.service import enqueue_mail
from portolan.users.models import User

RECOVERY_ADVICE = (
    "If this wasn't you, reset your password from the app's sign-in screen now. "
    "That signs out every other device."
)


def enqueue_otp_mail(email: str, otp: str, lifetime: timedelta) -> None:
    enqueue_mail(
        email,
        "Your Portolan code",
        f"Your code is {otp}.\n\n"
        f"It works once and expires in {lifetime // timedelta(minutes=1)} minutes. "
        "Enter it only in the Portolan app. We will never ask you for it.\n\n"
        "If you didn't ask for a code, you can ignore this email.",
    )


def enqueue_new_device_mail(user: User, device: Device) -> None:
    local_time = device.created_at.astimezone(ZoneInfo(user.time_zone))
    enqueue_mail(
        user.email,
        "A new device signed in to Portolan",
        "A new device signed in to your Portolan account.\n\n"
        f"Device: {device.name or 'Unnamed device'}\n"
        f"Time: {local_time:%d %B %Y, %H:%M} ({user.time_zone})\n\n"
        f"{RECOVERY_ADVICE}",
    )


def enqueue_password_change_mail(user: User) -> None:
    enqueue_mail(
        user.email,
        "Your Portolan password was changed",
        "Your password was changed, and your other devices were signed out.\n\n"
        f"{RECOVERY_ADVICE}",
    )


def enqueue_email_change_mails(previous_email: str, new_email: str) -> None:
    subject = "Your Portolan email address was changed"
    # The previous mailbox may be compromised, so its mail omits new_email.
    enqueue_mail(
        previous_email,
        subject,
        "This address no longer signs in to your Portolan account.\n\n"
        "If you didn't ask for this change, reply to this email now.",
    )
    enqueue_mail(
        new_email,
        subject,
        "This is now the address of your Portolan account.\n\n"
        "We signed out your devices and removed your password. Sign in with a "
        "one-time code, then choose a new password in Settings.",
    )
