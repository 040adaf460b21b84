from decimal import Decimal

import pytest

from tests.support.batches import (
    SEPA_ROW,
    SWIFT_ROW,
    confirm_batch,
    fetch_preview,
    import_rows,
    list_batch_statuses,
    list_batch_transactions,
)
from tests.support.factories import (
    SWIFT_SUPPLIER,
    create_supplier,
    get_balance,
    process_webhooks,
)
from tests.support.ops import run_ops
from tests.support.wallets import (
    RECIPIENT,
    finalize_and_index,
    record_rpc_batches,
    sign_transactions,
)

USDC_ROW = {
    "name": "Pixel Forge",
    "country": "US",
    "currency": "USDC",
    "amount": "300.00",
    "address": RECIPIENT,
    "network": "Base",
}


@pytest.fixture
def preview(owner):
    return import_rows(owner.client, SEPA_ROW, SWIFT_ROW, USDC_ROW)


def test_wallet_confirmation_moves_no_fiat(owner, preview):
    confirm_batch(owner.client, preview, "walletReviewHash")

    assert list_batch_statuses(owner.client, preview) == [
        None,
        None,
        "awaiting_signature",
    ]
    assert get_balance(owner.user) == 1000


def test_account_rows_cannot_be_confirmed_before_wallet_rows(owner, preview):
    assert confirm_batch(owner.client, preview).json["code"] == "batch_changed"


def test_refused_signature_leaves_every_row_payable(owner, preview):
    confirm_batch(owner.client, preview, "walletReviewHash")
    transaction = list_batch_transactions(owner.client, preview)[2]

    owner.client.post(f"/transactions/{transaction['id']}/cancel")

    next_preview = fetch_preview(owner.client, preview)
    assert len(next_preview["items"]) == 3
    assert next_preview["walletReviewHash"] not in (None, preview["walletReviewHash"])


def test_mixed_batch_completes_and_reconciles(owner, preview, sandbox, chains):
    confirm_batch(owner.client, preview, "walletReviewHash")
    confirm_batch(owner.client, preview, "accountReviewHash")
    sign_transactions(owner, list_batch_transactions(owner.client, preview)[2])

    finalize_and_index()
    sandbox.complete_pending()
    process_webhooks()

    assert list_batch_statuses(owner.client, preview) == ["completed"] * 3
    assert chains["base"].get_balance(RECIPIENT, "USDC") == Decimal(300)
    assert run_ops("reconcile")["discrepancies"] == []


def test_stablecoin_row_beyond_the_wallet_balance_is_paid_from_fiat(owner):
    preview = import_rows(owner.client, USDC_ROW | {"amount": "4900"}, USDC_ROW)

    confirm_batch(owner.client, preview, "walletReviewHash")
    confirm_batch(owner.client, preview, "accountReviewHash")

    transactions = list_batch_transactions(owner.client, preview)
    assert [item["currency"] for item in transactions] == ["USDC:base", "EUR"]


@pytest.mark.parametrize(
    ("currency", "expected_asset"), [("USD", "USD"), ("USDC", "USDC:base")]
)
def test_row_that_names_the_stablecoin_overrides_the_default_method(
    owner, currency, expected_asset
):
    supplier = create_supplier(
        owner.client, SWIFT_SUPPLIER, address=RECIPIENT, network="base"
    )

    preview = import_rows(
        owner.client, {"name": supplier["name"], "currency": currency, "amount": "100"}
    )

    assert preview["items"][0]["terms"]["to"] == expected_asset


def count_rpc_requests(client, row_count):
    rows = [
        USDC_ROW
        | {
            "name": f"Payee {index}",
            "address": f"0x{'5' * 36}{index:04}",
            "amount": "1",
        }
        for index in range(row_count)
    ]
    with record_rpc_batches("base") as send_batch:
        import_rows(client, *rows)
    return send_batch.call_count


def test_rpc_request_count_does_not_grow_with_the_rows(owner):
    assert count_rpc_requests(owner.client, 50) == count_rpc_requests(owner.client, 2)
