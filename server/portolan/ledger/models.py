"""The double-entry ledger. Triggers keep it append-only and every posting balanced."""

from datetime import date
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from portolan.assets.models import Asset
from portolan.core.database import Base, CreatedAt, PrimaryKey, UserKey


class AccountKind(StrEnum):
    FIAT = auto()
    WALLET = auto()
    VAULT = auto()


class AccountStatus(StrEnum):
    ACTIVE = auto()
    FROZEN = auto()
    CLOSED = auto()


class SystemAccount(StrEnum):
    """Shared accounts have entries only: a shared balance row would serialize all payments."""

    CLEARING = auto()
    FEES = auto()


class EntryType(StrEnum):
    CREDIT = auto()
    DEBIT = auto()
    NETWORK_FEE = auto()
    OPENING_BALANCE = auto()
    WALLET_REMOVAL = auto()
    """Empties the account of a removed wallet, whose assets stay on the chain."""
    REVERSAL = auto()
    """Undoes the debit of a failed transaction."""
    RETURN = auto()
    """Credits what came back from a payment."""
    REFUND = auto()
    """Credits what came back from a move between the user's own balances."""


class LedgerAccount(Base):
    """A user's balance in one asset: a fiat account, a wallet asset or a vault position."""

    __tablename__ = "ledger_accounts"
    __table_args__ = (
        # Wallet and vault accounts mirror a chain, which enforces their balances itself.
        CheckConstraint("balance >= 0 OR kind <> 'fiat'", name="no_overdraft"),
        Index(
            None,
            "user_id",
            "asset_id",
            unique=True,
            postgresql_where=text("status <> 'closed'"),
        ),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserKey] = mapped_column(index=True)
    kind: Mapped[AccountKind]
    asset_id: Mapped[str] = mapped_column(ForeignKey("assets.id"))
    status: Mapped[AccountStatus] = mapped_column(default=AccountStatus.ACTIVE)
    balance: Mapped[Decimal]
    last_booking_date: Mapped[date | None]
    created_at: Mapped[CreatedAt]

    asset: Mapped[Asset] = relationship(lazy="joined", innerjoin=True)


class LedgerEntry(Base):
    __tablename__ = "ledger_entries"
    __table_args__ = (
        CheckConstraint(
            "(account_id IS NULL) <> (system_account IS NULL)", name="one_account"
        ),
        Index(
            None,
            "account_id",
            "booking_date",
            "id",
            postgresql_where=text("account_id IS NOT NULL"),
        ),
        Index(None, "transaction_id", postgresql_where=text("account_id IS NOT NULL")),
        # A transaction can pay several network fees, but is debited, credited or reversed once.
        Index(
            None,
            "transaction_id",
            "type",
            unique=True,
            postgresql_where=text("account_id IS NOT NULL AND type <> 'network_fee'"),
        ),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    posting_id: Mapped[UUID]
    transaction_id: Mapped[UUID | None] = mapped_column(ForeignKey("transactions.id"))
    type: Mapped[EntryType]
    account_id: Mapped[UUID | None] = mapped_column(ForeignKey("ledger_accounts.id"))
    system_account: Mapped[SystemAccount | None]
    # No foreign key: its check would lock one assets row for every posting.
    asset_id: Mapped[str]
    amount: Mapped[Decimal]
    """The signed change of the balance, fee included."""
    fee: Mapped[Decimal]
    """Positive when charged and negative when reversed."""
    balance: Mapped[Decimal | None]
    """The balance of account_id after this entry."""
    booking_date: Mapped[date]
    created_at: Mapped[CreatedAt]
