import pytest

from crewlight.profiles.models import ManualProject
from tests.support.profiles import get_profile, post_project


@pytest.fixture
async def project(user):
    return (await post_project(user)).json()


async def list_projects(user):
    return (await get_profile(user, user))["manual_projects"]


async def test_projects_are_listed_latest_first(user):
    for year in (2019, 2024, 2021):
        await post_project(user, year=year)

    assert [project["year"] for project in await list_projects(user)] == [2024, 2021, 2019]


async def test_update_changes_only_given_fields(user, project):
    await user.patch(f"/users/me/projects/{project['id']}", json={"role": "Gaffer"})

    assert await list_projects(user) == [project | {"role": "Gaffer"}]


async def test_deleted_project_leaves_profile(user, project):
    await user.delete(f"/users/me/projects/{project['id']}")

    assert await list_projects(user) == []


async def test_retried_create_adds_one_project(user, project):
    (await post_project(user, id=project["id"])).raise_for_status()

    assert await list_projects(user) == [project]


async def test_retried_create_keeps_corrected_value(user, project):
    await post_project(user, id=project["id"], year=2023)

    assert await list_projects(user) == [project | {"year": 2023}]


async def test_create_with_id_of_another_users_project_is_conflict(owner, project):
    assert (await post_project(owner, id=project["id"])).status_code == 409


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
async def test_project_of_another_user_cannot_be_changed(owner, project, method):
    response = await owner.request(method, f"/users/me/projects/{project['id']}", json={})

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("field", "value", "expected_message"),
    [
        ("title", "  ", "Fill in this field."),
        ("title", "é" * 81, "Use at most 80 characters."),
        ("role", "", "Fill in this field."),
        ("year", 24, "Enter 1900 or more."),
        ("year", 20244, "Enter 2100 or less."),
        ("genre", "western", "Choose an option from the list."),
    ],
)
async def test_invalid_project_value_is_reported_under_its_field(
    user, field, value, expected_message
):
    response = await post_project(user, **{field: value})

    assert response.json()["fields"] == {field: expected_message}


async def test_create_fails_at_project_limit(app, user):
    async with app.state.session_factory.begin() as session:
        session.add_all(
            ManualProject(user_id=user.id, title="Ferry", year=2024, role="Grip", genre="fiction")
            for _ in range(200)
        )

    response = await post_project(user)

    assert response.json()["message"] == "Your CV has reached the limit of 200 added projects."
