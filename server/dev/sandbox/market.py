"""Market prices as a deterministic function of the date, and the partners' terms."""

import math
import zlib
from datetime import date, timedelta
from decimal import ROUND_UP, Decimal

from pydantic import AwareDatetime

from dev.sandbox.config import SandboxConfig
from dev.sandbox.errors import RefusalError
from dev.sandbox.store import Record, Store
from portolan.core.clock import get_now
from portolan.core.money import ONE, ZERO, round_amount, round_rate
from portolan.core.schemas import StrictAmount
from portolan.partners.conversion import OrderRequest
from portolan.partners.fiat import TransferRequest

PRICE_LIFETIME = timedelta(minutes=15)
STANDARD_SPREAD = Decimal("0.003")

# fmt: off
UNITS_PER_USD = {
    "AED": 3.67, "AUD": 1.52, "BDT": 122, "BHD": 0.377, "BRL": 5.45,
    "CAD": 1.38, "CHF": 0.81, "CLP": 950, "CNY": 7.15, "COP": 4000,
    "CZK": 21.3, "DKK": 6.45, "EGP": 48.5, "EUR": 0.865, "GBP": 0.75,
    "HKD": 7.8, "HUF": 342, "IDR": 16400, "ILS": 3.35, "INR": 87.5,
    "ISK": 124, "JPY": 149, "KES": 129, "KRW": 1390, "KWD": 0.306,
    "MAD": 9.1, "MXN": 18.6, "MYR": 4.22, "NGN": 1510, "NOK": 10.1,
    "NZD": 1.7, "PHP": 57.4, "PKR": 282, "PLN": 3.66, "RON": 4.37,
    "SAR": 3.75, "SEK": 9.5, "SGD": 1.29, "THB": 32.4, "TRY": 41.2,
    "TWD": 30.4, "UAH": 41.5, "USD": 1, "VND": 26300, "ZAR": 17.6,
}
# fmt: on
COIN_USD_PRICES = {"ETH": 3200, "POL": 0.25}
PEG_CURRENCIES = {"USDC": "USD", "USDT": "USD", "EURC": "EUR"}
COINGECKO_SYMBOLS = {
    "ethereum": "ETH",
    "polygon-ecosystem-token": "POL",
    "usd-coin": "USDC",
    "tether": "USDT",
    "euro-coin": "EURC",
}
DECIMALS = {
    **dict.fromkeys(UNITS_PER_USD, 2),
    **dict.fromkeys(["CLP", "ISK", "JPY", "KRW", "VND"], 0),
    **dict.fromkeys(["BHD", "KWD"], 3),
    **dict.fromkeys(PEG_CURRENCIES, 6),
    **dict.fromkeys(COIN_USD_PRICES, 18),
}


class PriceRecord(Record):
    from_asset: str
    to_asset: str
    rail: str | None
    rate: StrictAmount
    fixed_fee: StrictAmount
    fee_rate: StrictAmount
    expires_at: AwareDatetime


def get_symbol(asset_id: str) -> str:
    return asset_id.partition(":")[0]


def get_network(asset_id: str) -> str:
    """Return an empty string for a currency."""
    return asset_id.partition(":")[2]


def round_up(amount: Decimal, asset_id: str) -> Decimal:
    return round_amount(amount, DECIMALS[get_symbol(asset_id)], ROUND_UP)


def check_amount(amount: Decimal, asset_id: str) -> None:
    if amount <= 0 or amount != round_up(amount, asset_id):
        raise RefusalError("amount_invalid")


def calculate_usd_price(symbol: str, price_date: date) -> Decimal | None:
    symbol = PEG_CURRENCIES.get(symbol, symbol)
    if symbol == "USD":
        return ONE
    if symbol in UNITS_PER_USD:
        mean_price, amplitude = 1 / UNITS_PER_USD[symbol], 0.015
    elif symbol in COIN_USD_PRICES:
        mean_price, amplitude = COIN_USD_PRICES[symbol], 0.12
    else:
        return None
    phase = price_date.toordinal() + zlib.crc32(symbol.encode())
    deviation = (
        math.sin(phase / 37) + math.sin(phase / 6) / 3 + math.sin(phase * 1.3) / 8
    )
    return Decimal(f"{mean_price * (1 + amplitude * deviation):.6g}")


class Market:
    def __init__(self, store: Store, config: SandboxConfig) -> None:
        self.store = store
        self.config = config

    def find_usd_price(self, symbol: str) -> Decimal | None:
        return self.config.usd_prices.get(
            symbol, calculate_usd_price(symbol, get_now().date())
        )

    def get_mid_rate(self, from_asset: str, to_asset: str) -> Decimal:
        from_price = self.find_usd_price(get_symbol(from_asset))
        to_price = self.find_usd_price(get_symbol(to_asset))
        if not from_price or not to_price:
            raise RefusalError("asset_not_supported")
        return from_price / to_price

    def create_price(
        self,
        from_asset: str,
        to_asset: str,
        fixed_fee: Decimal,
        fee_rate: Decimal = ZERO,
        rail: str | None = None,
    ) -> PriceRecord:
        config = self.config
        rate = self.get_mid_rate(from_asset, to_asset)
        if get_symbol(from_asset) != get_symbol(to_asset):
            rate *= 1 - (STANDARD_SPREAD if config.spread is None else config.spread)
        price = PriceRecord(
            from_asset=from_asset,
            to_asset=to_asset,
            rail=rail,
            rate=round_rate(rate),
            fixed_fee=round_up(
                fixed_fee if config.fixed_fee is None else config.fixed_fee, from_asset
            ),
            fee_rate=fee_rate if config.fee_rate is None else config.fee_rate,
            expires_at=get_now() + PRICE_LIFETIME,
        )
        return self.store.save_record(price)

    def check_terms(self, request: TransferRequest | OrderRequest) -> PriceRecord:
        """Return the request's price, or refuse amounts that do not follow from it."""
        price = self.store.find_record(PriceRecord, request.price_id)
        if price is None or isinstance(request, TransferRequest) != bool(price.rail):
            raise RefusalError("price_unknown")
        if get_now() > price.expires_at:
            raise RefusalError("price_expired")
        check_amount(request.amount_in, price.from_asset)
        check_amount(request.amount_out, price.to_asset)
        if request.amount_out > request.amount_in * price.rate:
            raise RefusalError("amount_mismatch")
        exact_fee = price.fixed_fee + request.amount_in * price.fee_rate
        if request.fee != round_up(exact_fee, price.from_asset):
            raise RefusalError("fee_mismatch")
        return price
