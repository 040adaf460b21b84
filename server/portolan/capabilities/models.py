from decimal import Decimal
from enum import StrEnum, auto

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from portolan.core.database import Base, UserKey

ONCHAIN_RAIL = "ONCHAIN"
RAMP_RAIL = "RAMP"


class RailType(StrEnum):
    """The set of rules that a rail follows."""

    LOCAL = auto()
    """Like SEPA: needs an IBAN in one of the rail's countries, and checks the payee's name."""
    INTERNATIONAL = auto()
    """Like SWIFT: needs a business, a corridor, a BIC and a city, and restricts senders."""
    CRYPTO = auto()


class CapabilityDirection(StrEnum):
    IN = auto()
    OUT = auto()
    BOTH = auto()


class Rail(Base):
    __tablename__ = "rails"

    code: Mapped[str] = mapped_column(primary_key=True)
    type: Mapped[RailType]
    currencies: Mapped[list[str]]
    """Empty if the rail carries any currency."""
    countries: Mapped[list[str]]
    """The IBAN countries that a local rail reaches."""
    settlement_days: Mapped[int]

    def supports_currency(self, currency: str) -> bool:
        return not self.currencies or currency in self.currencies

    def reaches_iban(self, iban: str | None) -> bool:
        return iban is not None and iban[:2] in self.countries


class Capability(Base):
    __tablename__ = "capabilities"

    user_id: Mapped[UserKey] = mapped_column(primary_key=True)
    rail_code: Mapped[str] = mapped_column(ForeignKey("rails.code"), primary_key=True)
    currency: Mapped[str] = mapped_column(primary_key=True)
    """On a crypto rail, a symbol covers that asset and a fiat currency covers every asset."""
    direction: Mapped[CapabilityDirection]
    corridors: Mapped[list[str]]
    per_tx_limit: Mapped[Decimal]
    daily_limit: Mapped[Decimal]
    legacy: Mapped[bool]

    rail: Mapped[Rail] = relationship(lazy="joined", innerjoin=True)

    @property
    def is_incoming(self) -> bool:
        return self.direction is not CapabilityDirection.OUT

    @property
    def is_outgoing(self) -> bool:
        return self.direction is not CapabilityDirection.IN
