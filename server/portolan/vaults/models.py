from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from portolan.assets.models import Asset
from portolan.core.database import Base, CreatedAt, PrimaryKey, UserKey


class Vault(Base):
    """A listed ERC-4626 contract. Its share asset holds its name and availability."""

    __tablename__ = "vaults"

    id: Mapped[PrimaryKey]
    network: Mapped[str]
    contract: Mapped[str]
    asset_id: Mapped[str] = mapped_column(ForeignKey("assets.id"))
    share_asset_id: Mapped[str] = mapped_column(ForeignKey("assets.id"), unique=True)
    risk_text: Mapped[str]
    share_price: Mapped[Decimal]
    """The value of one share in the asset, at the latest sample."""
    apy: Mapped[Decimal | None]
    apy_updated_at: Mapped[datetime | None]

    asset: Mapped[Asset] = relationship(
        foreign_keys=asset_id, lazy="joined", innerjoin=True
    )
    share_asset: Mapped[Asset] = relationship(
        foreign_keys=share_asset_id, lazy="joined", innerjoin=True
    )


class SharePriceSample(Base):
    __tablename__ = "share_price_samples"

    vault_id: Mapped[UUID] = mapped_column(ForeignKey("vaults.id"), primary_key=True)
    sampled_at: Mapped[datetime] = mapped_column(primary_key=True)
    """The timestamp of the sampled block."""
    share_price: Mapped[Decimal]


class VaultPosition(Base):
    """What the shares in a ledger account cost. It exists while the account holds any."""

    __tablename__ = "vault_positions"

    account_id: Mapped[UUID] = mapped_column(
        ForeignKey("ledger_accounts.id"), primary_key=True
    )
    vault_id: Mapped[UUID] = mapped_column(ForeignKey("vaults.id"))
    average_share_price: Mapped[Decimal]
    opened_at: Mapped[CreatedAt]

    vault: Mapped[Vault] = relationship(lazy="joined", innerjoin=True)


class RiskAcknowledgement(Base):
    __tablename__ = "risk_acknowledgements"

    user_id: Mapped[UserKey] = mapped_column(primary_key=True)
    vault_id: Mapped[UUID] = mapped_column(ForeignKey("vaults.id"), primary_key=True)
    created_at: Mapped[CreatedAt]
