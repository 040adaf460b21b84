"""The CSV statement, and the layouts that Xero and QuickBooks import."""

import codecs
import csv
import re
from collections.abc import Callable
from typing import BinaryIO

from portolan.core.money import format_decimal
from portolan.statements.content import StatementContent
from portolan.statements.descriptions import describe_row, format_money, join_parts
from portolan.statements.rows import StatementRow

CSV_HEADER = (
    "id,date,kind,status,counterparty,reference,"
    "amount,fee,total,currency,rate,conversion_cost,balance"
)
XERO_HEADER = "Date,Amount,Payee,Description,Reference"
QUICKBOOKS_HEADER = "Date,Description,Amount"

# Where the list separator is a semicolon, Excel also starts a cell after each semicolon.
FORMULA_START_PATTERN = re.compile(r"""(^|;)(?=[\s"]*[=+@-])""")


def write_csv(content: StatementContent, file: BinaryIO) -> None:
    # Without a byte order mark, Excel decodes the file with the system's code page.
    file.write(codecs.BOM_UTF8)
    write_table(content, file, CSV_HEADER, build_csv_cells)


def write_xero_csv(content: StatementContent, file: BinaryIO) -> None:
    write_table(content, file, XERO_HEADER, build_xero_cells)


def write_quickbooks_csv(content: StatementContent, file: BinaryIO) -> None:
    write_table(content, file, QUICKBOOKS_HEADER, build_quickbooks_cells)


def write_table(
    content: StatementContent,
    file: BinaryIO,
    header: str,
    build_cells: Callable[[StatementRow, int], list[str]],
) -> None:
    decimals = content.statement.account.asset.decimals
    writer = csv.writer(codecs.getwriter("utf-8")(file))
    writer.writerow(header.split(","))
    writer.writerows(build_cells(row, decimals) for row in content.rows)


def build_csv_cells(row: StatementRow, decimals: int) -> list[str]:
    return [
        str(row.id),
        row.booking_date.isoformat(),
        row.kind,
        row.status,
        escape_formula(row.counterparty_name),
        escape_formula(row.reference),
        f"{row.amount:.{decimals}f}",
        f"{row.fee:.{decimals}f}",
        f"{row.total:.{decimals}f}",
        row.currency,
        format_decimal(row.rate),
        f"{row.conversion_cost:.{decimals}f}",
        f"{row.balance:.{decimals}f}",
    ]


def build_xero_cells(row: StatementRow, decimals: int) -> list[str]:
    return [
        row.booking_date.isoformat(),
        f"{row.total:.{decimals}f}",
        escape_formula(row.counterparty_name),
        describe_row_with_fee(row),
        escape_formula(row.reference),
    ]


def build_quickbooks_cells(row: StatementRow, decimals: int) -> list[str]:
    description = join_parts(
        " - ", row.counterparty_name, row.reference, describe_row_with_fee(row)
    )
    return [
        row.booking_date.isoformat(),
        escape_formula(description),
        f"{row.total:.{decimals}f}",
    ]


def describe_row_with_fee(row: StatementRow) -> str:
    """The accounting layouts have no columns for the fee and the rate."""
    return join_parts(
        ", ",
        describe_row(row),
        f"fee {format_money(row.fee, row.currency)}" if row.fee else None,
        f"rate {format_decimal(row.rate)}" if row.exchange else None,
    )


def escape_formula(text: str) -> str:
    """Insert an apostrophe wherever a spreadsheet would read text as a formula."""
    return FORMULA_START_PATTERN.sub(r"\1'", text)
