from sqlalchemy import ColumnElement

from crewlight.positions.models import Position
from crewlight.shoots.predicates import has_public_page


def has_public_listing() -> ColumnElement[bool]:
    """Build a predicate on Position joined to Shoot: anyone may read it, even after it closes."""
    return has_public_page() & Position.listed_at.is_not(None)
