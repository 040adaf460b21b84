"""The sums above the Activity list."""

from sqlalchemy import Subquery, any_, case, func, select
from sqlalchemy.dialects.postgresql import array

from portolan.assets.service import get_asset
from portolan.core.database import db
from portolan.rates.service import select_rate
from portolan.transactions.activity import MATCHES_PATTERNS, build_search_patterns
from portolan.transactions.models import PENDING_STATUSES, DailyTotal
from portolan.transactions.schemas import ActivitySummary, TransactionFilters
from portolan.transactions.totals import SUM_NAMES, select_entry_totals
from portolan.users.models import User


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
    totals = DailyTotal.__table__
    if patterns := build_search_patterns(filters.search):
        matching_totals = select_entry_totals().where(MATCHES_PATTERNS)
        totals = matching_totals.params(patterns=patterns).subquery()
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
        # With OR, PostgreSQL scans the member's index range once for each column.
        currencies = array([totals.c.currency, totals.c.currency_out])
        statement = statement.where(any_(currencies) == filters.currency)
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
