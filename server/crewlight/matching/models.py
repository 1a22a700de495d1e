from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from crewlight.core.models import Base


class MatchPrefs(Base):
    __tablename__ = "match_prefs"
    __table_args__ = (Index(None, "trades", "regions", postgresql_using="gin"),)

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    trades: Mapped[list[str]]
    regions: Mapped[list[str]]
    # Empty means any genre.
    genres: Mapped[list[str]]


class MatchAlert(Base):
    """Records that a user was alerted to a shoot, which happens at most once."""

    __tablename__ = "match_alerts"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    shoot_id: Mapped[UUID] = mapped_column(
        ForeignKey("shoots.id", ondelete="CASCADE"), primary_key=True
    )
