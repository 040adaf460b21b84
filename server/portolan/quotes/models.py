from datetime import datetime
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from portolan.core.database import Base, CreatedAt, PrimaryKey, UserKey
from portolan.partners.fiat import Charges
from portolan.transactions.models import Channel, TransactionKind


class Quote(Base):
    """The reviewed terms of one outgoing operation. At most one transaction consumes it."""

    __tablename__ = "quotes"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserKey] = mapped_column(index=True)
    kind: Mapped[TransactionKind]
    channel: Mapped[Channel]
    created_at: Mapped[CreatedAt]
    expires_at: Mapped[datetime]

    from_asset: Mapped[str]
    to_asset: Mapped[str]
    account_id: Mapped[UUID] = mapped_column(ForeignKey("ledger_accounts.id"))
    destination_account_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("ledger_accounts.id")
    )

    amount_in: Mapped[Decimal]
    amount_out: Mapped[Decimal]
    rate: Mapped[Decimal]
    mid_rate: Mapped[Decimal]
    fee: Mapped[Decimal]
    conversion_cost: Mapped[Decimal]
    network_fee: Mapped[Decimal | None]
    """The most that gas can cost, over all steps."""
    network_fee_currency: Mapped[str | None]
    planned_steps: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)
    """The calls that the wallet will sign, as wallets.fees.PlannedStep."""
    partner_price_id: Mapped[str | None]
    arrival_estimate: Mapped[datetime]

    # rail and limit_currency identify the capability that permits the quote.
    rail: Mapped[str | None]
    limit_currency: Mapped[str | None]
    limit_amount: Mapped[Decimal | None]
    """None if the capability's limits do not apply."""

    counterparty: Mapped[dict[str, Any]]
    reference: Mapped[str]
    charges: Mapped[Charges | None] = mapped_column(Text)
    supplier_id: Mapped[UUID | None] = mapped_column(ForeignKey("suppliers.id"))
    supplier_version: Mapped[int | None]
    recipient_changed_at: Mapped[datetime | None]
    """When the receiving supplier or wallet was added or last edited."""
    wallet_id: Mapped[UUID | None]
    vault_id: Mapped[UUID | None]

    @property
    def total(self) -> Decimal:
        return self.amount_in + self.fee

    @property
    def fee_currency(self) -> str:
        return self.from_asset

    @property
    def requires_signature(self) -> bool:
        return self.network_fee is not None

    @property
    def partner(self) -> str:
        return {Channel.BANK: "fiat", Channel.CONVERSION: "conversion"}.get(
            self.channel, "none"
        )
