from typing import Any

from sqlalchemy.orm import Mapped, mapped_column

from portolan.core.database import Base, CreatedAt, PrimaryKey


class AuditRecord(Base):
    """One run of an operations command."""

    __tablename__ = "audit_records"

    id: Mapped[PrimaryKey]
    operator: Mapped[str]
    command: Mapped[str]
    arguments: Mapped[dict[str, Any]]
    created_at: Mapped[CreatedAt] = mapped_column(index=True)
