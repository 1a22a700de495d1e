import pytest

from crewlight.core.errors import NotFoundError
from crewlight.files.store import FileVariant
from crewlight.tasks.outbox import drain_outbox
from tests.support.accounts import post_deletion
from tests.support.documents import build_document_body, create_document, list_documents
from tests.support.files import PDF_CONTENT
from tests.support.realtime import open_socket, receive_until


async def test_owner_deletes_document_of_editor(owner, editor, shoot):
    document = await create_document(editor, shoot)

    await owner.delete(f"/documents/{document['id']}")

    assert await list_documents(owner, shoot) == []


async def test_uploader_deletes_own_document_after_losing_edit_permission(owner, editor, shoot):
    document = await create_document(editor, shoot)
    member_url = f"/shoots/{shoot['id']}/members/{editor.id}"
    (await owner.patch(member_url, json={"is_editor": False})).raise_for_status()

    assert (await editor.delete(f"/documents/{document['id']}")).status_code == 204


async def test_editor_cannot_delete_document_of_another_user(owner, editor, shoot):
    document = await create_document(owner, shoot)

    response = await editor.delete(f"/documents/{document['id']}")

    assert response.json()["code"] == "uploader_required"


async def test_download_of_deleted_document_names_the_cause(owner, shoot):
    document = await create_document(owner, shoot)
    await owner.delete(f"/documents/{document['id']}")

    assert (await owner.get(document["file_url"])).json()["message"] == "This document was deleted."


async def test_deletion_removes_stored_content(app, job_context, owner, shoot):
    body = await build_document_body(owner, shoot)
    document = (await owner.post("/documents", json=body)).json()

    await owner.delete(f"/documents/{document['id']}")
    await drain_outbox(job_context)

    with pytest.raises(NotFoundError):
        await app.state.file_store.read_variant(body["file_id"], FileVariant.ORIGINAL)


async def test_room_receives_document_deleted(socket_url, owner, member, shoot):
    document = await create_document(owner, shoot)
    async with open_socket(socket_url, member, shoot) as socket:
        await owner.delete(f"/documents/{document['id']}")

        assert (await receive_until(socket, "document.deleted"))[-1]["shoot_id"] == shoot["id"]


async def test_document_outlives_account_of_uploader(job_context, owner, editor, shoot):
    await create_document(editor, shoot)

    (await post_deletion(editor)).raise_for_status()
    await drain_outbox(job_context)

    [document] = await list_documents(owner, shoot)
    assert document["uploader_name"] is None
    assert (await owner.get(document["file_url"])).content == PDF_CONTENT
