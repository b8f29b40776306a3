from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from cloche.models import PrintFailureCause, TicketKind, TicketStatus
from cloche.schemas.base import ApiModel, constrain_name
from cloche.schemas.writes import IdempotentRequest

DeviceId = Annotated[str, constrain_name(64)]


class TicketLine(ApiModel):
    qty: int
    name: str
    options: list[str]
    seat: int | None
    note: str
    # The unit price, including the options.
    price_cents: int


class CheckDetails(ApiModel):
    restaurant_name: str
    service_fee_pct: float
    is_by_seat: bool


class TicketContent(ApiModel):
    """An immutable snapshot of what the ticket shows."""

    table_label: str
    waiter_name: str
    guests: int
    allergy_note: str | None
    occurred_at: datetime
    lines: list[TicketLine]
    # Each of the remaining fields is set for one ticket kind: cancellation, transfer, check.
    cancel_reason: str | None
    from_table_label: str | None
    check: CheckDetails | None


class TicketReport(ApiModel):
    """A phone's report of what happened to a ticket."""

    status: TicketStatus
    attempts: int = Field(default=0, strict=True, ge=0, le=10_000)
    failure_cause: PrintFailureCause | None = None
    # The member told the kitchen in person.
    is_dismissed: bool = False
    # A phone without a printer asks for another attempt.
    is_retry: bool = False
    # A check was reported as printed, but the member cancelled the system's print dialog.
    is_undone: bool = False


class ClaimTicketRequest(ApiModel):
    device_id: DeviceId


class TicketWriteRequest(IdempotentRequest):
    """A write that creates a ticket."""

    printing_device_id: DeviceId | None = None
    # Set if the phone printed or dismissed the ticket before the write reached the server.
    ticket_report: TicketReport | None = None


class TicketResponse(ApiModel):
    id: UUID
    tab_id: UUID
    kind: TicketKind
    round: int | None
    content: TicketContent
    preceding_ticket_id: UUID | None
    status: TicketStatus
    attempts: int
    failure_cause: PrintFailureCause | None
    printing_device_id: str | None
    printed_at: datetime | None
    dismissed_by: UUID | None
    created_by: UUID
    created_at: datetime
    revision: int
