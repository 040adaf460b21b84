"""One statement that updates a balance and inserts the entries of a posting.

The trigger that checks a posting's sum needs all its entries in one statement.
"""

from decimal import Decimal
from typing import Any

from sqlalchemy import (
    ColumnElement,
    DateTime,
    Numeric,
    Select,
    Uuid,
    bindparam,
    func,
    insert,
    literal,
    null,
    select,
    union_all,
    update,
)
from sqlalchemy.orm import aliased

from portolan.ledger.models import LedgerAccount, LedgerEntry, SystemAccount

AMOUNT: ColumnElement[Decimal] = bindparam("amount", type_=Numeric)
FEE: ColumnElement[Decimal] = bindparam("fee", type_=Numeric)

UPDATED_ACCOUNT = (
    update(LedgerAccount)
    .where(LedgerAccount.id == bindparam("account_id"))
    .values(
        balance=LedgerAccount.balance + AMOUNT - FEE,
        # Keeps an account's booking dates in entry order when server clocks differ.
        last_booking_date=func.greatest(
            LedgerAccount.last_booking_date, bindparam("current_date")
        ),
    )
    .returning(
        LedgerAccount.id,
        LedgerAccount.asset_id,
        LedgerAccount.balance,
        LedgerAccount.last_booking_date,
    )
    .cte("account")
)
SELECT_SHARED_COLUMNS = select(
    bindparam("posting_id", type_=Uuid).label("posting_id"),
    bindparam("transaction_id", type_=Uuid).label("transaction_id"),
    bindparam("entry_type", type_=LedgerEntry.type.type).label("type"),
    bindparam("current_time", type_=DateTime(timezone=True)).label("created_at"),
    UPDATED_ACCOUNT.c.asset_id,
    UPDATED_ACCOUNT.c.last_booking_date.label("booking_date"),
)
SELECT_ACCOUNT_ENTRY = SELECT_SHARED_COLUMNS.add_columns(
    UPDATED_ACCOUNT.c.id.label("account_id"),
    null().label("system_account"),
    (AMOUNT - FEE).label("amount"),
    FEE.label("fee"),
    UPDATED_ACCOUNT.c.balance,
)


def select_system_entry(
    system_account: SystemAccount, amount: ColumnElement[Decimal]
) -> Select[*tuple[Any, ...]]:
    return SELECT_SHARED_COLUMNS.add_columns(
        null().label("account_id"),
        literal(system_account.value).label("system_account"),
        amount.label("amount"),
        literal(0).label("fee"),
        null().label("balance"),
    )


SELECT_ENTRIES = union_all(
    SELECT_ACCOUNT_ENTRY,
    select_system_entry(SystemAccount.CLEARING, -AMOUNT),
    select_system_entry(SystemAccount.FEES, FEE).where(FEE != 0),
)
INSERTED_ENTRY = aliased(
    LedgerEntry,
    insert(LedgerEntry)
    .from_select(SELECT_ENTRIES.selected_columns.keys(), SELECT_ENTRIES)
    .returning(LedgerEntry)
    .cte("entry"),
)
POST_ENTRIES = select(INSERTED_ENTRY.id).where(INSERTED_ENTRY.account_id.is_not(None))
