"""Position reads. They count applications, so they sit in the layer above positions."""

from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.applications.models import Application, ApplicationStatus
from crewlight.applications.predicates import is_application_visible
from crewlight.core.pagination import Page, PageParams, fetch_page
from crewlight.positions.models import Position
from crewlight.positions.predicates import is_listed
from crewlight.positions.schemas import PositionSummary, ShootPosition
from crewlight.shoots.models import Shoot
from crewlight.shoots.permissions import require_viewer
from crewlight.shoots.schemas import ViewerRole


def _select_positions(user_id: UUID) -> Select[Position, int]:
    pending_application_count = select(func.count()).where(
        Shoot.owner_id == user_id,
        Application.position_id == Position.id,
        Application.status == ApplicationStatus.PENDING,
        is_application_visible(user_id),
    )
    return select(Position, pending_application_count.scalar_subquery()).join_from(Position, Shoot)


def _build_shoot_position(position: Position, pending_application_count: int) -> ShootPosition:
    return ShootPosition(
        **dict(PositionSummary.model_validate(position)),
        description=position.description,
        available_from=position.available_from,
        headcount=position.headcount,
        filled_count=position.filled_count,
        pending_application_count=pending_application_count,
        created_at=position.created_at,
    )


async def get_owned_position(
    session: AsyncSession, position_id: UUID, owner_id: UUID
) -> ShootPosition:
    result = await session.execute(
        _select_positions(owner_id).where(Position.id == position_id, Shoot.owner_id == owner_id)
    )
    return _build_shoot_position(*result.one())


async def list_shoot_positions(
    session: AsyncSession, shoot_id: UUID, user_id: UUID, params: PageParams
) -> Page[ShootPosition]:
    """List positions in creation order: all of them for a member, the listed ones for a visitor."""
    access = await require_viewer(session, shoot_id, user_id)
    statement = _select_positions(user_id).where(Position.shoot_id == shoot_id)
    if access.viewer_role is ViewerRole.VISITOR:
        statement = statement.where(is_listed())
    return await fetch_page(
        session,
        statement,
        params,
        sort_columns=[Position.created_at, Position.id],
        build_item=_build_shoot_position,
    )
