"""Writes a statement's file in a worker."""

from collections.abc import Iterable, Iterator
from uuid import UUID

from sqlalchemy import update

from portolan.core.database import db
from portolan.core.events import publish_change
from portolan.core.storage import open_file
from portolan.outbox.service import register_handler
from portolan.statements.camt053 import write_camt053
from portolan.statements.content import StatementContent
from portolan.statements.csv_formats import (
    write_csv,
    write_quickbooks_csv,
    write_xero_csv,
)
from portolan.statements.models import Statement, StatementFormat, StatementStatus
from portolan.statements.pdf.statement import write_statement_pdf
from portolan.statements.rows import StatementRow, stream_rows, summarize_period
from portolan.users.models import User

MAX_ATTEMPT_COUNT = 3
PROGRESS_ROW_INTERVAL = 1000

WRITERS = {
    StatementFormat.CSV: write_csv,
    StatementFormat.PDF: write_statement_pdf,
    StatementFormat.XERO: write_xero_csv,
    StatementFormat.QUICKBOOKS: write_quickbooks_csv,
    StatementFormat.CAMT053: write_camt053,
}


class ProgressTracker:
    def __init__(self, statement_id: UUID, entry_count: int) -> None:
        self.statement_id = statement_id
        self.entry_count = entry_count
        self.row_count = 0

    def track_rows(self, rows: Iterable[StatementRow]) -> Iterator[StatementRow]:
        for row in rows:
            if self.row_count and self.row_count % PROGRESS_ROW_INTERVAL == 0:
                commit_columns(
                    self.statement_id,
                    progress_percent=100 * self.row_count // self.entry_count,
                )
            yield row
            self.row_count += 1


@register_handler
def generate_statement(statement_id: UUID) -> None:
    statement = db.session.get(Statement, statement_id)
    if statement is None or statement.status is not StatementStatus.PENDING:
        return
    if statement.attempt_count >= MAX_ATTEMPT_COUNT:
        statement.status = StatementStatus.FAILED
    else:
        # Counted first, so that an attempt that kills the worker counts too.
        commit_columns(statement_id, attempt_count=statement.attempt_count + 1)
        statement.row_count = write_file(statement)
        statement.progress_percent = 100
        statement.status = StatementStatus.READY
    publish_change(statement.user_id, "Statements")


def write_file(statement: Statement) -> int:
    """Write the statement to storage and return its row count."""
    summary = summarize_period(statement)
    tracker = ProgressTracker(statement.id, summary.entry_count)
    content = StatementContent(
        statement=statement,
        user=db.session.get_one(User, statement.user_id),
        summary=summary,
        rows=tracker.track_rows(stream_rows(statement, summary)),
    )
    with open_file(statement.file_ref, "wb") as file:
        WRITERS[statement.format](content, file)
    return tracker.row_count


def commit_columns(statement_id: UUID, **values: int) -> None:
    """Update on a second connection, because the handler's own commits only at its end."""
    with db.engine.begin() as connection:
        connection.execute(
            update(Statement).where(Statement.id == statement_id).values(values)
        )
