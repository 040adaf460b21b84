from collections.abc import Sequence
from datetime import timedelta
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from portolan.accounts.balances import list_balances
from portolan.assets.networks import get_enabled_networks
from portolan.core.clock import get_now
from portolan.core.database import db
from portolan.core.errors import NotFoundError
from portolan.core.money import RATE_CONTEXT
from portolan.rates.service import load_price_table
from portolan.transactions.schemas import Counterparty
from portolan.users.models import User
from portolan.vaults.models import RiskAcknowledgement, Vault
from portolan.vaults.positions import list_positions
from portolan.vaults.schemas import ProjectionPoint, VaultList, VaultResponse

MAX_APY_AGE = timedelta(hours=24)
MONTHS_PER_YEAR = 12


def get_vault(vault_id: UUID) -> Vault:
    vault = db.session.get(Vault, vault_id)
    if vault is None or vault.network not in get_enabled_networks():
        raise NotFoundError("vault", vault_id)
    return vault


def list_enabled_vaults() -> list[Vault]:
    vaults = db.session.scalars(
        select(Vault).where(Vault.network.in_(get_enabled_networks()))
    )
    return sorted(vaults, key=lambda vault: (vault.network, vault.share_asset.name))


def build_counterparty(vault: Vault) -> dict[str, str]:
    return Counterparty(
        name=vault.share_asset.name, address=vault.contract, network=vault.network
    ).to_snapshot()


def list_vaults(user: User) -> VaultList:
    """Omit the vaults that are disabled for the user, unless they hold a position there."""
    vaults = describe_vaults(user, list_enabled_vaults())
    return VaultList(
        items=[vault for vault in vaults if vault.can_deposit or vault.position],
        currency=user.display_currency,
    )


def describe_vault(user: User, vault: Vault) -> VaultResponse:
    return describe_vaults(user, [vault])[0]


def describe_vaults(user: User, vaults: Sequence[Vault]) -> list[VaultResponse]:
    balances = list_balances(user, load_price_table())
    account_ids = {balance.asset.id: balance.id for balance in balances}
    positions = {position.vault_id: position for position in list_positions(balances)}
    acknowledged_ids = list_acknowledged_vault_ids(user.id)
    return [
        VaultResponse(
            id=vault.id,
            name=vault.share_asset.name,
            asset=vault.asset_id,
            share_asset=vault.share_asset_id,
            network=vault.network,
            contract=vault.contract,
            apy=vault.apy,
            apy_updated_at=vault.apy_updated_at,
            is_apy_stale=is_apy_stale(vault),
            projection=[] if vault.apy is None else calculate_projection(vault.apy),
            risk_text=vault.risk_text,
            is_risk_acknowledged=vault.id in acknowledged_ids,
            can_deposit=can_deposit(user, vault),
            account_id=account_ids.get(vault.share_asset_id),
            position=positions.get(vault.id),
        )
        for vault in vaults
    ]


def is_apy_stale(vault: Vault) -> bool:
    return (
        vault.apy_updated_at is not None
        and get_now() - vault.apy_updated_at > MAX_APY_AGE
    )


def can_deposit(user: User, vault: Vault) -> bool:
    return user.country not in (
        *vault.share_asset.disabled_countries,
        *vault.asset.disabled_countries,
    )


def calculate_projection(apy: Decimal) -> list[ProjectionPoint]:
    """Return (1 + apy) ** (months / 12) for months 0 to 12."""
    return [
        ProjectionPoint(
            months=months,
            growth_factor=RATE_CONTEXT.power(1 + apy, Decimal(months) / MONTHS_PER_YEAR)
            if months
            else Decimal(1),
        )
        for months in range(MONTHS_PER_YEAR + 1)
    ]


def list_acknowledged_vault_ids(user_id: UUID) -> set[UUID]:
    return set(
        db.session.scalars(
            select(RiskAcknowledgement.vault_id).where(
                RiskAcknowledgement.user_id == user_id
            )
        )
    )


def acknowledge_risks(user_id: UUID, vault: Vault) -> None:
    db.session.execute(
        insert(RiskAcknowledgement)
        .values(user_id=user_id, vault_id=vault.id)
        .on_conflict_do_nothing()
    )
