from uuid import UUID

from portolan.assets.schemas import AssetResponse
from portolan.core.schemas import Amount, ResponseModel
from portolan.ledger.models import AccountKind, AccountStatus


class AccountBalance(ResponseModel):
    id: UUID
    kind: AccountKind
    status: AccountStatus
    asset: AssetResponse
    balance: Amount
    """What the user can spend: the posted balance less pending wallet sends."""
    value: Amount | None
    """balance in the display currency, or null without a price."""
    is_price_stale: bool


class BankDetails(ResponseModel):
    currency: str
    rail: str
    holder_name: str
    iban: str | None
    bic: str | None
    account_number: str | None
    swift: str | None


class FiatAccountResponse(AccountBalance, BankDetails):
    incoming_rails: list[str]
    outgoing_rails: list[str]


class FiatAccountList(ResponseModel):
    items: list[FiatAccountResponse]
