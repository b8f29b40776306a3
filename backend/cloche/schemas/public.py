"""What guests send and receive. Nothing here may describe the tab or the staff."""

from cloche.models import CallStatus, GuestRequest
from cloche.schemas.base import ApiModel


class CallWaiterRequest(ApiModel):
    token: str


class UpdateCallRequest(ApiModel):
    """A null `request` withdraws the previous one."""

    token: str
    request: GuestRequest | None


class PublicCallResponse(ApiModel):
    status: CallStatus
    request: GuestRequest | None
    elapsed_seconds: float


class PublicTableResponse(ApiModel):
    """Times are durations, because the clock of a guest's phone can be wrong."""

    restaurant_name: str
    table_label: str
    is_open: bool
    call: PublicCallResponse | None
    remaining_cooldown_seconds: float
