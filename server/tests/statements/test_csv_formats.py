import pytest

from portolan.statements.csv_formats import escape_formula
from tests.support.factories import receive_deposit, submit_payment
from tests.support.statements import export_rows, export_statement

HEADER_LINES = {
    "csv": (
        "\ufeffid,date,kind,status,counterparty,reference,"
        "amount,fee,total,currency,rate,conversion_cost,balance\r\n"
    ),
    "xero": "Date,Amount,Payee,Description,Reference\r\n",
    "quickbooks": "Date,Description,Amount\r\n",
}


@pytest.fixture
def payment(member, supplier):
    return submit_payment(member.client, supplier, "100.00", "INV-1")


@pytest.mark.parametrize("file_format", HEADER_LINES)
def test_empty_period_gives_only_the_header(member, file_format):
    data = export_statement(member, file_format, period=("2026-03-01", "2026-03-31"))

    assert data.decode() == HEADER_LINES[file_format]


@pytest.mark.parametrize("name", ['Größe, Maß "Nord" GmbH', "深圳贸易"])
def test_counterparty_is_unchanged(member, name):
    receive_deposit(member.user, "5.00", sender_name=name)

    assert export_rows(member)[-1]["counterparty"] == name


@pytest.mark.parametrize(
    ("file_format", "column"),
    [
        ("csv", "counterparty"),
        ("csv", "reference"),
        ("xero", "Payee"),
        ("xero", "Reference"),
        ("quickbooks", "Description"),
    ],
)
def test_formula_from_a_sender_stays_text(member, file_format, column):
    receive_deposit(member.user, "5.00", sender_name="=1+1", reference="=1+1")

    assert export_rows(member, file_format)[-1][column].startswith("'=1+1")


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        ("+49 40", "'+49 40"),
        ("-2+3", "'-2+3"),
        ("@SUM(A1)", "'@SUM(A1)"),
        ("INV;=1+1", "INV;'=1+1"),
        ("INV-1; a=b", "INV-1; a=b"),
    ],
)
def test_only_the_start_of_a_formula_is_escaped(text, expected_text):
    assert escape_formula(text) == expected_text


def test_xero_amount_includes_the_fee(member, payment):
    assert export_rows(member, "xero")[-1] == {
        "Date": payment["bookingDate"],
        "Amount": "-100.35",
        "Payee": "Linden Textiles",
        "Description": "Payment, fee 0.35 EUR",
        "Reference": "INV-1",
    }


def test_quickbooks_amount_includes_the_fee(member, payment):
    assert export_rows(member, "quickbooks")[-1] == {
        "Date": payment["bookingDate"],
        "Description": "Linden Textiles - INV-1 - Payment, fee 0.35 EUR",
        "Amount": "-100.35",
    }
