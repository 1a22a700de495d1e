"""Predicates on Invite joined to Shoot."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists

from crewlight.core.clock import get_current_time
from crewlight.crew.models import MemberRemoval
from crewlight.invites.models import Invite
from crewlight.moderation.predicates import has_no_block, is_suspended
from crewlight.shoots.models import ACTIVE_STATUSES, Shoot


def is_active_invite() -> ColumnElement[bool]:
    return and_(
        ~Invite.is_revoked,
        Invite.expires_at > get_current_time(),
        Shoot.status.in_(ACTIVE_STATUSES),
        ~is_suspended(Invite.created_by),
    )


def admits_user(user_id: UUID) -> ColumnElement[bool]:
    is_removed_since_creation = exists().where(
        MemberRemoval.shoot_id == Invite.shoot_id,
        MemberRemoval.user_id == user_id,
        MemberRemoval.removed_at >= Invite.created_at,
    )
    return and_(
        Invite.invitee_id.is_(None) | (Invite.invitee_id == user_id),
        ~is_removed_since_creation,
        has_no_block(user_id, Invite.created_by),
    )


def is_pending_direct_invite(invitee_id: UUID) -> ColumnElement[bool]:
    return and_(
        Invite.invitee_id == invitee_id,
        Invite.use_count == 0,
        is_active_invite(),
        admits_user(invitee_id),
    )
