"""The user's total value by date, from one index lookup per account and date."""

import math
from datetime import date, timedelta

from sqlalchemy import Date, bindparam, case, func, select
from sqlalchemy.dialects.postgresql import ARRAY

from portolan.assets.models import Asset
from portolan.core.database import db
from portolan.core.money import ZERO
from portolan.ledger.models import LedgerAccount
from portolan.ledger.service import select_closing_balance
from portolan.overview.schemas import DailyValue, Period
from portolan.rates.service import select_rate
from portolan.users.models import User

PERIOD_DAY_COUNTS = {"1W": 7, "1M": 30, "3M": 90, "1Y": 365}
MAX_POINT_COUNT = 53

DATES = (
    func.unnest(bindparam("dates", type_=ARRAY(Date)))
    .table_valued("date")
    .render_derived()
)
BALANCES = (
    select(
        DATES.c.date,
        LedgerAccount.asset_id,
        select_closing_balance(LedgerAccount.id, DATES.c.date).label("balance"),
    )
    .join_from(DATES, LedgerAccount, LedgerAccount.user_id == bindparam("user_id"))
    .cte()
    .prefix_with("MATERIALIZED")
)
RATE = select_rate(BALANCES.c.asset_id, bindparam("currency"), BALANCES.c.date)
VALUES = (
    select(BALANCES.c.date, (BALANCES.c.balance * RATE).label("value"))
    .where(BALANCES.c.balance != 0)
    .cte()
    .prefix_with("MATERIALIZED")
)
SELECT_DAILY_VALUES = select(
    VALUES.c.date,
    case((func.count() == func.count(VALUES.c.value), func.sum(VALUES.c.value))).label(
        "value"
    ),
).group_by(VALUES.c.date)


def list_past_values(user: User, currency: Asset, period: Period) -> list[DailyValue]:
    """Return the closing value of evenly spaced dates before today, oldest first."""
    dates = list_past_dates(user, period)
    rows = db.session.execute(
        SELECT_DAILY_VALUES,
        {"user_id": user.id, "currency": currency.id, "dates": dates},
    )
    values = dict.fromkeys(dates, ZERO) | {row.date: row.value for row in rows}
    return [
        DailyValue(
            date=value_date,
            value=None if value is None else currency.round_amount(value),
        )
        for value_date, value in values.items()
    ]


def list_past_dates(user: User, period: Period) -> list[date]:
    current_date = user.get_current_date()
    # The day before sign-up is the first point, so a new member's chart starts at zero.
    membership_day_count = (
        max((current_date - user.get_booking_date(user.created_at)).days, 0) + 1
    )
    day_count = min(
        PERIOD_DAY_COUNTS.get(period, membership_day_count), membership_day_count
    )
    step = math.ceil(day_count / MAX_POINT_COUNT)
    return [
        current_date - timedelta(days=offset) for offset in range(day_count, 0, -step)
    ]
