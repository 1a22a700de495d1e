from uuid import uuid4

import pytest

from tests.support.files import upload_file
from tests.support.profiles import (
    HIDE_USER_FUNCTIONS,
    follow_user,
    get_profile,
    post_photo,
    post_project,
)


async def test_profile_of_another_user_has_no_contact_details(owner, member):
    await member.patch("/users/me", json={"phone": "06 39 98 12 34"})

    assert {"phone", "email"}.isdisjoint(await get_profile(owner, member))


async def test_profile_requires_authentication(client, user):
    assert (await client.get(f"/users/{user.id}")).status_code == 401


async def test_unknown_profile_is_not_found(user):
    assert (await user.get(f"/users/{uuid4()}")).json()["code"] == "user_not_found"


@pytest.mark.parametrize("hide_user", HIDE_USER_FUNCTIONS)
@pytest.mark.parametrize("path_suffix", ["", "/followers", "/following"])
async def test_blocked_or_suspended_user_is_not_found(app, user, owner, hide_user, path_suffix):
    await hide_user(app, user, owner)

    assert (await user.get(f"/users/{owner.id}{path_suffix}")).status_code == 404


@pytest.mark.parametrize("is_replaced", [True, False])
async def test_replaced_or_removed_profile_photo_is_deleted(user, is_replaced):
    old_file = await upload_file(user)
    await user.patch("/users/me", json={"photo_file_id": old_file["id"]})
    new_file_id = (await upload_file(user))["id"] if is_replaced else None

    await user.patch("/users/me", json={"photo_file_id": new_file_id})

    assert (await user.get(old_file["url"])).status_code == 404


async def test_update_of_another_field_keeps_profile_photo(user):
    await user.patch("/users/me", json={"photo_file_id": (await upload_file(user))["id"]})

    profile = (await user.patch("/users/me", json={"bio": "Night exteriors."})).json()

    assert (await user.get(profile["photo_url"])).status_code == 200


async def test_upload_of_another_user_cannot_be_profile_photo(user, owner):
    file = await upload_file(owner)

    response = await user.patch("/users/me", json={"photo_file_id": file["id"]})

    assert response.json()["code"] == "upload_not_found"


@pytest.mark.parametrize("path", ["/users/{id}", "/users/{id}/followers", "/users"])
async def test_statement_count_is_independent_of_row_count(
    user, owner, member, shoot, sql_statements, path
):
    async def count_statements():
        sql_statements.clear()
        (await user.get(path.format(id=owner.id))).raise_for_status()
        return len(sql_statements)

    initial_count = await count_statements()
    await owner.post(f"/shoots/{shoot['id']}/wrap")
    for follower in (user, member):
        await follow_user(follower, owner)
        await post_photo(owner)
        await post_project(owner)

    assert await count_statements() == initial_count
