import pytest
from PIL import Image

from crewlight.files.models import StoredFile
from crewlight.files.service import MAX_FILE_BYTES
from tests.support.files import PDF_CONTENT, encode_image, post_file, upload_file
from tests.support.users import update_row

NOISE_IMAGE = Image.effect_noise((128, 128), 64).convert("RGB")
# Phones store a HEIC photo as a grid of tiles.
TILED_HEIC = encode_image("HEIF", NOISE_IMAGE, tile_size=64)


def build_pdf(size_bytes):
    return b"%PDF-1.7".ljust(size_bytes - 5) + b"%%EOF"


@pytest.mark.parametrize(
    ("content", "expected_mime"),
    [
        pytest.param(PDF_CONTENT, "application/pdf", id="pdf"),
        pytest.param(b" " * 656 + PDF_CONTENT, "application/pdf", id="pdf_with_offset_header"),
        pytest.param(encode_image("JPEG"), "image/jpeg", id="jpeg"),
        pytest.param(encode_image("HEIF"), "image/heic", id="heic"),
        pytest.param(encode_image("PNG", Image.new("1", (9000, 9000))), "image/png", id="81_mp"),
    ],
)
async def test_document_type_comes_from_content(user, content, expected_mime):
    assert (await upload_file(user, content, "document"))["mime"] == expected_mime


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param(b"", "file_empty", id="empty"),
        pytest.param(encode_image("WEBP"), "file_type_unsupported", id="webp"),
        pytest.param(encode_image("AVIF"), "file_type_unsupported", id="avif"),
        pytest.param(b"PK\x03\x04" + PDF_CONTENT, "file_type_unsupported", id="zip"),
        pytest.param(PDF_CONTENT[:30], "file_damaged", id="truncated_pdf"),
        pytest.param(encode_image("JPEG", NOISE_IMAGE)[:2000], "file_damaged", id="truncated_jpeg"),
        pytest.param(encode_image("PNG", NOISE_IMAGE)[:2000], "file_damaged", id="truncated_png"),
        pytest.param(encode_image("HEIF", NOISE_IMAGE)[:2000], "file_damaged", id="truncated_heic"),
        pytest.param(TILED_HEIC[:-500], "file_damaged", id="truncated_tiled_heic"),
    ],
)
async def test_unusable_document_is_refused_with_its_cause(user, content, expected_code):
    assert (await post_file(user, content, "document")).json()["code"] == expected_code


async def test_file_at_size_limit_is_accepted(user):
    assert (await post_file(user, build_pdf(MAX_FILE_BYTES), "document")).status_code == 201


@pytest.mark.parametrize("size_bytes", [MAX_FILE_BYTES + 1, 30 * 1024**2])
async def test_file_above_size_limit_is_refused(user, size_bytes):
    response = await post_file(user, build_pdf(size_bytes), "document")

    assert response.status_code == 413
    assert response.json()["message"] == "This file is too large. The limit is 25 MB."


async def test_unauthenticated_upload_is_refused_before_its_body_is_read(client):
    async def generate_chunks():
        pytest.fail("The server read the request body")
        yield b""

    assert (await client.post("/files", content=generate_chunks())).status_code == 401


async def test_upload_above_daily_quota_is_refused(app, user):
    file = await upload_file(user)
    await update_row(app, StoredFile, file["id"], size_bytes=2 * 1024**3 - 1)

    assert (await post_file(user, encode_image())).json()["code"] == "upload_quota_exceeded"


async def test_uploader_downloads_unattached_document_unchanged(user):
    file = await upload_file(user, PDF_CONTENT, "document")

    assert (await user.get(file["url"])).content == PDF_CONTENT


@pytest.mark.parametrize("variant", ["original", "preview", "thumbnail"])
async def test_document_upload_is_hidden_from_other_users(user, owner, variant):
    file = await upload_file(user, purpose="document")

    assert (await owner.get(f"/files/{file['id']}/{variant}")).status_code == 404
