"""A demo restaurant in mid-service."""

from decimal import Decimal
from uuid import UUID

from sqlalchemy import select
from tzlocal import get_localzone_name

from cloche.database import db_session
from cloche.models import (
    DiningTable,
    Language,
    Member,
    MemberRole,
    MemberStatus,
    Restaurant,
    TableShape,
    Zone,
)
from cloche.services.sessions import get_or_create_user
from dev.backend.demo_menu import seed_demo_menu
from dev.backend.demo_tabs import CLOSED_TABS, OPEN_TABS
from dev.backend.tab_seeding import seed_tab

DEMO_EMAIL_DOMAIN = "bistro.example"

ROLES_BY_NAME = {"Ana": MemberRole.MANAGER, "Leo": MemberRole.WAITER, "Mia": MemberRole.WAITER}
# Each frame is (x, y, w, h).
FRAMES_BY_ZONE = {
    "Main room": {
        "T1": (0, 0, 100, 100),
        "T2": (120, 0, 100, 100),
        "T3": (240, 0, 100, 100),
        "T4": (0, 120, 110, 110),
        "T5": (140, 125, 200, 100),
        "T6": (0, 250, 100, 100),
        "T7": (120, 250, 100, 100),
        "T8": (240, 250, 100, 100),
        "T9": (0, 370, 160, 90),
        "T10": (180, 370, 160, 90),
    },
    "Terrace": {"P1": (0, 0, 160, 100), "P2": (180, 0, 160, 100)},
    "Bar": {"B1": (0, 0, 100, 100), "B2": (120, 0, 100, 100)},
}
ROUND_TABLE_LABELS = {"T4", "T6", "T7", "T8", "B1", "B2"}


def has_restaurants() -> bool:
    return db_session.scalar(select(Restaurant.id).limit(1)) is not None


def seed_demo_restaurant(email_domain: str) -> None:
    """Its members sign in as ana@, leo@ and mia@ at `email_domain`."""
    restaurant = Restaurant(
        name="Test Bistro",
        service_fee_pct=Decimal(10),
        currency="USD",
        time_zone=get_localzone_name(),
        language=Language.ENGLISH,
        is_setup_dismissed=True,
    )
    db_session.add(restaurant)
    db_session.flush()
    _seed_members(restaurant.id, email_domain)
    _seed_tables(restaurant.id)
    seed_demo_menu(restaurant.id)
    for demo_tab in [*CLOSED_TABS, *OPEN_TABS]:
        seed_tab(restaurant.id, demo_tab)
    db_session.commit()


def _seed_members(restaurant_id: UUID, email_domain: str) -> None:
    for name, role in ROLES_BY_NAME.items():
        user = get_or_create_user(f"{name.lower()}@{email_domain}")
        member = Member(
            restaurant_id=restaurant_id,
            user_id=user.id,
            email=user.email,
            display_name=name,
            role=role,
            status=MemberStatus.ACTIVE,
        )
        db_session.add(member)


def _seed_tables(restaurant_id: UUID) -> None:
    for zone_index, (zone_name, frames_by_label) in enumerate(FRAMES_BY_ZONE.items()):
        zone = Zone(restaurant_id=restaurant_id, name=zone_name, sort=zone_index)
        db_session.add(zone)
        db_session.flush()
        for label, (x, y, w, h) in frames_by_label.items():
            shape = TableShape.ROUND if label in ROUND_TABLE_LABELS else TableShape.SQUARE
            db_session.add(
                DiningTable(
                    restaurant_id=restaurant_id,
                    zone_id=zone.id,
                    label=label,
                    x=x,
                    y=y,
                    w=w,
                    h=h,
                    shape=shape,
                )
            )
