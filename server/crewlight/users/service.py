from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.catalog.service import TRADES
from crewlight.core.schemas import apply_changes
from crewlight.core.search import build_search_vector
from crewlight.files.models import FilePurpose
from crewlight.files.service import require_own_file
from crewlight.users.models import User
from crewlight.users.phones import normalize_phone
from crewlight.users.schemas import ProfileSetup, ProfileUpdate


def _apply_profile(user: User, changes: ProfileSetup | ProfileUpdate) -> None:
    apply_changes(user, changes)
    if changes.phone:
        user.phone = normalize_phone(changes.phone, user.region)
    trade_texts = [TRADES[trade].search_text for trade in user.trades]
    user.search_vector = build_search_vector(user.display_name, user.city, *trade_texts)


async def save_user(session: AsyncSession, account_id: UUID, setup: ProfileSetup) -> User:
    user = await session.get(User, account_id) or User(id=account_id)
    _apply_profile(user, setup)
    session.add(user)
    await session.flush()
    return user


async def update_user(session: AsyncSession, user_id: UUID, changes: ProfileUpdate) -> None:
    user = await session.get_one(User, user_id)
    if changes.photo_file_id:
        await require_own_file(session, changes.photo_file_id, user_id, FilePurpose.IMAGE)
    _apply_profile(user, changes)
