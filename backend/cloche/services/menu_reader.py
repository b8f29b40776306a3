from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.orm import contains_eager

from cloche.database import db_session
from cloche.models import MenuCategory, MenuItem, OptionChoice, OptionGroup, Restaurant
from cloche.schemas.menu import (
    MenuCategoryResponse,
    MenuItemFields,
    MenuResponse,
    OptionGroupResponse,
)
from cloche.services.business_days import get_business_day_start, get_current_business_day
from cloche.services.popular_items import list_popular_item_ids
from cloche.services.records import select_fields, select_records

# Selects columns, because ORM instances would double the time and the memory of a large menu.
_ITEM_FIELDS = select_fields(MenuItem, MenuItemFields)


def get_menu_version(restaurant: Restaurant) -> str:
    """The business day is part of the version, because the popular items change with it."""
    return f"{restaurant.menu_revision}-{get_current_business_day(restaurant.time_zone)}"


def read_menu(restaurant: Restaurant) -> MenuResponse:
    version = get_menu_version(restaurant)
    business_day = get_current_business_day(restaurant.time_zone)
    day_start = get_business_day_start(business_day, restaurant.time_zone)
    categories = select_records(MenuCategory, restaurant.id).order_by(MenuCategory.sort)
    groups = select_records(OptionGroup, restaurant.id).order_by(OptionGroup.name)
    return MenuResponse(
        version=version,
        categories=read_categories(restaurant.id, db_session.scalars(categories).all()),
        option_groups=read_option_groups(restaurant.id, db_session.scalars(groups).all()),
        popular_item_ids=list_popular_item_ids(restaurant.id, day_start),
    )


def read_categories(
    restaurant_id: UUID, categories: Sequence[MenuCategory]
) -> list[MenuCategoryResponse]:
    query = _ITEM_FIELDS.where(
        MenuItem.restaurant_id == restaurant_id,
        MenuItem.category_id.in_([category.id for category in categories]),
        MenuItem.deleted_at.is_(None),
    )
    items_by_category_id = defaultdict(list)
    # The connection yields one row at a time. The session would build all of them first.
    for row in db_session.connection().execute(query.order_by(MenuItem.sort)):
        items_by_category_id[row.category_id].append(MenuItemFields(**row._asdict()))
    return [
        MenuCategoryResponse(
            id=category.id,
            name=category.name,
            sort=category.sort,
            items=items_by_category_id[category.id],
        )
        for category in categories
    ]


def read_option_groups(
    restaurant_id: UUID, groups: Sequence[OptionGroup]
) -> list[OptionGroupResponse]:
    query = select_records(OptionChoice, restaurant_id).order_by(OptionChoice.sort)
    choices_by_group_id = defaultdict(list)
    for choice in db_session.scalars(query):
        choices_by_group_id[choice.group_id].append(choice)
    return [
        OptionGroupResponse(
            id=group.id,
            name=group.name,
            is_required=group.is_required,
            allows_multiple=group.allows_multiple,
            choices=choices_by_group_id[group.id],
        )
        for group in groups
    ]


def list_items_in_menu_order(restaurant_id: UUID) -> Sequence[MenuItem]:
    """Return the items with their `category` loaded."""
    query = (
        select_records(MenuItem, restaurant_id)
        .join(MenuItem.category)
        .options(contains_eager(MenuItem.category))
        .order_by(MenuCategory.sort, MenuItem.sort)
    )
    return db_session.scalars(query).all()
