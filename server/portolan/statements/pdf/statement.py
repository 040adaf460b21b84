from typing import BinaryIO

from reportlab.lib.pagesizes import A4, landscape

from portolan.ledger.models import AccountKind, EntryType
from portolan.statements.content import StatementContent
from portolan.statements.descriptions import describe_row, format_number, join_parts
from portolan.statements.pdf import styles
from portolan.statements.pdf.document import PdfDocument
from portolan.statements.pdf.fields import (
    build_account_fields,
    format_date,
    format_timestamp,
)
from portolan.statements.pdf.table import Cell, Column, add_table
from portolan.statements.rows import StatementRow
from portolan.transactions.models import TransactionStatus

DATE_WIDTH = 56
FIAT_NUMBER_WIDTHS = {"Rate": 62, "Amount": 58, "Fee": 38, "Total": 58, "Balance": 62}
# On a landscape page, these hold 18 fraction digits and leave one line for an address.
CRYPTO_NUMBER_WIDTHS = {
    "Rate": 72,
    "Amount": 107,
    "Fee": 100,
    "Total": 107,
    "Balance": 112,
}

VAULT_NOTICE = (
    "Amounts are vault shares. Yield changes the value of a share, not the number of "
    "shares. It is variable and not guaranteed."
)


def write_statement_pdf(content: StatementContent, file: BinaryIO) -> None:
    statement, user, summary = content.statement, content.user, content.summary
    account = statement.account
    is_fiat = account.kind is AccountKind.FIAT
    unit = "shares" if account.kind is AccountKind.VAULT else account.asset.symbol
    min_decimals = min(account.asset.decimals, 2)
    period = f"{format_date(statement.from_date)} to {format_date(statement.to_date)}"

    document = PdfDocument(
        "Statement", f"{account.asset.name}, {period}", A4 if is_fiat else landscape(A4)
    )
    document.add_fields(
        {
            **build_account_fields(user, account),
            "Period": period,
            "Time zone": user.time_zone,
            "Created": format_timestamp(statement.created_at, user),
        }
    )
    figures = {
        "Opening balance": summary.opening_balance,
        "Credits": summary.credit_total,
        "Debits": summary.debit_total,
        "Closing balance": summary.closing_balance,
    }
    document.add_figures(
        {
            label: f"{format_number(value, min_decimals)} {unit}"
            for label, value in figures.items()
        }
    )
    if account.kind is AccountKind.VAULT:
        document.add_paragraph(VAULT_NOTICE, styles.LABEL)
    add_table(
        document,
        build_columns(
            document.width, FIAT_NUMBER_WIDTHS if is_fiat else CRYPTO_NUMBER_WIDTHS
        ),
        (build_cells(row, min_decimals) for row in content.rows),
    )
    if not summary.entry_count:
        document.add_paragraph("No transactions in this period.", styles.LABEL)
    file.write(document.render_pdf())


def build_columns(table_width: float, number_widths: dict[str, int]) -> list[Column]:
    return [
        Column("Date", DATE_WIDTH),
        Column("Details", table_width - DATE_WIDTH - sum(number_widths.values())),
        *(
            Column(title, width, is_numeric=True)
            for title, width in number_widths.items()
        ),
    ]


def build_cells(row: StatementRow, min_decimals: int) -> list[Cell]:
    total_style = styles.CREDIT_CELL if row.total > 0 else styles.CELL
    return [
        [(format_date(row.booking_date), styles.CELL)],
        build_details_cell(row, min_decimals),
        [(format_number(row.rate), styles.CELL)],
        [(format_number(row.amount, min_decimals), styles.CELL)],
        [(format_number(row.fee, min_decimals), styles.CELL)],
        [(format_number(row.total, min_decimals), total_style)],
        [(format_number(row.balance, min_decimals), styles.CELL)],
    ]


def build_details_cell(row: StatementRow, min_decimals: int) -> Cell:
    description = describe_row(row)
    has_cost = row.exchange and row.conversion_cost
    caption = join_parts(
        " · ",
        description if row.counterparty_name else None,
        describe_status(row),
        row.reference,
        f"Conversion cost {format_number(row.conversion_cost, min_decimals)}"
        if has_cost
        else None,
    )
    return [
        (row.counterparty_name or description, styles.CELL),
        (caption, styles.SECONDARY_CELL),
    ]


def describe_status(row: StatementRow) -> str | None:
    # Beside a reversal, "Failed" would read as if the reversal had failed.
    if (
        row.status is TransactionStatus.COMPLETED
        or row.entry_type is EntryType.REVERSAL
    ):
        return None
    return row.status.replace("_", " ").capitalize()
