from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Uuid
from sqlalchemy.orm import Mapped, mapped_column

from cloche.models.base import RestaurantRecord, get_current_time


class TransferKind(StrEnum):
    MOVE = "move"
    MERGE = "merge"
    LINES = "lines"


class TransferLog(RestaurantRecord):
    __tablename__ = "transfer_logs"

    kind: Mapped[TransferKind]
    from_table_id: Mapped[UUID] = mapped_column(ForeignKey("dining_tables.id"))
    to_table_id: Mapped[UUID] = mapped_column(ForeignKey("dining_tables.id"))
    from_table_label: Mapped[str]
    to_table_label: Mapped[str]
    # Equal for a move, which keeps the tab.
    from_tab_id: Mapped[UUID] = mapped_column(ForeignKey("tabs.id"), index=True)
    to_tab_id: Mapped[UUID] = mapped_column(ForeignKey("tabs.id"), index=True)
    line_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    by: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    at: Mapped[datetime] = mapped_column(default=get_current_time)
