from uuid import UUID

from sqlalchemy import func, select

from portolan.core.database import db
from portolan.core.errors import ApiError, FieldError, NotFoundError
from portolan.core.events import publish_change
from portolan.core.pagination import PageQuery, select_page, split_page
from portolan.ledger.models import AccountKind, AccountStatus, LedgerAccount
from portolan.ledger.service import get_ledger_account
from portolan.outbox.service import enqueue_message
from portolan.statements.generation import generate_statement
from portolan.statements.models import Statement, StatementFormat, StatementStatus
from portolan.statements.schemas import (
    StatementAccount,
    StatementAccountList,
    StatementAccountOption,
    StatementPage,
    StatementRequest,
)
from portolan.users.service import lock_user

# Statements share the workers with payments, so one user must not occupy them all.
MAX_PENDING_COUNT = 5


class StatementNotReadyError(ApiError):
    status_code = 409
    code = "statement_not_ready"


class TooManyStatementsError(ApiError):
    status_code = 429
    code = "too_many_statements"


def list_formats(account: LedgerAccount) -> list[StatementFormat]:
    """camt.053 allows only ISO 4217 currencies and five fraction digits."""
    return [
        item
        for item in StatementFormat
        if item is not StatementFormat.CAMT053 or account.kind is AccountKind.FIAT
    ]


def list_statement_accounts(user_id: UUID) -> StatementAccountList:
    """Return the open accounts and the closed ones that have entries, fiat first."""
    is_closed = LedgerAccount.status == AccountStatus.CLOSED
    is_unused = LedgerAccount.last_booking_date.is_(None)
    accounts = db.session.scalars(
        select(LedgerAccount)
        .where(LedgerAccount.user_id == user_id, ~(is_closed & is_unused))
        .order_by(
            is_closed,
            is_unused & (LedgerAccount.kind != AccountKind.FIAT),
            LedgerAccount.kind,
            LedgerAccount.asset_id,
            LedgerAccount.created_at.desc(),
        )
    )
    options = [
        StatementAccountOption(
            **dict(StatementAccount.model_validate(account)),
            formats=list_formats(account),
        )
        for account in accounts
    ]
    return StatementAccountList(items=options)


def create_statement(user_id: UUID, request: StatementRequest) -> Statement:
    user = lock_user(user_id)
    statement = Statement(
        user_id=user_id,
        account=get_ledger_account(user_id, request.account_id),
        from_date=request.from_date,
        # The closing balance of a future date is unknown.
        to_date=min(request.to_date, user.get_current_date()),
        format=request.format,
    )
    validate_statement(statement)
    check_pending_count(user_id)
    db.session.add(statement)
    db.session.flush()
    enqueue_message(generate_statement, statement.id)
    publish_change(user_id, "Statements")
    return statement


def validate_statement(statement: Statement) -> None:
    if statement.from_date > statement.to_date:
        raise FieldError(
            "from",
            "date_range_invalid",
            f"from={statement.from_date} is after {statement.to_date}",
        )
    if statement.format not in list_formats(statement.account):
        raise FieldError(
            "format",
            "format_unsupported",
            f"format={statement.format} is not available for kind={statement.account.kind}",
        )


def check_pending_count(user_id: UUID) -> None:
    pending_count = db.session.scalars(
        select(func.count()).where(
            Statement.user_id == user_id, Statement.status == StatementStatus.PENDING
        )
    ).one()
    if pending_count >= MAX_PENDING_COUNT:
        raise TooManyStatementsError(
            f"user_id={user_id} already has pending_count={pending_count} statements",
            max_pending_count=MAX_PENDING_COUNT,
        )


def list_statements(user_id: UUID, query: PageQuery) -> StatementPage:
    page_query = select_page(
        select(Statement).filter_by(user_id=user_id), Statement, query
    )
    rows, next_cursor = split_page(db.session.scalars(page_query).all(), query.limit)
    return StatementPage.model_validate({"items": rows, "next_cursor": next_cursor})


def get_statement(user_id: UUID, statement_id: UUID) -> Statement:
    statement = db.session.get(Statement, statement_id)
    if statement is None or statement.user_id != user_id:
        raise NotFoundError("statement", statement_id)
    return statement


def get_ready_statement(user_id: UUID, statement_id: UUID) -> Statement:
    statement = get_statement(user_id, statement_id)
    if statement.status is not StatementStatus.READY:
        raise StatementNotReadyError(
            f"statement_id={statement_id} has status={statement.status}",
            status=statement.status,
        )
    return statement
