import pytest

from portolan.csv_import.reader import read_csv_rows


def read_amount_rows(*cells, currency="EUR"):
    lines = ["currency;amount", *(f"{currency};{cell}" for cell in cells)]
    return read_csv_rows("\n".join(lines).encode(), ["amount"])


@pytest.mark.parametrize(
    ("cell", "expected_amount"),
    [
        ("1250", "1250"),
        ("0,24", "0.24"),
        ("0,125", "0.125"),
        (".5", "0.5"),
        ("1234.567", "1234.567"),
        ("1,234.56", "1234.56"),
        ("1.234,56", "1234.56"),
        ("1.234.567", "1234567"),
        ("1\u202f234,56", "1234.56"),
        ("1'234.56", "1234.56"),
        ("12,34,567.50", "1234567.50"),
        ("1.200,-", "1200"),
        ("€1,234.56", "1234.56"),
        ("12,50\u00a0€", "12.50"),
        ("eur 12.50", "12.50"),
        ("731.004890000000000001", "731.004890000000000001"),
    ],
)
def test_amount_becomes_a_plain_decimal(cell, expected_amount):
    (row,) = read_amount_rows(cell)

    assert (row.values["amount"], row.errors) == (expected_amount, {})


@pytest.mark.parametrize(
    ("cell", "expected_code"),
    [
        ("1,234", "amount_ambiguous"),
        ("10.005", "amount_ambiguous"),
        ("$12.50", "amount_currency_mismatch"),
        ("12.50 USD", "amount_currency_mismatch"),
        ("-12.50", "amount_negative"),
        ("12.50-", "amount_negative"),
        ("(12.50)", "amount_negative"),
        ("1.25E+03", "scientific_notation"),
        ("12 50", "amount_invalid"),
        ("1,23.45", "amount_invalid"),
        ("12.05.2026", "amount_invalid"),
        ("5k", "amount_invalid"),
        ("1²", "amount_invalid"),
        ("€", "amount_invalid"),
        ("1" * 19, "amount_invalid"),
    ],
)
def test_unreadable_amount_is_empty_and_names_the_cause(cell, expected_code):
    (row,) = read_amount_rows(cell)

    assert (row.values["amount"], row.errors) == ("", {"amount": expected_code})


@pytest.mark.parametrize(
    ("other_cell", "expected_amount"), [("12.50", "1234"), ("12,50", "1.234")]
)
def test_other_rows_decide_the_decimal_separator(other_cell, expected_amount):
    rows = read_amount_rows("1,234", "7", other_cell)

    assert rows[0].values["amount"] == expected_amount


def test_rows_with_both_separators_decide_nothing():
    rows = read_amount_rows("1,234", "12.50", "12,50")

    assert [row.values["amount"] for row in rows] == ["", "12.50", "12.50"]


def test_dollar_sign_is_accepted_for_a_dollar_stablecoin():
    (row,) = read_amount_rows("$12.50", currency="usdc")

    assert (row.values["amount"], row.values["currency"]) == ("12.50", "USDC")


def test_currency_sign_fills_an_empty_currency():
    (row,) = read_amount_rows("12.50 €", currency="")

    assert row.values["currency"] == "EUR"
