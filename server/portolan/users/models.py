from datetime import date, datetime, time
from enum import StrEnum, auto
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from portolan.core.clock import get_now
from portolan.core.database import Base, CreatedAt, PrimaryKey


class UserType(StrEnum):
    INDIVIDUAL = auto()
    BUSINESS = auto()


class KycStatus(StrEnum):
    NONE = auto()
    PENDING = auto()
    VERIFIED = auto()
    REJECTED = auto()


class User(Base):
    __tablename__ = "users"

    id: Mapped[PrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    type: Mapped[UserType]
    time_zone: Mapped[str]
    invitation_id: Mapped[UUID | None] = mapped_column(unique=True)
    display_currency: Mapped[str] = mapped_column(
        ForeignKey("assets.id"), default="EUR"
    )
    biometrics_enabled: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreatedAt]

    password_hash: Mapped[str | None]
    email_verified_at: Mapped[datetime | None]
    suspended_at: Mapped[datetime | None]
    deletion_requested_at: Mapped[datetime | None]
    deleted_at: Mapped[datetime | None]

    kyc_status: Mapped[KycStatus] = mapped_column(default=KycStatus.NONE)
    kyc_reason: Mapped[str | None]
    legal_name: Mapped[str | None]
    company_name: Mapped[str | None]
    country: Mapped[str | None]
    city: Mapped[str | None]
    address_line: Mapped[str | None]

    # Until hold_ends_at, fiat cannot go to a recipient changed since hold_started_at.
    hold_started_at: Mapped[datetime | None]
    hold_ends_at: Mapped[datetime | None]

    @property
    def has_password(self) -> bool:
        return self.password_hash is not None

    @property
    def is_email_verified(self) -> bool:
        return self.email_verified_at is not None

    @property
    def active_hold_ends_at(self) -> datetime | None:
        is_active = self.hold_ends_at is not None and self.hold_ends_at > get_now()
        return self.hold_ends_at if is_active else None

    @property
    def holder_name(self) -> str | None:
        """The name in which the user's accounts are held."""
        return self.company_name if self.type is UserType.BUSINESS else self.legal_name

    def get_booking_date(self, timestamp: datetime) -> date:
        return timestamp.astimezone(ZoneInfo(self.time_zone)).date()

    def get_current_date(self) -> date:
        return self.get_booking_date(get_now())

    def get_start_of_day(self, booking_date: date) -> datetime:
        return datetime.combine(booking_date, time.min, ZoneInfo(self.time_zone))
