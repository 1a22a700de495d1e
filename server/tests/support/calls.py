"""Every function defaults to the shoot's first day, as those of tests.support.schedule do."""

from tests.support.notifications import list_notifications


def build_day_path(shoot, date=None):
    return f"/shoots/{shoot['id']}/calls/{date or shoot['start_date']}"


async def send_call(editor, shoot, date=None):
    return (await editor.post(f"{build_day_path(shoot, date)}/send")).raise_for_status().json()


async def send_reminder(editor, shoot):
    return (await editor.post(f"{build_day_path(shoot)}/remind")).raise_for_status().json()


async def get_roster(editor, shoot):
    return (await editor.get(f"{build_day_path(shoot)}/roster")).raise_for_status().json()


async def list_call_days(member, shoot):
    return (await member.get(f"/shoots/{shoot['id']}/calls")).raise_for_status().json()["items"]


async def get_call_day(member, shoot):
    days = await list_call_days(member, shoot)
    return next(day for day in days if day["date"] == shoot["start_date"])


async def get_own_call(member, shoot):
    return (await get_call_day(member, shoot))["own_call"]


async def get_progress(editor, shoot):
    return (await get_call_day(editor, shoot))["progress"]


async def post_confirmation(member, shoot, slot):
    return await member.post(f"{build_day_path(shoot)}/confirm", json=slot)


async def confirm_call(member, shoot):
    slot = (await get_own_call(member, shoot))["slot"]
    return (await post_confirmation(member, shoot, slot)).raise_for_status().json()


async def list_call_notifications(member):
    return await list_notifications(member, "call")
