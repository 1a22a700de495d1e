"""Predicates on Application joined to Position and Shoot."""

from sqlalchemy import ColumnElement

from crewlight.applications.models import Application, ApplicationStatus
from crewlight.moderation.predicates import has_no_block
from crewlight.positions.models import Position, PositionStatus
from crewlight.shoots.models import Shoot


def is_application_visible() -> ColumnElement[bool]:
    return has_no_block(Application.applicant_id, Shoot.owner_id)


def is_awaiting_decision() -> ColumnElement[bool]:
    return (Application.status == ApplicationStatus.PENDING) & (
        Position.status == PositionStatus.OPEN
    )
