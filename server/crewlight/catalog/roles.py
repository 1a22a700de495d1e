"""A role is stored as a trade id, which every reader sees in their language, or as free text."""

from crewlight.catalog.service import TRADES
from crewlight.core.i18n import LocalizedText


def get_role_label(role: str) -> LocalizedText:
    trade = TRADES.get(role)
    return trade.label if trade else LocalizedText(en=role, fr=role)
