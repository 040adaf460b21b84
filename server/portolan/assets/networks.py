"""The supported networks. A network is enabled by its RPC URL in the settings."""

from dataclasses import dataclass, replace

from portolan.core.settings import get_settings


@dataclass(frozen=True)
class Network:
    id: str
    name: str
    chain_id: int
    gas_asset_id: str
    explorer_url: str


MAINNETS = {
    network.id: network
    for network in (
        Network("ethereum", "Ethereum", 1, "ETH:ethereum", "https://etherscan.io"),
        Network("base", "Base", 8453, "ETH:base", "https://basescan.org"),
        Network("arbitrum", "Arbitrum", 42161, "ETH:arbitrum", "https://arbiscan.io"),
        Network("polygon", "Polygon", 137, "POL:polygon", "https://polygonscan.com"),
    )
}


def get_enabled_networks() -> dict[str, Network]:
    networks: dict[str, Network] = {}
    for network_id, settings in get_settings().networks.items():
        mainnet = MAINNETS[network_id]
        networks[network_id] = replace(
            mainnet, chain_id=settings.chain_id or mainnet.chain_id
        )
    return networks
