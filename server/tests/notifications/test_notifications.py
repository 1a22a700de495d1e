import asyncio

import pytest

from crewlight.tasks.outbox import drain_outbox
from tests.support.notifications import list_notifications
from tests.support.realtime import open_socket, receive_until
from tests.support.shoots import create_shoot


async def trigger_notification(owner):
    shoot = await create_shoot(owner)
    await owner.post(f"/shoots/{shoot['id']}/wrap")


async def get_unread_count(user):
    return (await user.get("/users/me/unread-count")).json()["unread_count"]


@pytest.fixture
async def notification(owner):
    await trigger_notification(owner)
    return (await list_notifications(owner, "shoot"))[0]


async def test_text_follows_accept_language(owner, notification):
    response = await owner.get(
        f"/notifications/{notification['id']}", headers={"Accept-Language": "fr"}
    )

    assert response.json()["title"] == "Clap de fin pour The Last Keeper"


async def test_marking_one_read_leaves_others_unread(owner, notification):
    await trigger_notification(owner)

    await owner.post(f"/notifications/{notification['id']}/read")

    assert await get_unread_count(owner) == 1


async def test_marking_all_read_affects_only_caller(owner, user, notification):
    await trigger_notification(user)

    await owner.post("/notifications/read")

    assert (await get_unread_count(owner), await get_unread_count(user)) == (0, 1)


async def test_notification_of_another_user_is_not_found(user, notification):
    assert (await user.get(f"/notifications/{notification['id']}")).status_code == 404


async def test_disabled_type_creates_no_notification(owner):
    prefs = {"disabled_types": ["shoot"], "is_mail_enabled": True}
    await owner.put("/users/me/notification-prefs", json=prefs)

    await trigger_notification(owner)

    assert await list_notifications(owner, "shoot") == []


async def test_push_reaches_open_socket(socket_url, owner, notification, job_context):
    async with open_socket(socket_url, owner) as socket:
        await drain_outbox(job_context)

        messages = await receive_until(socket, "push.received")

    assert messages[-1]["notification_id"] == notification["id"]


async def test_app_link_page_links_to_requested_screen(client):
    assert (
        'shoot/1?tab=crew"'
        in (await client.get("/open", params={"path": "/shoot/1?tab=crew"})).text
    )


async def test_concurrent_first_saves_of_preferences_succeed(user):
    prefs = {"disabled_types": ["match"], "is_mail_enabled": True}

    responses = await asyncio.gather(
        *(user.put("/users/me/notification-prefs", json=prefs) for _ in range(3))
    )

    assert [response.status_code for response in responses] == [200] * 3
