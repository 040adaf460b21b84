from decimal import Decimal
from pathlib import Path
from uuid import uuid4

import pytest
from sqlalchemy import select

from portolan.core.database import db
from portolan.transactions.models import Transaction
from portolan.users.service import get_user_by_email
from portolan.wallets.service import find_wallet
from tests.support import credentials, factories
from tests.support.batches import import_rows
from tests.support.factories import Member
from tests.support.kyc import KYC_FORM, deliver_decision, submit_kyc
from tests.support.ops import invoke_ops, run_ops
from tests.support.outbox import process_outbox
from tests.support.statements import request_statement
from tests.support.vaults import add_vault, deposit_assets
from tests.support.wallets import create_wallet_member

RETAINED_TABLE_NAMES = {
    "audit_records",
    "daily_totals",
    "fiat_accounts",
    "ledger_accounts",
    "transactions",
}


@pytest.fixture
def member(sandbox):
    """A member who signed up, was verified, and has requested the deletion."""
    code = run_ops("invitation create --note Fairground")["code"]
    otp = credentials.request_otp(invitationCode=code)
    response = credentials.sign_up(code, otp=otp, **credentials.SIGN_UP_DEVICE)
    client = credentials.create_session_client(response)
    submit_kyc(client)
    deliver_decision(sandbox, credentials.EMAIL, "verified")
    user = get_user_by_email(credentials.EMAIL)
    factories.refresh_prices()
    factories.grant_capability(user, "SEPA", "EUR")
    client.post("/me/deletion-request")
    return Member(user, client)


@pytest.fixture
def payment(member, supplier):
    """An open payment of the whole balance."""
    factories.receive_deposit(member.user, "100.00")
    return factories.submit_payment(member.client, supplier, None, isMax=True)


def invoke_deletion(member):
    return invoke_ops(f"deletion complete --user-id {member.user.id}")


def complete_deletion(member):
    run_ops(f"deletion complete --user-id {member.user.id}")
    process_outbox()


def add_personal_data(member):
    run_ops(f"sender permit --email {member.user.email} --name Northwind")
    factories.create_supplier(member.client, name="Unpaid Supplier")
    import_rows(
        member.client, {"name": "Unpaid Draft", "currency": "EUR", "amount": "5"}
    )
    request_statement(member)
    member.client.post("/devices/current/otp")
    process_outbox()


def read_rows(table_name):
    return db.session.execute(db.metadata.tables[table_name].select()).all()


def test_deletion_requires_an_open_request(member):
    member.client.delete("/me/deletion-request")

    assert "deletion request" in invoke_deletion(member).output
    assert credentials.is_signed_in(member.client)


def test_unknown_user_is_reported():
    assert (
        "does not exist" in invoke_ops(f"deletion complete --user-id {uuid4()}").output
    )


def test_fiat_balance_blocks_the_deletion(member):
    factories.receive_deposit(member.user, "0.01")

    assert "EUR has balance=0.01" in invoke_deletion(member).output
    assert credentials.is_signed_in(member.client)


def test_open_transaction_blocks_the_deletion(member, payment):
    assert f"transaction_id={payment['id']} is open" in invoke_deletion(member).output
    assert credentials.is_signed_in(member.client)


def test_pending_statement_blocks_the_deletion(member):
    statement = request_statement(member).json

    assert f"statement_id={statement['id']}" in invoke_deletion(member).output


def test_frozen_account_blocks_the_deletion(member):
    run_ops(f"account freeze --email {member.user.email} --currency EUR")

    assert "EUR is frozen" in invoke_deletion(member).output


def test_deletion_stops_tracking_a_funded_wallet(chains):
    member = create_wallet_member(eur_balance=None)
    deposit_assets(member, add_vault())
    member.client.post("/me/deletion-request")

    complete_deletion(member)

    assert find_wallet(member.user.id) is None
    assert run_ops("reconcile")["discrepancies"] == []


def test_deletion_revokes_both_tokens(member):
    complete_deletion(member)

    refresh_token = member.client.tokens.refresh_token
    assert not credentials.is_signed_in(member.client)
    assert credentials.refresh_session(refresh_token).status_code == 401


def test_deletion_is_confirmed_by_mail(member, sent_mail):
    complete_deletion(member)

    assert sent_mail[-1].subject == "Your Portolan data was deleted"
    assert sent_mail[-1].recipients == [credentials.EMAIL]


def test_no_table_keeps_a_personal_value(member):
    add_personal_data(member)
    fields = ["legalName", "dateOfBirth", "city", "addressLine", "registrationNumber"]
    values = [KYC_FORM[field] for field in fields]
    values += [credentials.EMAIL, "Pixel 9", "Fairground", "Northwind", "Unpaid"]

    complete_deletion(member)

    stored_text = " ".join(
        str(cell)
        for name in db.metadata.tables
        for row in read_rows(name)
        for cell in row
    )
    assert [value for value in values if value in stored_text] == []


def test_only_financial_records_refer_to_the_user(member, payment):
    factories.finish_payment(payment)
    add_personal_data(member)

    complete_deletion(member)

    table_names = {
        name
        for name, table in db.metadata.tables.items()
        if "user_id" in table.c and read_rows(name)
    }
    assert table_names == RETAINED_TABLE_NAMES


@pytest.mark.parametrize(
    "table_name", ["transactions", "ledger_entries", "fiat_accounts"]
)
def test_financial_records_are_unchanged(member, payment, table_name):
    factories.finish_payment(payment)
    expected_rows = read_rows(table_name)

    complete_deletion(member)

    assert read_rows(table_name) == expected_rows


def test_deletion_removes_photos_and_statements(member, settings):
    add_personal_data(member)
    directory = Path(settings.storage_url, "users", str(member.user.id))
    assert {path.name for path in directory.iterdir()} == {"kyc", "statements"}

    complete_deletion(member)

    assert not directory.exists()


def test_deletion_keeps_the_data_of_other_users(member):
    other_member = factories.create_member()
    supplier = factories.create_supplier(other_member.client)

    complete_deletion(member)

    assert (
        factories.submit_payment(other_member.client, supplier)["status"] == "submitted"
    )


def test_email_can_sign_up_again_as_a_new_user(member):
    complete_deletion(member)

    client = credentials.create_session_client(credentials.sign_up_with_otp())

    assert client.get("/me").json["id"] != str(member.user.id)


def test_later_deposit_goes_back_to_its_sender(member):
    complete_deletion(member)

    factories.receive_deposit(member.user, "40.00", sender_name="Marketplace")

    deposit = db.session.scalars(select(Transaction)).one()
    assert (deposit.status, deposit.failure_reason) == ("returned", "account_closed")


def test_later_deposit_sends_no_mail(member, sent_mail):
    complete_deletion(member)
    sent_mail.clear()

    factories.receive_deposit(member.user, "40.00", sender_name="Marketplace")

    assert sent_mail == []


def test_later_return_is_credited_to_the_closed_account(member, payment):
    factories.finish_payment(payment)
    complete_deletion(member)

    factories.finish_payment(payment, "returned", amount="75.00")

    assert factories.get_balance(member.user) == Decimal("75.00")
