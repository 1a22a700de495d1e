"""The notifications, mail and realtime events that follow a change to an application."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.applications.models import Application, ApplicationStatus
from crewlight.applications.predicates import is_application_visible
from crewlight.core.events import EventType, publish_user_event
from crewlight.core.i18n import LocalizedText
from crewlight.core.links import MY_APPLICATIONS_PATH, build_shoot_path
from crewlight.notifications.delivery import (
    NotificationContent,
    notify_and_mail_users,
    notify_users,
)
from crewlight.notifications.models import NotificationType
from crewlight.positions.models import Position, PositionStatus
from crewlight.shoots.memberships import list_owner_ids
from crewlight.shoots.models import Shoot
from crewlight.users.models import User

OWNER_TITLES = {
    ApplicationStatus.PENDING: LocalizedText(en="{name} applied", fr="{name} a postulé"),
    ApplicationStatus.WITHDRAWN: LocalizedText(
        en="{name} withdrew their application", fr="{name} a retiré sa candidature"
    ),
}
OWNER_BODY = LocalizedText(en="{position} · {shoot}", fr="{position} · {shoot}")
DECISION_TITLES = {
    ApplicationStatus.ACCEPTED: LocalizedText(
        en="You're on the crew of {shoot}", fr="Vous rejoignez le tournage {shoot}"
    ),
    ApplicationStatus.REJECTED: LocalizedText(
        en="Not selected for {shoot}", fr="Candidature non retenue pour {shoot}"
    ),
}
DECISION_BODIES = {
    ApplicationStatus.ACCEPTED: LocalizedText(
        en="Your application for {position} was accepted.",
        fr="Votre candidature «\u00a0{position}\u00a0» est acceptée.",
    ),
    ApplicationStatus.REJECTED: LocalizedText(
        en="Your application for {position} wasn't successful this time.",
        fr="Votre candidature «\u00a0{position}\u00a0» n’a pas abouti cette fois.",
    ),
}
POSITION_ENDED_TITLES = {
    PositionStatus.FILLED: LocalizedText(
        en="Position filled: {position}", fr="Poste pourvu\u00a0: {position}"
    ),
    PositionStatus.CLOSED: LocalizedText(
        en="Position closed: {position}", fr="Poste fermé\u00a0: {position}"
    ),
}
POSITION_ENDED_BODY = LocalizedText(
    en="{shoot} is no longer hiring for this position.",
    fr="{shoot} ne recrute plus pour ce poste.",
)
HIRING_ENDED_TITLE = LocalizedText(en="{shoot} is no longer hiring", fr="{shoot} ne recrute plus")
HIRING_ENDED_BODY = LocalizedText(
    en="The position you applied for is closed.",
    fr="Le poste auquel vous avez postulé est fermé.",
)


async def publish_application_change(
    session: AsyncSession, shoot: Shoot, applicant_ids: Sequence[UUID]
) -> None:
    user_ids = [*applicant_ids, *list_owner_ids(shoot)]
    await publish_user_event(session, EventType.APPLICATIONS_CHANGED, user_ids, shoot.id)


async def notify_owner(
    session: AsyncSession, shoot: Shoot, position: Position, application: Application
) -> None:
    """Report a new or withdrawn `application` to the shoot's owner."""
    applicant = await session.get_one(User, application.applicant_id)
    content = NotificationContent(
        type=NotificationType.APPLICATION,
        title=OWNER_TITLES[application.status].format(name=applicant.display_name),
        body=OWNER_BODY.format(position=position.title, shoot=shoot.title),
        target_id=application.id,
        target_path=build_shoot_path(shoot.id, "positions"),
        actor_id=applicant.id,
    )
    await notify_users(session, list_owner_ids(shoot), content)
    await publish_application_change(session, shoot, [applicant.id])


async def _notify_applicants(
    session: AsyncSession, shoot: Shoot, applicant_ids: Sequence[UUID], content: NotificationContent
) -> None:
    await notify_and_mail_users(session, applicant_ids, content)
    await publish_application_change(session, shoot, applicant_ids)


async def notify_decision(
    session: AsyncSession, shoot: Shoot, position: Position, application: Application
) -> None:
    is_accepted = application.status is ApplicationStatus.ACCEPTED
    content = NotificationContent(
        type=NotificationType.APPLICATION,
        title=DECISION_TITLES[application.status].format(shoot=shoot.title),
        body=DECISION_BODIES[application.status].format(position=position.title),
        target_id=application.id,
        target_path=build_shoot_path(shoot.id) if is_accepted else MY_APPLICATIONS_PATH,
    )
    await _notify_applicants(session, shoot, [application.applicant_id], content)


async def _list_pending_applicant_ids(
    session: AsyncSession, *position_filters: ColumnElement[bool]
) -> Sequence[UUID]:
    applicant_ids = await session.scalars(
        select(Application.applicant_id)
        .distinct()
        .join(Position)
        .join(Shoot)
        .where(Application.status == ApplicationStatus.PENDING, is_application_visible())
        .where(*position_filters)
    )
    return applicant_ids.all()


async def notify_position_ended(session: AsyncSession, shoot: Shoot, position: Position) -> None:
    """Report to its pending applicants that `position` has just become filled or closed."""
    content = NotificationContent(
        type=NotificationType.APPLICATION,
        title=POSITION_ENDED_TITLES[position.status].format(position=position.title),
        body=POSITION_ENDED_BODY.format(shoot=shoot.title),
        target_id=position.id,
        target_path=MY_APPLICATIONS_PATH,
    )
    applicant_ids = await _list_pending_applicant_ids(session, Position.id == position.id)
    await _notify_applicants(session, shoot, applicant_ids, content)


async def notify_hiring_ended(session: AsyncSession, shoot: Shoot) -> None:
    """Notify, once each, the pending applicants to open positions. Call it before closing them."""
    content = NotificationContent(
        type=NotificationType.APPLICATION,
        title=HIRING_ENDED_TITLE.format(shoot=shoot.title),
        body=HIRING_ENDED_BODY,
        target_id=shoot.id,
        target_path=MY_APPLICATIONS_PATH,
    )
    applicant_ids = await _list_pending_applicant_ids(
        session, Position.shoot_id == shoot.id, Position.status == PositionStatus.OPEN
    )
    await _notify_applicants(session, shoot, applicant_ids, content)
