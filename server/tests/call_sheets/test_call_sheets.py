from io import BytesIO
from urllib.parse import unquote
from uuid import uuid4

import pytest
from pypdf import PdfReader
from sqlalchemy import update

from crewlight.schedule.models import ScheduleEntry
from crewlight.shoots.permissions import lock_shoot
from tests.support.database import start_blocked_request
from tests.support.schedule import create_entry
from tests.support.shoots import add_member, create_draft

DATE = "2027-03-10"


@pytest.fixture
async def shoot(owner):
    draft = await create_draft(
        owner,
        start_date="2027-03-08",
        end_date="2027-03-17",
        safety_note="Life jackets below the sea wall",
        nearest_hospital="Hôpital de la Cavale Blanche",
    )
    await create_entry(owner, draft, date=DATE, call_time="07:30", note="Scenes 12–14")
    return draft


def extract_text(response):
    pages = PdfReader(BytesIO(response.raise_for_status().content)).pages
    return " ".join(word for page in pages for word in page.extract_text().split())


async def get_call_sheet(member, shoot, date=DATE, language="en"):
    headers = {"Accept-Language": language}
    return await member.get(f"/shoots/{shoot['id']}/call-sheets/{date}", headers=headers)


async def read_call_sheet(member, shoot, **options):
    return extract_text(await get_call_sheet(member, shoot, **options))


async def save_call_sheet(editor, shoot, **overrides):
    body = {"date": DATE, **overrides}
    response = await editor.post(f"/shoots/{shoot['id']}/call-sheets", json=body)
    return response.raise_for_status().json()


@pytest.mark.parametrize(
    "expected_text",
    [
        "The Last Keeper Wednesday 10 March 2027 · Day 3 of 10",
        "GENERAL CALL 07:30 Petit Minou lighthouse",
        "Safety Life jackets below the sea wall Nearest hospital Hôpital de la Cavale Blanche",
        "07:30 Petit Minou lighthouse Everyone Scenes 12–14",
    ],
)
async def test_call_sheet_describes_day(member, shoot, expected_text):
    assert expected_text in await read_call_sheet(member, shoot)


async def test_call_sheet_is_in_request_language(owner, shoot):
    text = await read_call_sheet(owner, shoot, language="fr")

    assert "FEUILLE DE SERVICE The Last Keeper Mercredi 10 mars 2027 · Jour 3 sur 10" in text


async def test_member_row_has_contact_and_own_call(app, owner, shoot):
    member = await add_member(app, shoot, display_name="Luc Petit", phone="06 39 98 71 18")
    await create_entry(
        owner, shoot, date=DATE, call_time="06:30", is_call=True, member_ids=[member.id]
    )

    text = await read_call_sheet(owner, shoot)

    # A long address wraps, so the comparison ignores spaces.
    assert f"LucPetitElectrician+33639987118{member.email}06:30" in text.replace(" ", "")


async def test_whole_department_is_named_instead_of_its_members(app, owner, member, shoot):
    gaffer = await add_member(app, shoot, role="gaffer")
    await create_entry(owner, shoot, date=DATE, member_ids=[owner.id, member.id, gaffer.id])

    assert "Lighting, Inès Morvan" in await read_call_sheet(owner, shoot)


async def test_uncalled_member_has_no_call_on_day_without_general_call(owner, member, shoot):
    await create_entry(owner, shoot, date="2027-03-11", member_ids=[owner.id])

    text = await read_call_sheet(owner, shoot, date="2027-03-11")

    assert f"{member.email}Nocall" in text.replace(" ", "")


@pytest.mark.parametrize(
    ("display_name", "expected_text"),
    [
        ("Nguyễn Żółć Орлов", "Nguyễn Żółć Орлов"),
        ("李明", "LiMing"),
        ("{nb} **Luc** <b>", "{nb} **Luc** <b>"),
    ],
)
async def test_name_is_printed_or_transliterated(app, owner, shoot, display_name, expected_text):
    await add_member(app, shoot, display_name=display_name)

    assert expected_text in await read_call_sheet(owner, shoot)


@pytest.mark.parametrize(
    "prefix", ["a\n" * 245, "W" * 490, "明" * 490], ids=["lines", "word", "han"]
)
async def test_longest_note_is_rendered_to_its_end(owner, shoot, prefix):
    await create_entry(owner, shoot, date=DATE, note=f"{prefix} Finish")

    assert "Finish" in await read_call_sheet(owner, shoot)


async def test_transliteration_taller_than_page_is_truncated(owner, shoot):
    await create_entry(owner, shoot, date=DATE, note="🎬" * 500)

    assert "…" in await read_call_sheet(owner, shoot)


async def test_call_sheet_fails_for_day_without_entries(owner, shoot):
    response = await get_call_sheet(owner, shoot, date="2027-03-11")

    assert response.json()["message"] == "Nothing is scheduled on this day."


async def test_day_outside_shoot_dates_is_named_by_date(owner, shoot):
    await create_entry(owner, shoot, date="2027-03-01")

    response = await get_call_sheet(owner, shoot, date="2027-03-01")

    assert unquote(response.headers["Content-Disposition"]).endswith("Call sheet, 1 March.pdf")


async def test_saved_call_sheet_is_dated_document(editor, shoot):
    document = await save_call_sheet(editor, shoot)

    assert (document["name"], document["category"], document["shoot_date"]) == (
        "Call sheet, day 3.pdf",
        "call_sheet",
        DATE,
    )


async def test_member_downloads_saved_call_sheet(editor, member, shoot):
    document = await save_call_sheet(editor, shoot)

    assert "Day 3 of 10" in extract_text(await member.get(document["file_url"]))


async def test_retried_save_makes_one_document(editor, shoot):
    document_id = str(uuid4())
    await save_call_sheet(editor, shoot, id=document_id)

    await save_call_sheet(editor, shoot, id=document_id)

    assert len((await editor.get(f"/shoots/{shoot['id']}/documents")).json()["items"]) == 1


async def test_save_fails_when_schedule_changes_during_rendering(app, editor, shoot):
    request = editor.post(f"/shoots/{shoot['id']}/call-sheets", json={"date": DATE})

    async with app.state.session_factory.begin() as session:
        await lock_shoot(session, shoot["id"])
        await session.execute(update(ScheduleEntry).values(location="Le Conquet"))
        task = await start_blocked_request(app, request)

    assert (await task).json()["code"] == "conflict"
