"""Compares each fiat account with its balance at the partner, while payments continue.

The ledger debits before the partner does and credits after it. The partner can therefore
hold more than the ledger, by the money in transit, but never less.
"""

from collections.abc import Iterator
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, or_, select

from portolan.accounts.models import FiatAccount
from portolan.core.database import db
from portolan.core.money import ZERO
from portolan.ledger.models import LedgerAccount, LedgerEntry
from portolan.partners.conversion import OrderStatus
from portolan.partners.fiat import TransferStatus
from portolan.partners.http import PartnerError
from portolan.partners.registry import get_partners
from portolan.reconciliation.schemas import Check, Discrepancy, Finding, SkippedCheck
from portolan.transactions.models import (
    Channel,
    Direction,
    Transaction,
    TransactionStatus,
)

ATTEMPT_COUNT = 3
MAX_CONSECUTIVE_SKIP_COUNT = 10


class AccountSnapshot(NamedTuple):
    id: UUID
    user_id: UUID
    currency: str
    partner_ref: str
    balance: Decimal
    last_partner_entry_id: str | None
    last_ledger_entry_id: int | None


def check_partner_balances() -> Iterator[Finding]:
    skip_count = 0
    for account in load_snapshots():
        # In an outage, a timeout for every account would occupy a worker for hours.
        if skip_count == MAX_CONSECUTIVE_SKIP_COUNT:
            reason = f"stopped after skipping {skip_count} consecutive accounts"
            yield SkippedCheck(check=Check.PARTNER_BALANCE, reason=reason)
            return
        finding = check_account(account)
        skip_count = skip_count + 1 if isinstance(finding, SkippedCheck) else 0
        if finding:
            yield finding


def load_snapshots(*conditions: ColumnElement[bool]) -> list[AccountSnapshot]:
    last_ledger_entry_id = (
        select(LedgerEntry.id)
        .where(LedgerEntry.account_id == FiatAccount.id)
        .order_by(LedgerEntry.booking_date.desc(), LedgerEntry.id.desc())
        .limit(1)
    )
    query = select(
        FiatAccount.id,
        FiatAccount.user_id,
        FiatAccount.currency,
        FiatAccount.partner_ref,
        LedgerAccount.balance,
        FiatAccount.last_entry_id,
        last_ledger_entry_id.scalar_subquery(),
    ).join(FiatAccount.ledger_account)
    return [
        AccountSnapshot(*row) for row in db.session.execute(query.where(*conditions))
    ]


def check_account(account: AccountSnapshot) -> Finding | None:
    """Report a difference only if the account did not change while the partner was read."""
    for _ in range(ATTEMPT_COUNT):
        try:
            discrepancy = find_discrepancy(account)
        except PartnerError as error:
            reason = str(error)
            continue
        if discrepancy is None:
            return None
        [current_account] = load_snapshots(FiatAccount.id == account.id)
        if current_account == account:
            return discrepancy
        account = current_account
        reason = "the account changed during the comparison"
    return SkippedCheck(
        check=Check.PARTNER_BALANCE, account_id=account.id, reason=reason
    )


def find_discrepancy(account: AccountSnapshot) -> Discrepancy | None:
    if fetch_partner_balance(account) == account.balance:
        return None
    # The balance is read again after this query, or a transaction could end in between.
    transactions = list_pending_transactions(account)
    partner_balance = fetch_partner_balance(account)
    max_surplus = sum_unposted_entries(account) + sum(
        get_max_surplus(account, transaction) for transaction in transactions
    )
    if ZERO <= partner_balance - account.balance <= max_surplus:
        return None
    return Discrepancy(
        check=Check.PARTNER_BALANCE,
        user_id=account.user_id,
        account_id=account.id,
        asset_id=account.currency,
        expected=account.balance,
        actual=partner_balance,
        detail=f"at most {max_surplus} is in transit",
    )


def fetch_partner_balance(account: AccountSnapshot) -> Decimal:
    return get_partners().fiat.get_account(account.partner_ref).balance


def list_pending_transactions(account: AccountSnapshot) -> list[Transaction]:
    query = select(Transaction).where(
        Transaction.user_id == account.user_id,
        Transaction.is_pending,
        or_(
            Transaction.account_id == account.id,
            Transaction.destination_account_id == account.id,
        ),
    )
    return list(db.session.scalars(query.execution_options(populate_existing=True)))


def sum_unposted_entries(account: AccountSnapshot) -> Decimal:
    total = ZERO
    after_entry_id = account.last_partner_entry_id
    while True:
        page = get_partners().fiat.list_entries(account.partner_ref, after_entry_id)
        total += sum(entry.amount for entry in page.items)
        if not page.has_more:
            return total
        after_entry_id = page.items[-1].id


def get_max_surplus(account: AccountSnapshot, transaction: Transaction) -> Decimal:
    """Return how much more than the ledger the partner can hold because of transaction."""
    if transaction.direction is Direction.IN:
        # A rejected deposit, which the ledger never credits.
        return transaction.amount
    is_destination = transaction.destination_account_id == account.id
    amount = transaction.amount_out if is_destination else transaction.total
    return ZERO if is_processing_on_both_sides(transaction) else amount


def is_processing_on_both_sides(transaction: Transaction) -> bool:
    if transaction.status is not TransactionStatus.PROCESSING:
        return False
    if transaction.channel is Channel.BANK:
        transfer = get_partners().fiat.get_transfer(transaction.id)
        return transfer.status is TransferStatus.PROCESSING
    order = get_partners().conversion.get_order(transaction.id)
    return order.status is OrderStatus.PROCESSING
