from tests.support.crew import find_member, list_members
from tests.support.shoots import add_member


async def test_member_sees_contact_details_of_other_member(app, shoot, member):
    gaffer = await add_member(app, shoot, role="gaffer", phone="06 39 98 12 34")

    assert await find_member(member, shoot, gaffer) == {
        "id": gaffer.id,
        "user_id": gaffer.id,
        "display_name": "Maëlle Guérin",
        "photo_url": None,
        "role_label": "Gaffer",
        "trade": "gaffer",
        "department_id": "lighting",
        "department_label": "Lighting",
        "phone": "+33639981234",
        "formatted_phone": "+33 6 39 98 12 34",
        "email": gaffer.email,
        "is_owner": False,
        "is_editor": False,
    }


async def test_non_member_cannot_list_crew_of_public_shoot(shoot, user):
    response = await user.get(f"/shoots/{shoot['id']}/members")

    assert (response.status_code, response.json()["code"]) == (403, "member_required")


async def test_block_does_not_hide_contact_details_on_shared_shoot(shoot, member, editor):
    (await editor.put(f"/users/{member.id}/block")).raise_for_status()

    assert (await find_member(member, shoot, editor))["email"] == editor.email


async def test_crew_is_in_call_sheet_order_with_free_text_roles_last(app, owner, shoot):
    for role in ["Boat skipper", "electrician", "gaffer", "director"]:
        await add_member(app, shoot, role=role)

    roles = [member["role_label"] for member in await list_members(owner, shoot)]

    assert roles == ["Producer", "Director", "Gaffer", "Electrician", "Boat skipper"]


async def test_roles_and_departments_follow_request_language(shoot, member):
    electrician = (await list_members(member, shoot, language="fr"))[-1]

    assert (electrician["role_label"], electrician["department_label"]) == (
        "Électricien",
        "Lumière",
    )


async def test_pages_list_each_member_once(app, owner, shoot):
    for _ in range(3):
        await add_member(app, shoot)
    path = f"/shoots/{shoot['id']}/members"

    first_page = (await owner.get(path, params={"limit": 2})).json()
    second_page = (await owner.get(path, params={"cursor": first_page["next_cursor"]})).json()

    assert first_page["items"] + second_page["items"] == await list_members(owner, shoot)


async def test_statement_count_is_independent_of_member_count(app, owner, shoot, sql_statements):
    sql_statements.clear()
    await list_members(owner, shoot)
    expected_count = len(sql_statements)
    for _ in range(3):
        await add_member(app, shoot)

    sql_statements.clear()
    await list_members(owner, shoot)

    assert len(sql_statements) == expected_count
