"""Reference prices, now and by date. A missing price is None, never zero."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from decimal import Decimal

from sqlalchemy import (
    ColumnElement,
    SQLColumnExpression,
    case,
    func,
    literal,
    select,
    true,
)
from sqlalchemy.dialects.postgresql import insert

from portolan.assets.models import Asset
from portolan.core.clock import get_now
from portolan.core.database import db
from portolan.core.errors import ApiError
from portolan.core.money import ONE, round_rate
from portolan.rates.models import DailyRate

MAX_PRICE_AGE = timedelta(hours=1)

LATEST_RATE = (
    select(DailyRate.usd_price, DailyRate.updated_at)
    .where(DailyRate.asset_id == Asset.id)
    .order_by(DailyRate.rate_date.desc())
    .limit(1)
    .lateral()
)
SELECT_CURRENT_PRICES = select(
    Asset.id, LATEST_RATE.c.usd_price, LATEST_RATE.c.updated_at
).join(LATEST_RATE, true())


class PriceUnavailableError(ApiError):
    code = "price_unavailable"


@dataclass(frozen=True)
class PriceTable:
    usd_prices: dict[str, Decimal]
    fresh_asset_ids: frozenset[str]

    def is_stale(self, from_asset_id: str, to_asset_id: str) -> bool:
        """Return whether a conversion would use a missing or outdated price."""
        return (
            from_asset_id != to_asset_id
            and not {from_asset_id, to_asset_id} <= self.fresh_asset_ids
        )

    def convert_amount(
        self, amount: Decimal, from_asset_id: str, to_asset: Asset
    ) -> Decimal | None:
        if from_asset_id == to_asset.id or not amount:
            return to_asset.round_amount(amount)
        if from_asset_id not in self.usd_prices or to_asset.id not in self.usd_prices:
            return None
        return to_asset.round_amount(
            amount * self.usd_prices[from_asset_id] / self.usd_prices[to_asset.id]
        )

    def get_mid_rate(self, from_asset_id: str, to_asset_id: str) -> Decimal:
        if from_asset_id == to_asset_id:
            return ONE
        if self.is_stale(from_asset_id, to_asset_id):
            raise PriceUnavailableError(
                f"no current price for {from_asset_id}/{to_asset_id}"
            )
        return round_rate(self.usd_prices[from_asset_id] / self.usd_prices[to_asset_id])


def load_price_table() -> PriceTable:
    rows = db.session.execute(SELECT_CURRENT_PRICES).all()
    stale_before = get_now() - MAX_PRICE_AGE
    return PriceTable(
        usd_prices={row.id: row.usd_price for row in rows},
        fresh_asset_ids=frozenset(
            row.id for row in rows if row.updated_at >= stale_before
        ),
    )


def store_price(asset_id: str, usd_price: Decimal, updated_at: datetime) -> None:
    values = {"usd_price": usd_price, "updated_at": updated_at}
    db.session.execute(
        insert(DailyRate)
        .values(asset_id=asset_id, rate_date=updated_at.date(), **values)
        .on_conflict_do_update(index_elements=["asset_id", "rate_date"], set_=values)
    )


def select_rate(
    from_asset_id: SQLColumnExpression[str],
    to_asset_id: SQLColumnExpression[str] | str,
    rate_date: SQLColumnExpression[date],
) -> ColumnElement[Decimal]:
    """Select the reference rate on rate_date, or NULL if a price is missing."""
    return case(
        (from_asset_id == to_asset_id, 1),
        else_=select_usd_price(from_asset_id, rate_date)
        / select_usd_price(to_asset_id, rate_date),
    )


def select_usd_price(
    asset_id: SQLColumnExpression[str] | str, rate_date: SQLColumnExpression[date]
) -> ColumnElement[Decimal]:
    """Select the asset's last price on or before rate_date."""
    prices = (
        select(DailyRate.usd_price)
        .where(DailyRate.asset_id == asset_id)
        .correlate_except(DailyRate)
    )
    # Nearly every date has a price, and an equality lookup is faster than a range scan.
    exact_price = prices.where(DailyRate.rate_date == rate_date)
    earlier_price = (
        prices.where(DailyRate.rate_date < rate_date)
        .order_by(DailyRate.rate_date.desc())
        .limit(1)
    )
    price = func.coalesce(
        exact_price.scalar_subquery(), earlier_price.scalar_subquery()
    )
    return case((literal("USD") == asset_id, 1), else_=price)
