from uuid import UUID

from portolan.core.schemas import Amount, ResponseModel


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
