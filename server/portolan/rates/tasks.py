from celery import shared_task

from portolan.assets.service import get_enabled_assets
from portolan.core.clock import get_now
from portolan.core.database import db
from portolan.partners.registry import get_partners
from portolan.rates.service import store_price


@shared_task
def refresh_reference_rates() -> None:
    usd_prices = get_partners().fiat.get_reference_rates().usd_prices
    for asset_id in get_enabled_assets():
        if usd_prices.get(asset_id):
            store_price(asset_id, usd_prices[asset_id], get_now())
    db.session.commit()


@shared_task
def refresh_coin_prices() -> None:
    coingecko_ids = {
        asset.id: asset.coingecko_id
        for asset in get_enabled_assets().values()
        if asset.coingecko_id
    }
    if not coingecko_ids:
        return
    coin_prices = get_partners().prices.get_coin_prices(set(coingecko_ids.values()))
    for asset_id, coingecko_id in coingecko_ids.items():
        price = coin_prices.get(coingecko_id)
        if price and price.usd and price.last_updated_at:
            store_price(asset_id, price.usd, price.last_updated_at)
    db.session.commit()
