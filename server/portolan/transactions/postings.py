"""The ledger postings of a transaction. Callers hold the user's lock."""

from decimal import Decimal
from uuid import UUID

from portolan.core.money import ZERO
from portolan.ledger.models import EntryType
from portolan.ledger.service import post_ledger_entries
from portolan.transactions.models import Direction, Transaction
from portolan.transactions.totals import POST_ENTRIES_AND_TOTALS
from portolan.users.models import User


def post_debit(user: User, transaction: Transaction) -> None:
    # Assigning an unchanged value would still cause a flush.
    if not transaction.is_debited:
        transaction.is_debited = True
    post_amount(
        user,
        transaction,
        transaction.account_id,
        EntryType.DEBIT,
        -transaction.amount,
        transaction.fee,
    )


def post_reversal(user: User, transaction: Transaction) -> None:
    post_amount(
        user,
        transaction,
        transaction.account_id,
        EntryType.REVERSAL,
        transaction.amount,
        -transaction.fee,
    )


def post_credit(user: User, transaction: Transaction) -> None:
    """Credit amount_out of an incoming or internal transaction."""
    account_id = transaction.destination_account_id or transaction.account_id
    post_amount(user, transaction, account_id, EntryType.CREDIT, transaction.amount_out)


def post_return(user: User, credit: Transaction, original: Transaction) -> None:
    entry_type = (
        EntryType.RETURN if original.direction is Direction.OUT else EntryType.REFUND
    )
    post_amount(user, credit, credit.account_id, entry_type, credit.amount)


def post_network_fee(
    user: User, transaction: Transaction, gas_account_id: UUID, amount: Decimal
) -> None:
    transaction.network_fee = (transaction.network_fee or ZERO) + amount
    post_amount(
        user, transaction, gas_account_id, EntryType.NETWORK_FEE, ZERO, fee=amount
    )


def post_amount(
    user: User,
    transaction: Transaction,
    account_id: UUID,
    entry_type: EntryType,
    amount: Decimal,
    fee: Decimal = ZERO,
) -> None:
    post_ledger_entries(
        user,
        account_id,
        entry_type,
        amount,
        fee,
        transaction.id,
        POST_ENTRIES_AND_TOTALS,
    )
