from uuid import UUID

from sqlalchemy import case, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.applications.models import Application, ApplicationStatus
from crewlight.applications.predicates import (
    is_application_visible,
    is_awaiting_decision,
    is_shoot_visible_to_applicant,
)
from crewlight.applications.schemas import (
    ApplicationSummary,
    MyApplication,
    PendingApplicationCount,
    ReceivedApplication,
)
from crewlight.auth.models import Account
from crewlight.core.pagination import Page, PageParams, fetch_page
from crewlight.cv.expressions import count_wrapped_shoots, has_worked_with
from crewlight.positions.models import Position
from crewlight.positions.schemas import PositionSummary
from crewlight.positions.service import get_position_shoot_id
from crewlight.shoots.models import Shoot
from crewlight.shoots.overlaps import select_overlapping_title
from crewlight.shoots.permissions import require_owner
from crewlight.shoots.schemas import build_shoot_summary
from crewlight.users.models import User
from crewlight.users.schemas import build_user_summary


def _build_my_application(
    application: Application, position: Position, shoot: Shoot, overlapping_title: str | None
) -> MyApplication:
    return MyApplication(
        **dict(ApplicationSummary.model_validate(application)),
        position=PositionSummary.model_validate(position),
        shoot=build_shoot_summary(shoot),
        overlapping_shoot_title=overlapping_title,
    )


async def list_my_applications(
    session: AsyncSession, user_id: UUID, params: PageParams
) -> Page[MyApplication]:
    statement = (
        select(Application, Position, Shoot, select_overlapping_title(user_id))
        .join_from(Application, Position)
        .join(Shoot)
        .where(
            Application.applicant_id == user_id,
            is_application_visible(),
            is_shoot_visible_to_applicant(),
        )
    )
    return await fetch_page(
        session,
        statement,
        params,
        sort_columns=[Application.created_at, Application.id],
        build_item=_build_my_application,
        is_descending=True,
    )


async def count_my_pending_applications(
    session: AsyncSession, user_id: UUID
) -> PendingApplicationCount:
    result = await session.execute(
        select(func.count())
        .join_from(Application, Position)
        .join(Shoot)
        .where(Application.applicant_id == user_id, is_awaiting_decision())
        .where(is_application_visible())
    )
    return PendingApplicationCount(pending_count=result.scalar_one())


def _build_received_application(
    application: Application,
    applicant: User,
    email: str,
    wrapped_shoot_count: int,
    has_worked_with_viewer: bool,
) -> ReceivedApplication:
    is_contact_visible = (
        application.is_contact_shared and application.status is not ApplicationStatus.WITHDRAWN
    )
    return ReceivedApplication(
        **dict(ApplicationSummary.model_validate(application)),
        applicant=build_user_summary(applicant),
        wrapped_shoot_count=wrapped_shoot_count,
        has_worked_with_viewer=has_worked_with_viewer,
        phone=applicant.phone if is_contact_visible else None,
        email=email if is_contact_visible else None,
    )


async def list_received_applications(
    session: AsyncSession, position_id: UUID, user_id: UUID, params: PageParams
) -> Page[ReceivedApplication]:
    """List applications awaiting a decision, then accepted ones, then the rest, oldest first."""
    await require_owner(session, await get_position_shoot_id(session, position_id), user_id)
    statement = (
        select(
            Application,
            User,
            Account.email,
            count_wrapped_shoots(User.id),
            has_worked_with(user_id, User.id),
        )
        .join_from(Application, Position)
        .join(Shoot)
        .join(User, User.id == Application.applicant_id)
        .join(Account, Account.id == User.id)
        .where(Position.id == position_id, is_application_visible())
    )
    status_rank = case(
        (is_awaiting_decision(), 0),
        (Application.status == ApplicationStatus.ACCEPTED, 1),
        else_=2,
    )
    return await fetch_page(
        session,
        statement,
        params,
        sort_columns=[status_rank, Application.created_at, Application.id],
        build_item=_build_received_application,
    )
