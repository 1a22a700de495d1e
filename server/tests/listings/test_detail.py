from uuid import uuid4

from tests.support.positions import create_application, create_position
from tests.support.shoots import create_draft, create_shoot


async def get_listing(user, position):
    return (await user.get(f"/listings/{position['id']}")).json()


async def test_detail_describes_open_position(owner, user, shoot):
    position = await create_position(owner, shoot, description="Night exteriors.", headcount=3)

    listing = await get_listing(user, position)

    expected_fields = {
        "description": "Night exteriors.",
        "headcount": 3,
        "is_listed": True,
        "is_owner": False,
        "can_view_shoot": True,
        "application_status": None,
        "overlapping_shoot_title": None,
    }
    assert {name: listing[name] for name in expected_fields} == expected_fields


async def test_detail_counts_wrapped_shoots_of_owner(owner, user, position):
    past_shoot = await create_shoot(owner)
    await owner.post(f"/shoots/{past_shoot['id']}/wrap")

    assert (await get_listing(user, position))["owner"]["wrapped_shoot_count"] == 1


async def test_detail_holds_application_status_of_viewer(user, member, position):
    await create_application(member, position)
    application = await create_application(user, position)
    await user.post(f"/applications/{application['id']}/withdraw")

    assert (await get_listing(user, position))["application_status"] == "withdrawn"


async def test_detail_names_overlapping_shoot_of_viewer(user, position):
    await create_draft(user, title="Low Tide")

    assert (await get_listing(user, position))["overlapping_shoot_title"] == "Low Tide"


async def test_closed_position_is_readable_but_not_listed(owner, user, position):
    await owner.post(f"/positions/{position['id']}/close")

    assert (await get_listing(user, position))["is_listed"] is False


async def test_owner_reads_position_of_draft(owner):
    position = await create_position(owner, await create_draft(owner))

    assert (await get_listing(owner, position))["is_owner"] is True


async def test_position_closed_before_publication_is_not_found(owner, user):
    draft = await create_draft(owner)
    position = await create_position(owner, draft)
    await owner.post(f"/positions/{position['id']}/close")
    await owner.post(f"/shoots/{draft['id']}/publish")

    assert (await get_listing(user, position))["code"] == "listing_not_found"


async def test_position_of_shoot_turned_private_is_not_found(owner, user, shoot, position):
    await owner.patch(f"/shoots/{shoot['id']}", json={"visibility": "private"})

    assert (await get_listing(user, position))["code"] == "listing_not_found"


async def test_applicant_reads_position_without_its_private_shoot(owner, user, shoot, position):
    await create_application(user, position)
    changes = {"visibility": "private", "description": "Confidential."}
    await owner.patch(f"/shoots/{shoot['id']}", json=changes)

    listing = await get_listing(user, position)

    assert (listing["can_view_shoot"], listing["shoot_description"]) == (False, "")


async def test_private_shoot_is_hidden_from_rejected_applicant(owner, user, shoot, position):
    application = await create_application(user, position)
    await owner.post(f"/applications/{application['id']}/reject")

    await owner.patch(f"/shoots/{shoot['id']}", json={"visibility": "private"})

    assert (await get_listing(user, position))["code"] == "listing_not_found"


async def test_block_hides_detail_from_applicant(owner, user, position):
    await create_application(user, position)
    await owner.put(f"/users/{user.id}/block")

    assert (await get_listing(user, position))["code"] == "listing_not_found"


async def test_unknown_position_is_not_found(user):
    assert (await user.get(f"/listings/{uuid4()}")).status_code == 404
