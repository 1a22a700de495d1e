import asyncio
import re
from datetime import datetime, timedelta

import pytest
from sqlalchemy.exc import IntegrityError

from crewlight.core.clock import get_current_time
from crewlight.core.settings import get_settings
from crewlight.invites.models import Invite
from tests.support.invites import create_invite, post_join
from tests.support.users import update_row


async def get_active_link(owner, shoot):
    return (await owner.get(f"/shoots/{shoot['id']}/invite")).raise_for_status().json()


async def test_link_is_public_url_with_token_of_32_characters(invite):
    assert re.fullmatch(r"[0-9a-f]{32}", invite["token"])
    assert invite["url"] == f"{get_settings().public_url}/invite/{invite['token']}"


async def test_link_is_valid_for_14_days(owner, shoot, time_machine):
    time_machine.move_to(get_current_time(), tick=False)

    invite = await create_invite(owner, shoot)

    assert datetime.fromisoformat(invite["expires_at"]) - get_current_time() == timedelta(days=14)


async def test_concurrent_creations_return_same_link(owner, shoot):
    invites = await asyncio.gather(*(create_invite(owner, shoot) for _ in range(3)))

    assert len({invite["token"] for invite in invites}) == 1


@pytest.mark.usefixtures("invite")
async def test_database_refuses_second_active_link(app, owner, shoot):
    with pytest.raises(IntegrityError, match="uq_invites_active"):
        async with app.state.session_factory.begin() as session:
            session.add(Invite(shoot_id=shoot["id"], created_by=owner.id))


async def test_shoot_has_no_active_link_after_revocation(owner, shoot, invite):
    await owner.delete(f"/invites/{invite['token']}")

    assert await get_active_link(owner, shoot) is None


async def test_revoked_link_is_replaced_by_new_token(owner, shoot, invite):
    await owner.delete(f"/invites/{invite['token']}")

    assert (await create_invite(owner, shoot))["token"] != invite["token"]


async def test_expired_link_is_replaced_by_new_token(app, owner, shoot, invite):
    await update_row(app, Invite, invite["id"], expires_at=get_current_time())

    assert (await create_invite(owner, shoot))["token"] != invite["token"]


async def test_use_count_counts_successful_joins(owner, shoot, invite, user, member):
    await post_join(user, invite)
    await post_join(member, invite)

    assert (await get_active_link(owner, shoot))["use_count"] == 1


@pytest.mark.parametrize(
    ("transition", "expected_code"), [("wrap", "shoot_wrapped"), ("archive", "shoot_archived")]
)
async def test_inactive_shoot_refuses_new_link(owner, shoot, transition, expected_code):
    await owner.post(f"/shoots/{shoot['id']}/{transition}")

    response = await owner.post("/invites", json={"shoot_id": shoot["id"]})

    assert response.json()["code"] == expected_code
