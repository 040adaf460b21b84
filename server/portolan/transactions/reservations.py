"""A wallet's ledger balance follows the finalized chain, so pending sends reserve part of it."""

from collections import defaultdict
from decimal import Decimal
from uuid import UUID

from sqlalchemy import func, select

from portolan.core.database import db
from portolan.transactions.models import Transaction


def get_reserved_amounts(user_id: UUID) -> defaultdict[str, Decimal]:
    """Return, by asset ID, what the user's pending transactions can still debit."""
    unpaid_network_fee = func.greatest(
        Transaction.max_network_fee - func.coalesce(Transaction.network_fee, 0), 0
    )
    rows = db.session.execute(
        select(
            Transaction.currency,
            func.sum(Transaction.amount + Transaction.fee),
            Transaction.network_fee_currency,
            func.sum(unpaid_network_fee),
        )
        .where(
            Transaction.user_id == user_id,
            Transaction.is_pending,
            ~Transaction.is_debited,
        )
        .where(Transaction.quote_id.is_not(None))
        .group_by(Transaction.currency, Transaction.network_fee_currency)
    )
    reserved_amounts: defaultdict[str, Decimal] = defaultdict(Decimal)
    for currency, amount, network_fee_currency, network_fee in rows:
        reserved_amounts[currency] += amount
        if network_fee_currency:
            reserved_amounts[network_fee_currency] += network_fee
    return reserved_amounts
