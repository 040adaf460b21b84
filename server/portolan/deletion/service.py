"""Completes a request to delete a user's data. docs/security.md lists what remains."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from portolan.core.clock import get_now
from portolan.core.database import db
from portolan.core.errors import ApiError, NotFoundError
from portolan.deletion.erasure import erase_personal_data
from portolan.ledger.models import AccountKind, AccountStatus
from portolan.ledger.service import get_open_accounts
from portolan.mail.service import enqueue_mail
from portolan.statements.models import Statement, StatementStatus
from portolan.transactions.models import Transaction
from portolan.users.models import User
from portolan.users.service import lock_user
from portolan.wallets.service import remove_wallet


class DeletionBlockedError(ApiError):
    code = "deletion_blocked"


def list_requesting_users() -> Sequence[User]:
    return db.session.scalars(
        select(User)
        .where(User.deletion_requested_at.is_not(None), User.deleted_at.is_(None))
        .order_by(User.deletion_requested_at)
    ).all()


def list_blockers(user: User) -> list[str]:
    """Wallet and vault balances block nothing, because the user keeps the key."""
    blockers = []
    for asset_id, account in get_open_accounts(user.id).items():
        if account.kind is AccountKind.FIAT and account.balance:
            blockers.append(f"{asset_id} has balance={account.balance:f}")
        if account.status is AccountStatus.FROZEN:
            blockers.append(f"{asset_id} is frozen")
    transaction_ids = db.session.scalars(
        select(Transaction.id).where(
            Transaction.user_id == user.id, Transaction.is_pending
        )
    )
    blockers += [f"transaction_id={item} is open" for item in transaction_ids]
    # A worker could store the file after the user's files are deleted.
    statement_ids = db.session.scalars(
        select(Statement.id).filter_by(user_id=user.id, status=StatementStatus.PENDING)
    )
    return blockers + [f"statement_id={item} is pending" for item in statement_ids]


def lock_deletable_user(user_id: UUID) -> User:
    if db.session.get(User, user_id) is None:
        raise NotFoundError("user", user_id)
    user = lock_user(user_id)
    if user.deletion_requested_at is None or user.deleted_at:
        raise NotFoundError("open deletion request of user", user_id)
    if blockers := list_blockers(user):
        raise DeletionBlockedError("; ".join(blockers))
    return user


def complete_deletion(user: User) -> None:
    """user comes from lock_deletable_user."""
    enqueue_mail(
        user.email,
        "Your Portolan data was deleted",
        "We closed your accounts and deleted your personal data. We keep only the "
        "financial records of your transactions.\n\n"
        "Money that is sent to your accounts from now on goes back to its sender. "
        "If you have a wallet, its recovery phrase still gives you access to it.",
    )
    remove_wallet(user.id)
    for account in get_open_accounts(user.id).values():
        account.status = AccountStatus.CLOSED
    erase_personal_data(user)
    user.deleted_at = get_now()
