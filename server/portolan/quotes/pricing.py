"""Quote arithmetic. The debit is amount_in + fee, and amount_out = amount_in * rate."""

from dataclasses import dataclass
from decimal import ROUND_DOWN, ROUND_UP, Decimal

from portolan.core.money import ONE, ZERO, round_amount


@dataclass(frozen=True)
class Pricing:
    source_decimals: int
    target_decimals: int
    rate: Decimal = ONE
    mid_rate: Decimal = ONE
    fixed_fee: Decimal = ZERO
    fee_rate: Decimal = ZERO

    def calculate_amount_out(self, amount_in: Decimal) -> Decimal:
        return round_amount(amount_in * self.rate, self.target_decimals, ROUND_DOWN)

    def calculate_amount_in(self, amount_out: Decimal) -> Decimal:
        return round_amount(amount_out / self.rate, self.source_decimals, ROUND_UP)

    def calculate_max_amount_in(self, balance: Decimal) -> Decimal:
        """Return the largest amount_in whose debit fits in balance."""
        return round_amount(
            (balance - self.fixed_fee) / (1 + self.fee_rate),
            self.source_decimals,
            ROUND_DOWN,
        )

    def calculate_fee(self, amount_in: Decimal) -> Decimal:
        return round_amount(
            self.fixed_fee + amount_in * self.fee_rate, self.source_decimals, ROUND_UP
        )

    def calculate_conversion_cost(self, amount_in: Decimal) -> Decimal:
        """Return the fee plus the spread, both in the source asset."""
        spread = abs(amount_in * (self.mid_rate - self.rate)) / self.mid_rate
        return self.calculate_fee(amount_in) + round_amount(
            spread, self.source_decimals
        )
