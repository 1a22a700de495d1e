from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.applications.errors import (
    ApplicantRequiredError,
    ApplicationAnsweredError,
    ApplicationNotFoundError,
    ApplicationWithdrawnError,
    DuplicateApplicationError,
    OwnPositionError,
)
from crewlight.applications.models import Application, ApplicationStatus
from crewlight.applications.notifications import (
    notify_decision,
    notify_owner,
    notify_position_ended,
    publish_application_change,
)
from crewlight.applications.predicates import is_application_visible
from crewlight.applications.schemas import ApplicationCreate
from crewlight.core.idempotency import is_retried_create
from crewlight.core.queries import require_scalar
from crewlight.core.schemas import apply_changes
from crewlight.moderation.predicates import has_no_block
from crewlight.positions.errors import PositionNotOpenError
from crewlight.positions.models import Position, PositionStatus
from crewlight.positions.predicates import is_listed
from crewlight.positions.service import (
    decrement_filled_count,
    get_position_shoot_id,
    increment_filled_count,
)
from crewlight.shoots.memberships import add_membership, find_membership
from crewlight.shoots.models import Shoot
from crewlight.shoots.permissions import lock_shoot, require_owner, require_viewer


async def create_application(
    session: AsyncSession, user_id: UUID, values: ApplicationCreate
) -> Application:
    shoot = await lock_shoot(session, await get_position_shoot_id(session, values.position_id))
    await require_viewer(session, shoot.id, user_id)
    if shoot.owner_id == user_id:
        raise OwnPositionError
    is_duplicate = (Application.applicant_id == user_id) & (
        Application.position_id == values.position_id
    )
    if await is_retried_create(session, Application.id, values.id, ownership=is_duplicate):
        application = await session.get_one(Application, values.id)
        # The user can edit the form between a lost response and the retry.
        if application.status is ApplicationStatus.PENDING:
            apply_changes(application, values)
        return application
    if await session.scalar(select(exists().where(is_duplicate))):
        raise DuplicateApplicationError
    statement = (
        select(Position)
        .join(Shoot)
        .where(
            Position.id == values.position_id, is_listed(), has_no_block(user_id, Shoot.owner_id)
        )
    )
    position = await require_scalar(session, statement, PositionNotOpenError)
    application = Application(applicant_id=user_id, **values.model_dump())
    session.add(application)
    await session.flush()
    await notify_owner(session, shoot, position, application)
    return application


async def get_application_shoot_id(session: AsyncSession, application_id: UUID) -> UUID:
    statement = select(Position.shoot_id).join(Application).where(Application.id == application_id)
    return await require_scalar(session, statement, ApplicationNotFoundError)


async def _require_pending_application(
    session: AsyncSession, application_id: UUID
) -> tuple[Application, Position]:
    result = await session.execute(
        select(Application, Position)
        .join_from(Application, Position)
        .join(Shoot)
        .where(Application.id == application_id, is_application_visible())
    )
    row = result.one_or_none()
    if row is None:
        raise ApplicationNotFoundError
    application, position = row
    if application.status is ApplicationStatus.WITHDRAWN:
        raise ApplicationWithdrawnError
    if application.status is not ApplicationStatus.PENDING:
        raise ApplicationAnsweredError
    return application, position


async def accept_application(
    session: AsyncSession, shoot: Shoot, application_id: UUID
) -> Application:
    """Accept an application to `shoot`, whose lock the caller holds."""
    application, position = await _require_pending_application(session, application_id)
    await increment_filled_count(session, position)
    application.status = ApplicationStatus.ACCEPTED
    if await find_membership(session, shoot.id, application.applicant_id) is None:
        await add_membership(session, shoot.id, application.applicant_id, role=position.trade)
    await notify_decision(session, shoot, position, application)
    if position.status is PositionStatus.FILLED:
        await notify_position_ended(session, shoot, position)
    return application


async def reject_application(
    session: AsyncSession, application_id: UUID, user_id: UUID
) -> Application:
    shoot_id = await get_application_shoot_id(session, application_id)
    shoot = await require_owner(session, shoot_id, user_id, for_update=True)
    application, position = await _require_pending_application(session, application_id)
    application.status = ApplicationStatus.REJECTED
    await notify_decision(session, shoot, position, application)
    return application


async def withdraw_application(
    session: AsyncSession, application_id: UUID, user_id: UUID
) -> Application:
    shoot = await lock_shoot(session, await get_application_shoot_id(session, application_id))
    applicant_id = await session.scalar(
        select(Application.applicant_id).where(Application.id == application_id)
    )
    if applicant_id != user_id:
        raise ApplicantRequiredError
    application, position = await _require_pending_application(session, application_id)
    application.status = ApplicationStatus.WITHDRAWN
    await notify_owner(session, shoot, position, application)
    return application


async def release_positions(
    session: AsyncSession, shoot: Shoot, user_id: UUID, new_status: ApplicationStatus
) -> None:
    """Set the user's accepted applications on `shoot` to `new_status`, and lower filled_count.

    A filled position reopens. A closed one, as all are after a wrap or archive, stays closed.
    The caller holds the shoot's lock, and calls sync_listings afterwards.
    """
    result = await session.execute(
        select(Application, Position)
        .join_from(Application, Position)
        .where(
            Position.shoot_id == shoot.id,
            Application.applicant_id == user_id,
            Application.status == ApplicationStatus.ACCEPTED,
        )
    )
    for application, position in result.all():
        application.status = new_status
        await decrement_filled_count(session, position)
    await publish_application_change(session, shoot, [user_id])
