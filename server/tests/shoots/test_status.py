import pytest

from tests.support.shoots import create_draft, create_shoot


async def test_publish_changes_status(owner):
    draft = await create_draft(owner)

    assert (await owner.post(f"/shoots/{draft['id']}/publish")).json()["status"] == "published"


async def test_publish_fails_after_end_date(owner):
    draft = await create_draft(owner, start_date="2020-01-01", end_date="2020-01-02")

    assert (await owner.post(f"/shoots/{draft['id']}/publish")).json()["code"] == "shoot_ended"


async def test_archived_shoot_is_read_only(owner, shoot):
    await owner.post(f"/shoots/{shoot['id']}/archive")

    response = await owner.patch(f"/shoots/{shoot['id']}", json={"title": "Low Tide"})

    assert response.json()["code"] == "shoot_archived"


async def test_archived_shoot_stays_visible_to_member(owner, shoot, member):
    await owner.post(f"/shoots/{shoot['id']}/archive")

    assert (await member.get(f"/shoots/{shoot['id']}")).json()["status"] == "archived"


async def test_published_shoot_is_visible_to_non_member(user, shoot):
    assert (await user.get(f"/shoots/{shoot['id']}")).json()["viewer_role"] == "visitor"


async def test_public_page_omits_safety_note(owner, user):
    shoot = await create_shoot(owner, safety_note="Gate code 1234")

    assert (await user.get(f"/shoots/{shoot['id']}")).json()["safety_note"] is None


async def test_draft_is_not_found_for_non_member(owner, user):
    draft = await create_draft(owner)

    assert (await user.get(f"/shoots/{draft['id']}")).status_code == 404


async def test_private_shoot_is_not_found_for_non_member(owner, user):
    shoot = await create_shoot(owner, visibility="private")

    assert (await user.get(f"/shoots/{shoot['id']}")).status_code == 404


async def test_publish_fails_after_wrap(owner, shoot):
    await owner.post(f"/shoots/{shoot['id']}/wrap")

    assert (await owner.post(f"/shoots/{shoot['id']}/publish")).json()["code"] == "shoot_wrapped"


@pytest.mark.parametrize("transitions", [[], ["publish"], ["publish", "wrap"]])
async def test_shoot_can_be_archived_from_any_status(owner, transitions):
    draft = await create_draft(owner)
    for transition in transitions:
        (await owner.post(f"/shoots/{draft['id']}/{transition}")).raise_for_status()

    assert (await owner.post(f"/shoots/{draft['id']}/archive")).json()["status"] == "archived"


async def test_public_page_omits_contact_details(owner, user, shoot):
    (await owner.patch("/users/me", json={"phone": "+33639981234"})).raise_for_status()

    page = (await user.get(f"/shoots/{shoot['id']}")).raise_for_status().text

    assert "+33639981234" not in page
    assert owner.email not in page
