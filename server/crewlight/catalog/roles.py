"""A role is stored as a trade id, which every reader sees in their language, or as free text."""

from crewlight.catalog.service import TRADES
from crewlight.core.i18n import LocalizedText
from crewlight.core.search import normalize_search_text

_TRADE_IDS_BY_NAME = {
    normalize_search_text(name): trade.id
    for trade in TRADES.values()
    for name in (trade.id, trade.label.en, trade.label.fr, trade.feminine_label_fr)
}


def parse_role(text: str) -> str:
    """Return the id of the trade that `text` names, ignoring case and accents, or else `text`."""
    return _TRADE_IDS_BY_NAME.get(normalize_search_text(text), text)


def get_role_label(role: str) -> LocalizedText:
    trade = TRADES.get(role)
    return trade.label if trade else LocalizedText(en=role, fr=role)
