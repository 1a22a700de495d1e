"""Links. The paths of screens match lib/navigation/linking.ts and are stored in notifications."""

from datetime import date
from typing import Literal
from uuid import UUID

from crewlight.core.settings import get_settings

ShootTab = Literal["overview", "positions", "crew", "schedule", "documents"]

LISTINGS_PATH = "/listings"
MY_SHOOTS_PATH = "/my-shoots"
MY_APPLICATIONS_PATH = f"{MY_SHOOTS_PATH}?section=applications"
OWN_PROFILE_PATH = "/profile"


def build_shoot_path(shoot_id: UUID, tab: ShootTab = "overview", day: date | None = None) -> str:
    return f"/shoot/{shoot_id}?tab={tab}" + (f"&date={day}" if day else "")


def build_listing_path(position_id: UUID) -> str:
    return f"/listing/{position_id}"


def build_invite_path(token: str) -> str:
    return f"/invite/{token}"


def build_public_url(path: str) -> str:
    return get_settings().public_url + path
