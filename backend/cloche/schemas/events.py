from uuid import UUID

from pydantic import BaseModel, Field

from cloche.adapters.push import PushMessage
from cloche.schemas.base import ApiModel
from cloche.schemas.calls import CallResponse
from cloche.schemas.tables import TableResponse
from cloche.schemas.tickets import TicketResponse


class RevisionEvent(ApiModel):
    revision: int


class RevisionCompletedEvent(RevisionEvent):
    """Lists a write's records. A phone that received all of them needs no new snapshot."""

    table_ids: list[UUID]
    ticket_ids: list[UUID]


class SocketEvents(BaseModel):
    """The payload of each Socket.IO event, by event name."""

    table_changed: TableResponse = Field(alias="table.changed")
    ticket_changed: TicketResponse = Field(alias="ticket.changed")
    call_opened: CallResponse = Field(alias="call.opened")
    menu_changed: RevisionEvent = Field(alias="menu.changed")
    restaurant_changed: RevisionEvent = Field(alias="restaurant.changed")
    revision_completed: RevisionCompletedEvent = Field(alias="revision.completed")
    push: PushMessage
