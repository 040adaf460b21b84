"""The Activity list."""

import re
from datetime import timedelta
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import Select, all_, bindparam, or_, select, tuple_, union_all

from portolan.core.database import db
from portolan.core.json_rows import select_row_json
from portolan.core.pagination import decode_cursor, format_page_json, split_page
from portolan.core.text import fold_text
from portolan.ledger.service import get_ledger_account
from portolan.transactions.models import Transaction
from portolan.transactions.schemas import TransactionListItem, TransactionQuery
from portolan.users.service import get_user

SELECT_LIST_ITEMS = (
    select(*Transaction.__table__.c[tuple(TransactionListItem.model_fields)])
    .where(Transaction.user_id == bindparam("user_id"))
    .order_by(Transaction.created_at.desc(), Transaction.id.desc())
    .limit(bindparam("row_count"))
)
MATCHES_PATTERNS = Transaction.search_text.like(all_(bindparam("patterns")))
CONDITIONS_BY_PARAMETER = {
    "account_id": or_(
        Transaction.account_id == bindparam("account_id"),
        Transaction.destination_account_id == bindparam("account_id"),
    ),
    "direction": Transaction.direction == bindparam("direction"),
    "status": Transaction.status == bindparam("status"),
    "is_pending": Transaction.is_pending.expression,
    "start_time": Transaction.created_at >= bindparam("start_time"),
    "end_time": Transaction.created_at < bindparam("end_time"),
    "patterns": MATCHES_PATTERNS,
    "cursor_id": tuple_(Transaction.created_at, Transaction.id)
    < tuple_(bindparam("cursor_time"), bindparam("cursor_id")),
}


def load_page_json(user_id: UUID, query: TransactionQuery) -> str:
    """Return a TransactionPage as JSON text."""
    parameters = build_parameters(user_id, query)
    statement = select_page_json(frozenset(parameters))
    rows = db.session.connection().execute(statement, parameters).all()
    page_rows, next_cursor = split_page(rows, query.limit)
    return format_page_json([row.json for row in page_rows], next_cursor)


def build_parameters(user_id: UUID, query: TransactionQuery) -> dict[str, object]:
    """Return the bound parameters of the filters that query sets."""
    parameters: dict[str, object] = {
        "user_id": user_id,
        "row_count": query.limit + 1,
        "account_id": query.account_id,
        "currency": query.currency,
        "direction": query.direction,
        "patterns": build_search_patterns(query.search),
    }
    if query.account_id:
        # The account's currency is redundant as a filter, but it has an index.
        account = get_ledger_account(user_id, query.account_id)
        parameters["currency"] = query.currency or account.asset_id
    if query.status == "pending":
        parameters["is_pending"] = True
    else:
        parameters["status"] = query.status
    if query.from_date or query.to_date:
        user = get_user(user_id)
        if query.from_date:
            parameters["start_time"] = user.get_start_of_day(query.from_date)
        if query.to_date:
            next_date = query.to_date + timedelta(days=1)
            parameters["end_time"] = user.get_start_of_day(next_date)
    if query.cursor:
        parameters["cursor_time"], parameters["cursor_id"] = decode_cursor(query.cursor)
    return {name: value for name, value in parameters.items() if value}


def build_search_patterns(search: str) -> list[str]:
    """Return one LIKE pattern for each word, in which wildcards match literally."""
    escaped_text = re.sub(r"[\\%_]", r"\\\g<0>", fold_text(search))
    return [f"%{word}%" for word in escaped_text.split()]


@cache
def select_page_json(parameter_names: frozenset[str]) -> Select[*tuple[Any, ...]]:
    """Build each combination of filters once, since that takes longer than running it."""
    statement = SELECT_LIST_ITEMS
    for name, condition in CONDITIONS_BY_PARAMETER.items():
        if name in parameter_names:
            statement = statement.where(condition)
    if "currency" in parameter_names:
        statement = filter_by_currency(statement)
    page = statement.subquery()
    item_json = select_row_json(TransactionListItem, page).label("json")
    return select(page.c.id, page.c.created_at, item_json).order_by(
        page.c.created_at.desc(), page.c.id.desc()
    )


def filter_by_currency(statement: Select[*tuple[Any, ...]]) -> Select[*tuple[Any, ...]]:
    """Match either leg. Unlike OR, the union reads one page from each leg's index."""
    legs = union_all(
        statement.where(Transaction.currency == bindparam("currency")),
        statement.where(
            Transaction.currency_out == bindparam("currency"),
            Transaction.currency_out != Transaction.currency,
        ),
    ).subquery()
    return (
        select(legs)
        .order_by(legs.c.created_at.desc(), legs.c.id.desc())
        .limit(bindparam("row_count"))
    )
