from uuid import UUID

from sqlalchemy import ARRAY, CheckConstraint, ForeignKey, Index, Text, Uuid
from sqlalchemy.orm import Mapped, mapped_column, relationship

from cloche.limits import MAX_MENU_NAME_LENGTH, MAX_PRICE_CENTS
from cloche.models.base import SoftDeletableRecord


class MenuCategory(SoftDeletableRecord):
    __tablename__ = "menu_categories"
    __table_args__ = (Index(None, "restaurant_id"),)

    name: Mapped[str]
    sort: Mapped[int]


class MenuItem(SoftDeletableRecord):
    __tablename__ = "menu_items"
    __table_args__ = (
        CheckConstraint(f"char_length(name) BETWEEN 1 AND {MAX_MENU_NAME_LENGTH}", "name_length"),
        CheckConstraint(f"price_cents BETWEEN 0 AND {MAX_PRICE_CENTS}", "price_range"),
        Index(None, "restaurant_id"),
    )

    category_id: Mapped[UUID] = mapped_column(ForeignKey("menu_categories.id"))
    name: Mapped[str]
    price_cents: Mapped[int]
    active: Mapped[bool] = mapped_column(default=True)
    sold_out: Mapped[bool] = mapped_column(default=False)
    print_to_kitchen: Mapped[bool] = mapped_column(default=True)
    sort: Mapped[int]
    # In display order.
    option_group_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    # Newest first.
    recent_notes: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)

    category: Mapped[MenuCategory] = relationship()


class OptionGroup(SoftDeletableRecord):
    __tablename__ = "option_groups"
    __table_args__ = (Index(None, "restaurant_id"),)

    name: Mapped[str]
    is_required: Mapped[bool]
    allows_multiple: Mapped[bool]


class OptionChoice(SoftDeletableRecord):
    __tablename__ = "option_choices"
    __table_args__ = (
        CheckConstraint(f"price_cents BETWEEN 0 AND {MAX_PRICE_CENTS}", "price_range"),
        Index(None, "restaurant_id"),
    )

    group_id: Mapped[UUID] = mapped_column(ForeignKey("option_groups.id"))
    name: Mapped[str]
    price_cents: Mapped[int]
    sort: Mapped[int]
