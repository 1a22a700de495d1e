from dev.seed.context import SeedContext, SeededShoot, format_relative_date

UNCONFIRMED_USER_KEYS = {
    "last_keeper": ["maelle", "luc", "zoe", "ibrahim", "gael", "nina", "oscar"],
    "harbour_lights": ["luc", "rayan", "gael", "lou"],
}


async def _send_call(shoot: SeededShoot, date: str) -> None:
    await shoot.owner.post(f"/shoots/{shoot.id}/calls/{date}/send")


async def _move_first_call(shoot: SeededShoot, date: str, call_time: str) -> None:
    response = await shoot.owner.get(f"/shoots/{shoot.id}/schedule", params={"limit": 100})
    entry = next(
        item for item in response.json()["items"] if item["date"] == date and item["is_call"]
    )
    changes = {"version": entry["version"], "call_time": call_time}
    await shoot.owner.patch(f"/schedule-entries/{entry['id']}", json=changes)


async def _confirm_calls(context: SeedContext, shoot_key: str, date: str) -> None:
    shoot = context.shoots[shoot_key]
    day_path = f"/shoots/{shoot.id}/calls/{date}"
    confirming_users = {
        user.id: user
        for key, user in context.users.items()
        if key not in UNCONFIRMED_USER_KEYS[shoot_key]
    }
    for member in (await shoot.owner.get(f"{day_path}/roster")).json()["members"]:
        if user := confirming_users.get(member["id"]):
            await user.post(f"{day_path}/confirm", json=member["slot"])


async def _seed_harbour_lights(context: SeedContext) -> None:
    shoot = context.shoots["harbour_lights"]
    first_date, second_date = format_relative_date(2), format_relative_date(3)
    await _send_call(shoot, first_date)
    await _confirm_calls(context, "harbour_lights", first_date)
    await _send_call(shoot, second_date)
    await _move_first_call(shoot, second_date, "18:15")


async def _seed_last_keeper(context: SeedContext) -> None:
    shoot = context.shoots["last_keeper"]
    today, tomorrow = format_relative_date(0), format_relative_date(1)
    await _send_call(shoot, today)
    await _confirm_calls(context, "last_keeper", today)
    await _send_call(shoot, tomorrow)
    await _move_first_call(shoot, tomorrow, "06:30")
    await _send_call(shoot, tomorrow)
    await _confirm_calls(context, "last_keeper", tomorrow)


async def seed_calls(context: SeedContext) -> None:
    await _seed_harbour_lights(context)
    await _seed_last_keeper(context)
