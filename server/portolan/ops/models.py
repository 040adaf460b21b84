from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from portolan.core.database import Base, CreatedAt, PrimaryKey


class AuditRecord(Base):
    """One run of an operations command."""

    __tablename__ = "audit_records"

    id: Mapped[PrimaryKey]
    operator: Mapped[str]
    command: Mapped[str]
    arguments: Mapped[dict[str, Any]]
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    """The member whom --email selected."""
    created_at: Mapped[CreatedAt] = mapped_column(index=True)
