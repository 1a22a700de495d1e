from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.dialects.postgresql import TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from crewlight.core.models import Base, CreationTime


class User(Base):
    __tablename__ = "users"
    __table_args__ = (
        Index(None, "search_vector", postgresql_using="gin"),
        Index(None, "trades", postgresql_using="gin"),
        Index(None, "created_at", "id"),
        Index(None, "sort_name", "id"),
        Index(None, "region", "sort_name", "id"),
    )

    id: Mapped[UUID] = mapped_column(
        ForeignKey("accounts.id", ondelete="CASCADE"), primary_key=True
    )
    display_name: Mapped[str]
    # display_name without case or accents, so that its order is independent of the collation.
    sort_name: Mapped[str]
    photo_file_id: Mapped[UUID | None] = mapped_column(ForeignKey("files.id"), index=True)
    trades: Mapped[list[str]]
    city: Mapped[str | None]
    region: Mapped[str | None]
    bio: Mapped[str | None]
    # E.164.
    phone: Mapped[str | None]
    # Canonical; see video_links.py.
    demo_reel_url: Mapped[str | None]
    search_vector: Mapped[str] = mapped_column(TSVECTOR, deferred=True)
    created_at: Mapped[CreationTime]
