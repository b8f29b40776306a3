from collections.abc import Iterator, Sequence
from itertools import count

from cloche.models import DiningTable

TABLE_GAP = 20
# Three tables of the default size fill the width of a phone.
COLUMN_COUNT = 3


def generate_free_positions(
    tables: Sequence[DiningTable], width: float, height: float
) -> Iterator[tuple[float, float]]:
    """Yield the grid positions, row by row, at which a new table overlaps none of `tables`."""
    for cell_index in count():
        row_index, column_index = divmod(cell_index, COLUMN_COUNT)
        x = column_index * (width + TABLE_GAP)
        y = row_index * (height + TABLE_GAP)
        has_overlap = any(
            table.x - width < x < table.x + table.w and table.y - height < y < table.y + table.h
            for table in tables
        )
        if not has_overlap:
            yield x, y
