"""The ticket of a round, cancellation, transfer or check, which also identifies a replay."""

from collections.abc import Iterable
from uuid import UUID

from cloche.models import (
    KitchenTicket,
    Member,
    Tab,
    TabLine,
    TicketKind,
    TicketStatus,
    get_current_time,
)
from cloche.schemas.tickets import CheckDetails, TicketContent, TicketLine, TicketWriteRequest
from cloche.services.changes import ChangeSet
from cloche.services.records import find_record
from cloche.services.ticket_delivery import apply_report, build_ticket_change_set


def find_replay(member: Member, write_id: UUID) -> ChangeSet | None:
    """Return the current records of an earlier write that created the ticket `write_id`."""
    ticket = find_record(KitchenTicket, member.restaurant_id, write_id)
    return None if ticket is None else build_ticket_change_set(member, ticket, is_replay=True)


def build_ticket(
    member: Member,
    tab: Tab,
    request: TicketWriteRequest,
    kind: TicketKind,
    lines: Iterable[TabLine],
    *,
    round_number: int | None = None,
    preceding_ticket_id: UUID | None = None,
    cancel_reason: str | None = None,
    from_table_label: str | None = None,
    check: CheckDetails | None = None,
) -> KitchenTicket:
    """Return an unsaved ticket. One without lines needs no paper, so it starts as printed."""
    content = TicketContent(
        table_label=tab.table.label,
        waiter_name=member.display_name,
        guests=tab.guests,
        allergy_note=tab.allergy_note,
        occurred_at=request.occurred_at,
        lines=[_build_ticket_line(line) for line in lines],
        cancel_reason=cancel_reason,
        from_table_label=from_table_label,
        check=check,
    )
    ticket = KitchenTicket(
        id=request.id,
        restaurant_id=member.restaurant_id,
        tab_id=tab.id,
        kind=kind,
        round=round_number,
        content=content.model_dump(mode="json"),
        preceding_ticket_id=preceding_ticket_id,
        status=TicketStatus.PENDING if content.lines else TicketStatus.PRINTED,
        attempts=0,
        printing_device_id=request.printing_device_id,
        created_by=member.id,
        created_at=get_current_time(),
        revision=member.restaurant.revision,
    )
    if request.ticket_report is not None:
        apply_report(member, ticket, request.ticket_report)
    return ticket


def _build_ticket_line(line: TabLine) -> TicketLine:
    return TicketLine(
        qty=line.qty,
        name=line.name_snapshot,
        options=[option["name"] for option in line.options],
        seat=line.seat,
        note=line.note,
        price_cents=line.price_cents_snapshot,
    )
