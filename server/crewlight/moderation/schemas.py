from typing import Annotated
from uuid import UUID

from pydantic import Field

from crewlight.core.schemas import MULTILINE, Schema
from crewlight.moderation.models import ReportReason, ReportTargetType


class ReportCreate(Schema):
    target_type: ReportTargetType
    target_id: UUID
    reason: ReportReason
    details: Annotated[str, Field(max_length=1000), MULTILINE] = ""
