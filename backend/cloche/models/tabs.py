from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    ForeignKey,
    ForeignKeyConstraint,
    Index,
    Numeric,
    UniqueConstraint,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from cloche.limits import MAX_CUSTOMER_NAME_LENGTH, MAX_NOTE_LENGTH, MAX_QTY
from cloche.models.base import RestaurantRecord, get_current_time
from cloche.models.tables import DiningTable


class TabStatus(StrEnum):
    OPEN = "open"
    CHECK_PRINTED = "checkPrinted"
    CLOSED = "closed"


class LineStatus(StrEnum):
    """Draft lines exist only on the phone."""

    SENT = "sent"
    CANCELLED = "cancelled"


class Tab(RestaurantRecord):
    __tablename__ = "tabs"
    __table_args__ = (
        CheckConstraint("guests >= 1", "guests_range"),
        CheckConstraint(
            f"char_length(customer_name) <= {MAX_CUSTOMER_NAME_LENGTH}", "customer_name_length"
        ),
        CheckConstraint("(status = 'closed') = (closed_at IS NOT NULL)", "closed_at_set"),
        CheckConstraint("(status = 'closed') = (total_cents IS NOT NULL)", "total_set"),
        Index("uq_tabs_open_table", "table_id", unique=True, postgresql_where="closed_at IS NULL"),
        Index(None, "restaurant_id", "closed_at"),
    )

    table_id: Mapped[UUID] = mapped_column(ForeignKey("dining_tables.id"))
    guests: Mapped[int]
    customer_name: Mapped[str | None]
    allergy_note: Mapped[str | None]
    status: Mapped[TabStatus] = mapped_column(default=TabStatus.OPEN)
    opened_by: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    opened_at: Mapped[datetime] = mapped_column(default=get_current_time)
    check_printed_at: Mapped[datetime | None]
    # The start of the call cooldown.
    last_call_pushed_at: Mapped[datetime | None]

    # The remaining columns are set when the tab closes.
    closed_at: Mapped[datetime | None]
    close_id: Mapped[UUID | None]
    # The tab that received the lines, if a transfer emptied this one.
    successor_tab_id: Mapped[UUID | None] = mapped_column(ForeignKey("tabs.id"))
    table_label_snapshot: Mapped[str | None]
    service_fee_pct_snapshot: Mapped[Decimal | None] = mapped_column(Numeric(4, 2))
    fee_cents: Mapped[int | None] = mapped_column(BigInteger)
    total_cents: Mapped[int | None] = mapped_column(BigInteger)

    table: Mapped[DiningTable] = relationship(lazy="joined", innerjoin=True)


class Round(RestaurantRecord):
    __tablename__ = "rounds"
    __table_args__ = (UniqueConstraint("tab_id", "number"),)

    tab_id: Mapped[UUID] = mapped_column(ForeignKey("tabs.id"))
    number: Mapped[int]
    sent_by: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    sent_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # The label of the source table, if a transfer created the round.
    origin_label: Mapped[str | None]

    lines: Mapped[list["TabLine"]] = relationship(order_by="TabLine.sort")


class TabLine(RestaurantRecord):
    __tablename__ = "tab_lines"
    __table_args__ = (
        CheckConstraint(f"qty BETWEEN 1 AND {MAX_QTY}", "qty_range"),
        CheckConstraint("price_cents_snapshot >= 0", "price_range"),
        CheckConstraint(f"char_length(note) <= {MAX_NOTE_LENGTH}", "note_length"),
        CheckConstraint("(status = 'cancelled') = (cancel_reason IS NOT NULL)", "reason_set"),
        ForeignKeyConstraint(["tab_id", "round"], ["rounds.tab_id", "rounds.number"]),
        Index(None, "tab_id"),
        Index(None, "restaurant_id", "created_at"),
    )

    tab_id: Mapped[UUID]
    round: Mapped[int]
    sort: Mapped[int]
    # The ticket of the round that ordered the line. A transfer does not change it.
    ticket_id: Mapped[UUID]
    # Null for a custom item.
    menu_item_id: Mapped[UUID | None] = mapped_column(ForeignKey("menu_items.id"))
    name_snapshot: Mapped[str]
    # The unit price, including the options.
    price_cents_snapshot: Mapped[int] = mapped_column(BigInteger)
    # A list of schemas.tabs.LineOption.
    options: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)
    print_to_kitchen: Mapped[bool]
    qty: Mapped[int]
    note: Mapped[str] = mapped_column(default="")
    seat: Mapped[int | None]
    status: Mapped[LineStatus] = mapped_column(default=LineStatus.SENT)
    added_by: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    cancellation_id: Mapped[UUID | None]
    cancel_reason: Mapped[str | None]
    cancelled_by: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"))
    cancelled_at: Mapped[datetime | None]
