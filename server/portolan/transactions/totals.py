"""Maintains daily_totals, so that the Activity summary does not read every posting."""

from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Insert,
    Integer,
    Select,
    bindparam,
    case,
    func,
    select,
)
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import aliased

from portolan.core.database import db
from portolan.ledger.models import EntryType, LedgerEntry
from portolan.ledger.posting_query import INSERTED_ENTRY, POST_ENTRIES
from portolan.transactions.models import DailyTotal, Direction, Transaction

SUM_NAMES = ("money_in", "money_out", "conversion_cost")


def build_conversion_cost_column(
    entry: type[LedgerEntry] = LedgerEntry,
) -> ColumnElement[Decimal]:
    """Return a ledger entry's conversion cost, which a reversal or refund negates."""
    refunded = aliased(Transaction)
    refunded_cost = select(refunded.conversion_cost).where(
        refunded.id == Transaction.related_transaction_id
    )
    return case(
        (entry.type == EntryType.DEBIT, Transaction.conversion_cost),
        (entry.type == EntryType.REVERSAL, -Transaction.conversion_cost),
        (entry.type == EntryType.REFUND, -refunded_cost.scalar_subquery()),
        else_=0,
    )


def select_entry_totals(
    entry: type[LedgerEntry] = LedgerEntry, sign: ColumnElement[int] | int = 1
) -> Select[*tuple[Any, ...]]:
    """Select the columns of daily_totals from the ledger."""
    is_external = Transaction.direction != Direction.INTERNAL
    is_inflow = is_external & (entry.type == EntryType.CREDIT)
    is_outflow = (
        is_external
        & (entry.type != EntryType.CREDIT)
        & (entry.type != EntryType.REFUND)
    )
    key_columns = (
        Transaction.user_id,
        entry.booking_date,
        entry.asset_id,
        Transaction.currency,
        Transaction.currency_out,
        Transaction.direction,
        Transaction.status,
    )
    return (
        select(*key_columns)
        .add_columns(
            (func.sum(case((is_inflow, entry.amount), else_=0)) * sign).label(
                "money_in"
            ),
            (func.sum(case((is_outflow, -entry.amount), else_=0)) * sign).label(
                "money_out"
            ),
            (func.sum(build_conversion_cost_column(entry)) * sign).label(
                "conversion_cost"
            ),
        )
        .join_from(Transaction, entry, entry.transaction_id == Transaction.id)
        .where(entry.account_id.is_not(None))
        .group_by(*key_columns)
    )


def build_upsert(entry: type[LedgerEntry], sign: ColumnElement[int] | int) -> Insert:
    entry_totals = select_entry_totals(entry, sign).where(
        Transaction.id == bindparam("transaction_id")
    )
    statement = insert(DailyTotal).from_select(
        entry_totals.selected_columns.keys(), entry_totals
    )
    return statement.on_conflict_do_update(
        constraint="pk_daily_totals",
        set_={
            name: statement.table.c[name] + statement.excluded[name]
            for name in SUM_NAMES
        },
    )


UPSERT_TRANSACTION = build_upsert(
    LedgerEntry, bindparam("sign", type_=Integer)
).execution_options(dml_strategy="raw")
POST_ENTRIES_AND_TOTALS = POST_ENTRIES.add_cte(
    build_upsert(INSERTED_ENTRY, sign=1).cte()
)


def add_transaction_to_totals(transaction_id: UUID) -> None:
    db.session.execute(
        UPSERT_TRANSACTION, {"transaction_id": transaction_id, "sign": 1}
    )


def subtract_transaction_from_totals(transaction_id: UUID) -> None:
    db.session.execute(
        UPSERT_TRANSACTION, {"transaction_id": transaction_id, "sign": -1}
    )
