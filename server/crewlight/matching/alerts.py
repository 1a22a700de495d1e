from sqlalchemy import literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.catalog.service import TRADES
from crewlight.core.i18n import LocalizedText
from crewlight.core.links import build_listing_path
from crewlight.matching.models import MatchAlert, MatchPrefs
from crewlight.moderation.predicates import has_no_block
from crewlight.notifications.delivery import NotificationContent, notify_users
from crewlight.notifications.models import NotificationType
from crewlight.positions.descriptions import describe_day_rate
from crewlight.positions.models import Position, PositionKind
from crewlight.shoots.memberships import select_member_ids
from crewlight.shoots.models import Shoot

TITLES = {
    PositionKind.JOB: LocalizedText(en="New job: {trade}", fr="Nouvelle annonce\u00a0: {trade}"),
    PositionKind.CASTING: LocalizedText(
        en="New casting: {trade}", fr="Nouveau casting\u00a0: {trade}"
    ),
}
BODY = LocalizedText(en="{shoot} · {city} · {rate}", fr="{shoot} · {city} · {rate}")


async def send_match_alerts(session: AsyncSession, shoot: Shoot, position: Position) -> None:
    """Alert the users who match a newly listed position and had no alert for its shoot."""
    matching_users = select(MatchPrefs.user_id, literal(shoot.id)).where(
        MatchPrefs.trades.contains([position.trade]),
        MatchPrefs.regions.contains([shoot.region]),
        (MatchPrefs.genres == []) | MatchPrefs.genres.contains([shoot.genre.value]),
        MatchPrefs.user_id.not_in(select_member_ids(shoot.id)),
        has_no_block(MatchPrefs.user_id, literal(shoot.owner_id)),
    )
    new_alerts = (
        insert(MatchAlert)
        .from_select(["user_id", "shoot_id"], matching_users)
        .on_conflict_do_nothing()
        .returning(MatchAlert.user_id)
        .cte()
    )
    content = NotificationContent(
        type=NotificationType.MATCH,
        title=TITLES[position.kind].format(trade=TRADES[position.trade].label),
        body=BODY.format(
            shoot=shoot.title, city=shoot.location_city, rate=describe_day_rate(position)
        ),
        target_id=position.id,
        target_path=build_listing_path(position.id),
    )
    await notify_users(session, select(new_alerts.c.user_id), content)
