"""Parses each row of an uploaded file to an item or a problem, without database access."""

from collections.abc import Iterator
from dataclasses import dataclass
from itertools import islice

from cloche.errors import ErrorCode, FieldError
from cloche.limits import MAX_MENU_ITEM_COUNT, MAX_MENU_NAME_LENGTH, MAX_SHEET_ROW_COUNT
from cloche.models import Restaurant
from cloche.schemas.base import PatchModel
from cloche.schemas.menu_files import RowProblem, RowProblemCode
from cloche.services.menu_files.cells import RowError, normalize_keyword, parse_flag, parse_text
from cloche.services.menu_files.headers import Column, Header, parse_header
from cloche.services.menu_files.prices import parse_price_cents
from cloche.services.menu_files.sheets import Cells, Sheet, read_sheets

MAX_HEADER_ROW_NUMBER = 50
# What point-of-sale exports call the only variation of an item.
DEFAULT_VARIATIONS = {"", "regular", "default", "standard", "normal", "estandar", "padrao"}


class RowValues(PatchModel):
    price_cents: int
    active: bool | None
    print_to_kitchen: bool | None


@dataclass(frozen=True)
class FileRow:
    sheet_name: str | None
    number: int
    result: RowValues | RowProblem
    category_name: str = ""
    name: str = ""


def parse_menu_file(content: bytes, restaurant: Restaurant) -> list[FileRow]:
    all_rows = (row for sheet in read_sheets(content) for row in _parse_sheet(sheet, restaurant))
    rows = list(islice(all_rows, MAX_MENU_ITEM_COUNT + 1))
    _check_row_count(len(rows), MAX_MENU_ITEM_COUNT)
    if not rows:
        message = "file must have rows below a header with category, name and price columns"
        raise FieldError("file", message, ErrorCode.MISSING_COLUMNS)
    return rows


def _parse_sheet(sheet: Sheet, restaurant: Restaurant) -> Iterator[FileRow]:
    for row_number, cells in enumerate(islice(sheet.rows, MAX_HEADER_ROW_NUMBER), start=1):
        try:
            header = parse_header(cells, restaurant.currency)
        except RowError as error:
            yield FileRow(sheet.name, row_number, error.problem)
            return
        if header is not None:
            yield from _parse_body(sheet, header, row_number + 1, restaurant.currency_decimals)
            return


def _parse_body(
    sheet: Sheet, header: Header, first_row_number: int, currency_decimals: int
) -> Iterator[FileRow]:
    for row_number, cells in enumerate(sheet.rows, start=first_row_number):
        _check_row_count(row_number, MAX_SHEET_ROW_COUNT)
        cells_by_column = header.map_cells(cells)
        if not any(map(parse_text, cells_by_column.values())):
            continue
        category_name = parse_text(cells_by_column.get(Column.CATEGORY))
        name = _parse_item_name(cells_by_column)
        result: RowValues | RowProblem
        try:
            _check_no_extra_cell(cells[header.cell_count :])
            _check_name(name, RowProblemCode.MISSING_NAME)
            _check_name(category_name, RowProblemCode.MISSING_CATEGORY)
            result = _parse_values(cells_by_column, currency_decimals)
        except RowError as error:
            result = error.problem
        yield FileRow(sheet.name, row_number, result, category_name, name)


def _parse_item_name(cells_by_column: dict[Column, object]) -> str:
    name = parse_text(cells_by_column.get(Column.NAME))
    variation = parse_text(cells_by_column.get(Column.VARIATION))
    if name and normalize_keyword(variation) not in DEFAULT_VARIATIONS:
        return f"{name} ({variation})"
    return name


def _parse_values(cells_by_column: dict[Column, object], currency_decimals: int) -> RowValues:
    price_cents = parse_price_cents(cells_by_column.get(Column.PRICE), currency_decimals)
    is_active = parse_flag(cells_by_column.get(Column.ACTIVE))
    is_archived = parse_flag(cells_by_column.get(Column.ARCHIVED))
    if is_archived is not None and is_active is not False:
        is_active = not is_archived
    return RowValues(
        price_cents=price_cents,
        active=is_active,
        print_to_kitchen=parse_flag(cells_by_column.get(Column.KITCHEN)),
    )


def _check_no_extra_cell(cells_after_header: Cells) -> None:
    """An unquoted delimiter shifts the cells: Soup,10,50 would otherwise cost 10."""
    for cell in cells_after_header:
        if text := parse_text(cell):
            raise RowError(RowProblemCode.EXTRA_CELL, text)


def _check_name(name: str, missing_code: RowProblemCode) -> None:
    if not name:
        raise RowError(missing_code)
    if len(name) > MAX_MENU_NAME_LENGTH:
        raise RowError(RowProblemCode.NAME_TOO_LONG, name)


def _check_row_count(row_count: int, max_row_count: int) -> None:
    if row_count > max_row_count:
        message = f"file must have at most {max_row_count} rows"
        raise FieldError("file", message, ErrorCode.FILE_TOO_LARGE)
