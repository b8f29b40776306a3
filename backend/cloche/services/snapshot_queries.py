"""The SQL of the read model.

PostgreSQL nests each tab's rounds, lines and transfers as JSON. One statement therefore reads any
number of tables, and each table is consistent without a lock or a stricter isolation level.
"""

from typing import Any

from sqlalchemy import ARRAY, ColumnElement, Uuid, any_, bindparam, func, or_, select, text, update
from sqlalchemy.orm import InstrumentedAttribute

from cloche.models import (
    CallStatus,
    DiningTable,
    KitchenTicket,
    Member,
    Restaurant,
    Round,
    Tab,
    TabLine,
    TransferLog,
    WaiterCall,
)
from cloche.models.tables import build_label_order
from cloche.schemas.calls import CallResponse
from cloche.schemas.tables import TableResponse
from cloche.schemas.tabs import LineResponse, RoundResponse, TabResponse, TransferResponse
from cloche.services.records import AnySelect, select_fields


def _select_member_name(member_id: InstrumentedAttribute[Any]) -> ColumnElement[str]:
    query = select(Member.display_name).where(Member.id == member_id)
    return query.correlate_except(Member).scalar_subquery()


def _nest_rows(query: AnySelect) -> ColumnElement[Any]:
    rows = func.json_agg(query.subquery().table_valued())
    return select(func.coalesce(rows, text("'[]'"))).scalar_subquery()


def _nest_row(query: AnySelect) -> ColumnElement[Any]:
    return select(func.row_to_json(query.subquery().table_valued())).scalar_subquery()


_LINES_OF_TAB = (
    select_fields(TabLine, LineResponse)
    .add_columns(_select_member_name(TabLine.cancelled_by).label("cancelled_by_name"))
    .where(TabLine.tab_id == Tab.id)
    .order_by(TabLine.round, TabLine.sort, TabLine.cancelled_at.nulls_first())
    .correlate(Tab)
)

_ROUNDS_OF_TAB = (
    select_fields(Round, RoundResponse)
    .add_columns(
        _select_member_name(Round.sent_by).label("sent_by_name"),
        KitchenTicket.status.label("ticket_status"),
        _select_member_name(KitchenTicket.dismissed_by).label("ticket_dismissed_by_name"),
    )
    .outerjoin_from(Round, KitchenTicket, KitchenTicket.id == Round.id)
    .where(Round.tab_id == Tab.id)
    .order_by(Round.number)
    .correlate(Tab)
)

_TRANSFERS_OF_TAB = (
    select_fields(TransferLog, TransferResponse)
    .add_columns(_select_member_name(TransferLog.by).label("by_name"))
    .where(or_(TransferLog.from_tab_id == Tab.id, TransferLog.to_tab_id == Tab.id))
    .order_by(TransferLog.at)
    .correlate(Tab)
)

_TABS = (
    select_fields(Tab, TabResponse)
    .add_columns(
        func.coalesce(Tab.table_label_snapshot, DiningTable.label).label("table_label"),
        func.coalesce(Tab.service_fee_pct_snapshot, Restaurant.service_fee_pct).label(
            "service_fee_pct"
        ),
        _select_member_name(Tab.opened_by).label("opened_by_name"),
        _nest_rows(_LINES_OF_TAB).label("lines"),
        _nest_rows(_ROUNDS_OF_TAB).label("rounds"),
        _nest_rows(_TRANSFERS_OF_TAB).label("transfers"),
    )
    .where(Tab.table_id == DiningTable.id, Tab.restaurant_id == Restaurant.id)
)

_OPEN_TAB_OF_TABLE = _TABS.where(Tab.closed_at.is_(None)).correlate(DiningTable)

_OPEN_CALL_OF_TABLE = (
    select_fields(WaiterCall, CallResponse)
    .where(WaiterCall.table_id == DiningTable.id, WaiterCall.status == CallStatus.OPEN)
    .correlate(DiningTable)
)

_TABLES = (
    select_fields(DiningTable, TableResponse)
    .add_columns(
        _nest_row(_OPEN_TAB_OF_TABLE).label("tab"),
        _nest_row(_OPEN_CALL_OF_TABLE).label("open_call"),
    )
    .where(DiningTable.deleted_at.is_(None))
    .order_by(*build_label_order(DiningTable.label))
)

_IS_REQUESTED_TABLE = DiningTable.id == any_(bindparam("table_ids", type_=ARRAY(Uuid)))

_UPDATED_TABLES = (
    update(DiningTable)
    .where(_IS_REQUESTED_TABLE, DiningTable.deleted_at.is_(None))
    .values(revision=bindparam("new_revision"))
    .returning(*_TABLES.selected_columns)
    .cte()
)

TAB_BY_ID = _TABS.where(
    Tab.id == bindparam("tab_id"), Tab.restaurant_id == bindparam("restaurant_id")
)
TABLES_BY_RESTAURANT = _TABLES.where(DiningTable.restaurant_id == bindparam("restaurant_id"))
TABLES_BY_ID = _TABLES.where(_IS_REQUESTED_TABLE)
TABLES_AFTER_REVISION_UPDATE = select(_UPDATED_TABLES).order_by(
    *build_label_order(_UPDATED_TABLES.c.label)
)
