from crewlight.auth.models import Account
from crewlight.moderation.models import Block
from tests.support.files import upload_file
from tests.support.users import update_row


async def get_profile(viewer, user):
    return (await viewer.get(f"/users/{user.id}")).raise_for_status().json()


async def follow_user(follower, followee):
    (await follower.put(f"/users/{followee.id}/follow")).raise_for_status()


async def post_photo(user, **overrides):
    file_id = overrides.get("file_id") or (await upload_file(user))["id"]
    return await user.post("/users/me/photos", json={"file_id": file_id, **overrides})


async def post_project(user, **overrides):
    body = {"title": "Ferry", "year": 2024, "role": "Electrician", "genre": "short_film"}
    return await user.post("/users/me/projects", json=body | overrides)


async def insert_block(app, blocker, blocked):
    async with app.state.session_factory.begin() as session:
        session.add(Block(blocker_id=blocker.id, blocked_id=blocked.id))


async def insert_reverse_block(app, viewer, user):
    await insert_block(app, user, viewer)


async def suspend_user(app, _viewer, user):
    await update_row(app, Account, user.id, is_suspended=True)


# Each takes (app, viewer, user) and makes `user` invisible to `viewer`.
HIDE_USER_FUNCTIONS = [insert_block, insert_reverse_block, suspend_user]
