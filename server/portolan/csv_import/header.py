"""Finds the header row, and with it the delimiter and the column order."""

import csv
import io
import re
from collections.abc import Collection
from dataclasses import dataclass

from portolan.core.text import fold_text
from portolan.csv_import.errors import DuplicateColumnError, MissingColumnsError
from portolan.csv_import.template import COLUMNS

DELIMITERS = (",", ";", "\t")
SEARCH_CHARACTER_COUNT = 10_000

# In each of the app's languages.
COLUMN_ALIASES = {
    "name": [
        "Supplier",
        "Supplier name",
        "Recipient",
        "Recipient name",
        "Payee",
        "Lieferant",
        "Empfänger",
        "Nombre",
        "Proveedor",
    ],
    "country": ["Country code", "Land", "País"],
    "city": ["Ort", "Stadt", "Ciudad"],
    "currency": ["Currency code", "Währung", "Moneda", "Divisa"],
    "amount": ["Betrag", "Importe", "Monto"],
    "reference": [
        "Payment reference",
        "Verwendungszweck",
        "Referenz",
        "Concepto",
        "Referencia",
    ],
    "account_number": ["Account no.", "Kontonummer", "Número de cuenta"],
    "swift": ["BIC", "BIC code", "SWIFT code", "SWIFT/BIC", "BIC/SWIFT"],
    "address": ["Wallet address", "Wallet-Adresse", "Dirección de billetera"],
    "network": ["Netzwerk", "Red"],
}


def normalize_label(label: str) -> str:
    """Return a form of label that ignores case, accents, spaces and punctuation."""
    return re.sub(r"[^a-z0-9]", "", fold_text(label))


COLUMNS_BY_LABEL = {
    normalize_label(label): column
    for column in COLUMNS
    for label in [column, *COLUMN_ALIASES.get(column, [])]
}


@dataclass(frozen=True)
class Header:
    delimiter: str
    row_number: int
    columns: list[str | None]
    """The template's column for each cell, or None for a column that is ignored."""


def match_columns(cells: list[str]) -> list[str | None]:
    return [COLUMNS_BY_LABEL.get(normalize_label(cell)) for cell in cells]


def find_header(text: str, required_columns: Collection[str]) -> Header:
    """Return the first row that names the most columns, under any delimiter."""
    candidates = [
        Header(delimiter, row_number, match_columns(cells))
        for delimiter in DELIMITERS
        for row_number, cells in enumerate(read_first_rows(text, delimiter), start=1)
    ]
    header = max(candidates, key=lambda item: len(set(item.columns) - {None}))
    check_columns(header, required_columns)
    return header


def read_first_rows(text: str, delimiter: str) -> list[list[str]]:
    lines = io.StringIO(text[:SEARCH_CHARACTER_COUNT], newline="")
    return list(csv.reader(lines, delimiter=delimiter, skipinitialspace=True))


def check_columns(header: Header, required_columns: Collection[str]) -> None:
    missing_columns = [item for item in required_columns if item not in header.columns]
    if missing_columns:
        raise MissingColumnsError(
            f"no header row has columns={missing_columns}",
            columns=", ".join(missing_columns),
        )
    for column in COLUMNS:
        if header.columns.count(column) > 1:
            raise DuplicateColumnError(
                f"row_number={header.row_number} names column={column} more than once",
                column=column,
            )
