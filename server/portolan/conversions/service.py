"""Places orders with the conversion partner. The transaction ID is the partner's key."""

from datetime import timedelta
from uuid import UUID

from portolan.accounts.models import FiatAccount
from portolan.assets.addresses import parse_address
from portolan.assets.service import get_asset
from portolan.conversions.models import ConversionOrder
from portolan.conversions.settlement import record_fiat_payout
from portolan.core.database import db
from portolan.ledger.models import AccountStatus, LedgerAccount
from portolan.outbox.service import enqueue_message, register_handler
from portolan.partners.conversion import Order, OrderRequest, OrderStatus
from portolan.partners.http import PartnerRejectedError
from portolan.partners.registry import get_partners
from portolan.quotes.models import Quote
from portolan.transactions.models import Transaction
from portolan.transactions.models import TransactionStatus as Status
from portolan.transactions.service import (
    add_debited_transaction,
    add_transaction,
    can_set_status,
    set_status,
)
from portolan.users.models import User
from portolan.users.service import lock_user
from portolan.wallets.models import Wallet
from portolan.wallets.steps import add_steps, list_steps

FUNDING_EXPIRED_REASON = "funding_expired"
FUNDING_MARGIN = timedelta(minutes=1)
"""The time that a deposit has to reach a block after a signature at the last moment."""
UNSIGNED_STATUSES = (Status.DRAFT, Status.AWAITING_SIGNATURE)


def start_conversion(user: User, quote: Quote, transaction: Transaction) -> None:
    if quote.requires_signature:
        add_transaction(user, transaction, Status.DRAFT)
        add_steps(quote, transaction)
    else:
        add_debited_transaction(user, transaction)
    db.session.add(
        ConversionOrder(
            id=transaction.id,
            source=get_endpoint(quote, quote.account_id),
            destination=get_endpoint(quote, quote.destination_account_id),
        )
    )
    enqueue_message(dispatch_conversion, transaction.id)


def get_endpoint(quote: Quote, account_id: UUID | None) -> str:
    """Return how the partner identifies an account, or the supplier if account_id is None."""
    if account_id is None:
        return str(quote.counterparty["address"])
    if fiat_account := db.session.get(FiatAccount, account_id):
        return fiat_account.partner_ref
    return db.session.get_one(Wallet, quote.wallet_id).address


@register_handler
def dispatch_conversion(transaction_id: UUID) -> None:
    """Create the order. After a timeout nothing changes and the outbox retries."""
    order = db.session.get_one(ConversionOrder, transaction_id)
    if order.is_accepted or not order.transaction.is_pending:
        return
    account = db.session.get_one(LedgerAccount, order.transaction.account_id)
    partner = get_partners().conversion
    # An earlier attempt may have reached the partner. void_order returns that order if
    # so, and otherwise guarantees that the key never executes.
    if account.status is not AccountStatus.ACTIVE:
        partner_order = partner.void_order(transaction_id, "account_frozen")
    else:
        try:
            partner_order = partner.create_order(
                transaction_id, build_order_request(order)
            )
        except PartnerRejectedError as error:
            partner_order = partner.void_order(transaction_id, error.reason)
    apply_partner_order(lock_user(account.user_id), order, partner_order)


@register_handler
def sync_conversion(transaction_id: UUID) -> None:
    if order := db.session.get(ConversionOrder, transaction_id):
        partner_order = get_partners().conversion.get_order(transaction_id)
        apply_partner_order(lock_user(order.transaction.user_id), order, partner_order)


@register_handler
def cancel_unfunded_conversion(transaction_id: UUID) -> None:
    transaction = db.session.get_one(Transaction, transaction_id)
    user = lock_user(transaction.user_id)
    if transaction.status is Status.AWAITING_SIGNATURE:
        set_status(user, transaction, Status.CANCELLED, FUNDING_EXPIRED_REASON)


def build_order_request(order: ConversionOrder) -> OrderRequest:
    transaction = order.transaction
    return OrderRequest(
        price_id=db.session.get_one(Quote, transaction.quote_id).partner_price_id,
        amount_in=transaction.amount,
        fee=transaction.fee,
        amount_out=transaction.amount_out,
        source=order.source,
        destination=order.destination,
    )


def apply_partner_order(
    user: User, order: ConversionOrder, partner_order: Order
) -> None:
    """Move order forward to the state of partner_order. An older state changes nothing."""
    transaction = order.transaction
    order.is_accepted = True
    order.sender_address = partner_order.sender_address or order.sender_address
    order.refund_tx_hash = partner_order.refund_tx_hash or order.refund_tx_hash
    order.failure_reason = partner_order.reason or order.failure_reason
    transaction.payout_tx_hash = (
        partner_order.payout_tx_hash or transaction.payout_tx_hash
    )

    has_fiat_source = get_asset(transaction.currency).network is None
    has_fiat_target = get_asset(transaction.currency_out).network is None
    if transaction.status in UNSIGNED_STATUSES:
        update_unsigned_conversion(user, order, partner_order)
    # A signed deposit can still be mined, so only the indexer ends its conversion.
    elif has_fiat_source:
        is_failed = partner_order.status is OrderStatus.FAILED
        status = Status.FAILED if is_failed else Status.PROCESSING
        if can_set_status(transaction, status):
            set_status(user, transaction, status, partner_order.reason)
    if (
        partner_order.status is OrderStatus.COMPLETED
        and has_fiat_target
        and not order.is_paid_out
    ):
        record_fiat_payout(user, order)


def update_unsigned_conversion(
    user: User, order: ConversionOrder, partner_order: Order
) -> None:
    transaction = order.transaction
    if partner_order.status is OrderStatus.AWAITING_DEPOSIT:
        if transaction.status is Status.DRAFT:
            request_signature(user, order, partner_order)
    elif (
        partner_order.status is OrderStatus.FAILED
        and partner_order.reason != FUNDING_EXPIRED_REASON
    ):
        set_status(user, transaction, Status.FAILED, partner_order.reason)
    else:
        # The order has expired, or another wallet app has funded it.
        set_status(user, transaction, Status.CANCELLED, partner_order.reason)


def request_signature(user: User, order: ConversionOrder, partner_order: Order) -> None:
    if partner_order.deposit_address is None or partner_order.funding_deadline is None:
        raise ValueError(
            f"order key={order.id} lacks deposit_address or funding_deadline"
        )
    transaction = order.transaction
    [step] = list_steps(transaction)
    step.recipient = order.deposit_address = parse_address(
        partner_order.deposit_address
    )
    transaction.funding_deadline = partner_order.funding_deadline - FUNDING_MARGIN
    set_status(user, transaction, Status.AWAITING_SIGNATURE)
