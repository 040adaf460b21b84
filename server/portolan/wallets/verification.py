"""Checks that a network's RPC URL serves the chain and the tokens that are listed for it."""

from portolan.assets.models import Asset
from portolan.assets.networks import Network, get_asset_network
from portolan.core.errors import ApiError
from portolan.partners.chain import CallRevertedError
from portolan.partners.contracts import encode_call, read_integer
from portolan.partners.registry import get_chain


class NetworkMismatchError(ApiError):
    code = "network_mismatch"


def check_chain_id(network: Network) -> None:
    chain_id = get_chain(network.id).get_chain_id()
    if chain_id != network.chain_id:
        raise NetworkMismatchError(
            f"the RPC URL of network={network.id} serves chain_id={chain_id}, "
            f"expected {network.chain_id}"
        )


def check_token(asset: Asset) -> None:
    chain = get_chain(get_asset_network(asset).id)
    description = f"contract={asset.contract} of {asset.id}"
    if asset.contract is None or not chain.has_code(asset.contract):
        raise NetworkMismatchError(f"{description} has no code")
    try:
        decimals = read_integer(chain, encode_call(asset.contract, "decimals()"))
    except CallRevertedError as error:
        raise NetworkMismatchError(f"{description} has no decimals()") from error
    if decimals != asset.decimals:
        raise NetworkMismatchError(
            f"{description} has decimals={decimals}, expected {asset.decimals}"
        )
