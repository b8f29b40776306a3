"""Localized currency and time zone lists. The app's JavaScript engine has neither."""

from datetime import datetime
from functools import cache
from zoneinfo import ZoneInfo

from babel.core import Locale, get_global
from babel.dates import get_timezone_gmt, get_timezone_location
from babel.numbers import get_currency_name, get_territory_currencies

from cloche.models import Language
from cloche.schemas.regional_data import CurrencyResponse, TimeZoneResponse

# The CLDR codes for "world" and "unknown", which zones such as Etc/GMT+3 have.
PSEUDO_TERRITORIES = {"001", "ZZ"}


@cache
def list_currencies(language: Language) -> list[CurrencyResponse]:
    """List the currencies that are legal tender in any territory, ordered by code."""
    territories = get_global("territory_currencies")
    codes = {code for territory in territories for code in get_territory_currencies(territory)}
    return [_describe_currency(code, language) for code in sorted(codes)]


def list_time_zones(language: Language) -> list[TimeZoneResponse]:
    """List the time zones that belong to a territory, ordered by ID."""
    locale = Locale(language)
    return [
        TimeZoneResponse(
            id=zone_id,
            city=get_timezone_location(ZoneInfo(zone_id), locale, return_city=True),
            country=locale.territories[territory],
            utc_offset=get_timezone_gmt(datetime.now(ZoneInfo(zone_id)), locale=locale),
        )
        for zone_id, territory in sorted(get_global("zone_territories").items())
        if territory not in PSEUDO_TERRITORIES
    ]


def _describe_currency(code: str, language: Language) -> CurrencyResponse:
    name = get_currency_name(code, locale=language)
    # str.capitalize() would turn "US Dollar" into "Us dollar".
    return CurrencyResponse(code=code, name=name[0].upper() + name[1:])
