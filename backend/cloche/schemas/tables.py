from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from cloche.models import TableShape
from cloche.schemas.base import ApiModel, constrain_name
from cloche.schemas.calls import CallResponse
from cloche.schemas.tabs import TabResponse
from cloche.schemas.tickets import TicketResponse

# Map units are points at 100% zoom.
DEFAULT_TABLE_SIZE = 100

TableLabel = Annotated[str, constrain_name(10)]
MapCoordinate = Annotated[float, Field(strict=True, ge=0, le=100_000)]
TableSize = Annotated[float, Field(strict=True, gt=0, le=2_000)]


class TableStatus(StrEnum):
    FREE = "free"
    OCCUPIED = "occupied"
    CHECK_PRINTED = "checkPrinted"


class CreateTableRequest(ApiModel):
    """Without `x` and `y`, the table gets the first free position in its zone."""

    label: TableLabel
    x: MapCoordinate | None = None
    y: MapCoordinate | None = None
    w: TableSize = DEFAULT_TABLE_SIZE
    h: TableSize = DEFAULT_TABLE_SIZE
    shape: TableShape = TableShape.SQUARE
    zone_id: UUID | None = None


class ZoneResponse(ApiModel):
    id: UUID
    name: str


class TableResponse(ApiModel):
    id: UUID
    zone_id: UUID
    label: str
    x: float
    y: float
    w: float
    h: float
    shape: TableShape
    status: TableStatus
    revision: int
    current_tab_id: UUID | None
    tab: TabResponse | None
    open_call: CallResponse | None


class SnapshotResponse(ApiModel):
    revision: int
    zones: list[ZoneResponse]
    tables: list[TableResponse]
    unprinted_tickets: list[TicketResponse]


class ChangeSetResponse(ApiModel):
    tables: list[TableResponse]
    tickets: list[TicketResponse]
