import datetime
from uuid import UUID

from sqlalchemy import exists, select, union
from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.calls.loading import load_days
from crewlight.calls.models import CallRecord
from crewlight.calls.progress import count_crew_calls
from crewlight.calls.schemas import CallDay, OwnCall
from crewlight.calls.views import build_call_day, build_own_call
from crewlight.core.clock import get_current_time
from crewlight.core.pagination import Page, PageParams, fetch_page
from crewlight.crew.service import require_membership
from crewlight.schedule.models import ScheduleEntry, ScheduleEntryMember
from crewlight.shoots.models import Membership, Shoot, ShootStatus
from crewlight.shoots.permissions import EDITOR_ROLES, get_viewer_role, require_member

# A "+1" call far west of UTC can still be current this long after its date.
MAX_CURRENT_CALL_AGE = datetime.timedelta(days=2)


def _get_min_current_date() -> datetime.date:
    return get_current_time().date() - MAX_CURRENT_CALL_AGE


async def list_upcoming_calls(
    session: AsyncSession, user_id: UUID, params: PageParams
) -> Page[OwnCall]:
    """List the user's unexpired calls on every shoot that is not archived, by date."""
    now = get_current_time()
    is_named = exists().where(
        ScheduleEntryMember.entry_id == ScheduleEntry.id,
        ScheduleEntryMember.membership_id == Membership.id,
    )
    statement = (
        select(Shoot, Membership, ScheduleEntry.date)
        .join_from(Membership, Shoot)
        .join(ScheduleEntry, ScheduleEntry.shoot_id == Shoot.id)
        .where(
            Membership.user_id == user_id,
            Shoot.status != ShootStatus.ARCHIVED,
            ScheduleEntry.is_call,
            ScheduleEntry.date >= _get_min_current_date(),
            ScheduleEntry.is_for_everyone | is_named,
        )
        .group_by(Shoot.id, Membership.id, ScheduleEntry.date)
    )
    page = await fetch_page(
        session,
        statement,
        params,
        sort_columns=[ScheduleEntry.date, Shoot.id],
        build_item=lambda shoot, membership, date: (shoot, membership, date),
    )
    days = await load_days(
        session,
        day_keys=[(shoot, date) for shoot, _, date in page.items],
        memberships=list({membership for _, membership, _ in page.items}),
    )
    calls = [
        build_own_call(day, call, call.slot) for day in days for call in day.calls if call.slot
    ]
    return Page(
        items=[call for call in calls if call.expires_at > now], next_cursor=page.next_cursor
    )


async def list_call_days(
    session: AsyncSession, shoot_id: UUID, user_id: UUID, params: PageParams
) -> Page[CallDay]:
    """List the dates that have a call, or had one that was sent or confirmed."""
    shoot = await require_member(session, shoot_id, user_id)
    membership = await require_membership(session, shoot_id, user_id)
    can_edit = get_viewer_role(shoot, membership) in EDITOR_ROLES
    is_visible = Membership.shoot_id == shoot_id if can_edit else Membership.id == membership.id
    dates = union(
        select(ScheduleEntry.date).where(ScheduleEntry.shoot_id == shoot_id, ScheduleEntry.is_call),
        select(CallRecord.date).join(Membership).where(is_visible),
    ).subquery()
    page = await fetch_page(
        session,
        select(dates.c.date),
        params,
        sort_columns=[dates.c.date],
        build_item=lambda date: (shoot, date),
    )
    days = await load_days(session, page.items, [membership])
    # Past days omit the crew's progress, so that the cost does not grow as the shoot goes on.
    current_days = [day for day in days if day.date >= _get_min_current_date()]
    call_counts = await count_crew_calls(session, membership, current_days) if can_edit else {}
    return Page(
        items=[build_call_day(day, user_id, call_counts.get(day.date)) for day in days],
        next_cursor=page.next_cursor,
    )
