import pytest

from crewlight.shoots.models import Shoot
from tests.support.crew import patch_member
from tests.support.files import upload_file
from tests.support.profiles import get_profile
from tests.support.users import update_row


@pytest.fixture
async def entry(owner, shoot, member):
    """The CV entry of `member`, as they see it, on a public shoot with a cover."""
    cover = await upload_file(owner)
    await owner.patch(f"/shoots/{shoot['id']}", json={"cover_file_id": cover["id"]})
    await owner.post(f"/shoots/{shoot['id']}/wrap")
    return (await list_cv_entries(member, member))[0]


async def list_cv_entries(viewer, user):
    return (await get_profile(viewer, user))["cv_entries"]


def patch_cv_entry(user, entry, is_hidden):
    return user.patch(f"/users/me/cv-entries/{entry['id']}", json={"is_hidden": is_hidden})


async def test_member_has_no_entry_before_wrap(user, member):
    assert await list_cv_entries(user, member) == []


async def test_entry_describes_shoot_and_role(user, member, shoot, entry):
    wrapped_shoot = (await user.get(f"/shoots/{shoot['id']}")).json()

    assert await list_cv_entries(user, member) == [
        {
            "id": entry["id"],
            "shoot_id": shoot["id"],
            "can_view_shoot": True,
            "title": "The Last Keeper",
            "cover_url": wrapped_shoot["cover_thumbnail_url"],
            "role_label": "Electrician",
            "genre": "short_film",
            "start_date": shoot["start_date"],
            "end_date": shoot["end_date"],
            "is_hidden": False,
        }
    ]


@pytest.mark.parametrize("shoot_values", [{"visibility": "private"}, {"is_hidden": True}])
async def test_private_shoot_is_anonymous_to_non_member(
    app, user, member, shoot, entry, shoot_values
):
    await update_row(app, Shoot, shoot["id"], **shoot_values)

    assert await list_cv_entries(user, member) == [
        {
            **entry,
            "title": "Private production",
            "shoot_id": None,
            "cover_url": None,
            "can_view_shoot": False,
        }
    ]


async def test_private_shoot_is_named_to_its_members(app, owner, member, shoot, entry):
    await update_row(app, Shoot, shoot["id"], visibility="private")

    assert await list_cv_entries(owner, member) == [entry]


async def test_archived_shoot_is_named_but_cannot_be_opened(user, owner, member, shoot, entry):
    await owner.post(f"/shoots/{shoot['id']}/archive")

    assert await list_cv_entries(user, member) == [entry | {"can_view_shoot": False}]


@pytest.mark.usefixtures("entry")
async def test_role_is_in_language_of_viewer(user, member):
    user.headers["Accept-Language"] = "fr"

    assert (await list_cv_entries(user, member))[0]["role_label"] == "Électricien"


async def test_hidden_entry_is_absent_for_other_users(owner, member, entry):
    await patch_cv_entry(member, entry, is_hidden=True)

    assert await list_cv_entries(owner, member) == []


async def test_holder_still_sees_hidden_entry(member, entry):
    await patch_cv_entry(member, entry, is_hidden=True)

    assert await list_cv_entries(member, member) == [entry | {"is_hidden": True}]


async def test_hidden_entry_can_be_shown_again(user, member, entry):
    await patch_cv_entry(member, entry, is_hidden=True)

    await patch_cv_entry(member, entry, is_hidden=False)

    assert await list_cv_entries(user, member) == [entry]


async def test_only_holder_can_hide_entry(owner, entry):
    assert (await patch_cv_entry(owner, entry, is_hidden=True)).status_code == 404


async def test_role_change_after_wrap_updates_entry(owner, member, shoot, entry):
    await patch_member(owner, shoot, member, role_label="gaffer")

    assert await list_cv_entries(member, member) == [entry | {"role_label": "Gaffer"}]


async def test_role_change_leaves_entries_of_other_members(owner, member, shoot, entry):
    await patch_member(owner, shoot, owner, role_label="director")

    assert await list_cv_entries(member, member) == [entry]
