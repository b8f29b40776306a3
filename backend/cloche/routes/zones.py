from uuid import UUID

from apiflask import APIBlueprint

from cloche.models import Restaurant, Zone
from cloche.routes.access import lock_current_manager, require_manager
from cloche.schemas.tables import ChangeSetResponse, ZoneRequest, ZoneResponse
from cloche.services import zones as zone_service
from cloche.services.changes import ChangeSet, commit_and_publish_changes

blueprint = APIBlueprint("zones", __name__)


@blueprint.post("/zones")
@require_manager
@blueprint.input(ZoneRequest, arg_name="body")
@blueprint.output(ZoneResponse)
def create_zone(body: ZoneRequest) -> ZoneResponse:
    """Add a zone after the existing ones."""
    restaurant = lock_current_manager().restaurant
    return _commit_zone(restaurant, zone_service.create_zone(restaurant.id, body.name))


@blueprint.patch("/zones/<uuid:zone_id>")
@require_manager
@blueprint.input(ZoneRequest, arg_name="body")
@blueprint.output(ZoneResponse)
def rename_zone(zone_id: UUID, body: ZoneRequest) -> ZoneResponse:
    """Rename a zone."""
    restaurant = lock_current_manager().restaurant
    return _commit_zone(restaurant, zone_service.rename_zone(restaurant.id, zone_id, body.name))


@blueprint.delete("/zones/<uuid:zone_id>")
@require_manager
@blueprint.output(ChangeSetResponse)
def delete_zone(zone_id: UUID) -> ChangeSetResponse:
    """Delete a zone, unless it is the only one. Its tables move to the first remaining zone."""
    restaurant = lock_current_manager().restaurant
    return commit_and_publish_changes(zone_service.delete_zone(restaurant, zone_id))


def _commit_zone(restaurant: Restaurant, zone: Zone) -> ZoneResponse:
    commit_and_publish_changes(ChangeSet(restaurant, is_restaurant_changed=True))
    return ZoneResponse.model_validate(zone)
