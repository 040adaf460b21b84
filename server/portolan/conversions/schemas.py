from pydantic import Field

from portolan.core.schemas import Amount, ResponseModel


class ConversionOption(ResponseModel):
    from_asset: str = Field(serialization_alias="from")
    balance: Amount
    """The spendable balance in the source asset."""
    to_assets: list[str] = Field(serialization_alias="to")


class ConversionOptionList(ResponseModel):
    items: list[ConversionOption]
    needs_wallet: bool
    """More pairs become available once this device has proven a wallet."""
