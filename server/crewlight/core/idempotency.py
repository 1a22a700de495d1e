from uuid import UUID, uuid4

from pydantic import Field
from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from crewlight.core.errors import ConflictError
from crewlight.core.schemas import Schema


class IdempotentCreate(Schema):
    id: UUID = Field(default_factory=uuid4, description="Set it to make a retry idempotent.")


async def is_retried_create(
    session: AsyncSession,
    id_column: InstrumentedAttribute[UUID],
    row_id: UUID,
    *,
    ownership: ColumnElement[bool],
) -> bool:
    """Return whether an earlier request already created the row with client-chosen `row_id`.

    Raises ConflictError if that row exists but does not satisfy `ownership`.
    """
    # The lock makes a retry wait for the commit of a first request that is still running.
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(str(row_id), 0))))
    is_owned = await session.scalar(select(ownership.is_(True)).where(id_column == row_id))
    if is_owned is False:
        raise ConflictError
    return is_owned is True
