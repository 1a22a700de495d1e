from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.catalog.service import REGIONS, TRADES
from crewlight.core.schemas import apply_changes
from crewlight.core.search import build_search_vector, normalize_search_text
from crewlight.files.models import FilePurpose
from crewlight.files.service import delete_unused_image, require_own_file
from crewlight.users.errors import UserNotFoundError
from crewlight.users.models import User
from crewlight.users.phones import normalize_phone
from crewlight.users.schemas import ProfileSetup, ProfileUpdate
from crewlight.users.video_links import parse_video_link


def _apply_profile(user: User, changes: ProfileSetup | ProfileUpdate) -> None:
    apply_changes(user, changes)
    if changes.phone:
        user.phone = normalize_phone(changes.phone, user.region)
    trade_texts = [TRADES[trade].search_text for trade in user.trades]
    region_text = REGIONS[user.region].search_text if user.region else None
    user.search_vector = build_search_vector(
        user.display_name, user.city, region_text, *trade_texts
    )
    user.sort_name = normalize_search_text(user.display_name)


async def _find_and_lock_user(session: AsyncSession, user_id: UUID) -> User | None:
    return await session.get(User, user_id, with_for_update={"key_share": True})


async def save_user(session: AsyncSession, account_id: UUID, setup: ProfileSetup) -> User:
    user = await _find_and_lock_user(session, account_id) or User(id=account_id)
    _apply_profile(user, setup)
    session.add(user)
    await session.flush()
    return user


async def lock_user(session: AsyncSession, user_id: UUID) -> User:
    """Lock the user's row until commit, which serializes the writes to one profile."""
    user = await _find_and_lock_user(session, user_id)
    if user is None:
        raise UserNotFoundError
    return user


async def update_user(session: AsyncSession, user_id: UUID, changes: ProfileUpdate) -> None:
    user = await lock_user(session, user_id)
    previous_photo_file_id = user.photo_file_id
    if changes.photo_file_id:
        await require_own_file(session, changes.photo_file_id, user_id, FilePurpose.IMAGE)
    _apply_profile(user, changes)
    if changes.demo_reel_url:
        user.demo_reel_url = parse_video_link(changes.demo_reel_url).url
    if previous_photo_file_id and previous_photo_file_id != user.photo_file_id:
        await delete_unused_image(session, previous_photo_file_id)
