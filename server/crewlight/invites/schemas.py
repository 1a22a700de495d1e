from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from crewlight.core.links import build_invite_path, build_public_url
from crewlight.core.schemas import BLANK_AS_NONE, Schema
from crewlight.crew.schemas import RoleInput
from crewlight.invites.models import Invite
from crewlight.shoots.schemas import ShootSummary
from crewlight.users.schemas import PhoneInput, UserSummary


class InviteCreate(Schema):
    shoot_id: UUID


class InviteAcceptance(Schema):
    role_label: Annotated[RoleInput | None, BLANK_AS_NONE] = Field(
        default=None, description="Defaults to the user's first trade."
    )
    phone: PhoneInput = Field(default=None, description="Saved to the user's profile.")


class InviteLink(Schema):
    """The owner's view of a shoot's shareable link."""

    id: UUID
    shoot_id: UUID
    token: str
    url: str
    expires_at: datetime
    use_count: int


class InvitePreview(Schema):
    """What the holder of a token sees before joining."""

    shoot: ShootSummary
    owner: UserSummary
    member_count: int
    is_member: bool


class InviteeStatus(StrEnum):
    NOT_INVITED = "not_invited"
    INVITED = "invited"
    MEMBER = "member"


class InvitableShoot(ShootSummary):
    invitee_status: InviteeStatus


def build_invite_link(invite: Invite) -> InviteLink:
    return InviteLink(
        id=invite.id,
        shoot_id=invite.shoot_id,
        token=invite.token,
        url=build_public_url(build_invite_path(invite.token)),
        expires_at=invite.expires_at,
        use_count=invite.use_count,
    )
