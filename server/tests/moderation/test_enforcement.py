import asyncio
import sys
from uuid import uuid4

import pytest

from crewlight.cli import main
from tests.support.accounts import post_login


async def list_listing_ids(user):
    return [item["id"] for item in (await user.get("/listings")).json()["items"]]


async def test_suspension_ends_sessions(owner, run_cli):
    await run_cli("suspend-account", owner.id)

    assert (await owner.get("/users/me")).status_code == 401


async def test_suspension_refuses_login(client, owner, run_cli):
    await run_cli("suspend-account", owner.id)

    assert (await post_login(client, owner.email)).json()["code"] == "account_suspended"


async def test_suspension_removes_listings(user, owner, position, run_cli):
    await run_cli("suspend-account", owner.id)

    assert await list_listing_ids(user) == []


async def test_unsuspension_restores_login(client, owner, run_cli):
    await run_cli("suspend-account", owner.id)

    await run_cli("unsuspend-account", owner.id)

    assert (await post_login(client, owner.email)).status_code == 200


async def test_unsuspension_restores_listings(user, owner, position, run_cli):
    await run_cli("suspend-account", owner.id)

    await run_cli("unsuspend-account", owner.id)

    assert await list_listing_ids(user) == [position["id"]]


async def test_unsuspension_does_not_undo_hide_shoot(user, owner, shoot, position, run_cli):
    await run_cli("hide-shoot", shoot["id"])
    await run_cli("suspend-account", owner.id)

    await run_cli("unsuspend-account", owner.id)

    assert await list_listing_ids(user) == []


async def test_hide_shoot_removes_listings(user, shoot, position, run_cli):
    await run_cli("hide-shoot", shoot["id"])

    assert await list_listing_ids(user) == []


async def test_hidden_shoot_is_visible_to_members_only(user, member, shoot, run_cli):
    await run_cli("hide-shoot", shoot["id"])

    assert (await user.get(f"/shoots/{shoot['id']}")).status_code == 404
    assert (await member.get(f"/shoots/{shoot['id']}")).status_code == 200


async def test_unhide_shoot_restores_listings(user, shoot, position, run_cli):
    await run_cli("hide-shoot", shoot["id"])

    await run_cli("unhide-shoot", shoot["id"])

    assert await list_listing_ids(user) == [position["id"]]


async def test_unhide_shoot_does_not_undo_suspension(user, owner, shoot, position, run_cli):
    await run_cli("suspend-account", owner.id)

    output = await run_cli("unhide-shoot", shoot["id"])

    assert "stays hidden" in output
    assert await list_listing_ids(user) == []


@pytest.mark.parametrize(
    ("command", "expected_error"),
    [("suspend-account", "account_not_found"), ("hide-shoot", "shoot_not_found")],
)
async def test_command_exits_with_error_for_unknown_id(app, command, expected_error):
    process = await asyncio.create_subprocess_exec(
        sys.executable, "-m", "crewlight.cli", command, str(uuid4()), stderr=asyncio.subprocess.PIPE
    )
    _, error_output = await process.communicate()

    assert (process.returncode, error_output.decode()) == (1, f"error: {expected_error}\n")


@pytest.mark.parametrize("arguments", [[], ["hide-shoot", "12"], ["list-reports", "--limit", "-1"]])
def test_command_prints_usage_for_invalid_arguments(arguments, capsys):
    with pytest.raises(SystemExit):
        main(arguments)

    assert capsys.readouterr().err.startswith("usage:")
