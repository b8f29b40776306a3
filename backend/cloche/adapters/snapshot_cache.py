"""Lets the phones of a restaurant share one serialized snapshot in this process."""

from collections import OrderedDict
from collections.abc import Callable
from uuid import UUID


class SnapshotCache:
    """Keeps one revision for each of the `max_restaurant_count` most recently read restaurants."""

    def __init__(self, max_restaurant_count: int) -> None:
        self._max_restaurant_count = max_restaurant_count
        self._entries: OrderedDict[UUID, tuple[int, bytes]] = OrderedDict()

    def get_or_read(
        self, restaurant_id: UUID, revision: int, read_snapshot: Callable[[], bytes]
    ) -> bytes:
        cached_revision, snapshot = self._entries.pop(restaurant_id, (None, b""))
        if cached_revision != revision:
            snapshot = read_snapshot()
        self._entries[restaurant_id] = (revision, snapshot)
        if len(self._entries) > self._max_restaurant_count:
            self._entries.popitem(last=False)
        return snapshot
