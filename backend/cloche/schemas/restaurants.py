from datetime import datetime
from decimal import Decimal
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from babel.numbers import is_currency
from pydantic import AfterValidator, Field, WithJsonSchema

from cloche.limits import (
    MAX_RESTAURANT_NAME_LENGTH,
    MAX_SERVICE_FEE_PCT,
    MIN_RESTAURANT_NAME_LENGTH,
)
from cloche.models import Language
from cloche.schemas.base import ApiModel, PatchModel, constrain_name
from cloche.schemas.members import DisplayName

_TIME_ZONES = available_timezones()


def _validate_currency(currency: str) -> str:
    if not is_currency(currency):
        raise ValueError(f"currency must be an ISO 4217 code, got {currency!r}")
    return currency


def _validate_time_zone(time_zone: str) -> str:
    if time_zone not in _TIME_ZONES:
        raise ValueError(f"timeZone must be an IANA time zone name, got {time_zone!r}")
    return time_zone


RestaurantName = Annotated[
    str, constrain_name(MAX_RESTAURANT_NAME_LENGTH, MIN_RESTAURANT_NAME_LENGTH)
]
Currency = Annotated[str, Field(max_length=3), AfterValidator(_validate_currency)]
TimeZone = Annotated[str, Field(max_length=64), AfterValidator(_validate_time_zone)]
ServiceFeePct = Annotated[
    Decimal,
    Field(ge=0, le=MAX_SERVICE_FEE_PCT, decimal_places=2),
    # Zero passes decimal_places with any exponent, also one that PostgreSQL cannot store.
    AfterValidator(lambda percent: round(percent, 2)),
    WithJsonSchema({"type": "number", "minimum": 0, "maximum": MAX_SERVICE_FEE_PCT}),
]


class CreateRestaurantRequest(ApiModel):
    name: RestaurantName
    service_fee_pct: ServiceFeePct = Field(default_factory=Decimal)
    currency: Currency = "USD"
    time_zone: TimeZone = "UTC"
    language: Language = Language.ENGLISH
    manager_name: DisplayName | None = None


class UpdateRestaurantRequest(PatchModel):
    name: RestaurantName | None = None
    service_fee_pct: ServiceFeePct | None = None
    currency: Currency | None = None
    time_zone: TimeZone | None = None
    language: Language | None = None
    is_setup_dismissed: bool | None = None


class RestaurantResponse(ApiModel):
    id: UUID
    name: str
    service_fee_pct: float
    currency: str
    currency_decimals: int
    time_zone: str
    language: Language
    is_setup_dismissed: bool
    created_at: datetime
