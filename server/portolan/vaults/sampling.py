"""Samples share prices, and derives each vault's APY from them."""

from datetime import UTC, datetime, timedelta
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select

from portolan.core.clock import get_now
from portolan.core.database import db
from portolan.core.money import from_minor_units, round_amount
from portolan.outbox.service import register_handler
from portolan.partners.contracts import encode_call, read_integer
from portolan.partners.registry import get_chain
from portolan.rates.service import load_price_table, store_price
from portolan.vaults.models import SharePriceSample, Vault

YEAR = timedelta(days=365)
APY_WINDOW = timedelta(days=7)
MIN_APY_WINDOW = timedelta(hours=12)
STORED_SAMPLE_INTERVAL = timedelta(hours=1)
APY_DECIMALS = 4
MAX_APY = Decimal(10)
"""A higher figure annualizes a one-time jump of the share price, so it is not shown."""
EXTRA_PRICE_DECIMALS = 12
"""One share converts to too few digits of a 6-decimal asset to value a large position."""
MIN_USD_PRICE = Decimal("1e-30")
"""Stored prices are positive, and a vault can lose everything."""


@register_handler
def sample_vault(vault_id: UUID) -> None:
    vault = db.session.get_one(Vault, vault_id)
    sample = fetch_sample(vault)
    # Serializes concurrent runs, which would store the same sample twice.
    db.session.execute(
        select(Vault.id).where(Vault.id == vault_id).with_for_update(key_share=True)
    )
    apply_sample(vault, sample)


def fetch_sample(vault: Vault) -> SharePriceSample:
    chain = get_chain(vault.network)
    block = chain.get_block("latest")
    shares = 10 ** (vault.share_asset.decimals + EXTRA_PRICE_DECIMALS)
    assets = read_integer(
        chain,
        encode_call(vault.contract, "convertToAssets(uint256)", shares),
        block.number,
    )
    return SharePriceSample(
        vault_id=vault.id,
        sampled_at=datetime.fromtimestamp(block.timestamp, UTC),
        share_price=from_minor_units(
            assets, vault.asset.decimals + EXTRA_PRICE_DECIMALS
        ),
    )


def apply_sample(vault: Vault, sample: SharePriceSample) -> None:
    history = prune_history(vault, sample.sampled_at - APY_WINDOW)
    if (
        not history
        or sample.sampled_at - history[-1].sampled_at >= STORED_SAMPLE_INTERVAL
    ):
        db.session.add(sample)
    vault.share_price = sample.share_price
    vault.apy = calculate_apy(history[0], sample) if history else None
    vault.apy_updated_at = None if vault.apy is None else sample.sampled_at

    prices = load_price_table()
    if vault.asset_id in prices.fresh_asset_ids:
        usd_price = sample.share_price * prices.usd_prices[vault.asset_id]
        store_price(vault.share_asset_id, max(usd_price, MIN_USD_PRICE), get_now())


def prune_history(vault: Vault, window_start: datetime) -> list[SharePriceSample]:
    """Keep and return the samples from the last one before window_start, oldest first."""
    samples = list(
        db.session.scalars(
            select(SharePriceSample)
            .where(SharePriceSample.vault_id == vault.id)
            .order_by(SharePriceSample.sampled_at)
        )
    )
    while len(samples) > 1 and samples[1].sampled_at <= window_start:
        db.session.delete(samples.pop(0))
    return samples


def calculate_apy(first: SharePriceSample, last: SharePriceSample) -> Decimal | None:
    window = last.sampled_at - first.sampled_at
    if window < MIN_APY_WINDOW or not first.share_price:
        return None
    apy = (last.share_price / first.share_price) ** Decimal(YEAR / window) - 1
    return round_amount(apy, APY_DECIMALS) if apy <= MAX_APY else None
