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
def route():
    """None for a test of all routes. A test of one route overrides it with a parameter."""


@pytest.fixture
async def placeholders(app, shoot, owner, user, route):
    """The values of the placeholders. A resource is created only if `route` refers to it."""

    def is_needed(name):
        return route is None or name in route.path

    values = {
        "shoot_id": shoot["id"],
        "date": shoot["start_date"],
        "end_date": shoot["end_date"],
        "applicant_id": user.id,
        "entry_id": (await create_entry(owner, shoot, location=None))["id"],
    }
    if is_needed("position_id") or is_needed("application_id"):
        position = await create_position(owner, shoot)
        values["position_id"] = position["id"]
        values["application_id"] = (await create_application(user, position))["id"]
    if is_needed("member_id"):
        values["member_id"] = (await add_member(app, shoot)).id
    if is_needed("token"):
        values["token"] = (await create_invite(owner, shoot))["token"]
    if is_needed("document_id"):
        values["document_id"] = (await create_document(owner, shoot, encode_image()))["id"]
    return values


@pytest.fixture
def request_route(owner, clients, placeholders):
    """Return a function that calls a Route as a role and returns the status code."""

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
