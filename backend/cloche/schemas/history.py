from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from cloche.schemas.base import ApiModel

# The bounds keep time zone arithmetic within the range of datetime.
BusinessDay = Annotated[date, Field(ge=date(2000, 1, 1), le=date(2999, 12, 31))]


class BusinessDayQuery(ApiModel):
    day: BusinessDay | None = Field(default=None, description="Defaults to the current one.")


class ClosedTabsQuery(BusinessDayQuery):
    cursor: UUID | None = Field(default=None, description="The previous page's `nextCursor`.")


class ClosedTabResponse(ApiModel):
    id: UUID
    table_label: str
    guests: int
    customer_name: str | None
    opened_by_name: str
    opened_at: datetime
    closed_at: datetime
    total_cents: int
    # False for a tab that closed as "no order".
    has_lines: bool


class ClosedTabsResponse(ApiModel):
    day: date
    tabs: list[ClosedTabResponse]
    next_cursor: UUID | None


class HourTotalResponse(ApiModel):
    starts_at: datetime
    total_cents: int


class WaiterTotalResponse(ApiModel):
    member_id: UUID
    name: str
    tab_count: int
    guest_count: int
    fee_cents: int
    total_cents: int


class CancellationResponse(ApiModel):
    line_id: UUID
    tab_id: UUID
    table_label: str
    name_snapshot: str
    qty: int
    amount_cents: int
    cancel_reason: str
    cancelled_by_name: str
    cancelled_at: datetime


class DaySummaryResponse(ApiModel):
    day: date
    tab_count: int
    guest_count: int
    fee_cents: int
    # Includes the service fee.
    total_cents: int
    cancelled_cents: int
    hours: list[HourTotalResponse]
    waiters: list[WaiterTotalResponse]
    cancellations: list[CancellationResponse]
