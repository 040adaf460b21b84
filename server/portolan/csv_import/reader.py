"""Reads a payment or supplier file as spreadsheets and people save it."""

import csv
import io
import re
from collections.abc import Collection, Iterator
from dataclasses import dataclass, field
from decimal import Decimal
from itertools import islice

from portolan.core.errors import FieldError
from portolan.core.text import clean_text
from portolan.csv_import.amounts import (
    SCIENTIFIC_PATTERN,
    infer_decimal_separator,
    list_sign_currencies,
    parse_amount_cell,
    resolve_amount,
)
from portolan.csv_import.countries import find_country_code
from portolan.csv_import.errors import (
    EmptyFileError,
    EncodingError,
    FileTooLargeError,
    MalformedFileError,
    TooManyRowsError,
)
from portolan.csv_import.header import Header, find_header
from portolan.csv_import.template import COLUMNS

MAX_FILE_BYTES = 2 * 1024 * 1024
MAX_ROW_COUNT = 1000

# Columns whose long digit strings a spreadsheet rounds to a form such as 1.23E+11.
IDENTIFIER_COLUMNS = ("reference", "iban", "account_number", "address")
# The two notations that make a spreadsheet keep a cell as text: ="0123" and '0123.
TEXT_MARKER_PATTERN = re.compile(r"""^="(.*)"$|^'(?=[0-9=+@-])""")
TOTAL_LABEL_PATTERN = re.compile(
    r"((grand )?totals?|sum|summe|gesamt):?", re.IGNORECASE
)


@dataclass
class CsvRow:
    row_number: int
    """The row's number in a spreadsheet, counting titles, the header and empty rows."""
    values: dict[str, str]
    """A value for each template column. amount is a plain decimal string, or empty."""
    errors: dict[str, str] = field(default_factory=dict)
    """An error code for each column that could not be read."""


def read_csv_rows(content: bytes, required_columns: Collection[str]) -> list[CsvRow]:
    """Return the rows below the header, or raise an ApiError if the file is unreadable."""
    text = decode_content(content)
    if not text.strip():
        raise EmptyFileError("the file is empty")
    header = find_header(text, required_columns)
    records = list(islice(read_data_records(text, header), MAX_ROW_COUNT + 1))
    if not records:
        raise EmptyFileError(f"no row follows the header in row {header.row_number}")
    if len(records) > MAX_ROW_COUNT:
        raise TooManyRowsError(
            f"the file exceeds max_row_count={MAX_ROW_COUNT} rows",
            max_row_count=MAX_ROW_COUNT,
        )
    rows = [build_row(header, row_number, cells) for row_number, cells in records]
    normalize_amounts([row for row in rows if row.values["amount"]])
    return rows[:-1] if has_total_row(rows) else rows


def decode_content(content: bytes) -> str:
    if len(content) > MAX_FILE_BYTES:
        raise FileTooLargeError(
            f"the file exceeds max_bytes={MAX_FILE_BYTES}",
            max_megabytes=MAX_FILE_BYTES // 1024**2,
        )
    try:
        text = content.decode("utf-8-sig")
    except UnicodeDecodeError as error:
        raise EncodingError(f"the file is not UTF-8 at offset={error.start}") from error
    # Spreadsheets do not show a leading "sep=;" line as a row.
    return re.sub(r"\Asep=.\r?\n", "", text)


def read_data_records(text: str, header: Header) -> Iterator[tuple[int, list[str]]]:
    """Yield the number and cells of each row below header, except empty and header rows."""
    # Without strict, an unclosed quote would silently merge all later rows into one cell.
    reader = csv.reader(
        io.StringIO(text, newline=""),
        delimiter=header.delimiter,
        skipinitialspace=True,
        strict=True,
    )
    row_number = 0
    header_cells = []
    try:
        for row_number, cells in enumerate(reader, start=1):
            if row_number <= header.row_number:
                header_cells = cells
            elif "".join(cells).strip() and cells != header_cells:
                yield row_number, cells
    except csv.Error as error:
        raise MalformedFileError(
            f"row_number={row_number + 1} has invalid quoting: {error}",
            row_number=row_number + 1,
        ) from error


def build_row(header: Header, row_number: int, cells: list[str]) -> CsvRow:
    row = CsvRow(row_number, values=dict.fromkeys(COLUMNS, ""))
    for column, cell in zip(header.columns, cells, strict=False):
        if column:
            row.values[column] = TEXT_MARKER_PATTERN.sub(r"\1", clean_text(cell))
    row.values["currency"] = list_sign_currencies(row.values["currency"].upper())[0]

    if country_code := find_country_code(row.values["country"]):
        row.values["country"] = country_code
    elif row.values["country"]:
        row.errors["country"] = "country_invalid"

    for column in IDENTIFIER_COLUMNS:
        if SCIENTIFIC_PATTERN.fullmatch(row.values[column]):
            row.errors[column] = "scientific_notation"

    has_extra_cells = bool("".join(cells[len(header.columns) :]).strip())
    if has_extra_cells or has_split_amount(header, cells):
        row.errors["amount" if "amount" in header.columns else "name"] = "extra_cells"
        row.values["amount"] = ""
    return row


def has_split_amount(header: Header, cells: list[str]) -> bool:
    """Detect an unquoted amount such as 1,250.00, which a comma delimiter cuts in two."""
    if (
        header.delimiter != ","
        or "amount" not in header.columns
        or len(cells) == len(header.columns)
    ):
        return False
    index = header.columns.index("amount")
    parts = cells[index : index + 2]
    return len(parts) == 2 and bool(
        parse_amount_cell(clean_text(",".join(parts))).readings
    )


def normalize_amounts(rows: list[CsvRow]) -> None:
    cells = [parse_amount_cell(row.values["amount"]) for row in rows]
    decimal_separator = infer_decimal_separator(cells)
    for row, cell in zip(rows, cells, strict=True):
        if cell.currencies and not row.values["currency"]:
            row.values["currency"] = cell.currencies[0]
        try:
            row.values["amount"] = resolve_amount(
                cell, row.values["currency"], decimal_separator
            )
        except FieldError as error:
            row.values["amount"] = ""
            row.errors |= error.fields


def has_total_row(rows: list[CsvRow]) -> bool:
    """Return whether the last row holds only the sum of the other rows' amounts."""
    *amounts, last_amount = [Decimal(row.values["amount"] or 0) for row in rows]
    last_values = rows[-1].values
    filled_columns = {column for column, value in last_values.items() if value}
    return (
        filled_columns <= {"name", "currency", "amount"}
        and TOTAL_LABEL_PATTERN.fullmatch(last_values["name"]) is not None
        and last_amount == sum(amounts) > 0
    )
