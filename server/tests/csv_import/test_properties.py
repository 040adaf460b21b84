import csv
import io
import re
from decimal import Decimal

from hypothesis import given
from hypothesis import strategies as st

from portolan.core.schemas import AMOUNT_PATTERN
from portolan.csv_import.errors import EmptyFileError, MalformedFileError
from portolan.csv_import.reader import read_csv_rows

AMOUNTS = st.builds(
    lambda minor_units, decimals: Decimal(minor_units).scaleb(-decimals),
    st.integers(1, 10**6) | st.integers(1, 10**12),
    st.sampled_from([0, 2, 3, 6]),
)
# Pairs of a thousands separator and a decimal separator.
NUMBER_FORMATS = st.sampled_from(
    [("", "."), ("", ","), (",", "."), (".", ","), ("\u00a0", ","), ("'", ".")]
)
NAMES = st.from_regex(r'[A-Zß深]([a-zö,;"]| [a-z]){0,12}', fullmatch=True)


def format_amount(amount, number_format):
    thousands, decimal = number_format
    return f"{amount:,f}".translate({ord(","): thousands, ord("."): decimal})


@given(
    payments=st.lists(st.tuples(NAMES, AMOUNTS), min_size=1, max_size=6),
    number_format=NUMBER_FORMATS,
    columns=st.permutations(["name", "amount", "reference"]),
    delimiter=st.sampled_from(",;\t"),
    title=st.sampled_from(["", "\ufeff", "Payments, May; draft\r\n\r\n"]),
)
def test_saved_file_never_gives_a_different_amount(
    payments, number_format, columns, delimiter, title
):
    file = io.StringIO()
    writer = csv.DictWriter(file, columns, delimiter=delimiter)
    writer.writeheader()
    for name, amount in payments:
        writer.writerow({"name": name, "amount": format_amount(amount, number_format)})

    rows = read_csv_rows((title + file.getvalue()).encode(), ["name", "amount"])

    for row, (name, amount) in zip(rows, payments, strict=True):
        assert row.values["name"] == name
        assert (
            row.errors == {"amount": "amount_ambiguous"}
            or Decimal(row.values["amount"]) == amount
        )


@given(
    st.text(
        st.sampled_from("0123456789.,;\"' \t\r\n-€E+") | st.characters(codec="utf-8")
    )
)
def test_any_text_gives_plain_amounts_or_a_refusal(text):
    try:
        rows = read_csv_rows(f"amount;name\n{text}".encode(), ["amount"])
    except (EmptyFileError, MalformedFileError):
        return

    amounts = [row.values["amount"] for row in rows if row.values["amount"]]
    assert all(re.fullmatch(AMOUNT_PATTERN, amount) for amount in amounts)
