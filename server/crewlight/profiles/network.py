"""Lists of users: search results, followers and followees."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ARRAY, Select, Uuid, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from crewlight.core.pagination import Page, PageParams, fetch_page
from crewlight.core.search import match_search_query
from crewlight.cv.expressions import count_wrapped_shoots, has_worked_with
from crewlight.files.schemas import build_file_url
from crewlight.files.store import FileVariant
from crewlight.follows.models import Follow
from crewlight.follows.predicates import is_followed_by
from crewlight.moderation.predicates import is_visible_to
from crewlight.moderation.queries import require_visible_user
from crewlight.profiles.models import GalleryPhoto
from crewlight.profiles.projects import count_projects
from crewlight.profiles.schemas import NetworkScope, NetworkUser, UserSearchParams
from crewlight.users.models import User
from crewlight.users.schemas import build_user_summary

GALLERY_THUMBNAIL_COUNT = 3


def _select_visible_users(viewer_id: UUID) -> Select[User, int, Sequence[UUID], bool, bool]:
    gallery_file_ids = (
        select(GalleryPhoto.file_id)
        .where(GalleryPhoto.user_id == User.id)
        .order_by(GalleryPhoto.sort_index)
        .limit(GALLERY_THUMBNAIL_COUNT)
    )
    return select(
        User,
        count_wrapped_shoots(User.id) + count_projects(User.id),
        func.array(gallery_file_ids.scalar_subquery(), type_=ARRAY(Uuid)),
        is_followed_by(viewer_id, User.id),
        has_worked_with(viewer_id, User.id),
    ).where(is_visible_to(viewer_id, User.id))


def _build_network_user(
    user: User,
    cv_item_count: int,
    gallery_file_ids: Sequence[UUID],
    is_followed: bool,
    has_shared_shoot: bool,
) -> NetworkUser:
    return NetworkUser(
        **dict(build_user_summary(user)),
        bio=user.bio,
        cv_item_count=cv_item_count,
        gallery_thumbnail_urls=[
            build_file_url(file_id, FileVariant.THUMBNAIL) for file_id in gallery_file_ids
        ],
        is_followed=is_followed,
        has_worked_with=has_shared_shoot,
    )


async def search_users(
    session: AsyncSession, viewer_id: UUID, params: UserSearchParams
) -> Page[NetworkUser]:
    """List other users by name or, for a text search, newest first."""
    statement = _select_visible_users(viewer_id).where(
        User.id != viewer_id, match_search_query(User.search_vector, params.q)
    )
    if params.trade:
        statement = statement.where(User.trades.overlap(params.trade))
    if params.region:
        statement = statement.where(User.region.in_(params.region))
    if params.scope is NetworkScope.FOLLOWING:
        statement = statement.where(is_followed_by(viewer_id, User.id))
    if params.scope is NetworkScope.WORKED_WITH:
        statement = statement.where(has_worked_with(viewer_id, User.id))
    # In name order, the scan for "zoe" would read the whole index before its first match.
    is_text_search = bool(params.q)
    return await fetch_page(
        session,
        statement,
        params,
        sort_columns=[User.created_at if is_text_search else User.sort_name, User.id],
        build_item=_build_network_user,
        is_descending=is_text_search,
    )


async def _list_follows(
    session: AsyncSession,
    user_id: UUID,
    viewer_id: UUID,
    params: PageParams,
    *,
    user_column: InstrumentedAttribute[UUID],
    listed_column: InstrumentedAttribute[UUID],
) -> Page[NetworkUser]:
    """List the `listed_column` users of the follows whose `user_column` is `user_id`."""
    await require_visible_user(session, user_id, viewer_id)
    statement = (
        _select_visible_users(viewer_id)
        .join_from(User, Follow, listed_column == User.id)
        .where(user_column == user_id)
    )
    return await fetch_page(
        session,
        statement,
        params,
        sort_columns=[Follow.created_at, listed_column],
        build_item=_build_network_user,
        is_descending=True,
    )


async def list_followers(
    session: AsyncSession, user_id: UUID, viewer_id: UUID, params: PageParams
) -> Page[NetworkUser]:
    return await _list_follows(
        session,
        user_id,
        viewer_id,
        params,
        user_column=Follow.followee_id,
        listed_column=Follow.follower_id,
    )


async def list_followees(
    session: AsyncSession, user_id: UUID, viewer_id: UUID, params: PageParams
) -> Page[NetworkUser]:
    return await _list_follows(
        session,
        user_id,
        viewer_id,
        params,
        user_column=Follow.follower_id,
        listed_column=Follow.followee_id,
    )
