import asyncio

import pytest

from tests.support.profiles import HIDE_USER_FUNCTIONS, follow_user, get_profile
from tests.support.users import create_user


async def test_follow_shows_on_profile_of_followee(user, owner):
    await follow_user(user, owner)

    profile = await get_profile(user, owner)
    assert (profile["follower_count"], profile["is_followed"]) == (1, True)


async def test_follow_raises_only_following_count_of_follower(user, owner):
    await follow_user(user, owner)

    profile = (await user.get("/users/me")).json()
    assert (profile["following_count"], profile["follower_count"]) == (1, 0)


async def test_concurrent_follows_count_once(user, owner):
    await asyncio.gather(*(follow_user(user, owner) for _ in range(3)))

    assert (await get_profile(user, owner))["follower_count"] == 1


async def test_unfollow_restores_profile(user, owner):
    initial_profile = await get_profile(user, owner)
    await follow_user(user, owner)

    await user.delete(f"/users/{owner.id}/follow")

    assert await get_profile(user, owner) == initial_profile


async def test_unfollow_succeeds_without_follow(user, owner):
    assert (await user.delete(f"/users/{owner.id}/follow")).status_code == 204


async def test_user_cannot_follow_themselves(user):
    assert (await user.put(f"/users/{user.id}/follow")).json()["code"] == "self_follow"


@pytest.mark.parametrize("hide_user", HIDE_USER_FUNCTIONS)
async def test_blocked_or_suspended_user_cannot_be_followed(app, user, owner, hide_user):
    await hide_user(app, user, owner)

    assert (await user.put(f"/users/{owner.id}/follow")).status_code == 404


async def test_followers_are_paged_newest_first(app, owner):
    followers = [await create_user(app) for _ in range(3)]
    for follower in reversed(followers):
        await follow_user(follower, owner)
    path = f"/users/{owner.id}/followers"

    first_page = (await owner.get(path, params={"limit": 2})).json()
    second_page = (await owner.get(path, params={"cursor": first_page["next_cursor"]})).json()

    items = first_page["items"] + second_page["items"]
    assert [item["id"] for item in items] == [follower.id for follower in followers]


async def test_following_list_marks_users_whom_viewer_follows(user, owner, member, editor):
    for follower, followee in [(owner, member), (owner, editor), (user, editor)]:
        await follow_user(follower, followee)

    items = (await user.get(f"/users/{owner.id}/following")).json()["items"]

    assert {item["id"]: item["is_followed"] for item in items} == {
        member.id: False,
        editor.id: True,
    }


@pytest.mark.parametrize("hide_user", HIDE_USER_FUNCTIONS)
@pytest.mark.parametrize(
    ("relation", "count_field"), [("followers", "follower_count"), ("following", "following_count")]
)
async def test_list_and_count_omit_blocked_or_suspended_user(
    app, user, owner, member, hide_user, relation, count_field
):
    await follow_user(member, owner)
    await follow_user(owner, member)

    await hide_user(app, user, member)

    assert (await user.get(f"/users/{owner.id}/{relation}")).json()["items"] == []
    assert (await get_profile(user, owner))[count_field] == 0
