from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from cloche.models.base import RestaurantRecord, SoftDeletableRecord, get_current_time
from cloche.models.restaurants import Restaurant


class MemberRole(StrEnum):
    MANAGER = "manager"
    WAITER = "waiter"


class MemberStatus(StrEnum):
    INVITED = "invited"
    ACTIVE = "active"


class Member(SoftDeletableRecord):
    __tablename__ = "members"
    __table_args__ = (
        Index("uq_members_user", "user_id", unique=True, postgresql_where="deleted_at IS NULL"),
        Index(
            "uq_members_email",
            "restaurant_id",
            "email",
            unique=True,
            postgresql_where="deleted_at IS NULL",
        ),
    )

    # Null until the invitation is accepted, and after the account is deleted.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    email: Mapped[str] = mapped_column(index=True)
    display_name: Mapped[str]
    role: Mapped[MemberRole]
    status: Mapped[MemberStatus]
    push_token: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    restaurant: Mapped[Restaurant] = relationship()

    @property
    def is_pending(self) -> bool:
        """Whether this is an invitation that was neither accepted nor revoked."""
        return self.status == MemberStatus.INVITED and self.deleted_at is None

    @property
    def has_alerts_enabled(self) -> bool:
        return self.push_token is not None


class InvitationMail(RestaurantRecord):
    """One row for each queued mail, which the rate limits count."""

    __tablename__ = "invitation_mails"
    __table_args__ = (
        Index(None, "email", "created_at"),
        Index(None, "restaurant_id", "created_at"),
    )

    email: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
