"""Turns a quote into a transaction, exactly once. All outgoing money passes through here."""

from collections.abc import Mapping
from uuid import UUID

from sqlalchemy import select

from portolan.bank_transfers.quoting import normalize_bank_reference
from portolan.capabilities.context import MemberContext
from portolan.core.clock import get_now
from portolan.core.database import db
from portolan.payments.channels import CHANNEL_HANDLERS
from portolan.payments.quote_state import load_quote_state
from portolan.quotes.checks import check_quotes
from portolan.quotes.errors import (
    QuoteExpiredError,
    QuoteUsedError,
    SupplierChangedError,
)
from portolan.quotes.models import Quote
from portolan.suppliers.models import Supplier
from portolan.transactions.models import Channel, Direction, Transaction
from portolan.transactions.service import get_transaction
from portolan.users.models import User
from portolan.users.service import lock_user


def create_payment(
    user_id: UUID, quote_id: UUID, reference: str | None = None
) -> Transaction:
    """Confirm a quote. Repeating the call returns the same transaction, even after expiry."""
    user = lock_user(user_id)
    state = load_quote_state(user, quote_id)
    quote, transaction_id = state.quote, state.transaction_id
    reference = resolve_reference(quote, reference)

    if transaction_id:
        transaction = get_transaction(user_id, transaction_id)
        if transaction.reference != reference:
            raise QuoteUsedError(
                f"quote_id={quote_id} was confirmed with another reference",
                transaction_id=transaction_id,
            )
        return transaction

    check_quote_is_current(quote, state.supplier_version)
    check_quotes(state.context, [quote])
    return start_transaction(user, quote, reference, batch_row_id=None)


def create_batch_payments(
    user: User, quotes: Mapping[UUID, Quote]
) -> dict[UUID, Transaction]:
    """Confirm new quotes together, by batch row ID. The caller holds the user's lock."""
    rows = db.session.execute(
        select(Supplier.id, Supplier.version).where(Supplier.user_id == user.id)
    )
    supplier_versions: dict[UUID | None, int] = {row.id: row.version for row in rows}
    for quote in quotes.values():
        check_quote_is_current(quote, supplier_versions[quote.supplier_id])
    check_quotes(MemberContext(user), list(quotes.values()))
    return {
        row_id: start_transaction(user, quote, quote.reference, row_id)
        for row_id, quote in quotes.items()
    }


def check_quote_is_current(quote: Quote, supplier_version: int | None) -> None:
    if quote.expires_at <= get_now():
        raise QuoteExpiredError(
            f"quote_id={quote.id} expired at {quote.expires_at.isoformat()}"
        )
    if quote.supplier_version != supplier_version:
        raise SupplierChangedError(
            f"supplier_id={quote.supplier_id} changed after quote_id={quote.id}"
        )


def resolve_reference(quote: Quote, reference: str | None) -> str:
    if reference is None:
        return quote.reference
    return (
        normalize_bank_reference(reference)
        if quote.channel is Channel.BANK
        else reference
    )


def start_transaction(
    user: User, quote: Quote, reference: str, batch_row_id: UUID | None
) -> Transaction:
    transaction = Transaction(
        kind=quote.kind,
        direction=Direction.INTERNAL if quote.destination_account_id else Direction.OUT,
        channel=quote.channel,
        rail=quote.rail,
        account_id=quote.account_id,
        destination_account_id=quote.destination_account_id,
        amount=quote.amount_in,
        currency=quote.from_asset,
        fee=quote.fee,
        conversion_cost=quote.conversion_cost,
        amount_out=quote.amount_out,
        currency_out=quote.to_asset,
        rate=quote.rate,
        mid_rate=quote.mid_rate,
        limit_amount=quote.limit_amount,
        limit_currency=quote.limit_currency,
        counterparty=quote.counterparty,
        reference=reference,
        arrival_estimate=quote.arrival_estimate,
        quote_id=quote.id,
        supplier_id=quote.supplier_id,
        wallet_id=quote.wallet_id,
        vault_id=quote.vault_id,
        batch_row_id=batch_row_id,
        charges=quote.charges,
        max_network_fee=quote.network_fee,
        network_fee_currency=quote.network_fee_currency,
    )
    CHANNEL_HANDLERS[quote.channel].start_transaction(user, quote, transaction)
    return transaction
