from pydantic import NonNegativeInt

from portolan.capabilities.models import CapabilityDirection, RailType
from portolan.core.countries import CountryCode
from portolan.core.schemas import (
    Amount,
    RequestModel,
    ResponseModel,
    StrictAmount,
    UppercaseCode,
)


class CapabilityRequest(RequestModel):
    rail: UppercaseCode
    currency: UppercaseCode
    direction: CapabilityDirection
    per_tx_limit: StrictAmount
    daily_limit: StrictAmount
    corridors: list[CountryCode] = []
    legacy: bool = False


class CapabilityResponse(ResponseModel):
    rail: str
    currency: str
    direction: CapabilityDirection
    can_send: bool
    """False for an individual on an international rail, whatever the direction."""
    corridors: list[str]
    per_tx_limit: Amount
    daily_limit: Amount
    remaining_daily_limit: Amount
    legacy: bool


class CapabilityList(ResponseModel):
    items: list[CapabilityResponse]


class RailRequest(RequestModel):
    code: UppercaseCode
    type: RailType
    currencies: list[UppercaseCode]
    countries: list[CountryCode]
    settlement_days: NonNegativeInt


class RailResponse(ResponseModel):
    code: str
    type: RailType
    currencies: list[str]
    countries: list[str]
    settlement_days: int
