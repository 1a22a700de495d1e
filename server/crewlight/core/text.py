import re
import unicodedata

# Control characters other than tab and newline, lone surrogates (PostgreSQL stores neither NUL nor
# a surrogate), and the invisible direction and width marks that come with pasted text.
_DISALLOWED_CHARACTERS = re.compile(
    r"[\x00-\x08\x0b-\x1f\x7f-\x9f\ud800-\udfff\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]"
)


def normalize_multiline_text(text: str) -> str:
    """Return `text` trimmed, in NFC, with LF line endings and no control characters."""
    printable_text = _DISALLOWED_CHARACTERS.sub("", "\n".join(text.splitlines()))
    return unicodedata.normalize("NFC", printable_text).strip()


def normalize_single_line_text(text: str) -> str:
    return re.sub(r"[ \t\n]+", " ", normalize_multiline_text(text))
