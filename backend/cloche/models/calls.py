from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from cloche.models.base import RestaurantRecord, get_current_time


class CallStatus(StrEnum):
    OPEN = "open"
    ATTENDED = "attended"


class GuestRequest(StrEnum):
    CHECK = "check"
    WATER = "water"
    MENU = "menu"


class WaiterCall(RestaurantRecord):
    __tablename__ = "waiter_calls"
    __table_args__ = (
        Index("uq_waiter_calls_open", "table_id", unique=True, postgresql_where="status = 'open'"),
        Index(None, "restaurant_id", "attended_at"),
    )

    table_id: Mapped[UUID] = mapped_column(ForeignKey("dining_tables.id"))
    tab_id: Mapped[UUID] = mapped_column(ForeignKey("tabs.id"), index=True)
    status: Mapped[CallStatus] = mapped_column(default=CallStatus.OPEN)
    request: Mapped[GuestRequest | None]
    # How often the guest called again while this call was open.
    repeat_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    attended_by: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"))
    attended_at: Mapped[datetime | None]

    def mark_attended(self, member_id: UUID) -> None:
        self.status = CallStatus.ATTENDED
        self.attended_by = member_id
        self.attended_at = get_current_time()
