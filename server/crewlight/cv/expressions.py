from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, exists, func, select
from sqlalchemy.orm import aliased

from crewlight.cv.models import CvEntry

_ViewerEntry = aliased(CvEntry)


def count_wrapped_shoots(user_id: UUID | SQLColumnExpression[UUID]) -> ColumnElement[int]:
    return (
        select(func.count()).where(CvEntry.user_id == user_id, ~CvEntry.is_hidden).scalar_subquery()
    )


def has_worked_with(
    viewer_id: UUID, user_id: UUID | SQLColumnExpression[UUID]
) -> ColumnElement[bool]:
    return exists().where(
        CvEntry.user_id == user_id,
        CvEntry.user_id != viewer_id,
        _ViewerEntry.user_id == viewer_id,
        _ViewerEntry.shoot_id == CvEntry.shoot_id,
    )
