from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from crewlight.core.models import Base, PrimaryKey


class CvEntry(Base):
    """A member's credit on a wrapped shoot. Its title, genre and dates are the shoot's."""

    __tablename__ = "cv_entries"
    __table_args__ = (UniqueConstraint("user_id", "shoot_id"),)

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    shoot_id: Mapped[UUID] = mapped_column(ForeignKey("shoots.id", ondelete="CASCADE"), index=True)
    # A trade id or free text; see catalog/roles.py.
    role: Mapped[str]
    is_hidden: Mapped[bool] = mapped_column(default=False)
