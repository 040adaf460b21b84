import pytest
from sqlalchemy import Engine, event

from dev.api_examples import banking, batches, identity, wallets
from dev.api_examples.operations import OPERATIONS
from dev.api_examples.registry import prepare_request

# Each count includes the query that authenticates the request.
EXPECTED_QUERY_COUNTS = {
    "createPayment": 6,
    "createQuote": 10,
    "getActivitySummary": 4,
    "getBatch": 3,
    "getOverview": 12,
    "getValueHistory": 8,
    "getWallet": 9,
    "listAccounts": 8,
    "listAssets": 2,
    "listBatches": 2,
    "listCapabilities": 4,
    "listConversionOptions": 8,
    "listDevices": 2,
    "listPaymentRoutes": 8,
    "listStatementAccounts": 2,
    "listStatements": 2,
    "listSuppliers": 6,
    "listTransactionSteps": 3,
    "listTransactions": 3,
    "listVaults": 8,
}


def add_records(member):
    banking.prepare_supplier(member)
    banking.prepare_payment(member)
    banking.prepare_statement(member)
    batches.prepare_batch(member)
    identity.prepare_device(member)


def count_queries(member, operation_id):
    request = prepare_request(operation_id, member)
    request.query.pop("cursor", None)
    statements = []

    def record_statement(statement, **_):
        statements.append(statement)

    event.listen(Engine, "before_cursor_execute", record_statement, named=True)
    try:
        response = OPERATIONS[operation_id].send_request(member.client, request)
    finally:
        event.remove(Engine, "before_cursor_execute", record_statement)
    assert response.is_success, response.text
    return len(statements)


def test_every_list_route_has_an_expected_count():
    assert {
        item for item in OPERATIONS if item.startswith("list")
    } <= EXPECTED_QUERY_COUNTS.keys()


@pytest.mark.parametrize("record_count", [1, 4])
def test_query_counts_are_independent_of_the_record_count(member, record_count):
    wallets.prepare_vault(member)
    wallets.prepare_wallet(member)
    for _ in range(record_count):
        add_records(member)

    counts = {item: count_queries(member, item) for item in EXPECTED_QUERY_COUNTS}

    assert counts == EXPECTED_QUERY_COUNTS
