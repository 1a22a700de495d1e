import pytest

from tests.support.documents import create_document
from tests.support.files import PDF_CONTENT, encode_image, upload_file
from tests.support.invites import create_invite
from tests.support.positions import create_application, create_position
from tests.support.schedule import create_entry
from tests.support.shoots import add_member


@pytest.fixture
async def clients(app, shoot, owner, editor, member, user, client):
    removed_member = await add_member(app, shoot, is_editor=True)
    (await owner.delete(f"/shoots/{shoot['id']}/members/{removed_member.id}")).raise_for_status()
    return {
        "owner": owner,
        "editor": editor,
        "member": member,
        "removed_member": removed_member,
        "non_member": user,
        "signed_out": client,
    }


@pytest.fixture
async def request_route(app, shoot, owner, user, clients):
    """Return a function that calls a Route as a role and returns the status code."""
    position = await create_position(owner, shoot)
    placeholders = {
        "shoot_id": shoot["id"],
        "date": shoot["start_date"],
        "end_date": shoot["end_date"],
        "position_id": position["id"],
        "applicant_id": user.id,
        "application_id": (await create_application(user, position))["id"],
        "member_id": (await add_member(app, shoot)).id,
        "token": (await create_invite(owner, shoot))["token"],
        "entry_id": (await create_entry(owner, shoot, location=None))["id"],
        "document_id": (await create_document(owner, shoot, encode_image()))["id"],
    }

    async def send_request(route, role):
        if route.body and "file_id" in route.body:
            uploader = owner if role == "signed_out" else clients[role]
            placeholders["file_id"] = (await upload_file(uploader, PDF_CONTENT, "document"))["id"]
        body = route.body and {
            name: value.format_map(placeholders) if isinstance(value, str) else value
            for name, value in route.body.items()
        }
        path = route.path.format_map(placeholders)
        return (await clients[role].request(route.method, path, json=body)).status_code

    return send_request
