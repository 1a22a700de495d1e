from dev.seed.context import SeedContext, SeededShoot, format_relative_date, read_rows


async def _list_department_member_ids(shoot: SeededShoot, department_ids: list[str]) -> list[str]:
    response = await shoot.owner.get(f"/shoots/{shoot.id}/members", params={"limit": 100})
    members = response.json()["items"]
    return [member["user_id"] for member in members if member["department_id"] in department_ids]


async def seed_schedule(context: SeedContext) -> None:
    for row in read_rows("schedule.csv"):
        shoot = context.shoots[row["shoot"]]
        member_ids = None
        if department_ids := row["departments"].split():
            member_ids = await _list_department_member_ids(shoot, department_ids)
        body = {
            **row,
            "shoot_id": shoot.id,
            "date": format_relative_date(int(row["day_offset"])),
            "member_ids": member_ids,
        }
        await shoot.owner.post("/schedule-entries", json=body)
