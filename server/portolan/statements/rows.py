"""Reads one account's ledger for a period. Every format renders these rows."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal
from itertools import groupby
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, func, select

from portolan.core.database import db
from portolan.core.money import ONE, ZERO
from portolan.ledger.models import EntryType, LedgerEntry
from portolan.ledger.service import select_closing_balance
from portolan.statements.models import Statement
from portolan.transactions.models import Transaction, TransactionStatus
from portolan.transactions.totals import build_conversion_cost_column

FETCH_SIZE = 1000

# Entry types that give a row their own kind, instead of their transaction's.
KIND_ENTRY_TYPES = (
    EntryType.NETWORK_FEE,
    EntryType.OPENING_BALANCE,
    EntryType.REVERSAL,
    EntryType.WALLET_REMOVAL,
)

SELECT_ENTRIES = (
    select(
        func.coalesce(LedgerEntry.transaction_id, LedgerEntry.posting_id).label("id"),
        LedgerEntry.posting_id,
        LedgerEntry.type,
        LedgerEntry.booking_date,
        LedgerEntry.asset_id,
        LedgerEntry.amount,
        LedgerEntry.fee,
        LedgerEntry.balance,
        build_conversion_cost_column().label("conversion_cost"),
        Transaction.kind,
        Transaction.status,
        Transaction.rail,
        Transaction.counterparty_name,
        Transaction.counterparty,
        Transaction.reference,
        Transaction.rate,
        Transaction.amount.label("amount_in"),
        Transaction.currency,
        Transaction.amount_out,
        Transaction.currency_out,
        Transaction.uetr,
    )
    .outerjoin_from(LedgerEntry, Transaction)
    .order_by(LedgerEntry.booking_date, LedgerEntry.id)
    .execution_options(yield_per=FETCH_SIZE)
)

Entry = Row[*tuple[Any, ...]]


@dataclass(frozen=True)
class PeriodSummary:
    opening_balance: Decimal
    credit_total: Decimal
    debit_total: Decimal
    """Zero or negative, fees included."""
    closing_balance: Decimal
    entry_count: int


@dataclass(frozen=True)
class Exchange:
    from_asset: str
    to_asset: str
    other_asset: str
    """Whichever of the two is not the statement's asset."""
    other_amount: Decimal


@dataclass(frozen=True)
class StatementRow:
    id: UUID
    """The transaction ID, which a reversal repeats, or posting_id without a transaction."""
    posting_id: UUID
    entry_type: EntryType
    booking_date: date
    kind: str
    status: TransactionStatus
    rail: str | None
    counterparty_name: str
    counterparty: dict[str, str]
    reference: str
    uetr: UUID | None
    currency: str
    amount: Decimal
    fee: Decimal
    total: Decimal
    """amount - fee: the change of the balance."""
    rate: Decimal
    conversion_cost: Decimal
    exchange: Exchange | None
    balance: Decimal


def build_period_condition(statement: Statement) -> ColumnElement[bool]:
    return (LedgerEntry.account_id == statement.account_id) & (
        LedgerEntry.booking_date.between(statement.from_date, statement.to_date)
    )


def summarize_period(statement: Statement) -> PeriodSummary:
    """Read all figures in one query, so that they come from one database snapshot."""
    previous_date = statement.from_date - timedelta(days=1)
    amounts = (
        select_closing_balance(statement.account_id, previous_date),
        func.sum(LedgerEntry.amount).filter(LedgerEntry.amount > 0),
        func.sum(LedgerEntry.amount).filter(LedgerEntry.amount < 0),
        select_closing_balance(statement.account_id, statement.to_date),
    )
    query = select(*(func.coalesce(amount, ZERO) for amount in amounts), func.count())
    figures: Sequence[Any] = db.session.execute(
        query.where(build_period_condition(statement))
    ).one()
    return PeriodSummary(*figures)


def stream_rows(statement: Statement, summary: PeriodSummary) -> Iterator[StatementRow]:
    """Yield the rows that summary counted. The limit excludes entries posted since then."""
    query = SELECT_ENTRIES.where(build_period_condition(statement))
    entries = db.session.execute(query.limit(summary.entry_count))
    for _, row_entries in groupby(entries, key=get_row_key):
        yield build_row(list(row_entries))


def get_row_key(entry: Entry) -> tuple[UUID, date, bool]:
    """Adjacent entries with one key share a row, which makes gas the fee of its transfer."""
    return entry.id, entry.booking_date, entry.type is EntryType.REVERSAL


def build_row(entries: Sequence[Entry]) -> StatementRow:
    entry = next(
        (item for item in entries if item.type is not EntryType.NETWORK_FEE), entries[0]
    )
    total = sum((item.amount for item in entries), ZERO)
    fee = sum((item.fee for item in entries), ZERO)
    exchange = build_exchange(entry)
    return StatementRow(
        id=entry.id,
        posting_id=entry.posting_id,
        entry_type=entry.type,
        booking_date=entry.booking_date,
        kind=entry.type
        if entry.type in KIND_ENTRY_TYPES
        else entry.kind or "adjustment",
        status=entry.status or TransactionStatus.COMPLETED,
        rail=entry.rail,
        counterparty_name=entry.counterparty_name or "",
        counterparty=entry.counterparty or {},
        reference=entry.reference or "",
        uetr=entry.uetr,
        currency=entry.asset_id,
        amount=total + fee,
        fee=fee,
        total=total,
        rate=entry.rate if exchange else ONE,
        conversion_cost=entry.conversion_cost or ZERO,
        exchange=exchange,
        balance=entries[-1].balance,
    )


def build_exchange(entry: Entry) -> Exchange | None:
    if entry.currency == entry.currency_out or entry.type is EntryType.NETWORK_FEE:
        return None
    assets = entry.currency, entry.currency_out
    if entry.asset_id == entry.currency:
        return Exchange(*assets, entry.currency_out, entry.amount_out)
    return Exchange(*assets, entry.currency, entry.amount_in)
