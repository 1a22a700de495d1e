from datetime import date

from fpdf import FPDF

from dev.api_client import ApiClient
from dev.seed.context import SeedContext, SeededShoot, format_relative_date
from dev.seed.images import render_image

# Shoot, uploader and day offset. A repeated day replaces the earlier call sheet.
CALL_SHEETS = [
    ("last_keeper", "tom", 0),
    ("last_keeper", "tom", 1),
    ("last_keeper", "tom", 1),
    ("harbour_lights", "maelle", 2),
]
# Shoot, uploader, name and image index.
PHOTOS = [
    ("last_keeper", "tom", "Lamp room pre-light.jpg", 18),
    ("last_keeper", "tom", "Brest from the harbour.jpg", 20),
    ("last_keeper", "tom", "Unit base, north side.jpg", 23),
    ("last_keeper", "tom", "Camera test, scene 21.jpg", 21),
    ("last_keeper", "tom", "Coast path recce.jpg", 19),
    ("last_keeper", "tom", "Lighthouse at dusk.jpg", 28),
    ("harbour_lights", "maelle", "Night lighting test.jpg", 30),
    ("harbour_lights", "maelle", "Harbour entrance.jpg", 34),
]
PERMIT_TERMS = [
    "The harbour office allows filming on the quay and the slipway on the dates of the shoot.",
    "Keep a lane of three metres clear for the lifeboat crew at all times.",
    "Everyone within two metres of the water wears a life jacket.",
]


def _render_pdf(title: str, paragraphs: list[str]) -> bytes:
    pdf = FPDF()
    # The default Latin-1 has no en dash.
    pdf.core_fonts_encoding = "windows-1252"
    pdf.add_page()
    pdf.set_font("Helvetica", "B", 20)
    pdf.write(14, f"{title}\n")
    pdf.set_font("Helvetica", size=11)
    pdf.write(5, "\n\n".join(paragraphs))
    return bytes(pdf.output())


async def _render_shooting_schedule(shoot: SeededShoot) -> bytes:
    response = await shoot.owner.get(f"/shoots/{shoot.id}/schedule", params={"limit": 100})
    paragraphs = [
        f"{date.fromisoformat(entry['date']):%A %d %B}: {entry['location']}\n{entry['note']}"
        for entry in response.json()["items"]
        if entry["is_call"]
    ]
    return _render_pdf("Shooting schedule", paragraphs)


async def _upload_document(
    uploader: ApiClient, shoot: SeededShoot, name: str, category: str, content: bytes
) -> None:
    response = await uploader.post("/files", files={"file": content}, data={"purpose": "document"})
    file_id = response.json()["id"]
    body = {"shoot_id": shoot.id, "file_id": file_id, "name": name, "category": category}
    await uploader.post("/documents", json=body)


async def seed_documents(context: SeedContext) -> None:
    permit = _render_pdf("Filming permit", PERMIT_TERMS)
    for shoot in (context.shoots["last_keeper"], context.shoots["harbour_lights"]):
        schedule = await _render_shooting_schedule(shoot)
        await _upload_document(shoot.owner, shoot, "Harbour permit.pdf", "pdf", permit)
        await _upload_document(shoot.owner, shoot, "Shooting schedule v4.pdf", "schedule", schedule)
    for shoot_key, user_key, name, image_index in PHOTOS:
        uploader, shoot = context.users[user_key], context.shoots[shoot_key]
        await _upload_document(uploader, shoot, name, "photo", render_image(image_index))
    for shoot_key, user_key, day_offset in CALL_SHEETS:
        path = f"/shoots/{context.shoots[shoot_key].id}/call-sheets"
        body = {"date": format_relative_date(day_offset)}
        await context.users[user_key].post(path, json=body)
