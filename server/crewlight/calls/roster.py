import datetime
from collections import Counter
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.calls.delivery import fetch_reachable_accounts
from crewlight.calls.loading import load_day
from crewlight.calls.schemas import CallRoster, RosterMember, RosterStatus
from crewlight.calls.state import MemberCall
from crewlight.calls.views import build_call_day
from crewlight.core.i18n import Language
from crewlight.crew.queries import list_crew
from crewlight.shoots.permissions import require_editor


def _get_status(call: MemberCall) -> RosterStatus:
    if call.slot is None:
        return RosterStatus.CANCELLED
    return RosterStatus.CONFIRMED if call.is_confirmed else RosterStatus.UNCONFIRMED


def _get_sort_key(member: RosterMember) -> tuple[int, bool]:
    return list(RosterStatus).index(member.status), member.is_reachable_by_mail


async def get_roster(
    session: AsyncSession, shoot_id: UUID, date: datetime.date, user_id: UUID, language: Language
) -> CallRoster:
    """List the members called on `date`: by status, then those whom mail cannot reach first."""
    shoot = await require_editor(session, shoot_id, user_id)
    day = await load_day(session, shoot, date)
    calls_by_user = {call.membership.user_id: call for call in day.calls}
    reachable_accounts = await fetch_reachable_accounts(session, day.calls)
    members = [
        RosterMember(
            id=member.id,
            display_name=member.display_name,
            photo_url=member.photo_url,
            role_label=member.role_label,
            phone=member.phone,
            status=_get_status(call),
            slot=slot,
            is_unsent=call.is_unsent and member.id != user_id,
            is_reachable_by_mail=member.id in reachable_accounts,
        )
        for member in await list_crew(session, shoot, language)
        if (call := calls_by_user.get(member.id)) and (slot := call.slot or call.previous_slot)
    ]
    return CallRoster(
        day=build_call_day(day, user_id, Counter(day.calls)),
        members=sorted(members, key=_get_sort_key),
    )
