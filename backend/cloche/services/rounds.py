import math
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import joinedload

from cloche.database import db_session
from cloche.errors import check_limit
from cloche.limits import MAX_LINES_PER_TAB
from cloche.models import (
    LineStatus,
    Member,
    MenuCategory,
    MenuItem,
    OptionChoice,
    Restaurant,
    Round,
    TabLine,
    TicketKind,
    get_current_time,
)
from cloche.schemas.rounds import CustomItem, RoundLineRequest, SendRoundRequest
from cloche.schemas.tabs import LineOption
from cloche.services.bulk_inserts import insert_records
from cloche.services.changes import ChangeSet
from cloche.services.records import get_records_by_id
from cloche.services.tabs import invalidate_check, resolve_open_tab
from cloche.services.tickets import build_ticket, find_replay

MAX_RECENT_NOTE_COUNT = 5

OrderedItem = MenuItem | CustomItem

_LOAD_CATEGORY_SORT = joinedload(MenuItem.category, innerjoin=True).load_only(MenuCategory.sort)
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
    lines = _build_lines(member.restaurant, new_round, request.lines)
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


def _build_lines(
    restaurant: Restaurant, new_round: Round, line_requests: list[RoundLineRequest]
) -> list[TabLine]:
    """Snapshot names and prices from the menu, and return the lines in menu category order."""
    items_by_line_id = _get_ordered_items(restaurant.id, line_requests)
    choice_ids = {choice_id for line in line_requests for choice_id in line.choice_ids}
    choices_by_id = get_records_by_id(OptionChoice, restaurant.id, choice_ids)
    sorted_requests = sorted(
        line_requests, key=lambda line: _get_category_sort(items_by_line_id[line.id])
    )

    lines = []
    for line_index, line_request in enumerate(sorted_requests):
        item = items_by_line_id[line_request.id]
        options = [
            LineOption.model_validate(choices_by_id[choice_id])
            for choice_id in line_request.choice_ids
        ]
        line = TabLine(
            id=line_request.id,
            restaurant_id=restaurant.id,
            tab_id=new_round.tab_id,
            round=new_round.number,
            sort=line_index,
            ticket_id=new_round.id,
            menu_item_id=line_request.menu_item_id,
            name_snapshot=item.name,
            price_cents_snapshot=item.price_cents + sum(option.price_cents for option in options),
            options=[option.model_dump(mode="json") for option in options],
            print_to_kitchen=item.print_to_kitchen,
            qty=line_request.qty,
            note=line_request.note,
            seat=line_request.seat,
            status=LineStatus.SENT,
            added_by=new_round.sent_by,
            created_at=get_current_time(),
        )
        lines.append(line)
        if line.note and isinstance(item, MenuItem):
            _add_recent_note(restaurant, item, line.note)
    return lines


def _get_ordered_items(
    restaurant_id: UUID, lines: list[RoundLineRequest]
) -> dict[UUID, OrderedItem]:
    """Inactive, sold-out and deleted items are accepted: the kitchen may be cooking them."""
    menu_item_ids = {line.menu_item_id for line in lines if line.menu_item_id}
    menu_items_by_id = get_records_by_id(
        MenuItem, restaurant_id, menu_item_ids, _LOAD_CATEGORY_SORT
    )
    items_by_line_id: dict[UUID, OrderedItem] = {}
    for line in lines:
        if line.menu_item_id is not None:
            items_by_line_id[line.id] = menu_items_by_id[line.menu_item_id]
        elif line.custom_item is not None:
            items_by_line_id[line.id] = line.custom_item
    return items_by_line_id


def _get_category_sort(item: OrderedItem) -> float:
    return item.category.sort if isinstance(item, MenuItem) else math.inf


def _add_recent_note(restaurant: Restaurant, item: MenuItem, note: str) -> None:
    if note not in item.recent_notes:
        item.recent_notes = [note, *item.recent_notes][:MAX_RECENT_NOTE_COUNT]
        # No menu.changed event: suggestions can wait for the phones' periodic refetch.
        restaurant.menu_revision = restaurant.revision
