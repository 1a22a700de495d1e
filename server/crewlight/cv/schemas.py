from datetime import date
from uuid import UUID

from pydantic import Field

from crewlight.catalog.schemas import Genre
from crewlight.core.schemas import Schema


class CvEntryUpdate(Schema):
    is_hidden: bool


class CvEntryDetail(Schema):
    id: UUID
    shoot_id: UUID | None = Field(description="Null for a non-member of a private shoot.")
    can_view_shoot: bool
    title: str
    cover_url: str | None
    role_label: str
    genre: Genre
    start_date: date
    end_date: date
    is_hidden: bool
