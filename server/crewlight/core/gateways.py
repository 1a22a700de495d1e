"""Interfaces to the outside. The worker's entry point supplies the implementations."""

from dataclasses import dataclass
from typing import Protocol
from uuid import UUID

from crewlight.core.outbox import Mail


@dataclass(frozen=True)
class PushPayload:
    notification_id: UUID
    title: str
    body: str


class Mailer(Protocol):
    async def send_mail(self, mail: Mail) -> None: ...


class PushGateway(Protocol):
    async def register(self, token: str) -> None:
        """Record a device token, for a gateway that addresses devices by token."""

    async def send(self, user_id: UUID, payload: PushPayload) -> None: ...


@dataclass(frozen=True)
class Gateways:
    mailer: Mailer
    push_gateway: PushGateway
