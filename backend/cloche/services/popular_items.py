from datetime import datetime, timedelta
from functools import lru_cache
from uuid import UUID

from sqlalchemy import func, or_, select

from cloche.database import db_session
from cloche.models import TabLine

POPULARITY_WINDOW = timedelta(days=28)
# More than the app shows, because it skips the items that have left the menu.
POPULAR_ITEM_COUNT = 24


@lru_cache(maxsize=4096)
def list_popular_item_ids(restaurant_id: UUID, day_start: datetime) -> tuple[UUID, ...]:
    """Rank items by what was ordered before `day_start`, so the result is constant for a day."""
    item_ids = db_session.scalars(
        select(TabLine.menu_item_id)
        .where(
            TabLine.restaurant_id == restaurant_id,
            TabLine.created_at >= day_start - POPULARITY_WINDOW,
            TabLine.created_at < day_start,
            or_(TabLine.cancelled_at.is_(None), TabLine.cancelled_at >= day_start),
        )
        .group_by(TabLine.menu_item_id)
        .order_by(func.sum(TabLine.qty).desc(), TabLine.menu_item_id)
        .limit(POPULAR_ITEM_COUNT)
    )
    return tuple(item_id for item_id in item_ids if item_id is not None)
