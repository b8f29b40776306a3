"""The read model: GET /tables, write responses and events all use these objects."""

from collections.abc import Collection, Mapping
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from pydantic_core import to_json
from sqlalchemy import select

from cloche.database import db_session
from cloche.dependencies import get_dependencies
from cloche.errors import NotFoundError
from cloche.models import KitchenTicket, Restaurant, TabStatus, TicketStatus, Zone
from cloche.schemas.tables import SnapshotResponse, TableResponse, TableStatus
from cloche.schemas.tabs import LineResponse, TabResponse
from cloche.services.records import AnySelect, select_records
from cloche.services.snapshot_queries import (
    TAB_BY_ID,
    TABLES_AFTER_REVISION_UPDATE,
    TABLES_BY_ID,
    TABLES_BY_RESTAURANT,
)
from cloche.services.totals import calculate_totals

_LINES_ADAPTER = TypeAdapter(list[LineResponse])


def read_snapshot_json(restaurant: Restaurant) -> bytes:
    """Every write increments the revision, so a snapshot is valid until the revision changes."""
    return get_dependencies().snapshot_cache.get_or_read(
        restaurant.id, restaurant.revision, lambda: to_json(_read_snapshot(restaurant))
    )


def read_tables(table_ids: Collection[UUID]) -> list[TableResponse]:
    if not table_ids:
        return []
    return _query_tables(TABLES_BY_ID, table_ids=list(table_ids))


def update_and_read_tables(table_ids: Collection[UUID], revision: int) -> list[TableResponse]:
    """Set the tables' revision and return them, with one statement."""
    if not table_ids:
        return []
    return _query_tables(
        TABLES_AFTER_REVISION_UPDATE, table_ids=list(table_ids), new_revision=revision
    )


def read_tab(restaurant_id: UUID, tab_id: UUID) -> TabResponse:
    rows = db_session.execute(TAB_BY_ID, {"restaurant_id": restaurant_id, "tab_id": tab_id})
    row = rows.mappings().one_or_none()
    if row is None:
        raise NotFoundError("Tab", tab_id)
    return _build_tab(row)


def _read_snapshot(restaurant: Restaurant) -> SnapshotResponse:
    """Return records that are at least as new as `restaurant.revision`."""
    tables = _query_tables(TABLES_BY_RESTAURANT, restaurant_id=restaurant.id)
    zones = db_session.scalars(select_records(Zone, restaurant.id).order_by(Zone.sort))
    unprinted_tickets = db_session.scalars(
        select(KitchenTicket)
        .where(
            KitchenTicket.restaurant_id == restaurant.id,
            KitchenTicket.status != TicketStatus.PRINTED,
            KitchenTicket.dismissed_by.is_(None),
        )
        .order_by(KitchenTicket.created_at)
    )
    return SnapshotResponse(
        revision=restaurant.revision,
        zones=zones.all(),
        tables=tables,
        unprinted_tickets=unprinted_tickets.all(),
    )


def _query_tables(query: AnySelect, **parameters: object) -> list[TableResponse]:
    return [_build_table(row) for row in db_session.execute(query, parameters).mappings()]


def _build_tab(row: Mapping[Any, Any]) -> TabResponse:
    lines = _LINES_ADAPTER.validate_python(row["lines"])
    totals = calculate_totals(lines, row["service_fee_pct"], row["guests"])
    return TabResponse.model_validate({**row, "lines": lines, "totals": totals})


def _build_table(row: Mapping[Any, Any]) -> TableResponse:
    tab = _build_tab(row["tab"]) if row["tab"] else None
    current_tab_id = tab.id if tab else None
    return TableResponse.model_validate(
        {**row, "tab": tab, "current_tab_id": current_tab_id, "status": _get_table_status(tab)}
    )


def _get_table_status(tab: TabResponse | None) -> TableStatus:
    if tab is None:
        return TableStatus.FREE
    if tab.status == TabStatus.CHECK_PRINTED:
        return TableStatus.CHECK_PRINTED
    return TableStatus.OCCUPIED
