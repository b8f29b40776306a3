from collections.abc import Iterable
from uuid import UUID

from cloche.errors import ConflictError, ErrorCode
from cloche.models import (
    KitchenTicket,
    Member,
    Tab,
    TabLine,
    TabStatus,
    TicketKind,
    TicketStatus,
    get_current_time,
)
from cloche.schemas.tickets import (
    CheckDetails,
    TicketContent,
    TicketLine,
    TicketReport,
    TicketWriteRequest,
)
from cloche.services.changes import ChangeSet
from cloche.services.records import find_record, get_record
from cloche.services.tabs import invalidate_check, resolve_tab


def find_replay(member: Member, write_id: UUID) -> ChangeSet | None:
    """Return the current records of an earlier write that created the ticket `write_id`."""
    ticket = find_record(KitchenTicket, member.restaurant_id, write_id)
    return None if ticket is None else _build_change_set(member, ticket, is_replay=True)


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
    """A ticket without lines needs no paper, so it starts as printed."""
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
        _apply_report(member, ticket, request.ticket_report)
    return ticket


def get_ticket(member: Member, ticket_id: UUID) -> KitchenTicket:
    return get_record(KitchenTicket, member.restaurant_id, ticket_id)


def claim_ticket(member: Member, ticket_id: UUID, device_id: str) -> ChangeSet:
    ticket = get_ticket(member, ticket_id)
    if ticket.printing_device_id == device_id:
        return ChangeSet(member.restaurant, tickets=[ticket], is_replay=True)

    _check_claimable(member, ticket)
    ticket.printing_device_id = device_id
    return ChangeSet(member.restaurant, tickets=[ticket])


def report_ticket(member: Member, ticket_id: UUID, report: TicketReport) -> ChangeSet:
    ticket = get_ticket(member, ticket_id)
    if report.is_retry:
        # The ticket's device may be off or out of range, so any device can claim the retry.
        ticket.printing_device_id = None
    is_abandoned = report.is_dismissed and ticket.status != TicketStatus.PRINTED
    if ticket.kind == TicketKind.CHECK and (is_abandoned or report.is_undone):
        _withdraw_check(member, ticket)
    _apply_report(member, ticket, report)
    return _build_change_set(member, ticket)


def _withdraw_check(member: Member, ticket: KitchenTicket) -> None:
    """Return the tab to open, unless it is closed or has a later check."""
    tab = get_record(Tab, member.restaurant_id, ticket.tab_id)
    check_time = TicketContent.model_validate(ticket.content).occurred_at
    if tab.status == TabStatus.CHECK_PRINTED and tab.check_printed_at == check_time:
        invalidate_check(tab)


def _check_claimable(member: Member, ticket: KitchenTicket) -> None:
    if ticket.printing_device_id is not None:
        raise ConflictError(ErrorCode.NOT_CLAIMABLE, f"another device has ticket {ticket.id}")
    if ticket.status == TicketStatus.FAILED or _is_resolved(ticket):
        raise ConflictError(ErrorCode.NOT_CLAIMABLE, f"ticket {ticket.id} is not waiting to print")
    preceding_id = ticket.preceding_ticket_id
    if preceding_id is not None and not _is_resolved(get_ticket(member, preceding_id)):
        raise ConflictError(ErrorCode.NOT_CLAIMABLE, f"ticket {preceding_id} must print first")


def _is_resolved(ticket: KitchenTicket) -> bool:
    return ticket.status == TicketStatus.PRINTED or ticket.dismissed_by is not None


def _build_change_set(
    member: Member, ticket: KitchenTicket, *, is_replay: bool = False
) -> ChangeSet:
    table = resolve_tab(member.restaurant_id, ticket.tab_id).table
    return ChangeSet(member.restaurant, tables=[table], tickets=[ticket], is_replay=is_replay)


def _apply_report(member: Member, ticket: KitchenTicket, report: TicketReport) -> None:
    # Printed is final: a late report of an earlier failure must not raise a false alarm.
    if ticket.status == TicketStatus.PRINTED:
        return
    ticket.status = report.status
    ticket.attempts = max(ticket.attempts, report.attempts)
    ticket.failure_cause = report.failure_cause
    if report.status == TicketStatus.PRINTED:
        ticket.printed_at = get_current_time()
    if report.is_dismissed and ticket.dismissed_by is None:
        ticket.dismissed_by = member.id


def _build_ticket_line(line: TabLine) -> TicketLine:
    return TicketLine(
        qty=line.qty,
        name=line.name_snapshot,
        options=[option["name"] for option in line.options],
        seat=line.seat,
        note=line.note,
        price_cents=line.price_cents_snapshot,
    )
