from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, exists
from sqlalchemy.orm import aliased

from crewlight.follows.models import Follow
from crewlight.moderation.predicates import UserReference, has_no_block, is_suspended

# An alias keeps the subquery from correlating with a Follow of the enclosing statement.
_ViewerFollow = aliased(Follow)


def is_visible_to(
    viewer_id: UserReference, user_id: SQLColumnExpression[UUID]
) -> ColumnElement[bool]:
    """Build a predicate: the user is not suspended, and no block separates them from the viewer."""
    return ~is_suspended(user_id) & has_no_block(viewer_id, user_id)


def is_followed_by(viewer_id: UUID, user_id: SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    return exists().where(
        _ViewerFollow.follower_id == viewer_id, _ViewerFollow.followee_id == user_id
    )
