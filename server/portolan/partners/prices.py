"""Crypto prices, from any service that implements CoinGecko's /simple/price format."""

from collections.abc import Iterable
from decimal import Decimal
from typing import Protocol

from pydantic import AwareDatetime, BaseModel, RootModel

from portolan.partners.http import PartnerClient


class CoinPrice(BaseModel):
    """Both fields are absent for a coin that has no price."""

    usd: Decimal | None = None
    last_updated_at: AwareDatetime | None = None


CoinPrices = RootModel[dict[str, CoinPrice]]


class PriceService(Protocol):
    def get_coin_prices(self, coingecko_ids: Iterable[str]) -> dict[str, CoinPrice]: ...


class PriceClient(PartnerClient):
    def get_coin_prices(self, coingecko_ids: Iterable[str]) -> dict[str, CoinPrice]:
        params = {
            "ids": ",".join(sorted(coingecko_ids)),
            "vs_currencies": "usd",
            "include_last_updated_at": "true",
            "precision": "full",
        }
        return self.send_request("GET", "/simple/price", CoinPrices, params=params).root
