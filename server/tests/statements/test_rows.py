from decimal import Decimal

import pytest
import time_machine

from portolan.core.database import db
from portolan.statements.models import Statement
from portolan.statements.rows import stream_rows, summarize_period
from portolan.transactions.postings import post_network_fee
from tests.support.auth import create_client
from tests.support.factories import (
    SWIFT_SUPPLIER,
    create_member,
    create_supplier,
    finish_payment,
    receive_deposit,
    submit_payment,
)
from tests.support.statements import (
    export_rows,
    export_statement,
    extract_page_texts,
    get_cells,
    open_wallet_account,
    post_wallet_send,
    request_statement,
)

AMOUNT_COLUMNS = ("amount", "fee", "total", "balance")
MONTHS = {"MARCH": ("2026-03-01", "2026-03-31"), "APRIL": ("2026-04-01", "2026-04-30")}


@pytest.fixture
def payment(member, supplier, sandbox):
    sandbox.update_config(fixed_fee="2.00")
    return submit_payment(member.client, supplier, "100.00")


@pytest.fixture
def berlin_member():
    """Has one deposit on each side of midnight on 31 March, with its month as reference."""
    member = create_member(eur_balance=None, time_zone="Europe/Berlin")
    with time_machine.travel("2026-03-31T21:30Z"):
        receive_deposit(member.user, "1.00", reference="MARCH")
    with time_machine.travel("2026-03-31T22:30Z"):
        receive_deposit(member.user, "2.00", reference="APRIL")
    return member


def test_payment_row_separates_amount_and_fee(member, payment):
    _, row = export_rows(member)

    assert get_cells(row, *AMOUNT_COLUMNS) == ["-100.00", "2.00", "-102.00", "898.00"]


def test_deposit_has_a_fee_of_zero_and_a_rate_of_one(member):
    (row,) = export_rows(member)

    assert get_cells(row, "fee", "rate", "conversion_cost") == ["0.00", "1", "0.00"]


def test_cross_currency_payment_has_its_rate_and_cost(member):
    payment = submit_payment(
        member.client, create_supplier(member.client, SWIFT_SUPPLIER)
    )

    _, row = export_rows(member)

    assert get_cells(row, "rate", "conversion_cost") == [
        payment["rate"],
        payment["conversionCost"],
    ]


def test_reversal_negates_amount_and_fee(member, payment):
    finish_payment(payment, "failed")

    _, _, row = export_rows(member)

    assert get_cells(row, *AMOUNT_COLUMNS) == ["100.00", "-2.00", "102.00", "1000.00"]


def test_reversal_is_booked_on_its_own_date():
    with time_machine.travel("2026-03-31T12:00Z"):
        member = create_member()
        payment = submit_payment(member.client, create_supplier(member.client))
    with time_machine.travel("2026-04-02T12:00Z"):
        finish_payment(payment, "failed")
    member.client = create_client(member.user)

    (row,) = export_rows(member, period=MONTHS["APRIL"])

    assert get_cells(row, "id", "date", "kind") == [
        payment["id"],
        "2026-04-02",
        "reversal",
    ]


def test_return_credits_the_amount_that_came_back(member, payment):
    finish_payment(payment)
    finish_payment(payment, "returned", amount="75.00")

    _, _, row = export_rows(member)

    assert get_cells(row, "kind", "total", "balance") == ["incoming", "75.00", "973.00"]


@pytest.mark.parametrize("month", MONTHS)
def test_csv_uses_the_users_time_zone(berlin_member, month):
    rows = export_rows(berlin_member, period=MONTHS[month])

    assert [row["reference"] for row in rows] == [month]


@pytest.mark.parametrize("month", MONTHS)
def test_pdf_uses_the_users_time_zone(berlin_member, month):
    (text,) = extract_page_texts(
        export_statement(berlin_member, "pdf", period=MONTHS[month])
    )

    assert [reference for reference in MONTHS if reference in text] == [month]


def test_wallet_statement_starts_with_the_balance_at_connection(member):
    account = open_wallet_account(member.user, "USDC:base", "5")

    (row,) = export_rows(member, account=account)

    assert get_cells(row, "kind", "total", "currency") == [
        "opening_balance",
        "5.000000",
        "USDC:base",
    ]


def test_gas_is_the_fee_of_an_ether_transfer(member):
    account = open_wallet_account(member.user, "ETH:base", "1000")
    transaction = post_wallet_send(member.user, account, "731.00489")
    post_network_fee(member.user, transaction, account.id, Decimal("1E-18"))
    db.session.commit()

    _, row = export_rows(member, account=account)

    assert get_cells(row, *AMOUNT_COLUMNS) == [
        "-731.004890000000000000",
        "0.000000000000000001",
        "-731.004890000000000001",
        "268.995109999999999999",
    ]


def test_rows_exclude_entries_posted_after_the_summary(member):
    statement = db.session.get_one(Statement, request_statement(member).json["id"])
    summary = summarize_period(statement)

    receive_deposit(member.user, "5.00")

    assert [row.balance for row in stream_rows(statement, summary)] == [
        summary.closing_balance
    ]
