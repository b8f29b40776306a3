"""Compares a file's rows with the menu, and applies the difference."""

from collections import defaultdict, deque
from dataclasses import dataclass
from itertools import count
from uuid import UUID

from cloche.database import db_session
from cloche.errors import check_limit
from cloche.limits import MAX_MENU_ITEM_COUNT
from cloche.models import MenuCategory, MenuItem
from cloche.schemas.menu_files import (
    ImportAction,
    ImportedValues,
    ImportRowResponse,
    MenuImportResponse,
    RowProblem,
    RowProblemCode,
)
from cloche.services.menu_files.cells import normalize_text, truncate_text
from cloche.services.menu_files.rows import FileRow, RowValues
from cloche.services.menu_reader import list_items_in_menu_order
from cloche.services.records import get_next_sort, select_records, update_record

NEW_ITEM_DEFAULTS = ImportedValues(price_cents=0, active=True, print_to_kitchen=True)


@dataclass(frozen=True)
class ImportStep:
    row: FileRow
    action: ImportAction
    item: MenuItem | None = None
    values: ImportedValues | None = None
    previous_values: ImportedValues | None = None
    problem: RowProblem | None = None


def plan_import(restaurant_id: UUID, rows: list[FileRow]) -> list[ImportStep]:
    """Match rows to items by category and name. Equally named items match in menu order."""
    items = list_items_in_menu_order(restaurant_id)
    unmatched_items_by_key: dict[tuple[str, str], deque[MenuItem]] = defaultdict(deque)
    for item in items:
        unmatched_items_by_key[_fold_name(item.category.name), _fold_name(item.name)].append(item)

    steps = []
    first_rows_by_key: dict[tuple[str, str], FileRow] = {}
    for row in rows:
        if isinstance(row.result, RowProblem):
            steps.append(ImportStep(row, ImportAction.SKIP, problem=row.result))
            continue
        key = (_fold_name(row.category_name), _fold_name(row.name))
        first_row = first_rows_by_key.setdefault(key, row)
        if unmatched_items_by_key[key]:
            steps.append(_plan_update(row, row.result, unmatched_items_by_key[key].popleft()))
        elif row is first_row:
            values = NEW_ITEM_DEFAULTS.model_copy(update=row.result.get_changed_fields())
            steps.append(ImportStep(row, ImportAction.ADD, values=values))
        else:
            problem = RowProblem(code=RowProblemCode.DUPLICATE_ITEM, value=str(first_row.number))
            steps.append(ImportStep(row, ImportAction.SKIP, problem=problem))

    added_count = sum(step.action == ImportAction.ADD for step in steps)
    check_limit("file", "menu item count", len(items) + added_count, MAX_MENU_ITEM_COUNT)
    return steps


def apply_import(restaurant_id: UUID, steps: list[ImportStep]) -> None:
    added_rows = [step.row for step in steps if step.action == ImportAction.ADD]
    categories_by_name = _create_missing_categories(restaurant_id, added_rows)
    item_sorts = count(get_next_sort(MenuItem, restaurant_id))
    for step in steps:
        if step.values is None:
            continue
        item = step.item or MenuItem(
            restaurant_id=restaurant_id,
            category_id=categories_by_name[_fold_name(step.row.category_name)].id,
            name=step.row.name,
            sort=next(item_sorts),
        )
        update_record(item, step.values.model_dump())
        db_session.add(item)


def has_changes(steps: list[ImportStep]) -> bool:
    return any(step.action in (ImportAction.ADD, ImportAction.UPDATE) for step in steps)


def describe_import(steps: list[ImportStep]) -> MenuImportResponse:
    rows = [
        ImportRowResponse(
            sheet_name=step.row.sheet_name,
            row_number=step.row.number,
            category_name=truncate_text(step.row.category_name),
            name=truncate_text(step.row.name),
            action=step.action,
            values=step.values,
            previous_values=step.previous_values,
            problem=step.problem,
        )
        for step in steps
    ]
    return MenuImportResponse(rows=rows)


def _plan_update(row: FileRow, row_values: RowValues, item: MenuItem) -> ImportStep:
    previous_values = ImportedValues.model_validate(item)
    values = previous_values.model_copy(update=row_values.get_changed_fields())
    action = ImportAction.KEEP if values == previous_values else ImportAction.UPDATE
    return ImportStep(row, action, item, values, previous_values)


def _create_missing_categories(restaurant_id: UUID, rows: list[FileRow]) -> dict[str, MenuCategory]:
    """Return all of the restaurant's categories by folded name."""
    categories = db_session.scalars(select_records(MenuCategory, restaurant_id))
    categories_by_name = {_fold_name(category.name): category for category in categories}
    sorts = count(get_next_sort(MenuCategory, restaurant_id))
    for row in rows:
        folded_name = _fold_name(row.category_name)
        if folded_name not in categories_by_name:
            categories_by_name[folded_name] = MenuCategory(
                restaurant_id=restaurant_id, name=row.category_name, sort=next(sorts)
            )
    db_session.add_all(categories_by_name.values())
    db_session.flush()
    return categories_by_name


def _fold_name(name: str) -> str:
    # An iPhone types a typographic apostrophe where a spreadsheet has a straight one.
    return normalize_text(name).casefold().replace("\u2019", "'")
