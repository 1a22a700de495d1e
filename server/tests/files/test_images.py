from io import BytesIO
from struct import pack

import pytest
from PIL import ExifTags, Image

from tests.support.files import PDF_CONTENT, encode_image, post_file, upload_file


async def fetch_served_image(client, content, variant="preview"):
    file = await upload_file(client, content)
    return Image.open(BytesIO((await client.get(f"/files/{file['id']}/{variant}")).content))


@pytest.mark.parametrize(
    ("image_format", "mode"),
    [("JPEG", "RGB"), ("JPEG", "CMYK"), ("PNG", "RGBA"), ("PNG", "P"), ("HEIF", "RGB")],
)
async def test_image_is_served_as_rgb_jpeg(user, image_format, mode):
    image = await fetch_served_image(user, encode_image(image_format, Image.new(mode, (64, 64))))

    assert (image.format, image.mode) == ("JPEG", "RGB")


async def test_multi_frame_jpeg_is_accepted(user):
    content = encode_image("MPO", save_all=True, append_images=[Image.new("RGB", (6, 4))])

    assert (await fetch_served_image(user, content)).size == (60, 40)


@pytest.mark.parametrize("image_format", ["JPEG", "HEIF"])
async def test_rotated_photo_is_served_upright(user, image_format):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    image = await fetch_served_image(user, encode_image(image_format, exif=exif.tobytes()))

    assert image.size == (40, 60)


async def test_rotated_photo_with_mistyped_exif_tag_is_served_upright(user):
    exif = Image.Exif()
    exif.update({ExifTags.Base.Orientation: 6, ExifTags.Base.Software: "Editor"})
    # Pillow refuses to write text under a numeric tag, so the tag id is replaced afterwards.
    mistyped_exif = exif.tobytes().replace(
        ExifTags.Base.Software.to_bytes(2), ExifTags.Base.ResolutionUnit.to_bytes(2)
    )

    image = await fetch_served_image(user, encode_image(exif=mistyped_exif))

    assert image.size == (40, 60)


@pytest.mark.filterwarnings("ignore:.*tag 274")
async def test_truncated_orientation_tag_is_reported_as_damage(user):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    # An IFD entry starts with its tag id, data type and value count.
    entry, truncated_entry = (pack(">HHL", ExifTags.Base.Orientation, 3, count) for count in (1, 9))

    response = await post_file(
        user, encode_image(exif=exif.tobytes().replace(entry, truncated_entry))
    )

    assert response.json()["code"] == "file_damaged"


async def test_photo_is_served_without_gps_data(user):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (48.0, 23.0, 0.0)}

    image = await fetch_served_image(user, encode_image(exif=exif))

    assert dict(image.getexif()) == {}


async def test_16_bit_greyscale_keeps_its_brightness(user):
    content = encode_image("PNG", Image.new("I;16", (8, 8), 32768))

    assert (await fetch_served_image(user, content)).getpixel((0, 0)) == (128, 128, 128)


@pytest.mark.parametrize(
    ("variant", "expected_size"), [("preview", (1600, 800)), ("thumbnail", (400, 200))]
)
async def test_large_photo_is_resized(user, variant, expected_size):
    content = encode_image(image=Image.new("RGB", (4000, 2000)))

    assert (await fetch_served_image(user, content, variant)).size == expected_size


async def test_image_above_pixel_limit_is_refused_with_its_limit(user):
    response = await post_file(user, encode_image("PNG", Image.new("1", (9000, 9000))))

    assert response.json()["message"] == "This picture is too large. The limit is 64 megapixels."


async def test_pdf_is_refused_as_image(user):
    assert (await post_file(user, PDF_CONTENT)).json()["code"] == "image_type_unsupported"
