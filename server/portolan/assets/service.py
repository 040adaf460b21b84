from decimal import Decimal

from sqlalchemy import ColumnElement, exists, or_, select

from portolan.assets.models import Asset, AssetKind
from portolan.assets.networks import get_enabled_networks
from portolan.core.database import db
from portolan.core.errors import FieldError, NotFoundError


def build_enabled_condition() -> ColumnElement[bool]:
    return or_(Asset.network.is_(None), Asset.network.in_(get_enabled_networks()))


def get_asset(asset_id: str) -> Asset:
    asset = db.session.get(Asset, asset_id)
    if asset is None:
        raise NotFoundError("asset", asset_id)
    return asset


def get_enabled_assets() -> dict[str, Asset]:
    """Return every currency and the assets of the enabled networks, by ID."""
    assets = db.session.scalars(
        select(Asset).where(build_enabled_condition()).order_by(Asset.id)
    )
    return {asset.id: asset for asset in assets}


def create_currency(code: str, name: str, decimals: int) -> Asset:
    if db.session.get(Asset, code):
        raise FieldError("code", "already_exists", f"currency {code} already exists")
    currency = Asset(
        id=code, kind=AssetKind.FIAT, symbol=code, name=name, decimals=decimals
    )
    db.session.add(currency)
    return currency


def set_country_availability(asset: Asset, country: str, *, is_enabled: bool) -> None:
    other_countries = set(asset.disabled_countries) - {country}
    asset.disabled_countries = sorted(
        other_countries if is_enabled else {*other_countries, country}
    )


def validate_amount(amount: Decimal, asset: Asset, field: str) -> Decimal:
    """Return amount padded to the asset's decimals. Excess digits are never rounded."""
    fraction_digit_count = -int(amount.as_tuple().exponent)
    if fraction_digit_count > asset.decimals:
        raise FieldError(
            field,
            "too_many_decimals",
            f"amount={amount:f} exceeds decimals={asset.decimals} of {asset.id}",
        )
    return asset.round_amount(amount)


def check_not_token_contract(address: str, field: str) -> None:
    """Refuse a listed contract as a recipient: assets sent to it cannot be recovered."""
    if db.session.scalar(select(exists().where(Asset.contract == address))):
        raise FieldError(
            field, "address_is_contract", f"address={address} is a token contract"
        )
