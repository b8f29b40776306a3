"""Seeds restaurants of a given size for the fault simulation and the benchmarks.

`python -m dev.backend.load_data SIZE_JSON` prints the session tokens of each restaurant as JSON.
"""

import json
import sys
from decimal import Decimal
from pathlib import Path
from uuid import UUID, uuid4

from sqlalchemy import text

from cloche.database import db_session
from cloche.models import (
    DiningTable,
    Language,
    Member,
    MemberRole,
    MemberStatus,
    MenuCategory,
    MenuItem,
    Restaurant,
    TableShape,
    Zone,
)
from cloche.schemas.base import ApiModel
from cloche.services.sessions import create_session, get_or_create_user
from cloche.wsgi import app

ITEMS_PER_CATEGORY = 40
INSERT_TABS = text(Path(__file__).with_name("load_data_tabs.sql").read_text())


class LoadSize(ApiModel):
    restaurant_count: int = 1
    member_count: int
    table_count: int
    item_count: int
    open_tab_count: int = 0
    history_day_count: int = 0


def seed_restaurant(size: LoadSize) -> list[str]:
    """Return a session token for each member. The first member is the manager."""
    restaurant = Restaurant(
        name="Load Bistro",
        service_fee_pct=Decimal(10),
        currency="USD",
        time_zone="UTC",
        language=Language.ENGLISH,
    )
    db_session.add(restaurant)
    db_session.flush()
    tokens = [_seed_member(restaurant.id, index) for index in range(size.member_count)]
    _seed_tables(restaurant.id, size.table_count)
    _seed_menu(restaurant.id, size.item_count)
    db_session.flush()
    db_session.execute(INSERT_TABS, {"restaurant_id": restaurant.id, **size.model_dump()})
    return tokens


def _seed_member(restaurant_id: UUID, member_index: int) -> str:
    user = get_or_create_user(f"{uuid4().hex}@bistro.example")
    member = Member(
        restaurant_id=restaurant_id,
        user_id=user.id,
        email=user.email,
        display_name=f"Member {member_index + 1}",
        role=MemberRole.MANAGER if member_index == 0 else MemberRole.WAITER,
        status=MemberStatus.ACTIVE,
    )
    db_session.add(member)
    return create_session(user.id)


def _seed_tables(restaurant_id: UUID, table_count: int) -> None:
    zone = Zone(restaurant_id=restaurant_id, name="Main room", sort=0)
    db_session.add(zone)
    db_session.flush()
    db_session.add_all(
        DiningTable(
            restaurant_id=restaurant_id,
            zone_id=zone.id,
            label=f"T{index + 1}",
            x=index % 10 * 120,
            y=index // 10 * 120,
            w=100,
            h=100,
            shape=TableShape.SQUARE,
        )
        for index in range(table_count)
    )


def _seed_menu(restaurant_id: UUID, item_count: int) -> None:
    for first_index in range(0, item_count, ITEMS_PER_CATEGORY):
        category = MenuCategory(
            restaurant_id=restaurant_id, name=f"Category {first_index}", sort=first_index
        )
        db_session.add_all(
            MenuItem(
                restaurant_id=restaurant_id,
                category=category,
                name=f"Dish {index + 1}",
                price_cents=500 + index % 50 * 50,
                print_to_kitchen=index % 4 != 3,
                sort=index,
            )
            for index in range(first_index, min(first_index + ITEMS_PER_CATEGORY, item_count))
        )


if __name__ == "__main__":
    load_size = LoadSize.model_validate_json(sys.argv[1])
    with app.app_context():
        db_session.execute(text("SET LOCAL statement_timeout = 0"))
        print(json.dumps([seed_restaurant(load_size) for _ in range(load_size.restaurant_count)]))
        db_session.commit()
