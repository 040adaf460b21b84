"""Examples for suppliers, payments, activity and statements."""

from dev.api_examples.member import SUPPLIER_BODY, ApiMember
from dev.api_examples.operations import ExampleRequest
from dev.seed.tasks import process_pending_work

AMOUNT = "1.25"


def build_quote_body(supplier_id: str) -> dict[str, str]:
    return {
        "kind": "payment",
        "from": "EUR",
        "to": "EUR",
        "amountOut": AMOUNT,
        "supplierId": supplier_id,
        "reference": "INV-1",
    }


def create_payment_body(member: ApiMember) -> dict[str, str]:
    return {
        "quoteId": member.post_json("/quotes", build_quote_body(member.supplier_id))[
            "id"
        ]
    }


def build_statement_body(member: ApiMember) -> dict[str, str]:
    today = member.user.get_current_date().isoformat()
    return {
        "accountId": member.eur_account_id,
        "from": today,
        "to": today,
        "format": "csv",
    }


def prepare_account(member: ApiMember) -> ExampleRequest:
    return member.build_request(path={"account_id": member.eur_account_id})


def prepare_account_activity(member: ApiMember) -> ExampleRequest:
    return member.build_request(query={"accountId": member.eur_account_id})


def prepare_value_history(member: ApiMember) -> ExampleRequest:
    return member.build_request(query={"period": "1Y"})


def prepare_supplier_page(member: ApiMember) -> ExampleRequest:
    return member.build_request(query={"cursor": member.supplier_id})


def prepare_supplier_creation(member: ApiMember) -> ExampleRequest:
    return member.build_request(body=SUPPLIER_BODY)


def prepare_supplier(member: ApiMember) -> ExampleRequest:
    return member.build_request(path={"supplier_id": member.create_supplier()})


def prepare_supplier_update(member: ApiMember) -> ExampleRequest:
    return member.build_request(
        path={"supplier_id": member.create_supplier()},
        body=SUPPLIER_BODY | {"city": "Kiel"},
    )


def prepare_route_comparison(member: ApiMember) -> ExampleRequest:
    return member.build_request(
        query={"supplierId": member.supplier_id, "amount": AMOUNT}
    )


def prepare_quote_creation(member: ApiMember) -> ExampleRequest:
    return member.build_request(body=build_quote_body(member.supplier_id))


def prepare_payment_creation(member: ApiMember) -> ExampleRequest:
    return member.build_request(body=create_payment_body(member))


def prepare_payment(member: ApiMember) -> ExampleRequest:
    payment = member.post_json("/payments", create_payment_body(member))
    process_pending_work(member.sandbox)
    return member.build_request(path={"transaction_id": payment["id"]})


def prepare_statement_creation(member: ApiMember) -> ExampleRequest:
    # A member can have only a few pending statements.
    process_pending_work(member.sandbox)
    return member.build_request(body=build_statement_body(member))


def prepare_statement(member: ApiMember) -> ExampleRequest:
    statement = member.post_json("/statements", build_statement_body(member))
    process_pending_work(member.sandbox)
    return member.build_request(path={"statement_id": statement["id"]})
