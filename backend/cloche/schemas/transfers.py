from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from cloche.limits import MAX_LINES_PER_TAB
from cloche.schemas.base import ApiModel, Quantity, check_distinct
from cloche.schemas.tabs import ExpectedTab
from cloche.schemas.tickets import TicketWriteRequest


class LineSelection(ApiModel):
    id: UUID
    qty: Quantity


class TransferTabRequest(TicketWriteRequest):
    expected_tab: ExpectedTab
    to_table_id: UUID
    # Null if the waiter saw a free table.
    expected_target_tab_id: UUID | None
    # Null transfers the whole tab.
    lines: list[LineSelection] | None = Field(
        default=None, min_length=1, max_length=MAX_LINES_PER_TAB
    )

    @model_validator(mode="after")
    def check_lines(self) -> Self:
        if self.lines is None:
            return self
        if self.expected_target_tab_id is None:
            raise ValueError("lines requires expectedTargetTabId: a free table takes the whole tab")
        check_distinct("line id", [line.id for line in self.lines])
        return self
