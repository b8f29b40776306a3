from datetime import datetime, timedelta
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, AwareDatetime, Field

from cloche.models import get_current_time
from cloche.schemas.base import ApiModel

MAX_BACKDATING = timedelta(days=1)


def _clamp_time(time: datetime) -> datetime:
    """A wrong phone clock must not cause a rejection, so `time` is clamped instead."""
    now = get_current_time()
    return min(max(time, now - MAX_BACKDATING), now).astimezone(now.tzinfo)


class IdempotentRequest(ApiModel):
    """A write that the phone identifies, so that a replay changes nothing."""

    id: UUID
    # When the waiter acted. Earlier than the request if the phone was offline.
    occurred_at: Annotated[AwareDatetime, AfterValidator(_clamp_time)] = Field(
        default_factory=get_current_time
    )
