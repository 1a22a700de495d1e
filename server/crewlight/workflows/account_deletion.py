"""Account deletion. Foreign keys delete or anonymize every row that this module does not name."""

from uuid import UUID

from sqlalchemy import delete, select, union
from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.applications.models import Application, ApplicationStatus
from crewlight.auth.credentials import confirm_password
from crewlight.auth.models import Account, AuthSession
from crewlight.auth.sessions import end_auth_sessions
from crewlight.core.errors import ConflictError
from crewlight.core.events import EventType, publish_shoot_event
from crewlight.crew.notifications import ACCOUNT_DELETED_TITLE, notify_owner
from crewlight.files.models import StoredFile
from crewlight.files.references import is_unreferenced
from crewlight.files.service import delete_files
from crewlight.positions.models import Position
from crewlight.shoots.memberships import find_membership
from crewlight.shoots.models import ACTIVE_STATUSES, Membership, Shoot, ShootStatus
from crewlight.shoots.permissions import lock_shoot
from crewlight.users.models import User
from crewlight.workflows.archiving import archive_shoot
from crewlight.workflows.member_removal import end_membership


async def _find_affected_shoot_ids(session: AsyncSession, user_id: UUID) -> set[UUID]:
    joined_shoots = select(Membership.shoot_id).where(Membership.user_id == user_id)
    applied_shoots = (
        select(Position.shoot_id).join(Application).where(Application.applicant_id == user_id)
    )
    return set(await session.scalars(union(joined_shoots, applied_shoots)))


async def _lock_shoots_and_user(session: AsyncSession, user_id: UUID) -> list[Shoot]:
    """Lock the shoots in id order, then the user.

    An accept holds its shoot while its foreign key waits for the user, so the reverse order could
    deadlock. Once the user is locked, nothing can add a membership or application of theirs.
    """
    shoot_ids = await _find_affected_shoot_ids(session, user_id)
    shoots = [await lock_shoot(session, shoot_id) for shoot_id in sorted(shoot_ids)]
    await session.execute(select(User.id).where(User.id == user_id).with_for_update())
    if await _find_affected_shoot_ids(session, user_id) - shoot_ids:
        raise ConflictError
    return shoots


async def _detach_from_shoot(session: AsyncSession, shoot: Shoot, user_id: UUID) -> None:
    if shoot.owner_id == user_id and shoot.status is not ShootStatus.ARCHIVED:
        await archive_shoot(session, shoot.id, user_id)
    membership = await find_membership(session, shoot.id, user_id)
    if membership is None:
        await publish_shoot_event(session, EventType.APPLICATIONS_CHANGED, shoot.id)
        return
    if shoot.status in ACTIVE_STATUSES:
        await notify_owner(session, shoot, membership.role, ACCOUNT_DELETED_TITLE)
    await end_membership(session, shoot, user_id, ApplicationStatus.WITHDRAWN)


async def delete_account(session: AsyncSession, account_id: UUID, password: str) -> None:
    await confirm_password(session, account_id, password)
    for shoot in await _lock_shoots_and_user(session, account_id):
        await _detach_from_shoot(session, shoot, account_id)
    await end_auth_sessions(session, AuthSession.account_id == account_id)
    # Deleting the user first leaves their photos unreferenced; covers and documents stay in use.
    await session.execute(delete(User).where(User.id == account_id))
    await delete_files(session, (StoredFile.uploader_id == account_id) & is_unreferenced())
    await session.execute(delete(Account).where(Account.id == account_id))
