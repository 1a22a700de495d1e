from datetime import timedelta

from tests.support.documents import create_document
from tests.support.files import encode_image
from tests.support.notifications import list_notifications


def create_photo(uploader, shoot):
    return create_document(uploader, shoot, encode_image(), category="photo")


async def test_member_is_notified_of_new_document(editor, member, shoot):
    await create_document(editor, shoot, name="Day 3.pdf", category="call_sheet")

    [notification] = await list_notifications(member, "document")

    assert notification["title"] == "New call sheet on The Last Keeper"
    assert notification["body"] == "Tom Keller added Day 3.pdf"
    assert notification["target_path"] == f"/shoot/{shoot['id']}?tab=documents"


async def test_uploader_is_not_notified(editor, shoot):
    await create_document(editor, shoot)

    assert await list_notifications(editor, "document") == []


async def test_retry_does_not_notify_again(owner, member, shoot):
    document = await create_document(owner, shoot)

    await create_document(owner, shoot, id=document["id"])

    assert len(await list_notifications(member, "document")) == 1


async def test_batch_of_photos_notifies_once(owner, member, shoot):
    await create_photo(owner, shoot)
    await create_photo(owner, shoot)

    assert len(await list_notifications(member, "document")) == 1


async def test_photo_after_batch_interval_notifies_again(advance_time, owner, member, shoot):
    await create_photo(owner, shoot)
    advance_time(timedelta(minutes=11))

    await create_photo(owner, shoot)

    assert len(await list_notifications(member, "document")) == 2
