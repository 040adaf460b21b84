"""A wallet's balances, from the ledger. Nothing here calls a chain."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select

from portolan.accounts.balances import list_balances
from portolan.accounts.schemas import AccountBalance
from portolan.assets.networks import get_enabled_networks
from portolan.core.database import db
from portolan.core.money import ZERO
from portolan.ledger.models import AccountKind
from portolan.rates.service import load_price_table
from portolan.users.models import User
from portolan.wallets.models import NetworkCursor, Wallet
from portolan.wallets.schemas import WalletDetails, WalletResponse, WalletSummary
from portolan.wallets.service import find_wallet, is_proven_on_device


def summarize_wallet(
    wallet: Wallet, balances: Sequence[AccountBalance]
) -> WalletSummary:
    opened_network_ids = [
        network.id
        for network in get_enabled_networks().values()
        if network.gas_asset_id in wallet.opened_asset_ids
    ]
    return WalletSummary(
        id=wallet.id,
        address=wallet.address,
        as_of=db.session.scalar(
            select(func.min(NetworkCursor.synced_at)).where(
                NetworkCursor.network.in_(opened_network_ids)
            )
        ),
        assets=[balance for balance in balances if balance.kind is AccountKind.WALLET],
    )


def describe_wallet(user: User, device_id: UUID) -> WalletResponse:
    wallet = find_wallet(user.id)
    if wallet is None:
        return WalletResponse(wallet=None)
    summary = summarize_wallet(wallet, list_balances(user, load_price_table()))
    values = [balance.value for balance in summary.assets]
    return WalletResponse(
        wallet=WalletDetails(
            **dict(summary),
            networks=list(get_enabled_networks()),
            connected_at=wallet.connected_at,
            is_watch_only=wallet.proven_at is None,
            is_proven_on_device=is_proven_on_device(wallet, device_id),
            total_value=None if None in values else sum(filter(None, values), ZERO),
            currency=user.display_currency,
        )
    )
