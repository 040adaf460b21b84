"""Sends bank transfers through the fiat partner. The transaction ID is the partner's key."""

from uuid import UUID

from portolan.accounts.entries import sync_account_entries
from portolan.accounts.models import FiatAccount
from portolan.core.database import db
from portolan.ledger.models import AccountStatus
from portolan.outbox.service import enqueue_message, register_handler
from portolan.partners.fiat import Party, Transfer, TransferRequest, TransferStatus
from portolan.partners.http import PartnerRejectedError
from portolan.partners.registry import get_partners
from portolan.quotes.models import Quote
from portolan.suppliers.bank_details import transliterate_text
from portolan.transactions.models import Channel, Transaction, TransactionStatus
from portolan.transactions.service import (
    add_debited_transaction,
    can_set_status,
    set_status,
)
from portolan.users.models import User
from portolan.users.service import lock_user

# A returned transfer did execute. The account entry with its money marks it as returned.
TRANSACTION_STATUSES = {
    TransferStatus.PROCESSING: TransactionStatus.PROCESSING,
    TransferStatus.COMPLETED: TransactionStatus.COMPLETED,
    TransferStatus.RETURNED: TransactionStatus.PROCESSING,
    TransferStatus.FAILED: TransactionStatus.FAILED,
}


def start_bank_transfer(user: User, _quote: Quote, transaction: Transaction) -> None:
    add_debited_transaction(user, transaction)
    enqueue_message(dispatch_bank_transfer, transaction.id)


@register_handler
def dispatch_bank_transfer(transaction_id: UUID) -> None:
    """Create the transfer. After a timeout the funds stay debited and the outbox retries."""
    transaction = db.session.get_one(Transaction, transaction_id)
    if transaction.status is not TransactionStatus.SUBMITTED:
        return
    account = db.session.get_one(FiatAccount, transaction.account_id)
    partner = get_partners().fiat
    # An earlier attempt may have reached the partner. void_transfer returns that transfer
    # if so, and otherwise guarantees that the key never executes.
    if account.ledger_account.status is not AccountStatus.ACTIVE:
        transfer = partner.void_transfer(transaction_id, "account_frozen")
    else:
        try:
            transfer = partner.create_transfer(
                transaction_id, build_transfer_request(transaction, account)
            )
        except PartnerRejectedError as error:
            transfer = partner.void_transfer(transaction_id, error.reason)
    apply_transfer(transaction, transfer)


@register_handler
def sync_bank_transfer(transaction_id: UUID) -> None:
    transaction = db.session.get(Transaction, transaction_id)
    if transaction and transaction.channel is Channel.BANK:
        apply_transfer(transaction, get_partners().fiat.get_transfer(transaction_id))


def build_transfer_request(
    transaction: Transaction, account: FiatAccount
) -> TransferRequest:
    beneficiary = {
        field: transliterate_text(value)
        for field, value in transaction.counterparty.items()
    }
    return TransferRequest(
        account_id=account.partner_ref,
        price_id=db.session.get_one(Quote, transaction.quote_id).partner_price_id,
        amount_in=transaction.amount,
        fee=transaction.fee,
        amount_out=transaction.amount_out,
        beneficiary=Party.model_validate(beneficiary),
        reference=transaction.reference,
    )


def apply_transfer(transaction: Transaction, transfer: Transfer) -> None:
    """Move transaction forward to the state of transfer. An older state changes nothing."""
    user = lock_user(transaction.user_id)
    transaction.uetr = transfer.uetr or transaction.uetr
    status = TRANSACTION_STATUSES[transfer.status]
    if can_set_status(transaction, status):
        set_status(
            user,
            transaction,
            status,
            transfer.reason if status is TransactionStatus.FAILED else None,
        )
    if transfer.status is TransferStatus.RETURNED:
        enqueue_message(
            sync_account_entries,
            db.session.get_one(FiatAccount, transaction.account_id).partner_ref,
        )
