from sqlalchemy import ColumnElement, and_

from crewlight.positions.models import Position, PositionStatus
from crewlight.shoots.models import Shoot, ShootStatus
from crewlight.shoots.predicates import has_public_page


def is_listed() -> ColumnElement[bool]:
    """Build the predicate, on Position joined to Shoot, that Listings, Apply and alerts share."""
    return and_(
        Position.status == PositionStatus.OPEN,
        Shoot.status == ShootStatus.PUBLISHED,
        has_public_page(),
    )
