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


def build_search_text(*texts: str | None) -> str:
    return normalize_search_text(" ".join(filter(None, texts)))


def convert_to_vector(search_text: str | SQLColumnExpression[str]) -> ColumnElement[str]:
    return func.to_tsvector("simple", search_text)


def build_search_vector(*texts: str | None) -> ColumnElement[str]:
    return convert_to_vector(build_search_text(*texts))


def build_prefix_query(query: str) -> str:
    """Return the tsquery text for `query`, which is empty if `query` has no word."""
    words = dict.fromkeys(normalize_search_text(query).split())
    return " & ".join(f"{word}:*" for word in words)


def match_prefix_query(
    search_vector: SQLColumnExpression[str], prefix_query: str | SQLColumnExpression[str]
) -> ColumnElement[bool]:
    return search_vector.bool_op("@@")(func.to_tsquery("simple", prefix_query))


def match_search_query(search_vector: SQLColumnExpression[str], query: str) -> ColumnElement[bool]:
    """Build a predicate: every word of `query` is a prefix of a word in `search_vector`."""
    prefix_query = build_prefix_query(query)
    return match_prefix_query(search_vector, prefix_query) if prefix_query else true()
