from apiflask import APIBlueprint

from cloche.routes.access import require_account
from cloche.schemas.regional_data import CurrencyListResponse, LanguageQuery, TimeZoneListResponse
from cloche.services import regional_data as regional_data_service

blueprint = APIBlueprint("regional_data", __name__)


@blueprint.get("/currencies")
@require_account
@blueprint.input(LanguageQuery, location="query", arg_name="query")
@blueprint.output(CurrencyListResponse)
def list_currencies(query: LanguageQuery) -> CurrencyListResponse:
    """List the currencies in use, named in `language`."""
    return CurrencyListResponse(currencies=regional_data_service.list_currencies(query.language))


@blueprint.get("/time-zones")
@require_account
@blueprint.input(LanguageQuery, location="query", arg_name="query")
@blueprint.output(TimeZoneListResponse)
def list_time_zones(query: LanguageQuery) -> TimeZoneListResponse:
    """List the time zones, with their city and country named in `language`."""
    return TimeZoneListResponse(time_zones=regional_data_service.list_time_zones(query.language))
