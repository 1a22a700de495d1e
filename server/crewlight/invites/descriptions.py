from babel.dates import format_interval

from crewlight.core.i18n import Language, LocalizedText, build_localized_text
from crewlight.shoots.models import Shoot


def describe_shoot(shoot: Shoot) -> LocalizedText:
    """Return the dates and city of `shoot`, as an invite shows them."""

    def render_description(language: Language) -> str:
        # Babel's "en" is American English, which puts the month first.
        locale = "en_GB" if language is Language.EN else language
        dates = format_interval(shoot.start_date, shoot.end_date, "yMMMd", locale=locale)
        return f"{dates} · {shoot.location_city}"

    return build_localized_text(render_description)
