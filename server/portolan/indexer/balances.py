"""Compares the ledger with the chain's balances at one block."""

import logging
from collections import defaultdict
from collections.abc import Sequence
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select

from portolan.assets.models import Asset, AssetKind
from portolan.assets.networks import get_asset_network
from portolan.assets.service import get_asset
from portolan.core.database import db
from portolan.core.money import from_minor_units
from portolan.indexer.deferred import exclude_transfers
from portolan.indexer.recording import add_external_transaction
from portolan.ledger.models import AccountStatus, EntryType, LedgerAccount
from portolan.ledger.service import get_open_accounts, post_ledger_entries
from portolan.partners.chain import CallRevertedError
from portolan.partners.contracts import encode_call, read_values
from portolan.partners.registry import get_chain
from portolan.users.models import User
from portolan.vaults.positions import update_position
from portolan.wallets.models import Wallet
from portolan.wallets.service import get_or_open_account
from portolan.wallets.transfers import Transfer, build_wallet_transaction

logger = logging.getLogger(__name__)


def fetch_chain_balances(
    asset: Asset,
    addresses: Sequence[str],
    block_number: int,
    deferred_transfers: Sequence[Transfer],
) -> dict[str, Decimal]:
    """Return the balance of each address at block_number, without deferred_transfers."""
    chain = get_chain(get_asset_network(asset).id)
    if asset.contract:
        calls = [
            encode_call(asset.contract, "balanceOf(address)", address)
            for address in addresses
        ]
        results = read_values(chain, calls, "uint256", block_number)
        values = dict(zip(addresses, results, strict=True))
    else:
        values = chain.get_balances(addresses, block_number)
    balances = {
        address: from_minor_units(value, asset.decimals)
        for address, value in values.items()
    }
    return exclude_transfers(
        balances, [item for item in deferred_transfers if item.asset_id == asset.id]
    )


def fetch_wallet_balances(
    wallets: Sequence[Wallet],
    assets: Sequence[Asset],
    block_number: int,
    deferred_transfers: Sequence[Transfer],
) -> defaultdict[UUID, dict[str, Decimal]]:
    """Read what logs cannot explain, by user ID and asset ID: gas and opening balances."""
    balances: defaultdict[UUID, dict[str, Decimal]] = defaultdict(dict)
    for asset in assets:
        due_wallets = [
            wallet
            for wallet in wallets
            if asset.kind is AssetKind.GAS or asset.id not in wallet.opened_asset_ids
        ]
        addresses = list({wallet.address for wallet in due_wallets})
        try:
            chain_balances = fetch_chain_balances(
                asset, addresses, block_number, deferred_transfers
            )
        except CallRevertedError as error:
            # One failing contract must not stop the network. The next run reads it again.
            logger.warning("cannot read balances of asset_id=%s: %s", asset.id, error)
            continue
        for wallet in due_wallets:
            balances[wallet.user_id][asset.id] = chain_balances[wallet.address]
    return balances


def get_ledger_balances(asset_id: str) -> dict[UUID, Decimal]:
    """Return the posted balance of every open account in an asset, by user ID."""
    rows = db.session.execute(
        select(LedgerAccount.user_id, LedgerAccount.balance).where(
            LedgerAccount.asset_id == asset_id,
            LedgerAccount.status != AccountStatus.CLOSED,
        )
    )
    return {row.user_id: row.balance for row in rows}


def post_remainders(
    user: User, wallet: Wallet, chain_balances: dict[str, Decimal]
) -> None:
    """Post what the recorded transfers and fees leave unexplained.

    An asset's first remainder is its opening balance. A later one is a movement of the
    gas asset inside a contract call, which emits no log.
    """
    accounts = get_open_accounts(user.id)
    for asset_id, chain_balance in chain_balances.items():
        is_held = bool(chain_balance) or asset_id in accounts
        if not is_held and get_asset(asset_id).kind is AssetKind.VAULT_SHARE:
            continue
        account = accounts.get(asset_id) or get_or_open_account(user.id, asset_id)
        remainder = chain_balance - account.balance
        if not remainder:
            continue
        if asset_id in wallet.opened_asset_ids:
            add_external_transaction(
                user, wallet, build_wallet_transaction(wallet, account, remainder)
            )
        else:
            post_ledger_entries(user, account.id, EntryType.OPENING_BALANCE, remainder)
            update_position(account, remainder)
    wallet.opened_asset_ids = sorted({*wallet.opened_asset_ids, *chain_balances})
