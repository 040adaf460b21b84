from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, exists, select

from portolan.assets.models import Asset, AssetKind
from portolan.capabilities.limits import load_daily_usage
from portolan.capabilities.models import Capability, Rail, RailType
from portolan.capabilities.schemas import (
    CapabilityRequest,
    CapabilityResponse,
    RailRequest,
)
from portolan.core.database import db
from portolan.core.errors import FieldError, NotFoundError
from portolan.core.events import publish_change
from portolan.users.models import User, UserType

SELECT_CAPABILITIES = (
    select(Capability)
    .where(Capability.user_id == bindparam("user_id"))
    .order_by(Capability.rail_code, Capability.currency)
)


def list_capabilities(user_id: UUID) -> Sequence[Capability]:
    return db.session.scalars(SELECT_CAPABILITIES, {"user_id": user_id}).all()


def describe_capabilities(user: User) -> list[CapabilityResponse]:
    usage = load_daily_usage(user)
    return [
        CapabilityResponse(
            rail=capability.rail_code,
            currency=capability.currency,
            direction=capability.direction,
            can_send=can_send(user, capability),
            corridors=capability.corridors,
            per_tx_limit=capability.per_tx_limit,
            daily_limit=capability.daily_limit,
            remaining_daily_limit=usage.get_remaining_limit(capability),
            legacy=capability.legacy,
        )
        for capability in list_capabilities(user.id)
    ]


def can_send(user: User, capability: Capability) -> bool:
    requires_business = capability.rail.type is RailType.INTERNATIONAL
    return capability.is_outgoing and (
        user.type is UserType.BUSINESS or not requires_business
    )


def can_send_to_country(
    user: User, capability: Capability, country: str | None
) -> bool:
    """An international rail needs country in its corridors; others only if they list any."""
    needs_corridor = capability.rail.type is RailType.INTERNATIONAL or bool(
        country and capability.corridors
    )
    return can_send(user, capability) and (
        country in capability.corridors or not needs_corridor
    )


def set_capability(user: User, request: CapabilityRequest) -> None:
    """Create or replace the user's capability for a rail and a currency."""
    rail = db.session.get(Rail, request.rail)
    if rail is None:
        raise NotFoundError("rail", request.rail)
    kinds = list(AssetKind) if rail.type is RailType.CRYPTO else [AssetKind.FIAT]
    is_known = db.session.scalar(
        select(exists().where(Asset.symbol == request.currency, Asset.kind.in_(kinds)))
    )
    if not is_known or not rail.supports_currency(request.currency):
        raise FieldError(
            "currency",
            "currency_unsupported",
            f"rail={rail.code} does not carry {request.currency}",
        )
    db.session.merge(
        Capability(
            user_id=user.id, rail_code=rail.code, **request.model_dump(exclude={"rail"})
        )
    )
    publish_capability_change(user)


def remove_capability(user: User, rail_code: str, currency: str) -> None:
    capability = db.session.get(Capability, (user.id, rail_code, currency))
    if capability is None:
        raise NotFoundError("capability", f"{rail_code} {currency}")
    db.session.delete(capability)
    publish_capability_change(user)


def publish_capability_change(user: User) -> None:
    publish_change(
        user.id, "Accounts", "Capabilities", "Overview", "Profile", "Suppliers"
    )


def set_rail(request: RailRequest) -> Rail:
    return db.session.merge(Rail(**request.model_dump()))
