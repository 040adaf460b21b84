"""Examples for batches and CSV imports."""

from random import Random
from typing import Any

from schwifty import IBAN

from dev.api_examples.banking import AMOUNT
from dev.api_examples.member import ApiMember
from dev.api_examples.operations import ExampleRequest

ROW_COUNT = 3
NAMES = ["Größe & Maß GmbH", "Atelier Élodie", "Noordkade Verpakking BV", "Kivi Oy"]


def build_import_file(row_count: int) -> bytes:
    """Return a CSV file that pays row_count different suppliers."""
    random = Random(row_count)
    lines = ["name,country,currency,amount,reference,iban"]
    for index in range(row_count):
        amount = f"{random.randrange(1, 40)}.{random.randrange(100):02}"
        iban = IBAN.generate("NL", "ABNA", str(400_000_000 + index))
        lines.append(
            f"{random.choice(NAMES)} {index},NL,EUR,{amount},INV-{index},{iban}"
        )
    return "\r\n".join(lines).encode()


def build_batch_body(member: ApiMember, row_count: int = ROW_COUNT) -> dict[str, Any]:
    rows = [
        {
            "supplierId": member.supplier_id,
            "amount": AMOUNT,
            "reference": f"INV-{index}",
        }
        for index in range(row_count)
    ]
    return {"rows": rows}


def build_confirmation_body(preview: dict[str, Any]) -> dict[str, Any]:
    max_debits = [
        {"asset": source["asset"], "amount": source["maxDebit"]}
        for source in preview["fundingSources"]
    ]
    return {"reviewHash": preview["accountReviewHash"], "maxDebits": max_debits}


def create_draft(member: ApiMember) -> tuple[str, str]:
    """Return the IDs of the batch and its first row."""
    preview = member.post_json("/batches", build_batch_body(member))
    return preview["id"], preview["items"][0]["id"]


def prepare_import(member: ApiMember) -> ExampleRequest:
    return member.build_request(files={"file": build_import_file(ROW_COUNT)})


def prepare_batch_creation(member: ApiMember) -> ExampleRequest:
    return member.build_request(body=build_batch_body(member))


def prepare_batch(member: ApiMember) -> ExampleRequest:
    batch_id, _ = create_draft(member)
    return member.build_request(path={"batch_id": batch_id})


def prepare_row(member: ApiMember) -> ExampleRequest:
    batch_id, row_id = create_draft(member)
    return member.build_request(path={"batch_id": batch_id, "row_id": row_id})


def prepare_row_update(member: ApiMember) -> ExampleRequest:
    return member.build_request(path=prepare_row(member).path, body={"amount": "2.50"})


def prepare_row_preview(member: ApiMember) -> ExampleRequest:
    batch_id, row_id = create_draft(member)
    return member.build_request(path={"batch_id": batch_id}, query={"rowId": row_id})


def prepare_row_confirmation(member: ApiMember) -> ExampleRequest:
    batch_id, row_id = create_draft(member)
    scope = {"rowId": row_id}
    preview = member.send_request(
        "GET", f"/batches/{batch_id}/preview", params=scope
    ).json()
    return member.build_request(
        path={"batch_id": batch_id}, body=build_confirmation_body(preview) | scope
    )
