"""The Activity list and its summary."""

from datetime import timedelta
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Select,
    Subquery,
    and_,
    case,
    func,
    or_,
    select,
    tuple_,
    union_all,
)

from portolan.assets.service import get_asset
from portolan.core.database import db
from portolan.core.pagination import decode_cursor, split_page
from portolan.core.text import fold_text
from portolan.ledger.service import get_ledger_account
from portolan.rates.service import select_rate
from portolan.transactions.models import PENDING_STATUSES, DailyTotal, Transaction
from portolan.transactions.schemas import (
    ActivitySummary,
    TransactionFilters,
    TransactionListItem,
    TransactionPage,
    TransactionQuery,
)
from portolan.transactions.totals import SUM_NAMES, select_entry_totals
from portolan.users.models import User

SELECT_LIST_ITEMS = select(
    *(Transaction.__table__.c[name] for name in TransactionListItem.model_fields)
).order_by(Transaction.created_at.desc(), Transaction.id.desc())


def list_transactions(user: User, query: TransactionQuery) -> TransactionPage:
    statement = SELECT_LIST_ITEMS.where(*build_list_conditions(user, query)).limit(
        query.limit + 1
    )
    currency = query.currency
    if query.account_id:
        account = get_ledger_account(user.id, query.account_id)
        currency = currency or account.asset_id
        statement = statement.where(
            or_(
                Transaction.account_id == account.id,
                Transaction.destination_account_id == account.id,
            )
        )
    if currency:
        statement = filter_by_currency(statement, currency).limit(query.limit + 1)
    rows, next_cursor = split_page(db.session.execute(statement).all(), query.limit)
    return TransactionPage.model_validate(
        {"items": [row._asdict() for row in rows], "next_cursor": next_cursor}
    )


def build_list_conditions(
    user: User, query: TransactionQuery
) -> list[ColumnElement[bool]]:
    conditions = [Transaction.user_id == user.id]
    if query.direction:
        conditions.append(Transaction.direction == query.direction)
    if query.status == "pending":
        conditions.append(Transaction.is_pending.expression)
    elif query.status:
        conditions.append(Transaction.status == query.status)
    if query.from_date:
        conditions.append(
            Transaction.created_at >= user.get_start_of_day(query.from_date)
        )
    if query.to_date:
        conditions.append(
            Transaction.created_at
            < user.get_start_of_day(query.to_date + timedelta(days=1))
        )
    if query.search:
        conditions.append(build_search_condition(query.search))
    if query.cursor:
        conditions.append(
            tuple_(Transaction.created_at, Transaction.id) < decode_cursor(query.cursor)
        )
    return conditions


def build_search_condition(search: str) -> ColumnElement[bool]:
    words = fold_text(search).split()
    return and_(
        True,
        *(Transaction.search_text.contains(word, autoescape=True) for word in words),
    )


def filter_by_currency(
    statement: Select[*tuple[Any, ...]], currency: str
) -> Select[*tuple[Any, ...]]:
    """Match either leg. Unlike OR, the union reads one page from each leg's index."""
    legs = union_all(
        statement.where(Transaction.currency == currency),
        statement.where(
            Transaction.currency_out == currency,
            Transaction.currency_out != Transaction.currency,
        ),
    ).subquery()
    return select(legs).order_by(legs.c.created_at.desc(), legs.c.id.desc())


def summarize_activity(user: User, filters: TransactionFilters) -> ActivitySummary:
    """Sum the matching postings in the display currency, at each booking date's rate."""
    currency = get_asset(user.display_currency)
    totals = select_filtered_totals(user, filters)
    rate = select_rate(totals.c.asset_id, currency.id, totals.c.booking_date)
    # MATERIALIZED makes PostgreSQL look up each rate once instead of once per sum.
    days = select(totals, rate.label("rate")).cte().prefix_with("MATERIALIZED")
    sums = (
        case(
            (func.bool_or(days.c.rate.is_(None) & (days.c[name] != 0)), None),
            else_=func.round(
                func.coalesce(func.sum(days.c[name] * days.c.rate), 0),
                currency.decimals,
            ),
        ).label(name)
        for name in SUM_NAMES
    )
    return ActivitySummary(
        currency=currency.id, **db.session.execute(select(*sums)).one()._asdict()
    )


def select_filtered_totals(user: User, filters: TransactionFilters) -> Subquery:
    totals = (
        select_entry_totals().where(build_search_condition(filters.search)).subquery()
        if filters.search
        else DailyTotal.__table__
    )
    statement = (
        select(
            totals.c.booking_date,
            totals.c.asset_id,
            *(func.sum(totals.c[name]).label(name) for name in SUM_NAMES),
        )
        .where(totals.c.user_id == user.id)
        .group_by(totals.c.booking_date, totals.c.asset_id)
    )
    if filters.currency:
        statement = statement.where(
            or_(
                totals.c.currency == filters.currency,
                totals.c.currency_out == filters.currency,
            )
        )
    if filters.direction:
        statement = statement.where(totals.c.direction == filters.direction)
    if filters.status:
        statuses = PENDING_STATUSES if filters.status == "pending" else [filters.status]
        statement = statement.where(totals.c.status.in_(statuses))
    if filters.from_date:
        statement = statement.where(totals.c.booking_date >= filters.from_date)
    if filters.to_date:
        statement = statement.where(totals.c.booking_date <= filters.to_date)
    return statement.subquery()
