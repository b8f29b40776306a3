from collections.abc import Iterable
from uuid import UUID

from cloche.database import db_session
from cloche.errors import ConflictError, ErrorCode, FieldError, check_limit
from cloche.limits import MAX_ZONE_COUNT
from cloche.models import Restaurant, Zone, get_current_time
from cloche.services.changes import ChangeSet
from cloche.services.records import get_next_sort, get_record, select_records
from cloche.services.table_placement import list_zone_tables, place_tables


def list_zones(restaurant_id: UUID) -> list[Zone]:
    """Return the zones in display order. A restaurant always has at least one."""
    return list(db_session.scalars(select_records(Zone, restaurant_id).order_by(Zone.sort)))


def create_zone(restaurant_id: UUID, name: str) -> Zone:
    zones = list_zones(restaurant_id)
    check_limit("name", "zone count", len(zones) + 1, MAX_ZONE_COUNT)
    _check_name_unused(name, zones)
    zone = Zone(restaurant_id=restaurant_id, name=name, sort=get_next_sort(Zone, restaurant_id))
    db_session.add(zone)
    return zone


def rename_zone(restaurant_id: UUID, zone_id: UUID, name: str) -> Zone:
    zone = get_record(Zone, restaurant_id, zone_id)
    _check_name_unused(name, _list_other_zones(zone))
    zone.name = name
    return zone


def delete_zone(restaurant: Restaurant, zone_id: UUID) -> ChangeSet:
    """Soft-delete the zone, and move its tables to the first remaining zone."""
    zone = get_record(Zone, restaurant.id, zone_id)
    other_zones = _list_other_zones(zone)
    if not other_zones:
        raise ConflictError(ErrorCode.LAST_ZONE, f"zone {zone.id} is the restaurant's only zone")
    tables = list_zone_tables(zone)
    place_tables(tables, other_zones[0])
    zone.deleted_at = get_current_time()
    return ChangeSet(restaurant, tables=tables, is_restaurant_changed=True)


def _list_other_zones(zone: Zone) -> list[Zone]:
    return [other for other in list_zones(zone.restaurant_id) if other.id != zone.id]


def _check_name_unused(name: str, zones: Iterable[Zone]) -> None:
    if any(zone.name.casefold() == name.casefold() for zone in zones):
        raise FieldError("name", f"name {name!r} is already in use", ErrorCode.ZONE_NAME_TAKEN)
