"""Serializes rows in PostgreSQL, which is much faster than loading each value into Python."""

from typing import Any

from sqlalchemy import (
    ColumnElement,
    DateTime,
    Numeric,
    ScalarSelect,
    Subquery,
    Text,
    func,
    select,
)

from portolan.core.schemas import ResponseModel

TIMESTAMP_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.US"Z"'


def select_row_json(model: type[ResponseModel], rows: Subquery) -> ScalarSelect[str]:
    """Select model's JSON text for each row. rows has a column for each field of model."""
    columns = (
        format_column(rows.c[name]).label(field.serialization_alias)
        for name, field in model.model_fields.items()
    )
    item = select(*columns).correlate(rows).subquery()
    return select(func.row_to_json(item.table_valued()).cast(Text)).scalar_subquery()


def format_column(column: ColumnElement[Any]) -> ColumnElement[Any]:
    if isinstance(column.type, Numeric):
        return column.cast(Text)
    if isinstance(column.type, DateTime):
        return func.to_char(func.timezone("UTC", column), TIMESTAMP_FORMAT)
    return column
