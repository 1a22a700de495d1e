from tests.support.documents import create_document, list_documents
from tests.support.shoots import create_shoot


def create_call_sheet(owner, shoot, shoot_date="2027-03-10"):
    return create_document(owner, shoot, category="call_sheet", shoot_date=shoot_date)


async def list_statuses(member, shoot):
    return [document["revision_status"] for document in await list_documents(member, shoot)]


async def test_newest_call_sheet_of_date_replaces_earlier_one(owner, shoot):
    await create_call_sheet(owner, shoot)
    await create_call_sheet(owner, shoot)

    assert await list_statuses(owner, shoot) == ["current", "replaced"]


async def test_call_sheet_of_another_date_replaces_nothing(owner, shoot):
    await create_call_sheet(owner, shoot)
    await create_call_sheet(owner, shoot, "2027-03-11")

    assert await list_statuses(owner, shoot) == ["current", "current"]


async def test_call_sheet_of_another_shoot_replaces_nothing(owner, shoot):
    await create_call_sheet(owner, shoot)
    await create_call_sheet(owner, await create_shoot(owner))

    assert await list_statuses(owner, shoot) == ["current"]


async def test_deleting_current_call_sheet_restores_previous_one(owner, shoot):
    await create_call_sheet(owner, shoot)
    newest = await create_call_sheet(owner, shoot)

    await owner.delete(f"/documents/{newest['id']}")

    assert await list_statuses(owner, shoot) == ["current"]


async def test_call_sheet_without_date_has_no_status(owner, shoot):
    assert (await create_call_sheet(owner, shoot, None))["revision_status"] is None


async def test_date_of_another_category_is_dropped(owner, shoot):
    document = await create_document(owner, shoot, category="schedule", shoot_date="2027-03-10")

    assert document["shoot_date"] is None
