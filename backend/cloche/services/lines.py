from uuid import UUID, uuid4

from cloche.database import db_session
from cloche.errors import FieldError, TableChangedError
from cloche.models import LineStatus, Member, TabLine, TicketKind, get_current_time
from cloche.schemas.rounds import CancelLineRequest
from cloche.services.changes import ChangeSet
from cloche.services.records import get_record
from cloche.services.tabs import invalidate_check, resolve_open_tab
from cloche.services.tickets import build_ticket, find_replay


def cancel_line(member: Member, line_id: UUID, request: CancelLineRequest) -> ChangeSet:
    if replay := find_replay(member, request.id):
        return replay

    line = get_record(TabLine, member.restaurant_id, line_id)
    tab = resolve_open_tab(member.restaurant_id, line.tab_id)
    if line.status != LineStatus.SENT or line.qty != request.expected_qty:
        raise TableChangedError(
            f"expected a sent line with qty {request.expected_qty}, "
            f"got a {line.status} line with qty {line.qty}"
        )

    cancelled_line = split_line(line, request.qty)
    cancelled_line.status = LineStatus.CANCELLED
    cancelled_line.cancellation_id = request.id
    cancelled_line.cancel_reason = request.reason
    cancelled_line.cancelled_by = member.id
    cancelled_line.cancelled_at = get_current_time()
    invalidate_check(tab)

    ticket = build_ticket(
        member,
        tab,
        request,
        TicketKind.CANCELLATION,
        [cancelled_line],
        round_number=line.round,
        preceding_ticket_id=line.ticket_id,
        cancel_reason=request.reason,
    )
    db_session.add(ticket)
    return ChangeSet(member.restaurant, tables=[tab.table], tickets=[ticket])


def split_line(line: TabLine, qty: int) -> TabLine:
    """Return a line with `qty` of `line`'s units. A remainder keeps `line`'s ID."""
    if qty > line.qty:
        raise FieldError("qty", f"qty must be between 1 and {line.qty}, got {qty}")
    if qty == line.qty:
        return line

    new_line = TabLine(**line.get_column_values() | {"id": uuid4(), "qty": qty})
    line.qty -= qty
    db_session.add(new_line)
    return new_line
