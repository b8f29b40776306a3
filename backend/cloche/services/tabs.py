from uuid import UUID

from sqlalchemy import select

from cloche.database import db_session
from cloche.errors import FieldError, TableChangedError
from cloche.limits import MAX_GUESTS_AT_OPENING
from cloche.models import DiningTable, Member, Tab, TabStatus
from cloche.schemas.tabs import OpenTabRequest, UpdateTabRequest
from cloche.services.changes import ChangeSet
from cloche.services.records import find_record, get_record

ALLERGY_NOTE_SEPARATOR = "; "


def open_tab(member: Member, request: OpenTabRequest) -> ChangeSet:
    if stored_tab := find_record(Tab, member.restaurant_id, request.id):
        return ChangeSet(member.restaurant, tables=[stored_tab.table], is_replay=True)

    table = get_record(DiningTable, member.restaurant_id, request.table_id)
    if current_tab := find_open_tab(table.id):
        raise TableChangedError(f"table {table.id} already has the open tab {current_tab.id}")

    tab = Tab(
        id=request.id,
        restaurant_id=member.restaurant_id,
        table_id=table.id,
        guests=request.guests,
        customer_name=request.customer_name or None,
        opened_by=member.id,
        opened_at=request.occurred_at,
    )
    db_session.add(tab)
    return ChangeSet(member.restaurant, tables=[table])


def update_tab(member: Member, tab_id: UUID, request: UpdateTabRequest) -> ChangeSet:
    tab = resolve_open_tab(member.restaurant_id, tab_id)
    if tab.id != tab_id:
        # The request describes only one of the merged parties, so it must replace nothing.
        tab.allergy_note = join_allergy_notes(tab.allergy_note, request.allergy_note)
        return ChangeSet(member.restaurant, tables=[tab.table])

    if request.guests is not None and request.guests != tab.guests:
        _set_guests(tab, request.guests)
    if request.customer_name is not None:
        tab.customer_name = request.customer_name or None
    if request.allergy_note is not None:
        has_conflict = request.expected_allergy_note not in (None, tab.allergy_note)
        kept_note = tab.allergy_note if has_conflict else None
        tab.allergy_note = join_allergy_notes(kept_note, request.allergy_note)
    return ChangeSet(member.restaurant, tables=[tab.table])


def find_open_tab(table_id: UUID) -> Tab | None:
    return db_session.scalar(select(Tab).where(Tab.table_id == table_id, Tab.closed_at.is_(None)))


def resolve_tab(restaurant_id: UUID, tab_id: UUID) -> Tab:
    """Return the tab, or the last of its successors if transfers emptied it."""
    tab = get_record(Tab, restaurant_id, tab_id)
    while tab.successor_tab_id is not None:
        tab = get_record(Tab, restaurant_id, tab.successor_tab_id)
    return tab


def resolve_open_tab(restaurant_id: UUID, tab_id: UUID) -> Tab:
    return check_tab_open(resolve_tab(restaurant_id, tab_id))


def check_tab_open(tab: Tab) -> Tab:
    """Return `tab`, or raise TableChangedError if it is closed."""
    if tab.status == TabStatus.CLOSED:
        raise TableChangedError(f"tab {tab.id} is closed")
    return tab


def invalidate_check(tab: Tab) -> None:
    """Return a tab to open, because its printed check no longer matches it."""
    if tab.status == TabStatus.CHECK_PRINTED:
        tab.status = TabStatus.OPEN
        tab.check_printed_at = None


def join_allergy_notes(*notes: str | None) -> str | None:
    """Join the distinct parts of `notes`, so that no allergy is lost when tabs combine."""
    parts = (part for note in notes if note for part in note.split(ALLERGY_NOTE_SEPARATOR))
    return ALLERGY_NOTE_SEPARATOR.join(dict.fromkeys(parts)) or None


def _set_guests(tab: Tab, guests: int) -> None:
    # Only a merge raises the count past the limit.
    max_guests = max(MAX_GUESTS_AT_OPENING, tab.guests)
    if guests > max_guests:
        raise FieldError("guests", f"guests must be between 1 and {max_guests}, got {guests}")
    tab.guests = guests
    invalidate_check(tab)
