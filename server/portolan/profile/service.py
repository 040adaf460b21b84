from portolan.assets.models import Asset, AssetKind
from portolan.core.database import db
from portolan.core.errors import FieldError
from portolan.core.events import publish_change
from portolan.profile.schemas import ProfileUpdateRequest
from portolan.users.models import User


def update_profile(user: User, changes: ProfileUpdateRequest) -> None:
    if changes.display_currency is not None:
        check_display_currency(changes.display_currency)
        user.display_currency = changes.display_currency
    if changes.biometrics_enabled is not None:
        user.biometrics_enabled = changes.biometrics_enabled
    publish_change(user.id, "Profile")


def check_display_currency(asset_id: str) -> None:
    asset = db.session.get(Asset, asset_id)
    if asset is None or asset.kind is not AssetKind.FIAT:
        raise FieldError(
            "displayCurrency", "currency_invalid", f"{asset_id} is not a fiat currency"
        )
