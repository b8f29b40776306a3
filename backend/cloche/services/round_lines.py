"""Builds a new round's lines from the menu."""

import math
from uuid import UUID

from sqlalchemy.orm import joinedload

from cloche.models import (
    LineStatus,
    MenuCategory,
    MenuItem,
    OptionChoice,
    Restaurant,
    Round,
    TabLine,
    get_current_time,
)
from cloche.schemas.rounds import CustomItem, RoundLineRequest
from cloche.schemas.tabs import LineOption
from cloche.services.records import get_records_by_id

MAX_RECENT_NOTE_COUNT = 5


OrderedItem = MenuItem | CustomItem


_LOAD_CATEGORY_SORT = joinedload(MenuItem.category, innerjoin=True).load_only(MenuCategory.sort)


def build_lines(
    restaurant: Restaurant, new_round: Round, line_requests: list[RoundLineRequest]
) -> list[TabLine]:
    """Return the lines in menu category order, and add their notes to the items' recent notes."""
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
