"""Compares the cost and speed of every permitted way to pay a supplier."""

from decimal import Decimal

from portolan.core.errors import ApiError
from portolan.core.schemas import ErrorBody
from portolan.partners.fiat import Charges
from portolan.payments.quoting import build_quote, calculate_total_cost
from portolan.payments.schemas import PaymentRoute
from portolan.quotes.builder import QuoteContext
from portolan.quotes.checks import check_quotes
from portolan.quotes.schemas import QuoteRequest, QuoteTerms
from portolan.suppliers.models import Supplier
from portolan.suppliers.options import list_payment_options
from portolan.suppliers.schemas import PaymentOption


def build_payment_request(
    option: PaymentOption, amount_due: Decimal, reference: str = ""
) -> QuoteRequest:
    return QuoteRequest(
        kind="payment",
        from_asset=option.from_asset,
        to_asset=option.to_asset,
        rail=option.rail,
        amount_out=amount_due,
        reference=reference,
    )


def compare_routes(
    context: QuoteContext,
    supplier: Supplier,
    amount_due: Decimal,
    charges: Charges | None,
) -> list[PaymentRoute]:
    routes = [
        price_route(context, supplier, option, amount_due, charges)
        for option in list_payment_options(context, supplier)
    ]
    routes.sort(
        key=lambda route: (
            route.error is not None,
            route.total_cost is None,
            route.total_cost or 0,
        )
    )
    usable_routes = [
        (route.terms.arrival_estimate, route)
        for route in routes
        if route.terms and not route.error
    ]
    if usable_routes:
        routes[0].is_cheapest = routes[0].total_cost is not None
        _, fastest_route = min(usable_routes, key=lambda item: item[0])
        fastest_route.is_fastest = True
    return routes


def price_route(
    context: QuoteContext,
    supplier: Supplier,
    option: PaymentOption,
    amount_due: Decimal,
    charges: Charges | None,
) -> PaymentRoute:
    route = PaymentRoute(option=option)
    request = build_payment_request(option, amount_due)
    request.charges = charges
    try:
        quote = build_quote(context, request, supplier)
        route.terms = QuoteTerms.model_validate(quote)
        route.total_cost = calculate_total_cost(context, quote)
        check_quotes(context, [quote])
    except ApiError as error:
        route.error = ErrorBody.from_error(error)
    return route
