from datetime import datetime
from uuid import UUID

from cloche.models import Member, Restaurant, Tab, TabStatus, get_current_time
from cloche.schemas.tabs import CloseTabRequest
from cloche.services.calls import list_open_calls
from cloche.services.changes import ChangeSet
from cloche.services.expected_tabs import get_unchanged_tab, list_sent_lines
from cloche.services.records import get_record
from cloche.services.totals import calculate_totals


def close_tab(member: Member, tab_id: UUID, request: CloseTabRequest) -> ChangeSet:
    stored_tab = get_record(Tab, member.restaurant_id, tab_id)
    if stored_tab.close_id == request.id:
        return ChangeSet(member.restaurant, tables=[stored_tab.table], is_replay=True)

    tab, _ = get_unchanged_tab(member.restaurant, tab_id, request.expected_tab)
    mark_tab_closed(member.restaurant, tab, get_current_time())
    tab.close_id = request.id
    for call in list_open_calls(tab):
        call.mark_attended(member.id)
    return ChangeSet(member.restaurant, tables=[tab.table])


def mark_tab_closed(restaurant: Restaurant, tab: Tab, closed_at: datetime) -> None:
    """Store the values that later changes to the table or the service fee must not alter."""
    totals = calculate_totals(list_sent_lines(tab.id), restaurant.service_fee_pct, tab.guests)
    tab.table_label_snapshot = tab.table.label
    tab.service_fee_pct_snapshot = restaurant.service_fee_pct
    tab.fee_cents = totals.fee_cents
    tab.total_cents = totals.total_cents
    tab.status = TabStatus.CLOSED
    tab.closed_at = closed_at
