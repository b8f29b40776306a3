"""Places tables on a grid whose cells each hold one table of the default size."""

from collections.abc import Iterable
from itertools import count, product
from math import ceil, floor

from cloche.database import db_session
from cloche.models import DiningTable, Zone
from cloche.schemas.tables import DEFAULT_TABLE_SIZE
from cloche.services.records import select_records

TABLE_GAP = 20
CELL_SIZE = DEFAULT_TABLE_SIZE + TABLE_GAP
# Three tables of the default size fill the width of a phone.
COLUMN_COUNT = 3

Cell = tuple[int, int]


def place_tables(tables: Iterable[DiningTable], zone: Zone) -> None:
    """Move each of `tables`, which are not yet in `zone`, to the first free position there."""
    occupied_cells = {
        cell
        for neighbor in list_zone_tables(zone)
        for cell in _list_covered_cells(neighbor, neighbor.x, neighbor.y)
    }
    for table in tables:
        table.zone_id = zone.id
        table.x, table.y = _find_free_position(table, occupied_cells)
        occupied_cells.update(_list_covered_cells(table, table.x, table.y))


def list_zone_tables(zone: Zone) -> list[DiningTable]:
    query = select_records(DiningTable, zone.restaurant_id).filter_by(zone_id=zone.id)
    return list(db_session.scalars(query.order_by(DiningTable.y, DiningTable.x)))


def _find_free_position(table: DiningTable, occupied_cells: set[Cell]) -> tuple[float, float]:
    start_column_count = max(1, COLUMN_COUNT - len(_get_cell_range(0, table.w)) + 1)
    positions = (
        (column_index * CELL_SIZE, row_index * CELL_SIZE)
        for row_index in count()
        for column_index in range(start_column_count)
    )
    return next(
        (x, y) for x, y in positions if occupied_cells.isdisjoint(_list_covered_cells(table, x, y))
    )


def _list_covered_cells(table: DiningTable, x: float, y: float) -> Iterable[Cell]:
    return product(_get_cell_range(x, table.w), _get_cell_range(y, table.h))


def _get_cell_range(start: float, length: float) -> range:
    return range(floor(start / CELL_SIZE), ceil((start + length + TABLE_GAP) / CELL_SIZE))
