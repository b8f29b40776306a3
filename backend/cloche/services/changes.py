"""Every write to a restaurant's data: lock_restaurant, act, commit_and_publish_changes."""

from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import bindparam, update

from cloche.adapters.sockets import emit_event, get_restaurant_room
from cloche.database import db_session
from cloche.logs import log_failure
from cloche.models import DiningTable, KitchenTicket, Restaurant
from cloche.schemas.events import RevisionCompletedEvent, RevisionEvent
from cloche.schemas.tables import ChangeSetResponse
from cloche.services.snapshots import read_tables, update_and_read_tables

_INCREMENT_REVISION = (
    update(Restaurant)
    .where(Restaurant.id == bindparam("restaurant_id"))
    .values(revision=Restaurant.revision + 1)
    .returning(Restaurant)
    .execution_options(populate_existing=True, synchronize_session=False)
)


@dataclass
class ChangeSet:
    """What a write changed."""

    restaurant: Restaurant
    tables: list[DiningTable] = field(default_factory=list)
    tickets: list[KitchenTicket] = field(default_factory=list)
    is_menu_changed: bool = False
    # Settings, zones or members changed, or a table was deleted.
    is_restaurant_changed: bool = False
    # The write is already in effect. `tables` and `tickets` are returned unchanged.
    is_replay: bool = False


def lock_restaurant(restaurant_id: UUID) -> Restaurant:
    """Increment the revision. Its row lock orders the restaurant's writes until the commit.

    Load the rows to be changed after this call.
    """
    return db_session.scalars(_INCREMENT_REVISION, {"restaurant_id": restaurant_id}).one()


def commit_and_publish_changes(change_set: ChangeSet) -> ChangeSetResponse:
    if change_set.is_replay:
        tables = read_tables({table.id for table in change_set.tables})
        response = ChangeSetResponse(tables=tables, tickets=change_set.tickets)
        db_session.rollback()
        return response

    response = _assign_revision(change_set)
    db_session.commit()
    with log_failure("publishing events"):
        _publish_events(change_set, response)
    return response


def _assign_revision(change_set: ChangeSet) -> ChangeSetResponse:
    """Give the changed records the restaurant's revision, and return them."""
    restaurant = change_set.restaurant
    for ticket in change_set.tickets:
        ticket.revision = restaurant.revision
    if change_set.is_menu_changed:
        restaurant.menu_revision = restaurant.revision
    # Gives new tables their IDs.
    db_session.flush()
    tables = update_and_read_tables({table.id for table in change_set.tables}, restaurant.revision)
    return ChangeSetResponse(tables=tables, tickets=change_set.tickets)


def _publish_events(change_set: ChangeSet, response: ChangeSetResponse) -> None:
    room = get_restaurant_room(change_set.restaurant.id)
    revision_event = RevisionEvent(revision=change_set.restaurant.revision)
    for table in response.tables:
        emit_event("table.changed", table, room)
    for ticket in response.tickets:
        emit_event("ticket.changed", ticket, room)
    if change_set.is_menu_changed:
        emit_event("menu.changed", revision_event, room)
    if change_set.is_restaurant_changed:
        emit_event("restaurant.changed", revision_event, room)
    else:
        completion = RevisionCompletedEvent(
            revision=change_set.restaurant.revision,
            table_ids=[table.id for table in response.tables],
            ticket_ids=[ticket.id for ticket in response.tickets],
        )
        emit_event("revision.completed", completion, room)
