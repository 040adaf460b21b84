from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from portolan.core.database import Base
from portolan.transactions.models import Transaction


class ConversionOrder(Base):
    """The last known state of the partner's order. Its ID is its transaction's."""

    __tablename__ = "conversion_orders"
    __table_args__ = (
        Index(
            None,
            "deposit_address",
            postgresql_where=text("deposit_address IS NOT NULL"),
        ),
        Index(
            None,
            "open_deposit_id",
            postgresql_where=text("open_deposit_id IS NOT NULL"),
        ),
    )

    id: Mapped[UUID] = mapped_column(ForeignKey("transactions.id"), primary_key=True)
    # Each is the fiat partner's account ID or a wallet address.
    source: Mapped[str]
    destination: Mapped[str]

    is_accepted: Mapped[bool] = mapped_column(default=False)
    """The partner has answered for this key, so the order can be read."""
    deposit_address: Mapped[str | None]
    sender_address: Mapped[str | None]
    refund_tx_hash: Mapped[str | None]
    failure_reason: Mapped[str | None]

    open_deposit_id: Mapped[UUID | None] = mapped_column(ForeignKey("transactions.id"))
    """The transaction that paid deposit_address, until the payout or refund is posted.

    It differs from id if the user paid that address from another wallet app.
    """
    is_paid_out: Mapped[bool] = mapped_column(default=False)

    transaction: Mapped[Transaction] = relationship(
        foreign_keys=id, lazy="joined", innerjoin=True
    )

    @property
    def has_partner_tx_hash(self) -> bool:
        return bool(self.transaction.payout_tx_hash or self.refund_tx_hash)
