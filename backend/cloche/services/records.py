"""Queries for any model, scoped to one restaurant wherever they take its ID."""

from collections.abc import Collection, Mapping
from functools import cache
from typing import Any, TypeVar, get_type_hints
from uuid import UUID

from sqlalchemy import ARRAY, Select, Uuid, any_, bindparam, func, select
from sqlalchemy.orm.interfaces import ORMOption

from cloche.database import db_session
from cloche.errors import NotFoundError
from cloche.models import Base, MenuCategory, MenuItem, RestaurantRecord, SoftDeletableRecord, Zone

AnySelect = Select[*tuple[Any, ...]]
RecordT = TypeVar("RecordT", bound=RestaurantRecord)
SoftDeletableT = TypeVar("SoftDeletableT", bound=SoftDeletableRecord)


def find_record(model: type[RecordT], restaurant_id: UUID, record_id: UUID) -> RecordT | None:
    """Return None if `record_id` is unused. Another restaurant's ID raises NotFoundError."""
    record: RecordT | None = db_session.scalar(_select_by_id(model), {"record_id": record_id})
    if record is not None and record.restaurant_id != restaurant_id:
        raise NotFoundError(model.__name__, record_id)
    return record


def get_record(model: type[RecordT], restaurant_id: UUID, record_id: UUID) -> RecordT:
    """Return the record, or raise NotFoundError if it is missing or soft-deleted."""
    record = find_record(model, restaurant_id, record_id)
    is_deleted = isinstance(record, SoftDeletableRecord) and record.deleted_at is not None
    if record is None or is_deleted:
        raise NotFoundError(model.__name__, record_id)
    return record


def get_records_by_id(
    model: type[RecordT], restaurant_id: UUID, record_ids: Collection[UUID], *options: ORMOption
) -> dict[UUID, RecordT]:
    """Return the records, soft-deleted ones included, or raise NotFoundError for a missing ID."""
    if not record_ids:
        return {}
    parameters = {"restaurant_id": restaurant_id, "record_ids": list(record_ids)}
    records = db_session.scalars(_select_by_ids(model, *options), parameters)
    records_by_id = {record.id: record for record in records}
    for record_id in record_ids:
        if record_id not in records_by_id:
            raise NotFoundError(model.__name__, record_id)
    return records_by_id


def select_records(model: type[SoftDeletableT], restaurant_id: UUID) -> Select[SoftDeletableT]:
    """Select the restaurant's records that are not soft-deleted."""
    return select(model).where(model.restaurant_id == restaurant_id, model.deleted_at.is_(None))


def select_fields(model: type[Base], schema: type) -> AnySelect:
    """Select the columns of `model` that are fields of `schema`."""
    field_names = get_type_hints(schema)
    return select(*(column for column in model.__table__.c if column.name in field_names))


def count_records(model: type[SoftDeletableRecord], restaurant_id: UUID) -> int:
    query = select_records(model, restaurant_id).with_only_columns(func.count(model.id))
    return db_session.scalars(query).one()


def get_next_sort(model: type[Zone | MenuCategory | MenuItem], restaurant_id: UUID) -> int:
    query = select(func.coalesce(func.max(model.sort) + 1, 0))
    return db_session.scalars(query.where(model.restaurant_id == restaurant_id)).one()


def update_record(record: Base, values_by_column: Mapping[str, object]) -> None:
    for column_name, value in values_by_column.items():
        setattr(record, column_name, value)


# Building a statement takes longer than running it, and these two run for every round.
@cache
def _select_by_id(model: type[RestaurantRecord]) -> Select[Any]:
    return select(model).where(model.id == bindparam("record_id"))


@cache
def _select_by_ids(model: type[RestaurantRecord], *options: ORMOption) -> Select[Any]:
    is_requested = model.id == any_(bindparam("record_ids", type_=ARRAY(Uuid)))
    return (
        select(model)
        .where(model.restaurant_id == bindparam("restaurant_id"), is_requested)
        .options(*options)
    )
