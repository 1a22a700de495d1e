import asyncio
import re
import sys

from httpx import AsyncClient

from dev.api_client import PASSWORD
from tests.support.invites import create_invite
from tests.support.schedule import create_entry

STARTUP_TIMEOUT_SECONDS = 120


async def read_base_url(server):
    output = await asyncio.wait_for(server.stdout.readuntil(b"to quit"), STARTUP_TIMEOUT_SECONDS)
    return re.search(r"http://\S+", output.decode())[0]


async def test_production_api_logs_no_secret(owner, shoot):
    token = (await create_invite(owner, shoot))["token"]
    await create_entry(owner, shoot)
    calendar_link = await owner.post(f"/shoots/{shoot['id']}/schedule/calendar-links")
    calendar_token = calendar_link.json()["url"].rpartition("/")[2]
    command = ["uvicorn", "crewlight.main:app", "--port=0"]
    server = await asyncio.create_subprocess_exec(
        sys.executable,
        "-m",
        *command,
        stdout=asyncio.subprocess.PIPE,
        stderr=asyncio.subprocess.STDOUT,
    )
    try:
        async with AsyncClient(base_url=await read_base_url(server), trust_env=False) as client:
            await client.get(f"/invite/{token}")
            await client.get(f"/call/{token}/digest")
            await client.get(f"/calendars/{calendar_token}")
            await client.get("/open", params={"path": f"/invite/{token}"})
            await client.post(f"/invites/{token}/join", headers=owner.headers)
            await client.post("/auth/login", json={"email": owner.email, "password": PASSWORD})
            await client.get(f"/shoots/{shoot['id']}/members", headers=owner.headers)
    finally:
        server.terminate()
        log = (await server.communicate())[0].decode()

    assert f"GET /shoots/{shoot['id']}/members" in log
    secrets = [token, calendar_token, owner.access_token, PASSWORD]
    assert [secret for secret in secrets if secret in log] == []
