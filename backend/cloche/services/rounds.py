from uuid import UUID

from sqlalchemy import bindparam, func, select

from cloche.database import db_session
from cloche.errors import check_limit
from cloche.limits import MAX_LINES_PER_TAB
from cloche.models import Member, Round, TabLine, TicketKind
from cloche.schemas.rounds import SendRoundRequest
from cloche.services.bulk_inserts import insert_records
from cloche.services.changes import ChangeSet
from cloche.services.round_lines import build_lines
from cloche.services.tabs import invalidate_check, resolve_open_tab
from cloche.services.tickets import build_ticket, find_replay

_ROUND_AND_LINE_COUNTS = select(
    select(func.count()).where(Round.tab_id == bindparam("tab_id")).scalar_subquery(),
    select(func.count()).where(TabLine.tab_id == bindparam("tab_id")).scalar_subquery(),
)


def send_round(member: Member, tab_id: UUID, request: SendRoundRequest) -> ChangeSet:
    if replay := find_replay(member, request.id):
        return replay

    tab = resolve_open_tab(member.restaurant_id, tab_id)
    new_round = Round(
        id=request.id,
        restaurant_id=member.restaurant_id,
        tab_id=tab.id,
        number=get_next_round_number(tab.id, len(request.lines)),
        sent_by=member.id,
        sent_at=request.occurred_at,
    )
    lines = build_lines(member.restaurant, new_round, request.lines)
    if tab.id != tab_id:
        # The same seat numbers on the successor belong to other guests.
        for line in lines:
            line.seat = None

    kitchen_lines = [line for line in lines if line.print_to_kitchen]
    ticket = build_ticket(
        member, tab, request, TicketKind.ROUND, kitchen_lines, round_number=new_round.number
    )
    insert_records(new_round, *lines, ticket)
    invalidate_check(tab)
    return ChangeSet(member.restaurant, tables=[tab.table], tickets=[ticket])


def get_next_round_number(tab_id: UUID, new_line_count: int) -> int:
    """Raise FieldError if the tab has no capacity for `new_line_count` more lines."""
    round_count, line_count = db_session.execute(_ROUND_AND_LINE_COUNTS, {"tab_id": tab_id}).one()
    check_limit("lines", "line count of a tab", line_count + new_line_count, MAX_LINES_PER_TAB)
    return int(round_count) + 1
