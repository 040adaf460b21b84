from datetime import date, datetime
from decimal import Decimal

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from portolan.core.database import Base


class DailyRate(Base):
    """An asset's last known price on a UTC date. Its newest row is its current price."""

    __tablename__ = "daily_rates"
    __table_args__ = (CheckConstraint("usd_price > 0", name="positive_price"),)

    asset_id: Mapped[str] = mapped_column(ForeignKey("assets.id"), primary_key=True)
    rate_date: Mapped[date] = mapped_column(primary_key=True)
    usd_price: Mapped[Decimal]
    updated_at: Mapped[datetime]
