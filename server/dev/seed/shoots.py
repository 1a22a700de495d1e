from dev.seed.context import SeedContext, SeededShoot, format_relative_date, read_rows


async def seed_shoots(context: SeedContext) -> None:
    for row in read_rows("shoots.csv"):
        owner = context.users[row["owner"]]
        dates = {
            "start_date": format_relative_date(int(row["start_offset"])),
            "end_date": format_relative_date(int(row["end_offset"])),
        }
        shoot_id = (await owner.post("/shoots", json=row | dates)).json()["id"]
        context.shoots[row["key"]] = SeededShoot(shoot_id, owner)
        if row["status"] == "published":
            await owner.post(f"/shoots/{shoot_id}/publish")


async def wrap_past_shoots(context: SeedContext) -> None:
    for row in read_rows("shoots.csv"):
        if row["status"] == "wrapped":
            shoot = context.shoots[row["key"]]
            await shoot.owner.post(f"/shoots/{shoot.id}/wrap")
