from cloche.models import Language
from cloche.schemas.base import ApiModel


class LanguageQuery(ApiModel):
    language: Language = Language.ENGLISH


class CurrencyResponse(ApiModel):
    code: str
    name: str


class CurrencyListResponse(ApiModel):
    currencies: list[CurrencyResponse]


class TimeZoneResponse(ApiModel):
    id: str
    city: str
    country: str
    # The current offset, as in "GMT+01:00".
    utc_offset: str


class TimeZoneListResponse(ApiModel):
    time_zones: list[TimeZoneResponse]
