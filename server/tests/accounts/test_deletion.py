from pathlib import Path
from urllib.parse import urlparse

import pytest

from crewlight.core.settings import get_settings
from crewlight.tasks.outbox import drain_outbox
from tests.support.accounts import post_deletion, post_login, post_reset_code_request
from tests.support.database import find_tables_containing
from tests.support.documents import create_document
from tests.support.files import PDF_CONTENT, upload_file
from tests.support.notifications import list_notifications
from tests.support.positions import (
    create_application,
    create_position,
    hire_user,
    list_positions,
    list_received_applications,
)
from tests.support.realtime import open_socket, receive_close_code
from tests.support.schedule import create_entry
from tests.support.shoots import add_member, create_draft, create_shoot
from tests.support.users import create_account

PHONE = "+33639981234"


async def delete_account(user):
    (await post_deletion(user)).raise_for_status()


def list_stored_paths(file):
    store_directory = Path(urlparse(get_settings().file_store_url).path)
    return [
        path for path in store_directory.rglob("*") if path.is_file() and file["id"] in str(path)
    ]


@pytest.fixture
async def owner_with_history(app, client, owner, shoot, member, user):
    """`owner`, with rows in every domain, both on their own shoot and on a shoot of `user`."""
    photo, gallery_photo = await upload_file(owner), await upload_file(owner)
    other_shoot = await create_shoot(user)
    await hire_user(user, owner, await create_position(user, other_shoot))
    await create_application(
        owner, await create_position(user, other_shoot), message=PHONE, is_contact_shared=True
    )
    await create_entry(user, other_shoot, member_ids=[owner.id])
    await create_application(user, await create_position(owner, shoot))
    await create_document(owner, shoot)
    await create_entry(owner, shoot)
    wrapped_shoot = await create_shoot(owner)
    await add_member(app, wrapped_shoot, member)
    report = {"target_type": "profile", "reason": "scam"}
    for request in (
        owner.patch("/users/me", json={"phone": PHONE, "photo_file_id": photo["id"]}),
        owner.post("/users/me/photos", json={"file_id": gallery_photo["id"]}),
        owner.post("/invites", json={"shoot_id": shoot["id"]}),
        owner.post(f"/users/{user.id}/invites", json={"shoot_id": shoot["id"]}),
        owner.post(f"/shoots/{wrapped_shoot['id']}/wrap"),
        owner.put(f"/users/{user.id}/follow"),
        user.put(f"/users/{owner.id}/follow"),
        owner.post("/reports", json={**report, "target_id": user.id}),
        user.post("/reports", json={**report, "target_id": owner.id}),
        owner.put(f"/users/{member.id}/block"),
        post_reset_code_request(client, owner.email),
    ):
        (await request).raise_for_status()
    return owner


async def test_deletion_leaves_no_personal_data_in_any_table(app, owner_with_history):
    personal_values = ["Inès", "Morvan", PHONE, owner_with_history.email, owner_with_history.id]
    assert all([await find_tables_containing(app, value) for value in personal_values])

    await delete_account(owner_with_history)

    tables = {value: await find_tables_containing(app, value) for value in personal_values}
    assert tables == {value: [] for value in personal_values}


async def test_deletion_removes_stored_bytes_of_personal_images(user, job_context):
    photo, gallery_photo = await upload_file(user), await upload_file(user)
    await user.patch("/users/me", json={"photo_file_id": photo["id"]})
    await user.post("/users/me/photos", json={"file_id": gallery_photo["id"]})
    assert list_stored_paths(photo)

    await delete_account(user)
    await drain_outbox(job_context)

    assert list_stored_paths(photo) == list_stored_paths(gallery_photo) == []


async def test_deletion_revokes_tokens_and_password(client, user):
    await delete_account(user)

    assert (await user.get("/users/me")).status_code == 401
    assert (await post_login(client, user.email)).status_code == 401


async def test_deletion_closes_sockets(user, socket_url):
    async with open_socket(socket_url, user) as socket:
        await delete_account(user)

        assert await receive_close_code(socket) == 4401


async def test_deletion_succeeds_before_profile_setup(app):
    assert (await post_deletion(await create_account(app))).status_code == 204


@pytest.mark.parametrize("transitions", [[], ["publish"], ["publish", "wrap"], ["archive"]])
async def test_deletion_archives_owned_shoot_in_any_status(app, owner, transitions):
    shoot = await create_draft(owner)
    member = await add_member(app, shoot)
    for transition in transitions:
        (await owner.post(f"/shoots/{shoot['id']}/{transition}")).raise_for_status()

    await delete_account(owner)

    detail = (await member.get(f"/shoots/{shoot['id']}")).json()
    assert (detail["status"], detail["owner"], detail["member_count"]) == ("archived", None, 1)


async def test_deletion_of_owner_notifies_crew(owner, member):
    await delete_account(owner)

    [notification] = await list_notifications(member, "shoot")
    assert notification["title"] == "The Last Keeper was archived"


async def test_deletion_of_owner_removes_listings(owner, user, shoot):
    await create_position(owner, shoot)

    await delete_account(owner)

    assert (await user.get("/listings")).json()["items"] == []


async def test_deletion_keeps_shared_documents(owner, member, shoot, job_context):
    document = await create_document(owner, shoot)

    await delete_account(owner)
    await drain_outbox(job_context)

    assert (await member.get(document["file_url"])).content == PDF_CONTENT


async def test_deletion_keeps_cv_entries_of_other_members(owner, member, shoot):
    await owner.post(f"/shoots/{shoot['id']}/wrap")

    await delete_account(owner)

    assert len((await member.get("/users/me")).json()["cv_entries"]) == 1


async def test_deletion_of_member_notifies_owner_with_role(owner, member):
    await delete_account(member)

    [notification] = await list_notifications(owner, "shoot")
    assert notification["body"] == "Electrician · The Last Keeper"


async def test_deletion_of_accepted_member_reopens_position(owner, user, shoot):
    await hire_user(owner, user, await create_position(owner, shoot, headcount=1))

    await delete_account(user)

    [position] = await list_positions(owner, shoot)
    assert (position["status"], position["filled_count"]) == ("open", 0)


async def test_deletion_removes_pending_applications(owner, user, shoot):
    position = await create_position(owner, shoot)
    await create_application(user, position)

    await delete_account(user)

    assert await list_received_applications(owner, position) == []
