from sqlalchemy.orm import Mapped, mapped_column

from portolan.core.database import Base, CreatedAt, PrimaryKey


class ReconciliationRun(Base):
    __tablename__ = "reconciliation_runs"

    id: Mapped[PrimaryKey]
    discrepancy_count: Mapped[int]
    skipped_count: Mapped[int]
    created_at: Mapped[CreatedAt] = mapped_column(index=True)
