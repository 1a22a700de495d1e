async def create_invite(owner, shoot):
    return (await owner.post("/invites", json={"shoot_id": shoot["id"]})).raise_for_status().json()


async def post_join(user, invite, **body):
    return await user.post(f"/invites/{invite['token']}/join", json=body or None)
