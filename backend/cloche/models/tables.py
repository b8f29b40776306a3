import secrets
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    ForeignKey,
    Index,
    SQLColumnExpression,
    func,
    text,
)
from sqlalchemy.orm import Mapped, mapped_column

from cloche.limits import MAX_TABLE_LABEL_LENGTH
from cloche.models.base import SoftDeletableRecord


def generate_call_token() -> str:
    """Return 32 random URL-safe characters."""
    return secrets.token_urlsafe(24)


class TableShape(StrEnum):
    SQUARE = "square"
    ROUND = "round"


class Zone(SoftDeletableRecord):
    __tablename__ = "zones"
    __table_args__ = (Index(None, "restaurant_id"),)

    name: Mapped[str]
    sort: Mapped[int]


class DiningTable(SoftDeletableRecord):
    """Its status and current tab are derived from the tabs, so they cannot disagree."""

    __tablename__ = "dining_tables"
    __table_args__ = (
        CheckConstraint(
            f"char_length(label) BETWEEN 1 AND {MAX_TABLE_LABEL_LENGTH}", "label_length"
        ),
        CheckConstraint("w > 0 AND h > 0", "size_range"),
        Index(
            "uq_dining_tables_label",
            "restaurant_id",
            text("lower(label)"),
            unique=True,
            postgresql_where="deleted_at IS NULL",
        ),
    )

    zone_id: Mapped[UUID] = mapped_column(ForeignKey("zones.id"))
    label: Mapped[str]
    x: Mapped[float]
    y: Mapped[float]
    w: Mapped[float]
    h: Mapped[float]
    shape: Mapped[TableShape]
    call_token: Mapped[str] = mapped_column(unique=True, default=generate_call_token)
    # The revision of the last write that changed the table, its tab or its call.
    revision: Mapped[int] = mapped_column(BigInteger, default=0)


def build_label_order(label: SQLColumnExpression[str]) -> tuple[SQLColumnExpression[Any], ...]:
    # The length sorts T2 before T10.
    return func.char_length(label), label
