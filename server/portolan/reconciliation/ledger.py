"""Compares the ledger with what is derived from it.

Each check is one SQL statement, so it sees one snapshot while payments continue.
"""

from collections.abc import Iterator

from sqlalchemy import and_, func, inspect, or_, select

from portolan.core.database import db
from portolan.core.money import ZERO
from portolan.ledger.models import LedgerAccount, LedgerEntry
from portolan.reconciliation.schemas import Check, Discrepancy
from portolan.transactions.models import DailyTotal
from portolan.transactions.totals import SUM_NAMES, select_entry_totals


def check_ledger_sums() -> Iterator[Discrepancy]:
    total = func.sum(LedgerEntry.amount)
    query = (
        select(LedgerEntry.asset_id, total)
        .group_by(LedgerEntry.asset_id)
        .having(total != 0)
    )
    for asset_id, actual in db.session.execute(query):
        yield Discrepancy(
            check=Check.LEDGER_SUM, asset_id=asset_id, expected=ZERO, actual=actual
        )


def check_stored_balances() -> Iterator[Discrepancy]:
    entry_sum = func.coalesce(func.sum(LedgerEntry.amount), 0)
    query = (
        select(
            LedgerAccount.id.label("account_id"),
            LedgerAccount.user_id,
            LedgerAccount.asset_id,
            entry_sum.label("expected"),
            LedgerAccount.balance.label("actual"),
        )
        .outerjoin(LedgerEntry)
        .group_by(LedgerAccount.id)
        .having(LedgerAccount.balance != entry_sum)
    )
    for row in db.session.execute(query).mappings():
        yield Discrepancy(check=Check.STORED_BALANCE, **row)


def check_daily_totals() -> Iterator[Discrepancy]:
    computed = select_entry_totals().subquery()
    stored = select(DailyTotal).subquery()
    key_names = [column.name for column in inspect(DailyTotal).primary_key]
    sum_pairs = [
        (
            func.coalesce(computed.c[name], 0).label(f"expected_{name}"),
            func.coalesce(stored.c[name], 0).label(f"actual_{name}"),
        )
        for name in SUM_NAMES
    ]
    has_same_key = and_(*(computed.c[name] == stored.c[name] for name in key_names))
    query = (
        select(
            *(
                func.coalesce(computed.c[name], stored.c[name]).label(name)
                for name in key_names
            )
        )
        .add_columns(*(column for pair in sum_pairs for column in pair))
        .join_from(computed, stored, has_same_key, full=True)
        .where(or_(*(expected != actual for expected, actual in sum_pairs)))
    )
    for row in db.session.execute(query).mappings():
        for name in SUM_NAMES:
            if row[f"expected_{name}"] != row[f"actual_{name}"]:
                yield Discrepancy(
                    check=Check.DAILY_TOTAL,
                    user_id=row["user_id"],
                    asset_id=row["asset_id"],
                    expected=row[f"expected_{name}"],
                    actual=row[f"actual_{name}"],
                    detail=f"{name} on booking_date={row['booking_date']}",
                )
