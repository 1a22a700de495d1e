import asyncio
from uuid import uuid4

import pytest

from crewlight.core.errors import NotFoundError
from crewlight.files.store import FileVariant
from crewlight.tasks.outbox import drain_outbox
from tests.support.files import upload_file
from tests.support.profiles import get_profile, post_photo


@pytest.fixture
async def photos(user):
    return [(await post_photo(user, caption=caption)).json() for caption in "ABC"]


async def list_captions(user):
    return [photo["caption"] for photo in (await get_profile(user, user))["photos"]]


async def test_other_users_see_photos_in_upload_order(user, owner, photos):
    assert (await get_profile(owner, user))["photos"] == photos


@pytest.mark.parametrize(
    ("old_index", "new_index", "expected_order"), [(2, 0, "CAB"), (0, 1, "BAC"), (0, 29, "BCA")]
)
async def test_moving_photo_shifts_other_photos(user, photos, old_index, new_index, expected_order):
    await user.patch(f"/users/me/photos/{photos[old_index]['id']}", json={"sort_index": new_index})

    assert await list_captions(user) == list(expected_order)


@pytest.mark.parametrize(
    ("typed_caption", "expected_caption"), [(" Night\nexterior ", "Night exterior"), (" ", None)]
)
async def test_caption_is_normalized(user, photos, typed_caption, expected_caption):
    await user.patch(f"/users/me/photos/{photos[0]['id']}", json={"caption": typed_caption})

    assert await list_captions(user) == [expected_caption, "B", "C"]


async def test_too_long_caption_is_refused(user):
    response = await post_photo(user, caption="é" * 141)

    assert response.json()["fields"] == {"caption": "Use at most 140 characters."}


async def test_photo_added_after_deletions_comes_last(user, photos):
    for photo in photos[:2]:
        await user.delete(f"/users/me/photos/{photo['id']}")

    await post_photo(user, caption="D")

    assert await list_captions(user) == ["C", "D"]


async def test_deleting_photo_deletes_its_bytes(user, job_context):
    file = await upload_file(user)
    photo = (await post_photo(user, file_id=file["id"])).json()

    await user.delete(f"/users/me/photos/{photo['id']}")
    await drain_outbox(job_context)

    with pytest.raises(NotFoundError):
        await job_context.file_store.read_variant(file["id"], FileVariant.PREVIEW)


async def test_deleting_photo_keeps_file_that_is_also_profile_photo(user):
    file = await upload_file(user)
    await user.patch("/users/me", json={"photo_file_id": file["id"]})
    photo = (await post_photo(user, file_id=file["id"])).json()

    (await user.delete(f"/users/me/photos/{photo['id']}")).raise_for_status()

    assert (await user.get(file["url"])).status_code == 200


async def test_retried_create_adds_one_photo(user):
    photo_id = str(uuid4())

    for _ in range(2):
        (await post_photo(user, id=photo_id, caption="A")).raise_for_status()

    assert await list_captions(user) == ["A"]


async def test_concurrent_creates_stop_at_photo_limit(user):
    file = await upload_file(user)

    responses = await asyncio.gather(*(post_photo(user, file_id=file["id"]) for _ in range(31)))

    assert [response.json()["message"] for response in responses if response.is_error] == [
        "Your gallery has reached the limit of 30 photos."
    ]


async def test_document_upload_cannot_become_gallery_photo(user):
    file = await upload_file(user, purpose="document")

    assert (await post_photo(user, file_id=file["id"])).json()["code"] == "upload_not_found"


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
async def test_photo_of_another_user_cannot_be_changed(owner, photos, method):
    response = await owner.request(method, f"/users/me/photos/{photos[0]['id']}", json={})

    assert response.status_code == 404
