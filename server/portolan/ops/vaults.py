from uuid import UUID

import click
from flask.cli import AppGroup

from portolan.assets.service import set_country_availability
from portolan.core.schemas import Amount, ResponseModel
from portolan.ops.assets import country_option
from portolan.ops.command import register_command
from portolan.vaults import listing
from portolan.vaults.models import Vault
from portolan.vaults.schemas import VaultRequest
from portolan.vaults.service import get_vault, list_enabled_vaults

group = AppGroup("vault", help="ERC-4626 vaults, and their availability by country.")

vault_option = click.option("--id", "vault_id", required=True, type=click.UUID)


class ListedVault(ResponseModel):
    id: UUID
    name: str
    asset: str
    share_asset: str
    contract: str
    apy: Amount | None
    disabled_countries: list[str]


def describe_vault(vault: Vault) -> ListedVault:
    return ListedVault(
        id=vault.id,
        name=vault.share_asset.name,
        asset=vault.asset_id,
        share_asset=vault.share_asset_id,
        contract=vault.contract,
        apy=vault.apy,
        disabled_countries=vault.share_asset.disabled_countries,
    )


@register_command(group, "list")
def list_vaults() -> list[ListedVault]:
    """List the vaults of the enabled networks."""
    return [describe_vault(vault) for vault in list_enabled_vaults()]


@register_command(group, "add")
@click.option("--network", required=True, help="For example base.")
@click.option("--contract", required=True, metavar="ADDRESS")
@click.option("--name", help="Defaults to the contract's name.")
@click.option("--symbol", help="Defaults to the contract's symbol.")
@click.option(
    "--risk-text", default="", help="Risks that are particular to this vault."
)
def add_vault(**options: str | None) -> ListedVault:
    """Offer the vault at a contract address to members."""
    return describe_vault(listing.add_vault(VaultRequest.model_validate(options)))


@register_command(group, "disable")
@vault_option
@country_option
def disable_vault(vault_id: UUID, country: str) -> ListedVault:
    """Stop deposits from a country. Its members can still withdraw."""
    vault = get_vault(vault_id)
    set_country_availability(vault.share_asset, country, is_enabled=False)
    return describe_vault(vault)


@register_command(group, "enable")
@vault_option
@country_option
def enable_vault(vault_id: UUID, country: str) -> ListedVault:
    """Allow deposits from a country again."""
    vault = get_vault(vault_id)
    set_country_availability(vault.share_asset, country, is_enabled=True)
    return describe_vault(vault)
