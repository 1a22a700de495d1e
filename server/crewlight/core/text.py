import re
import unicodedata
from itertools import groupby

# The limit of Unicode's Stream-Safe Text Format, which no language reaches.
MAX_CONSECUTIVE_MARKS = 30

# Control characters other than tab and newline, lone surrogates (PostgreSQL stores neither NUL nor
# a surrogate), and the invisible direction and width marks that come with pasted text.
_DISALLOWED_CHARACTERS = re.compile(
    r"[\x00-\x08\x0b-\x1f\x7f-\x9f\ud800-\udfff\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]"
)


def normalize_unicode(text: str) -> str:
    """Return `text` in NFC, with each run of combining marks cut to MAX_CONSECUTIVE_MARKS."""
    # Normalization takes quadratic time in the length of a run: minutes for a 1 MB body.
    runs = groupby(text, key=lambda character: unicodedata.category(character).startswith("M"))
    parts = ("".join(run)[: MAX_CONSECUTIVE_MARKS if is_mark else None] for is_mark, run in runs)
    return unicodedata.normalize("NFC", "".join(parts))


def normalize_multiline_text(text: str) -> str:
    """Return `text` trimmed, in NFC, with LF line endings and no control characters."""
    printable_text = _DISALLOWED_CHARACTERS.sub("", "\n".join(text.splitlines()))
    return normalize_unicode(printable_text).strip()


def normalize_single_line_text(text: str) -> str:
    return re.sub(r"[ \t\n]+", " ", normalize_multiline_text(text))
