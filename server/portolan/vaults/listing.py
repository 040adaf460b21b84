"""Lists a vault from what its contract reports."""

import re
from uuid import uuid4

from eth_utils.address import to_checksum_address
from sqlalchemy import select

from portolan.assets.models import Asset, AssetKind
from portolan.core.database import db
from portolan.core.errors import FieldError
from portolan.core.text import clean_text
from portolan.partners.chain import CallRevertedError
from portolan.partners.contracts import encode_call, read_integer, read_values
from portolan.partners.registry import get_chain
from portolan.vaults.models import Vault
from portolan.vaults.sampling import apply_sample, fetch_sample
from portolan.vaults.schemas import VaultRequest

SYMBOL_PATTERN = re.compile(r"[A-Za-z0-9._-]{2,48}")


def add_vault(request: VaultRequest) -> Vault:
    if find_asset(request.network, request.contract):
        raise FieldError(
            "contract", "already_exists", f"{request.contract} is already listed"
        )
    asset, share_asset = fetch_assets(request)
    check_share_symbol(share_asset)
    vault = Vault(
        id=uuid4(),
        network=request.network,
        contract=request.contract,
        asset=asset,
        share_asset=share_asset,
        risk_text=request.risk_text,
    )
    sample = fetch_sample(vault)
    vault.share_price = sample.share_price
    db.session.add(vault)
    db.session.flush()
    apply_sample(vault, sample)
    return vault


def find_asset(network_id: str, contract: str) -> Asset | None:
    return db.session.scalar(
        select(Asset).where(Asset.network == network_id, Asset.contract == contract)
    )


def fetch_assets(request: VaultRequest) -> tuple[Asset, Asset]:
    """Return the listed token that the vault holds, and its unsaved share asset."""
    chain, contract = get_chain(request.network), request.contract
    try:
        [token] = read_values(chain, [encode_call(contract, "asset()")], "address")
        name, symbol = read_values(
            chain,
            [encode_call(contract, "name()"), encode_call(contract, "symbol()")],
            "string",
        )
        decimals = read_integer(chain, encode_call(contract, "decimals()"))
    except CallRevertedError as error:
        raise FieldError(
            "contract",
            "invalid",
            f"{contract} is not an ERC-4626 vault on network={request.network}",
        ) from error
    asset = find_asset(request.network, to_checksum_address(token))
    if asset is None or asset.kind is not AssetKind.TOKEN:
        raise FieldError(
            "contract", "currency_unsupported", f"asset={token} is not a listed token"
        )
    symbol = request.symbol or symbol
    return asset, Asset(
        id=f"{symbol}:{request.network}",
        kind=AssetKind.VAULT_SHARE,
        symbol=symbol,
        name=request.name or clean_text(name),
        decimals=decimals,
        network=request.network,
        contract=contract,
    )


def check_share_symbol(share_asset: Asset) -> None:
    """Capabilities name assets by symbol, so a share must not take a currency's symbol."""
    symbol = share_asset.symbol
    is_currency = (Asset.symbol == symbol) & (Asset.kind != AssetKind.VAULT_SHARE)
    conflict = db.session.scalar(
        select(Asset.id).where((Asset.id == share_asset.id) | is_currency)
    )
    if conflict:
        raise FieldError(
            "symbol", "already_exists", f"{symbol} conflicts with asset {conflict}"
        )
    if not SYMBOL_PATTERN.fullmatch(symbol):
        raise FieldError(
            "symbol", "invalid", f"{symbol!r} does not match {SYMBOL_PATTERN.pattern}"
        )
