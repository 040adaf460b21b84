"""Amounts in any regional format. A cell with two readings is never guessed."""

import re
from collections.abc import Iterable
from dataclasses import dataclass
from decimal import Decimal

from portolan.core.errors import FieldError
from portolan.core.money import format_decimal
from portolan.core.schemas import AMOUNT_PATTERN

# The currencies that each sign can stand for. The first applies if a row names none.
SIGN_CURRENCIES = {
    "€": ["EUR", "EURC"],
    "EURO": ["EUR", "EURC"],
    "US$": ["USD", "USDC", "USDT"],
    "$": ["USD", "USDC", "USDT", "AUD", "CAD", "HKD", "MXN", "NZD", "SGD"],
    "£": ["GBP"],
    "¥": ["JPY", "CNY"],
}
SIGN_PATTERN = "|".join([*map(re.escape, SIGN_CURRENCIES), "[A-Z]{3,4}"])
NEGATIVE_PATTERN = re.compile(r"[-\u2212\u2013(] ?[0-9].*|.*[0-9]-")
SCIENTIFIC_PATTERN = re.compile(r"[0-9]([.,][0-9]+)?E[+-][0-9]{2}", re.IGNORECASE)


def compile_number_pattern(decimal: str, thousands: str) -> re.Pattern[str]:
    return re.compile(
        rf"""
        (?=[{decimal}]?[0-9])
        (?P<integer>
            [0-9]*
            | [1-9][0-9]{{0,2}} ([{thousands}][0-9]{{3}})+
            | [1-9][0-9]{{0,2}} ([ '\u2019][0-9]{{3}})+
            # Indian grouping: 12,34,567
            | [1-9][0-9]? ([{thousands}][0-9]{{2}})+ [{thousands}][0-9]{{3}}
        )
        # A dash stands for a zero fraction: 12,-
        ([{decimal}] ((?P<fraction>[0-9]+) | [-\u2013]{{1,2}}))?
        """,
        re.VERBOSE,
    )


NUMBER_PATTERNS = {
    ".": compile_number_pattern(decimal=".", thousands=","),
    ",": compile_number_pattern(decimal=",", thousands="."),
}


@dataclass(frozen=True)
class AmountCell:
    number_text: str
    currencies: list[str]
    """The currencies that the cell's sign or code allows. Empty if it has neither."""
    readings: dict[str, Decimal]
    """The value under each decimal separator with which the number is well formed."""


def list_sign_currencies(sign: str) -> list[str]:
    return SIGN_CURRENCIES.get(sign, [sign])


def parse_amount_cell(text: str) -> AmountCell:
    number_text = text.upper()
    currencies = []
    if sign := re.search(f"^({SIGN_PATTERN})|({SIGN_PATTERN})$", number_text):
        currencies = list_sign_currencies(sign[0])
        number_text = (number_text[: sign.start()] + number_text[sign.end() :]).strip()

    readings = {}
    for separator, pattern in NUMBER_PATTERNS.items():
        if number := pattern.fullmatch(number_text):
            integer_digits = re.sub(r"[^0-9]", "", number["integer"])
            readings[separator] = Decimal(
                f"{integer_digits}.{number['fraction'] or ''}"
            )
    return AmountCell(number_text, currencies, readings)


def infer_decimal_separator(cells: Iterable[AmountCell]) -> str | None:
    """Return the separator on which all cells with a single reading agree, if there is one."""
    separators = {
        separator
        for cell in cells
        if len(cell.readings) == 1
        for separator in cell.readings
    }
    return separators.pop() if len(separators) == 1 else None


def resolve_amount(
    cell: AmountCell, currency: str, decimal_separator: str | None
) -> str:
    """Return the cell as a plain decimal string, or raise a FieldError with the cause."""
    values = set(cell.readings.values())
    if decimal_separator in cell.readings:
        values = {cell.readings[decimal_separator]}
    if not values:
        raise build_amount_error(cell, classify_invalid_number(cell.number_text))
    if len(values) > 1:
        raise build_amount_error(cell, "amount_ambiguous")
    if cell.currencies and currency not in cell.currencies:
        raise build_amount_error(cell, "amount_currency_mismatch")
    amount = format_decimal(values.pop())
    if not re.fullmatch(AMOUNT_PATTERN, amount):
        raise build_amount_error(cell, "amount_invalid")
    return amount


def classify_invalid_number(number_text: str) -> str:
    if SCIENTIFIC_PATTERN.fullmatch(number_text):
        return "scientific_notation"
    if NEGATIVE_PATTERN.fullmatch(number_text):
        return "amount_negative"
    return "amount_invalid"


def build_amount_error(cell: AmountCell, error_code: str) -> FieldError:
    return FieldError("amount", error_code, f"cannot import {cell.number_text!r}")
