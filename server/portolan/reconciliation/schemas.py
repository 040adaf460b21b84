from enum import StrEnum, auto
from uuid import UUID

from portolan.core.schemas import Amount, ResponseModel


class Check(StrEnum):
    LEDGER_SUM = auto()
    STORED_BALANCE = auto()
    DAILY_TOTAL = auto()
    PARTNER_BALANCE = auto()
    CHAIN_BALANCE = auto()


class Discrepancy(ResponseModel):
    check: Check
    asset_id: str
    expected: Amount
    """By the ledger."""
    actual: Amount
    user_id: UUID | None = None
    account_id: UUID | None = None
    detail: str | None = None


class SkippedCheck(ResponseModel):
    check: Check
    reason: str
    account_id: UUID | None = None


Finding = Discrepancy | SkippedCheck


class ReconciliationReport(ResponseModel):
    discrepancies: list[Discrepancy]
    skipped: list[SkippedCheck]
