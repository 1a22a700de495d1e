"""Validation of an upload from its content. Its name and declared type are ignored."""

from dataclasses import dataclass
from typing import BinaryIO

from crewlight.files.errors import (
    DamagedFileError,
    TooManyPixelsError,
    UnsupportedFileTypeError,
    UnsupportedImageTypeError,
)
from crewlight.files.images import render_variants
from crewlight.files.models import FilePurpose
from crewlight.files.store import FileVariant

HEIC_MIME = "image/heic"
JPEG_MIME = "image/jpeg"
PDF_MIME = "application/pdf"
# PDF readers accept a header anywhere in the first 1,024 bytes, and padding after the trailer.
HEADER_BYTES = 1024
PDF_TRAILER_BYTES = 4096
MAX_HEIC_BOX_COUNT = 64


@dataclass(frozen=True)
class InspectedFile:
    mime: str
    variants: dict[FileVariant, bytes]


def _detect_mime(header: bytes) -> str | None:
    if header.startswith(b"\xff\xd8\xff"):
        return JPEG_MIME
    if header.startswith(b"\x89PNG\r\n\x1a\n"):
        return "image/png"
    if header[4:8] == b"ftyp":
        # AVIF has the same container and the mif1 brand, so only an HEVC brand proves HEIC.
        brands = header[8 : int.from_bytes(header[:4])]
        return HEIC_MIME if b"heic" in brands or b"heix" in brands else None
    # A ZIP archive that stores a PDF uncompressed also has the PDF header near its start.
    return PDF_MIME if b"%PDF-" in header and not header.startswith(b"PK\x03\x04") else None


def _is_heic_truncated(content: BinaryIO, size_bytes: int) -> bool:
    """Return whether an `mdat` box ends past the file. The decoder leaves missing tiles blank."""
    offset = 0
    for _ in range(MAX_HEIC_BOX_COUNT):
        content.seek(offset)
        header = content.read(16)
        box_size = int.from_bytes(header[:4])
        # A size of 1 means that a 64-bit size follows the box type.
        offset += int.from_bytes(header[8:]) if box_size == 1 else box_size
        if offset >= size_bytes:
            return offset > size_bytes and header[4:8] == b"mdat"
    return False


def inspect_file(content: BinaryIO, size_bytes: int, purpose: FilePurpose) -> InspectedFile:
    """Return the MIME type under which the file is served, and its JPEG variants."""
    content.seek(0)
    mime = _detect_mime(content.read(HEADER_BYTES))
    if mime == HEIC_MIME and _is_heic_truncated(content, size_bytes):
        raise DamagedFileError
    if purpose is FilePurpose.IMAGE:
        if mime in (None, PDF_MIME):
            raise UnsupportedImageTypeError
        return InspectedFile(JPEG_MIME, render_variants(content))
    if mime is None:
        raise UnsupportedFileTypeError
    if mime == PDF_MIME:
        content.seek(max(0, size_bytes - PDF_TRAILER_BYTES))
        if b"%%EOF" not in content.read():
            raise DamagedFileError
        return InspectedFile(mime, {})
    try:
        return InspectedFile(mime, render_variants(content))
    except TooManyPixelsError:
        return InspectedFile(mime, {})
