from uuid import UUID

from crewlight.adapters.socket_push_gateway import SocketPushGateway
from crewlight.core.database import SessionFactory
from crewlight.core.gateways import Gateways, PushPayload
from crewlight.core.outbox import Mail
from crewlight.core.templates import render_template


class ConsoleMailer:
    async def send_mail(self, mail: Mail) -> None:
        print(f"Mail to {mail.recipient}\n{render_template('mail.txt', mail=mail)}\n", flush=True)


class RecordingMailer:
    def __init__(self) -> None:
        self.mails: list[Mail] = []

    async def send_mail(self, mail: Mail) -> None:
        self.mails.append(mail)


class LoggingPushGateway(SocketPushGateway):
    async def send(self, user_id: UUID, payload: PushPayload) -> None:
        print(f"Push to {user_id}: {payload.title} ({payload.body})", flush=True)
        await super().send(user_id, payload)


def create_dev_gateways(session_factory: SessionFactory) -> Gateways:
    return Gateways(ConsoleMailer(), LoggingPushGateway(session_factory))
