"""The period in which fiat cannot go to a new or edited recipient."""

from datetime import timedelta

from portolan.core.clock import get_now
from portolan.core.events import publish_change
from portolan.users.models import User

HOLD_DURATION = timedelta(hours=24)


def start_hold(user: User) -> None:
    now = get_now()
    # An active hold keeps its start. Otherwise a second device would release the
    # recipients that the first one added.
    if user.active_hold_ends_at is None:
        user.hold_started_at = now
    user.hold_ends_at = now + HOLD_DURATION
    publish_change(user.id, "Profile")


def clear_hold(user: User) -> None:
    user.hold_started_at = None
    user.hold_ends_at = None
    publish_change(user.id, "Profile")
