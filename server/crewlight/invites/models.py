from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from crewlight.core.clock import get_current_time
from crewlight.core.models import Base, CreationTime, PrimaryKey
from crewlight.core.tokens import generate_random_token

INVITE_LIFETIME = timedelta(days=14)


class Invite(Base):
    __tablename__ = "invites"
    __table_args__ = (
        # At most one active link per shoot, and one active direct invite per shoot and invitee.
        Index(
            "uq_invites_active",
            "shoot_id",
            "invitee_id",
            unique=True,
            postgresql_nulls_not_distinct=True,
            postgresql_where=text("NOT is_revoked"),
        ),
    )

    id: Mapped[PrimaryKey]
    shoot_id: Mapped[UUID] = mapped_column(ForeignKey("shoots.id", ondelete="CASCADE"))
    token: Mapped[str] = mapped_column(unique=True, default=generate_random_token)
    created_by: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    # The only user whom a direct invite admits. None for the shoot's shareable link.
    invitee_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    expires_at: Mapped[datetime] = mapped_column(
        default=lambda: get_current_time() + INVITE_LIFETIME
    )
    is_revoked: Mapped[bool] = mapped_column(default=False)
    use_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[CreationTime]
