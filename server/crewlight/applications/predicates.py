"""Predicates on Application joined to Position and Shoot."""

from sqlalchemy import ColumnElement

from crewlight.applications.models import Application, ApplicationStatus
from crewlight.moderation.predicates import UserReference, is_visible_to
from crewlight.positions.models import Position, PositionStatus
from crewlight.shoots.models import Shoot
from crewlight.shoots.predicates import is_public


def is_application_visible(owner_id: UserReference = Shoot.owner_id) -> ColumnElement[bool]:
    """Build a predicate: the applicant is not suspended, and has no block with `owner_id`."""
    return is_visible_to(owner_id, Application.applicant_id)


def is_awaiting_decision() -> ColumnElement[bool]:
    return (Application.status == ApplicationStatus.PENDING) & (
        Position.status == PositionStatus.OPEN
    )


def is_shoot_visible_to_applicant() -> ColumnElement[bool]:
    """Build a predicate: the shoot is still public, or the applicant is hired or still pending."""
    return is_public() | (Application.status == ApplicationStatus.ACCEPTED) | is_awaiting_decision()
