"""The supported networks. A network is enabled by its RPC URL in the settings."""

from dataclasses import dataclass, replace

from portolan.assets.models import Asset
from portolan.core.settings import DEFAULT_MAX_LOG_RANGE, get_settings


@dataclass(frozen=True)
class Network:
    id: str
    name: str
    chain_id: int
    gas_asset_id: str
    explorer_url: str
    has_l1_fee: bool = False
    """Whether transactions pay an OP Stack data fee on top of gas."""
    max_log_range: int = DEFAULT_MAX_LOG_RANGE


MAINNETS = {
    network.id: network
    for network in (
        Network("ethereum", "Ethereum", 1, "ETH:ethereum", "https://etherscan.io"),
        Network(
            "base", "Base", 8453, "ETH:base", "https://basescan.org", has_l1_fee=True
        ),
        Network("arbitrum", "Arbitrum", 42161, "ETH:arbitrum", "https://arbiscan.io"),
        Network("polygon", "Polygon", 137, "POL:polygon", "https://polygonscan.com"),
    )
}


def get_enabled_networks() -> dict[str, Network]:
    networks: dict[str, Network] = {}
    for network_id, settings in get_settings().networks.items():
        mainnet = MAINNETS[network_id]
        networks[network_id] = replace(
            mainnet,
            chain_id=settings.chain_id or mainnet.chain_id,
            max_log_range=settings.max_log_range,
        )
    return networks


def get_asset_network(asset: Asset) -> Network:
    if asset.network is None:
        raise ValueError(f"asset_id={asset.id} is not on a network")
    return get_enabled_networks()[asset.network]
