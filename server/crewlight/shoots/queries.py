from datetime import date
from uuid import UUID

from sqlalchemy import Integer, case, cast, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.catalog.roles import get_role_label
from crewlight.catalog.service import REGIONS
from crewlight.core.i18n import Language
from crewlight.core.pagination import Page, fetch_page
from crewlight.shoots.memberships import count_members
from crewlight.shoots.models import ACTIVE_STATUSES, Membership, Shoot, ShootStatus
from crewlight.shoots.permissions import MEMBER_ROLES, get_viewer_role, require_viewer
from crewlight.shoots.schemas import MyShoot, MyShootsParams, ShootDetail, build_shoot_summary
from crewlight.users.models import User
from crewlight.users.schemas import build_user_summary

EPOCH = date(1970, 1, 1)


async def get_shoot_detail(session: AsyncSession, shoot_id: UUID, user_id: UUID) -> ShootDetail:
    access = await require_viewer(session, shoot_id, user_id)
    shoot, is_member = access.shoot, access.viewer_role in MEMBER_ROLES
    owner = await session.get(User, shoot.owner_id) if shoot.owner_id else None
    return ShootDetail(
        **dict(build_shoot_summary(shoot)),
        owner_id=shoot.owner_id,
        owner=build_user_summary(owner) if owner else None,
        description=shoot.description,
        cover_file_id=shoot.cover_file_id,
        visibility=shoot.visibility,
        default_currency=REGIONS[shoot.region].currency,
        has_ended=shoot.has_ended,
        member_count=await count_members(session, shoot.id),
        viewer_role=access.viewer_role,
        safety_note=shoot.safety_note if is_member else None,
        nearest_hospital=shoot.nearest_hospital if is_member else None,
        created_at=shoot.created_at,
    )


async def list_my_shoots(
    session: AsyncSession, user_id: UUID, params: MyShootsParams, language: Language
) -> Page[MyShoot]:
    """List active shoots, soonest first, then wrapped and archived ones, latest first."""
    statement = select(Shoot, Membership).join(Membership).where(Membership.user_id == user_id)
    if params.min_end_date:
        statement = statement.where(Shoot.end_date >= params.min_end_date)
    is_active = Shoot.status.in_(ACTIVE_STATUSES)
    status_rank = case((is_active, 0), (Shoot.status == ShootStatus.WRAPPED, 1), else_=2)
    date_rank = case((is_active, Shoot.start_date - EPOCH), else_=EPOCH - Shoot.end_date)

    def build_item(shoot: Shoot, membership: Membership) -> MyShoot:
        return MyShoot(
            **dict(build_shoot_summary(shoot)),
            viewer_role=get_viewer_role(shoot, membership),
            role_label=get_role_label(membership.role).translate(language),
        )

    return await fetch_page(
        session,
        statement,
        params,
        sort_columns=[status_rank, cast(date_rank, Integer), Shoot.id],
        build_item=build_item,
    )
