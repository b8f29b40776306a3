from datetime import date, datetime, timedelta

from sqlalchemy import case, func, select

from cloche.database import db_session
from cloche.models import LineStatus, Member, Restaurant, Tab, TabLine
from cloche.schemas.history import (
    CancellationResponse,
    DaySummaryResponse,
    HourTotalResponse,
    WaiterTotalResponse,
)
from cloche.services.business_days import get_business_day_start
from cloche.services.closed_tabs import TAB_HAS_LINES, build_day_filter

ONE_HOUR = timedelta(hours=1)


def read_day_summary(restaurant: Restaurant, day: date) -> DaySummaryResponse:
    waiters = _read_waiter_totals(restaurant, day)
    cancellations = _read_cancellations(restaurant, day)
    return DaySummaryResponse(
        day=day,
        tab_count=sum(waiter.tab_count for waiter in waiters),
        guest_count=sum(waiter.guest_count for waiter in waiters),
        fee_cents=sum(waiter.fee_cents for waiter in waiters),
        total_cents=sum(waiter.total_cents for waiter in waiters),
        cancelled_cents=sum(cancellation.amount_cents for cancellation in cancellations),
        hours=_read_hour_totals(restaurant, day),
        waiters=waiters,
        cancellations=cancellations,
    )


def _read_waiter_totals(restaurant: Restaurant, day: date) -> list[WaiterTotalResponse]:
    """A tab counts for the member who opened it. The guests of a "No order" tab do not count."""
    total_cents = func.sum(Tab.total_cents).label("total_cents")
    rows = db_session.execute(
        select(
            Member.id.label("member_id"),
            Member.display_name.label("name"),
            func.count().label("tab_count"),
            func.sum(case((TAB_HAS_LINES, Tab.guests), else_=0)).label("guest_count"),
            func.sum(Tab.fee_cents).label("fee_cents"),
            total_cents,
        )
        .join_from(Tab, Member, Member.id == Tab.opened_by)
        .where(build_day_filter(restaurant, day))
        .group_by(Member.id)
        .order_by(total_cents.desc(), Member.display_name)
    )
    return [WaiterTotalResponse.model_validate(row) for row in rows]


def _read_hour_totals(restaurant: Restaurant, day: date) -> list[HourTotalResponse]:
    """Return every hour from the first closing to the last, including hours without one."""
    # Bins count from the day's start, because some time zones are offset by part of an hour.
    day_start = get_business_day_start(day, restaurant.time_zone)
    hour_start = func.date_bin(ONE_HOUR, Tab.closed_at, day_start).label("hour_start")
    rows = db_session.execute(
        select(hour_start, func.sum(Tab.total_cents).label("total_cents"))
        .where(build_day_filter(restaurant, day))
        .group_by(hour_start)
    )
    totals_by_start: dict[datetime, int] = {row.hour_start: row.total_cents for row in rows}
    if not totals_by_start:
        return []

    first_start = min(totals_by_start)
    hour_count = (max(totals_by_start) - first_start) // ONE_HOUR + 1
    starts = (first_start + hour_index * ONE_HOUR for hour_index in range(hour_count))
    return [
        HourTotalResponse(starts_at=start, total_cents=totals_by_start.get(start, 0))
        for start in starts
    ]


def _read_cancellations(restaurant: Restaurant, day: date) -> list[CancellationResponse]:
    rows = db_session.execute(
        select(
            TabLine.id.label("line_id"),
            TabLine.tab_id,
            Tab.table_label_snapshot.label("table_label"),
            TabLine.name_snapshot,
            TabLine.qty,
            (TabLine.price_cents_snapshot * TabLine.qty).label("amount_cents"),
            TabLine.cancel_reason,
            Member.display_name.label("cancelled_by_name"),
            TabLine.cancelled_at,
        )
        .join_from(Tab, TabLine, TabLine.tab_id == Tab.id)
        .join(Member, Member.id == TabLine.cancelled_by)
        .where(build_day_filter(restaurant, day), TabLine.status == LineStatus.CANCELLED)
        .order_by(TabLine.cancelled_at.desc())
    )
    return [CancellationResponse.model_validate(row) for row in rows]
