from uuid import UUID

from apiflask import APIBlueprint

from cloche.models import OptionGroup, Restaurant
from cloche.routes.access import lock_current_manager, require_manager
from cloche.schemas.menu import CreateOptionGroupRequest, OptionGroupRequest, OptionGroupResponse
from cloche.services import option_groups as group_service
from cloche.services.changes import ChangeSet, commit_and_publish_changes
from cloche.services.menu_reader import read_option_groups

blueprint = APIBlueprint("option_groups", __name__)


@blueprint.post("/menu/option-groups")
@require_manager
@blueprint.input(CreateOptionGroupRequest, arg_name="body")
@blueprint.output(OptionGroupResponse)
def create_option_group(body: CreateOptionGroupRequest) -> OptionGroupResponse:
    """Create an option group that items can share. A retry with the same `id` updates it."""
    restaurant = lock_current_manager().restaurant
    return _commit_group(restaurant, group_service.create_option_group(restaurant.id, body))


@blueprint.put("/menu/option-groups/<uuid:group_id>")
@require_manager
@blueprint.input(OptionGroupRequest, arg_name="body")
@blueprint.output(OptionGroupResponse)
def replace_option_group(group_id: UUID, body: OptionGroupRequest) -> OptionGroupResponse:
    """Replace an option group's settings and choices."""
    restaurant = lock_current_manager().restaurant
    group = group_service.replace_option_group(restaurant.id, group_id, body)
    return _commit_group(restaurant, group)


@blueprint.delete("/menu/option-groups/<uuid:group_id>")
@require_manager
@blueprint.output(OptionGroupResponse)
def delete_option_group(group_id: UUID) -> OptionGroupResponse:
    """Delete an option group and detach it from its items."""
    restaurant = lock_current_manager().restaurant
    return _commit_group(restaurant, group_service.delete_option_group(restaurant.id, group_id))


def _commit_group(restaurant: Restaurant, group: OptionGroup) -> OptionGroupResponse:
    commit_and_publish_changes(ChangeSet(restaurant, is_menu_changed=True))
    [response] = read_option_groups(restaurant.id, [group])
    return response
