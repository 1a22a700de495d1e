from crewlight.core.i18n import LocalizedText, localize_date_range
from crewlight.shoots.models import Shoot

SHOOT_DESCRIPTION = LocalizedText(en="{dates} · {city}", fr="{dates} · {city}")


def describe_shoot(shoot: Shoot) -> LocalizedText:
    dates = localize_date_range(shoot.start_date, shoot.end_date)
    return SHOOT_DESCRIPTION.format(dates=dates, city=shoot.location_city)
