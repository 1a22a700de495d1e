"""Keyset pagination with opaque cursors."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable, Mapping, Sequence
from functools import cache, cached_property
from typing import Generic, TypeVar, TypeVarTuple

from pydantic import Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import Executable, Integer, Label, Select, SQLColumnExpression, bindparam, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.core.errors import InvalidCursorError
from crewlight.core.schemas import Schema

Item = TypeVar("Item")
Columns = TypeVarTuple("Columns")

_CURSOR_VALUES = TypeAdapter(list[object])
_get_type_adapter: Callable[[type], TypeAdapter[object]] = cache(TypeAdapter)


class PageParams(Schema):
    cursor: str | None = Field(default=None, max_length=2000)
    limit: int = Field(default=20, ge=1, le=100)


class Page(Schema, Generic[Item]):
    items: list[Item]
    next_cursor: str | None


class PageQuery(Generic[*Columns]):
    """`statement` in keyset order. Reusing an instance saves the cost of building its SQL.

    `sort_columns` must be typed, non-null and unique together, so the last one is usually an id.
    """

    def __init__(
        self,
        statement: Select[*Columns],
        sort_columns: Sequence[SQLColumnExpression[object]],
        is_descending: bool,
    ) -> None:
        self._sort_columns = sort_columns
        self._is_descending = is_descending
        self._sort_keys: list[Label[object]] = [
            column.label(f"sort_key_{index}") for index, column in enumerate(sort_columns)
        ]
        self._first_page_statement = (
            statement.add_columns(*self._sort_keys)
            .order_by(*(key.desc() if is_descending else key.asc() for key in self._sort_keys))
            .limit(bindparam("row_limit", type_=Integer))
        )

    @cached_property
    def _next_page_statement(self) -> Executable:
        row_key = tuple_(*self._sort_columns)
        cursor_key = tuple_(*(bindparam(key.name, type_=key.type) for key in self._sort_keys))
        return self._first_page_statement.where(
            row_key < cursor_key if self._is_descending else row_key > cursor_key
        )

    def _decode_cursor(self, cursor: str) -> dict[str, object]:
        try:
            values = _CURSOR_VALUES.validate_json(urlsafe_b64decode(cursor))
            return {
                key.name: _get_type_adapter(key.type.python_type).validate_python(value)
                for key, value in zip(self._sort_keys, values, strict=True)
            }
        except ValueError as error:
            raise InvalidCursorError from error

    async def fetch_page(
        self,
        session: AsyncSession,
        params: PageParams,
        build_item: Callable[[*Columns], Item],
        bind_values: Mapping[str, object],
    ) -> Page[Item]:
        statement: Executable = self._first_page_statement
        values = {**bind_values, "row_limit": params.limit + 1}
        if params.cursor:
            statement = self._next_page_statement
            values |= self._decode_cursor(params.cursor)
        rows = (await session.execute(statement, values)).all()
        key_count = len(self._sort_keys)
        next_cursor = None
        if len(rows) > params.limit:
            next_cursor = urlsafe_b64encode(to_json(rows[params.limit - 1][-key_count:])).decode()
        items = [build_item(*row[:-key_count]) for row in rows[: params.limit]]
        return Page(items=items, next_cursor=next_cursor)


async def fetch_page(
    session: AsyncSession,
    statement: Select[*Columns],
    params: PageParams,
    *,
    sort_columns: Sequence[SQLColumnExpression[object]],
    build_item: Callable[[*Columns], Item],
    is_descending: bool = False,
) -> Page[Item]:
    """Run `statement` for one page, and call `build_item` with the selected values of each row."""
    query = PageQuery(statement, sort_columns, is_descending)
    return await query.fetch_page(session, params, build_item, bind_values={})
