"""A user's request to delete their data."""

from portolan.core.clock import get_now
from portolan.core.events import publish_change
from portolan.mail.service import enqueue_mail
from portolan.users.models import User


def request_deletion(user: User) -> None:
    if user.deletion_requested_at:
        return
    user.deletion_requested_at = get_now()
    enqueue_mail(
        user.email,
        "We received your request to delete your data",
        "We will delete your Portolan data once your accounts are empty and no "
        "transfer is on its way. We keep the financial records of your transactions.\n\n"
        "If you have a wallet, make sure that you have saved its recovery phrase.\n\n"
        "To keep your account, withdraw the request in Settings.",
    )
    publish_change(user.id, "Profile")


def cancel_deletion_request(user: User) -> None:
    user.deletion_requested_at = None
    publish_change(user.id, "Profile")
