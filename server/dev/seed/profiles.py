from dev.seed.context import SeedContext, read_rows
from dev.seed.images import render_image

# The Blender Foundation's open films stand in for reels.
REEL_URLS = {
    "maelle": "https://vimeo.com/1084537",
    "awa": "https://youtu.be/R6MlUcmOul8",
    "lea": "https://youtu.be/eRsGyueVLvQ",
    "paul": "https://youtu.be/aqz-KE-bpKQ",
}


async def _seed_galleries(context: SeedContext) -> None:
    for row in read_rows("gallery.csv"):
        user, image = context.users[row["user"]], render_image(int(row["image_index"]))
        upload = await user.post("/files", files={"file": image}, data={"purpose": "image"})
        await user.post("/users/me/photos", json={"file_id": upload.json()["id"], **row})


async def _seed_follows(context: SeedContext) -> None:
    keys = list(context.users)
    follows = [
        *((key, "maelle") for key in keys[:29]),
        *(("maelle", key) for key in keys[::3]),
        *((key, "ines") for key in keys[::2]),
        *((key, "awa") for key in keys[1::3]),
        *(("awa", key) for key in keys[::7]),
    ]
    for follower, followee in follows:
        if follower != followee:
            await context.users[follower].put(f"/users/{context.users[followee].id}/follow")


async def seed_profiles(context: SeedContext) -> None:
    for key, url in REEL_URLS.items():
        await context.users[key].patch("/users/me", json={"demo_reel_url": url})
    for row in read_rows("projects.csv"):
        await context.users[row["user"]].post("/users/me/projects", json=row)
    await _seed_galleries(context)
    await _seed_follows(context)
