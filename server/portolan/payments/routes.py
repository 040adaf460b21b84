from apiflask import APIBlueprint

from portolan.auth.access import (
    get_current_device_id,
    get_current_user,
    get_current_user_id,
    require_verified_device,
)
from portolan.core.database import db
from portolan.payments import quoting, service
from portolan.payments.comparison import compare_routes
from portolan.payments.schemas import (
    PaymentRequest,
    PaymentRouteList,
    PaymentRouteQuery,
)
from portolan.quotes.builder import QuoteContext
from portolan.quotes.schemas import QuoteRequest, QuoteResponse
from portolan.suppliers.service import get_supplier
from portolan.transactions.schemas import TransactionResponse

blueprint = APIBlueprint("payments", __name__, tag="Payments")


@blueprint.get("/payment-routes")
@blueprint.input(PaymentRouteQuery, location="query", arg_name="query")
@blueprint.output(PaymentRouteList)
@blueprint.doc(tags=["PaymentRoutes"])
def list_payment_routes(query: PaymentRouteQuery) -> PaymentRouteList:
    context = QuoteContext(get_current_user(), get_current_device_id())
    routes = compare_routes(
        context,
        get_supplier(context.user.id, query.supplier_id),
        query.amount,
        query.charges,
    )
    return PaymentRouteList(
        items=routes, display_currency=context.user.display_currency
    )


@blueprint.post("/quotes")
@blueprint.input(QuoteRequest, arg_name="body")
@blueprint.output(QuoteResponse, status_code=201)
@blueprint.doc(tags=["Quotes"])
def create_quote(body: QuoteRequest) -> QuoteResponse:
    context = QuoteContext(get_current_user(), get_current_device_id())
    response = quoting.describe_quote(context, quoting.create_quote(context, body))
    db.session.commit()
    return response


@blueprint.post("/payments")
@require_verified_device
@blueprint.input(PaymentRequest, arg_name="body")
@blueprint.output(TransactionResponse, status_code=201)
def create_payment(body: PaymentRequest) -> TransactionResponse:
    transaction = service.create_payment(
        get_current_user_id(), body.quote_id, body.reference
    )
    db.session.commit()
    return TransactionResponse.model_validate(transaction)
