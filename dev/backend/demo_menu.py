from uuid import UUID

from cloche.database import db_session
from cloche.schemas.menu import CreateCategoryRequest, CreateItemRequest, CreateOptionGroupRequest
from cloche.services.menu import create_category, create_item
from cloche.services.option_groups import create_option_group

# Prices are in cents.
ITEMS_BY_CATEGORY = {
    "Starters": {
        "Soup": 1000,
        "Burrata": 1800,
        "Grilled octopus with romesco": 1950,
        "Oysters, half dozen": 2100,
        "Bread and olives": 600,
        "Beef tartare": 1700,
        "Goat cheese salad": 1400,
        "Duck rillettes": 1300,
        "Gazpacho": 900,
    },
    "Mains": {
        "Steak frites": 2600,
        "Mushroom risotto": 2200,
        "Bistro burger": 1900,
        "Sea bass": 2900,
        "Duck confit": 2700,
        "Moules marinières": 2300,
        "Coq au vin": 2500,
        "Lamb shoulder": 3100,
        "Ratatouille": 1800,
        "Croque madame": 1600,
    },
    "Sides": {
        "French fries": 600,
        "Green salad": 550,
        "Gratin dauphinois": 750,
        "Green beans": 650,
    },
    "Desserts": {
        "Crème brûlée": 850,
        "Tarte Tatin": 950,
        "Chocolate mousse": 800,
        "Cheese board": 1500,
        "Lemon sorbet": 650,
        "Profiteroles": 900,
    },
    "Wine and beer": {
        "House red": 800,
        "House white": 800,
        "Rosé de Provence": 900,
        "Champagne": 1600,
        "Draught beer": 700,
        "Cider": 650,
        "Kir": 850,
        "Aperol spritz": 1100,
    },
    "Soft drinks": {
        "Still water": 400,
        "Sparkling water": 450,
        "Lemonade": 500,
        "Orange juice": 550,
        "Cola": 450,
        "Espresso": 300,
        "Café crème": 450,
        "Mint tea": 400,
    },
}
BAR_CATEGORIES = {"Wine and beer", "Soft drinks"}
CHOICES_BY_GROUP = {
    "Cooking": {"Rare": 0, "Medium rare": 0, "Medium": 0, "Well done": 0},
    "Extras": {"Pepper sauce": 200, "Fried egg": 250},
    "Size": {"Glass": 0, "Carafe": 1200, "Bottle": 2400},
}
OPTIONAL_GROUPS = {"Extras"}
GROUPS_BY_ITEM = {
    "Steak frites": ["Cooking", "Extras"],
    "Bistro burger": ["Cooking"],
    "French fries": ["Extras"],
    "House red": ["Size"],
    "House white": ["Size"],
}
SOLD_OUT_ITEMS = {"Oysters, half dozen"}
INACTIVE_ITEMS = {"Gazpacho"}


def seed_demo_menu(restaurant_id: UUID) -> None:
    group_ids_by_name = {name: _seed_group(restaurant_id, name) for name in CHOICES_BY_GROUP}
    for category_name, prices_by_item in ITEMS_BY_CATEGORY.items():
        category = create_category(restaurant_id, CreateCategoryRequest(name=category_name))
        db_session.flush()
        for name, price_cents in prices_by_item.items():
            request = CreateItemRequest(
                category_id=category.id,
                name=name,
                price_cents=price_cents,
                active=name not in INACTIVE_ITEMS,
                print_to_kitchen=category_name not in BAR_CATEGORIES,
                option_group_ids=[
                    group_ids_by_name[group] for group in GROUPS_BY_ITEM.get(name, [])
                ],
            )
            create_item(restaurant_id, request).sold_out = name in SOLD_OUT_ITEMS


def _seed_group(restaurant_id: UUID, group_name: str) -> UUID:
    request = CreateOptionGroupRequest(
        name=group_name,
        is_required=group_name not in OPTIONAL_GROUPS,
        allows_multiple=group_name in OPTIONAL_GROUPS,
        choices=[
            {"name": name, "price_cents": price_cents}
            for name, price_cents in CHOICES_BY_GROUP[group_name].items()
        ],
    )
    return create_option_group(restaurant_id, request).id
