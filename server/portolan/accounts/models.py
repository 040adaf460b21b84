from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from portolan.core.database import Base, UserKey
from portolan.ledger.models import LedgerAccount


class FiatAccount(Base):
    """The bank details of a fiat ledger account, whose ID it shares."""

    __tablename__ = "fiat_accounts"
    __table_args__ = (UniqueConstraint("user_id", "currency"),)

    id: Mapped[UUID] = mapped_column(ForeignKey("ledger_accounts.id"), primary_key=True)
    user_id: Mapped[UserKey]
    currency: Mapped[str] = mapped_column(ForeignKey("assets.id"))
    rail: Mapped[str] = mapped_column(ForeignKey("rails.code"))
    holder_name: Mapped[str]
    iban: Mapped[str | None]
    bic: Mapped[str | None]
    account_number: Mapped[str | None]
    swift: Mapped[str | None]
    partner_ref: Mapped[str] = mapped_column(unique=True)
    last_entry_id: Mapped[str | None]
    """The cursor in the partner's account entries."""

    ledger_account: Mapped[LedgerAccount] = relationship(lazy="joined", innerjoin=True)


class PermittedSender(Base):
    """A third party that may pay the user over an international rail."""

    __tablename__ = "permitted_senders"

    user_id: Mapped[UserKey] = mapped_column(primary_key=True)
    normalized_name: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
