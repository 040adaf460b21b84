from collections.abc import Iterable
from dataclasses import dataclass

from portolan.statements.models import Statement
from portolan.statements.rows import PeriodSummary, StatementRow
from portolan.users.models import User


@dataclass(frozen=True)
class StatementContent:
    """The input of every format's writer."""

    statement: Statement
    user: User
    summary: PeriodSummary
    rows: Iterable[StatementRow]
    """Streamed from the database, so a writer can iterate only once."""
