from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, exists

from crewlight.moderation.models import Block

UserReference = UUID | SQLColumnExpression[UUID | None]


def has_no_block(first_user: UserReference, second_user: UserReference) -> ColumnElement[bool]:
    """Build a predicate: neither user blocks the other."""
    return ~exists().where(
        Block.blocker_id == first_user, Block.blocked_id == second_user
    ) & ~exists().where(Block.blocker_id == second_user, Block.blocked_id == first_user)
