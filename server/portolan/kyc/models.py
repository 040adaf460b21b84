from datetime import date, datetime
from enum import StrEnum, auto

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from portolan.core.database import Base, CreatedAt, PrimaryKey, UserKey
from portolan.users.models import KycStatus


class SubmissionPurpose(StrEnum):
    ONBOARDING = auto()
    EMAIL_CHANGE = auto()
    """Checks a verified user again, without changing User.kyc_status."""


class KycSubmission(Base):
    """One identity check. Its ID is the idempotency key at the partner."""

    __tablename__ = "kyc_submissions"
    __table_args__ = (
        Index(
            None, "user_id", "purpose", unique=True, postgresql_where=text("is_current")
        ),
        Index(None, "user_id"),
        Index(None, "status", "created_at"),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserKey]
    purpose: Mapped[SubmissionPurpose]
    is_current: Mapped[bool] = mapped_column(default=True)
    """False once a later submission has replaced it, or an email change has used it."""
    is_dispatched: Mapped[bool] = mapped_column(default=False)
    status: Mapped[KycStatus] = mapped_column(default=KycStatus.PENDING)
    reason: Mapped[str | None]
    created_at: Mapped[CreatedAt]
    decided_at: Mapped[datetime | None]

    email: Mapped[str]
    legal_name: Mapped[str]
    date_of_birth: Mapped[date]
    country: Mapped[str]
    city: Mapped[str]
    address_line: Mapped[str]
    company_name: Mapped[str | None]
    registration_number: Mapped[str | None]

    @property
    def photo_ref(self) -> str:
        return f"users/{self.user_id}/kyc/{self.id}"
