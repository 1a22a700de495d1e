from decimal import Decimal

import pytest
from babel.numbers import format_currency
from hypothesis import given, settings
from hypothesis import strategies as st

from crewlight.core.errors import ApiError
from crewlight.positions.day_rates import parse_day_rate
from tests.support.positions import build_position_body, create_position

MAX_DAY_RATE = Decimal("99999999.99")


@pytest.mark.parametrize(
    ("day_rate", "expected_day_rate"),
    [
        ("350", "350.00"),
        ("350,50", "350.50"),
        ("350.50", "350.50"),
        ("350,5", "350.50"),
        ("19.99", "19.99"),
        ("1 200", "1200.00"),
        ("1\u00a0200", "1200.00"),
        ("1,200.50", "1200.50"),
        ("1.200,50", "1200.50"),
        ("€350", "350.00"),
        ("350 eur", "350.00"),
        ("0", "0.00"),
        (str(MAX_DAY_RATE), str(MAX_DAY_RATE)),
        (350.5, "350.50"),
        ("  ", None),
        (None, None),
    ],
)
async def test_create_position_parses_typed_day_rate(owner, shoot, day_rate, expected_day_rate):
    assert (await create_position(owner, shoot, day_rate=day_rate))["day_rate"] == expected_day_rate


@pytest.mark.parametrize(
    ("day_rate", "expected_code"),
    [
        ("1,200", "day_rate_too_precise"),
        ("1.200", "day_rate_too_precise"),
        ("350,505", "day_rate_too_precise"),
        ("-50", "invalid_day_rate"),
        ("300-400", "invalid_day_rate"),
        ("350 50", "invalid_day_rate"),
        ("1,200,50", "invalid_day_rate"),
        ("1e3", "invalid_day_rate"),
        ("Infinity", "invalid_day_rate"),
        ("à négocier", "invalid_day_rate"),
        ("99999999999999", "day_rate_too_high"),
        ("£350", "day_rate_currency_mismatch"),
    ],
)
async def test_create_position_refuses_day_rate(owner, shoot, day_rate, expected_code):
    response = await owner.post("/positions", json=build_position_body(shoot, day_rate=day_rate))

    assert (response.status_code, response.json()["code"]) == (422, expected_code)
    assert list(response.json()["fields"]) == ["day_rate"]


@settings(deadline=None, derandomize=True)
@given(
    amount=st.decimals(min_value=0, max_value=MAX_DAY_RATE, places=2),
    locale_and_currency=st.sampled_from(
        [("en_GB", "GBP"), ("fr_FR", "EUR"), ("de_DE", "EUR"), ("de_CH", "CHF"), ("fr_CA", "CAD")]
    ),
)
def test_parse_day_rate_inverts_locale_formatting(amount, locale_and_currency):
    locale, currency = locale_and_currency

    assert parse_day_rate(format_currency(amount, currency, locale=locale), currency) == amount


@settings(deadline=None, derandomize=True)
@given(st.text() | st.text("0123456789., '€-e"))
def test_parse_day_rate_returns_storable_amount_or_refusal(text):
    try:
        amount = parse_day_rate(text, "EUR")
    except ApiError:
        return

    assert amount is None or (0 <= amount <= MAX_DAY_RATE and amount.as_tuple().exponent == -2)
