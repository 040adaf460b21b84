"""Quotes a conversion, or a stablecoin payment from a fiat account."""

from datetime import timedelta

from portolan.assets.models import Asset, AssetKind
from portolan.capabilities.models import RAMP_RAIL
from portolan.conversions.schemas import ConversionOption, ConversionOptionList
from portolan.core.errors import FieldError
from portolan.core.money import ZERO
from portolan.partners.conversion import ConversionPriceRequest
from portolan.partners.registry import get_partners
from portolan.quotes.builder import (
    QuoteContext,
    apply_capability,
    apply_partner_price,
    get_account,
)
from portolan.quotes.errors import CapabilityMissingError
from portolan.quotes.models import Quote
from portolan.quotes.schemas import QuoteRequest
from portolan.wallets.quoting import (
    UNUSED_ADDRESS,
    apply_transfer_fee,
    apply_transfer_step,
    apply_wallet,
)
from portolan.wallets.service import (
    WALLET_ASSET_KINDS,
    find_wallet,
    is_proven_on_device,
)


def complete_conversion_quote(
    context: QuoteContext, quote: Quote, request: QuoteRequest
) -> None:
    source, target = context.assets[quote.from_asset], context.assets[quote.to_asset]
    check_pair(context, source, target)
    if quote.supplier_id is None:
        if target.network:
            quote.recipient_changed_at = apply_wallet(context, quote).proven_at
        quote.destination_account_id = get_account(context, target.id).id

    price = context.call_once(
        get_partners().conversion.get_price,
        ConversionPriceRequest(from_asset=source.id, to_asset=target.id),
    )
    if source.network:
        wallet = apply_wallet(context, quote)
        gas_limit = apply_transfer_fee(context, quote, wallet, UNUSED_ADDRESS)
        apply_partner_price(context, quote, request, price)
        # The partner assigns the deposit address when it accepts the order.
        apply_transfer_step(context, quote, "", gas_limit)
    else:
        apply_partner_price(context, quote, request, price)
    if source.network or target.network:
        apply_capability(
            context, quote, context.find_crypto_capability(RAMP_RAIL, source, target)
        )
    quote.arrival_estimate = quote.created_at + timedelta(
        seconds=price.duration_seconds
    )


def check_pair(context: QuoteContext, source: Asset, target: Asset) -> None:
    for field, asset in (("from", source), ("to", target)):
        if asset.kind is AssetKind.VAULT_SHARE:
            raise FieldError(
                field, "currency_unsupported", f"{asset.id} is a vault share"
            )
    if source.id == target.id:
        raise FieldError(
            "to", "currency_unsupported", f"expected an asset other than {source.id}"
        )
    if not is_pair_permitted(context, source, target):
        raise CapabilityMissingError(
            f"no capability converts {source.id} to {target.id}"
        )


def is_pair_permitted(context: QuoteContext, source: Asset, target: Asset) -> bool:
    if source.network is None and target.network is None:
        return True
    return context.find_crypto_capability(RAMP_RAIL, source, target) is not None


def list_conversion_options(context: QuoteContext) -> ConversionOptionList:
    wallet = find_wallet(context.user.id)
    has_proven_wallet = wallet is not None and is_proven_on_device(
        wallet, context.device_id
    )
    assets = context.list_held_assets(AssetKind.FIAT)
    if has_proven_wallet:
        assets += [
            asset
            for asset in context.assets.values()
            if asset.kind in WALLET_ASSET_KINDS and asset.id in context.accounts
        ]
    options = [build_option(context, source, assets) for source in assets]
    has_ramp = any(
        item.rail_code == RAMP_RAIL and item.is_outgoing
        for item in context.capabilities
    )
    return ConversionOptionList(
        items=[option for option in options if option.to_assets],
        needs_wallet=has_ramp and not has_proven_wallet,
    )


def build_option(
    context: QuoteContext, source: Asset, assets: list[Asset]
) -> ConversionOption:
    return ConversionOption(
        from_asset=source.id,
        balance=source.round_amount(
            max(context.get_spendable_balance(source.id), ZERO)
        ),
        to_assets=[
            target.id
            for target in assets
            if target.id != source.id
            and context.is_asset_available(target.id)
            and is_pair_permitted(context, source, target)
        ],
    )
