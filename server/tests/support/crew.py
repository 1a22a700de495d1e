async def list_members(user, shoot, language="en"):
    response = await user.get(
        f"/shoots/{shoot['id']}/members",
        params={"limit": 100},
        headers={"Accept-Language": language},
    )
    return response.raise_for_status().json()["items"]


async def find_member(viewer, shoot, user):
    members = await list_members(viewer, shoot)
    return next((member for member in members if member["user_id"] == user.id), None)


async def patch_member(actor, shoot, member, **changes):
    return await actor.patch(f"/shoots/{shoot['id']}/members/{member.id}", json=changes)


async def delete_member(actor, shoot, member):
    return await actor.delete(f"/shoots/{shoot['id']}/members/{member.id}")
