from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, exists
from sqlalchemy.orm import aliased

from crewlight.follows.models import Follow

# An alias keeps the subquery from correlating with a Follow of the enclosing statement.
_ViewerFollow = aliased(Follow)


def is_followed_by(viewer_id: UUID, user_id: SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    return exists().where(
        _ViewerFollow.follower_id == viewer_id, _ViewerFollow.followee_id == user_id
    )
