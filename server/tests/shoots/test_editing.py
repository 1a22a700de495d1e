import asyncio
from uuid import uuid4

import pytest

from tests.support.files import upload_file
from tests.support.shoots import build_shoot_body, create_draft


async def test_new_shoot_is_public_draft(owner):
    draft = await create_draft(owner)

    assert (draft["status"], draft["visibility"]) == ("draft", "public")


async def test_owner_is_first_member(owner):
    assert (await create_draft(owner))["member_count"] == 1


async def test_create_fails_when_end_date_precedes_start_date(owner):
    body = build_shoot_body(start_date="2030-05-03", end_date="2030-05-01")

    response = await owner.post("/shoots", json=body)

    assert response.json()["fields"] == {"end_date": "The end date can't be before the start date."}


async def test_update_fails_when_start_date_passes_stored_end_date(owner, shoot):
    body = {"start_date": "2090-03-18"}

    response = await owner.patch(f"/shoots/{shoot['id']}", json=body)

    assert response.json()["code"] == "end_date_before_start_date"


async def test_update_keeps_omitted_fields(owner):
    draft = await create_draft(owner, safety_note="Life jackets")

    response = await owner.patch(f"/shoots/{draft['id']}", json={"title": "Low Tide"})

    assert response.json() == {**draft, "title": "Low Tide"}


async def test_update_rejects_null_for_required_field(owner, shoot):
    response = await owner.patch(f"/shoots/{shoot['id']}", json={"title": None})

    assert list(response.json()["fields"]) == ["title"]


@pytest.mark.parametrize(
    ("region", "expected_time_zone"),
    [("FR-972", "America/Martinique"), ("elsewhere", "Pacific/Auckland")],
)
async def test_creator_time_zone_applies_only_without_regional_one(
    owner, region, expected_time_zone
):
    draft = await create_draft(owner, region=region, time_zone="Pacific/Auckland")

    assert draft["time_zone"] == expected_time_zone


async def test_cover_is_served_without_authentication(client, owner):
    draft = await create_draft(owner, cover_file_id=(await upload_file(owner))["id"])

    assert (await client.get(draft["cover_url"])).headers["Content-Type"] == "image/jpeg"


async def test_cover_cannot_be_upload_of_another_user(owner, user):
    body = build_shoot_body(cover_file_id=(await upload_file(user))["id"])

    assert (await owner.post("/shoots", json=body)).json()["code"] == "upload_not_found"


async def test_cover_cannot_be_document_upload(owner):
    body = build_shoot_body(cover_file_id=(await upload_file(owner, purpose="document"))["id"])

    assert (await owner.post("/shoots", json=body)).json()["code"] == "upload_not_found"


async def test_concurrent_creates_with_same_id_make_one_shoot(owner):
    shoot_id = str(uuid4())

    await asyncio.gather(*(create_draft(owner, id=shoot_id) for _ in range(3)))

    assert [item["id"] for item in (await owner.get("/shoots")).json()["items"]] == [shoot_id]


async def test_retried_create_keeps_edits_made_since_first_attempt(owner):
    draft = await create_draft(owner)

    assert (await create_draft(owner, id=draft["id"], title="Low Tide"))["title"] == "Low Tide"


async def test_create_fails_with_id_of_shoot_owned_by_another_user(user, shoot):
    assert (await user.post("/shoots", json=build_shoot_body(id=shoot["id"]))).status_code == 409


async def test_shoot_can_start_and_end_on_same_date(owner):
    draft = await create_draft(owner, start_date="2090-05-01", end_date="2090-05-01")

    assert draft["start_date"] == draft["end_date"]


@pytest.mark.parametrize(
    ("field", "value"),
    [("title", "A"), ("title", "a" * 81), ("description", "a" * 3001), ("genre", "western")],
    ids=["short title", "long title", "long description", "unknown genre"],
)
async def test_create_reports_invalid_field(owner, field, value):
    response = await owner.post("/shoots", json=build_shoot_body(**{field: value}))

    assert list(response.json()["fields"]) == [field]
