from datetime import datetime

import click
from flask.cli import AppGroup

from portolan.auth import credentials
from portolan.auth.hold import clear_hold
from portolan.kyc.reverification import change_email_after_reverification
from portolan.ops.command import email_option, register_command
from portolan.profile.schemas import UserSummary
from portolan.users.schemas import parse_email
from portolan.users.service import get_user_by_email, lock_user_by_email

group = AppGroup("user", help="Members and their access.")


class UserDetails(UserSummary):
    suspended_at: datetime | None


@register_command(group, "show")
@email_option
def show_user(email: str) -> UserDetails:
    """Show a member's profile, hold and suspension."""
    return UserDetails.model_validate(get_user_by_email(email))


@register_command(group, "suspend")
@email_option
def suspend_user(email: str) -> UserDetails:
    """Sign a member out everywhere and refuse further sign-ins."""
    user = lock_user_by_email(email)
    credentials.suspend_user(user)
    return UserDetails.model_validate(user)


@register_command(group, "unsuspend")
@email_option
def unsuspend_user(email: str) -> UserDetails:
    """Allow a suspended member to sign in again."""
    user = lock_user_by_email(email)
    credentials.unsuspend_user(user)
    return UserDetails.model_validate(user)


@register_command(group, "lift-hold")
@email_option
def lift_hold(email: str) -> UserDetails:
    """End the 24-hour hold on new and edited recipients."""
    user = lock_user_by_email(email)
    clear_hold(user)
    return UserDetails.model_validate(user)


@register_command(group, "change-email")
@email_option
@click.option("--new-email", required=True, type=parse_email, metavar="EMAIL")
def change_email(email: str, new_email: str) -> UserDetails:
    """Change a member's email, after `verification repeat` has succeeded."""
    user = lock_user_by_email(email)
    change_email_after_reverification(user, new_email)
    return UserDetails.model_validate(user)
