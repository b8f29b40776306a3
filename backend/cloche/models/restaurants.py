from datetime import datetime
from decimal import Decimal
from enum import StrEnum

from babel.numbers import get_currency_precision
from sqlalchemy import BigInteger, CheckConstraint, Numeric
from sqlalchemy.orm import Mapped, mapped_column

from cloche.limits import (
    MAX_RESTAURANT_NAME_LENGTH,
    MAX_SERVICE_FEE_PCT,
    MIN_RESTAURANT_NAME_LENGTH,
)
from cloche.models.base import Base, get_current_time


class Language(StrEnum):
    ENGLISH = "en"
    SPANISH = "es"
    FRENCH = "fr"
    PORTUGUESE = "pt"


class Restaurant(Base):
    __tablename__ = "restaurants"
    __table_args__ = (
        CheckConstraint(
            "char_length(name) "
            f"BETWEEN {MIN_RESTAURANT_NAME_LENGTH} AND {MAX_RESTAURANT_NAME_LENGTH}",
            "name_length",
        ),
        CheckConstraint(f"service_fee_pct BETWEEN 0 AND {MAX_SERVICE_FEE_PCT}", "fee_range"),
    )

    name: Mapped[str]
    service_fee_pct: Mapped[Decimal] = mapped_column(Numeric(4, 2))
    currency: Mapped[str]
    time_zone: Mapped[str]
    language: Mapped[Language]
    # A manager dismissed the setup checklist.
    is_setup_dismissed: Mapped[bool] = mapped_column(default=False)
    # Every write to the restaurant's data increments it first.
    revision: Mapped[int] = mapped_column(BigInteger, default=0)
    # The revision of the last write that changed the menu.
    menu_revision: Mapped[int] = mapped_column(BigInteger, default=0)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    @property
    def currency_decimals(self) -> int:
        """The server is the authority, because phones' ICU versions disagree on it."""
        return get_currency_precision(self.currency)
