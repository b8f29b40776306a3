from uuid import UUID

from sqlalchemy import func, update

from cloche.database import db_session
from cloche.errors import NotFoundError
from cloche.models import MenuItem, OptionChoice, OptionGroup, get_current_time
from cloche.schemas.menu import CreateOptionGroupRequest, OptionChoiceRequest, OptionGroupRequest
from cloche.services.records import find_record, get_record, select_records, update_record


def create_option_group(restaurant_id: UUID, request: CreateOptionGroupRequest) -> OptionGroup:
    if find_record(OptionGroup, restaurant_id, request.id):
        return replace_option_group(restaurant_id, request.id, request)

    group = OptionGroup(restaurant_id=restaurant_id, **request.model_dump(exclude={"choices"}))
    db_session.add(group)
    db_session.flush()
    _replace_choices(group, request.choices)
    return group


def replace_option_group(
    restaurant_id: UUID, group_id: UUID, request: OptionGroupRequest
) -> OptionGroup:
    group = get_record(OptionGroup, restaurant_id, group_id)
    update_record(group, request.model_dump(exclude={"choices"}))
    _replace_choices(group, request.choices)
    return group


def delete_option_group(restaurant_id: UUID, group_id: UUID) -> OptionGroup:
    """Soft-delete the group and detach it from its items."""
    group = get_record(OptionGroup, restaurant_id, group_id)
    group.deleted_at = get_current_time()
    db_session.execute(
        update(MenuItem)
        .where(
            MenuItem.restaurant_id == restaurant_id, MenuItem.option_group_ids.any_() == group_id
        )
        .values(option_group_ids=func.array_remove(MenuItem.option_group_ids, group_id))
    )
    return group


def _replace_choices(group: OptionGroup, choice_requests: list[OptionChoiceRequest]) -> None:
    """Omitted choices are soft-deleted, because an offline round may still refer to them."""
    query = select_records(OptionChoice, group.restaurant_id).filter_by(group_id=group.id)
    omitted_choices_by_id = {choice.id: choice for choice in db_session.scalars(query)}

    for choice_index, choice_request in enumerate(choice_requests):
        if choice_request.id is None:
            choice = OptionChoice(restaurant_id=group.restaurant_id, group_id=group.id)
            db_session.add(choice)
        elif choice_request.id in omitted_choices_by_id:
            choice = omitted_choices_by_id.pop(choice_request.id)
        else:
            raise NotFoundError("OptionChoice", choice_request.id)
        choice.name = choice_request.name
        choice.price_cents = choice_request.price_cents
        choice.sort = choice_index

    for choice in omitted_choices_by_id.values():
        choice.deleted_at = get_current_time()
