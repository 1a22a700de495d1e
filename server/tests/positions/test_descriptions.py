from decimal import Decimal

import pytest

from crewlight.positions.descriptions import describe_day_rate
from crewlight.positions.models import Position


@pytest.mark.parametrize(
    ("day_rate", "expected_english", "expected_french"),
    [
        ("390.00", "€390 per day", "390\u00a0€ par jour"),
        ("390.50", "€390.50 per day", "390,50\u00a0€ par jour"),
    ],
)
def test_day_rate_omits_zero_decimals(day_rate, expected_english, expected_french):
    description = describe_day_rate(Position(day_rate=Decimal(day_rate), currency="EUR"))

    assert (description.en, description.fr) == (expected_english, expected_french)
