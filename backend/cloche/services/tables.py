from uuid import UUID

from sqlalchemy import func

from cloche.database import db_session
from cloche.errors import ErrorCode, FieldError, check_limit
from cloche.limits import MAX_TABLE_COUNT
from cloche.models import DiningTable, Restaurant, Zone
from cloche.schemas.tables import CreateTableRequest
from cloche.services.changes import ChangeSet
from cloche.services.records import count_records, get_record, select_records
from cloche.services.table_placement import generate_free_positions


def create_table(restaurant: Restaurant, request: CreateTableRequest) -> ChangeSet:
    table_count = count_records(DiningTable, restaurant.id)
    check_limit("label", "table count", table_count + 1, MAX_TABLE_COUNT)
    _check_label_unused(restaurant.id, request.label)
    zone = _get_zone(restaurant.id, request.zone_id)
    neighbor_query = select_records(DiningTable, restaurant.id).filter_by(zone_id=zone.id)
    neighbors = db_session.scalars(neighbor_query).all()
    free_x, free_y = next(generate_free_positions(neighbors, request.w, request.h))

    table = DiningTable(
        restaurant_id=restaurant.id,
        zone_id=zone.id,
        label=request.label,
        x=free_x if request.x is None else request.x,
        y=free_y if request.y is None else request.y,
        w=request.w,
        h=request.h,
        shape=request.shape,
    )
    db_session.add(table)
    return ChangeSet(restaurant, tables=[table])


def _check_label_unused(restaurant_id: UUID, label: str) -> None:
    has_label = func.lower(DiningTable.label) == func.lower(label)
    if db_session.scalar(select_records(DiningTable, restaurant_id).where(has_label)):
        raise FieldError("label", f"label {label!r} is already in use", ErrorCode.LABEL_TAKEN)


def _get_zone(restaurant_id: UUID, zone_id: UUID | None) -> Zone:
    """Return the first zone if `zone_id` is None."""
    if zone_id is not None:
        return get_record(Zone, restaurant_id, zone_id)
    query = select_records(Zone, restaurant_id).order_by(Zone.sort).limit(1)
    return db_session.scalars(query).one()
