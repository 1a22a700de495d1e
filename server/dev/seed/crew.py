from dev.seed.context import SeedContext, SeededShoot, read_rows

# Every other member joins in the first trade of their profile.
ROLE_OVERRIDES = {
    ("last_keeper", "etienne"): "camera_operator",
    ("last_keeper", "mina"): "actor",
    ("last_keeper", "paul"): "drone_operator",
    ("harbour_lights", "gael"): "Boat skipper",
    ("harbour_lights", "lou"): "videographer",
    ("paper_boats", "maelle"): "electrician",
}
EDITORS = [("last_keeper", "tom"), ("harbour_lights", "fatou")]
DIRECT_INVITES = [("project_blue", "maelle")]


async def _list_member_ids(shoot: SeededShoot) -> set[str]:
    response = await shoot.owner.get(f"/shoots/{shoot.id}/members", params={"limit": 100})
    return {member["user_id"] for member in response.json()["items"]}


async def _add_members(context: SeedContext, shoot_key: str, user_keys: list[str]) -> None:
    shoot = context.shoots[shoot_key]
    token = (await shoot.owner.post("/invites", json={"shoot_id": shoot.id})).json()["token"]
    hired_user_ids = await _list_member_ids(shoot)
    for user_key in user_keys:
        user = context.users[user_key]
        if user.id not in hired_user_ids:
            role = ROLE_OVERRIDES.get((shoot_key, user_key))
            await user.post(f"/invites/{token}/join", json={"role_label": role})


async def seed_crew(context: SeedContext) -> None:
    for row in read_rows("crews.csv"):
        await _add_members(context, row["shoot"], row["members"].split())
    for shoot_key, user_key in EDITORS:
        shoot, user = context.shoots[shoot_key], context.users[user_key]
        await shoot.owner.patch(f"/shoots/{shoot.id}/members/{user.id}", json={"is_editor": True})
    for shoot_key, user_key in DIRECT_INVITES:
        shoot, user = context.shoots[shoot_key], context.users[user_key]
        await shoot.owner.post(f"/users/{user.id}/invites", json={"shoot_id": shoot.id})
