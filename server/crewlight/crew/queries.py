from functools import partial
from uuid import UUID

from sqlalchemy import Integer, Select, Text, func, literal, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.auth.models import Account
from crewlight.catalog.roles import get_role_label
from crewlight.catalog.service import TRADES
from crewlight.core.i18n import Language, LocalizedText
from crewlight.core.pagination import Page, PageParams, fetch_page
from crewlight.crew.schemas import CrewMember
from crewlight.files.schemas import build_thumbnail_url
from crewlight.shoots.models import Membership, Shoot
from crewlight.shoots.permissions import require_member
from crewlight.users.models import User
from crewlight.users.phones import format_phone

# The department of every free-text role. It sorts last.
OTHER_DEPARTMENT_ID = "other"
OTHER_DEPARTMENT_LABEL = LocalizedText(en="Other roles", fr="Autres postes")

_TRADE_INDEX = func.coalesce(
    func.array_position(literal(list(TRADES), ARRAY(Text)), Membership.role, type_=Integer),
    len(TRADES) + 1,
)
_CALL_SHEET_ORDER = (_TRADE_INDEX, Membership.role, User.display_name, User.id)


def _select_crew(shoot_id: UUID) -> Select[Membership, User, str]:
    return (
        select(Membership, User, Account.email)
        .join_from(Membership, User)
        .join(Account, Account.id == User.id)
        .where(Membership.shoot_id == shoot_id)
    )


def _build_crew_member(
    shoot: Shoot, language: Language, membership: Membership, user: User, email: str
) -> CrewMember:
    trade = TRADES.get(membership.role)
    department_label = trade.department_label if trade else OTHER_DEPARTMENT_LABEL
    return CrewMember(
        id=user.id,
        user_id=user.id,
        display_name=user.display_name,
        photo_url=build_thumbnail_url(user.photo_file_id),
        role_label=get_role_label(membership.role).translate(language),
        trade=trade.id if trade else None,
        department_id=trade.department_id if trade else OTHER_DEPARTMENT_ID,
        department_label=department_label.translate(language),
        phone=user.phone,
        formatted_phone=format_phone(user.phone),
        email=email,
        is_owner=user.id == shoot.owner_id,
        is_editor=membership.is_editor,
    )


async def list_crew(session: AsyncSession, shoot: Shoot, language: Language) -> list[CrewMember]:
    """Return every member in call sheet order. The caller has checked access to `shoot`."""
    rows = await session.execute(_select_crew(shoot.id).order_by(*_CALL_SHEET_ORDER))
    return [_build_crew_member(shoot, language, *row) for row in rows]


async def get_crew_member(
    session: AsyncSession, shoot: Shoot, member_id: UUID, language: Language
) -> CrewMember:
    result = await session.execute(_select_crew(shoot.id).where(User.id == member_id))
    return _build_crew_member(shoot, language, *result.one())


async def list_crew_page(
    session: AsyncSession, shoot_id: UUID, viewer_id: UUID, params: PageParams, language: Language
) -> Page[CrewMember]:
    shoot = await require_member(session, shoot_id, viewer_id)
    return await fetch_page(
        session,
        _select_crew(shoot_id),
        params,
        sort_columns=_CALL_SHEET_ORDER,
        build_item=partial(_build_crew_member, shoot, language),
    )
