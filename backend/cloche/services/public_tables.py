"""A table as its guests see it, found by the call token in its QR code."""

import re
from datetime import timedelta

from sqlalchemy import or_, select

from cloche.database import db_session
from cloche.models import CallStatus, DiningTable, Restaurant, Tab, WaiterCall, get_current_time
from cloche.schemas.public import PublicCallResponse, PublicTableResponse
from cloche.services.tabs import find_open_tab

CALL_COOLDOWN_SECONDS = 60
ATTENDED_CALL_VISIBILITY_SECONDS = 120
CALL_TOKEN_PATTERN = re.compile(r"[A-Za-z0-9_-]{32}")


def find_table_by_token(token: str) -> DiningTable | None:
    # The driver raises on a NUL in a parameter.
    if not CALL_TOKEN_PATTERN.fullmatch(token):
        return None
    return db_session.scalar(select(DiningTable).filter_by(call_token=token, deleted_at=None))


def read_public_table(table: DiningTable) -> PublicTableResponse:
    tab = find_open_tab(table.id)
    return PublicTableResponse(
        restaurant_name=db_session.get_one(Restaurant, table.restaurant_id).name,
        table_label=table.label,
        is_open=tab is not None,
        call=_read_current_call(tab) if tab else None,
        remaining_cooldown_seconds=get_remaining_cooldown_seconds(tab) if tab else 0,
    )


def get_remaining_cooldown_seconds(tab: Tab) -> float:
    if tab.last_call_pushed_at is None:
        return 0
    elapsed_seconds = (get_current_time() - tab.last_call_pushed_at).total_seconds()
    return max(0, CALL_COOLDOWN_SECONDS - elapsed_seconds)


def _read_current_call(tab: Tab) -> PublicCallResponse | None:
    """Return the open call of `tab`, or else the one that was attended a moment ago."""
    current_time = get_current_time()
    cutoff_time = current_time - timedelta(seconds=ATTENDED_CALL_VISIBILITY_SECONDS)
    call = db_session.scalar(
        select(WaiterCall)
        .where(
            WaiterCall.tab_id == tab.id,
            or_(WaiterCall.status == CallStatus.OPEN, WaiterCall.attended_at > cutoff_time),
        )
        .order_by(WaiterCall.attended_at.desc().nulls_first())
        .limit(1)
    )
    if call is None:
        return None
    elapsed_time = current_time - (tab.last_call_pushed_at or call.created_at)
    return PublicCallResponse(
        status=call.status, request=call.request, elapsed_seconds=elapsed_time.total_seconds()
    )
