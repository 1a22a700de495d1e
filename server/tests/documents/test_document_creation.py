import asyncio
from uuid import uuid4

from sqlalchemy import insert

from crewlight.documents.models import Document
from crewlight.documents.service import MAX_DOCUMENTS_PER_SHOOT
from crewlight.files.models import StoredFile
from tests.support.documents import (
    build_document_body,
    create_document,
    list_documents,
    post_document,
)
from tests.support.files import PDF_CONTENT, upload_file
from tests.support.realtime import open_socket, receive_until
from tests.support.shoots import create_shoot


async def insert_documents(app, shoot, row_count):
    file_ids = [uuid4() for _ in range(row_count)]
    file = {"purpose": "document", "mime": "application/pdf", "size_bytes": 1, "has_preview": False}
    document = {"shoot_id": shoot["id"], "name": "Permit.pdf", "category": "pdf"}
    async with app.state.session_factory.begin() as session:
        await session.execute(insert(StoredFile), [file | {"id": file_id} for file_id in file_ids])
        await session.execute(
            insert(Document), [document | {"file_id": file_id} for file_id in file_ids]
        )


async def test_member_sees_document_of_editor(editor, member, shoot):
    document = await create_document(editor, shoot)

    assert await list_documents(member, shoot) == [document]


async def test_document_describes_its_upload(editor, shoot):
    document = await create_document(editor, shoot)

    assert document["uploader_name"] == "Tom Keller"
    assert (document["mime"], document["size_bytes"]) == ("application/pdf", len(PDF_CONTENT))


async def test_documents_are_listed_newest_first(owner, shoot):
    documents = [await create_document(owner, shoot) for _ in range(3)]

    assert await list_documents(owner, shoot) == documents[::-1]


async def test_statement_count_of_list_is_independent_of_row_count(
    app, owner, shoot, sql_statements
):
    sql_statements.clear()
    await list_documents(owner, shoot)
    expected_count = len(sql_statements)
    await insert_documents(app, shoot, 15)
    sql_statements.clear()

    await list_documents(owner, shoot)

    assert len(sql_statements) == expected_count


async def test_concurrent_retries_create_one_document(owner, shoot):
    body = await build_document_body(owner, shoot, id=str(uuid4()))

    responses = await asyncio.gather(*(owner.post("/documents", json=body) for _ in range(3)))

    assert [response.status_code for response in responses] == [201] * 3
    assert len(await list_documents(owner, shoot)) == 1


async def test_retry_with_second_upload_returns_first_document(owner, shoot):
    document = await create_document(owner, shoot)

    assert await create_document(owner, shoot, id=document["id"]) == document


async def test_retry_without_id_returns_first_document(owner, shoot):
    body = await build_document_body(owner, shoot)
    document = (await owner.post("/documents", json=body)).json()

    assert (await owner.post("/documents", json=body)).json()["id"] == document["id"]


async def test_upload_of_another_user_cannot_be_attached(owner, editor, shoot):
    body = await build_document_body(editor, shoot)

    assert (await owner.post("/documents", json=body)).json()["code"] == "upload_not_found"


async def test_public_image_cannot_be_attached(owner, shoot):
    image = await upload_file(owner)

    response = await post_document(owner, shoot, file_id=image["id"])

    assert response.json()["code"] == "upload_not_found"


async def test_file_cannot_be_attached_to_second_shoot(owner, shoot):
    body = await build_document_body(owner, shoot)
    await owner.post("/documents", json=body)
    other_shoot = await create_shoot(owner)

    response = await owner.post("/documents", json=body | {"shoot_id": other_shoot["id"]})

    assert response.json()["code"] == "upload_not_found"


async def test_wrapped_shoot_accepts_documents(owner, shoot):
    (await owner.post(f"/shoots/{shoot['id']}/wrap")).raise_for_status()

    assert (await post_document(owner, shoot)).status_code == 201


async def test_archived_shoot_refuses_documents(owner, shoot):
    await owner.post(f"/shoots/{shoot['id']}/archive")

    assert (await post_document(owner, shoot)).json()["code"] == "shoot_archived"


async def test_document_above_limit_is_refused(app, owner, shoot):
    await insert_documents(app, shoot, MAX_DOCUMENTS_PER_SHOOT - 1)
    await create_document(owner, shoot)

    response = await post_document(owner, shoot)

    assert response.json()["message"] == "This shoot has reached the limit of 1000 documents."


async def test_room_receives_document_added(socket_url, owner, member, shoot):
    async with open_socket(socket_url, member, shoot) as socket:
        await create_document(owner, shoot)

        assert (await receive_until(socket, "document.added"))[-1]["shoot_id"] == shoot["id"]
