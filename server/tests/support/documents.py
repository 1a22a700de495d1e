from tests.support.files import PDF_CONTENT, upload_file


async def build_document_body(uploader, shoot, content=PDF_CONTENT, **overrides):
    """Upload `content`, and return the request body that attaches it to the shoot."""
    file = await upload_file(uploader, content, "document")
    return {
        "shoot_id": shoot["id"],
        "file_id": file["id"],
        "name": "Harbour permit.pdf",
        "category": "pdf",
        **overrides,
    }


async def post_document(uploader, shoot, content=PDF_CONTENT, **overrides):
    body = await build_document_body(uploader, shoot, content, **overrides)
    return await uploader.post("/documents", json=body)


async def create_document(uploader, shoot, content=PDF_CONTENT, **overrides):
    return (await post_document(uploader, shoot, content, **overrides)).raise_for_status().json()


async def list_documents(member, shoot):
    response = await member.get(f"/shoots/{shoot['id']}/documents")
    return response.raise_for_status().json()["items"]
