"""Exact decimal arithmetic for amounts and rates."""

import decimal
from decimal import Decimal

# The default precision of 28 digits silently rounds large 18-decimal amounts.
# New threads and greenlets copy DefaultContext.
decimal.DefaultContext.prec = 100
decimal.setcontext(decimal.DefaultContext)

ZERO = Decimal(0)
ONE = Decimal(1)
RATE_CONTEXT = decimal.Context(prec=12)


def round_amount(
    amount: Decimal, decimals: int, rounding: str = decimal.ROUND_HALF_UP
) -> Decimal:
    return amount.quantize(ONE.scaleb(-decimals), rounding)


def round_rate(rate: Decimal) -> Decimal:
    """Round rate to 12 significant digits and drop trailing zeros."""
    return rate.normalize(RATE_CONTEXT)


def format_decimal(value: Decimal) -> str:
    """Return value without an exponent."""
    return format(value, "f")


def to_minor_units(amount: Decimal, decimals: int) -> int:
    minor_units = amount.scaleb(decimals)
    if minor_units != int(minor_units):
        raise ValueError(
            f"amount={amount} has more than decimals={decimals} fraction digits"
        )
    return int(minor_units)


def from_minor_units(minor_units: int, decimals: int) -> Decimal:
    return Decimal(minor_units).scaleb(-decimals)
