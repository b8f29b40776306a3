"""The effect on its tab of a check that was dismissed without printing, or undone."""

from uuid import UUID

from sqlalchemy import select

from cloche.database import db_session
from cloche.models import KitchenTicket, Member, Tab, TabStatus, TicketKind, TicketStatus
from cloche.schemas.tickets import TicketContent
from cloche.services.records import get_record
from cloche.services.tabs import invalidate_check


def withdraw_check(member: Member, ticket: KitchenTicket) -> None:
    """Return the tab to open, unless it is closed or has a later check or a printed copy."""
    # An undone check keeps the status printed, so only this column excludes it as a copy.
    ticket.dismissed_by = ticket.dismissed_by or member.id
    tab = get_record(Tab, member.restaurant_id, ticket.tab_id)
    check = TicketContent.model_validate(ticket.content)
    if tab.status != TabStatus.CHECK_PRINTED or tab.check_printed_at != check.occurred_at:
        return
    if printed_copy := _find_printed_copy(tab.id, check):
        tab.check_printed_at = printed_copy.occurred_at
    else:
        invalidate_check(tab)


def _find_printed_copy(tab_id: UUID, check: TicketContent) -> TicketContent | None:
    """Return the tab's newest printed check with the lines, guests and fee of `check`."""
    query = select(KitchenTicket.content).filter_by(
        tab_id=tab_id, kind=TicketKind.CHECK, status=TicketStatus.PRINTED, dismissed_by=None
    )
    for content in db_session.scalars(query.order_by(KitchenTicket.created_at.desc())):
        candidate = TicketContent.model_validate(content)
        if _get_totals_input(candidate) == _get_totals_input(check):
            return candidate
    return None


def _get_totals_input(content: TicketContent) -> tuple[object, ...]:
    return content.lines, content.guests, content.check and content.check.service_fee_pct
