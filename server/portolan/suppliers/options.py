"""The ways in which a user may pay a supplier."""

from collections.abc import Iterator

from portolan.assets.models import AssetKind
from portolan.capabilities.context import MemberContext
from portolan.capabilities.models import ONCHAIN_RAIL, RAMP_RAIL, Rail, RailType
from portolan.capabilities.service import can_send_to_country
from portolan.ledger.models import AccountStatus
from portolan.suppliers.models import PaymentMethod, Supplier
from portolan.suppliers.schemas import PaymentOption, SavedSupplier, SupplierResponse


def describe_supplier(context: MemberContext, supplier: Supplier) -> SupplierResponse:
    return SupplierResponse(
        **dict(SavedSupplier.model_validate(supplier)),
        payment_options=list_payment_options(context, supplier),
    )


def list_payment_options(
    context: MemberContext, supplier: Supplier
) -> list[PaymentOption]:
    """Order by the supplier's default method. Conversions and frozen sources come last."""
    options = [
        *generate_bank_options(context, supplier),
        *generate_stablecoin_options(context, supplier),
    ]
    return sorted(
        (option for option in options if context.is_asset_available(option.to_asset)),
        key=lambda option: (
            option.method is not supplier.method,
            context.accounts[option.from_asset].status is AccountStatus.FROZEN,
            option.from_asset != option.to_asset,
        ),
    )


def can_reach_supplier(rail: Rail, supplier: Supplier) -> bool:
    if rail.type is RailType.INTERNATIONAL:
        return bool(supplier.swift and supplier.city)
    return rail.reaches_iban(supplier.iban)


def generate_bank_options(
    context: MemberContext, supplier: Supplier
) -> Iterator[PaymentOption]:
    for capability in sorted(
        context.capabilities, key=lambda item: item.rail.settlement_days
    ):
        if (
            capability.currency == supplier.bank_asset_id
            and can_reach_supplier(capability.rail, supplier)
            and can_send_to_country(context.user, capability, supplier.country)
        ):
            for source in context.list_held_assets(AssetKind.FIAT):
                yield PaymentOption(
                    method=PaymentMethod.BANK,
                    rail=capability.rail_code,
                    from_asset=source.id,
                    to_asset=capability.currency,
                    has_charge_options=capability.rail.type is RailType.INTERNATIONAL,
                )


def generate_stablecoin_options(
    context: MemberContext, supplier: Supplier
) -> Iterator[PaymentOption]:
    target = context.assets.get(supplier.wallet_asset_id or "")
    if target is None:
        return
    sources = [
        (RAMP_RAIL, source) for source in context.list_held_assets(AssetKind.FIAT)
    ]
    if target.id in context.accounts:
        sources.append((ONCHAIN_RAIL, target))
    for rail, source in sources:
        capability = context.find_crypto_capability(rail, source, target)
        if capability and can_send_to_country(
            context.user, capability, supplier.country
        ):
            yield PaymentOption(
                method=PaymentMethod.CRYPTO,
                rail=rail,
                from_asset=source.id,
                to_asset=target.id,
            )
