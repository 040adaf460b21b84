"""Loads a quote and the current state of everything that its checks read, in one query."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import and_, bindparam, func, select
from sqlalchemy.orm import joinedload

from portolan.capabilities.context import MemberContext
from portolan.capabilities.limits import COUNTS_TOWARD_DAILY_LIMIT, DailyUsage
from portolan.capabilities.models import Capability
from portolan.core.database import db
from portolan.core.errors import NotFoundError
from portolan.ledger.models import LedgerAccount
from portolan.ledger.service import IS_OPEN_ACCOUNT
from portolan.quotes.models import Quote
from portolan.suppliers.models import Supplier
from portolan.transactions.models import Transaction
from portolan.users.models import User

DAILY_TOTAL = (
    select(func.coalesce(func.sum(Transaction.limit_amount), 0))
    .where(
        COUNTS_TOWARD_DAILY_LIMIT,
        Transaction.rail == Quote.rail,
        Transaction.limit_currency == Quote.limit_currency,
    )
    .label("daily_total")
)
TRANSACTION_ID = (
    select(Transaction.id)
    .where(Transaction.quote_id == Quote.id)
    .label("transaction_id")
)
SUPPLIER_VERSION = (
    select(Supplier.version)
    .where(Supplier.id == Quote.supplier_id)
    .label("supplier_version")
)
IS_QUOTE_CAPABILITY = and_(
    Capability.user_id == Quote.user_id,
    Capability.rail_code == Quote.rail,
    Capability.currency == Quote.limit_currency,
)
IS_QUOTE_ACCOUNT = IS_OPEN_ACCOUNT & LedgerAccount.asset_id.in_(
    [Quote.from_asset, Quote.to_asset, Quote.network_fee_currency]
)
# Returns one row per account. The other columns are the same in every row.
SELECT_QUOTE_STATE = (
    select(
        Quote, Capability, LedgerAccount, DAILY_TOTAL, TRANSACTION_ID, SUPPLIER_VERSION
    )
    .outerjoin_from(Quote, Capability, IS_QUOTE_CAPABILITY)
    .outerjoin(LedgerAccount, IS_QUOTE_ACCOUNT)
    .where(Quote.id == bindparam("quote_id"), Quote.user_id == bindparam("user_id"))
    .options(
        joinedload(Capability.rail, innerjoin=False),
        joinedload(LedgerAccount.asset, innerjoin=False),
    )
)


@dataclass(frozen=True)
class QuoteState:
    quote: Quote
    transaction_id: UUID | None
    supplier_version: int | None
    context: MemberContext
    """Holds only the accounts and the capability of quote."""


def load_quote_state(user: User, quote_id: UUID) -> QuoteState:
    """The caller holds the user's lock."""
    start_of_day = user.get_start_of_day(user.get_current_date())
    rows = db.session.execute(
        SELECT_QUOTE_STATE,
        {"quote_id": quote_id, "user_id": user.id, "start_of_day": start_of_day},
    ).all()
    if not rows:
        raise NotFoundError("quote", quote_id)
    quote, capability, _, daily_total, transaction_id, supplier_version = rows[0]
    accounts = [row.LedgerAccount for row in rows if row.LedgerAccount]

    context = MemberContext(user)
    context.accounts = {account.asset_id: account for account in accounts}
    context.capabilities = [capability] if capability else []
    context.daily_usage = DailyUsage({(quote.rail, quote.limit_currency): daily_total})
    return QuoteState(quote, transaction_id, supplier_version, context)
