from datetime import datetime
from uuid import UUID

from cloche.models import CallStatus, GuestRequest
from cloche.schemas.base import ApiModel


class CallResponse(ApiModel):
    id: UUID
    table_id: UUID
    status: CallStatus
    request: GuestRequest | None
    repeat_count: int
    created_at: datetime
    attended_by: UUID | None


class AttendedCallResponse(ApiModel):
    id: UUID
    table_label: str
    request: GuestRequest | None
    created_at: datetime
    attended_at: datetime
    attended_by: UUID
    attended_by_name: str


class AttendedCallsResponse(ApiModel):
    calls: list[AttendedCallResponse]
