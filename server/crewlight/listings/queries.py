from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.applications.models import Application
from crewlight.applications.predicates import is_shoot_visible_to_applicant
from crewlight.core.links import build_listing_path, build_public_url
from crewlight.cv.expressions import count_wrapped_shoots
from crewlight.files.schemas import build_image_url, build_thumbnail_url
from crewlight.listings.errors import ListingNotFoundError
from crewlight.listings.predicates import has_public_listing
from crewlight.listings.schemas import ListingDetail, ListingOwner
from crewlight.moderation.predicates import has_no_block
from crewlight.positions.models import Position
from crewlight.positions.predicates import is_listed
from crewlight.shoots.models import Shoot
from crewlight.shoots.overlaps import select_overlapping_title
from crewlight.shoots.predicates import has_member
from crewlight.users.models import User
from crewlight.users.schemas import build_user_summary


async def _find_owner(session: AsyncSession, owner_id: UUID | None) -> ListingOwner | None:
    result = await session.execute(
        select(User, count_wrapped_shoots(User.id)).where(User.id == owner_id)
    )
    row = result.one_or_none()
    if row is None:
        return None
    owner, wrapped_shoot_count = row
    return ListingOwner(**dict(build_user_summary(owner)), wrapped_shoot_count=wrapped_shoot_count)


async def get_listing_detail(
    session: AsyncSession, position_id: UUID, user_id: UUID
) -> ListingDetail:
    """Return a position, open or not, if it is public or the user is a member or an applicant."""
    has_shoot_access = has_public_listing() | has_member(user_id)
    result = await session.execute(
        select(
            Position,
            Shoot,
            Application.status,
            is_listed(),
            has_shoot_access,
            select_overlapping_title(user_id),
        )
        .join_from(Position, Shoot)
        .outerjoin(
            Application,
            (Application.position_id == Position.id) & (Application.applicant_id == user_id),
        )
        .where(
            Position.id == position_id,
            has_shoot_access | (Application.id.is_not(None) & is_shoot_visible_to_applicant()),
            has_no_block(user_id, Shoot.owner_id),
        )
    )
    row = result.one_or_none()
    if row is None:
        raise ListingNotFoundError
    position, shoot, application_status, is_listed_now, can_view_shoot, overlapping_title = row
    return ListingDetail(
        id=position.id,
        title=position.title,
        trade=position.trade,
        kind=position.kind,
        description=position.description,
        day_rate=position.day_rate,
        currency=position.currency,
        available_from=position.available_from,
        headcount=position.headcount,
        filled_count=position.filled_count,
        listed_at=position.listed_at,
        is_listed=is_listed_now,
        shoot_id=shoot.id,
        shoot_title=shoot.title,
        can_view_shoot=can_view_shoot,
        shoot_description=shoot.description if can_view_shoot else "",
        genre=shoot.genre,
        cover_url=build_image_url(shoot.cover_file_id),
        cover_thumbnail_url=build_thumbnail_url(shoot.cover_file_id),
        start_date=shoot.start_date,
        end_date=shoot.end_date,
        location_city=shoot.location_city,
        region=shoot.region,
        owner=await _find_owner(session, shoot.owner_id),
        is_owner=shoot.owner_id == user_id,
        application_status=application_status,
        overlapping_shoot_title=overlapping_title,
        share_url=build_public_url(build_listing_path(position.id)),
    )


async def find_public_listing(
    session: AsyncSession, path_segment: str
) -> tuple[Position, Shoot, bool] | None:
    """Return a position, its shoot and whether it is listed now, for a signed-out visitor."""
    try:
        position_id = UUID(path_segment)
    except ValueError:
        # A messenger can truncate a link.
        return None
    result = await session.execute(
        select(Position, Shoot, is_listed())
        .join_from(Position, Shoot)
        .where(Position.id == position_id, has_public_listing())
    )
    return result.one_or_none()
