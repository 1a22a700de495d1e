from uuid import UUID, uuid4

from pydantic import Field

from crewlight.core.schemas import CalendarDate, Schema


class CallSheetCreate(Schema):
    id: UUID = Field(default_factory=uuid4, description="Set it to make a retry idempotent.")
    date: CalendarDate
