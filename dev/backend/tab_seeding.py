from datetime import datetime, timedelta
from typing import TypeVar
from uuid import UUID, uuid4

from cloche.database import db_session
from cloche.models import (
    DiningTable,
    Member,
    MenuItem,
    OptionChoice,
    Round,
    SoftDeletableRecord,
    Tab,
    TabStatus,
    TicketStatus,
    WaiterCall,
    get_current_time,
)
from cloche.schemas.rounds import CancelLineRequest, RoundLineRequest, SendRoundRequest
from cloche.schemas.tickets import TicketReport
from cloche.services.closing import mark_tab_closed
from cloche.services.lines import cancel_line
from cloche.services.records import select_records
from cloche.services.rounds import send_round
from dev.backend.demo_tabs import DemoLine, DemoTab

RecordT = TypeVar("RecordT", bound=SoftDeletableRecord)

PRINTED_REPORT = TicketReport(status=TicketStatus.PRINTED, attempts=1)


def seed_tab(restaurant_id: UUID, demo_tab: DemoTab) -> None:
    waiter = _get_record_by(Member, restaurant_id, display_name=demo_tab.waiter_name)
    tab = Tab(
        id=uuid4(),
        restaurant_id=restaurant_id,
        table=_get_record_by(DiningTable, restaurant_id, label=demo_tab.table_label),
        guests=demo_tab.guests,
        customer_name=demo_tab.customer_name,
        allergy_note=demo_tab.allergy_note,
        opened_by=waiter.id,
        opened_at=get_current_time() - timedelta(minutes=demo_tab.age_minutes),
    )
    db_session.add(tab)
    for round_index, lines in enumerate(demo_tab.rounds):
        _seed_round(waiter, tab, lines, tab.opened_at + timedelta(minutes=3 + 12 * round_index))

    if demo_tab.is_check_printed:
        tab.status = TabStatus.CHECK_PRINTED
        tab.check_printed_at = get_current_time()
    if demo_tab.call_request is not None:
        db_session.add(
            WaiterCall(
                restaurant_id=restaurant_id,
                table_id=tab.table_id,
                tab_id=tab.id,
                request=demo_tab.call_request,
            )
        )
    db_session.flush()
    if demo_tab.duration_minutes is not None:
        closed_at = tab.opened_at + timedelta(minutes=demo_tab.duration_minutes)
        mark_tab_closed(waiter.restaurant, tab, closed_at)


def _seed_round(waiter: Member, tab: Tab, lines: list[DemoLine], sent_at: datetime) -> None:
    line_requests = [_build_line_request(tab.restaurant_id, line) for line in lines]
    request = SendRoundRequest(id=uuid4(), lines=line_requests, ticket_report=PRINTED_REPORT)
    # Assigned after validation, which limits backdating to one day.
    request.occurred_at = sent_at
    send_round(waiter, tab.id, request)
    db_session.flush()
    for stored_line in db_session.get_one(Round, request.id).lines:
        stored_line.created_at = sent_at

    for line, line_request in zip(lines, line_requests, strict=True):
        if line.cancel_reason is not None:
            cancellation = CancelLineRequest(
                id=uuid4(),
                reason=line.cancel_reason,
                qty=line.qty,
                expected_qty=line.qty,
                ticket_report=PRINTED_REPORT,
            )
            cancel_line(waiter, line_request.id, cancellation)


def _build_line_request(restaurant_id: UUID, line: DemoLine) -> RoundLineRequest:
    return RoundLineRequest(
        id=uuid4(),
        menu_item_id=_get_record_by(MenuItem, restaurant_id, name=line.item_name).id,
        qty=line.qty,
        note=line.note,
        seat=line.seat,
        choice_ids=[
            _get_record_by(OptionChoice, restaurant_id, name=name).id for name in line.choice_names
        ],
    )


def _get_record_by(model: type[RecordT], restaurant_id: UUID, **values: str) -> RecordT:
    return db_session.scalars(select_records(model, restaurant_id).filter_by(**values)).one()
