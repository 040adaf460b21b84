from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from portolan.assets.schemas import AssetResponse
from portolan.core.schemas import CalendarDate, RequestModel, ResponseModel
from portolan.ledger.models import AccountKind, AccountStatus
from portolan.statements.models import StatementFormat, StatementStatus


class StatementRequest(RequestModel):
    account_id: UUID
    from_date: CalendarDate = Field(alias="from")
    to_date: CalendarDate = Field(alias="to")
    format: StatementFormat


class StatementAccount(ResponseModel):
    id: UUID
    kind: AccountKind
    status: AccountStatus
    asset: AssetResponse
    created_at: datetime


class StatementAccountOption(StatementAccount):
    formats: list[StatementFormat]


class StatementAccountList(ResponseModel):
    items: list[StatementAccountOption]


class StatementResponse(ResponseModel):
    id: UUID
    account_id: UUID
    account: StatementAccount
    from_date: date = Field(serialization_alias="from")
    to_date: date = Field(serialization_alias="to")
    """The requested end, or the day of the request if that is earlier."""
    format: StatementFormat
    status: StatementStatus
    progress_percent: int
    row_count: int | None
    """Null until the statement is ready."""
    file_name: str
    mime_type: str
    created_at: datetime


class StatementPage(ResponseModel):
    items: list[StatementResponse]
    next_cursor: str | None
