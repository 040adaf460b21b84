import pytest

from portolan.core.database import db
from portolan.transactions.models import TransactionStatus
from portolan.transactions.service import set_status
from tests.support.factories import (
    SWIFT_SUPPLIER,
    create_member,
    create_supplier,
    fetch_transaction,
    finish_payment,
    get_fiat_account,
    submit_payment,
)
from tests.support.ops import run_ops
from tests.support.outbox import process_outbox
from tests.support.statements import (
    TX_HASH,
    extract_page_texts,
    open_wallet_account,
    post_wallet_send,
)


@pytest.fixture
def payment(member):
    return submit_payment(
        member.client, create_supplier(member.client, SWIFT_SUPPLIER), "250.00"
    )


def request_proof(member, transaction_id):
    return member.client.get(f"/transactions/{transaction_id}/proof")


def request_confirmation(member, account):
    return member.client.get(f"/accounts/{account.id}/confirmation")


def test_proof_has_amount_recipient_and_uetr(member, payment):
    finish_payment(payment)

    (text,) = extract_page_texts(request_proof(member, payment["id"]).data)

    assert "Amount sent 250.00 USD Status Completed" in text
    assert "Name Harbor Packaging" in text
    assert f"UETR {fetch_transaction(member.client, payment)['uetr']}" in text


def test_proof_of_a_wallet_transfer_has_its_hash(member):
    account = open_wallet_account(member.user, "USDC:base", "50")
    transaction = post_wallet_send(member.user, account, "5")
    set_status(member.user, transaction, TransactionStatus.COMPLETED)
    db.session.commit()

    (text,) = extract_page_texts(request_proof(member, transaction.id).data)

    assert f"Transaction hash {TX_HASH}" in text


def test_proof_of_a_processing_payment_does_not_claim_arrival(member, payment):
    process_outbox()

    (text,) = extract_page_texts(request_proof(member, payment["id"]).data)

    assert "does not confirm that it has arrived" in text


def test_undispatched_payment_has_no_proof(member, payment):
    assert request_proof(member, payment["id"]).json["code"] == "proof_unavailable"


@pytest.mark.parametrize("status", ["failed", "returned"])
def test_unsuccessful_payment_has_no_proof(member, payment, status):
    finish_payment(payment, status)

    assert request_proof(member, payment["id"]).json["code"] == "proof_unavailable"


def test_deposit_has_no_proof(member):
    (deposit,) = member.client.get("/transactions").json["items"]

    assert request_proof(member, deposit["id"]).json["code"] == "proof_unavailable"


def test_another_users_payment_is_not_found(payment):
    finish_payment(payment)

    assert request_proof(create_member(), payment["id"]).status_code == 404


def test_confirmation_has_holder_address_and_bank_details(member):
    account = get_fiat_account(member.user)

    (text,) = extract_page_texts(request_confirmation(member, account).data)

    assert "Keller Goods GmbH Address Hafenstrasse 12, Hamburg, Germany" in text
    assert f"IBAN{account.iban}BIC{account.bic}" in text.replace(" ", "")


def test_frozen_account_has_no_confirmation(member):
    run_ops(f"account freeze --email {member.user.email} --currency EUR")

    response = request_confirmation(member, get_fiat_account(member.user))

    assert response.json["code"] == "confirmation_unavailable"


def test_wallet_asset_has_no_confirmation(member):
    response = request_confirmation(
        member, open_wallet_account(member.user, "USDC:base", "5")
    )

    assert response.json["code"] == "confirmation_unavailable"


def test_another_users_account_is_not_found(member):
    assert (
        request_confirmation(create_member(), get_fiat_account(member.user)).status_code
        == 404
    )
