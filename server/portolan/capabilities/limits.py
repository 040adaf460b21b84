"""Per-transaction and daily limits, in the capability's currency and without fees."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from enum import StrEnum, auto

from sqlalchemy import and_, bindparam, func, select

from portolan.capabilities.models import Capability
from portolan.core.database import db
from portolan.core.errors import ApiError
from portolan.core.money import ZERO
from portolan.transactions.models import Transaction, TransactionStatus
from portolan.users.models import User

COUNTS_TOWARD_DAILY_LIMIT = and_(
    Transaction.user_id == bindparam("user_id"),
    Transaction.created_at >= bindparam("start_of_day"),
    Transaction.limit_amount.is_not(None),
    Transaction.status != TransactionStatus.FAILED,
    Transaction.status != TransactionStatus.CANCELLED,
)
SELECT_DAILY_TOTALS = (
    select(
        Transaction.rail,
        Transaction.limit_currency,
        func.sum(Transaction.limit_amount).label("total"),
    )
    .where(COUNTS_TOWARD_DAILY_LIMIT)
    .group_by(Transaction.rail, Transaction.limit_currency)
)


class LimitType(StrEnum):
    PER_TRANSACTION = auto()
    DAILY = auto()


class LimitExceededError(ApiError):
    code = "limit_exceeded"

    def __init__(
        self,
        limit_type: LimitType,
        limit: Decimal,
        remaining: Decimal,
        amount: Decimal,
        currency: str,
    ) -> None:
        super().__init__(
            f"amount={amount:f} exceeds remaining={remaining:f} "
            f"of {limit_type} limit={limit:f} {currency}",
            limit_type=limit_type,
            limit=limit,
            remaining=remaining,
            currency=currency,
        )


@dataclass(frozen=True)
class DailyUsage:
    totals: dict[tuple[str | None, str | None], Decimal]
    """What the user has sent today, by rail and currency."""

    def get_remaining_limit(self, capability: Capability) -> Decimal:
        total = self.totals.get((capability.rail_code, capability.currency), ZERO)
        return max(capability.daily_limit - total, ZERO)


def load_daily_usage(user: User) -> DailyUsage:
    start_of_day = user.get_start_of_day(user.get_current_date())
    rows = db.session.execute(
        SELECT_DAILY_TOTALS, {"user_id": user.id, "start_of_day": start_of_day}
    )
    return DailyUsage({(row.rail, row.limit_currency): row.total for row in rows})


def check_payment_limits(
    capability: Capability, amounts: Sequence[Decimal], usage: DailyUsage
) -> None:
    """Raise LimitExceededError if one of amounts, or their sum, exceeds a limit."""
    per_tx_limit = capability.per_tx_limit
    if max(amounts) > per_tx_limit:
        raise LimitExceededError(
            LimitType.PER_TRANSACTION,
            per_tx_limit,
            per_tx_limit,
            max(amounts),
            capability.currency,
        )
    total, remaining = sum(amounts, ZERO), usage.get_remaining_limit(capability)
    if total > remaining:
        raise LimitExceededError(
            LimitType.DAILY,
            capability.daily_limit,
            remaining,
            total,
            capability.currency,
        )
