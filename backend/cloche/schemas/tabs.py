from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from cloche.limits import MAX_CUSTOMER_NAME_LENGTH, MAX_GUESTS, MAX_GUESTS_AT_OPENING
from cloche.models import LineStatus, TabStatus, TicketStatus, TransferKind
from cloche.schemas.base import ApiModel, PatchModel, constrain_text
from cloche.schemas.writes import IdempotentRequest

CustomerName = Annotated[str, constrain_text(MAX_CUSTOMER_NAME_LENGTH)]
# Longer than a typed note, because a merge joins the notes of its tabs.
AllergyNote = Annotated[str, constrain_text(1_000)]


class OpenTabRequest(IdempotentRequest):
    table_id: UUID
    guests: int = Field(strict=True, ge=1, le=MAX_GUESTS_AT_OPENING)
    customer_name: CustomerName | None = None


class UpdateTabRequest(PatchModel):
    """An empty string removes the customer name or the allergy note."""

    guests: int | None = Field(default=None, strict=True, ge=1, le=MAX_GUESTS)
    customer_name: CustomerName | None = None
    allergy_note: AllergyNote | None = None
    # The note that `allergy_note` replaces. If the tab has another one by now, both are kept.
    expected_allergy_note: str | None = None


class ExpectedTab(ApiModel):
    """The state of a tab that the waiter saw before acting on it."""

    table_id: UUID
    total_cents: int = Field(strict=True, ge=0)
    # The sum of the sent lines' quantities.
    item_count: int = Field(strict=True, ge=0)


class CloseTabRequest(ApiModel):
    # Identifies the write, so that a replay changes nothing.
    id: UUID
    expected_tab: ExpectedTab


class Totals(ApiModel):
    subtotal_cents: int
    fee_cents: int
    total_cents: int
    per_guest_cents: int


class LineOption(ApiModel):
    """A snapshot of an option choice."""

    id: UUID
    name: str
    price_cents: int


class LineResponse(ApiModel):
    id: UUID
    round: int
    ticket_id: UUID
    menu_item_id: UUID | None
    name_snapshot: str
    price_cents_snapshot: int
    options: list[LineOption]
    print_to_kitchen: bool
    qty: int
    note: str
    seat: int | None
    status: LineStatus
    added_by: UUID
    created_at: datetime
    cancellation_id: UUID | None
    cancel_reason: str | None
    cancelled_by_name: str | None


class RoundResponse(ApiModel):
    id: UUID
    number: int
    sent_at: datetime
    sent_by: UUID
    sent_by_name: str
    origin_label: str | None
    # Null for a round that a transfer created.
    ticket_status: TicketStatus | None
    ticket_dismissed_by_name: str | None


class TransferResponse(ApiModel):
    id: UUID
    kind: TransferKind
    from_table_id: UUID
    to_table_id: UUID
    from_table_label: str
    to_table_label: str
    from_tab_id: UUID
    to_tab_id: UUID
    line_ids: list[UUID]
    by: UUID
    by_name: str
    at: datetime


class TabResponse(ApiModel):
    id: UUID
    table_id: UUID
    table_label: str
    guests: int
    customer_name: str | None
    allergy_note: str | None
    status: TabStatus
    opened_by: UUID
    opened_by_name: str
    opened_at: datetime
    check_printed_at: datetime | None
    closed_at: datetime | None
    successor_tab_id: UUID | None
    service_fee_pct: float
    # The stored total of a closed tab.
    total_cents: int | None
    totals: Totals
    rounds: list[RoundResponse]
    lines: list[LineResponse]
    transfers: list[TransferResponse]
