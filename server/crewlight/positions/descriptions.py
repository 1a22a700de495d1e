from decimal import Decimal

from babel import Locale
from babel.numbers import format_currency

from crewlight.core.i18n import Language, LocalizedText, build_localized_text
from crewlight.positions.models import Position


def _format_money(amount: Decimal, currency: str, language: Language) -> str:
    pattern = Locale(language).currency_formats["standard"].pattern
    if amount % 1 == 0:
        pattern = pattern.replace(".00", "")
    return format_currency(amount, currency, pattern, locale=language, currency_digits=False)


def describe_day_rate(position: Position) -> LocalizedText:
    day_rate = position.day_rate
    if day_rate is None:
        return LocalizedText(en="Rate on request", fr="Tarif sur demande")
    if day_rate == 0:
        return LocalizedText(en="Unpaid", fr="Non rémunéré")
    amount = build_localized_text(
        lambda language: _format_money(day_rate, position.currency, language)
    )
    return LocalizedText(en="{amount} per day", fr="{amount} par jour").format(amount=amount)
