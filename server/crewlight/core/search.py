"""Prefix search that ignores case, accents and punctuation."""

import re
import unicodedata

from anyascii import anyascii
from sqlalchemy import ColumnElement, SQLColumnExpression, func, true


def normalize_search_text(text: str) -> str:
    """Return the words of `text` as lowercase ASCII, separated by single spaces."""
    # Symbols go first, because anyascii would spell them out.
    words = re.sub(r"[\W_]+", " ", unicodedata.normalize("NFC", text))
    return " ".join(re.findall(r"[a-z0-9]+", anyascii(words).lower()))


def build_search_vector(*texts: str | None) -> ColumnElement[str]:
    return func.to_tsvector("simple", normalize_search_text(" ".join(filter(None, texts))))


def match_search_query(search_vector: SQLColumnExpression[str], query: str) -> ColumnElement[bool]:
    """Build a predicate: every word of `query` is a prefix of a word in `search_vector`."""
    words = dict.fromkeys(normalize_search_text(query).split())
    if not words:
        return true()
    prefixes = " & ".join(f"{word}:*" for word in words)
    return search_vector.bool_op("@@")(func.to_tsquery("simple", prefixes))
