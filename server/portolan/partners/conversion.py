"""The partner that converts between currencies, crypto assets and networks."""

from enum import StrEnum, auto
from typing import Annotated, Protocol
from uuid import UUID

from pydantic import AwareDatetime, StringConstraints

from portolan.core.schemas import StrictAmount
from portolan.partners.fiat import VoidRequest
from portolan.partners.http import PartnerClient, PartnerModel, Price

TxHash = Annotated[str, StringConstraints(to_lower=True)]


class ConversionPriceRequest(PartnerModel):
    from_asset: str
    to_asset: str


class ConversionPrice(Price):
    duration_seconds: int
    """The expected time from funding to payout."""


class OrderRequest(PartnerModel):
    price_id: str
    amount_in: StrictAmount
    fee: StrictAmount
    amount_out: StrictAmount
    source: str
    """The fiat partner's account ID, or the wallet address that deposits and gets any refund."""
    destination: str
    """The fiat partner's account ID, or a wallet address."""


class OrderStatus(StrEnum):
    AWAITING_DEPOSIT = auto()
    PROCESSING = auto()
    COMPLETED = auto()
    FAILED = auto()
    """Nothing is paid out. A fiat source has its money back; a deposit is refunded on chain."""


class Order(PartnerModel):
    key: UUID
    status: OrderStatus
    reason: str | None = None
    deposit_address: str | None = None
    """Unique to this order. It expects amount_in + fee by funding_deadline."""
    funding_deadline: AwareDatetime | None = None
    sender_address: str | None = None
    """The address from which an on-chain payout or refund comes."""
    payout_tx_hash: TxHash | None = None
    """Readable before the partner broadcasts it, like refund_tx_hash."""
    refund_tx_hash: TxHash | None = None


class ConversionPartner(Protocol):
    """Every call that takes a key is idempotent by that key."""

    def get_price(self, request: ConversionPriceRequest) -> ConversionPrice: ...

    def create_order(self, key: UUID, request: OrderRequest) -> Order: ...

    def get_order(self, key: UUID) -> Order: ...

    def void_order(self, key: UUID, reason: str) -> Order:
        """Return the order with this key. If none exists, record the key as failed."""


class ConversionClient(PartnerClient):
    def get_price(self, request: ConversionPriceRequest) -> ConversionPrice:
        return self.send_request("POST", "/prices", ConversionPrice, request)

    def create_order(self, key: UUID, request: OrderRequest) -> Order:
        return self.send_request("PUT", f"/orders/{key}", Order, request)

    def get_order(self, key: UUID) -> Order:
        return self.send_request("GET", f"/orders/{key}", Order)

    def void_order(self, key: UUID, reason: str) -> Order:
        return self.send_request(
            "POST", f"/orders/{key}/void", Order, VoidRequest(reason=reason)
        )
