"""Stores batches and their rows."""

from collections.abc import Sequence
from decimal import Decimal
from uuid import UUID

from sqlalchemy import delete, func, select, true

from portolan.batches.models import RETRYABLE_STATUSES, Batch, BatchRow
from portolan.batches.schemas import (
    BatchPage,
    BatchProgress,
    BatchRowRequest,
    RowProgress,
    SavedBatch,
    SupplierRowRequest,
)
from portolan.core.database import db
from portolan.core.errors import ApiError, NotFoundError
from portolan.core.events import publish_change
from portolan.core.pagination import PageQuery, select_page, split_page
from portolan.core.text import clean_text
from portolan.csv_import.reader import read_csv_rows
from portolan.suppliers.schemas import RecipientFields
from portolan.suppliers.service import select_suppliers
from portolan.transactions.models import Transaction, TransactionStatus
from portolan.users.service import lock_user

REQUIRED_COLUMNS = ("name", "amount")
MAX_FILE_NAME_LENGTH = 100


class RowAlreadyPaidError(ApiError):
    status_code = 409
    code = "batch_row_paid"


def get_batch(user_id: UUID, batch_id: UUID) -> Batch:
    batch = db.session.get(Batch, batch_id)
    if batch is None or batch.user_id != user_id:
        raise NotFoundError("batch", batch_id)
    return batch


def get_row(batch: Batch, row_id: UUID) -> BatchRow:
    row = db.session.get(BatchRow, row_id)
    if row is None or row.batch_id != batch.id:
        raise NotFoundError("row", row_id)
    return row


def list_rows(batch: Batch) -> Sequence[BatchRow]:
    return db.session.scalars(
        select(BatchRow)
        .where(BatchRow.batch_id == batch.id)
        .order_by(BatchRow.row_number)
    ).all()


def list_payable_rows(batch: Batch, row_id: UUID | None) -> list[BatchRow]:
    rows = [get_row(batch, row_id)] if row_id else list_rows(batch)
    return [row for row in rows if row.is_payable]


def describe_progress(batch: Batch) -> BatchProgress:
    return BatchProgress(
        **dict(SavedBatch.model_validate(batch)),
        items=[RowProgress.model_validate(row) for row in list_rows(batch)],
    )


def list_batches(user_id: UUID, query: PageQuery) -> BatchPage:
    is_completed = Transaction.status == TransactionStatus.COMPLETED
    is_unsigned = Transaction.status == TransactionStatus.AWAITING_SIGNATURE
    is_payable = Transaction.id.is_(None) | Transaction.status.in_(RETRYABLE_STATUSES)
    counts = (
        select(
            func.count().label("row_count"),
            func.count().filter(is_payable).label("payable_count"),
            func.count().filter(Transaction.is_pending).label("pending_count"),
            func.count().filter(is_unsigned).label("unsigned_count"),
            func.count().filter(is_completed).label("completed_count"),
        )
        .select_from(BatchRow)
        .outerjoin(BatchRow.transaction)
        .where(BatchRow.batch_id == Batch.id)
        .lateral()
    )
    statement = (
        select(Batch.__table__, counts)
        .join(counts, true())
        .where(Batch.user_id == user_id)
    )
    statement = select_page(statement, Batch, query)
    rows, next_cursor = split_page(db.session.execute(statement).all(), query.limit)
    return BatchPage.model_validate({"items": rows, "next_cursor": next_cursor})


def import_batch(user_id: UUID, file_name: str, content: bytes) -> Batch:
    rows = [
        BatchRow(
            row_number=csv_row.row_number,
            recipient={
                field: csv_row.values[field] for field in RecipientFields.model_fields
            },
            amount=Decimal(csv_row.values["amount"])
            if csv_row.values["amount"]
            else None,
            reference=csv_row.values["reference"],
            import_errors=csv_row.errors,
        )
        for csv_row in read_csv_rows(content, REQUIRED_COLUMNS)
    ]
    return add_batch(user_id, rows, clean_text(file_name)[:MAX_FILE_NAME_LENGTH])


def create_batch(user_id: UUID, requests: Sequence[SupplierRowRequest]) -> Batch:
    suppliers = {
        item.id: item for item in db.session.scalars(select_suppliers(user_id))
    }
    rows = []
    for row_number, request in enumerate(requests, start=1):
        supplier = suppliers.get(request.supplier_id)
        if supplier is None:
            raise NotFoundError("supplier", request.supplier_id)
        rows.append(
            BatchRow(
                row_number=row_number,
                recipient=dict(
                    RecipientFields(name=supplier.name, currency=supplier.currency)
                ),
                supplier_id=supplier.id,
                amount=request.amount,
                reference=request.reference,
            )
        )
    return add_batch(user_id, rows, file_name=None)


def add_batch(user_id: UUID, rows: Sequence[BatchRow], file_name: str | None) -> Batch:
    batch = Batch(user_id=user_id, file_name=file_name)
    db.session.add(batch)
    db.session.flush()
    for row in rows:
        row.batch_id = batch.id
    db.session.add_all(rows)
    publish_change(user_id, "Batches")
    return batch


def update_row(
    user_id: UUID, batch_id: UUID, row_id: UUID, request: BatchRowRequest
) -> None:
    row = begin_row_change(user_id, batch_id, row_id)
    row.amount = request.amount
    row.reference = request.reference
    row.from_asset = request.from_asset
    row.rail = request.rail
    row.import_errors = {}
    if request.recipient and dict(request.recipient) != row.recipient:
        row.recipient = dict(request.recipient)
        row.supplier_id = None


def delete_row(user_id: UUID, batch_id: UUID, row_id: UUID) -> None:
    db.session.delete(begin_row_change(user_id, batch_id, row_id))


def begin_row_change(user_id: UUID, batch_id: UUID, row_id: UUID) -> BatchRow:
    """Lock the user, invalidate confirmations in progress, and return the unpaid row."""
    lock_user(user_id)
    batch = get_batch(user_id, batch_id)
    row = get_row(batch, row_id)
    if not row.is_payable:
        raise RowAlreadyPaidError(
            f"row_id={row_id} has transaction_id={row.transaction_id}"
        )
    record_change(batch)
    return row


def record_change(batch: Batch) -> None:
    batch.version += 1
    publish_change(batch.user_id, "Batches")


def delete_batch(user_id: UUID, batch_id: UUID) -> None:
    lock_user(user_id)
    batch = get_batch(user_id, batch_id)
    if not all(row.is_payable for row in list_rows(batch)):
        raise RowAlreadyPaidError(f"batch_id={batch_id} has a paid row")
    db.session.delete(batch)
    publish_change(user_id, "Batches")


def delete_all_batches(user_id: UUID) -> None:
    """Erase the user's batches. Their transactions remain."""
    db.session.execute(delete(Batch).where(Batch.user_id == user_id))
