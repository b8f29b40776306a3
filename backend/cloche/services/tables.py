from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func

from cloche.database import db_session
from cloche.errors import ConflictError, ErrorCode, FieldError, check_limit
from cloche.limits import MAX_TABLE_COUNT
from cloche.models import DiningTable, Restaurant, Zone, get_current_time
from cloche.schemas.tables import (
    DEFAULT_TABLE_SIZE,
    CreateTableBatchRequest,
    CreateTableRequest,
    UpdateTableRequest,
)
from cloche.services.changes import ChangeSet
from cloche.services.records import count_records, get_record, select_records, update_record
from cloche.services.table_placement import place_tables
from cloche.services.tabs import find_open_tab
from cloche.services.zones import list_zones


def create_table(restaurant: Restaurant, request: CreateTableRequest) -> ChangeSet:
    table = DiningTable(
        restaurant_id=restaurant.id, **request.model_dump(include={"label", "w", "h", "shape"})
    )
    _add_tables(restaurant.id, request.zone_id, [table], "label")
    update_record(table, request.model_dump(include={"x", "y"}, exclude_none=True))
    return ChangeSet(restaurant, tables=[table])


def create_table_batch(restaurant: Restaurant, request: CreateTableBatchRequest) -> ChangeSet:
    tables = [
        DiningTable(
            restaurant_id=restaurant.id,
            label=label,
            w=DEFAULT_TABLE_SIZE,
            h=DEFAULT_TABLE_SIZE,
            shape=request.shape,
        )
        for label in request.labels
    ]
    _add_tables(restaurant.id, request.zone_id, tables, "labels")
    return ChangeSet(restaurant, tables=tables)


def update_table(restaurant: Restaurant, table_id: UUID, request: UpdateTableRequest) -> ChangeSet:
    table = get_record(DiningTable, restaurant.id, table_id)
    if request.label is not None:
        _check_labels_unused(restaurant.id, [request.label], "label", renamed_table_id=table.id)
    if request.zone_id is not None and request.zone_id != table.zone_id:
        place_tables([table], get_record(Zone, restaurant.id, request.zone_id))
    update_record(table, request.get_changed_fields())
    return ChangeSet(restaurant, tables=[table])


def delete_table(restaurant: Restaurant, table_id: UUID) -> ChangeSet:
    table = get_record(DiningTable, restaurant.id, table_id)
    if tab := find_open_tab(table.id):
        raise ConflictError(ErrorCode.TABLE_OCCUPIED, f"table {table.id} has the open tab {tab.id}")
    table.deleted_at = get_current_time()
    return ChangeSet(restaurant, is_restaurant_changed=True)


def _add_tables(
    restaurant_id: UUID, zone_id: UUID | None, tables: Sequence[DiningTable], field: str
) -> None:
    """Add `tables` to the zone, or to the first zone if `zone_id` is None."""
    table_count = count_records(DiningTable, restaurant_id) + len(tables)
    check_limit(field, "table count", table_count, MAX_TABLE_COUNT)
    _check_labels_unused(restaurant_id, [table.label for table in tables], field)
    zone = get_record(Zone, restaurant_id, zone_id) if zone_id else list_zones(restaurant_id)[0]
    place_tables(tables, zone)
    db_session.add_all(tables)


def _check_labels_unused(
    restaurant_id: UUID, labels: Sequence[str], field: str, renamed_table_id: UUID | None = None
) -> None:
    query = select_records(DiningTable, restaurant_id).where(
        func.lower(DiningTable.label).in_([func.lower(label) for label in labels]),
        DiningTable.id.is_distinct_from(renamed_table_id),
    )
    if table := db_session.scalar(query):
        raise FieldError(field, f"label {table.label!r} is already in use", ErrorCode.LABEL_TAKEN)
