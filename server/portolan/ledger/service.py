"""The only module that writes balances."""

from datetime import date
from decimal import Decimal
from uuid import UUID, uuid4

from sqlalchemy import (
    ScalarSelect,
    Select,
    SQLColumnExpression,
    and_,
    bindparam,
    select,
)

from portolan.assets.models import Asset
from portolan.core.clock import get_now
from portolan.core.database import db
from portolan.core.errors import NotFoundError
from portolan.core.money import ZERO
from portolan.ledger.models import (
    AccountKind,
    AccountStatus,
    EntryType,
    LedgerAccount,
    LedgerEntry,
)
from portolan.ledger.posting_query import POST_ENTRIES
from portolan.users.models import User

IS_OPEN_ACCOUNT = and_(
    LedgerAccount.user_id == bindparam("user_id"),
    LedgerAccount.status != AccountStatus.CLOSED,
)
SELECT_OPEN_ACCOUNTS = (
    select(LedgerAccount).where(IS_OPEN_ACCOUNT).order_by(LedgerAccount.asset_id)
)


def open_ledger_account(
    user_id: UUID, kind: AccountKind, asset: Asset
) -> LedgerAccount:
    account = LedgerAccount(
        user_id=user_id, kind=kind, asset=asset, balance=asset.round_amount(ZERO)
    )
    db.session.add(account)
    db.session.flush()
    return account


def get_ledger_account(user_id: UUID, account_id: UUID) -> LedgerAccount:
    account = db.session.get(LedgerAccount, account_id)
    if account is None or account.user_id != user_id:
        raise NotFoundError("account", account_id)
    return account


def get_open_accounts(user_id: UUID) -> dict[str, LedgerAccount]:
    """Return the user's active and frozen accounts by asset ID."""
    accounts = db.session.scalars(SELECT_OPEN_ACCOUNTS, {"user_id": user_id})
    return {account.asset_id: account for account in accounts}


def post_ledger_entries(
    user: User,
    account_id: UUID,
    entry_type: EntryType,
    amount: Decimal,
    fee: Decimal = ZERO,
    transaction_id: UUID | None = None,
    statement: Select[int] = POST_ENTRIES,
) -> None:
    """Change the account's balance by amount - fee. The caller holds the user's lock.

    amount is negative for a debit. statement is POST_ENTRIES, to which the caller can add
    writes that depend on the new entries.
    """
    parameters = {
        "posting_id": uuid4(),
        "transaction_id": transaction_id,
        "account_id": account_id,
        "entry_type": entry_type,
        "amount": amount,
        "fee": fee,
        "current_date": user.get_current_date(),
        "current_time": get_now(),
    }
    # one() raises if account_id does not exist.
    db.session.execute(statement, parameters).one()
    account_key = db.session.identity_key(LedgerAccount, account_id)
    if loaded_account := db.session.identity_map.get(account_key):
        db.session.expire(loaded_account, ["balance", "last_booking_date"])


def select_closing_balance(
    account_id: SQLColumnExpression[UUID] | UUID,
    booking_date: SQLColumnExpression[date] | date,
) -> ScalarSelect[Decimal | None]:
    """Select the balance at the end of booking_date, or NULL before the first entry."""
    return (
        select(LedgerEntry.balance)
        .where(
            LedgerEntry.account_id == account_id,
            LedgerEntry.booking_date <= booking_date,
        )
        .order_by(LedgerEntry.booking_date.desc(), LedgerEntry.id.desc())
        .limit(1)
        .correlate_except(LedgerEntry)
        .scalar_subquery()
    )
