from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from cloche.database import db_session
from cloche.errors import FieldError, TableChangedError
from cloche.models import (
    DiningTable,
    KitchenTicket,
    Member,
    Tab,
    TicketKind,
    TicketStatus,
    TransferKind,
    TransferLog,
    get_current_time,
)
from cloche.schemas.transfers import TransferTabRequest
from cloche.services.calls import list_open_calls
from cloche.services.changes import ChangeSet
from cloche.services.closing import mark_tab_closed
from cloche.services.expected_tabs import get_unchanged_tab, list_sent_lines
from cloche.services.line_transfers import merge_tabs, move_selected_lines
from cloche.services.records import get_record, get_records_by_id
from cloche.services.tabs import find_open_tab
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
        merge_tabs(source, target)
    else:
        kind = TransferKind.LINES
        lines = move_selected_lines(source, target, request.lines)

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
