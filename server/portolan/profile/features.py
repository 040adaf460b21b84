"""Which screens and actions the app offers, derived from capabilities and accounts."""

from portolan.assets.models import AssetKind
from portolan.assets.networks import get_enabled_networks
from portolan.capabilities.context import MemberContext
from portolan.capabilities.models import ONCHAIN_RAIL, RAMP_RAIL
from portolan.capabilities.service import can_send
from portolan.core.schemas import ResponseModel
from portolan.users.models import User


class Features(ResponseModel):
    """What is enabled. Outgoing money also needs kycStatus "verified"."""

    can_pay: bool
    can_receive: bool
    can_convert: bool
    can_use_wallet: bool
    can_send_from_wallet: bool
    can_use_vaults: bool


def get_features(user: User) -> Features:
    context = MemberContext(user)
    outgoing_rails = {
        item.rail_code for item in context.capabilities if can_send(user, item)
    }
    incoming_rails = {
        item.rail_code for item in context.capabilities if item.is_incoming
    }
    can_use_wallet = (
        bool(get_enabled_networks()) and ONCHAIN_RAIL in outgoing_rails | incoming_rails
    )
    can_sign = can_use_wallet and ONCHAIN_RAIL in outgoing_rails
    has_two_currencies = len(context.list_held_assets(AssetKind.FIAT)) > 1
    return Features(
        can_pay=bool(outgoing_rails),
        can_receive=bool(incoming_rails - {RAMP_RAIL}),
        can_convert=has_two_currencies
        or (can_use_wallet and RAMP_RAIL in outgoing_rails),
        can_use_wallet=can_use_wallet,
        can_send_from_wallet=can_sign,
        can_use_vaults=can_sign,
    )
