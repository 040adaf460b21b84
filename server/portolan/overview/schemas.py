import datetime
from typing import Literal

from portolan.accounts.schemas import FiatAccountResponse
from portolan.core.schemas import Amount, RequestModel, ResponseModel
from portolan.vaults.schemas import VaultPositionResponse
from portolan.wallets.schemas import WalletSummary

Period = Literal["1W", "1M", "3M", "1Y", "ALL"]


class HistoryQuery(RequestModel):
    period: Period


class DailyValue(ResponseModel):
    date: datetime.date
    value: Amount | None
    """Null if an asset held on this date has no price."""


class ValueHistory(ResponseModel):
    currency: str
    items: list[DailyValue]


class PendingSummary(ResponseModel):
    count: int
    value: Amount | None


class Overview(ResponseModel):
    as_of: datetime.datetime
    currency: str
    """The display currency of every value."""
    total_value: Amount
    """The spendable balances plus pending moves between them, without unpriced assets."""
    has_missing_price: bool
    has_stale_price: bool
    history: list[DailyValue]
    """The period 1M."""
    pending: PendingSummary
    accounts: list[FiatAccountResponse]
    wallet: WalletSummary | None
    vault_positions: list[VaultPositionResponse]
