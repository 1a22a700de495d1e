from tests.support.schedule import create_entry, list_entries, post_entry, update_entry
from tests.support.shoots import add_member


async def remove_member(owner, shoot, member):
    (await owner.delete(f"/shoots/{shoot['id']}/members/{member.id}")).raise_for_status()


async def test_member_chosen_twice_is_stored_once(owner, member, shoot):
    entry = await create_entry(owner, shoot, member_ids=[member.id, member.id])

    assert entry["member_ids"] == [member.id]


async def test_create_fails_when_no_member_is_chosen(owner, shoot):
    response = await post_entry(owner, shoot, member_ids=[])

    assert response.json()["fields"] == {"member_ids": "Choose at least 1."}


async def test_create_fails_when_chosen_user_is_not_member(owner, member, user, shoot):
    response = await post_entry(owner, shoot, member_ids=[member.id, user.id])

    assert response.json()["code"] == "schedule_member_not_found"


async def test_update_replaces_chosen_members(owner, member, shoot):
    entry = await create_entry(owner, shoot, member_ids=[member.id])

    assert (await update_entry(owner, entry, member_ids=[owner.id]))["member_ids"] == [owner.id]


async def test_update_with_null_members_makes_entry_for_everyone(owner, member, shoot):
    entry = await create_entry(owner, shoot, member_ids=[member.id])

    assert (await update_entry(owner, entry, member_ids=None))["member_ids"] is None


async def test_entry_is_for_nobody_after_its_last_member_leaves(owner, member, shoot):
    await create_entry(owner, shoot, member_ids=[member.id])

    await remove_member(owner, shoot, member)

    assert (await list_entries(owner, shoot))[0]["member_ids"] == []


async def test_entry_for_nobody_stays_so_after_update(owner, member, shoot):
    entry = await create_entry(owner, shoot, member_ids=[member.id])
    await remove_member(owner, shoot, member)

    assert (await update_entry(owner, entry, call_time="06:30"))["member_ids"] == []


async def test_copy_of_entry_for_nobody_is_for_nobody(owner, member, shoot):
    await create_entry(owner, shoot, member_ids=[member.id])
    await remove_member(owner, shoot, member)
    body = {"source_date": shoot["start_date"], "target_date": shoot["end_date"]}

    await owner.post(f"/shoots/{shoot['id']}/schedule/copy-day", json=body)

    assert [entry["member_ids"] for entry in await list_entries(owner, shoot)] == [[], []]


async def test_rejoining_member_is_not_restored_to_entry(app, owner, member, shoot):
    await create_entry(owner, shoot, member_ids=[owner.id, member.id])
    await remove_member(owner, shoot, member)

    await add_member(app, shoot, member)

    assert (await list_entries(owner, shoot))[0]["member_ids"] == [owner.id]
