from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from crewlight.core.models import Base, CreationTime, PrimaryKey


class ApplicationStatus(StrEnum):
    PENDING = "pending"
    ACCEPTED = "accepted"
    REJECTED = "rejected"
    WITHDRAWN = "withdrawn"


class Application(Base):
    __tablename__ = "applications"
    __table_args__ = (
        UniqueConstraint("position_id", "applicant_id"),
        Index(None, "applicant_id", "created_at", "id"),
    )

    id: Mapped[PrimaryKey]
    position_id: Mapped[UUID] = mapped_column(ForeignKey("positions.id", ondelete="CASCADE"))
    applicant_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    message: Mapped[str]
    # Whether the owner may see the applicant's phone and email.
    is_contact_shared: Mapped[bool]
    status: Mapped[ApplicationStatus] = mapped_column(default=ApplicationStatus.PENDING)
    created_at: Mapped[CreationTime]
