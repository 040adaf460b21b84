from dataclasses import dataclass
from decimal import Decimal

from sqlalchemy import exists, func, select

from portolan.accounts.balances import list_balances
from portolan.accounts.schemas import AccountBalance
from portolan.accounts.service import describe_fiat_accounts
from portolan.assets.models import Asset
from portolan.assets.service import get_asset
from portolan.core.clock import get_now
from portolan.core.database import db
from portolan.core.money import ZERO
from portolan.ledger.models import EntryType, LedgerEntry
from portolan.overview.history import list_past_values
from portolan.overview.schemas import (
    DailyValue,
    Overview,
    PendingSummary,
    Period,
    ValueHistory,
)
from portolan.rates.service import PriceTable, load_price_table
from portolan.transactions.models import Direction, Transaction
from portolan.users.models import User
from portolan.vaults.positions import list_positions
from portolan.wallets.balances import summarize_wallet
from portolan.wallets.service import find_wallet


@dataclass(frozen=True)
class PendingGroup:
    direction: Direction
    transaction_count: int
    value: Decimal | None


@dataclass(frozen=True)
class Valuation:
    currency: Asset
    prices: PriceTable
    balances: list[AccountBalance]
    pending_groups: list[PendingGroup]

    def list_owned_values(self) -> list[Decimal | None]:
        """Pending money is in no balance. It still counts if it moves between the user's own."""
        return [balance.value for balance in self.balances] + [
            group.value
            for group in self.pending_groups
            if group.direction is Direction.INTERNAL
        ]

    def sum_values(self, values: list[Decimal | None]) -> Decimal:
        return self.currency.round_amount(
            sum((value for value in values if value), ZERO)
        )


def get_overview(user: User) -> Overview:
    valuation = load_valuation(user)
    owned_values = valuation.list_owned_values()
    pending_values = [group.value for group in valuation.pending_groups]
    wallet = find_wallet(user.id)
    return Overview(
        as_of=get_now(),
        currency=valuation.currency.id,
        total_value=valuation.sum_values(owned_values),
        has_missing_price=None in owned_values,
        has_stale_price=any(
            item.is_price_stale for item in valuation.balances if item.value
        ),
        history=list_daily_values(user, valuation, "1M"),
        pending=PendingSummary(
            count=sum(group.transaction_count for group in valuation.pending_groups),
            value=None
            if None in pending_values
            else valuation.sum_values(pending_values),
        ),
        accounts=describe_fiat_accounts(user, valuation.balances),
        wallet=summarize_wallet(wallet, valuation.balances) if wallet else None,
        vault_positions=list_positions(valuation.balances),
    )


def get_value_history(user: User, period: Period) -> ValueHistory:
    valuation = load_valuation(user)
    return ValueHistory(
        currency=valuation.currency.id, items=list_daily_values(user, valuation, period)
    )


def list_daily_values(
    user: User, valuation: Valuation, period: Period
) -> list[DailyValue]:
    """End the history with the current total, so that the chart agrees with the headline."""
    owned_values = valuation.list_owned_values()
    current_value = None if None in owned_values else valuation.sum_values(owned_values)
    return [
        *list_past_values(user, valuation.currency, period),
        DailyValue(date=user.get_current_date(), value=current_value),
    ]


def load_valuation(user: User) -> Valuation:
    currency = get_asset(user.display_currency)
    prices = load_price_table()
    # A conversion's payout is in a balance already if it was final before the deposit.
    is_credited = exists().where(
        LedgerEntry.transaction_id == Transaction.id,
        LedgerEntry.account_id.is_not(None),
        LedgerEntry.type == EntryType.CREDIT,
    )
    pending_rows = db.session.execute(
        select(
            Transaction.direction,
            Transaction.currency,
            func.count(),
            func.sum(Transaction.amount),
        )
        .where(
            Transaction.user_id == user.id,
            Transaction.is_pending,
            Transaction.direction != Direction.IN,
            ~is_credited,
        )
        .group_by(Transaction.direction, Transaction.currency)
    )
    pending_groups = [
        PendingGroup(
            direction,
            transaction_count,
            prices.convert_amount(amount, asset_id, currency),
        )
        for direction, asset_id, transaction_count, amount in pending_rows
    ]
    return Valuation(currency, prices, list_balances(user, prices), pending_groups)
