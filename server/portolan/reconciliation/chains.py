"""Compares wallet and vault accounts with the chain, at the block that the ledger mirrors."""

from collections.abc import Iterator

from sqlalchemy import and_, func, select

from portolan.assets.models import Asset
from portolan.assets.networks import get_enabled_networks
from portolan.core.database import db
from portolan.indexer.balances import fetch_chain_balances
from portolan.indexer.deferred import deserialize_transfers
from portolan.ledger.models import AccountStatus, LedgerAccount
from portolan.partners.chain import CallRevertedError, ChainUnavailableError
from portolan.reconciliation.schemas import Check, Discrepancy, Finding, SkippedCheck
from portolan.wallets.models import NetworkCursor, Wallet


def check_chain_balances() -> Iterator[Finding]:
    query = select(Asset).where(Asset.network.in_(get_enabled_networks()))
    for asset in db.session.scalars(query).all():
        try:
            yield from check_asset(asset)
        except (ChainUnavailableError, CallRevertedError) as error:
            yield SkippedCheck(check=Check.CHAIN_BALANCE, reason=f"{asset.id}: {error}")


def check_asset(asset: Asset) -> Iterator[Discrepancy]:
    is_wallet_account = and_(
        LedgerAccount.user_id == Wallet.user_id,
        LedgerAccount.asset_id == asset.id,
        LedgerAccount.status != AccountStatus.CLOSED,
    )
    # One statement, because the indexer commits the cursor together with the balances.
    query = (
        select(
            Wallet.user_id,
            Wallet.address,
            LedgerAccount.id.label("account_id"),
            func.coalesce(LedgerAccount.balance, 0).label("balance"),
            NetworkCursor.block_number,
            NetworkCursor.deferred_transfers,
        )
        .join_from(Wallet, NetworkCursor, NetworkCursor.network == asset.network)
        .outerjoin(LedgerAccount, is_wallet_account)
        .where(
            Wallet.removed_at.is_(None), Wallet.opened_asset_ids.contains([asset.id])
        )
    )
    rows = db.session.execute(query).all()
    if not rows:
        return
    block_number = rows[0].block_number
    addresses = list({row.address for row in rows})
    deferred_transfers = deserialize_transfers(rows[0].deferred_transfers)
    chain_balances = fetch_chain_balances(
        asset, addresses, block_number, deferred_transfers
    )
    for row in rows:
        if chain_balances[row.address] != row.balance:
            yield Discrepancy(
                check=Check.CHAIN_BALANCE,
                user_id=row.user_id,
                account_id=row.account_id,
                asset_id=asset.id,
                expected=row.balance,
                actual=chain_balances[row.address],
                detail=f"block_number={block_number}",
            )
