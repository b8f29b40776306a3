from datetime import datetime
from uuid import UUID

from cloche.models import CallStatus, GuestRequest
from cloche.schemas.base import ApiModel


class CallResponse(ApiModel):
    id: UUID
    table_id: UUID
    status: CallStatus
    request: GuestRequest | None
    created_at: datetime
    attended_by: UUID | None
