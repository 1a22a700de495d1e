import asyncio
from email import message_from_bytes, policy
from types import SimpleNamespace

import pytest
from aiosmtpd.smtp import SMTP


@pytest.fixture
async def smtp_server():
    """A local SMTP server with its `url` and a queue of received `messages`.

    It refuses the recipient <code>@refused.example.org with that reply code.
    """
    messages = asyncio.Queue()

    async def receive_mail(_server, _session, envelope):
        messages.put_nowait(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"

    async def check_recipient(_server, _session, envelope, address, _options):
        if address.endswith("@refused.example.org"):
            return f"{address.partition('@')[0]} Refused"
        envelope.rcpt_tos.append(address)
        return "250 OK"

    handler = SimpleNamespace(handle_DATA=receive_mail, handle_RCPT=check_recipient)
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(handler, hostname="localhost"),
        "127.0.0.1",
        0,
    )
    port = server.sockets[0].getsockname()[1]
    async with server:
        yield SimpleNamespace(url=f"smtp://127.0.0.1:{port}?starttls=false", messages=messages)
