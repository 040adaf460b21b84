from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from portolan.core.database import Base, CreatedAt, PrimaryKey, UserKey
from portolan.core.money import ZERO


class TransactionKind(StrEnum):
    INCOMING = auto()
    PAYMENT = auto()
    CONVERSION = auto()
    ONCHAIN_SEND = auto()
    ONCHAIN_RECEIVE = auto()
    VAULT_DEPOSIT = auto()
    VAULT_WITHDRAW = auto()


class TransactionStatus(StrEnum):
    DRAFT = auto()
    AWAITING_SIGNATURE = auto()
    SUBMITTED = auto()
    PROCESSING = auto()
    COMPLETED = auto()
    FAILED = auto()
    RETURNED = auto()
    CANCELLED = auto()


class Direction(StrEnum):
    IN = auto()
    OUT = auto()
    INTERNAL = auto()
    """Between the user's own balances."""


class Channel(StrEnum):
    """What executes a transaction."""

    BANK = auto()
    CONVERSION = auto()
    WALLET = auto()
    VAULT = auto()


PENDING_STATUSES = (
    TransactionStatus.DRAFT,
    TransactionStatus.AWAITING_SIGNATURE,
    TransactionStatus.SUBMITTED,
    TransactionStatus.PROCESSING,
)


class Transaction(Base):
    __tablename__ = "transactions"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        # The columns after "id" let a second Activity filter skip rows within the index.
        Index(
            "ix_transactions_status",
            "user_id",
            "status",
            "created_at",
            "id",
            "direction",
            "currency",
        ),
        Index(
            "ix_transactions_direction",
            "user_id",
            "direction",
            "created_at",
            "id",
            "currency",
        ),
        Index("ix_transactions_currency", "user_id", "currency", "created_at", "id"),
        Index(
            "ix_transactions_currency_out",
            "user_id",
            "currency_out",
            "created_at",
            "id",
            "status",
            "direction",
            postgresql_where=text("currency_out <> currency"),
        ),
        Index(
            None,
            "supplier_id",
            "created_at",
            postgresql_where=text("supplier_id IS NOT NULL"),
        ),
        Index(None, "user_id", "channel", postgresql_where=text("is_pending")),
        Index(
            None,
            "external_id",
            unique=True,
            postgresql_where=text("external_id IS NOT NULL"),
        ),
        Index(
            None,
            "batch_row_id",
            unique=True,
            postgresql_where=text(
                "batch_row_id IS NOT NULL AND status NOT IN ('failed', 'cancelled')"
            ),
        ),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserKey]
    kind: Mapped[TransactionKind]
    direction: Mapped[Direction]
    channel: Mapped[Channel]
    rail: Mapped[str | None]
    booking_date: Mapped[date]
    created_at: Mapped[CreatedAt]
    updated_at: Mapped[datetime]

    status: Mapped[TransactionStatus]
    is_pending: Mapped[bool]
    timeline: Mapped[list[dict[str, str]]] = mapped_column(JSONB)
    failure_reason: Mapped[str | None]

    account_id: Mapped[UUID] = mapped_column(ForeignKey("ledger_accounts.id"))
    """Credited if direction is "in", otherwise debited."""
    destination_account_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("ledger_accounts.id")
    )
    """Credited if direction is "internal"."""
    is_debited: Mapped[bool] = mapped_column(default=False)
    """Until the debit is posted, a pending transaction reserves its amount and fees."""

    amount: Mapped[Decimal]
    currency: Mapped[str]
    fee: Mapped[Decimal] = mapped_column(default=ZERO)
    conversion_cost: Mapped[Decimal] = mapped_column(default=ZERO)
    amount_out: Mapped[Decimal]
    currency_out: Mapped[str]
    rate: Mapped[Decimal | None]
    mid_rate: Mapped[Decimal | None]
    limit_amount: Mapped[Decimal | None]
    limit_currency: Mapped[str | None]

    counterparty_name: Mapped[str | None]
    counterparty: Mapped[dict[str, Any]]
    """A snapshot of schemas.Counterparty."""
    reference: Mapped[str]
    search_text: Mapped[str]
    arrival_estimate: Mapped[datetime | None]

    quote_id: Mapped[UUID | None] = mapped_column(unique=True)
    """The idempotency key of an outgoing transaction."""
    external_id: Mapped[str | None]
    """The idempotency key of a transaction that a partner or a chain reported."""
    supplier_id: Mapped[UUID | None]
    wallet_id: Mapped[UUID | None]
    vault_id: Mapped[UUID | None]
    batch_row_id: Mapped[UUID | None]
    related_transaction_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("transactions.id")
    )
    """Links a returned transaction and the credit of its return, in both directions."""

    charges: Mapped[str | None]
    uetr: Mapped[UUID | None]
    tx_hash: Mapped[str | None]
    """On the network of currency."""
    payout_tx_hash: Mapped[str | None]
    """On the network of currency_out."""
    network_fee: Mapped[Decimal | None]
    """The gas paid so far."""
    max_network_fee: Mapped[Decimal | None]
    network_fee_currency: Mapped[str | None]
    funding_deadline: Mapped[datetime | None]

    @property
    def total(self) -> Decimal:
        return self.amount + self.fee


class DailyTotal(Base):
    """Postings summed by day and by every Activity filter except the text search."""

    __tablename__ = "daily_totals"

    user_id: Mapped[UserKey] = mapped_column(primary_key=True)
    booking_date: Mapped[date] = mapped_column(primary_key=True)
    asset_id: Mapped[str] = mapped_column(primary_key=True)
    currency: Mapped[str] = mapped_column(primary_key=True)
    currency_out: Mapped[str] = mapped_column(primary_key=True)
    direction: Mapped[Direction] = mapped_column(primary_key=True)
    status: Mapped[TransactionStatus] = mapped_column(primary_key=True)
    money_in: Mapped[Decimal]
    money_out: Mapped[Decimal]
    conversion_cost: Mapped[Decimal]
