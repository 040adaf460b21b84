from datetime import datetime
from typing import Any

from sqlalchemy.orm import Mapped, mapped_column

from portolan.core.clock import get_now
from portolan.core.database import Base, CreatedAt, PrimaryKey


class OutboxMessage(Base):
    """A side effect that has not succeeded yet. The row is deleted when it does."""

    __tablename__ = "outbox_messages"

    id: Mapped[PrimaryKey]
    handler_name: Mapped[str]
    arguments: Mapped[dict[str, Any]]
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_now, index=True)
    last_error: Mapped[str | None]
    created_at: Mapped[CreatedAt]
