from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from portolan.core.clock import get_now
from portolan.core.database import Base, CreatedAt, PrimaryKey, UserKey


class InvitationStatus(StrEnum):
    OPEN = auto()
    USED = auto()
    REVOKED = auto()


class Invitation(Base):
    __tablename__ = "invitations"

    id: Mapped[PrimaryKey]
    code_hash: Mapped[str] = mapped_column(unique=True)
    status: Mapped[InvitationStatus] = mapped_column(default=InvitationStatus.OPEN)
    note: Mapped[str | None]
    expires_at: Mapped[datetime]
    used_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[CreatedAt]


class OneTimeCode(Base):
    """The latest code that was requested for an email address."""

    __tablename__ = "one_time_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class Device(Base):
    """One installation of the app on which a user has signed in."""

    __tablename__ = "devices"
    __table_args__ = (
        Index(
            None,
            "user_id",
            "secret_hash",
            unique=True,
            postgresql_where=text("revoked_at IS NULL"),
        ),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserKey]
    secret_hash: Mapped[str]
    name: Mapped[str | None]
    is_sign_up_device: Mapped[bool] = mapped_column(default=False)
    verified_at: Mapped[datetime | None]
    revoked_at: Mapped[datetime | None]
    last_active_at: Mapped[datetime] = mapped_column(default=get_now)
    created_at: Mapped[CreatedAt]

    @property
    def is_verified(self) -> bool:
        return self.verified_at is not None


class AuthSession(Base):
    """One sign-in. Its tokens are valid only while this row exists."""

    __tablename__ = "auth_sessions"

    id: Mapped[PrimaryKey]
    device_id: Mapped[UUID] = mapped_column(ForeignKey("devices.id"), index=True)
    refresh_token_id: Mapped[UUID] = mapped_column(default=uuid4)
    previous_refresh_token_id: Mapped[UUID | None]
    refreshed_at: Mapped[datetime] = mapped_column(default=get_now, index=True)
    socket_ids: Mapped[list[str]] = mapped_column(default=list)
    created_at: Mapped[CreatedAt]
