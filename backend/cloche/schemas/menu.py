from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field, RootModel
from pydantic.dataclasses import dataclass

from cloche.limits import MAX_MENU_NAME_LENGTH
from cloche.schemas.base import ApiModel, DistinctIds, PatchModel, PriceCents, constrain_name

MenuName = Annotated[str, constrain_name(MAX_MENU_NAME_LENGTH)]
OptionGroupIds = Annotated[DistinctIds, Field(max_length=10)]


class CategoryRequest(ApiModel):
    name: MenuName


class CreateRecordRequest(ApiModel):
    # The new record's ID. A retry with the same ID updates that record instead of adding one.
    id: UUID = Field(default_factory=uuid4)


class CreateCategoryRequest(CategoryRequest, CreateRecordRequest):
    pass


class CreateItemRequest(CreateRecordRequest):
    category_id: UUID
    name: MenuName
    price_cents: PriceCents
    active: bool = True
    sold_out: bool = False
    print_to_kitchen: bool = True
    option_group_ids: OptionGroupIds = Field(default_factory=list)


class UpdateItemRequest(PatchModel):
    category_id: UUID | None = None
    name: MenuName | None = None
    price_cents: PriceCents | None = None
    active: bool | None = None
    sold_out: bool | None = None
    print_to_kitchen: bool | None = None
    option_group_ids: OptionGroupIds | None = None


class ReorderRequest(ApiModel):
    # An omitted record, such as one that another manager has just added, sorts last.
    ids: DistinctIds


class AvailabilityRequest(ApiModel):
    sold_out: bool


class OptionChoiceRequest(ApiModel):
    # Absent for a new choice.
    id: UUID | None = None
    name: MenuName
    price_cents: PriceCents = 0


class OptionGroupRequest(ApiModel):
    name: MenuName
    is_required: bool = False
    allows_multiple: bool = False
    choices: list[OptionChoiceRequest] = Field(min_length=1, max_length=30)


class CreateOptionGroupRequest(OptionGroupRequest, CreateRecordRequest):
    pass


# A menu has thousands of items, and a model instance needs several times the memory.
@dataclass(slots=True, config=ApiModel.model_config)
class MenuItemFields:
    id: UUID
    category_id: UUID
    name: str
    price_cents: int
    active: bool
    sold_out: bool
    print_to_kitchen: bool
    option_group_ids: list[UUID]
    recent_notes: list[str]


class MenuItemResponse(RootModel[MenuItemFields]):
    pass


class MenuCategoryResponse(ApiModel):
    id: UUID
    name: str
    sort: int
    items: list[MenuItemFields]


class OptionChoiceResponse(ApiModel):
    id: UUID
    name: str
    price_cents: int


class OptionGroupResponse(ApiModel):
    id: UUID
    name: str
    is_required: bool
    allows_multiple: bool
    choices: list[OptionChoiceResponse]


class MenuResponse(ApiModel):
    # The response's ETag.
    version: str
    categories: list[MenuCategoryResponse]
    option_groups: list[OptionGroupResponse]
    # Most ordered first. Empty until a business day with orders has ended.
    popular_item_ids: list[UUID]
