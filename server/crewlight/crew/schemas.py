from typing import Annotated
from uuid import UUID

from pydantic import MISSING, Field

from crewlight.core.schemas import SINGLE_LINE, Schema

RoleInput = Annotated[
    str,
    Field(min_length=1, max_length=60, description="A trade's id or label, or free text."),
    SINGLE_LINE,
]


class MemberUpdate(Schema):
    role_label: RoleInput | MISSING = MISSING
    is_editor: bool | MISSING = MISSING


class CrewMember(Schema):
    """The view of a user that the members of a shared shoot have."""

    id: UUID = Field(description="The same as user_id.")
    user_id: UUID
    display_name: str
    photo_url: str | None
    role_label: str
    trade: str | None = Field(description="Null if the role is free text.")
    department_id: str
    department_label: str
    phone: str | None = Field(description="In E.164.")
    formatted_phone: str | None
    email: str
    is_owner: bool
    is_editor: bool = Field(description="False for the owner, who needs no permission.")
