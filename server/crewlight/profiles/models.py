from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from crewlight.catalog.schemas import Genre
from crewlight.core.models import Base, PrimaryKey


class GalleryPhoto(Base):
    __tablename__ = "gallery_photos"
    __table_args__ = (Index(None, "user_id", "sort_index"),)

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    file_id: Mapped[UUID] = mapped_column(ForeignKey("files.id"), index=True)
    caption: Mapped[str | None]
    # Consecutive from 0 within one user's gallery.
    sort_index: Mapped[int]


class ManualProject(Base):
    """A past project that the user entered, as opposed to a CvEntry."""

    __tablename__ = "manual_projects"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    title: Mapped[str]
    year: Mapped[int]
    role: Mapped[str]
    genre: Mapped[Genre]
