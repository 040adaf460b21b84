from datetime import date
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from portolan.core.database import Base, CreatedAt, PrimaryKey, UserKey
from portolan.ledger.models import LedgerAccount
from portolan.statements.file_names import build_file_name


class StatementFormat(StrEnum):
    PDF = auto()
    CSV = auto()
    XERO = auto()
    QUICKBOOKS = auto()
    CAMT053 = auto()


class StatementStatus(StrEnum):
    PENDING = auto()
    READY = auto()
    FAILED = auto()


FILE_SUFFIXES = {
    StatementFormat.CSV: ".csv",
    StatementFormat.PDF: ".pdf",
    StatementFormat.XERO: "-xero.csv",
    StatementFormat.QUICKBOOKS: "-quickbooks.csv",
    StatementFormat.CAMT053: "-camt053.xml",
}
MIME_TYPES = {
    StatementFormat.CSV: "text/csv",
    StatementFormat.PDF: "application/pdf",
    StatementFormat.XERO: "text/csv",
    StatementFormat.QUICKBOOKS: "text/csv",
    StatementFormat.CAMT053: "application/xml",
}


class Statement(Base):
    __tablename__ = "statements"
    __table_args__ = (Index(None, "user_id", "created_at", "id"),)

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserKey]
    account_id: Mapped[UUID] = mapped_column(ForeignKey("ledger_accounts.id"))
    from_date: Mapped[date]
    to_date: Mapped[date]
    format: Mapped[StatementFormat]
    created_at: Mapped[CreatedAt]

    status: Mapped[StatementStatus] = mapped_column(default=StatementStatus.PENDING)
    progress_percent: Mapped[int] = mapped_column(default=0)
    attempt_count: Mapped[int] = mapped_column(default=0)
    row_count: Mapped[int | None]

    account: Mapped[LedgerAccount] = relationship(lazy="joined", innerjoin=True)

    @property
    def file_ref(self) -> str:
        return f"users/{self.user_id}/statements/{self.id}"

    @property
    def file_name(self) -> str:
        return build_file_name(
            f"statement {self.account.asset_id} {self.from_date} to {self.to_date}",
            FILE_SUFFIXES[self.format],
        )

    @property
    def mime_type(self) -> str:
        return MIME_TYPES[self.format]
