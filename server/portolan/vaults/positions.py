"""A position's principal follows the average cost of its shares."""

from collections.abc import Sequence
from decimal import Decimal

from sqlalchemy import delete, select

from portolan.accounts.schemas import AccountBalance
from portolan.core.database import db
from portolan.core.money import ZERO, round_amount
from portolan.ledger.models import AccountKind, LedgerAccount
from portolan.vaults.models import Vault, VaultPosition
from portolan.vaults.schemas import VaultPositionResponse

AVERAGE_PRICE_DECIMALS = 36


def find_vault_by_share(share_asset_id: str) -> Vault | None:
    return db.session.scalar(
        select(Vault).where(Vault.share_asset_id == share_asset_id)
    )


def update_position(
    account: LedgerAccount, share_change: Decimal, cost: Decimal | None = None
) -> None:
    """Follow a posting to account. Shares with no known cost count at the current price."""
    if account.kind is not AccountKind.VAULT:
        return
    if account.balance <= 0:
        db.session.execute(
            delete(VaultPosition).where(VaultPosition.account_id == account.id)
        )
    elif share_change > 0:
        position = db.session.get(VaultPosition, account.id) or open_position(account)
        if cost is None:
            cost = share_change * position.vault.share_price
        previous_shares = max(account.balance - share_change, ZERO)
        principal = previous_shares * position.average_share_price + cost
        position.average_share_price = round_amount(
            principal / (previous_shares + share_change), AVERAGE_PRICE_DECIMALS
        )


def open_position(account: LedgerAccount) -> VaultPosition:
    position = VaultPosition(
        account_id=account.id,
        vault=find_vault_by_share(account.asset_id),
        average_share_price=ZERO,
    )
    db.session.add(position)
    return position


def list_positions(balances: Sequence[AccountBalance]) -> list[VaultPositionResponse]:
    """Describe the vault accounts among balances, without shares that are being withdrawn."""
    share_balances = {
        item.id: item
        for item in balances
        if item.kind is AccountKind.VAULT and item.balance
    }
    if not share_balances:
        return []
    positions = db.session.scalars(
        select(VaultPosition)
        .where(VaultPosition.account_id.in_(share_balances))
        .order_by(VaultPosition.opened_at)
    )
    return [
        describe_position(item, share_balances[item.account_id]) for item in positions
    ]


def describe_position(
    position: VaultPosition, shares: AccountBalance
) -> VaultPositionResponse:
    vault = position.vault
    principal = vault.asset.round_amount(shares.balance * position.average_share_price)
    current_value = vault.asset.round_amount(shares.balance * vault.share_price)
    return VaultPositionResponse(
        account_id=position.account_id,
        vault_id=vault.id,
        vault_name=vault.share_asset.name,
        asset=vault.asset_id,
        apy=vault.apy,
        principal=principal,
        current_value=current_value,
        earnings=current_value - principal,
        value=shares.value,
        opened_at=position.opened_at,
    )
