"""Keyset pagination with opaque cursors."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable, Sequence
from typing import Generic, TypeVar, TypeVarTuple

from pydantic import Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import Label, Select, SQLColumnExpression, literal, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.core.errors import InvalidCursorError
from crewlight.core.schemas import Schema

Item = TypeVar("Item")
Columns = TypeVarTuple("Columns")

_CURSOR_VALUES = TypeAdapter(list[object])


class PageParams(Schema):
    cursor: str | None = Field(default=None, max_length=2000)
    limit: int = Field(default=20, ge=1, le=100)


class Page(Schema, Generic[Item]):
    items: list[Item]
    next_cursor: str | None


def _decode_cursor(
    cursor: str, sort_keys: Sequence[Label[object]]
) -> list[SQLColumnExpression[object]]:
    try:
        values = _CURSOR_VALUES.validate_json(urlsafe_b64decode(cursor))
        return [
            literal(TypeAdapter(key.type.python_type).validate_python(value), key.type)
            for key, value in zip(sort_keys, values, strict=True)
        ]
    except ValueError as error:
        raise InvalidCursorError from error


async def fetch_page(
    session: AsyncSession,
    statement: Select[*Columns],
    params: PageParams,
    *,
    sort_columns: Sequence[SQLColumnExpression[object]],
    build_item: Callable[[*Columns], Item],
    is_descending: bool = False,
) -> Page[Item]:
    """Run `statement` for one page, and call `build_item` with the selected values of each row.

    `sort_columns` must be typed, non-null and unique together, so the last one is usually an id.
    """
    sort_keys: list[Label[object]] = [
        column.label(f"sort_key_{index}") for index, column in enumerate(sort_columns)
    ]
    if params.cursor:
        row_key, cursor_key = (
            tuple_(*sort_columns),
            tuple_(*_decode_cursor(params.cursor, sort_keys)),
        )
        statement = statement.where(row_key < cursor_key if is_descending else row_key > cursor_key)
    ordering = [key.desc() if is_descending else key.asc() for key in sort_keys]
    result = await session.execute(
        statement.add_columns(*sort_keys).order_by(*ordering).limit(params.limit + 1)
    )
    rows = result.all()
    key_count = len(sort_keys)
    next_cursor = None
    if len(rows) > params.limit:
        next_cursor = urlsafe_b64encode(to_json(rows[params.limit - 1][-key_count:])).decode()
    items = [build_item(*row[:-key_count]) for row in rows[: params.limit]]
    return Page(items=items, next_cursor=next_cursor)
