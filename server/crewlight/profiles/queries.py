from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.auth.models import Account
from crewlight.core.i18n import Language
from crewlight.cv.expressions import has_worked_with
from crewlight.cv.queries import list_cv_entries
from crewlight.follows.models import Follow
from crewlight.follows.predicates import is_followed_by
from crewlight.moderation.predicates import is_visible_to
from crewlight.moderation.queries import require_visible_user
from crewlight.profiles.gallery import list_photos
from crewlight.profiles.projects import list_projects
from crewlight.profiles.schemas import ManualProjectDetail, OwnProfile, Profile, build_photo_detail
from crewlight.users.models import User
from crewlight.users.phones import format_phone
from crewlight.users.schemas import build_user_summary
from crewlight.users.video_links import parse_video_link


async def _load_profile(
    session: AsyncSession, user: User, viewer_id: UUID, language: Language
) -> Profile:
    # Each count leaves out the same users as the list that it opens.
    follower_count = select(func.count()).where(
        Follow.followee_id == user.id, is_visible_to(viewer_id, Follow.follower_id)
    )
    following_count = select(func.count()).where(
        Follow.follower_id == user.id, is_visible_to(viewer_id, Follow.followee_id)
    )
    relations = await session.execute(
        select(
            follower_count.label("follower_count"),
            following_count.label("following_count"),
            is_followed_by(viewer_id, User.id).label("is_followed"),
            has_worked_with(viewer_id, User.id).label("has_worked_with"),
        ).where(User.id == user.id)
    )
    projects = await list_projects(session, user.id)
    return Profile(
        **dict(build_user_summary(user)),
        **relations.one()._asdict(),
        bio=user.bio,
        demo_reel_url=user.demo_reel_url,
        demo_reel=parse_video_link(user.demo_reel_url) if user.demo_reel_url else None,
        cv_entries=await list_cv_entries(session, user.id, viewer_id, language),
        manual_projects=[ManualProjectDetail.model_validate(project) for project in projects],
        photos=[build_photo_detail(photo) for photo in await list_photos(session, user.id)],
    )


async def get_profile(
    session: AsyncSession, user_id: UUID, viewer_id: UUID, language: Language
) -> Profile:
    user = await require_visible_user(session, user_id, viewer_id)
    return await _load_profile(session, user, viewer_id, language)


async def get_own_profile(session: AsyncSession, user_id: UUID, language: Language) -> OwnProfile:
    result = await session.execute(select(User, Account).join(Account).where(User.id == user_id))
    user, account = result.one()
    return OwnProfile(
        **dict(await _load_profile(session, user, user_id, language)),
        email=account.email,
        is_email_verified=account.is_email_verified,
        phone=user.phone,
        formatted_phone=format_phone(user.phone),
        language=account.language,
    )
