from uuid import UUID

from portolan.core.schemas import (
    Amount,
    ErrorBody,
    PositiveAmount,
    Reference,
    RequestModel,
    ResponseModel,
)
from portolan.partners.fiat import Charges
from portolan.quotes.schemas import QuoteTerms
from portolan.suppliers.schemas import PaymentOption


class PaymentRequest(RequestModel):
    quote_id: UUID
    reference: Reference | None = None


class PaymentRouteQuery(RequestModel):
    supplier_id: UUID
    amount: PositiveAmount
    charges: Charges | None = None


class PaymentRoute(ResponseModel):
    option: PaymentOption
    terms: QuoteTerms | None = None
    total_cost: Amount | None = None
    """The fee, the spread and gas in the display currency."""
    error: ErrorBody | None = None
    """Why the route cannot pay this amount now."""
    is_cheapest: bool = False
    is_fastest: bool = False


class PaymentRouteList(ResponseModel):
    items: list[PaymentRoute]
    """Usable routes first, by ascending cost."""
    display_currency: str
