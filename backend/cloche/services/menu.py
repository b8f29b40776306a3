from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import update

from cloche.database import db_session
from cloche.errors import check_limit
from cloche.limits import MAX_MENU_ITEM_COUNT
from cloche.models import MenuCategory, MenuItem, OptionGroup, get_current_time
from cloche.schemas.menu import CreateCategoryRequest, CreateItemRequest, UpdateItemRequest
from cloche.services.records import (
    count_records,
    find_record,
    get_next_sort,
    get_record,
    get_records_by_id,
    select_records,
    update_record,
)

Sortable = MenuCategory | MenuItem


def create_category(restaurant_id: UUID, request: CreateCategoryRequest) -> MenuCategory:
    if find_record(MenuCategory, restaurant_id, request.id):
        return rename_category(restaurant_id, request.id, request.name)

    sort = get_next_sort(MenuCategory, restaurant_id)
    category = MenuCategory(restaurant_id=restaurant_id, sort=sort, **request.model_dump())
    db_session.add(category)
    return category


def rename_category(restaurant_id: UUID, category_id: UUID, name: str) -> MenuCategory:
    category = get_record(MenuCategory, restaurant_id, category_id)
    category.name = name
    return category


def delete_category(restaurant_id: UUID, category_id: UUID) -> MenuCategory:
    """Soft-delete the category and its items."""
    category = get_record(MenuCategory, restaurant_id, category_id)
    category.deleted_at = get_current_time()
    db_session.execute(
        update(MenuItem)
        .filter_by(restaurant_id=restaurant_id, category_id=category_id, deleted_at=None)
        .values(deleted_at=category.deleted_at)
    )
    return category


def reorder_categories(restaurant_id: UUID, category_ids: list[UUID]) -> None:
    query = select_records(MenuCategory, restaurant_id).order_by(MenuCategory.sort)
    categories_by_id = get_records_by_id(MenuCategory, restaurant_id, category_ids)
    _assign_sort([categories_by_id[id_] for id_ in category_ids], db_session.scalars(query).all())


def reorder_items(restaurant_id: UUID, category_id: UUID, item_ids: list[UUID]) -> None:
    category = get_record(MenuCategory, restaurant_id, category_id)
    query = (
        select_records(MenuItem, restaurant_id).filter_by(category=category).order_by(MenuItem.sort)
    )
    items_by_id = get_records_by_id(MenuItem, restaurant_id, item_ids)
    _assign_sort([items_by_id[id_] for id_ in item_ids], db_session.scalars(query).all())


def create_item(restaurant_id: UUID, request: CreateItemRequest) -> MenuItem:
    if find_record(MenuItem, restaurant_id, request.id):
        # The manager may have edited the form between the two attempts.
        return update_item(restaurant_id, request.id, UpdateItemRequest.model_validate(request))

    item_count = count_records(MenuItem, restaurant_id)
    check_limit("name", "menu item count", item_count + 1, MAX_MENU_ITEM_COUNT)
    _check_references(restaurant_id, request)
    sort = get_next_sort(MenuItem, restaurant_id)
    item = MenuItem(restaurant_id=restaurant_id, sort=sort, **request.model_dump())
    db_session.add(item)
    return item


def update_item(restaurant_id: UUID, item_id: UUID, request: UpdateItemRequest) -> MenuItem:
    item = get_record(MenuItem, restaurant_id, item_id)
    _check_references(restaurant_id, request)
    if request.category_id not in (None, item.category_id):
        item.sort = get_next_sort(MenuItem, restaurant_id)
    update_record(item, request.get_changed_fields())
    return item


def set_item_sold_out(restaurant_id: UUID, item_id: UUID, is_sold_out: bool) -> MenuItem:
    item = get_record(MenuItem, restaurant_id, item_id)
    item.sold_out = is_sold_out
    return item


def delete_item(restaurant_id: UUID, item_id: UUID) -> MenuItem:
    item = get_record(MenuItem, restaurant_id, item_id)
    item.deleted_at = get_current_time()
    return item


def _assign_sort(requested_order: Sequence[Sortable], current_order: Sequence[Sortable]) -> None:
    """Ignore a requested record that was deleted or moved, and append the omitted ones."""
    current_records = set(current_order)
    for index, record in enumerate(dict.fromkeys([*requested_order, *current_order])):
        if record in current_records:
            record.sort = index


def _check_references(restaurant_id: UUID, request: CreateItemRequest | UpdateItemRequest) -> None:
    if request.category_id is not None:
        get_record(MenuCategory, restaurant_id, request.category_id)
    for group_id in request.option_group_ids or []:
        get_record(OptionGroup, restaurant_id, group_id)
