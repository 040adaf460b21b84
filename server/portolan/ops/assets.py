import click
from flask.cli import AppGroup

from portolan.assets import service
from portolan.assets.schemas import AssetResponse
from portolan.core.countries import parse_country_code
from portolan.ops.command import register_command

group = AppGroup("asset", help="Currencies, and the availability of assets by country.")

asset_option = click.option(
    "--asset", "asset_id", required=True, help="For example EUR or USDC:base."
)
country_option = click.option(
    "--country", required=True, type=parse_country_code, metavar="CODE"
)


class AssetAvailability(AssetResponse):
    disabled_countries: list[str]


@register_command(group, "list")
def list_assets() -> list[AssetAvailability]:
    """List the currencies and the assets of the enabled networks."""
    return [
        AssetAvailability.model_validate(asset)
        for asset in service.get_enabled_assets().values()
    ]


@register_command(group, "add-currency")
@click.option(
    "--code", required=True, type=str.upper, metavar="CODE", help="The ISO 4217 code."
)
@click.option("--name", required=True)
@click.option("--decimals", required=True, type=click.IntRange(0, 4))
def add_currency(code: str, name: str, decimals: int) -> AssetResponse:
    """Add a fiat currency that the partners support."""
    return AssetResponse.model_validate(service.create_currency(code, name, decimals))


@register_command(group, "disable")
@asset_option
@country_option
def disable_asset(asset_id: str, country: str) -> AssetAvailability:
    """Stop members in a country from buying an asset or paying in it."""
    asset = service.get_asset(asset_id)
    service.set_country_availability(asset, country, is_enabled=False)
    return AssetAvailability.model_validate(asset)


@register_command(group, "enable")
@asset_option
@country_option
def enable_asset(asset_id: str, country: str) -> AssetAvailability:
    """Make an asset available in a country again."""
    asset = service.get_asset(asset_id)
    service.set_country_availability(asset, country, is_enabled=True)
    return AssetAvailability.model_validate(asset)
