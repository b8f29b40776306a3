from apiflask import APIBlueprint

from cloche.database import db_session
from cloche.routes.access import get_current_account, require_account
from cloche.schemas.restaurants import CreateRestaurantRequest, RestaurantResponse
from cloche.services import restaurants as restaurant_service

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
