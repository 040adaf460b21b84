from uuid import UUID

import click
from flask.cli import AppGroup

from portolan.accounts import senders
from portolan.accounts.service import set_account_status
from portolan.core.schemas import Amount, ResponseModel
from portolan.ledger.models import AccountStatus
from portolan.ledger.service import get_open_accounts
from portolan.ops.command import email_option, register_command
from portolan.users.models import User
from portolan.users.service import get_user_by_email, lock_user_by_email

group = AppGroup("account", help="Members' accounts.")
sender_group = AppGroup("sender", help="Third parties that may pay a member by SWIFT.")
currency_option = click.option(
    "--currency", required=True, help="For example EUR or USDC:base."
)


class AccountState(ResponseModel):
    id: UUID
    asset_id: str
    status: AccountStatus
    balance: Amount


class SenderList(ResponseModel):
    names: list[str]


@register_command(group, "list")
@email_option
def list_accounts(email: str) -> list[AccountState]:
    """List a member's fiat, wallet and vault balances."""
    accounts = get_open_accounts(get_user_by_email(email).id)
    return [AccountState.model_validate(account) for account in accounts.values()]


@register_command(group, "freeze")
@email_option
@currency_option
def freeze_account(email: str, currency: str) -> AccountState:
    """Block outgoing money. The account still receives and shows its balance."""
    return change_status(email, currency, AccountStatus.FROZEN)


@register_command(group, "unfreeze")
@email_option
@currency_option
def unfreeze_account(email: str, currency: str) -> AccountState:
    """Allow outgoing money again."""
    return change_status(email, currency, AccountStatus.ACTIVE)


def change_status(email: str, currency: str, status: AccountStatus) -> AccountState:
    user = lock_user_by_email(email)
    return AccountState.model_validate(set_account_status(user, currency, status))


@register_command(sender_group, "permit")
@email_option
@click.option("--name", required=True, help="The sender's name as its bank states it.")
def permit_sender(email: str, name: str) -> SenderList:
    """Credit future transfers from a sender instead of returning them."""
    user = get_user_by_email(email)
    senders.permit_sender(user, name)
    return describe_senders(user)


@register_command(sender_group, "remove")
@email_option
@click.option("--name", required=True)
def remove_sender(email: str, name: str) -> SenderList:
    """Return future transfers from a sender."""
    user = get_user_by_email(email)
    senders.remove_sender(user, name)
    return describe_senders(user)


@register_command(sender_group, "list")
@email_option
def list_senders(email: str) -> SenderList:
    """List a member's permitted senders."""
    return describe_senders(get_user_by_email(email))


def describe_senders(user: User) -> SenderList:
    return SenderList(
        names=[sender.name for sender in senders.list_permitted_senders(user)]
    )
