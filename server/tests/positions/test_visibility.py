from tests.support.positions import create_application, create_position, list_positions


async def test_visitor_sees_only_listed_positions(owner, user, shoot):
    open_position = await create_position(owner, shoot)
    closed_position = await create_position(owner, shoot)
    await owner.post(f"/positions/{closed_position['id']}/close")

    assert await list_positions(user, shoot) == [open_position]


async def test_member_sees_closed_position(owner, member, shoot):
    position = await create_position(owner, shoot)
    await owner.post(f"/positions/{position['id']}/close")

    assert [item["status"] for item in await list_positions(member, shoot)] == ["closed"]


async def test_owner_sees_pending_count_of_each_position(owner, user, member, shoot):
    position = await create_position(owner, shoot)
    await create_position(owner, shoot)
    await create_application(user, position)
    rejected_application = await create_application(member, position)
    await owner.post(f"/applications/{rejected_application['id']}/reject")

    positions = await list_positions(owner, shoot)

    assert [item["pending_application_count"] for item in positions] == [1, 0]


async def test_editor_sees_no_pending_count(owner, user, editor, shoot):
    await create_application(user, await create_position(owner, shoot))

    [position] = await list_positions(editor, shoot)

    assert position["pending_application_count"] == 0
