from datetime import date, datetime
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Numeric, Text
from sqlalchemy.dialects.postgresql import TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from crewlight.catalog.schemas import Genre
from crewlight.core.models import Base
from crewlight.positions.models import PositionKind

# Lowercase ASCII words, compared bytewise so that the order is the same on every database.
SortKey = Annotated[str, mapped_column(Text(collation="C"))]


def _build_sort_index(*sort_columns: str) -> Index:
    # The trailing columns let an ordered scan reject a row without reading it from the table.
    filter_columns = [
        name for name in ("start_date", "end_date", "kind") if name not in sort_columns
    ]
    return Index(f"ix_listings_{sort_columns[0]}", *sort_columns, "position_id", *filter_columns)


class Listing(Base):
    """A copy of a listed position and its shoot, written only by `refresh_listings`.

    Filters and sorts mix columns of both tables, which no index on the join can serve.
    """

    __tablename__ = "listings"
    __table_args__ = (
        _build_sort_index("listed_at"),
        _build_sort_index("start_date"),
        _build_sort_index("trade_sort_key_en", "start_date"),
        _build_sort_index("trade_sort_key_fr", "start_date"),
        _build_sort_index("city_sort_key", "start_date"),
        _build_sort_index("shoot_title_sort_key", "start_date"),
        _build_sort_index("rate_group", "negated_day_rate"),
        Index(None, "trade", "region", "genre", "start_date", "end_date", "kind"),
        Index(None, "region", "genre", "start_date", "end_date", "kind"),
        Index(None, "genre", "kind", "start_date", "end_date"),
        Index(None, "search_vector", postgresql_using="gin"),
    )

    position_id: Mapped[UUID] = mapped_column(
        ForeignKey("positions.id", ondelete="CASCADE"), primary_key=True
    )
    title: Mapped[str]
    trade: Mapped[str]
    kind: Mapped[PositionKind]
    day_rate: Mapped[Decimal | None] = mapped_column(Numeric(10, 2))
    currency: Mapped[str]
    listed_at: Mapped[datetime]

    shoot_id: Mapped[UUID] = mapped_column(index=True)
    owner_id: Mapped[UUID | None]
    shoot_title: Mapped[str]
    genre: Mapped[Genre]
    cover_file_id: Mapped[UUID | None]
    start_date: Mapped[date]
    end_date: Mapped[date]
    location_city: Mapped[str]
    region: Mapped[str]

    trade_sort_key_en: Mapped[SortKey]
    trade_sort_key_fr: Mapped[SortKey]
    city_sort_key: Mapped[SortKey]
    shoot_title_sort_key: Mapped[SortKey]
    # A cursor compares its columns in one direction, so the highest rate must sort lowest.
    rate_group: Mapped[int]
    negated_day_rate: Mapped[Decimal] = mapped_column(Numeric(10, 2))
    # A hash of the source columns, which tells an outdated row from a current one.
    source_hash: Mapped[str]
    search_vector: Mapped[str] = mapped_column(TSVECTOR)
