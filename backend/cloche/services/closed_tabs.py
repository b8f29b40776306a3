from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_, select, tuple_

from cloche.database import db_session
from cloche.models import Member, Restaurant, Tab, TabLine
from cloche.schemas.history import ClosedTabsResponse
from cloche.services.business_days import get_business_day_start
from cloche.services.records import get_record

PAGE_SIZE = 50
TAB_HAS_LINES = or_(
    Tab.total_cents > 0,
    # A scalar subquery always uses the index. EXISTS may instead hash every stored line.
    select(TabLine.id).where(TabLine.tab_id == Tab.id).limit(1).scalar_subquery().is_not(None),
)


def read_closed_tabs(restaurant: Restaurant, day: date, cursor: UUID | None) -> ClosedTabsResponse:
    """Return one page, newest first. `cursor` is the ID of the previous page's last tab."""
    query = (
        select(
            Tab.id,
            Tab.table_label_snapshot.label("table_label"),
            Tab.guests,
            Tab.customer_name,
            Member.display_name.label("opened_by_name"),
            Tab.opened_at,
            Tab.closed_at,
            Tab.total_cents,
            TAB_HAS_LINES.label("has_lines"),
        )
        .join(Member, Member.id == Tab.opened_by)
        .where(build_day_filter(restaurant, day))
        .order_by(Tab.closed_at.desc(), Tab.id.desc())
        .limit(PAGE_SIZE + 1)
    )
    if cursor is not None:
        last_tab = get_record(Tab, restaurant.id, cursor)
        query = query.where(tuple_(Tab.closed_at, Tab.id) < (last_tab.closed_at, last_tab.id))

    rows = db_session.execute(query).all()
    page = rows[:PAGE_SIZE]
    next_cursor = page[-1].id if len(rows) > PAGE_SIZE else None
    return ClosedTabsResponse(day=day, tabs=page, next_cursor=next_cursor)


def build_day_filter(restaurant: Restaurant, day: date) -> ColumnElement[bool]:
    """Match the tabs closed on the business day `day`, except those that a transfer emptied."""
    return and_(
        Tab.restaurant_id == restaurant.id,
        Tab.successor_tab_id.is_(None),
        Tab.closed_at >= get_business_day_start(day, restaurant.time_zone),
        Tab.closed_at < get_business_day_start(day + timedelta(days=1), restaurant.time_zone),
    )
