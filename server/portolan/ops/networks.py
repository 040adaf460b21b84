from flask.cli import AppGroup

from portolan.assets.networks import get_enabled_networks
from portolan.assets.schemas import AssetResponse
from portolan.assets.service import get_enabled_assets
from portolan.ops.command import register_command
from portolan.wallets.verification import check_chain_id, check_token

group = AppGroup("network", help="The networks that have an RPC URL.")


@register_command(group, "verify")
def verify_networks() -> list[AssetResponse]:
    """Check each RPC URL's chain ID, and the code and decimals of every listed token."""
    for network in get_enabled_networks().values():
        check_chain_id(network)
    tokens = [asset for asset in get_enabled_assets().values() if asset.contract]
    for token in tokens:
        check_token(token)
    return [AssetResponse.model_validate(token) for token in tokens]
