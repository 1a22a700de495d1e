from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from crewlight.core.models import Base


class MemberRemoval(Base):
    """The latest removal of a user by a shoot's owner. Older invites do not admit that user."""

    __tablename__ = "member_removals"

    shoot_id: Mapped[UUID] = mapped_column(
        ForeignKey("shoots.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    removed_at: Mapped[datetime]
