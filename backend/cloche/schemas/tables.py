from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, field_validator

from cloche.limits import MAX_TABLE_COUNT, MAX_TABLE_LABEL_LENGTH
from cloche.models import TableShape
from cloche.schemas.base import ApiModel, PatchModel, check_distinct, constrain_name
from cloche.schemas.calls import CallResponse
from cloche.schemas.tabs import TabResponse
from cloche.schemas.tickets import TicketResponse

# Map units are points at 100% zoom.
DEFAULT_TABLE_SIZE = 100

TableLabel = Annotated[str, constrain_name(MAX_TABLE_LABEL_LENGTH)]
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


class CreateTableBatchRequest(ApiModel):
    labels: list[TableLabel] = Field(min_length=1, max_length=MAX_TABLE_COUNT)
    shape: TableShape = TableShape.SQUARE
    zone_id: UUID | None = None

    @field_validator("labels")
    @classmethod
    def check_labels(cls, labels: list[str]) -> list[str]:
        check_distinct("label", [label.lower() for label in labels])
        return labels


class UpdateTableRequest(PatchModel):
    """With a new `zoneId` and without `x` and `y`, the table gets the first free position."""

    label: TableLabel | None = None
    x: MapCoordinate | None = None
    y: MapCoordinate | None = None
    w: TableSize | None = None
    h: TableSize | None = None
    shape: TableShape | None = None
    zone_id: UUID | None = None


class ZoneRequest(ApiModel):
    name: Annotated[str, constrain_name(30)]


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
