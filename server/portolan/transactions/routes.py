from uuid import UUID

from apiflask import APIBlueprint
from flask import Response

from portolan.auth.access import get_current_user, get_current_user_id
from portolan.core.database import db
from portolan.transactions import activity, service, summary
from portolan.transactions.schemas import (
    ActivitySummary,
    TransactionFilters,
    TransactionPage,
    TransactionQuery,
    TransactionResponse,
)

blueprint = APIBlueprint("transactions", __name__, tag="Transactions")


@blueprint.get("/transactions")
@blueprint.input(TransactionQuery, location="query", arg_name="query")
@blueprint.output(TransactionPage)
def list_transactions(query: TransactionQuery) -> Response:
    page_json = activity.load_page_json(get_current_user_id(), query)
    return Response(page_json, mimetype="application/json")


@blueprint.get("/transactions/summary")
@blueprint.input(TransactionFilters, location="query", arg_name="filters")
@blueprint.output(ActivitySummary)
def get_activity_summary(filters: TransactionFilters) -> ActivitySummary:
    return summary.summarize_activity(get_current_user(), filters)


@blueprint.get("/transactions/<uuid:transaction_id>")
@blueprint.output(TransactionResponse)
def get_transaction(transaction_id: UUID) -> TransactionResponse:
    transaction = service.get_transaction(get_current_user_id(), transaction_id)
    return TransactionResponse.model_validate(transaction)


@blueprint.post("/transactions/<uuid:transaction_id>/cancel")
@blueprint.output(TransactionResponse)
def cancel_transaction(transaction_id: UUID) -> TransactionResponse:
    transaction = service.cancel_transaction(get_current_user_id(), transaction_id)
    db.session.commit()
    return TransactionResponse.model_validate(transaction)
