import asyncio
from uuid import UUID

from crewlight.invites.joining import join_shoot
from crewlight.invites.links import revoke_invite
from crewlight.invites.models import Invite
from crewlight.invites.schemas import InviteAcceptance
from tests.support.database import start_blocked_request
from tests.support.invites import create_invite, post_join
from tests.support.users import create_user


async def test_join_that_waits_for_revocation_is_refused(app, owner, invite, user):
    async with app.state.session_factory.begin() as session:
        await revoke_invite(session, invite["token"], UUID(owner.id))
        join_task = await start_blocked_request(app, post_join(user, invite))

    assert (await join_task).json()["code"] == "invalid_invite"


async def test_revocation_that_waits_for_join_keeps_both_writes(app, owner, invite, user):
    async with app.state.session_factory.begin() as session:
        await join_shoot(session, invite["token"], UUID(user.id), InviteAcceptance())
        task = await start_blocked_request(app, owner.delete(f"/invites/{invite['token']}"))
    await task

    async with app.state.session_factory() as session:
        stored_invite = await session.get_one(Invite, invite["id"])
    assert (stored_invite.is_revoked, stored_invite.use_count) == (True, 1)


async def test_concurrent_joins_of_one_user_succeed_once(invite, user):
    responses = await asyncio.gather(*(post_join(user, invite) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [200, 409, 409]


async def test_concurrent_joins_of_several_users_are_all_counted(app, owner, shoot, invite):
    users = [await create_user(app) for _ in range(5)]

    await asyncio.gather(*(post_join(user, invite) for user in users))

    assert (await create_invite(owner, shoot))["use_count"] == 5
