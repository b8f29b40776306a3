from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from cloche.models.base import RestaurantRecord, get_current_time


class TicketKind(StrEnum):
    ROUND = "round"
    CANCELLATION = "cancellation"
    TRANSFER = "transfer"
    CHECK = "check"


class TicketStatus(StrEnum):
    PENDING = "pending"
    PRINTED = "printed"
    FAILED = "failed"


class PrintFailureCause(StrEnum):
    UNREACHABLE = "unreachable"
    PAPER_OUT = "paperOut"
    COVER_OPEN = "coverOpen"
    BLUETOOTH_OFF = "bluetoothOff"
    PERMISSION_DENIED = "permissionDenied"
    UNSUPPORTED = "unsupported"
    NO_PRINTER = "noPrinter"


class KitchenTicket(RestaurantRecord):
    """Has the ID of the write that created it."""

    __tablename__ = "kitchen_tickets"
    __table_args__ = (
        Index(
            "ix_kitchen_tickets_unprinted",
            "restaurant_id",
            postgresql_where="status <> 'printed' AND dismissed_by IS NULL",
        ),
    )

    tab_id: Mapped[UUID] = mapped_column(ForeignKey("tabs.id"), index=True)
    kind: Mapped[TicketKind]
    round: Mapped[int | None]
    # A schemas.tickets.TicketContent.
    content: Mapped[dict[str, Any]] = mapped_column(JSONB)
    # This ticket must not print while that one is pending.
    preceding_ticket_id: Mapped[UUID | None]
    status: Mapped[TicketStatus] = mapped_column(default=TicketStatus.PENDING)
    attempts: Mapped[int] = mapped_column(default=0)
    failure_cause: Mapped[PrintFailureCause | None]
    printing_device_id: Mapped[str | None]
    printed_at: Mapped[datetime | None]
    dismissed_by: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"))
    created_by: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    revision: Mapped[int] = mapped_column(BigInteger, default=0)
