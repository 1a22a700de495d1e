from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from crewlight.applications.models import ApplicationStatus
from crewlight.core.idempotency import IdempotentCreate
from crewlight.core.schemas import MULTILINE, Schema
from crewlight.positions.schemas import PositionSummary
from crewlight.shoots.schemas import ShootSummary
from crewlight.users.schemas import UserSummary

Message = Annotated[str, Field(max_length=1000), MULTILINE]


class ApplicationCreate(IdempotentCreate):
    position_id: UUID
    message: Message = ""
    is_contact_shared: bool = False


class ApplicationSummary(Schema):
    id: UUID
    position_id: UUID
    applicant_id: UUID
    message: str
    is_contact_shared: bool
    status: ApplicationStatus
    created_at: datetime


class MyApplication(ApplicationSummary):
    """The applicant's view."""

    position: PositionSummary
    shoot: ShootSummary
    overlapping_shoot_title: str | None


class ReceivedApplication(ApplicationSummary):
    """The shoot owner's view."""

    applicant: UserSummary
    wrapped_shoot_count: int
    has_worked_with_viewer: bool
    phone: str | None = Field(description="Null unless shared, and after a withdrawal.")
    email: str | None = Field(description="Null unless shared, and after a withdrawal.")


class PendingApplicationCount(Schema):
    pending_count: int = Field(description="Pending applications to positions that are still open.")
