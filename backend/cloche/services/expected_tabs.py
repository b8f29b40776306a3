"""Conflict detection for the writes that depend on what the waiter saw."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from cloche.database import db_session
from cloche.errors import TableChangedError
from cloche.models import LineStatus, Restaurant, Tab, TabLine
from cloche.schemas.tabs import ExpectedTab
from cloche.services.records import get_record
from cloche.services.tabs import check_tab_open
from cloche.services.totals import calculate_totals


def get_unchanged_tab(
    restaurant: Restaurant, tab_id: UUID, expected: ExpectedTab
) -> tuple[Tab, Sequence[TabLine]]:
    """Return the open tab and its sent lines, or raise TableChangedError on a mismatch."""
    tab = check_tab_open(get_record(Tab, restaurant.id, tab_id))
    lines = list_sent_lines(tab.id)
    actual = ExpectedTab(
        table_id=tab.table_id,
        total_cents=calculate_totals(lines, restaurant.service_fee_pct, tab.guests).total_cents,
        item_count=sum(line.qty for line in lines),
    )
    if actual != expected:
        raise TableChangedError(f"expected a tab with {expected}, got {actual}")
    return tab, lines


def list_sent_lines(tab_id: UUID) -> Sequence[TabLine]:
    query = select(TabLine).filter_by(tab_id=tab_id, status=LineStatus.SENT)
    return db_session.scalars(query.order_by(TabLine.round, TabLine.sort)).all()
