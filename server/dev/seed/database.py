"""Fills a new database."""

from datetime import timedelta

import time_machine
from flask import current_app

from dev.sandbox.service import Sandbox
from dev.seed import members
from dev.seed.history import HISTORY_DAY_COUNT, SampleHistory
from dev.seed.logins import LOGINS
from dev.seed.sample_data import PENDING_IDENTITY
from dev.seed.tasks import process_pending_work, refresh_market_data
from portolan.auth.invitations import create_invitation, revoke_invitation
from portolan.core.clock import get_now
from portolan.users.models import UserType


def seed_database(sandbox: Sandbox, *, has_sample_members: bool) -> None:
    current_app.extensions["mail"].suppress = True
    if has_sample_members:
        seed_history(sandbox)
        user, _ = members.sign_up_member(LOGINS.pending.email, UserType.BUSINESS)
        sandbox.hold_record(members.submit_identity(user, PENDING_IDENTITY))
        revoke_invitation(create_invitation(LOGINS.revoked_invitation_code).id)
    process_pending_work(sandbox)


def seed_history(sandbox: Sandbox) -> None:
    now = get_now()
    with time_machine.travel(now - timedelta(days=HISTORY_DAY_COUNT)) as clock:
        refresh_market_data(sandbox)
        history = SampleHistory(sandbox)
        for days_ago in reversed(range(HISTORY_DAY_COUNT)):
            minutes_ago = history.random.randrange(5, 180)
            clock.move_to(now - timedelta(days=days_ago, minutes=minutes_ago))
            refresh_market_data(sandbox)
            history.add_day(days_ago)
