from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, field_validator, model_validator

from cloche.limits import MAX_GUESTS, MAX_LINES_PER_ROUND, MAX_MENU_NAME_LENGTH, MAX_NOTE_LENGTH
from cloche.schemas.base import (
    ApiModel,
    DistinctIds,
    PriceCents,
    Quantity,
    check_distinct,
    constrain_text,
)
from cloche.schemas.tickets import TicketWriteRequest


class CustomItem(ApiModel):
    name: Annotated[str, constrain_text(MAX_MENU_NAME_LENGTH, min_length=1)]
    price_cents: PriceCents
    print_to_kitchen: bool = True


class RoundLineRequest(ApiModel):
    id: UUID
    menu_item_id: UUID | None = None
    custom_item: CustomItem | None = None
    qty: Quantity
    note: Annotated[str, constrain_text(MAX_NOTE_LENGTH)] = ""
    seat: int | None = Field(default=None, strict=True, ge=1, le=MAX_GUESTS)
    choice_ids: DistinctIds = Field(default_factory=list, max_length=300)

    @model_validator(mode="after")
    def check_item_source(self) -> Self:
        if (self.menu_item_id is None) == (self.custom_item is None):
            raise ValueError("exactly one of menuItemId and customItem must be set")
        return self


class SendRoundRequest(TicketWriteRequest):
    lines: list[RoundLineRequest] = Field(min_length=1, max_length=MAX_LINES_PER_ROUND)

    @field_validator("lines")
    @classmethod
    def check_line_ids(cls, lines: list[RoundLineRequest]) -> list[RoundLineRequest]:
        check_distinct("line id", [line.id for line in lines])
        return lines


class CancelLineRequest(TicketWriteRequest):
    reason: Annotated[str, constrain_text(120, min_length=1)]
    qty: Quantity
    # The line's quantity before the cancellation.
    expected_qty: Quantity
