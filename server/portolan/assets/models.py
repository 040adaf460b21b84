from decimal import ROUND_HALF_UP, Decimal
from enum import StrEnum, auto

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from portolan.core.database import Base
from portolan.core.money import round_amount


class AssetKind(StrEnum):
    FIAT = auto()
    TOKEN = auto()
    GAS = auto()
    VAULT_SHARE = auto()


class Asset(Base):
    """A currency ("EUR") or an asset on one network ("USDC:base")."""

    __tablename__ = "assets"
    __table_args__ = (UniqueConstraint("network", "contract"),)

    id: Mapped[str] = mapped_column(primary_key=True)
    kind: Mapped[AssetKind]
    symbol: Mapped[str]
    name: Mapped[str]
    decimals: Mapped[int]
    network: Mapped[str | None]
    contract: Mapped[str | None]
    coingecko_id: Mapped[str | None]
    peg_currency: Mapped[str | None] = mapped_column(ForeignKey("assets.id"))
    """The currency that a stablecoin tracks."""
    disabled_countries: Mapped[list[str]] = mapped_column(server_default="{}")

    def round_amount(self, amount: Decimal, rounding: str = ROUND_HALF_UP) -> Decimal:
        return round_amount(amount, self.decimals, rounding)
