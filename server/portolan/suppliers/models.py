from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from portolan.core.clock import get_now
from portolan.core.database import Base, CreatedAt, PrimaryKey, UserKey


class PaymentMethod(StrEnum):
    BANK = auto()
    CRYPTO = auto()


class Supplier(Base):
    """A payee with bank details, a wallet address or both. method is its default."""

    __tablename__ = "suppliers"
    __table_args__ = (Index(None, "user_id", "search_text", "id"),)

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserKey]
    name: Mapped[str]
    search_text: Mapped[str]
    country: Mapped[str]
    city: Mapped[str | None]
    address_line: Mapped[str | None]
    method: Mapped[PaymentMethod]
    currency: Mapped[str]
    """What the supplier invoices in: a fiat currency or a stablecoin symbol."""

    iban: Mapped[str | None]
    account_number: Mapped[str | None]
    swift: Mapped[str | None]
    bank_asset_id: Mapped[str | None] = mapped_column(ForeignKey("assets.id"))

    address: Mapped[str | None]
    network: Mapped[str | None]
    stablecoin: Mapped[str | None]

    version: Mapped[int] = mapped_column(default=1)
    """Increases with every change, which invalidates earlier quotes."""
    created_at: Mapped[CreatedAt]
    updated_at: Mapped[datetime] = mapped_column(default=get_now)
    deleted_at: Mapped[datetime | None]

    @property
    def wallet_asset_id(self) -> str | None:
        return f"{self.stablecoin}:{self.network}" if self.address else None
