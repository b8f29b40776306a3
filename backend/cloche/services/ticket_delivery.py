"""Tracks which device prints a ticket, and with what result."""

from uuid import UUID

from cloche.errors import ConflictError, ErrorCode
from cloche.models import KitchenTicket, Member, TicketKind, TicketStatus, get_current_time
from cloche.schemas.tickets import TicketReport
from cloche.services.changes import ChangeSet
from cloche.services.check_withdrawal import withdraw_check
from cloche.services.records import get_record
from cloche.services.tabs import resolve_tab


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
        withdraw_check(member, ticket)
    apply_report(member, ticket, report)
    return build_ticket_change_set(member, ticket)


def build_ticket_change_set(
    member: Member, ticket: KitchenTicket, *, is_replay: bool = False
) -> ChangeSet:
    table = resolve_tab(member.restaurant_id, ticket.tab_id).table
    return ChangeSet(member.restaurant, tables=[table], tickets=[ticket], is_replay=is_replay)


def apply_report(member: Member, ticket: KitchenTicket, report: TicketReport) -> None:
    # Printed is final: a late report of an earlier failure must not mark the ticket failed.
    if ticket.status == TicketStatus.PRINTED:
        return
    ticket.status = report.status
    ticket.attempts = max(ticket.attempts, report.attempts)
    ticket.failure_cause = report.failure_cause
    if report.status == TicketStatus.PRINTED:
        ticket.printed_at = get_current_time()
    if report.is_dismissed and ticket.dismissed_by is None:
        ticket.dismissed_by = member.id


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
