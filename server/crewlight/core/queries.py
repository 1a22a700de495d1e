"""Small statement runners that the domains share."""

from typing import TypeVar

from sqlalchemy import ColumnElement, Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.core.errors import ApiError

Value = TypeVar("Value")


async def require_scalar(
    session: AsyncSession, statement: Select[Value], error_class: type[ApiError]
) -> Value:
    """Return the first value that `statement` selects, or raise `error_class` without a row."""
    value = await session.scalar(statement)
    if value is None:
        raise error_class
    return value


async def count_rows(session: AsyncSession, condition: ColumnElement[bool]) -> int:
    return (await session.execute(select(func.count()).where(condition))).scalar_one()


async def enforce_row_limit(
    session: AsyncSession,
    condition: ColumnElement[bool],
    max_count: int,
    error_class: type[ApiError],
    added_count: int = 1,
) -> None:
    """Raise `error_class` if `added_count` more rows matching `condition` exceed `max_count`.

    The caller holds the lock of the rows' parent, so the count cannot change before its insert.
    """
    if await count_rows(session, condition) + added_count > max_count:
        raise error_class(max_count=max_count)
