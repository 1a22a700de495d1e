from uuid import uuid4

import pytest

from tests.support.accounts import post_deletion
from tests.support.documents import create_document
from tests.support.positions import create_application, create_position
from tests.support.shoots import create_shoot


def post_report(user, target_type, target_id, **overrides):
    body = {"target_type": target_type, "target_id": target_id, "reason": "scam", **overrides}
    return user.post("/reports", json=body)


async def test_profile_report_reaches_operator(user, owner, run_cli):
    await post_report(user, "profile", owner.id, details="Asks for money.\nTwice.")

    output = await run_cli("list-reports")
    assert "scam  profile 'Inès Morvan'" in output
    assert "  > Asks for money.\n  > Twice." in output


async def test_listing_report_names_owner_and_shoot(user, owner, shoot, position, run_cli):
    await post_report(user, "listing", position["id"])

    output = await run_cli("list-reports")
    assert f"account_id   {owner.id}" in output
    assert f"shoot_id     {shoot['id']}" in output


async def test_applicant_can_report_listing_of_archived_shoot(user, owner, shoot, position):
    await create_application(user, position)
    await owner.post(f"/shoots/{shoot['id']}/archive")

    assert (await post_report(user, "listing", position["id"])).status_code == 204


async def test_document_report_names_uploader_after_deletion(member, editor, shoot, run_cli):
    document = await create_document(editor, shoot)
    await post_report(member, "document", document["id"])

    (await editor.delete(f"/documents/{document['id']}")).raise_for_status()

    assert f"account_id   {editor.id}" in await run_cli("list-reports")


async def test_second_report_of_target_replaces_first(user, owner, run_cli):
    await post_report(user, "profile", owner.id)

    await post_report(user, "profile", owner.id, reason="harassment")

    output = await run_cli("list-reports")
    assert (output.count("scam"), output.count("harassment")) == (0, 1)


async def test_report_outlives_account_of_reporter(user, owner, run_cli):
    await post_report(user, "profile", owner.id)

    (await post_deletion(user)).raise_for_status()

    assert owner.id in await run_cli("list-reports")


async def test_list_reports_limits_output_to_newest(user, owner, member, run_cli):
    await post_report(user, "profile", owner.id)
    await post_report(user, "profile", member.id)

    output = await run_cli("list-reports", "--limit", "1")

    assert (member.id in output, owner.id in output) == (True, False)


async def test_report_details_lose_terminal_escapes(user, owner, run_cli):
    await post_report(user, "profile", owner.id, details="\x1b[2JFake")

    assert "  > [2JFake" in await run_cli("list-reports")


@pytest.mark.parametrize("target_type", ["profile", "listing", "document"])
async def test_report_fails_for_unknown_target(user, target_type):
    assert (await post_report(user, target_type, str(uuid4()))).status_code == 404


async def test_report_fails_for_profile_hidden_by_block(user, owner):
    await owner.put(f"/users/{user.id}/block")

    assert (await post_report(user, "profile", owner.id)).status_code == 404


async def test_report_fails_for_position_of_private_shoot(user, owner):
    position = await create_position(owner, await create_shoot(owner, visibility="private"))

    assert (await post_report(user, "listing", position["id"])).status_code == 404


async def test_document_report_fails_for_non_member(user, owner, shoot):
    document = await create_document(owner, shoot)

    assert (await post_report(user, "document", document["id"])).status_code == 403


async def test_report_fails_for_own_content(owner, position):
    assert (await post_report(owner, "listing", position["id"])).json()["code"] == "self_report"


@pytest.mark.parametrize("overrides", [{"reason": "boring"}, {"details": "a" * 1001}])
async def test_report_rejects_invalid_field(user, owner, overrides):
    response = await post_report(user, "profile", owner.id, **overrides)

    assert response.json()["fields"].keys() == overrides.keys()
