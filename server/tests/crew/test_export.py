from io import BytesIO
from xml.etree import ElementTree
from zipfile import ZipFile

import pytest

from tests.support.shoots import add_member, create_shoot


async def download_export(user, shoot, language="en"):
    path = f"/shoots/{shoot['id']}/members.xlsx"
    return await user.get(path, headers={"Accept-Language": language})


def read_text_rows(response):
    """Return the rows of the first worksheet. A cell that is not a text cell reads as None."""
    with ZipFile(BytesIO(response.content)) as archive:
        shared_strings = ElementTree.fromstring(archive.read("xl/sharedStrings.xml"))
        worksheet = ElementTree.fromstring(archive.read("xl/worksheets/sheet1.xml"))
    texts = ["".join(item.itertext()) for item in shared_strings]
    return [
        [texts[int(cell.findtext("{*}v"))] if cell.get("t") == "s" else None for cell in row]
        for row in worksheet.findall(".//{*}row")
    ]


async def test_editor_exports_crew_list(app, owner, shoot):
    editor = await add_member(app, shoot, is_editor=True, phone="0639981234")

    assert read_text_rows(await download_export(editor, shoot)) == [
        ["Department", "Role", "Name", "Phone", "Email"],
        ["Production", "Producer", "Inès Morvan", "", owner.email],
        ["Lighting", "Electrician", "Maëlle Guérin", "+33 6 39 98 12 34", editor.email],
    ]


async def test_member_cannot_export(shoot, member):
    assert (await download_export(member, shoot)).json()["code"] == "editor_required"


@pytest.mark.parametrize(
    "display_name", ["=1+1", "{=SUM(A1:A2)}", "007", "https://example.org", "<r>Zoé & co</r>"]
)
async def test_name_is_exported_as_text(app, owner, shoot, display_name):
    await add_member(app, shoot, display_name=display_name)

    assert read_text_rows(await download_export(owner, shoot))[-1][2] == display_name


async def test_export_follows_request_language(owner, shoot):
    header_row, owner_row = read_text_rows(await download_export(owner, shoot, language="fr"))

    assert (header_row[1], owner_row[1]) == ("Poste", "Producteur")


async def test_export_is_named_after_shoot(owner):
    response = await download_export(owner, await create_shoot(owner, title="Été"))

    assert response.headers["Content-Disposition"].endswith("%C3%89t%C3%A9%20-%20Crew%20list.xlsx")
