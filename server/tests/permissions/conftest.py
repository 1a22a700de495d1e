import pytest

from tests.support.crew import delete_member
from tests.support.documents import create_document
from tests.support.files import PDF_CONTENT, encode_image, upload_file
from tests.support.invites import create_invite
from tests.support.positions import create_application, create_position
from tests.support.schedule import create_entry
from tests.support.shoots import add_member
from tests.support.users import create_user


@pytest.fixture
def get_client(app, shoot, owner, client):
    """Return a function that gives the client of a role, and creates it on first use."""
    clients = {"owner": owner, "signed_out": client}

    async def create_client(role):
        if role == "non_member":
            return await create_user(app)
        member = await add_member(app, shoot, is_editor=role != "member")
        if role == "removed_member":
            (await delete_member(owner, shoot, member)).raise_for_status()
        return member

    async def get_or_create_client(role):
        if role not in clients:
            clients[role] = await create_client(role)
        return clients[role]

    return get_or_create_client


@pytest.fixture
def route():
    """None for a test of all routes. A test of one route overrides it with a parameter."""


@pytest.fixture
async def placeholders(app, shoot, owner, route):
    """The values of the placeholders. A resource is created only if `route` refers to it."""

    def is_needed(*names):
        return route is None or any(name in f"{route.path} {route.body}" for name in names)

    values = {
        "shoot_id": shoot["id"],
        "date": shoot["start_date"],
        "end_date": shoot["end_date"],
    }
    if is_needed("entry_id", "date", "schedule", "calls"):
        values["entry_id"] = (await create_entry(owner, shoot, location=None))["id"]
    if is_needed("invitee_id"):
        values["invitee_id"] = (await create_user(app)).id
    if is_needed("position_id", "application_id"):
        position, applicant = await create_position(owner, shoot), await create_user(app)
        values["position_id"] = position["id"]
        values["application_id"] = (await create_application(applicant, position))["id"]
    if is_needed("member_id"):
        values["member_id"] = (await add_member(app, shoot)).id
    if is_needed("token"):
        values["token"] = (await create_invite(owner, shoot))["token"]
    if is_needed("document_id"):
        values["document_id"] = (await create_document(owner, shoot, encode_image()))["id"]
    return values


@pytest.fixture
def request_route(owner, get_client, placeholders):
    """Return a function that calls a Route as a role and returns the status code."""

    async def send_request(route, role):
        client = await get_client(role)
        if route.body and "file_id" in route.body:
            uploader = owner if role == "signed_out" else client
            placeholders["file_id"] = (await upload_file(uploader, PDF_CONTENT, "document"))["id"]
        body = route.body and {
            name: value.format_map(placeholders) if isinstance(value, str) else value
            for name, value in route.body.items()
        }
        path = route.path.format_map(placeholders)
        return (await client.request(route.method, path, json=body)).status_code

    return send_request
