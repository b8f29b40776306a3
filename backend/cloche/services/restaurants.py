from uuid import UUID

from babel.numbers import get_currency_precision
from sqlalchemy import select

from cloche.database import db_session
from cloche.errors import ConflictError, ErrorCode, FieldError, NotFoundError
from cloche.models import (
    DiningTable,
    Language,
    Member,
    MemberRole,
    MemberStatus,
    MenuItem,
    OptionChoice,
    Restaurant,
    Tab,
    TabLine,
    Zone,
)
from cloche.schemas.restaurants import CreateRestaurantRequest, UpdateRestaurantRequest
from cloche.services.address_locks import lock_account
from cloche.services.changes import ChangeSet
from cloche.services.members import derive_display_name, find_membership
from cloche.services.records import count_records, update_record
from cloche.services.sessions import Account
from cloche.services.tabs import invalidate_check

FIRST_ZONE_NAMES = {
    Language.ENGLISH: "Main room",
    Language.SPANISH: "Sala",
    Language.FRENCH: "Salle",
    Language.PORTUGUESE: "Salão",
}


def create_restaurant(account: Account, request: CreateRestaurantRequest) -> Restaurant:
    """Create a restaurant with one zone, and make the user its manager."""
    lock_account(account.email)
    if find_membership(account.user_id) is not None:
        message = f"user {account.user_id} already has an active membership"
        raise ConflictError(ErrorCode.ALREADY_MEMBER, message)

    restaurant = Restaurant(**request.model_dump(exclude={"manager_name"}))
    manager = Member(
        restaurant=restaurant,
        user_id=account.user_id,
        email=account.email,
        display_name=request.manager_name or derive_display_name(account.email),
        role=MemberRole.MANAGER,
        status=MemberStatus.ACTIVE,
    )
    db_session.add(manager)
    db_session.flush()
    zone_name = FIRST_ZONE_NAMES[restaurant.language]
    db_session.add(Zone(restaurant_id=restaurant.id, name=zone_name, sort=0))
    return restaurant


def update_restaurant(
    manager: Member, restaurant_id: UUID, request: UpdateRestaurantRequest
) -> ChangeSet:
    restaurant = manager.restaurant
    if restaurant.id != restaurant_id:
        raise NotFoundError("Restaurant", restaurant_id)
    if request.currency is not None:
        _check_currency_change(restaurant, request.currency)

    is_fee_changed = request.service_fee_pct not in (None, restaurant.service_fee_pct)
    changed_tables = _invalidate_open_checks(restaurant.id) if is_fee_changed else []
    update_record(restaurant, request.get_changed_fields())
    return ChangeSet(restaurant, tables=changed_tables, is_restaurant_changed=True)


def _check_currency_change(restaurant: Restaurant, currency: str) -> None:
    """Amounts are stored in minor units, so other decimals would change their value."""
    decimals = get_currency_precision(currency)
    if decimals != restaurant.currency_decimals and _has_stored_prices(restaurant.id):
        message = (
            f"currency must have {restaurant.currency_decimals} decimals, "
            f"got {currency} with {decimals}"
        )
        raise FieldError("currency", message, ErrorCode.CURRENCY_DECIMALS_DIFFER)


def _has_stored_prices(restaurant_id: UUID) -> bool:
    line_id = db_session.scalar(select(TabLine.id).filter_by(restaurant_id=restaurant_id).limit(1))
    has_menu_prices = any(count_records(model, restaurant_id) for model in (MenuItem, OptionChoice))
    return line_id is not None or has_menu_prices


def _invalidate_open_checks(restaurant_id: UUID) -> list[DiningTable]:
    """Invalidate the check of every open tab, and return those tabs' tables."""
    tabs = db_session.scalars(
        select(Tab).filter_by(restaurant_id=restaurant_id, closed_at=None)
    ).all()
    for tab in tabs:
        invalidate_check(tab)
    return [tab.table for tab in tabs]
