"""A business day runs from 04:00 to 04:00 on the restaurant's wall clock."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from cloche.models import get_current_time

BUSINESS_DAY_START_HOUR = 4


def get_current_business_day(time_zone: str) -> date:
    # Arithmetic on an aware datetime is wall-clock arithmetic, also when the clocks change.
    local_time = get_current_time().astimezone(ZoneInfo(time_zone))
    return (local_time - timedelta(hours=BUSINESS_DAY_START_HOUR)).date()


def get_business_day_start(business_day: date, time_zone: str) -> datetime:
    start_time = time(BUSINESS_DAY_START_HOUR)
    return datetime.combine(business_day, start_time, ZoneInfo(time_zone)).astimezone(UTC)
