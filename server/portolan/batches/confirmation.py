"""Starts the payments of reviewed rows, in one database transaction per confirmation.

A mixed batch takes two confirmations around its one authentication prompt. The first
creates the wallet's transactions, which move nothing until they are signed. The second
follows the prompt and starts the payments from fiat accounts.
"""

from collections.abc import Sequence
from uuid import UUID

from portolan.batches.models import Batch
from portolan.batches.review import BatchReview
from portolan.batches.schemas import BatchConfirmation, MaxDebit
from portolan.batches.service import get_batch, list_payable_rows, record_change
from portolan.capabilities.context import MemberContext
from portolan.core.database import db
from portolan.core.errors import ApiError
from portolan.core.money import ZERO
from portolan.payments.service import create_batch_payments
from portolan.quotes.builder import QuoteContext
from portolan.quotes.checks import check_quotes
from portolan.users.service import lock_user


class BatchChangedError(ApiError):
    status_code = 409
    code = "batch_changed"


class MaxDebitExceededError(ApiError):
    status_code = 409
    code = "max_debit_exceeded"


def confirm_batch(
    context: QuoteContext, batch_id: UUID, confirmation: BatchConfirmation
) -> Batch:
    """Pay the reviewed rows at current prices. Repeating a confirmation changes nothing."""
    batch = get_batch(context.user.id, batch_id)
    if confirmation.review_hash in batch.confirmed_review_hashes:
        return batch
    reviewed_version = batch.version
    review = BatchReview(context, list_payable_rows(batch, confirmation.row_id))
    review_hash = None if review.has_errors else review.calculate_hash(review.quotes)

    # The review calls partners, so it precedes the lock, and another request can overtake it.
    user = lock_user(context.user.id)
    batch = get_batch(user.id, batch_id)
    if confirmation.review_hash in batch.confirmed_review_hashes:
        return batch
    if confirmation.review_hash != review_hash or batch.version != reviewed_version:
        raise BatchChangedError(
            f"batch_id={batch_id} no longer matches review_hash={confirmation.review_hash}"
        )
    check_max_debits(review, confirmation.max_debits)
    check_quotes(MemberContext(user), list(review.quotes.values()))

    quotes = review.filter_quotes(requires_signature=True) or review.quotes
    rows = {row.id: row for row in list_payable_rows(batch, confirmation.row_id)}
    review.matcher.save_new_suppliers()
    db.session.add_all(quotes.values())
    for row_id, transaction in create_batch_payments(user, quotes).items():
        rows[row_id].transaction = transaction
        rows[row_id].supplier_id = transaction.supplier_id
    batch.confirmed_review_hashes = [
        *batch.confirmed_review_hashes,
        confirmation.review_hash,
    ]
    record_change(batch)
    return batch


def check_max_debits(review: BatchReview, max_debits: Sequence[MaxDebit]) -> None:
    max_amounts = {item.asset: item.amount for item in max_debits}
    for asset_id, total in review.debits.items():
        max_debit = max_amounts.get(asset_id, ZERO)
        if total > max_debit:
            raise MaxDebitExceededError(
                f"total={total:f} exceeds max_debit={max_debit:f} {asset_id}",
                currency=asset_id,
                total=total,
                max_debit=max_debit,
            )
