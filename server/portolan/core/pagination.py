"""Keyset pagination over (created_at, id), newest first."""

import json
from collections.abc import Sequence
from datetime import UTC, datetime
from typing import Annotated, Protocol, TypeVar, TypeVarTuple
from uuid import UUID

from pydantic import Field
from sqlalchemy import Select, tuple_

from portolan.core.database import Base
from portolan.core.errors import FieldError
from portolan.core.schemas import RequestModel

MAX_PAGE_SIZE = 100
CURSOR_TIME_FORMAT = "%Y%m%dT%H%M%S.%fZ"

PageSize = Annotated[int, Field(ge=1, le=MAX_PAGE_SIZE)]


class PageQuery(RequestModel):
    cursor: str | None = None
    limit: PageSize = 50


class PageRow(Protocol):
    @property
    def id(self) -> UUID: ...

    @property
    def created_at(self) -> datetime: ...


RowT = TypeVar("RowT", bound=PageRow)
ColumnTs = TypeVarTuple("ColumnTs")


def encode_cursor(row: PageRow) -> str:
    return f"{row.created_at.astimezone(UTC):{CURSOR_TIME_FORMAT}}_{row.id.hex}"


def decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    timestamp, _, row_id = cursor.partition("_")
    try:
        created_at = datetime.strptime(timestamp, CURSOR_TIME_FORMAT).replace(
            tzinfo=UTC
        )
        return created_at, UUID(row_id)
    except ValueError as error:
        raise FieldError(
            "cursor", "cursor_invalid", "expected a nextCursor value"
        ) from error


def select_page(
    statement: Select[*ColumnTs], model: type[Base], query: PageQuery
) -> Select[*ColumnTs]:
    """Limit statement to one page of model, plus a row that shows whether more follow."""
    created_at, row_id = model.__table__.c.created_at, model.__table__.c.id
    if query.cursor:
        statement = statement.where(
            tuple_(created_at, row_id) < decode_cursor(query.cursor)
        )
    return statement.order_by(created_at.desc(), row_id.desc()).limit(query.limit + 1)


def split_page(rows: Sequence[RowT], limit: int) -> tuple[Sequence[RowT], str | None]:
    """Return one page and the next cursor from rows that were queried with limit + 1."""
    next_cursor = encode_cursor(rows[limit - 1]) if len(rows) > limit else None
    return rows[:limit], next_cursor


def format_page_json(items: Sequence[str], next_cursor: str | None) -> str:
    """Return the body of a list response from items that are already JSON text."""
    return f'{{"items":[{",".join(items)}],"nextCursor":{json.dumps(next_cursor)}}}'
