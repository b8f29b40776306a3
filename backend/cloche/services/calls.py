"""The staff's side of a call."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from cloche.database import db_session
from cloche.errors import ConflictError, ErrorCode
from cloche.models import CallStatus, DiningTable, Member, Tab, WaiterCall, get_current_time
from cloche.schemas.calls import AttendedCallsResponse
from cloche.services.changes import ChangeSet
from cloche.services.records import get_record

ATTENDED_CALLS_PERIOD = timedelta(hours=1)


def attend_call(member: Member, call_id: UUID) -> ChangeSet:
    call = get_record(WaiterCall, member.restaurant_id, call_id)
    table = db_session.get_one(DiningTable, call.table_id)
    if call.attended_by == member.id:
        return ChangeSet(member.restaurant, tables=[table], is_replay=True)
    if call.status == CallStatus.ATTENDED:
        attending_member = db_session.get_one(Member, call.attended_by)
        message = f"call {call.id} was already attended by {attending_member.display_name}"
        raise ConflictError(ErrorCode.ALREADY_ATTENDED, message)

    call.mark_attended(member.id)
    return ChangeSet(member.restaurant, tables=[table])


def read_attended_calls(restaurant_id: UUID) -> AttendedCallsResponse:
    query = (
        select(
            WaiterCall.id,
            WaiterCall.request,
            WaiterCall.created_at,
            WaiterCall.attended_at,
            WaiterCall.attended_by,
            Member.display_name.label("attended_by_name"),
            DiningTable.label.label("table_label"),
        )
        .join(Member, Member.id == WaiterCall.attended_by)
        .join(DiningTable, DiningTable.id == WaiterCall.table_id)
        .where(
            WaiterCall.restaurant_id == restaurant_id,
            WaiterCall.attended_at > get_current_time() - ATTENDED_CALLS_PERIOD,
        )
        .order_by(WaiterCall.attended_at.desc())
    )
    return AttendedCallsResponse(calls=db_session.execute(query).all())


def list_open_calls(*tabs: Tab) -> list[WaiterCall]:
    """Return the open calls of `tabs`, oldest first."""
    query = select(WaiterCall).where(
        WaiterCall.tab_id.in_([tab.id for tab in tabs]), WaiterCall.status == CallStatus.OPEN
    )
    return list(db_session.scalars(query.order_by(WaiterCall.created_at)))
