"""Posts the deposits and returns in the partner's account entries, once per entry."""

from uuid import UUID

from sqlalchemy import exists, select

from portolan.accounts.models import FiatAccount
from portolan.accounts.senders import is_permitted_sender
from portolan.assets.service import validate_amount
from portolan.capabilities.models import Capability, RailType
from portolan.core.database import db
from portolan.core.text import clean_text
from portolan.ledger.models import AccountStatus
from portolan.outbox.service import enqueue_message, register_handler
from portolan.partners.fiat import AccountEntry
from portolan.partners.registry import get_partners
from portolan.transactions import service as transactions
from portolan.transactions.models import (
    Channel,
    Direction,
    Transaction,
    TransactionKind,
    TransactionStatus,
)
from portolan.transactions.schemas import Counterparty
from portolan.users.models import User
from portolan.users.service import lock_user


@register_handler
def sync_account_entries(partner_ref: str) -> None:
    account = db.session.scalar(
        select(FiatAccount).where(FiatAccount.partner_ref == partner_ref)
    )
    if account is None:
        return
    page = get_partners().fiat.list_entries(partner_ref, account.last_entry_id)
    if not page.items:
        return

    user = lock_user(account.user_id)
    for entry in page.items:
        if not db.session.scalar(
            select(exists().where(Transaction.external_id == get_external_id(entry)))
        ):
            post_entry(user, account, entry)
            account.last_entry_id = entry.id
    if page.has_more:
        enqueue_message(sync_account_entries, partner_ref)


def get_external_id(entry: AccountEntry) -> str:
    return f"fiat:{entry.id}"


def post_entry(user: User, account: FiatAccount, entry: AccountEntry) -> None:
    credit = build_transaction(account, entry)
    if entry.returned_transfer_key:
        original = transactions.get_transaction(user.id, entry.returned_transfer_key)
        transactions.add_return_transaction(user, credit, original, entry.return_reason)
    elif rejection_reason := get_rejection_reason(user, account, entry):
        credit.failure_reason = rejection_reason
        transactions.add_transaction(user, credit, TransactionStatus.PROCESSING)
        enqueue_message(return_deposit, user.id, credit.id, entry.id)
    else:
        transactions.add_incoming_transaction(user, credit)


def build_transaction(account: FiatAccount, entry: AccountEntry) -> Transaction:
    asset = account.ledger_account.asset
    amount = validate_amount(entry.amount.normalize(), asset, "amount")
    sender = Counterparty.model_validate(entry.sender).to_snapshot()
    return Transaction(
        kind=TransactionKind.INCOMING,
        direction=Direction.IN,
        channel=Channel.BANK,
        rail=entry.rail,
        account_id=account.id,
        amount=amount,
        currency=account.currency,
        amount_out=amount,
        currency_out=account.currency,
        counterparty={field: clean_text(value) for field, value in sender.items()},
        reference=clean_text(entry.reference),
        external_id=get_external_id(entry),
    )


def get_rejection_reason(
    user: User, account: FiatAccount, entry: AccountEntry
) -> str | None:
    capability = db.session.get(Capability, (user.id, entry.rail, account.currency))
    if account.ledger_account.status is AccountStatus.CLOSED:
        return "account_closed"
    if capability is None or not capability.is_incoming:
        return "rail_not_enabled"
    if capability.rail.type is RailType.INTERNATIONAL and not is_permitted_sender(
        user, entry.sender.name
    ):
        return "sender_not_permitted"
    return None


@register_handler
def return_deposit(user_id: UUID, transaction_id: UUID, entry_id: str) -> None:
    get_partners().fiat.return_deposit(entry_id)
    user = lock_user(user_id)
    transaction = transactions.get_transaction(user_id, transaction_id)
    transactions.set_status(
        user, transaction, TransactionStatus.RETURNED, transaction.failure_reason
    )
