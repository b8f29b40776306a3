from uuid import UUID

from cloche.database import db_session
from cloche.errors import FieldError
from cloche.models import Member, TabStatus, TicketKind
from cloche.schemas.checks import PrintCheckRequest
from cloche.schemas.tickets import CheckDetails
from cloche.services.changes import ChangeSet
from cloche.services.expected_tabs import get_unchanged_tab
from cloche.services.tickets import build_ticket, find_replay


def print_check(member: Member, tab_id: UUID, request: PrintCheckRequest) -> ChangeSet:
    if replay := find_replay(member, request.id):
        return replay

    restaurant = member.restaurant
    tab, lines = get_unchanged_tab(restaurant, tab_id, request.expected_tab)
    if not lines:
        raise FieldError("expectedTab.itemCount", "itemCount must be at least 1, got 0")

    tab.status = TabStatus.CHECK_PRINTED
    tab.check_printed_at = request.occurred_at
    details = CheckDetails(
        restaurant_name=restaurant.name,
        service_fee_pct=restaurant.service_fee_pct,
        is_by_seat=request.is_by_seat,
    )
    ticket = build_ticket(member, tab, request, TicketKind.CHECK, lines, check=details)
    db_session.add(ticket)
    return ChangeSet(restaurant, tables=[tab.table], tickets=[ticket])
