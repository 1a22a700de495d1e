import pytest

from tests.support.shoots import create_draft


async def test_list_includes_joined_shoot_with_role(member):
    [item] = (await member.get("/shoots")).json()["items"]

    assert (item["viewer_role"], item["role_label"]) == ("member", "Electrician")


async def test_list_excludes_shoots_of_other_users(user, shoot):
    assert (await user.get("/shoots")).json()["items"] == []


async def test_list_excludes_shoots_that_end_before_min_end_date(owner, shoot):
    response = await owner.get("/shoots", params={"min_end_date": "2090-03-18"})

    assert response.json()["items"] == []


async def test_pages_list_active_shoots_by_start_date_then_archived(owner):
    archived = await create_draft(owner, title="Archived", start_date="2090-03-01")
    await owner.post(f"/shoots/{archived['id']}/archive")
    await create_draft(owner, title="Later", start_date="2090-03-03")
    await create_draft(owner, title="Sooner", start_date="2090-03-02")

    first_page = (await owner.get("/shoots", params={"limit": 1})).json()
    last_page = (await owner.get("/shoots", params={"cursor": first_page["next_cursor"]})).json()

    titles = [item["title"] for item in first_page["items"] + last_page["items"]]
    assert titles == ["Sooner", "Later", "Archived"]


@pytest.mark.parametrize("cursor", ["not base64", "é", "W10=", "WyJhIiwiYiIsImMiXQ=="])
async def test_list_rejects_malformed_cursor(user, cursor):
    assert (await user.get("/shoots", params={"cursor": cursor})).json()["code"] == "invalid_cursor"


async def test_list_rejects_page_size_above_100(user):
    response = await user.get("/shoots", params={"limit": 101})

    assert response.json()["fields"] == {"limit": "Enter 100 or less."}
