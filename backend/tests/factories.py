"""Each factory commits one record. Keyword arguments override its column values."""

import secrets
from datetime import timedelta

from sqlalchemy import select, update
from sqlalchemy.orm import sessionmaker

from cloche.models import (
    CallStatus,
    DiningTable,
    Language,
    Member,
    MemberRole,
    MemberStatus,
    MenuCategory,
    MenuItem,
    OptionChoice,
    OptionGroup,
    Restaurant,
    Tab,
    TableShape,
    TabStatus,
    User,
    UserSession,
    WaiterCall,
    Zone,
    get_current_time,
)
from cloche.services.sessions import hash_token

open_session = sessionmaker(expire_on_commit=False)


def insert_record(model, defaults, overrides):
    record = model(**defaults | overrides)
    with open_session.begin() as session:
        session.add(record)
    return record


def list_records(model, **filters):
    with open_session() as session:
        return session.scalars(select(model).filter_by(**filters)).all()


def update_stored_record(record, **values):
    with open_session.begin() as session:
        session.execute(update(type(record)).filter_by(id=record.id).values(**values))


def create_restaurant(**overrides):
    defaults = {
        "name": "Test Bistro",
        "service_fee_pct": 10,
        "currency": "USD",
        "time_zone": "UTC",
        "language": Language.ENGLISH,
    }
    restaurant = insert_record(Restaurant, defaults, overrides)
    create_zone(restaurant, name="Main room", sort=0)
    return restaurant


def create_zone(restaurant, **overrides):
    defaults = {"restaurant_id": restaurant.id, "name": "Terrace", "sort": 1}
    return insert_record(Zone, defaults, overrides)


def create_user(**overrides):
    return insert_record(User, {"email": f"{secrets.token_hex(6)}@bistro.example"}, overrides)


def create_token(user_id, **overrides):
    token = secrets.token_urlsafe()
    insert_record(UserSession, {"user_id": user_id, "token_hash": hash_token(token)}, overrides)
    return token


def create_member(restaurant, **overrides):
    user = create_user()
    defaults = {
        "restaurant_id": restaurant.id,
        "user_id": user.id,
        "email": user.email,
        "display_name": "Mia",
        "role": MemberRole.WAITER,
        "status": MemberStatus.ACTIVE,
    }
    return insert_record(Member, defaults, overrides)


def create_invitation(restaurant, **overrides):
    defaults = {
        "restaurant_id": restaurant.id,
        "email": "zoe@bistro.example",
        "display_name": "Zoe",
        "role": MemberRole.WAITER,
        "status": MemberStatus.INVITED,
    }
    return insert_record(Member, defaults, overrides)


def create_table(restaurant, **overrides):
    [first_zone] = list_records(Zone, restaurant_id=restaurant.id, sort=0)
    defaults = {
        "restaurant_id": restaurant.id,
        "zone_id": first_zone.id,
        "label": secrets.token_hex(5),
        "x": 0,
        "y": 0,
        "w": 100,
        "h": 100,
        "shape": TableShape.SQUARE,
    }
    return insert_record(DiningTable, defaults, overrides)


def create_category(restaurant, **overrides):
    defaults = {"restaurant_id": restaurant.id, "name": "Starters", "sort": 0}
    return insert_record(MenuCategory, defaults, overrides)


def create_menu_item(restaurant, category=None, **overrides):
    defaults = {
        "restaurant_id": restaurant.id,
        "category_id": (category or create_category(restaurant)).id,
        "name": "Burrata",
        "price_cents": 1800,
        "sort": 0,
    }
    return insert_record(MenuItem, defaults, overrides)


def create_option_group(restaurant, **overrides):
    defaults = {
        "restaurant_id": restaurant.id,
        "name": "Extras",
        "is_required": False,
        "allows_multiple": True,
    }
    return insert_record(OptionGroup, defaults, overrides)


def create_option_choice(group, **overrides):
    defaults = {
        "restaurant_id": group.restaurant_id,
        "group_id": group.id,
        "name": "Fried egg",
        "price_cents": 250,
        "sort": 0,
    }
    return insert_record(OptionChoice, defaults, overrides)


def create_tab(table, member, **overrides):
    defaults = {
        "restaurant_id": table.restaurant_id,
        "table_id": table.id,
        "guests": 2,
        "opened_by": member.id,
    }
    return insert_record(Tab, defaults, overrides)


def create_closed_tab(table, member, **overrides):
    defaults = {
        "status": TabStatus.CLOSED,
        "closed_at": get_current_time(),
        "table_label_snapshot": table.label,
        "service_fee_pct_snapshot": 0,
        "fee_cents": 0,
        "total_cents": 0,
    }
    return create_tab(table, member, **defaults | overrides)


def create_call(tab, **overrides):
    defaults = {"restaurant_id": tab.restaurant_id, "table_id": tab.table_id, "tab_id": tab.id}
    return insert_record(WaiterCall, defaults, overrides)


def create_attended_call(tab, age=timedelta(0), **overrides):
    defaults = {"status": CallStatus.ATTENDED, "attended_at": get_current_time() - age}
    return create_call(tab, **defaults | overrides)
