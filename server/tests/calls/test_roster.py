import pytest

from tests.support.calls import confirm_call, get_roster, send_call
from tests.support.shoots import add_member


async def list_statuses(owner, shoot):
    return [(item["id"], item["status"]) for item in (await get_roster(owner, shoot))["members"]]


async def test_roster_lists_unconfirmed_members_first(owner, shoot, member, general_call):
    await confirm_call(owner, shoot)

    assert await list_statuses(owner, shoot) == [
        (member.id, "unconfirmed"),
        (owner.id, "confirmed"),
    ]


async def test_roster_omits_members_without_a_call(owner, shoot, member, member_call):
    assert await list_statuses(owner, shoot) == [(member.id, "unconfirmed")]


async def test_roster_keeps_member_whose_call_was_cancelled(owner, shoot, member, member_call):
    await send_call(owner, shoot)
    await owner.delete(f"/schedule-entries/{member_call['id']}")
    await send_call(owner, shoot)

    assert await list_statuses(owner, shoot) == [(member.id, "cancelled")]


async def test_unverified_member_is_first_in_the_roster(app, owner, shoot, member, general_call):
    unverified_member = await add_member(app, shoot, display_name="Zoé", is_email_verified=False)

    first_item = (await get_roster(owner, shoot))["members"][0]

    assert (first_item["id"], first_item["is_reachable_by_mail"]) == (unverified_member.id, False)


@pytest.mark.parametrize(
    ("disabled_types", "is_mail_enabled", "is_reachable"),
    [([], False, False), (["call"], True, False), (["match"], True, True)],
)
async def test_roster_marks_member_who_disabled_call_mail(
    owner, shoot, member, member_call, disabled_types, is_mail_enabled, is_reachable
):
    prefs = {"disabled_types": disabled_types, "is_mail_enabled": is_mail_enabled}
    await member.put("/users/me/notification-prefs", json=prefs)

    [item] = (await get_roster(owner, shoot))["members"]

    assert item["is_reachable_by_mail"] is is_reachable
