"""The writes of a guest: calling a waiter, and adding a request to the call."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from cloche.adapters.push import PushMessage
from cloche.adapters.sockets import emit_event, get_restaurant_room
from cloche.database import db_session
from cloche.dependencies import get_dependencies
from cloche.errors import ConflictError, ErrorCode, TableChangedError
from cloche.logs import log_failure
from cloche.models import (
    CallStatus,
    DiningTable,
    GuestRequest,
    Language,
    Member,
    MemberStatus,
    Tab,
    WaiterCall,
    get_current_time,
)
from cloche.schemas.calls import CallResponse
from cloche.services.changes import ChangeSet, commit_and_publish_changes, lock_restaurant
from cloche.services.public_tables import get_remaining_cooldown_seconds
from cloche.services.records import select_records
from cloche.services.tabs import find_open_tab

PUSH_TEMPLATES = {
    Language.ENGLISH: PushMessage(title="{label} is calling", body="A guest needs a waiter."),
    Language.SPANISH: PushMessage(
        title="{label} está llamando", body="Un comensal necesita un camarero."
    ),
    Language.FRENCH: PushMessage(title="{label} appelle", body="Un client demande un serveur."),
    Language.PORTUGUESE: PushMessage(
        title="{label} está chamando", body="Um cliente precisa de um garçom."
    ),
}


def call_waiter(table: DiningTable) -> None:
    """Open a call and push it. A call that is still open after the cooldown is pushed again."""
    restaurant = lock_restaurant(table.restaurant_id)
    tab = _get_open_tab(table.id)
    _start_cooldown(tab)
    call = _find_open_call(table.id)
    if call is None:
        call = _create_call(tab)
    else:
        call.repeat_count += 1
    recipient_ids = _list_active_member_ids(restaurant.id)
    commit_and_publish_changes(ChangeSet(restaurant, tables=[table]))

    if call.repeat_count == 0:
        with log_failure("publishing call.opened"):
            room = get_restaurant_room(restaurant.id)
            emit_event("call.opened", CallResponse.model_validate(call), room)
    with log_failure("sending the call push"):
        _send_push(recipient_ids, restaurant.language, table.label)


def set_guest_request(table: DiningTable, guest_request: GuestRequest | None) -> None:
    restaurant = lock_restaurant(table.restaurant_id)
    call = _find_open_call(table.id)
    if call is None:
        raise TableChangedError("the table has no open call")
    call.request = guest_request
    commit_and_publish_changes(ChangeSet(restaurant, tables=[table]))


def _get_open_tab(table_id: UUID) -> Tab:
    tab = find_open_tab(table_id)
    if tab is None:
        raise ConflictError(ErrorCode.NOT_OPEN, "the table has no open tab")
    return tab


def _start_cooldown(tab: Tab) -> None:
    if remaining_seconds := get_remaining_cooldown_seconds(tab):
        message = f"the next call is possible in {remaining_seconds:.1f} s"
        raise ConflictError(ErrorCode.ALREADY_CALLED, message)
    tab.last_call_pushed_at = get_current_time()


def _find_open_call(table_id: UUID) -> WaiterCall | None:
    query = select(WaiterCall).filter_by(table_id=table_id, status=CallStatus.OPEN)
    return db_session.scalar(query)


def _create_call(tab: Tab) -> WaiterCall:
    call = WaiterCall(restaurant_id=tab.restaurant_id, table_id=tab.table_id, tab_id=tab.id)
    db_session.add(call)
    return call


def _list_active_member_ids(restaurant_id: UUID) -> Sequence[UUID]:
    query = select_records(Member, restaurant_id).filter_by(status=MemberStatus.ACTIVE)
    return db_session.scalars(query.with_only_columns(Member.id)).all()


def _send_push(member_ids: Sequence[UUID], language: Language, table_label: str) -> None:
    template = PUSH_TEMPLATES[language]
    title = template.title.format(label=table_label)
    get_dependencies().push_sender.send(member_ids, title, template.body)
