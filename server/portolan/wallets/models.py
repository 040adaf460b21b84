from datetime import datetime
from decimal import Decimal
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from portolan.assets.models import Asset
from portolan.core.database import Base, CreatedAt, PrimaryKey, UserKey
from portolan.core.money import from_minor_units
from portolan.transactions.models import Transaction

GAS_ASSET_DECIMALS = 18


def calculate_max_network_fee(
    gas_limit: int, max_fee_per_gas: int, max_l1_fee: int
) -> Decimal:
    return from_minor_units(
        gas_limit * max_fee_per_gas + max_l1_fee, GAS_ASSET_DECIMALS
    )


class Wallet(Base):
    """A user's address on every enabled network. Several users can have the same one."""

    __tablename__ = "wallets"
    __table_args__ = (
        Index(
            None, "user_id", unique=True, postgresql_where=text("removed_at IS NULL")
        ),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserKey]
    address: Mapped[str]
    connected_at: Mapped[CreatedAt]
    proven_at: Mapped[datetime | None]
    """When the first device proved the address. None for a watch-only wallet."""
    removed_at: Mapped[datetime | None]
    opened_asset_ids: Mapped[list[str]] = mapped_column(default=list)
    """The assets whose opening balance the indexer has read."""


class WalletChallenge(Base):
    """The EIP-4361 message that a device is expected to sign."""

    __tablename__ = "wallet_challenges"

    device_id: Mapped[UUID] = mapped_column(ForeignKey("devices.id"), primary_key=True)
    message: Mapped[str]
    expires_at: Mapped[datetime]


class WalletProof(Base):
    """Records that a device holds the wallet's key."""

    __tablename__ = "wallet_proofs"

    wallet_id: Mapped[UUID] = mapped_column(ForeignKey("wallets.id"), primary_key=True)
    device_id: Mapped[UUID] = mapped_column(ForeignKey("devices.id"), primary_key=True)


class NetworkCursor(Base):
    """The finalized block whose state the wallet and vault accounts of a network mirror."""

    __tablename__ = "network_cursors"

    network: Mapped[str] = mapped_column(primary_key=True)
    block_number: Mapped[int] = mapped_column(BigInteger)
    synced_at: Mapped[datetime]
    """When block_number was last the newest finalized block."""
    deferred_transfers: Mapped[list[dict[str, Any]]] = mapped_column(
        JSONB, default=list
    )
    """The transfers up to block_number that are not posted yet. See indexer.deferred."""


class StepAction(StrEnum):
    TRANSFER = auto()
    RESET_APPROVAL = auto()
    APPROVE = auto()
    DEPOSIT = auto()
    WITHDRAW = auto()
    REDEEM = auto()


class StepStatus(StrEnum):
    UNSIGNED = auto()
    PENDING = auto()
    SUCCEEDED = auto()
    FAILED = auto()


class Step(Base):
    """One call on a chain. Only the last step of a transaction moves money."""

    __tablename__ = "steps"
    __table_args__ = (
        UniqueConstraint("transaction_id", "step_number"),
        UniqueConstraint("network", "sender", "nonce"),
        Index(
            None,
            "wallet_id",
            "network",
            "nonce",
            postgresql_where=text("status = 'pending'"),
        ),
    )

    id: Mapped[PrimaryKey]
    transaction_id: Mapped[UUID] = mapped_column(ForeignKey("transactions.id"))
    step_number: Mapped[int]
    step_count: Mapped[int]
    wallet_id: Mapped[UUID] = mapped_column(ForeignKey("wallets.id"))
    status: Mapped[StepStatus] = mapped_column(default=StepStatus.UNSIGNED)

    action: Mapped[StepAction]
    network: Mapped[str]
    sender: Mapped[str]
    recipient: Mapped[str]
    """The payee or the vault. Empty while a conversion has no deposit address."""
    asset_id: Mapped[str] = mapped_column(ForeignKey("assets.id"))
    amount: Mapped[Decimal]

    # The fees are in wei. A replacement raises the two caps.
    gas_limit: Mapped[int] = mapped_column(BigInteger)
    max_fee_per_gas: Mapped[int] = mapped_column(BigInteger)
    max_priority_fee_per_gas: Mapped[int] = mapped_column(BigInteger)
    max_l1_fee: Mapped[int] = mapped_column(BigInteger)

    nonce: Mapped[int | None] = mapped_column(BigInteger)
    tx_hash: Mapped[str | None]
    """Of the newest signature, and finally of the transaction that used the nonce."""
    signed_at: Mapped[datetime | None]

    transaction: Mapped[Transaction] = relationship()
    asset: Mapped[Asset] = relationship(lazy="joined", innerjoin=True)

    @property
    def is_last(self) -> bool:
        return self.step_number == self.step_count

    @property
    def max_network_fee(self) -> Decimal:
        return calculate_max_network_fee(
            self.gas_limit, self.max_fee_per_gas, self.max_l1_fee
        )

    def is_nonce_used(self, chain_nonce: int) -> bool:
        return self.nonce is not None and self.nonce < chain_nonce


class SignedTransaction(Base):
    """The signed bytes of a step, or of a replacement with the same nonce."""

    __tablename__ = "signed_transactions"

    tx_hash: Mapped[str] = mapped_column(primary_key=True)
    step_id: Mapped[UUID] = mapped_column(ForeignKey("steps.id"))
    raw_transaction: Mapped[str]

    step: Mapped[Step] = relationship()
