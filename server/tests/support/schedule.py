def build_entry_body(shoot, **overrides):
    return {
        "shoot_id": shoot["id"],
        "date": shoot["start_date"],
        "call_time": "08:00",
        "location": "Petit Minou lighthouse",
        **overrides,
    }


async def post_entry(editor, shoot, **overrides):
    return await editor.post("/schedule-entries", json=build_entry_body(shoot, **overrides))


async def create_entry(editor, shoot, **overrides):
    """Create an entry for everyone on the shoot's first day. A day's first entry is a call."""
    return (await post_entry(editor, shoot, **overrides)).raise_for_status().json()


async def patch_entry(editor, entry, **changes):
    body = {"version": entry["version"], **changes}
    return await editor.patch(f"/schedule-entries/{entry['id']}", json=body)


async def update_entry(editor, entry, **changes):
    return (await patch_entry(editor, entry, **changes)).raise_for_status().json()


async def list_entries(member, shoot):
    response = await member.get(f"/shoots/{shoot['id']}/schedule", params={"limit": 100})
    return response.raise_for_status().json()["items"]
