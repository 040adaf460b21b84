from datetime import datetime
from uuid import UUID

from portolan.assets.addresses import Address
from portolan.core.schemas import Amount, Name, RequestModel, ResponseModel


class VaultRequest(RequestModel):
    network: str
    contract: Address
    name: Name | None = None
    symbol: str | None = None
    risk_text: str = ""


class VaultPositionResponse(ResponseModel):
    account_id: UUID
    vault_id: UUID
    vault_name: str
    asset: str
    apy: Amount | None
    """A fraction: 0.05 is 5%."""
    principal: Amount
    current_value: Amount
    earnings: Amount
    """Negative after a loss."""
    value: Amount | None
    """currentValue in the display currency, or null without a price."""
    opened_at: datetime


class ProjectionPoint(ResponseModel):
    months: int
    growth_factor: Amount
    """The estimated value of a deposit of 1."""


class VaultResponse(ResponseModel):
    id: UUID
    name: str
    asset: str
    share_asset: str
    """The other side of a vault quote. Not for display."""
    network: str
    contract: str
    apy: Amount | None
    """A fraction, or null until enough share prices are sampled."""
    apy_updated_at: datetime | None
    is_apy_stale: bool
    projection: list[ProjectionPoint]
    """Months 0 to 12, or empty without an APY."""
    risk_text: str
    """Risks that are particular to this vault. May be empty."""
    is_risk_acknowledged: bool
    can_deposit: bool
    """False if the vault is disabled for the user's country."""
    account_id: UUID | None
    position: VaultPositionResponse | None


class VaultList(ResponseModel):
    items: list[VaultResponse]
    currency: str
    """The display currency."""
