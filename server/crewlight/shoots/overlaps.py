from uuid import UUID

from sqlalchemy import ScalarSelect, select
from sqlalchemy.orm import aliased

from crewlight.shoots.models import ACTIVE_STATUSES, Membership, Shoot

_OtherShoot = aliased(Shoot)
_OtherMembership = aliased(Membership)


def select_overlapping_title(user_id: UUID) -> ScalarSelect[str]:
    """Build a subquery on Shoot: the title of the user's first other active shoot on its dates.

    The value is NULL without an overlap. It must reach nobody but `user_id`.
    """
    return (
        select(_OtherShoot.title)
        .join(_OtherMembership, _OtherMembership.shoot_id == _OtherShoot.id)
        .where(
            _OtherMembership.user_id == user_id,
            _OtherShoot.id != Shoot.id,
            _OtherShoot.status.in_(ACTIVE_STATUSES),
            _OtherShoot.start_date <= Shoot.end_date,
            _OtherShoot.end_date >= Shoot.start_date,
        )
        .order_by(_OtherShoot.start_date, _OtherShoot.id)
        .limit(1)
        .correlate(Shoot)
        .scalar_subquery()
    )
