from portolan.assets.models import AssetKind
from portolan.core.schemas import ResponseModel


class AssetResponse(ResponseModel):
    id: str
    kind: AssetKind
    symbol: str
    name: str
    decimals: int
    network: str | None
    contract: str | None
    peg_currency: str | None


class NetworkResponse(ResponseModel):
    id: str
    name: str
    chain_id: int
    gas_asset_id: str
    explorer_url: str


class AssetList(ResponseModel):
    items: list[AssetResponse]
    networks: list[NetworkResponse]
