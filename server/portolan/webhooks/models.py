from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from portolan.core.database import Base, CreatedAt


class WebhookEvent(Base):
    __tablename__ = "webhook_events"

    partner: Mapped[str] = mapped_column(primary_key=True)
    id: Mapped[str] = mapped_column(primary_key=True)
    type: Mapped[str]
    resource_id: Mapped[str]
    created_at: Mapped[CreatedAt] = mapped_column(index=True)
    processed_at: Mapped[datetime | None]
