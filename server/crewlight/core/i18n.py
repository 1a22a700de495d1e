from collections.abc import Callable
from dataclasses import dataclass
from datetime import date
from enum import StrEnum

from babel import negotiate_locale
from babel.dates import format_date, format_interval


class Language(StrEnum):
    EN = "en"
    FR = "fr"


@dataclass(frozen=True)
class LocalizedText:
    """User-facing text in every supported language."""

    en: str
    fr: str

    def translate(self, language: Language) -> str:
        return self.fr if language is Language.FR else self.en

    def format(self, **values: object) -> "LocalizedText":
        """Fill the {placeholders} of a template. A LocalizedText value is translated."""
        return build_localized_text(
            lambda language: self.translate(language).format_map(
                {
                    name: value.translate(language) if isinstance(value, LocalizedText) else value
                    for name, value in values.items()
                }
            )
        )


def build_localized_text(render: Callable[[Language], str]) -> LocalizedText:
    return LocalizedText(en=render(Language.EN), fr=render(Language.FR))


def localize_date(value: date, pattern: str = "EEE d MMM") -> LocalizedText:
    return build_localized_text(lambda language: format_date(value, pattern, locale=language))


def localize_date_range(start_date: date, end_date: date) -> LocalizedText:
    # Babel's "en" is American English, which puts the month first.
    return LocalizedText(
        en=format_interval(start_date, end_date, "yMMMd", locale="en_GB"),
        fr=format_interval(start_date, end_date, "yMMMd", locale="fr"),
    )


def negotiate_language(accept_language: str) -> Language:
    """Return the first supported language of an Accept-Language header, or English."""
    preferred_locales = [
        item.partition(";")[0].strip().lower() for item in accept_language.split(",")
    ]
    return Language(negotiate_locale(preferred_locales, list(Language), sep="-") or Language.EN)
