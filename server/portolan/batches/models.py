from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from portolan.core.database import Base, CreatedAt, PrimaryKey, UserKey
from portolan.transactions.models import Transaction, TransactionStatus

RETRYABLE_STATUSES = (TransactionStatus.FAILED, TransactionStatus.CANCELLED)


class Batch(Base):
    __tablename__ = "batches"
    __table_args__ = (Index(None, "user_id", "created_at", "id"),)

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserKey]
    file_name: Mapped[str | None]
    created_at: Mapped[CreatedAt]
    version: Mapped[int] = mapped_column(default=1)
    """Increases with every edit and every confirmation."""
    confirmed_review_hashes: Mapped[list[str]] = mapped_column(default=list)
    """The idempotency keys of the confirmations so far."""


class BatchRow(Base):
    __tablename__ = "batch_rows"
    __table_args__ = (UniqueConstraint("batch_id", "row_number"),)

    id: Mapped[PrimaryKey]
    batch_id: Mapped[UUID] = mapped_column(ForeignKey("batches.id", ondelete="CASCADE"))
    row_number: Mapped[int]
    recipient: Mapped[dict[str, Any]]
    """The unvalidated fields of suppliers.schemas.RecipientFields."""
    supplier_id: Mapped[UUID | None] = mapped_column(ForeignKey("suppliers.id"))
    """None for an imported row until it is confirmed."""
    amount: Mapped[Decimal | None]
    reference: Mapped[str]
    import_errors: Mapped[dict[str, Any]] = mapped_column(default=dict)

    # The user's choice of route. Without one, the review selects the cheapest.
    from_asset: Mapped[str | None]
    rail: Mapped[str | None]

    transaction_id: Mapped[UUID | None] = mapped_column(ForeignKey("transactions.id"))
    transaction: Mapped[Transaction | None] = relationship(lazy="joined")
    """The latest attempt to pay the row."""

    @property
    def is_payable(self) -> bool:
        return self.transaction is None or self.transaction.status in RETRYABLE_STATUSES
