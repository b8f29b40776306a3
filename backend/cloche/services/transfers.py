from collections.abc import Sequence
from itertools import groupby
from uuid import UUID

from sqlalchemy import select

from cloche.database import db_session
from cloche.errors import FieldError, TableChangedError
from cloche.models import (
    DiningTable,
    KitchenTicket,
    LineStatus,
    Member,
    Round,
    Tab,
    TabLine,
    TicketKind,
    TicketStatus,
    TransferKind,
    TransferLog,
    get_current_time,
)
from cloche.schemas.transfers import LineSelection, TransferTabRequest
from cloche.services.changes import ChangeSet
from cloche.services.closing import list_open_calls, mark_tab_closed
from cloche.services.expected_tabs import get_unchanged_tab, list_sent_lines
from cloche.services.lines import split_line
from cloche.services.records import get_record, get_records_by_id
from cloche.services.rounds import get_next_round_number
from cloche.services.tabs import find_open_tab, invalidate_check, join_allergy_notes
from cloche.services.tickets import build_ticket, find_replay


def transfer_tab(member: Member, tab_id: UUID, request: TransferTabRequest) -> ChangeSet:
    if replay := find_replay(member, request.id):
        table_ids = {request.expected_tab.table_id, request.to_table_id}
        replay.tables += get_records_by_id(DiningTable, member.restaurant_id, table_ids).values()
        return replay

    to_table = get_record(DiningTable, member.restaurant_id, request.to_table_id)
    source, lines = get_unchanged_tab(member.restaurant, tab_id, request.expected_tab)
    from_table = source.table
    target = _find_expected_target(source, request)

    if target is None:
        kind = TransferKind.MOVE
        target = source
        _move_tab(source, to_table)
    elif request.lines is None:
        kind = TransferKind.MERGE
        _merge_tabs(source, target)
    else:
        kind = TransferKind.LINES
        lines = _move_selected_lines(source, target, request.lines)

    tickets: list[KitchenTicket] = []
    if target is not source and not list_sent_lines(source.id):
        tickets += _reassign_unprinted_tickets(source, target)
        _close_with_successor(member, source, target)

    log_entry = TransferLog(
        id=request.id,
        restaurant_id=member.restaurant_id,
        kind=kind,
        from_table_id=from_table.id,
        to_table_id=to_table.id,
        from_table_label=from_table.label,
        to_table_label=to_table.label,
        from_tab_id=source.id,
        to_tab_id=target.id,
        line_ids=[line.id for line in lines],
        by=member.id,
    )
    db_session.add(log_entry)
    slip = build_ticket(
        member,
        target,
        request,
        TicketKind.TRANSFER,
        [line for line in lines if line.print_to_kitchen],
        from_table_label=from_table.label,
    )
    db_session.add(slip)
    return ChangeSet(member.restaurant, tables=[from_table, to_table], tickets=[slip, *tickets])


def _find_expected_target(source: Tab, request: TransferTabRequest) -> Tab | None:
    """Return the target table's open tab, if it is the one that the waiter saw."""
    if request.to_table_id == source.table_id:
        message = f"toTableId must differ from the tab's table, got {request.to_table_id}"
        raise FieldError("toTableId", message)

    target = find_open_tab(request.to_table_id)
    target_id = target.id if target else None
    if target_id != request.expected_target_tab_id:
        raise TableChangedError(
            f"expected the target tab {request.expected_target_tab_id}, got {target_id}"
        )
    return target


def _move_tab(tab: Tab, to_table: DiningTable) -> None:
    for call in list_open_calls(tab):
        call.table_id = to_table.id
    tab.table = to_table


def _merge_tabs(source: Tab, target: Tab) -> None:
    # A seat number exceeds `guests` if the guest count was lowered after the order.
    seat_offset = max([target.guests, *(line.seat or 0 for line in list_sent_lines(target.id))])
    lines = _list_lines(source)
    for line in lines:
        if line.seat is not None:
            line.seat += seat_offset
    _append_lines(source, target, lines)
    target.guests += source.guests
    target.customer_name = target.customer_name or source.customer_name


def _move_selected_lines(
    source: Tab, target: Tab, selections: list[LineSelection]
) -> list[TabLine]:
    """Return the sent lines that arrived on `target`."""
    selected_lines = _split_selected_lines(source, selections)
    other_lines = set(_list_lines(source)).difference(selected_lines)
    # History excludes an emptied tab, so its cancellations must move too.
    is_emptied = all(line.status == LineStatus.CANCELLED for line in other_lines)
    lines = [*selected_lines, *other_lines] if is_emptied else selected_lines
    for line in lines:
        line.seat = None
    _append_lines(source, target, lines)
    invalidate_check(source)
    return sorted(selected_lines, key=_get_line_position)


def _split_selected_lines(source: Tab, selections: list[LineSelection]) -> list[TabLine]:
    line_ids = [selection.id for selection in selections]
    lines_by_id = get_records_by_id(TabLine, source.restaurant_id, line_ids)
    for line in lines_by_id.values():
        if line.tab_id != source.id or line.status != LineStatus.SENT:
            raise TableChangedError(f"line {line.id} is not a sent line of tab {source.id}")
    return [split_line(lines_by_id[selection.id], selection.qty) for selection in selections]


def _append_lines(source: Tab, target: Tab, lines: Sequence[TabLine]) -> None:
    """Add one round to `target` for each round of `source` that `lines` belong to."""
    first_number = get_next_round_number(target.id, len(lines))
    source_rounds = db_session.scalars(select(Round).filter_by(tab_id=source.id))
    source_rounds_by_number = {source_round.number: source_round for source_round in source_rounds}
    line_groups = groupby(sorted(lines, key=_get_line_position), key=lambda line: line.round)

    for number, (source_number, round_lines) in enumerate(line_groups, start=first_number):
        source_round = source_rounds_by_number[source_number]
        new_round = Round(
            restaurant_id=target.restaurant_id,
            tab_id=target.id,
            number=number,
            sent_by=source_round.sent_by,
            sent_at=source_round.sent_at,
            origin_label=source.table.label,
            lines=list(round_lines),
        )
        db_session.add(new_round)

    target.allergy_note = join_allergy_notes(target.allergy_note, source.allergy_note)
    invalidate_check(target)


def _reassign_unprinted_tickets(source: Tab, target: Tab) -> Sequence[KitchenTicket]:
    """Tab Detail shows a tab's failed tickets, and `source` is about to have no screen."""
    query = select(KitchenTicket).where(
        KitchenTicket.tab_id == source.id, KitchenTicket.status != TicketStatus.PRINTED
    )
    tickets = db_session.scalars(query).all()
    for ticket in tickets:
        ticket.tab_id = target.id
    return tickets


def _close_with_successor(member: Member, source: Tab, target: Tab) -> None:
    mark_tab_closed(member.restaurant, source, get_current_time())
    source.successor_tab_id = target.id

    push_times = filter(None, [source.last_call_pushed_at, target.last_call_pushed_at])
    target.last_call_pushed_at = max(push_times, default=None)
    if calls := list_open_calls(source, target):
        oldest_call, *newer_calls = calls
        for call in newer_calls:
            call.mark_attended(member.id)
        # The unique index allows one open call per table, so those updates must come first.
        db_session.flush()
        oldest_call.tab_id = target.id
        oldest_call.table_id = target.table_id


def _list_lines(tab: Tab) -> Sequence[TabLine]:
    return db_session.scalars(select(TabLine).filter_by(tab_id=tab.id)).all()


def _get_line_position(line: TabLine) -> tuple[int, int]:
    return line.round, line.sort
