from datetime import UTC, datetime
from enum import StrEnum
from typing import Any, ClassVar
from uuid import UUID, uuid4

from sqlalchemy import DateTime, Enum, ForeignKey, MetaData, Text
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column


def get_current_time() -> datetime:
    return datetime.now(UTC)


def _list_enum_values(enum_type: type[StrEnum]) -> list[str]:
    return [member.value for member in enum_type]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        StrEnum: Enum(StrEnum, values_callable=_list_enum_values),
    }

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-2)

    def get_column_values(self) -> dict[str, object]:
        return {column.name: getattr(self, column.name) for column in self.__table__.columns}


class RestaurantRecord(Base):
    """A row that only members of its restaurant may access."""

    __abstract__ = True

    restaurant_id: Mapped[UUID] = mapped_column(ForeignKey("restaurants.id"), sort_order=-1)


class SoftDeletableRecord(RestaurantRecord):
    """A row that history refers to, so that deleting it only sets `deleted_at`."""

    __abstract__ = True

    deleted_at: Mapped[datetime | None]
