"""Predicates on Shoot."""

from uuid import UUID

from sqlalchemy import ColumnElement, exists

from crewlight.shoots.models import Membership, Shoot, ShootStatus, Visibility


def is_public() -> ColumnElement[bool]:
    return (Shoot.visibility == Visibility.PUBLIC) & ~Shoot.is_hidden


def has_public_page() -> ColumnElement[bool]:
    return (
        is_public()
        & Shoot.status.in_([ShootStatus.PUBLISHED, ShootStatus.WRAPPED])
        & ~Shoot.is_wrapped_draft
    )


def has_member(user_id: UUID) -> ColumnElement[bool]:
    return exists().where(Membership.shoot_id == Shoot.id, Membership.user_id == user_id)
