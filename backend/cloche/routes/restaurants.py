from uuid import UUID

from apiflask import APIBlueprint

from cloche.database import db_session
from cloche.routes.access import (
    get_current_account,
    lock_current_manager,
    require_account,
    require_manager,
)
from cloche.schemas.restaurants import (
    CreateRestaurantRequest,
    RestaurantResponse,
    UpdateRestaurantRequest,
)
from cloche.services import restaurants as restaurant_service
from cloche.services.changes import commit_and_publish_changes

blueprint = APIBlueprint("restaurants", __name__)


@blueprint.post("/restaurants")
@require_account
@blueprint.input(CreateRestaurantRequest, arg_name="body")
@blueprint.output(RestaurantResponse)
def create_restaurant(body: CreateRestaurantRequest) -> RestaurantResponse:
    """Create a restaurant with the signed-in user as its manager."""
    restaurant = restaurant_service.create_restaurant(get_current_account(), body)
    db_session.commit()
    return RestaurantResponse.model_validate(restaurant)


@blueprint.patch("/restaurants/<uuid:restaurant_id>")
@require_manager
@blueprint.input(UpdateRestaurantRequest, arg_name="body")
@blueprint.output(RestaurantResponse)
def update_restaurant(restaurant_id: UUID, body: UpdateRestaurantRequest) -> RestaurantResponse:
    """Change the restaurant's settings. A new service fee applies to every open tab."""
    change_set = restaurant_service.update_restaurant(lock_current_manager(), restaurant_id, body)
    commit_and_publish_changes(change_set)
    return RestaurantResponse.model_validate(change_set.restaurant)
