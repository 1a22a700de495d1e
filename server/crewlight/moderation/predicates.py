from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, exists
from sqlalchemy.orm import aliased

from crewlight.auth.models import Account
from crewlight.moderation.models import Block

UserReference = UUID | SQLColumnExpression[UUID | None]


# An alias keeps the subquery from correlating with an Account of the enclosing statement.
_SuspendedAccount = aliased(Account)


def is_suspended(user_id: UserReference) -> ColumnElement[bool]:
    return exists().where(_SuspendedAccount.id == user_id, _SuspendedAccount.is_suspended)


def has_no_block(first_user: UserReference, second_user: UserReference) -> ColumnElement[bool]:
    """Build a predicate: neither user blocks the other."""
    return ~exists().where(
        Block.blocker_id == first_user, Block.blocked_id == second_user
    ) & ~exists().where(Block.blocker_id == second_user, Block.blocked_id == first_user)


def is_visible_to(
    viewer_id: UserReference, user_id: SQLColumnExpression[UUID]
) -> ColumnElement[bool]:
    """Build a predicate: the user is not suspended, and no block separates them from the viewer."""
    return ~is_suspended(user_id) & has_no_block(viewer_id, user_id)
