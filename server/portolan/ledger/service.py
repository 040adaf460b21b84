"""The only module that writes balances."""

from datetime import date
from decimal import Decimal
from uuid import UUID, uuid4

from sqlalchemy import (
    ScalarSelect,
    SQLColumnExpression,
    bindparam,
    func,
    insert,
    select,
    update,
)

from portolan.assets.models import Asset
from portolan.core.database import db
from portolan.core.errors import NotFoundError
from portolan.core.money import ZERO
from portolan.ledger.models import (
    AccountKind,
    AccountStatus,
    EntryType,
    LedgerAccount,
    LedgerEntry,
    SystemAccount,
)
from portolan.users.models import User

# greatest() keeps an account's booking dates in entry order when server clocks differ.
UPDATE_BALANCE = (
    update(LedgerAccount)
    .where(LedgerAccount.id == bindparam("account_id"))
    .values(
        balance=LedgerAccount.balance + bindparam("amount"),
        last_booking_date=func.greatest(
            LedgerAccount.last_booking_date, bindparam("current_date")
        ),
    )
    .returning(LedgerAccount)
    .execution_options(synchronize_session=False, populate_existing=True)
)
# RETURNING makes SQLAlchemy send all rows in one statement, which the balance trigger needs.
INSERT_ENTRIES = (
    insert(LedgerEntry).returning(LedgerEntry.id).execution_options(dml_strategy="raw")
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
    accounts = db.session.scalars(
        select(LedgerAccount)
        .where(
            LedgerAccount.user_id == user_id,
            LedgerAccount.status != AccountStatus.CLOSED,
        )
        .order_by(LedgerAccount.asset_id)
    )
    return {account.asset_id: account for account in accounts}


def post_ledger_entries(
    user: User,
    account_id: UUID,
    entry_type: EntryType,
    amount: Decimal,
    fee: Decimal = ZERO,
    transaction_id: UUID | None = None,
) -> UUID:
    """Change the account's balance by amount - fee, and return the posting ID.

    amount is negative for a debit. The caller holds the user's lock.
    """
    balance_change = amount - fee
    account = db.session.scalars(
        UPDATE_BALANCE,
        {
            "account_id": account_id,
            "amount": balance_change,
            "current_date": user.get_current_date(),
        },
    ).one()
    posting_id = uuid4()
    empty_entry = {
        "posting_id": posting_id,
        "transaction_id": transaction_id,
        "type": entry_type,
        "asset_id": account.asset_id,
        "booking_date": account.last_booking_date,
        "account_id": None,
        "system_account": None,
        "fee": ZERO,
        "balance": None,
    }
    entries = [
        empty_entry
        | {
            "account_id": account_id,
            "amount": balance_change,
            "fee": fee,
            "balance": account.balance,
        },
        empty_entry | {"system_account": SystemAccount.CLEARING, "amount": -amount},
    ]
    if fee:
        entries.append(
            empty_entry | {"system_account": SystemAccount.FEES, "amount": fee}
        )
    db.session.execute(INSERT_ENTRIES, entries)
    return posting_id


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
