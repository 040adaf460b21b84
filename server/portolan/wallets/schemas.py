from datetime import datetime
from uuid import UUID

from portolan.accounts.schemas import AccountBalance
from portolan.core.schemas import ResponseModel


class WalletSummary(ResponseModel):
    id: UUID
    address: str
    as_of: datetime | None
    """When the balances were last read from the chains."""
    assets: list[AccountBalance]
