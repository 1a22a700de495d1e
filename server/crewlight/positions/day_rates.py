"""Parsing of a day rate as people type it: 350, 350,50, 1 200, 1,200.50, €350, 350 EUR."""

import re
from decimal import Decimal

from babel.numbers import get_currency_symbol

from crewlight.catalog.service import CURRENCIES
from crewlight.positions.errors import (
    DayRateCurrencyError,
    DayRatePrecisionError,
    DayRateTooHighError,
    InvalidDayRateError,
)

# The precision of Position.day_rate, less its two decimals.
MAX_INTEGER_DIGITS = 8

_CURRENCY_MARKERS = "|".join(["[€$£]", *CURRENCIES])
_CURRENCY_AFFIX = re.compile(f"^(?:{_CURRENCY_MARKERS})|(?:{_CURRENCY_MARKERS})$")
_UNGROUPED_AMOUNT = re.compile(r"(?P<integer>[0-9]+)(?:[.,](?P<fraction>[0-9]*))?")
_GROUPED_AMOUNT = re.compile(
    r"(?P<integer>[1-9][0-9]{0,2}(?P<separator>[ .,'’])[0-9]{3}(?:(?P=separator)[0-9]{3})*)"
    r"(?:(?!(?P=separator))[.,](?P<fraction>[0-9]*))?"
)


def _remove_currency(text: str, currency: str) -> str:
    symbol = get_currency_symbol(currency, locale="en")
    for marker in _CURRENCY_AFFIX.findall(text):
        if marker != currency and marker not in symbol:
            raise DayRateCurrencyError(currency=currency)
    return _CURRENCY_AFFIX.sub("", text).strip()


def parse_day_rate(text: str | None, currency: str) -> Decimal | None:
    """Return the amount in `text` with two decimals, or None if `text` is blank."""
    words = (text or "").upper().split()
    if not words:
        return None
    amount = _remove_currency(" ".join(words), currency)
    # The ambiguous "1,200" matches both patterns. Read as three decimals, it is refused below.
    match = _UNGROUPED_AMOUNT.fullmatch(amount) or _GROUPED_AMOUNT.fullmatch(amount)
    if match is None:
        raise InvalidDayRateError
    integer_digits, fraction_digits = re.sub(r"\D", "", match["integer"]), match["fraction"] or ""
    if len(fraction_digits) > 2:
        raise DayRatePrecisionError
    if len(integer_digits) > MAX_INTEGER_DIGITS:
        raise DayRateTooHighError(max_digits=MAX_INTEGER_DIGITS)
    return Decimal(f"{integer_digits}.{fraction_digits:0<2}")
