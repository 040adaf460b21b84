from decimal import Decimal
from functools import partial
from unittest.mock import patch

import pytest
from sqlalchemy import update
from sqlalchemy.exc import IntegrityError

from portolan.core.database import db
from portolan.transactions.models import Transaction
from tests.support.auth import create_client
from tests.support.batches import (
    SEPA_ROW,
    SWIFT_ROW,
    confirm_batch,
    fetch_preview,
    import_rows,
    list_batch_statuses,
    list_batch_transactions,
)
from tests.support.concurrency import run_concurrently
from tests.support.factories import (
    SEPA_SUPPLIER,
    create_supplier,
    finish_payment,
    get_balance,
    submit_payment,
)
from tests.support.outbox import process_outbox


@pytest.fixture
def preview(member):
    return import_rows(member.client, SEPA_ROW, SEPA_ROW | {"amount": "50.00"})


@pytest.fixture
def retry_preview(member, preview):
    """The preview of a confirmed batch whose first row has failed."""
    confirm_batch(member.client, preview)
    finish_payment(list_batch_transactions(member.client, preview)[0], "failed")
    return fetch_preview(member.client, preview)


def test_confirmation_pays_every_row(member, preview, sandbox):
    confirm_batch(member.client, preview)
    process_outbox()

    assert len(sandbox.list_transfers()) == 2
    assert get_balance(member.user) == Decimal("849.30")


def test_rows_with_one_new_recipient_save_one_supplier(member, preview):
    confirm_batch(member.client, preview)

    assert len(member.client.get("/suppliers").json["items"]) == 1


def test_concurrent_confirmations_pay_each_row_once(member, preview):
    responses = run_concurrently([partial(confirm_batch, member.client, preview)] * 6)

    assert {response.status_code for response in responses} == {200}
    assert get_balance(member.user) == Decimal("849.30")


def test_worker_exit_after_a_partner_call_pays_each_row_once(member, preview, sandbox):
    confirm_batch(member.client, preview)
    with (
        patch("portolan.bank_transfers.service.apply_transfer", side_effect=SystemExit),
        pytest.raises(SystemExit),
    ):
        process_outbox()
    assert len(sandbox.list_transfers()) == 1

    process_outbox()

    assert len(sandbox.list_transfers()) == 2
    assert list_batch_statuses(member.client, preview) == ["processing"] * 2
    assert get_balance(member.user) == Decimal("849.30")


def test_payment_after_the_preview_can_block_the_whole_batch(member, preview):
    submit_payment(
        member.client, create_supplier(member.client, name="Other"), "890.00"
    )

    assert confirm_batch(member.client, preview).json["code"] == "insufficient_funds"
    assert list_batch_transactions(member.client, preview) == [None, None]


def test_row_edited_after_the_preview_blocks_confirmation(member, preview):
    row_path = f"/batches/{preview['id']}/rows/{preview['items'][0]['id']}"
    member.client.put(row_path, json={"amount": "99.00", "reference": "INV-1"})

    assert confirm_batch(member.client, preview).json["code"] == "batch_changed"


def test_supplier_edited_after_the_preview_blocks_confirmation(member, supplier):
    rows = [{"supplierId": supplier["id"], "amount": "25"}]
    preview = member.client.post("/batches", json={"rows": rows}).json
    member.client.put(
        f"/suppliers/{supplier['id']}",
        json=SEPA_SUPPLIER | {"iban": "NL91ABNA0417164300"},
    )

    assert confirm_batch(member.client, preview).json["code"] == "batch_changed"


@pytest.mark.parametrize(
    ("eur_price", "expected_code"), [("1.248", None), ("1.2", "max_debit_exceeded")]
)
def test_price_may_move_only_within_the_max_debit(
    member, sandbox, eur_price, expected_code
):
    sandbox.update_config(usd_prices={"EUR": "1.25"})
    preview = import_rows(member.client, SWIFT_ROW)
    sandbox.update_config(usd_prices={"EUR": eur_price})

    assert confirm_batch(member.client, preview).json.get("code") == expected_code


def test_unverified_device_cannot_confirm(member, preview):
    client = create_client(member.user, is_device_verified=False)

    assert confirm_batch(client, preview).json["code"] == "device_not_verified"


def test_failed_row_does_not_stop_the_others(member, retry_preview):
    assert list_batch_statuses(member.client, retry_preview) == ["failed", "processing"]


def test_repeated_confirmation_does_not_retry_a_failed_row(
    member, preview, retry_preview
):
    confirm_batch(member.client, preview)

    assert list_batch_statuses(member.client, preview) == ["failed", "processing"]


def test_retry_from_two_devices_pays_the_row_once(member, retry_preview):
    row_id = retry_preview["items"][0]["id"]
    clients = [member.client, create_client(member.user)]

    run_concurrently(
        [
            partial(confirm_batch, client, retry_preview, rowId=row_id)
            for client in clients
        ]
    )

    assert list_batch_statuses(member.client, retry_preview) == [
        "submitted",
        "processing",
    ]
    assert get_balance(member.user) == Decimal("849.30")


def test_list_counts_rows_by_progress(member, retry_preview):
    [batch] = member.client.get("/batches").json["items"]

    assert (batch["rowCount"], batch["payableCount"], batch["pendingCount"]) == (
        2,
        1,
        1,
    )


def test_paid_row_cannot_be_removed(member, preview):
    confirm_batch(member.client, preview)

    response = member.client.delete(
        f"/batches/{preview['id']}/rows/{preview['items'][0]['id']}"
    )

    assert response.json["code"] == "batch_row_paid"


def test_paid_batch_cannot_be_deleted(member, preview):
    confirm_batch(member.client, preview)

    assert member.client.delete(f"/batches/{preview['id']}").status_code == 409


def test_draft_can_be_deleted(member, preview):
    member.client.delete(f"/batches/{preview['id']}")

    assert member.client.get("/batches").json["items"] == []


def test_database_rejects_a_second_open_transaction_for_a_row(member, preview):
    confirm_batch(member.client, preview)

    with pytest.raises(IntegrityError, match="batch_row_id"):
        db.session.execute(
            update(Transaction).values(batch_row_id=preview["items"][0]["id"])
        )
