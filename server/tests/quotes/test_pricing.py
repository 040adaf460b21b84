from decimal import Decimal
from fractions import Fraction

from hypothesis import assume, given
from hypothesis import strategies as st

from portolan.core.money import from_minor_units
from portolan.quotes.pricing import Pricing

DECIMALS = st.sampled_from([0, 2, 6, 18])
MINOR_UNITS = st.integers(1, 10**30)
PRICINGS = st.builds(
    Pricing,
    source_decimals=DECIMALS,
    target_decimals=DECIMALS,
    rate=st.decimals("0.000001", "1000000", places=12),
    fixed_fee=st.decimals("0", "50", places=2),
    fee_rate=st.decimals("0", "0.05", places=4),
)


def get_minor_unit(decimals):
    return Fraction(1, 10**decimals)


@given(PRICINGS, MINOR_UNITS)
def test_amount_out_is_rounded_down_by_less_than_one_minor_unit(pricing, minor_units):
    amount_in = from_minor_units(minor_units, pricing.source_decimals)
    exact_amount_out = Fraction(amount_in) * Fraction(pricing.rate)

    difference = exact_amount_out - Fraction(pricing.calculate_amount_out(amount_in))

    assert 0 <= difference < get_minor_unit(pricing.target_decimals)


@given(PRICINGS, MINOR_UNITS)
def test_amount_in_is_rounded_up_by_less_than_one_minor_unit(pricing, minor_units):
    amount_out = from_minor_units(minor_units, pricing.target_decimals)
    exact_amount_in = Fraction(amount_out) / Fraction(pricing.rate)

    difference = Fraction(pricing.calculate_amount_in(amount_out)) - exact_amount_in

    assert 0 <= difference < get_minor_unit(pricing.source_decimals)


@given(PRICINGS, MINOR_UNITS)
def test_max_amount_in_is_the_largest_amount_that_the_balance_covers(
    pricing, minor_units
):
    balance = from_minor_units(minor_units, pricing.source_decimals)
    assume(balance > pricing.fixed_fee)

    amount_in = pricing.calculate_max_amount_in(balance)

    next_amount_in = amount_in + from_minor_units(1, pricing.source_decimals)
    assert amount_in + pricing.calculate_fee(amount_in) <= balance
    assert next_amount_in + pricing.calculate_fee(next_amount_in) > balance


def test_conversion_cost_is_in_the_source_asset():
    pricing = Pricing(
        6,
        18,
        rate=Decimal("0.000396"),
        mid_rate=Decimal("0.0004"),
        fixed_fee=Decimal(5),
    )

    assert pricing.calculate_conversion_cost(Decimal(3000)) == 35
