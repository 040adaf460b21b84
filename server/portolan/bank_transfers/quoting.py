from collections.abc import Sequence
from datetime import datetime, time
from zoneinfo import ZoneInfo

import holidays

from portolan.capabilities.models import Rail, RailType
from portolan.core.clock import get_now
from portolan.core.database import db
from portolan.core.errors import FieldError
from portolan.partners.fiat import (
    Party,
    PayeeCheck,
    PayeeCheckResult,
    TransferPriceRequest,
)
from portolan.partners.http import PartnerError
from portolan.partners.registry import get_partners
from portolan.quotes.builder import QuoteContext, apply_capability, apply_partner_price
from portolan.quotes.models import Quote
from portolan.quotes.schemas import QuoteRequest
from portolan.suppliers.bank_details import MAX_REFERENCE_LENGTH, transliterate_text

TARGET_CALENDAR = holidays.financial_holidays("XECB")
TARGET_TIME_ZONE = ZoneInfo("Europe/Berlin")
TARGET_CLOSING_TIME = time(18)


def complete_bank_quote(
    context: QuoteContext, quote: Quote, request: QuoteRequest
) -> None:
    rail = db.session.get_one(Rail, quote.rail)
    if rail.type is RailType.INTERNATIONAL:
        # Only OUR delivers the amount that the review screen promises.
        quote.charges = request.charges or "OUR"
    quote.reference = normalize_bank_reference(request.reference)
    quote.arrival_estimate = estimate_arrival(rail)
    price_request = TransferPriceRequest(
        from_currency=quote.from_asset,
        to_currency=quote.to_asset,
        rail=rail.code,
        charges=quote.charges,
    )
    apply_partner_price(
        context,
        quote,
        request,
        context.call_once(get_partners().fiat.get_price, price_request),
    )
    apply_capability(context, quote, context.find_capability(rail.code, quote.to_asset))


def normalize_bank_reference(reference: str) -> str:
    bank_reference = transliterate_text(reference)
    if len(bank_reference) > MAX_REFERENCE_LENGTH:
        raise FieldError(
            "reference",
            "too_long",
            f"transliterated length={len(bank_reference)} exceeds {MAX_REFERENCE_LENGTH}",
        )
    return bank_reference


def estimate_arrival(rail: Rail) -> datetime:
    if rail.settlement_days == 0:
        return get_now()
    current_date = get_now().astimezone(TARGET_TIME_ZONE).date()
    arrival_date = TARGET_CALENDAR.get_nth_working_day(
        current_date, rail.settlement_days
    )
    return datetime.combine(arrival_date, TARGET_CLOSING_TIME, TARGET_TIME_ZONE)


def check_payee_names(quotes: Sequence[Quote]) -> dict[Quote, PayeeCheck]:
    """Run Verification of Payee for the quotes on a local rail. No result blocks a payment."""
    local_quotes = [
        quote
        for quote in quotes
        if quote.rail and db.session.get_one(Rail, quote.rail).type is RailType.LOCAL
    ]
    if not local_quotes:
        return {}
    try:
        checks = get_partners().fiat.check_payees(
            [Party.model_validate(quote.counterparty) for quote in local_quotes]
        )
    except PartnerError:
        return dict.fromkeys(
            local_quotes, PayeeCheck(result=PayeeCheckResult.NOT_POSSIBLE)
        )
    return dict(zip(local_quotes, checks, strict=True))
