from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.core.errors import NotFoundError
from crewlight.core.idempotency import is_retried_create
from crewlight.core.queries import enforce_row_limit, require_scalar
from crewlight.core.schemas import apply_changes
from crewlight.profiles.errors import ProjectLimitError
from crewlight.profiles.models import ManualProject
from crewlight.profiles.schemas import (
    MAX_PROJECTS_PER_USER,
    ManualProjectCreate,
    ManualProjectUpdate,
)
from crewlight.users.service import lock_user


def count_projects(user_id: UUID | SQLColumnExpression[UUID]) -> ColumnElement[int]:
    return select(func.count()).where(ManualProject.user_id == user_id).scalar_subquery()


async def list_projects(session: AsyncSession, user_id: UUID) -> list[ManualProject]:
    statement = (
        select(ManualProject)
        .filter_by(user_id=user_id)
        .order_by(ManualProject.year.desc(), ManualProject.title, ManualProject.id)
    )
    return list(await session.scalars(statement))


async def _lock_own_project(
    session: AsyncSession, project_id: UUID, user_id: UUID
) -> ManualProject:
    statement = select(ManualProject).filter_by(id=project_id, user_id=user_id).with_for_update()
    return await require_scalar(session, statement, NotFoundError)


async def create_project(
    session: AsyncSession, user_id: UUID, values: ManualProjectCreate
) -> ManualProject:
    ownership = ManualProject.user_id == user_id
    if await is_retried_create(session, ManualProject.id, values.id, ownership=ownership):
        # The user can correct the form between a lost response and the retry.
        return await update_project(session, values.id, user_id, values)
    await lock_user(session, user_id)
    await enforce_row_limit(session, ownership, MAX_PROJECTS_PER_USER, ProjectLimitError)
    project = ManualProject(user_id=user_id, **values.model_dump())
    session.add(project)
    return project


async def update_project(
    session: AsyncSession,
    project_id: UUID,
    user_id: UUID,
    changes: ManualProjectCreate | ManualProjectUpdate,
) -> ManualProject:
    project = await _lock_own_project(session, project_id, user_id)
    apply_changes(project, changes)
    return project


async def delete_project(session: AsyncSession, project_id: UUID, user_id: UUID) -> None:
    await session.delete(await _lock_own_project(session, project_id, user_id))
