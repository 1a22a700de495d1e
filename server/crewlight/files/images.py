"""Image decoding, and re-encoding as upright JPEG without metadata."""

from math import ceil
from tempfile import TemporaryFile
from typing import BinaryIO

import pillow_heif
from PIL import ExifTags, Image, ImageOps

from crewlight.files.errors import DamagedFileError, TooManyPixelsError
from crewlight.files.store import FileVariant

MAX_MEGAPIXELS = 64
MAX_EDGE_PIXELS = {FileVariant.PREVIEW: 1600, FileVariant.THUMBNAIL: 400}

pillow_heif.register_heif_opener()


def _convert_to_rgb(image: Image.Image) -> Image.Image:
    if image.mode.startswith("I"):
        # convert() clips 16-bit samples instead of scaling them.
        image = image.point(lambda sample: sample / 256).convert("L")
    if not image.has_transparency_data:
        return image if image.mode == "RGB" else image.convert("RGB")
    background = Image.new("RGBA", image.size, "white")
    return Image.alpha_composite(background, image.convert("RGBA")).convert("RGB")


def _apply_orientation(image: Image.Image) -> None:
    exif = image.getexif()
    # exif_transpose serializes the other tags again, and raises if one has the wrong data type.
    for tag in set(exif) - {ExifTags.Base.Orientation}:
        del exif[tag]
    ImageOps.exif_transpose(image, in_place=True)


def _decode_image(content: BinaryIO) -> Image.Image:
    content.seek(0)
    try:
        image = Image.open(content, formats=["JPEG", "PNG", "HEIF"])
        if image.width * image.height > MAX_MEGAPIXELS * 1_000_000:
            raise Image.DecompressionBombError
        # A JPEG decodes faster, and in less memory, directly at a reduced scale.
        scale = MAX_EDGE_PIXELS[FileVariant.PREVIEW] / max(image.size)
        image.draft(None, (ceil(image.width * scale), ceil(image.height * scale)))
        _apply_orientation(image)
    except Image.DecompressionBombError as error:
        raise TooManyPixelsError(max_megapixels=MAX_MEGAPIXELS) from error
    except (OSError, ValueError, SyntaxError, EOFError, RuntimeError, IndexError) as error:
        raise DamagedFileError from error
    return image


def _encode_jpeg(image: Image.Image, icc_profile: bytes | None) -> bytes:
    # Pillow releases the GIL only while it encodes to a file descriptor, not to a BytesIO.
    with TemporaryFile() as output:
        image.save(output, "JPEG", quality=85, icc_profile=icc_profile)
        output.seek(0)
        return output.read()


def render_variants(content: BinaryIO) -> dict[FileVariant, bytes]:
    image = _decode_image(content)
    # A CMYK or greyscale profile does not describe the converted pixels.
    icc_profile = image.info.get("icc_profile") if image.mode.startswith("RGB") else None
    image = _convert_to_rgb(image)
    image.info = {}
    variants = {}
    for variant, max_edge in MAX_EDGE_PIXELS.items():
        image.thumbnail((max_edge, max_edge))
        variants[variant] = _encode_jpeg(image, icc_profile)
    return variants
