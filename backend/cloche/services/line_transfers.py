"""Moves lines from one open tab to another."""

from collections.abc import Sequence
from itertools import groupby

from sqlalchemy import select

from cloche.database import db_session
from cloche.errors import TableChangedError
from cloche.models import LineStatus, Round, Tab, TabLine
from cloche.schemas.transfers import LineSelection
from cloche.services.expected_tabs import list_sent_lines
from cloche.services.lines import split_line
from cloche.services.records import get_records_by_id
from cloche.services.rounds import get_next_round_number
from cloche.services.tabs import invalidate_check, join_allergy_notes


def merge_tabs(source: Tab, target: Tab) -> None:
    # A seat number exceeds `guests` if the guest count was lowered after the order.
    seat_offset = max([target.guests, *(line.seat or 0 for line in list_sent_lines(target.id))])
    lines = _list_lines(source)
    for line in lines:
        if line.seat is not None:
            line.seat += seat_offset
    _append_lines(source, target, lines)
    target.guests += source.guests
    target.customer_name = target.customer_name or source.customer_name


def move_selected_lines(source: Tab, target: Tab, selections: list[LineSelection]) -> list[TabLine]:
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


def _list_lines(tab: Tab) -> Sequence[TabLine]:
    return db_session.scalars(select(TabLine).filter_by(tab_id=tab.id)).all()


def _get_line_position(line: TabLine) -> tuple[int, int]:
    return line.round, line.sort
