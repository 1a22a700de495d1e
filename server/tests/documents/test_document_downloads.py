from email.message import EmailMessage
from io import BytesIO

import pytest
from PIL import Image

from tests.support.documents import create_document, post_document
from tests.support.files import PDF_CONTENT, encode_image


def parse_file_name(response):
    message = EmailMessage()
    message["Content-Disposition"] = response.headers["Content-Disposition"]
    return message.get_filename()


@pytest.mark.parametrize(
    "name",
    [
        "Plan d’accès.pdf",
        "Feuille de service été.pdf",
        "Cœur — jour 2.pdf",
        "repérage 🎬.jpg",
        'Plan "final"; v2.pdf',
        "Planning (1).pdf",
        "J1+J2 #3?.pdf",
        "Screenshot 2027-01-09 at 9.41.00\u202fAM.png",
        "scan",
        "100% {final}.pdf",
    ],
)
async def test_document_downloads_unchanged_under_its_name(owner, shoot, name):
    document = await create_document(owner, shoot, name=name)

    response = await owner.get(document["file_url"])

    assert response.content == PDF_CONTENT
    assert parse_file_name(response) == document["name"] == name


@pytest.mark.parametrize(
    ("name", "expected_name"),
    [
        pytest.param("De\u0301coupage 3.pdf", "Découpage 3.pdf", id="decomposed"),
        pytest.param("é" * 300 + ".pdf", "é" * 125 + ".pdf", id="above_255_bytes"),
        pytest.param("Call sheet 10/03.pdf", "Call sheet 10-03.pdf", id="path_separator"),
        pytest.param(" Permit\r\nfinal\0.pdf", "Permit final.pdf", id="control_characters"),
    ],
)
async def test_document_name_is_normalized(owner, shoot, name, expected_name):
    assert (await create_document(owner, shoot, name=name))["name"] == expected_name


async def test_blank_document_name_is_refused(owner, shoot):
    assert list((await post_document(owner, shoot, name=" ")).json()["fields"]) == ["name"]


async def test_photo_keeps_its_original_bytes(owner, shoot):
    content = encode_image("HEIF")
    document = await create_document(owner, shoot, content, category="photo")

    response = await owner.get(document["file_url"])

    assert (response.headers["Content-Type"], response.content) == ("image/heic", content)


@pytest.mark.parametrize(
    ("field", "expected_width"), [("preview_url", 1600), ("thumbnail_url", 400)]
)
async def test_photo_has_jpeg_variant(owner, shoot, field, expected_width):
    content = encode_image("PNG", Image.new("RGB", (2000, 1000)))
    document = await create_document(owner, shoot, content)

    image = Image.open(BytesIO((await owner.get(document[field])).content))

    assert (image.format, image.width) == ("JPEG", expected_width)


async def test_pdf_has_no_preview(owner, shoot):
    document = await create_document(owner, shoot)

    assert document["preview_url"] is None
    assert (await owner.get(f"/documents/{document['id']}/preview")).status_code == 404


@pytest.mark.parametrize("field", ["file_url", "preview_url", "thumbnail_url"])
async def test_download_is_not_cacheable(owner, shoot, field):
    document = await create_document(owner, shoot, encode_image())

    assert (await owner.get(document[field])).headers["Cache-Control"] == "private, no-store"
