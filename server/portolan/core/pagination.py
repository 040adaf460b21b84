"""Keyset pagination over (created_at, id), newest first."""

from collections.abc import Sequence
from datetime import UTC, datetime
from typing import Annotated, Protocol, TypeVar
from uuid import UUID

from pydantic import Field

from portolan.core.errors import FieldError
from portolan.core.schemas import RequestModel

MAX_PAGE_SIZE = 100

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


def encode_cursor(row: PageRow) -> str:
    return f"{row.created_at.astimezone(UTC):%Y%m%dT%H%M%S.%fZ}_{row.id.hex}"


def decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    timestamp, _, row_id = cursor.partition("_")
    try:
        return datetime.strptime(timestamp, "%Y%m%dT%H%M%S.%fZ").replace(
            tzinfo=UTC
        ), UUID(row_id)
    except ValueError as error:
        raise FieldError(
            "cursor", "cursor_invalid", "expected a nextCursor value"
        ) from error


def split_page(rows: Sequence[RowT], limit: int) -> tuple[Sequence[RowT], str | None]:
    """Return one page and the next cursor from rows that were queried with limit + 1."""
    next_cursor = encode_cursor(rows[limit - 1]) if len(rows) > limit else None
    return rows[:limit], next_cursor
