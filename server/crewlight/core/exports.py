from dataclasses import dataclass


@dataclass(frozen=True)
class ExportedFile:
    """A file that is rendered for one request and not stored."""

    name: str
    mime: str
    content: bytes
