"""Recognizes the header row of a sheet."""

import re
import tomllib
from collections import defaultdict
from dataclasses import dataclass
from enum import StrEnum, auto
from pathlib import Path

from cloche.schemas.menu_files import RowProblemCode
from cloche.services.menu_files.cells import RowError, normalize_keyword, parse_text, truncate_text
from cloche.services.menu_files.sheets import Cells


class Column(StrEnum):
    CATEGORY = auto()
    NAME = auto()
    VARIATION = auto()
    PRICE = auto()
    KITCHEN = auto()
    ACTIVE = auto()
    ARCHIVED = auto()


REQUIRED_COLUMNS = {Column.CATEGORY, Column.NAME, Column.PRICE}
HEADINGS_PATH = Path(__file__).with_name("headings.toml")
COLUMNS_BY_KEYWORD = {
    normalize_keyword(heading): Column(column_name)
    for column_name, headings in tomllib.loads(HEADINGS_PATH.read_text("utf-8")).items()
    for heading in headings
}


@dataclass(frozen=True)
class Header:
    columns_by_index: dict[int, Column]
    cell_count: int

    def map_cells(self, cells: Cells) -> dict[Column, object]:
        return {
            column: cells[index]
            for index, column in self.columns_by_index.items()
            if index < len(cells)
        }


def parse_header(cells: Cells, currency: str) -> Header | None:
    """Return None if `cells` lacks a required heading."""
    # As in "Price (€)" and "Price EUR".
    unit_pattern = rf"\(.*\)|\[.*\]|{currency}$"
    headings = [truncate_text(parse_text(cell)) for cell in cells]
    indexes_by_keyword = defaultdict(list)
    for index, heading in enumerate(headings):
        indexes_by_keyword[normalize_keyword(re.sub(unit_pattern, "", heading))].append(index)

    indexes_by_column: dict[Column, list[int]] = {}
    for keyword, column in COLUMNS_BY_KEYWORD.items():
        if keyword in indexes_by_keyword:
            indexes_by_column.setdefault(column, indexes_by_keyword[keyword])
    if not REQUIRED_COLUMNS.issubset(indexes_by_column):
        return None

    for indexes in indexes_by_column.values():
        if len(indexes) > 1:
            ambiguous_headings = ", ".join(headings[index] for index in indexes)
            raise RowError(RowProblemCode.AMBIGUOUS_COLUMNS, ambiguous_headings)
    return Header({index: column for column, [index] in indexes_by_column.items()}, len(cells))
