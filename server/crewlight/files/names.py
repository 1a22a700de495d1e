import re

from crewlight.core.text import normalize_single_line_text

# The limit of a file name on the file systems of phones and computers.
MAX_NAME_BYTES = 255

_EXTENSION = re.compile(r"\.[A-Za-z0-9]{1,8}$")


def normalize_file_name(name: str) -> str:
    """Return `name` without path separators, its stem truncated to fit MAX_NAME_BYTES in UTF-8."""
    name = re.sub(r"[/\\]", "-", normalize_single_line_text(name))
    stem = _EXTENSION.sub("", name)
    extension = name.removeprefix(stem)
    return stem.encode()[: MAX_NAME_BYTES - len(extension)].decode(errors="ignore") + extension
