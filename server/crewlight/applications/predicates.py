"""Predicates on Application joined to Position and Shoot."""

from sqlalchemy import ColumnElement, exists

from crewlight.applications.models import Application, ApplicationStatus
from crewlight.auth.models import Account
from crewlight.moderation.predicates import UserReference, has_no_block
from crewlight.positions.models import Position, PositionStatus
from crewlight.shoots.models import Shoot


def is_application_visible(owner_id: UserReference = Shoot.owner_id) -> ColumnElement[bool]:
    """Build a predicate: the applicant is not suspended, and has no block with `owner_id`."""
    is_suspended = (
        exists()
        .where(Account.id == Application.applicant_id, Account.is_suspended)
        .correlate(Application)
    )
    return ~is_suspended & has_no_block(Application.applicant_id, owner_id)


def is_awaiting_decision() -> ColumnElement[bool]:
    return (Application.status == ApplicationStatus.PENDING) & (
        Position.status == PositionStatus.OPEN
    )
